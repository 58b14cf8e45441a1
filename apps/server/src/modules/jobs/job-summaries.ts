/** Keeps `status` and the summary counts on each job row current. */
import { groupBy } from '@drying/domain/collections';
import { getJobStatus } from '@drying/domain/job-status';
import { countPoints, evaluatePoints } from '@drying/domain/moisture-progress';
import type { Row } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { matchCompany, matchIds, type Condition } from '../../database/company-repository';
import type { CompanyTransaction } from '../../database/company-transaction';

const SOURCE_TABLES = [
  'chambers',
  'rooms',
  'dry_standards',
  'moisture_points',
  'moisture_readings',
  'visits',
] as const;

type SourceTable = (typeof SOURCE_TABLES)[number];
type SourceRows = { [Name in SourceTable]: Row<Name>[] };

/**
 * Whether a point is dry depends on its latest reading alone. This selects the corrections with
 * their targets, and of the other readings each point's latest, in the order of `resolveReadings`.
 */
function matchLatestMoistureReadings(companyId: string, jobIds: Set<string>): Condition {
  return sql`id = ANY(ARRAY(
    WITH job_readings AS MATERIALIZED (
      SELECT id, moisture_point_id, visit_id, source, taken_at, created_at, supersedes_id, voided
      FROM moisture_readings
      WHERE ${matchCompany(companyId)} AND ${matchIds('job_id', jobIds)} AND deleted_at IS NULL
    ),
    corrected_ids AS (
      SELECT unnest(ARRAY[id, supersedes_id]) AS id FROM job_readings WHERE supersedes_id IS NOT NULL
    )
    SELECT id FROM corrected_ids
    UNION ALL (
      SELECT DISTINCT ON (moisture_point_id) id FROM job_readings AS reading
      WHERE NOT voided AND id NOT IN (SELECT id FROM corrected_ids)
      ORDER BY moisture_point_id, coalesce(
        (
          SELECT visited_at FROM visits
          WHERE reading.source <> 'gateway' AND ${matchCompany(companyId)} AND id = reading.visit_id
            AND deleted_at IS NULL AND NOT remote
        ),
        taken_at
      ) DESC, created_at DESC, id DESC
    )
  ))`;
}

/** Returns a function that gives one job's rows. */
async function loadSourceRows(
  transaction: CompanyTransaction,
  jobIds: Set<string>,
): Promise<(jobId: string) => SourceRows> {
  const rowsByTable = new Map<SourceTable, Map<string, unknown[]>>();
  for (const table of SOURCE_TABLES) {
    const condition =
      table === 'moisture_readings'
        ? matchLatestMoistureReadings(transaction.companyId, jobIds)
        : matchIds('job_id', jobIds);
    const rows = await transaction.findRows(table, condition);
    rowsByTable.set(
      table,
      groupBy(rows, (row) => row.job_id),
    );
  }
  return (jobId) =>
    Object.fromEntries(
      [...rowsByTable].map(([table, rowsByJobId]) => [table, rowsByJobId.get(jobId) ?? []]),
    ) as SourceRows;
}

/** Covers the jobs whose rows `transaction` has changed. */
export async function updateJobSummaries(transaction: CompanyTransaction): Promise<void> {
  const jobIds = new Set([
    ...transaction.getChanges('jobs').map(({ current }) => current.id),
    ...SOURCE_TABLES.flatMap((table) =>
      transaction.getChanges(table).map(({ current }) => current.job_id),
    ),
  ]);
  if (jobIds.size === 0) return;

  const company = await transaction.requireRow('companies', transaction.companyId);
  const jobs = await transaction.findRows('jobs', matchIds('id', jobIds));
  const getSourceRows = await loadSourceRows(transaction, jobIds);
  const summaries = jobs.map((job) => {
    const rows = getSourceRows(job.id);
    const progress = countPoints(evaluatePoints({ company, job, ...rows }));
    return {
      id: job.id,
      status: getJobStatus(job, rows.visits.length > 0, transaction.now),
      visit_count: rows.visits.length,
      point_count: progress.pointCount,
      dry_point_count: progress.dryCount,
    };
  });
  await transaction.update('jobs', summaries);
}
