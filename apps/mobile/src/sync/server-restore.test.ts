import { replaceSyncEpoch } from '@drying/server/modules/sync/sync-repository';
import pg from 'pg';
import { afterEach, expect, it } from 'vitest';
import { createInsert } from '../../../../test/support/job-operations';
import { createVisitChanges, savePhoneJob } from '../../../../test/support/phone-changes';
import {
  dumpRows,
  recordSyncRequests,
  setUpPhoneTests,
  syncPhones,
} from '../../../../test/support/phone-team';
import { deleteRow, updateRow } from '../database/changes';
import { listSyncIssues } from './sync-issues';

const { getServer, createTeam, createAdminPhone, signInPhone } = setUpPhoneTests();

afterEach(() => getServer().clock.set(new Date().toISOString()));

/** Runs the statements that `createSql` returns for each table, without foreign key checks. */
async function runForEachTable(createSql) {
  const client = new pg.Client({ connectionString: getServer().databaseUrl });
  await client.connect();
  try {
    const { rows } = await client.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const statements = rows.map((row) => createSql(row.tablename));
    await client.query(`SET session_replication_role = replica; ${statements.join(';')}`);
  } finally {
    await client.end();
  }
}

function backUpServer() {
  return runForEachTable(
    (table) => `CREATE SCHEMA IF NOT EXISTS backup; DROP TABLE IF EXISTS backup.${table};
      CREATE TABLE backup.${table} AS TABLE public.${table}`,
  );
}

async function restoreServer() {
  await runForEachTable(
    (table) => `DELETE FROM public.${table};
      INSERT INTO public.${table} OVERRIDING SYSTEM VALUE TABLE backup.${table}`,
  );
  await replaceSyncEpoch(getServer().context.database);
}

it('uploads again the inserts, edits and deletes that the server lost', async () => {
  const { admin, phone } = await createAdminPhone();
  const job = await savePhoneJob(phone);
  const deletedJob = await savePhoneJob(phone);
  await syncPhones(phone);
  await backUpServer();
  await phone.save(createVisitChanges(job));
  await phone.save([updateRow('jobs', job.job_id, { name: 'Renamed' })]);
  await phone.save([deleteRow('jobs', deletedJob.job_id)]);
  await syncPhones(phone);
  await restoreServer();

  await syncPhones(phone);

  const serverRows = await dumpRows(await signInPhone(admin));
  expect(serverRows).toMatchObject({ jobs: [{ name: 'Renamed' }], readings: [{ rh: 50 }] });
  expect(await dumpRows(phone)).toEqual(serverRows);
});

it('uploads a pending visit after the lost job that it belongs to', async () => {
  const { admin, phone } = await createAdminPhone();
  await backUpServer();
  const job = await savePhoneJob(phone);
  await syncPhones(phone);
  await phone.save(createVisitChanges(job));
  await restoreServer();

  await syncPhones(phone);

  expect((await admin.pull(job.job_id)).readings).toHaveLength(1);
  expect(await listSyncIssues(phone.database)).toEqual([]);
});

it("uploads a visit by itself once a teammate's phone has replayed its job", async () => {
  const { tech, adminPhone, techPhone } = await createTeam();
  await backUpServer();
  const job = await savePhoneJob(adminPhone);
  await syncPhones(adminPhone, techPhone);
  await techPhone.save(createVisitChanges(job));
  await syncPhones(techPhone);
  await restoreServer();
  await syncPhones(techPhone);
  expect(await listSyncIssues(techPhone.database)).toHaveLength(1);

  await syncPhones(adminPhone, techPhone);

  const serverRows = await dumpRows(await signInPhone(tech));
  expect(serverRows.readings).toHaveLength(1);
  expect(await dumpRows(techPhone)).toEqual(serverRows);
  expect(await listSyncIssues(techPhone.database)).toEqual([]);
});

it('keeps a later edit when it replays one that was saved with the clock a day ahead', async () => {
  let clockErrorMs = 0;
  const clock = { now: () => new Date(Date.now() + clockErrorMs) };
  const { admin, phone } = await createAdminPhone({ clock });
  const { job_id } = await savePhoneJob(phone);
  await syncPhones(phone);
  await backUpServer();
  clockErrorMs = 86_400_000;
  await phone.save([updateRow('jobs', job_id, { name: 'Earlier edit' })]);
  await syncPhones(phone);
  getServer().clock.advance({ minutes: 1 });
  await syncPhones(phone);
  await phone.save([updateRow('jobs', job_id, { name: 'Later edit' })]);
  await syncPhones(phone);
  await restoreServer();

  await syncPhones(phone);

  expect((await admin.pullRow('jobs', job_id)).name).toBe('Later edit');
});

it('drops a lost row that no phone replays', async () => {
  const { admin, phone } = await createAdminPhone();
  const job = await savePhoneJob(phone);
  await syncPhones(phone);
  await backUpServer();
  await admin.save(createInsert('rooms', job));
  await syncPhones(phone);
  await restoreServer();

  await syncPhones(phone);

  expect((await phone.database.loadJobRecords(job.job_id)).rooms).toEqual([]);
});

it.each([
  [29, 2],
  [31, 0],
])('replays, %i days after an upload, %i of its 2 operations', async (days, expectedCount) => {
  const { phone } = await createAdminPhone();
  await savePhoneJob(phone);
  await syncPhones(phone);
  getServer().clock.advance({ days });
  await syncPhones(phone);
  await replaceSyncEpoch(getServer().context.database);
  const requests = recordSyncRequests(phone);

  await syncPhones(phone);

  expect(requests.flatMap((request) => request.operations)).toHaveLength(expectedCount);
});
