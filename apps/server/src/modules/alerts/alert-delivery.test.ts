import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import { createUpsert, joinCompany, registerCompany } from '../../../../../test/support/api-client';
import { createGatewaySite, HUMID_POINT } from '../../../../../test/support/gateway-site';
import { createUnitInsert, saveRow } from '../../../../../test/support/job-operations';
import { startTestServer } from '../../../../../test/support/test-server';
import { waitUntil } from '../../../../../test/support/wait-until';

let server;
let secondInstance;
let site;
const logLines = [];

beforeAll(async () => {
  server = await startTestServer({
    logLevel: 'info',
    logStream: { write: (line) => logLines.push(line) },
  });
  secondInstance = await server.startInstance();
});
afterAll(() => server.close());
beforeEach(async () => {
  site = await createGatewaySite(server, server.clock.now);
  // The first visit raises `started`, which the tests below then do not see as new.
  await saveRow(site.admin, 'visits', { job_id: site.job.job_id });
});
afterEach(() => vi.useRealTimers());

function openSocket(token, { instance = server, query = '', options = {} } = {}) {
  return new WebSocket(
    `${instance.url.replace('http', 'ws')}/events${query}`,
    ['bearer', token],
    options,
  );
}

async function connectSocket(token, settings) {
  const socket = openSocket(token, settings);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const countEvents = (type) => events.filter((event) => event.type === type).length;
  await waitUntil(() => countEvents('sync') > 0);
  const listAlertTypes = () => events.flatMap(({ alerts = [] }) => alerts.map(({ type }) => type));
  return { closed, countEvents, listAlertTypes };
}

const raiseAlert = (instance) => site.post({ points: [HUMID_POINT] }, instance);
const getAlerts = async (since, user = site.admin) =>
  (await user.request('GET', `/alerts?since=${since}`)).body;

describe('GET /alerts', () => {
  it('returns only the alerts after the cursor', async () => {
    const { cursor } = await getAlerts(0);
    await raiseAlert();
    expect((await getAlerts(cursor)).alerts).toMatchObject([{ type: 'gpp' }]);
  });

  it('does not return an alert again after it is acknowledged', async () => {
    const { alerts, cursor } = await getAlerts(0);
    await site.update('alert_events', alerts[0].id, { acknowledged: true });
    expect(await getAlerts(cursor)).toEqual({ alerts: [], cursor, has_more: false });
  });

  it('gives the latest cursor without any alert', async () => {
    const { cursor } = await getAlerts(0);
    expect(await getAlerts('latest')).toEqual({ alerts: [], cursor, has_more: false });
  });

  it('lowers a cursor that is ahead of a restored database', async () => {
    const { cursor } = await getAlerts(0);
    expect((await getAlerts(cursor + 1000)).cursor).toBe(cursor);
  });

  it("holds nothing of another company's", async () => {
    expect((await getAlerts(0, await registerCompany(server))).alerts).toEqual([]);
  });

  it('names the allowed values of since', async () => {
    expect((await getAlerts('yesterday')).error.message).toBe(
      'since must be a previous cursor, 0 or "latest"',
    );
  });
});

describe('GET /events', () => {
  it('delivers exactly one alert to both instances for twenty concurrent posts', async () => {
    const instances = [server, secondInstance];
    const phones = await Promise.all(
      instances.map((instance) => connectSocket(site.admin.token, { instance })),
    );
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        site.post({ taken_at: site.getTime(index), points: [HUMID_POINT] }, instances[index % 2]),
      ),
    );
    // A later alert on the same sockets shows that every earlier one has arrived.
    await saveRow(site.admin, 'equipment', { battery_pct: 5 });
    await waitUntil(() => phones.every((phone) => phone.listAlertTypes().includes('battery')));

    expect(responses.map(({ body }) => body.stored_count)).toEqual(Array(20).fill(1));
    expect(phones.map((phone) => phone.listAlertTypes())).toEqual([
      ['gpp', 'battery'],
      ['gpp', 'battery'],
    ]);
  });

  it('starts with the alerts after the given cursor', async () => {
    const { cursor } = await getAlerts('latest');
    await raiseAlert();
    const phone = await connectSocket(site.admin.token, { query: `?since=${cursor}` });
    expect(phone.listAlertTypes()).toEqual(['gpp']);
  });

  it("signals a teammate's save", async () => {
    const phone = await connectSocket(site.admin.token, { instance: secondInstance });
    const signalCount = phone.countEvents('sync');
    await saveRow(site.admin, 'visits', { job_id: site.job.job_id });
    await expect
      .poll(() => phone.countEvents('sync'), { timeout: 20_000 })
      .toBeGreaterThan(signalCount);
  });

  it('refuses an invalid token', async () => {
    const [error] = await once(openSocket('invalid'), 'error');
    expect(error.message).toBe('Unexpected server response: 401');
  });

  it('keeps the token out of the log', async () => {
    await connectSocket(site.admin.token);
    expect(logLines.join('')).toContain('/events');
    expect(logLines.join('')).not.toContain(site.admin.token);
  });

  it('closes for a removed member', async () => {
    const technician = await joinCompany(server, site.admin);
    const phone = await connectSocket(technician.token, { instance: secondInstance });
    await site.admin.request('DELETE', `/team/members/${technician.user.id}`);
    expect(await phone.closed).toBe(4401);
  });

  it('closes for a token that a password change revoked', async () => {
    const phone = await connectSocket(site.admin.token);
    const body = { current_password: site.admin.password, new_password: 'another long password' };
    await site.admin.request('POST', '/auth/change-password', body);
    expect(await phone.closed).toBe(4401);
  });

  it('sends a heartbeat, and drops a phone that does not answer it', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const phone = await connectSocket(site.admin.token, { options: { autoPong: false } });
    vi.advanceTimersByTime(25_000);
    await waitUntil(() => phone.countEvents('heartbeat') === 1);
    vi.advanceTimersByTime(25_000);
    expect(await phone.closed).toBe(1006);
  });

  it('delivers an alert raised while its connection to PostgreSQL was lost', async () => {
    const phone = await connectSocket(site.admin.token);
    const { rowCount } = await server.context.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query = 'LISTEN company_changes'`,
    );
    await raiseAlert();
    expect(rowCount).toBe(2);
    await expect.poll(phone.listAlertTypes, { timeout: 20_000 }).toEqual(['gpp']);
  });
});

describe('an alert email', () => {
  const isAlertEmailTo = (user) => (email) =>
    email.to.includes(user.email) && email.subject.startsWith('GPP');

  it('names the job and the reading', async () => {
    await raiseAlert();
    const email = await server.mailSink.waitForMessage(isAlertEmailTo(site.admin));
    expect(email.subject).toBe('GPP high in Main floor · Miller residence');
    expect(email.text).toContain('above the limit of 75 GPP');
  });

  it("keeps a job's name with line breaks inside the subject", async () => {
    await site.update('jobs', site.job.job_id, {
      name: 'Peña\r\nBcc: other@example.com\r\n\r\nHouse',
    });
    await raiseAlert();
    const email = await server.mailSink.waitForMessage(isAlertEmailTo(site.admin));
    expect(email).toMatchObject({
      to: [site.admin.email],
      subject: expect.stringMatching(/· Peña +Bcc: other@example.com +House$/),
    });
  });

  it('covers all the alerts of an inventory import', async () => {
    const units = Array.from({ length: 60 }, () =>
      createUnitInsert(site.admin.company.id, { filter_hours: 300 }),
    );
    await site.admin.save(...units);
    const email = await server.mailSink.waitForMessage(
      ({ subject }) => subject === '60 new alerts',
    );
    expect(email.text).toContain('The app lists 10 more.');
  });

  it('goes neither to a member who turned emails off nor to a removed one', async () => {
    const optedOut = await joinCompany(server, site.admin);
    const removed = await joinCompany(server, site.admin);
    const lastMember = await joinCompany(server, site.admin);
    await optedOut.save(
      createUpsert('users', { id: optedOut.user.id, email_alerts_enabled: false }),
    );
    await site.admin.request('DELETE', `/team/members/${removed.user.id}`);
    await raiseAlert();
    await server.mailSink.waitForMessage(isAlertEmailTo(lastMember));
    await waitUntil(
      async () =>
        (await server.context.pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
    );
    const recipients = server.mailSink.messages.flatMap(({ to }) => to);
    expect(recipients).not.toContain(optedOut.email);
    expect(recipients).not.toContain(removed.email);
  });

  it('goes out after SMTP recovers, and ingest answers meanwhile', async () => {
    await server.mailSink.stop();
    const { status } = await raiseAlert();
    await waitUntil(async () => {
      const { rowCount } = await server.context.pool.query(
        'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
      );
      return rowCount > 0;
    });
    await server.mailSink.start();
    expect(status).toBe(200);
    expect(await server.mailSink.waitForMessage(isAlertEmailTo(site.admin))).toBeDefined();
  });
});
