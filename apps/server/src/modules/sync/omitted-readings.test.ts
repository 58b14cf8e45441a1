import { expect, it } from 'vitest';
import { registerCompany } from '../../../../../test/support/api-client';
import { createInsert, saveJob, saveRow } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';

const server = await useTestServer();
const admin = await registerCompany(server);

const PAST_TIME = '2020-10-05T15:00:00.000Z';

async function createRequest(updated_at = PAST_TIME) {
  const job = await saveJob(admin);
  const operations = ['visits', 'readings'].map((table) =>
    createInsert(table, { ...job, updated_at }),
  );
  return { job, request: { operations, cursors: { [job.job_id]: 0 }, omit_own_readings: true } };
}

it('leaves out the inserted reading and marks its result', async () => {
  const { request } = await createRequest();

  const { results, changes } = await admin.sync(request);

  expect(results.map((result) => result.is_row_omitted)).toEqual([undefined, true]);
  expect(changes.visits).toHaveLength(1);
  expect(changes.readings).toBeUndefined();
});

it('returns a reading that another request inserted', async () => {
  const { job, request } = await createRequest();
  const id = await saveRow(admin, 'readings', job);

  expect((await admin.sync(request)).changes.readings).toMatchObject([{ id }]);
});

it('returns a reading whose time was clamped', async () => {
  const { request } = await createRequest('2999-01-01T00:00:00.000Z');

  const { results, changes } = await admin.sync(request);

  expect(results[1].is_row_omitted).toBeUndefined();
  expect(changes.readings).toHaveLength(1);
});

it('returns the reading to a repeated request', async () => {
  const { request } = await createRequest();
  await admin.sync(request);

  const { results, changes } = await admin.sync(request);

  expect(results[1].is_row_omitted).toBeUndefined();
  expect(changes.readings).toHaveLength(1);
});
