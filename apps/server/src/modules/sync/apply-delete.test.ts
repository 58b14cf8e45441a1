import { JOB_TABLE_NAMES } from '@drying/protocol/tables';
import { describe, expect, it } from 'vitest';
import {
  createDelete,
  createUpsert,
  getOutcomes,
  joinCompany,
  registerCompany,
} from '../../../../../test/support/api-client';
import {
  createInsert,
  createJobInserts,
  saveJob,
  saveRow,
  type InsertableTable,
} from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { waitUntil } from '../../../../../test/support/wait-until';
import { getJobMediaPrefix } from '../../adapters/media-storage';

const server = await useTestServer();
const admin = await registerCompany(server);
const technician = await joinCompany(server, admin);
const TOMBSTONE = { deleted_at: expect.any(String) };

async function saveWholeJob(...omittedTables: InsertableTable[]) {
  const inserts = createJobInserts(admin.company.id);
  await admin.save(...Object.values(inserts).filter(({ table }) => !omittedTables.includes(table)));
  return (table: InsertableTable) => inserts[table].payload.id;
}

describe('a row', () => {
  it('stays deleted after a later edit', async () => {
    const job = await saveJob(admin);
    const id = await saveRow(admin, 'rooms', job);
    await admin.save(createDelete('rooms', id));

    await technician.save(createUpsert('rooms', { id, name: 'Hall', deleted_at: null }));

    expect(await admin.pullRow('rooms', id, job.job_id)).toMatchObject({
      ...TOMBSTONE,
      name: 'Kitchen',
    });
  });

  it('cannot be inserted under a deleted parent', async () => {
    const job = await saveJob(admin);
    await admin.save(createDelete('chambers', job.chamber_id));

    expect(getOutcomes(await technician.push(createInsert('readings', job)))).toEqual([
      'reference_deleted',
    ]);
  });

  it.each(['chambers', 'rooms', 'moisture_points', 'visits'] as const)(
    'of %s cannot be deleted once it has moisture readings',
    async (table) => {
      const getId = await saveWholeJob('readings');

      expect(getOutcomes(await admin.push(createDelete(table, getId(table))))).toEqual([
        'has_readings',
      ]);
    },
  );

  it('cannot be deleted after the same request gave it a reading', async () => {
    const job = await saveJob(admin);

    const results = await admin.push(
      createInsert('readings', job),
      createDelete('chambers', job.chamber_id),
    );

    expect(getOutcomes(results)).toEqual(['applied', 'has_readings']);
  });

  it('of readings can be neither updated nor deleted', async () => {
    const id = await saveRow(admin, 'readings', await saveJob(admin));

    const results = await admin.push(
      createUpsert('readings', { id, rh: 10 }),
      createDelete('readings', id),
    );

    expect(getOutcomes(results)).toEqual(['append_only', 'append_only']);
  });
});

describe('dependents', () => {
  it('deletes the rows that require a deleted chamber', async () => {
    const getId = await saveWholeJob('readings', 'moisture_readings');

    await technician.save(createDelete('chambers', getId('chambers')));

    expect(await admin.pull(getId('jobs'))).toMatchObject({
      rooms: [TOMBSTONE],
      moisture_points: [TOMBSTONE],
      placements: [TOMBSTONE],
      placement_edits: [TOMBSTONE],
    });
  });

  it('keeps the points and photos of a deleted room, without the room', async () => {
    const getId = await saveWholeJob('moisture_readings');

    await technician.save(createDelete('rooms', getId('rooms')));

    expect(await admin.pull(getId('jobs'))).toMatchObject({
      moisture_points: [{ room_id: null, deleted_at: null }],
      photos: [{ room_id: null, deleted_at: null }],
    });
  });
});

describe('a job', () => {
  it('leaves only its own tombstone when an admin deletes it', async () => {
    const getId = await saveWholeJob();

    await admin.save(createDelete('jobs', getId('jobs')));

    const changes = await technician.pull(getId('jobs'));
    expect(
      JOB_TABLE_NAMES.filter((table) =>
        changes[table]?.some((row) => row.job_id === getId('jobs')),
      ),
    ).toEqual([]);
    expect(await technician.pullRow('jobs', getId('jobs'))).toMatchObject(TOMBSTONE);
  });

  it('loses its files, and no other job does', async () => {
    const { mediaStorage } = server.context;
    const jobs = [await saveJob(admin), await saveJob(admin)];
    const [deletedKey, keptKey] = jobs.map(
      ({ job_id }) => `${getJobMediaPrefix(admin.company.id, job_id)}/photo`,
    );
    await mediaStorage.write(deletedKey, Buffer.from('deleted'));
    await mediaStorage.write(keptKey, Buffer.from('kept'));

    await admin.save(createDelete('jobs', jobs[0].job_id));

    await waitUntil(async () => (await mediaStorage.read(deletedKey)) === null);
    expect(await mediaStorage.read(keptKey)).toEqual(Buffer.from('kept'));
  });

  it('can be created, filled and deleted in one request', async () => {
    const inserts = createJobInserts(admin.company.id);

    await admin.save(...Object.values(inserts), createDelete('jobs', inserts.jobs.payload.id));

    expect((await admin.pull(inserts.jobs.payload.id)).readings).toBeUndefined();
  });

  it('rejects rows that arrive after its deletion', async () => {
    const job = await saveJob(admin);
    await admin.save(createDelete('jobs', job.job_id));

    expect(getOutcomes(await technician.push(createInsert('readings', job)))).toEqual([
      'job_deleted',
    ]);
  });

  it('can be deleted by a technician while it has no visits', async () => {
    const { job_id } = await saveJob(admin);

    expect(getOutcomes(await technician.push(createDelete('jobs', job_id)))).toEqual(['applied']);
  });

  it.each([
    ['visits', 'has_visits'],
    ['readings', 'has_readings'],
  ] as const)('cannot be deleted by a technician once it has %s', async (table, code) => {
    const job = await saveJob(admin);
    await saveRow(admin, table, job);

    expect(getOutcomes(await technician.push(createDelete('jobs', job.job_id)))).toEqual([code]);
  });
});
