/** Hard-deletes rows and their files. */
import { JOB_TABLE_NAMES, TABLE_NAMES } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { getCompanyMediaPrefix, getJobMediaPrefix } from '../../adapters/media-storage';
import { notifyCompanyChange } from '../../database/company-changes';
import { matchIds } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';
import { enqueueTask } from '../../tasks/task-queue';

/** A deleted job keeps only its own tombstone, which tells phones to drop its rows. */
export async function purgeDeletedJobs(transaction: CompanyTransaction): Promise<void> {
  const { database, companyId } = transaction;
  const jobIds = transaction
    .getChanges('jobs')
    .filter(({ previous, current }) => current.deleted_at !== null && !previous?.deleted_at)
    .map(({ current }) => current.id);
  if (jobIds.length === 0) return;

  for (const table of JOB_TABLE_NAMES.toReversed()) {
    await sql`
      DELETE FROM ${sql.table(table)} WHERE company_id = ${companyId} AND ${matchIds('job_id', jobIds)}
    `.execute(database);
  }
  for (const jobId of jobIds) {
    await enqueueTask(database, 'delete_media', { prefix: getJobMediaPrefix(companyId, jobId) });
  }
}

/** A table that is not synced must reference its parent with ON DELETE CASCADE. */
export async function purgeCompany({ database, companyId }: CompanyTransaction): Promise<void> {
  for (const table of [...TABLE_NAMES.toReversed(), 'applied_operations', 'company_counters']) {
    await sql`DELETE FROM ${sql.table(table)} WHERE company_id = ${companyId}`.execute(database);
  }
  await enqueueTask(database, 'delete_media', { prefix: getCompanyMediaPrefix(companyId) });
  await notifyCompanyChange(database, { companyId, tables: TABLE_NAMES });
}
