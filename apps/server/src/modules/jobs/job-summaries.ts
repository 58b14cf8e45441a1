/** Keeps `status` and the summary counts on each job row current. */
import { groupBy } from '@drying/domain/collections';
import { getJobStatus } from '@drying/domain/job-status';
import { countPoints, evaluatePoints } from '@drying/domain/moisture-progress';
import type { Row } from '@drying/protocol/tables';
import { matchIds } from '../../database/company-repository';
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

/** Returns a function that gives one job's rows. */
async function loadSourceRows(
  transaction: CompanyTransaction,
  jobIds: Set<string>,
): Promise<(jobId: string) => SourceRows> {
  const rowsByTable = new Map<SourceTable, Map<string, unknown[]>>();
  for (const table of SOURCE_TABLES) {
    const rows = await transaction.findRows(table, matchIds('job_id', jobIds));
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
