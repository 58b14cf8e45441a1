import '../../../../../test/support/mock-native-sqlite';
import { randomUUID } from 'node:crypto';
import { createVisitChanges, savePhoneJob } from '../../../../../test/support/phone-changes';
import { COMPANY_ID, createRow, USER_ID } from '../../../../../test/support/rows';
import { Database } from '../../database/database';
import { createNativeSqlite } from './sqlite';

it('migrates, saves and reads a visit through expo-sqlite', async () => {
  const database = await Database.open({
    sqlite: createNativeSqlite(),
    author: { userId: USER_ID, companyId: COMPANY_ID },
    clock: { now: () => new Date() },
    createId: randomUUID,
  });
  await database.addMissingRows('companies', [createRow('companies', { id: COMPANY_ID })]);
  await database.addMissingRows('users', [createRow('users', { id: USER_ID })]);
  const job = await savePhoneJob(database);

  await database.save(createVisitChanges(job, 2));

  expect((await database.loadJobRecords(job.job_id)).readings).toMatchObject([
    { gpp: 54.4, voided: false },
    { gpp: 54.4, voided: false },
  ]);
  await database.close();
});
