import { JOB_TABLE_NAMES, type JobRecords, type JobTableName } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { CompanyRepository, matchIds } from '../../database/company-repository';
import type { Database } from '../../database/schema';

/** Reads through `repository`, which may be an open transaction. Null if the job is missing. */
async function readJobRecords(
  repository: CompanyRepository,
  jobId: string,
): Promise<JobRecords | null> {
  const job = await repository.getRow('jobs', jobId);
  if (!job) return null;

  const entries = [];
  for (const table of JOB_TABLE_NAMES) {
    entries.push([table, await repository.findRows(table, sql`job_id = ${jobId}`)]);
  }
  const jobRows = Object.fromEntries(entries) as Pick<JobRecords, JobTableName>;
  const { placements, power_events, readings, moisture_readings } = jobRows;
  const equipmentIds = [...placements, ...power_events, ...readings, ...moisture_readings]
    .map((row) => row.equipment_id)
    .filter((id) => id !== null);
  const company = await repository.requireRow('companies', repository.companyId);

  return {
    ...jobRows,
    job,
    // Job records are rendered for people outside the company.
    company: { ...company, invite_code: null },
    users: await repository.findRows('users'),
    equipment: await repository.findRows('equipment', matchIds('id', new Set(equipmentIds))),
  };
}

/** Reads one snapshot, so that a concurrent save appears whole or not at all. */
export function loadJobRecords(
  database: Database,
  companyId: string,
  jobId: string,
): Promise<JobRecords | null> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readJobRecords(new CompanyRepository(snapshot, companyId), jobId));
}
