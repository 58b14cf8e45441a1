import { randomUUID } from 'node:crypto';
import { MAX_SYNC_BODY_BYTES } from '@drying/protocol/sync';
import { describe, expect, it } from 'vitest';
import {
  createUpsert,
  getOutcomes,
  groupOperations,
  joinCompany,
  registerCompany,
} from '../../../../../test/support/api-client';
import {
  createInsert,
  createJobInserts,
  saveJob,
  saveRow,
} from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer();
const admin = await registerCompany(server);
const technician = await joinCompany(server, admin);

describe('operations', () => {
  it('delivers a row of every table to a teammate', async () => {
    const inserts = createJobInserts(admin.company.id);

    await admin.save(...Object.values(inserts));

    const changes = await technician.pull(inserts.jobs.payload.id);
    for (const { table, payload } of Object.values(inserts)) {
      expect(changes[table]).toContainEqual(expect.objectContaining({ id: payload.id }));
    }
  });

  it('changes nothing when a batch is replayed', async () => {
    const inserts = createJobInserts(admin.company.id);
    const operations = Object.values(inserts);
    const { cursors } = await admin.sync({
      operations,
      cursors: { company: 0, [inserts.jobs.payload.id]: 0 },
    });

    const replay = await admin.sync({ operations, cursors });

    expect(new Set(getOutcomes(replay.results))).toEqual(new Set(['applied']));
    expect(replay.changes).toEqual({});
    expect(replay.cursors).toEqual(cursors);
  });

  it('stores a reading once when its request arrives five times at once', async () => {
    const job = await saveJob(admin);
    const reading = createInsert('readings', job);

    const results = await Promise.all(Array.from({ length: 5 }, () => admin.push(reading)));

    expect(getOutcomes(results.flat())).toEqual(Array(5).fill('applied'));
    expect((await admin.pull(job.job_id)).readings).toHaveLength(1);
  });

  it('applies an operation once when a request repeats it', async () => {
    const reading = createInsert('readings', await saveJob(admin));

    expect(getOutcomes(await admin.push(reading, reading))).toEqual(['applied', 'applied']);
  });

  it('applies the operations around a rejected one', async () => {
    const job = await saveJob(admin);

    const results = await admin.push(
      createInsert('readings', job),
      createInsert('readings', { ...job, rh: 101 }),
      createInsert('readings', job),
    );

    expect(getOutcomes(results)).toEqual(['applied', 'invalid_value', 'applied']);
    expect((await admin.pull(job.job_id)).readings).toHaveLength(2);
  });

  it('names the field and its allowed values in a rejection', async () => {
    const [result] = await admin.push(
      createInsert('readings', { ...(await saveJob(admin)), temp_f: 141 }),
    );

    expect(result).toMatchObject({ error: { message: 'temp_f must be a number from -20 to 140' } });
  });

  it('accepts a rejected operation once its parent has arrived', async () => {
    const job = createInsert('jobs');
    const chamber = createInsert('chambers', { job_id: job.payload.id });
    expect(getOutcomes(await admin.push(chamber))).toEqual(['reference_not_found']);

    expect(getOutcomes(await admin.push(job, chamber))).toEqual(['applied', 'applied']);
  });

  it.each([
    { table: 'credentials' },
    { table: 'constructor' },
    { op: 'truncate' },
    { payload: null },
    { payload: { id: 'abc' } },
  ])('rejects the malformed operation %j', async (fault) => {
    const results = await admin.push({ ...createInsert('jobs'), ...fault });

    expect(getOutcomes(results)).toEqual(['invalid_operation']);
  });

  it('rejects an update of an unknown row', async () => {
    const results = await admin.push(createUpsert('rooms', { name: 'Hall' }));

    expect(getOutcomes(results)).toEqual(['not_found']);
  });

  it('accepts ids in upper case', async () => {
    const { job_id } = await saveJob(admin);
    const id = randomUUID();

    await admin.save(
      createInsert('visits', { id: id.toUpperCase(), job_id: job_id.toUpperCase() }),
    );

    expect(await admin.pullRow('visits', id, job_id)).toMatchObject({ job_id });
  });

  it('ignores server-owned fields in a payload', async () => {
    const { job_id } = await saveJob(technician, {
      status: 'completed',
      share_token: 'abc',
      company_id: randomUUID(),
    });
    await technician.save(createUpsert('users', { id: technician.user.id, role: 'admin' }));
    const readingId = await saveRow(technician, 'readings', {
      job_id,
      gpp: 1,
      dew_point_f: 1,
      user_id: admin.user.id,
    });

    expect(await admin.pullRow('jobs', job_id)).toMatchObject({
      status: 'setup',
      share_token: null,
      company_id: admin.company.id,
    });
    expect(await admin.pullRow('users', technician.user.id)).toMatchObject({ role: 'tech' });
    expect(await admin.pullRow('readings', readingId, job_id)).toMatchObject({
      gpp: 54.4,
      dew_point_f: 50.5,
      user_id: technician.user.id,
    });
  });
});

describe('transaction groups', () => {
  it('stores nothing of a group with a rejected operation', async () => {
    const job = await saveJob(admin);
    const group = groupOperations(
      createUpsert('chambers', { id: job.chamber_id, name: 'Renamed' }),
      createInsert('visits', job),
      createInsert('readings', { ...job, rh: -1 }),
    );

    const results = await admin.push(...group);

    expect(getOutcomes(results)).toEqual([
      'transaction_failed',
      'transaction_failed',
      'invalid_value',
    ]);
    const changes = await admin.pull(job.job_id);
    expect(changes.visits).toBeUndefined();
    expect(changes.chambers).toMatchObject([{ name: 'Main floor' }]);
  });

  it('keeps an earlier save of the row that a failed group edited', async () => {
    const job = await saveJob(admin);

    await admin.push(
      createUpsert('chambers', { id: job.chamber_id, name: 'Kept' }),
      ...groupOperations(
        createUpsert('chambers', { id: job.chamber_id, name: 'Undone' }),
        createInsert('readings', { ...job, rh: -1 }),
      ),
    );

    expect((await admin.pull(job.job_id)).chambers).toMatchObject([{ name: 'Kept' }]);
  });

  it('rejects a later operation that references a row of a failed group', async () => {
    const job = await saveJob(admin);
    const visit = createInsert('visits', job);

    const results = await admin.push(
      ...groupOperations(visit, createInsert('readings', { ...job, rh: -1 })),
      createInsert('readings', { ...job, visit_id: visit.payload.id }),
    );

    expect(getOutcomes(results).at(-1)).toBe('reference_not_found');
  });
});

describe('conflicts', () => {
  const saveOldJob = async () =>
    (await saveJob(admin, { updated_at: '2020-01-01T08:00:00Z' })).job_id;

  it('keeps edits to different fields from two phones', async () => {
    const id = await saveOldJob();

    await admin.save(
      createUpsert('jobs', { id, name: 'New name', updated_at: '2020-01-01T10:00:00Z' }),
    );
    await technician.save(
      createUpsert('jobs', { id, category: 3, updated_at: '2020-01-01T09:00:00Z' }),
    );

    expect(await admin.pullRow('jobs', id)).toMatchObject({
      name: 'New name',
      category: 3,
      updated_at: '2020-01-01T10:00:00.000Z',
    });
  });

  it('keeps the later edit of a field when the earlier one arrives last', async () => {
    const id = await saveOldJob();

    await admin.save(
      createUpsert('jobs', { id, name: 'Later', updated_at: '2020-01-01T10:00:00Z' }),
    );
    await technician.save(
      createUpsert('jobs', { id, name: 'Earlier', updated_at: '2020-01-01T11:00:00+02:00' }),
    );

    expect(await admin.pullRow('jobs', id)).toMatchObject({ name: 'Later' });
  });

  it('sends the winning row again to the phone whose edit lost', async () => {
    const id = await saveOldJob();
    await admin.save(createUpsert('jobs', { id, name: 'Later' }));
    const { cursors } = await technician.sync({ cursors: { company: 0 } });

    const { changes } = await technician.sync({
      operations: [
        createUpsert('jobs', { id, name: 'Earlier', updated_at: '2020-01-01T09:00:00Z' }),
      ],
      cursors,
    });

    expect(changes.jobs).toMatchObject([{ name: 'Later' }]);
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('gives a tie to the greater operation id when %s arrives before %s', async (...names) => {
    const id = await saveOldJob();

    for (const name of names) {
      const edit = createUpsert('jobs', { id, name, updated_at: '2020-01-01T10:00:00Z' });
      await admin.save({ ...edit, id: name + edit.id.slice(1) });
    }

    expect(await admin.pullRow('jobs', id)).toMatchObject({ name: 'b' });
  });

  it('lets a present edit replace one that was dated in the future', async () => {
    const id = await saveOldJob();
    server.clock.set('2020-01-02T00:00:00Z');
    await admin.save(
      createUpsert('jobs', { id, name: 'Future', updated_at: '2021-01-01T00:00:00Z' }),
    );
    server.clock.set('2020-01-02T02:00:00Z');

    await technician.save(
      createUpsert('jobs', { id, name: 'Present', updated_at: '2020-01-02T01:00:00Z' }),
    );

    expect(await admin.pullRow('jobs', id)).toMatchObject({
      name: 'Present',
      updated_at: '2020-01-02T01:00:00.000Z',
    });
  });

  it('keeps the order of one phone’s edits when all are dated in the future', async () => {
    const id = await saveOldJob();
    const edits = Array.from({ length: 20 }, (_, index) =>
      createUpsert('jobs', {
        id,
        name: `Edit ${index}`,
        updated_at: `${2100 + index}-01-01T00:00:00Z`,
      }),
    );

    await admin.save(...edits);

    expect(await admin.pullRow('jobs', id)).toMatchObject({ name: 'Edit 19' });
  });
});

describe('limits', () => {
  it.each([
    [
      'operations must hold at most 2000 operations',
      { operations: Array.from({ length: 2001 }, () => ({ id: randomUUID() })) },
    ],
    [
      'cursors must hold at most 1000 cursors',
      { cursors: Object.fromEntries(Array.from({ length: 1001 }, () => [randomUUID(), 0])) },
    ],
  ])('answers 400: %s', async (message, body) => {
    const response = await admin.request('POST', '/sync', body);

    expect(response).toMatchObject({ status: 400, body: { error: { message } } });
  });

  it('answers 413 with the limit for a body over 2 MB', async () => {
    const response = await admin.request('POST', '/sync', {
      padding: 'x'.repeat(MAX_SYNC_BODY_BYTES),
    });

    expect(response).toMatchObject({
      status: 413,
      body: { error: { message: 'the body must have at most 2097152 bytes' } },
    });
  });
});
