import assert from 'node:assert/strict';
import { deleteRow, updateRow } from '@drying/mobile/src/database/changes';
import { savePhoneJob } from '../../support/phone-changes';
import type { Deployment } from './deployment';
import { checkWholeVisits, saveWholeVisit } from './whole-visits';

/** The operator's procedure. The server stays stopped until the epoch is replaced. */
async function restoreDump(deployment: Deployment): Promise<void> {
  const { runProgram } = deployment.cluster;
  await deployment.stopServer('SIGTERM');
  await runProgram('dropdb', 'drying');
  await runProgram('createdb', 'drying');
  await runProgram('pg_restore', '--dbname=drying', 'backup.dump');
  await deployment.runOperatorCommand('replace-sync-epoch');
  await deployment.startServer();
}

/** After the backup, each of three phones adds a job, visits every job, and one edits and deletes. */
export async function restoreBackup(deployment: Deployment): Promise<string> {
  const phones = [
    await deployment.addPhone(),
    await deployment.addPhone(),
    await deployment.addPhone(),
  ];
  const [adminPhone, techPhone] = phones;
  const oldJob = await savePhoneJob(adminPhone);
  const deletedJob = await savePhoneJob(adminPhone);
  const visitIds = [await saveWholeVisit(adminPhone, oldJob)];
  await deployment.checkConvergence();
  await deployment.cluster.runProgram('pg_dump', '--format=custom', '--file=backup.dump', 'drying');

  const newJobs = await Promise.all(phones.map((phone) => savePhoneJob(phone)));
  await deployment.checkConvergence();
  for (const phone of phones) {
    for (const job of [oldJob, ...newJobs]) visitIds.push(await saveWholeVisit(phone, job));
  }
  await adminPhone.save([deleteRow('jobs', deletedJob.job_id)]);
  await techPhone.save([updateRow('jobs', oldJob.job_id, { name: 'Earlier edit' })]);
  await deployment.checkConvergence();
  await adminPhone.save([updateRow('jobs', oldJob.job_id, { name: 'Later edit' })]);
  await deployment.checkConvergence();
  const lostVisitCount = visitIds.length - 1;
  // This one is still in the queue when the server is restored.
  visitIds.push(await saveWholeVisit(techPhone, newJobs[2]));

  await restoreDump(deployment);
  assert.equal((await deployment.readServerRows()).visits.size, 1);
  await deployment.checkConvergence();

  const serverRows = await deployment.readServerRows();
  checkWholeVisits(serverRows, visitIds);
  assert.equal(serverRows.jobs.get(oldJob.job_id).name, 'Later edit');
  assert.notEqual(serverRows.jobs.get(deletedJob.job_id).deleted_at, null);
  return `${newJobs.length} jobs, ${lostVisitCount} visits, 2 edits and 1 delete uploaded again`;
}
