import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDelete,
  createUpsert,
  registerCompany,
} from '../../../../../test/support/api-client';
import {
  createJobInserts,
  createUnitInsert,
  saveJob,
  saveRow,
} from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { loadJobRecords } from './job-records';

const server = await useTestServer();
const admin = await registerCompany(server);

describe('job status', () => {
  const getStatus = async (id: string) => (await admin.pullRow('jobs', id)).status;

  async function saveActiveJob(values = {}) {
    const job = await saveJob(admin, values);
    await saveRow(admin, 'visits', job);
    return job.job_id;
  }

  it('is active after the first visit', async () => {
    expect(await getStatus(await saveActiveJob())).toBe('active');
  });

  it('is completed after closing', async () => {
    const id = await saveActiveJob();

    await admin.save(createUpsert('jobs', { id, completed_at: '2026-10-08T15:00:00Z' }));

    expect(await getStatus(id)).toBe('completed');
  });

  it.each([
    ['America/Chicago', '2020-10-09T04:59:00Z', 'active'],
    ['America/Chicago', '2020-10-09T05:00:00Z', 'overdue'],
    ['Pacific/Auckland', '2020-10-08T10:59:00Z', 'active'],
    ['Pacific/Auckland', '2020-10-08T11:00:00Z', 'overdue'],
  ])(
    'with the target date 2020-10-08 in %s, a sync at %s finds it %s',
    async (time_zone, now, expected) => {
      server.clock.set('2020-10-06T12:00:00Z');
      const id = await saveActiveJob({ time_zone, target_date: '2020-10-08' });

      server.clock.set(now);

      expect(await getStatus(id)).toBe(expected);
    },
  );

  it('is active again after the target date moves later', async () => {
    const id = await saveActiveJob({ target_date: '2020-10-08' });
    expect(await getStatus(id)).toBe('overdue');

    await admin.save(createUpsert('jobs', { id, target_date: '2099-01-01' }));

    expect(await getStatus(id)).toBe('active');
  });
});

it('summarizes visits and dry points on the job row', async () => {
  const job = await saveJob(admin);
  await saveRow(admin, 'visits', job);
  for (const value of [12, 30]) {
    const moisture_point_id = await saveRow(admin, 'moisture_points', { ...job, dry_goal: 14 });
    await saveRow(admin, 'moisture_readings', { ...job, moisture_point_id, value });
  }

  expect(await admin.pullRow('jobs', job.job_id)).toMatchObject({
    visit_count: 1,
    point_count: 2,
    dry_point_count: 1,
  });
});

describe('effective_removed_at', () => {
  const [MONDAY, TUESDAY, WEDNESDAY] = ['05', '06', '07'].map(
    (day) => `2026-10-${day}T15:00:00.000Z`,
  );
  let equipment_id: string;

  beforeEach(async () => {
    equipment_id = await saveRow(admin, 'equipment');
  });

  async function placeOnNewJob(placed_at: string) {
    const job = await saveJob(admin);
    return { ...job, id: await saveRow(admin, 'placements', { ...job, equipment_id, placed_at }) };
  }

  async function getEnd({ id, job_id }) {
    return (await admin.pullRow('placements', id, job_id)).effective_removed_at;
  }

  it("is the unit's next placed_at on another job", async () => {
    const first = await placeOnNewJob(MONDAY);
    const second = await placeOnNewJob(WEDNESDAY);

    expect([await getEnd(first), await getEnd(second)]).toEqual([WEDNESDAY, null]);
  });

  it('takes a placement that syncs late into account', async () => {
    const first = await placeOnNewJob(MONDAY);
    await placeOnNewJob(WEDNESDAY);

    const late = await placeOnNewJob(TUESDAY);

    expect([await getEnd(first), await getEnd(late)]).toEqual([TUESDAY, WEDNESDAY]);
  });

  it('follows an edit that moves the next placement later', async () => {
    const first = await placeOnNewJob(MONDAY);
    const second = await placeOnNewJob(TUESDAY);

    await admin.save(createUpsert('placements', { id: second.id, placed_at: WEDNESDAY }));

    expect(await getEnd(first)).toBe(WEDNESDAY);
  });

  it.each([
    ['placements', 'id'],
    ['chambers', 'chamber_id'],
    ['jobs', 'job_id'],
  ] as const)(
    'is cleared when the next placement goes with a delete in %s',
    async (table, idField) => {
      const first = await placeOnNewJob(MONDAY);
      const second = await placeOnNewJob(TUESDAY);

      await admin.save(createDelete(table, second[idField]));

      expect(await getEnd(first)).toBeNull();
    },
  );

  it("is the job's completed_at only while the job is closed", async () => {
    const placement = await placeOnNewJob(MONDAY);

    await admin.save(createUpsert('jobs', { id: placement.job_id, completed_at: TUESDAY }));
    expect(await getEnd(placement)).toBe(TUESDAY);

    await admin.save(createUpsert('jobs', { id: placement.job_id, completed_at: null }));
    expect(await getEnd(placement)).toBeNull();
  });

  it("ends an untracked unit's placement at its next one", async () => {
    const values = { ...(await saveJob(admin)), untracked_unit_id: randomUUID() };
    const id = await saveRow(admin, 'placements', { ...values, placed_at: MONDAY });

    await saveRow(admin, 'placements', { ...values, placed_at: TUESDAY });

    expect(await getEnd({ ...values, id })).toBe(TUESDAY);
  });
});

describe('loadJobRecords', () => {
  it("holds the job's rows and units, without tombstones or the invite code", async () => {
    const inserts = createJobInserts(admin.company.id);
    await admin.save(
      ...Object.values(inserts),
      createDelete('photos', inserts.photos.payload.id),
      createUnitInsert(admin.company.id),
    );

    const records = await loadJobRecords(
      server.context.database,
      admin.company.id,
      inserts.jobs.payload.id,
    );

    expect(records).toMatchObject({
      company: { name: 'Acme Dry', invite_code: null },
      equipment: [{ id: inserts.equipment.payload.id }],
      readings: [{ id: inserts.readings.payload.id }],
      photos: [],
    });
  });

  it("is null for another company's job", async () => {
    const { job_id } = await saveJob(await registerCompany(server));

    expect(await loadJobRecords(server.context.database, admin.company.id, job_id)).toBeNull();
  });
});
