import { describe, expect, it, vi } from 'vitest';
import { createInsert } from '../../../../test/support/job-operations';
import {
  createChange,
  createUnitChange,
  createVisitChanges,
  savePhoneJob,
} from '../../../../test/support/phone-changes';
import {
  dumpRows,
  recordSyncRequests,
  setUpPhoneTests,
  syncPhones,
} from '../../../../test/support/phone-team';
import { updateRow } from '../database/changes';
import { listSyncIssues } from './sync-issues';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOSING_TIME = '2026-10-08T15:00:00.000Z';

const { createAdminPhone, createTeam, signInPhone } = setUpPhoneTests();

function getStatus(phone) {
  return phone.database.store.getSyncStatus();
}

async function countReadings(phone) {
  return (await phone.database.findRows('readings', 'true')).length;
}

/** Makes the phone's requests ask for pages of `pageSize` rows. */
function setPageSize(phone, pageSize) {
  phone.fetch = (input, init) =>
    fetch(input, {
      ...init,
      body: JSON.stringify({ ...JSON.parse(init.body), page_size: pageSize }),
    });
}

function waitForAbort(_input, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function createErrorResponse(status, code) {
  return Response.json({ error: { code, message: `refused with ${code}` } }, { status });
}

describe('two phones', () => {
  it('share a visit that was saved offline', async () => {
    const { adminPhone, techPhone } = await createTeam();
    techPhone.setOnline(false);
    const job = await savePhoneJob(techPhone);
    await techPhone.save(createVisitChanges(job));
    await techPhone.sync();
    expect(getStatus(techPhone)).toMatchObject({ isOnline: false, pendingCount: 2 });

    techPhone.setOnline(true);
    await syncPhones(techPhone, adminPhone);

    expect(getStatus(techPhone)).toMatchObject({ isOnline: true, pendingCount: 0 });
    expect(await adminPhone.database.loadJobRecords(job.job_id)).toMatchObject({
      job: { status: 'active' },
      readings: [{ gpp: 54.4, user_id: techPhone.session.user.id }],
    });
  });

  it('keep both edits to different fields', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const { job_id } = await savePhoneJob(adminPhone);
    await syncPhones(adminPhone, techPhone);

    await adminPhone.save([updateRow('jobs', job_id, { name: 'Renamed', carrier: '' })]);
    await techPhone.save([
      updateRow('jobs', job_id, { name: 'Miller residence', carrier: 'Acme' }),
    ]);
    await syncPhones(adminPhone, techPhone, adminPhone);

    for (const phone of [adminPhone, techPhone]) {
      expect(phone.database.store.getRows('jobs')).toMatchObject([
        { name: 'Renamed', carrier: 'Acme' },
      ]);
    }
  });

  it('keep the later edit to one field, although it uploads first', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const { job_id } = await savePhoneJob(adminPhone);
    await syncPhones(adminPhone, techPhone);

    await techPhone.save([updateRow('jobs', job_id, { name: 'Earlier' })]);
    await syncPhones(adminPhone);
    await adminPhone.save([updateRow('jobs', job_id, { name: 'Later' })]);
    await syncPhones(adminPhone, techPhone);

    expect(techPhone.database.store.getRow('jobs', job_id).name).toBe('Later');
  });

  it('agree on a unit that both registered offline', async () => {
    const { admin, adminPhone, techPhone } = await createTeam();
    await adminPhone.save([createUnitChange(admin.company.id, { serial: 'DH-1', model: 'First' })]);
    await techPhone.save([createUnitChange(admin.company.id, { serial: 'DH-1', model: 'Second' })]);

    await syncPhones(adminPhone, techPhone);

    expect(techPhone.database.store.getRows('equipment')).toMatchObject([{ model: 'First' }]);
    expect(getStatus(techPhone).issueCount).toBe(0);
  });
});

describe('pull', () => {
  it('keeps on top an edit that was saved during the request', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const { job_id } = await savePhoneJob(adminPhone);
    await syncPhones(adminPhone, techPhone);
    await adminPhone.save([updateRow('jobs', job_id, { name: 'Pulled', carrier: 'Acme' })]);
    await syncPhones(adminPhone);
    techPhone.fetch = async (input, init) => {
      await techPhone.save([updateRow('jobs', job_id, { name: 'Pending' })]);
      techPhone.setOnline(false);
      return fetch(input, init);
    };

    await techPhone.sync();

    expect(techPhone.database.store.getRows('jobs')).toMatchObject([
      { name: 'Pending', carrier: 'Acme' },
    ]);
  });

  it('keeps an uploaded edit visible until its row arrives in a later page', async () => {
    const { admin, phone } = await createAdminPhone();
    const job = await savePhoneJob(phone);
    await syncPhones(phone);
    await admin.save(createInsert('rooms', job), createInsert('rooms', job));
    await phone.save([updateRow('jobs', job.job_id, { name: 'Renamed' })]);
    const seenNames = new Set();
    phone.database.addChangeListener(() =>
      seenNames.add(phone.database.store.getRows('jobs')[0].name),
    );
    setPageSize(phone, 1);

    await syncPhones(phone);

    expect([...seenNames]).toEqual(['Renamed']);
  });

  it('accepts a child before its parent', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const job = await savePhoneJob(adminPhone);
    await adminPhone.save(createVisitChanges(job));
    await syncPhones(adminPhone);
    await adminPhone.save([updateRow('chambers', job.chamber_id, { name: 'Basement' })]);
    await syncPhones(adminPhone);
    setPageSize(techPhone, 1);

    await syncPhones(techPhone);

    expect(techPhone.database.store.getOpenJobs()).toMatchObject([
      { summary: { chambers: [{ affectedAir: { gpp: 54.4 } }] } },
    ]);
  });

  it('covers more open jobs than one request has cursors for', async () => {
    const { admin, phone } = await createAdminPhone();
    const jobs = Array.from({ length: 1005 }, () => createInsert('jobs'));
    await admin.save(...jobs);
    await admin.save(...jobs.map((job) => createInsert('chambers', { job_id: job.payload.id })));

    await syncPhones(phone);

    expect(await phone.database.findRows('chambers', 'true')).toHaveLength(1005);
  });

  it('sends one request when nothing changed', async () => {
    const { phone } = await createAdminPhone();
    await savePhoneJob(phone);
    await syncPhones(phone);
    const requests = recordSyncRequests(phone);

    await syncPhones(phone);

    expect(requests).toHaveLength(1);
  });
});

describe('a closed job', () => {
  async function closeJobWithVisit(phone, job) {
    await phone.save(createVisitChanges(job));
    await phone.save([updateRow('jobs', job.job_id, { completed_at: CLOSING_TIME })]);
    await syncPhones(phone);
  }

  it('is caught up after closing, and then has no cursor', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const job = await savePhoneJob(adminPhone);
    await syncPhones(adminPhone, techPhone);
    await closeJobWithVisit(adminPhone, job);
    await syncPhones(techPhone, techPhone);
    const requests = recordSyncRequests(techPhone);

    await syncPhones(techPhone);

    expect(await countReadings(techPhone)).toBe(1);
    expect(Object.keys(requests[0].cursors)).toEqual(['company']);
  });

  it('is not fully pulled on another phone until it is viewed', async () => {
    const { adminPhone, techPhone } = await createTeam();
    const job = await savePhoneJob(adminPhone);
    await closeJobWithVisit(adminPhone, job);
    await syncPhones(techPhone);
    const { jobRecords } = techPhone.database;
    jobRecords.subscribe(job.job_id, () => undefined);
    await countReadings(techPhone);
    expect(jobRecords.getState(job.job_id)).toMatchObject({
      isFullyPulled: false,
      records: { readings: [] },
    });

    await techPhone.session.sync.pullJob(job.job_id);

    expect(jobRecords.getState(job.job_id)).toMatchObject({
      isFullyPulled: true,
      records: { readings: [{ gpp: 54.4 }] },
    });
  });
});

describe('upload', () => {
  it('stores nothing twice after a lost response', async () => {
    const { admin, phone } = await createAdminPhone();
    const job = await savePhoneJob(phone);
    await phone.save(createVisitChanges(job));
    phone.fetch = async (input, init) => {
      await fetch(input, init);
      throw new TypeError('Network request failed');
    };
    await phone.sync();
    phone.fetch = fetch;

    await syncPhones(phone);

    expect((await admin.pull(job.job_id)).readings).toHaveLength(1);
    expect(getStatus(phone)).toMatchObject({ pendingCount: 0, issueCount: 0 });
    expect(await dumpRows(phone)).toEqual(await dumpRows(await signInPhone(admin)));
  });

  it('fills a batch with whole saves, up to 2,000 operations', async () => {
    const { phone } = await createAdminPhone();
    const job = await savePhoneJob(phone);
    for (let index = 0; index < 3; index++) await phone.save(createVisitChanges(job, 799));
    const requests = recordSyncRequests(phone);

    await syncPhones(phone);

    expect(requests.slice(0, 2).map((request) => request.operations.length)).toEqual([1602, 800]);
  });

  it('keeps each request under 2 MB of UTF-8', async () => {
    const { phone } = await createAdminPhone();
    const { job_id } = await savePhoneJob(phone);
    const notes = '€'.repeat(10_000);
    await phone.database.saveIndependently(
      Array.from({ length: 100 }, () => createChange('chambers', { job_id, notes })),
    );
    const requests = recordSyncRequests(phone);

    await syncPhones(phone);

    const byteCounts = requests.map((request) => Buffer.byteLength(JSON.stringify(request)));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThan(2 * 1024 * 1024);
  });

  it('halves the batch and the page after a timeout', async () => {
    const { admin, phone } = await createAdminPhone();
    await phone.database.saveIndependently(
      Array.from({ length: 8 }, () => createUnitChange(admin.company.id)),
    );
    phone.fetch = waitForAbort;
    const requests = recordSyncRequests(phone);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    for (let attempt = 0; attempt < 3; attempt++) {
      const sync = phone.sync();
      await vi.advanceTimersByTimeAsync(10_000);
      await sync;
    }
    vi.useRealTimers();

    expect(requests.map((request) => [request.operations.length, request.page_size])).toEqual([
      [8, 2000],
      [4, 1000],
      [2, 500],
    ]);
  });

  it.each([
    ["a captive portal's page", () => new Response('<html>Sign in to Wi-Fi</html>')],
    ["a captive portal's JSON", () => Response.json({ status: 'ok' })],
    ["a proxy's 401", () => new Response('Unauthorized', { status: 401 })],
    ["a proxy's 403", () => new Response('Forbidden', { status: 403 })],
    ['a 400 to every request', () => createErrorResponse(400, 'invalid_request')],
    ['a 408', () => createErrorResponse(408, 'timeout')],
    ['a 429', () => createErrorResponse(429, 'rate_limited')],
    ['a 503', () => createErrorResponse(503, 'service_unavailable')],
  ])('keeps the queue after %s', async (_fault, createResponse) => {
    const { phone } = await createAdminPhone();
    await savePhoneJob(phone);
    phone.fetch = async () => createResponse();

    expect(await phone.sync()).toBe(false);
    expect(getStatus(phone)).toMatchObject({ pendingCount: 1, issueCount: 0, isSyncing: false });
  });

  it('rejects only the save that makes the server refuse a whole request', async () => {
    const { admin, phone } = await createAdminPhone();
    for (const name of ['First', 'Second', 'Refused', 'Fourth'])
      await savePhoneJob(phone, { name });
    phone.fetch = async (input, init) =>
      init.body.includes('Refused')
        ? createErrorResponse(400, 'invalid_request')
        : fetch(input, init);

    await syncPhones(phone);

    expect((await admin.pull()).jobs).toHaveLength(3);
    expect(await listSyncIssues(phone.database)).toMatchObject([
      { jobName: 'Refused', error: { code: 'invalid_request' } },
    ]);
  });
});

describe('clock', () => {
  it.each([DAY_MS, -DAY_MS])(
    'is corrected by %i ms, also after an offline restart',
    async (errorMs) => {
      const { phone } = await createAdminPhone({
        clock: { now: () => new Date(Date.now() + errorMs) },
      });
      phone.setOnline(false);

      await phone.restart();

      expect(Math.abs(phone.session.clock.now().getTime() - Date.now())).toBeLessThan(10_000);
    },
  );

  it('keeps the last of several edits from a clock that jumped ahead offline', async () => {
    let errorMs = 0;
    const { phone } = await createAdminPhone({
      clock: { now: () => new Date(Date.now() + errorMs) },
    });
    const { job_id } = await savePhoneJob(phone);
    errorMs = DAY_MS;
    for (const name of ['A', 'B', 'C']) await phone.save([updateRow('jobs', job_id, { name })]);

    await syncPhones(phone);

    expect(phone.database.store.getRow('jobs', job_id).name).toBe('C');
  });
});

describe('triggers', () => {
  async function createAutoSyncPhone() {
    const { admin, phone } = await createAdminPhone({ autoSync: true });
    await syncPhones(phone);
    return { admin, phone };
  }

  it('sync after a save', async () => {
    const { phone } = await createAutoSyncPhone();

    await savePhoneJob(phone);

    await expect.poll(() => getStatus(phone).pendingCount, { timeout: 20_000 }).toBe(0);
  });

  it.each([
    ['resume', (phone) => phone.resume()],
    ['reconnect', (phone) => phone.setOnline(true)],
    ['launch', (phone) => phone.restart()],
  ])('sync on %s', async (_trigger, fireTrigger) => {
    const { admin, phone } = await createAutoSyncPhone();
    await admin.save(createInsert('jobs'));

    await fireTrigger(phone);

    await expect
      .poll(() => phone.database.store.getOpenJobs(), { timeout: 20_000 })
      .toHaveLength(1);
  });

  it('retry after 1, 5 and then every 30 minutes', async () => {
    const { phone } = await createAutoSyncPhone();
    const attemptTimesMs = [];
    phone.fetch = async (input) => {
      if (input.endsWith('/sync')) attemptTimesMs.push(Date.now());
      return createErrorResponse(503, 'service_unavailable');
    };
    vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });

    phone.resume();
    await vi.advanceTimersByTimeAsync(70 * 60_000);
    vi.useRealTimers();

    expect(attemptTimesMs.map((timeMs) => timeMs / 60_000)).toEqual([0, 1, 6, 36, 66]);
  });

  it('retry a timeout at once while the request can shrink', async () => {
    const { phone } = await createAutoSyncPhone();
    phone.fetch = waitForAbort;
    const requests = recordSyncRequests(phone);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    phone.resume();
    await vi.advanceTimersByTimeAsync(25_000);
    vi.useRealTimers();

    expect(requests.map((request) => request.page_size)).toEqual([2000, 1000, 500]);
  });
});
