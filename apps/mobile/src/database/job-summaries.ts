/**
 * The `job_summaries` table: `summarizeJob` of each open job, kept current by every transaction.
 * A release that changes `JobSummary` empties the table in a migration; opening then refills it.
 */
import { groupBy } from '@drying/domain/collections';
import { summarizeJob, type JobSummary } from '@drying/domain/job-summary';
import type { JobTableName, Row } from '@drying/protocol/tables';
import type { SqliteConnection } from '../platform/sqlite';
import { findRows, IN_JSON_LIST, replaceRecords } from './statements';
import { AIR_READING_CONDITION, MOISTURE_READING_CONDITION } from './summary-readings';
import type { Transaction } from './transaction';

/** Maps a job id to its summary. Null marks a job that is no longer open. */
export type SummaryChanges = Map<string, JobSummary | null>;

async function calculateSummaries(
  connection: SqliteConnection,
  company: Row<'companies'>,
  jobs: Row<'jobs'>[],
): Promise<Map<string, JobSummary>> {
  async function loadByJobId<Name extends JobTableName>(
    table: Name,
    condition = `job_id ${IN_JSON_LIST}`,
  ): Promise<Map<string | null, Row<Name>[]>> {
    const rows = await findRows(connection, table, `${condition} ORDER BY created_at, id`, [
      JSON.stringify(jobs.map((job) => job.id)),
    ]);
    return groupBy(rows, (row) => row.job_id);
  }

  const chambers = await loadByJobId('chambers');
  const rooms = await loadByJobId('rooms');
  const standards = await loadByJobId('dry_standards');
  const points = await loadByJobId('moisture_points');
  const visits = await loadByJobId('visits');
  const readings = await loadByJobId('readings', AIR_READING_CONDITION);
  const moistureReadings = await loadByJobId('moisture_readings', MOISTURE_READING_CONDITION);

  return new Map(
    jobs.map((job) => [
      job.id,
      summarizeJob({
        company,
        job,
        chambers: chambers.get(job.id) ?? [],
        rooms: rooms.get(job.id) ?? [],
        dry_standards: standards.get(job.id) ?? [],
        moisture_points: points.get(job.id) ?? [],
        visits: visits.get(job.id) ?? [],
        readings: readings.get(job.id) ?? [],
        moisture_readings: moistureReadings.get(job.id) ?? [],
      }),
    ]),
  );
}

export async function loadSummaries(connection: SqliteConnection): Promise<SummaryChanges> {
  const records = await connection.getAllAsync<{ job_id: string; summary: string }>(
    'SELECT job_id, summary FROM job_summaries',
    [],
  );
  return new Map(records.map((record) => [record.job_id, JSON.parse(record.summary)]));
}

/** Recomputes and stores the summaries of `jobIds`, and of every job if the company changed. */
export async function refreshSummaries(
  { connection, changedTables }: Transaction,
  jobIds: string[],
): Promise<SummaryChanges> {
  // The company's tolerances set the dry goals of every job.
  const isCompanyChanged = changedTables.has('companies');
  if (jobIds.length === 0 && !isCompanyChanged) return new Map();

  const jobIdsJson = JSON.stringify(jobIds);
  const openJobs = isCompanyChanged
    ? await findRows(connection, 'jobs', 'completed_at IS NULL', [])
    : await findRows(connection, 'jobs', `completed_at IS NULL AND id ${IN_JSON_LIST}`, [
        jobIdsJson,
      ]);
  const [company] = await findRows(connection, 'companies', 'true', []);
  const summaries =
    company && openJobs.length > 0 ? await calculateSummaries(connection, company, openJobs) : [];

  const staleRecords = await connection.getAllAsync<{ job_id: string }>(
    `DELETE FROM job_summaries WHERE job_id ${IN_JSON_LIST} RETURNING job_id`,
    [jobIdsJson],
  );
  const records = [...summaries].map(([jobId, summary]) => [jobId, JSON.stringify(summary)]);
  await replaceRecords(connection, 'job_summaries', ['job_id', 'summary'], records);

  const changes: SummaryChanges = new Map(staleRecords.map((record) => [record.job_id, null]));
  for (const [jobId, summary] of summaries) changes.set(jobId, summary);
  return changes;
}
