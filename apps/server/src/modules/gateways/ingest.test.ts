import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDelete, joinCompany, sendRequest } from '../../../../../test/support/api-client';
import { FUZZ_SCALE } from '../../../../../test/support/fuzz-scale';
import {
  createGatewaySite,
  GATEWAY_SERIAL,
  HUMID_POINT,
  NORMAL_POINT,
  UNIT_SERIAL,
} from '../../../../../test/support/gateway-site';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { startTestServer } from '../../../../../test/support/test-server';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { TASK_HANDLERS } from '../../tasks/task-list';

const RATE_LIMIT_INTERVAL = { seconds: 3 };
const NOW = '2026-10-07T20:00:00.000Z';

const server = await useTestServer();
let site;

beforeEach(async () => {
  server.clock.set(NOW);
  site = await createGatewaySite(server, server.clock.now);
});

const pullUnit = (serial) => site.admin.pullRow('equipment', site.getUnitId(serial));

function postWithToken(token, values = {}) {
  const body = { serial: GATEWAY_SERIAL, taken_at: NOW, points: [NORMAL_POINT], ...values };
  return sendRequest(server, 'POST', '/ingest', { token, body });
}

describe('a gateway token', () => {
  it('is required', async () => {
    expect((await postWithToken(undefined)).status).toBe(401);
  });

  it("cannot be a member's token", async () => {
    expect((await postWithToken(site.admin.token)).status).toBe(401);
  });

  it('replaces the previous one', async () => {
    const newToken = await site.issueToken();
    expect((await postWithToken(site.token)).status).toBe(401);
    expect((await postWithToken(newToken)).status).toBe(200);
  });

  it("is refused with another gateway's serial", async () => {
    await site.place('GW-2', 'gateway');
    expect((await postWithToken(site.token, { serial: 'GW-2' })).status).toBe(403);
    expect(await site.listRows('readings')).toEqual([]);
  });

  it('is refused once its gateway is retired', async () => {
    await site.update('equipment', site.getUnitId(GATEWAY_SERIAL), { retired_at: NOW });
    expect((await postWithToken(site.token)).status).toBe(401);
  });

  it('is stored only as a hash', async () => {
    const { rows } = await server.context.pool.query('SELECT * FROM gateway_tokens');
    expect(JSON.stringify(rows)).not.toContain(site.token);
  });

  it('is not issued to a technician', async () => {
    const technician = await joinCompany(server, site.admin);
    const path = `/equipment/${site.getUnitId(GATEWAY_SERIAL)}/gateway-token`;
    expect((await technician.request('POST', path)).status).toBe(403);
  });

  it('is not issued for a dehumidifier', async () => {
    const path = `/equipment/${site.getUnitId(UNIT_SERIAL)}/gateway-token`;
    expect((await site.admin.request('POST', path)).status).toBe(400);
  });
});

describe('POST /ingest', () => {
  it("stores a point with its GPP in the gateway's chamber", async () => {
    await site.post({ points: [NORMAL_POINT] });
    expect(await site.listRows('readings')).toMatchObject([
      { chamber_id: site.job.chamber_id, point: 'affected', source: 'gateway', gpp: 54.4 },
    ]);
  });

  it("updates a unit's state and position", async () => {
    const state = { power: true, filter_hours: 12, battery_pct: 80 };
    await site.post({
      taken_at: NOW,
      unit: { serial: 'dh-2231', lat: 41.2, lng: -96, fw: '2.4.0', ...state },
    });
    expect(await pullUnit(UNIT_SERIAL)).toMatchObject({
      ...state,
      last_lat: 41.2,
      last_lng: -96,
      firmware: '2.4.0',
      last_seen: NOW,
      last_running_at: NOW,
    });
  });

  it("gives a unit without a position the gateway's", async () => {
    await site.post({ lat: 41.3, lng: -95.9, units: [{ serial: UNIT_SERIAL }] });
    expect(await pullUnit(UNIT_SERIAL)).toMatchObject({ last_lat: 41.3, last_lng: -95.9 });
  });

  it("keeps a unit's state when an older report arrives late", async () => {
    await site.post({ unit: { serial: UNIT_SERIAL, power: true } });
    await site.post({ taken_at: site.getTime(20), unit: { serial: UNIT_SERIAL, power: false } });
    expect((await pullUnit(UNIT_SERIAL)).power).toBe(true);
  });

  it("puts a point with a serial in that unit's chamber", async () => {
    const chamber_id = await saveRow(site.admin, 'chambers', {
      job_id: site.job.job_id,
      name: 'Attic',
    });
    await site.place('TG-1', 'tag_sensor', { chamber_id });
    await site.post({ points: [{ ...NORMAL_POINT, serial: 'TG-1' }] });
    expect(await site.listRows('readings')).toMatchObject([{ chamber_id, meter: 'TG-1' }]);
  });

  it('attributes an outlet point to the dehumidifier that its tag is clipped to', async () => {
    await site.place('TG-1', 'tag_sensor', { host_placement_id: site.unitPlacementId });
    await site.post({ points: [{ ...NORMAL_POINT, point: 'outlet', serial: 'TG-1' }] });
    expect(await site.listRows('readings')).toMatchObject([
      { placement_id: site.unitPlacementId, equipment_id: site.getUnitId(UNIT_SERIAL) },
    ]);
  });

  it("stores a moisture reading at its sensor's point", async () => {
    const moisture_point_id = await saveRow(site.admin, 'moisture_points', site.job);
    await site.place('MS-1', 'moisture_sensor', { moisture_point_id });
    await site.post({ moisture_readings: [{ serial: 'MS-1', value: 22.5 }] });
    expect(await site.listRows('moisture_readings')).toMatchObject([
      { moisture_point_id, value: 22.5 },
    ]);
  });

  it("attaches each local day's readings to one remote visit", async () => {
    // 11:50 PM, 12:10 AM and 3:00 PM in Chicago.
    for (const taken_at of ['2026-10-07T04:50:00Z', '2026-10-07T05:10:00Z', NOW]) {
      await site.post({ taken_at, points: [NORMAL_POINT] });
    }
    expect(await site.listRows('visits')).toMatchObject([
      { remote: true, visited_at: '2026-10-07T04:50:00.000Z' },
      { remote: true, visited_at: '2026-10-07T05:10:00.000Z' },
    ]);
  });

  it('attaches the 25 hours of the day that daylight saving ends to one visit', async () => {
    server.clock.set('2026-11-02T07:00:00.000Z');
    // 12:10 AM, 11:50 PM and the next 12:10 AM in Chicago.
    const times = ['2026-11-01T05:10:00Z', '2026-11-02T05:50:00Z', '2026-11-02T06:10:00Z'];
    for (const taken_at of times) await site.post({ taken_at, points: [NORMAL_POINT] });
    expect(await site.listRows('visits')).toMatchObject([
      { visited_at: '2026-11-01T05:10:00.000Z' },
      { visited_at: '2026-11-02T06:10:00.000Z' },
    ]);
  });

  it('stores nothing twice for a repeated post', async () => {
    await site.post({ taken_at: site.getTime(1), unit: { serial: UNIT_SERIAL, power: true } });
    const values = {
      taken_at: NOW,
      points: [NORMAL_POINT],
      unit: { serial: UNIT_SERIAL, power: false },
    };
    await site.post(values);
    const { body } = await site.post(values);
    expect(body).toMatchObject({ stored_count: 0, repeated_count: 1 });
    expect(await site.listRows('readings')).toHaveLength(1);
    expect(await site.listRows('power_events')).toHaveLength(1);
  });

  it('reports one invalid point and keeps the valid ones', async () => {
    const points = [
      NORMAL_POINT,
      { ...NORMAL_POINT, point: 'hvac', rh: 140 },
      { ...NORMAL_POINT, point: ' Outside' },
    ];
    const { status, body } = await site.post({ points });
    expect(status).toBe(200);
    expect(body.errors).toEqual([
      { path: 'points.1', message: 'rh must be a number from 0 to 100' },
    ]);
    expect(await site.listRows('readings')).toHaveLength(2);
  });

  it('reports two indistinguishable points', async () => {
    const { body } = await site.post({ points: [NORMAL_POINT, HUMID_POINT] });
    expect(body.errors).toEqual([
      { path: 'points.1', message: 'repeats points.0; serial must tell them apart' },
    ]);
  });

  it('reports a unit that is not in the inventory', async () => {
    const { body } = await site.post({ units: [{ serial: 'DH-9', power: true }] });
    expect(body.errors).toEqual([
      { path: 'units.0', message: 'serial DH-9 is not in the inventory' },
    ]);
  });

  it.each([
    [{ taken_at: '2026-10-07 14:00' }, 400, 'taken_at must be an ISO 8601 timestamp'],
    [{ taken_at: '2026-10-08T20:00:00Z' }, 400, 'taken_at must be at most 1 hour after'],
    [{ taken_at: '1970-01-01T00:05:00Z' }, 400, "set the gateway's clock"],
    [{ points: Array(201).fill(null) }, 400, 'points must hold at most 200 items'],
    [{ padding: 'x'.repeat(256 * 1024) }, 413, 'at most 262144 bytes'],
  ])('refuses a body past a limit, case %#', async (values, expectedStatus, expectedMessage) => {
    const { status, body } = await site.post(values);
    expect(status).toBe(expectedStatus);
    expect(body.error.message).toContain(expectedMessage);
  });

  it('admits a burst of 1,000 posts, and then one every 3 seconds', async () => {
    let now = new Date(NOW);
    const frozenServer = await startTestServer({ clock: { now: () => now } });
    try {
      const frozenSite = await createGatewaySite(frozenServer, () => now);
      // An invalid body is counted too, and needs no transaction.
      const postInvalidBody = async () => (await frozenSite.post({ taken_at: '' })).status;
      const statuses = [];
      for (let round = 0; round < 101; round += 1) {
        statuses.push(...(await Promise.all(Array.from({ length: 10 }, postInvalidBody))));
      }
      expect(statuses.filter((status) => status === 429)).toHaveLength(10);
      now = new Date(now.getTime() + 3000);
      expect([await postInvalidBody(), await postInvalidBody()]).toEqual([400, 429]);
    } finally {
      await frozenServer.close();
    }
  });

  it('answers every generated body with 200 or a refusal', async () => {
    const createMixedArbitrary = (...validValues) =>
      fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...validValues) },
        fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }),
      );
    const serial = createMixedArbitrary(GATEWAY_SERIAL, UNIT_SERIAL, 'TG-1');
    const number = createMixedArbitrary(0, 50, 100, -20, 140, 1e308);
    const item = fc.record(
      {
        serial,
        point: createMixedArbitrary('affected', 'outlet', 'outside'),
        temp_f: number,
        rh: number,
        value: number,
        power: createMixedArbitrary(true, false),
        lat: number,
        lng: number,
        battery_pct: number,
        filter_hours: number,
        fw: createMixedArbitrary('1.0', '\0'),
      },
      { requiredKeys: ['point', 'temp_f', 'rh'] },
    );
    const items = fc.oneof(
      { weight: 9, arbitrary: fc.array(item, { maxLength: 4 }) },
      fc.jsonValue(),
    );
    const taken_at = createMixedArbitrary(
      NOW,
      site.getTime(30),
      site.getTime(600),
      '1970-01-01T00:00:00+14:00',
    );
    const body = fc.record(
      { taken_at, points: items, units: items, moisture_readings: items, unit: item },
      { requiredKeys: ['taken_at'] },
    );
    await fc.assert(
      fc.asyncProperty(body, async (values) => {
        server.clock.advance(RATE_LIMIT_INTERVAL);
        expect([200, 400]).toContain((await site.post(values)).status);
      }),
      { seed: 4, numRuns: 200 * FUZZ_SCALE },
    );
  });
});

describe('a backlog', () => {
  /** One post every 30 minutes from 6 hours ago. The air was humid until 2.5 hours ago. */
  async function postBacklog() {
    for (let minutesAgo = 360; minutesAgo > 0; minutesAgo -= 30) {
      const points = [minutesAgo > 120 ? HUMID_POINT : NORMAL_POINT];
      await site.post({ taken_at: site.getTime(minutesAgo), points });
    }
  }

  async function moveGateway(minutesAgo) {
    const job = await saveJob(site.admin);
    const placementId = await site.place(GATEWAY_SERIAL, 'gateway', {
      ...job,
      placed_at: site.getTime(minutesAgo),
    });
    return { jobId: job.job_id, placementId };
  }

  it('lands on the job where the gateway was at each time', async () => {
    const { jobId } = await moveGateway(255);
    await postBacklog();
    expect(await site.listRows('readings')).toHaveLength(4);
    expect(await site.listRows('readings', jobId)).toHaveLength(8);
  });

  it('raises no stale alert', async () => {
    await postBacklog();
    expect(await site.listAlerts('gpp')).toEqual([]);
  });

  it("moves, without an alert, when the gateway's move syncs afterwards", async () => {
    await postBacklog();
    const { jobId } = await moveGateway(400);
    expect(await site.listRows('readings')).toEqual([]);
    expect(await site.listRows('visits')).toEqual([]);
    expect(await site.listRows('readings', jobId)).toHaveLength(12);
    expect(await site.listAlerts('gpp')).toEqual([]);
  });

  it('moves back when that placement is deleted', async () => {
    const { jobId, placementId } = await moveGateway(400);
    await postBacklog();
    await site.admin.save(createDelete('placements', placementId));
    expect(await site.listRows('readings')).toHaveLength(12);
    expect(await site.listRows('readings', jobId)).toEqual([]);
  });

  it('moves back when that job is deleted', async () => {
    const { jobId } = await moveGateway(400);
    await postBacklog();
    await site.admin.save(createDelete('jobs', jobId));
    expect(await site.listRows('readings')).toHaveLength(12);
  });

  it('keeps its readings when the gateway is picked up later', async () => {
    await postBacklog();
    const readings = await site.listRows('readings');
    await site.update('placements', site.gatewayPlacementId, { removed_at: NOW });
    expect(await site.listRows('readings')).toEqual(readings);
  });

  it('leaves a corrected reading where it is', async () => {
    await site.post({ taken_at: site.getTime(60), points: [NORMAL_POINT] });
    const [{ id, visit_id, taken_at }] = await site.listRows('readings');
    await saveRow(site.admin, 'readings', {
      ...site.job,
      visit_id,
      taken_at,
      supersedes_id: id,
      correction_reason: 'Door was open',
    });
    const { jobId } = await moveGateway(400);
    expect(await site.listRows('readings')).toHaveLength(2);
    expect(await site.listRows('readings', jobId)).toEqual([]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('of a unit placed %i days later gives %i readings', async (days, expectedCount) => {
    const { body } = await site.post({ points: [{ ...NORMAL_POINT, serial: 'TG-1' }] });
    expect(body.unplaced_count).toBe(1);
    server.clock.advance({ days });
    await TASK_HANDLERS.delete_expired_samples(server.context, {});
    await site.place('TG-1', 'tag_sensor', { placed_at: '2026-10-07T00:00:00Z' });
    expect(await site.listRows('readings')).toHaveLength(expectedCount);
  });
});

describe('POST /ingest/ruuvi', () => {
  const GATEWAY_MAC = 'C8:25:2D:8E:9C:2C';
  const TAG_MAC = 'CB:B8:33:4C:88:4F';
  /** The maker's test vector: 24.3 °C, 53.49 %, 2.977 V. */
  const ADVERTISEMENT = '0201061BFF99040512FC5394C37C0004FFFC040CAC364200CDCBB8334C884F';
  /** The same with 75 % RH. */
  const HUMID_ADVERTISEMENT = ADVERTISEMENT.replace('5394', '7530');

  beforeEach(async () => {
    site = await createGatewaySite(server, server.clock.now, GATEWAY_MAC);
    await site.place(TAG_MAC, 'tag_sensor');
  });

  function postTags(tags, values = {}) {
    const body = { data: { coordinates: '', gw_mac: GATEWAY_MAC, nonce: '1', tags, ...values } };
    return sendRequest(server, 'POST', '/ingest/ruuvi', { token: site.token, body });
  }

  function postTag(data, minutesAgo = 0) {
    const timestamp = String(Date.parse(NOW) / 1000 - minutesAgo * 60);
    return postTags({ [TAG_MAC]: { rssi: -60, timestamp, data } }, { timestamp });
  }

  it("stores a tag's reading and battery level", async () => {
    await postTag(ADVERTISEMENT);
    expect(await site.listRows('readings')).toMatchObject([
      { point: 'affected', temp_f: 75.7, rh: 53.5, taken_at: NOW },
    ]);
    expect((await pullUnit(TAG_MAC)).battery_pct).toBe(96);
  });

  it('skips unknown tags and other formats', async () => {
    const { body } = await postTags({
      neighbour: { data: ADVERTISEMENT.replace('884F', '0001') },
      format3: { data: '02010611FF990403291A1ECE1EFC18F94202CA0B53' },
      broken: 7,
      [TAG_MAC]: { data: ADVERTISEMENT },
    });
    expect(body).toEqual({ stored_count: 1, unplaced_count: 0, repeated_count: 0, errors: [] });
  });

  it.each([undefined, '0', 'soon', 1e15])(
    "uses the server's time for timestamp %s",
    async (timestamp) => {
      await postTags({ [TAG_MAC]: { timestamp, data: ADVERTISEMENT } });
      const [reading] = await site.listRows('readings');
      expect(reading.taken_at).toMatch(/^2026-10-07T20:00/);
    },
  );

  it('stores one reading per tag per 10 minutes', async () => {
    for (const minutesAgo of [21, 16, 12, 11, 2, 1]) await postTag(ADVERTISEMENT, minutesAgo);
    const readings = await site.listRows('readings');
    expect(readings.map(({ taken_at }) => taken_at.slice(11, 16))).toEqual([
      '19:39',
      '19:49',
      '19:59',
    ]);
  });

  it('evaluates alerts on a reading that it does not store', async () => {
    await postTag(ADVERTISEMENT, 1);
    await postTag(HUMID_ADVERTISEMENT);
    expect(await site.listRows('readings')).toHaveLength(1);
    expect(await site.listAlerts('rh')).toHaveLength(1);
  });

  it("takes the gateway's coordinates as its tags' position", async () => {
    await postTags({ [TAG_MAC]: { data: ADVERTISEMENT } }, { coordinates: '41.25, -95.93' });
    expect(await pullUnit(TAG_MAC)).toMatchObject({ last_lat: 41.25, last_lng: -95.93 });
  });

  it("refuses another gateway's MAC", async () => {
    expect((await postTags({}, { gw_mac: 'C8:25:2D:8E:9C:2D' })).status).toBe(403);
  });

  it('accepts every generated tag', async () => {
    const payload = fc
      .uint8Array({ minLength: 17, maxLength: 17 })
      .map((bytes) => `0201061BFF990405${Buffer.from(bytes).toString('hex')}CBB8334C884F`);
    const tag = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.record({
        timestamp: fc.oneof(fc.double(), fc.string(), fc.nat()),
        data: fc.oneof(payload, fc.string()),
      }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(tag, { maxLength: 4 }), fc.string(), async (tags, coordinates) => {
        server.clock.advance(RATE_LIMIT_INTERVAL);
        expect((await postTags({ ...tags }, { coordinates })).status).toBe(200);
      }),
      { seed: 4, numRuns: 100 * FUZZ_SCALE },
    );
  });
});
