/** The one status change that no write causes: an active job's target date ends. */
import { getJobStatus } from '@drying/domain/job-status';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { CompanyRepository } from '../../database/company-repository';
import { runCompanyTransaction } from '../../database/company-transaction';
import { runAfterPushSteps } from '../sync/after-push-steps';

async function findNewlyOverdueJobIds(
  repository: CompanyRepository,
  now: string,
): Promise<string[]> {
  // No time zone is a whole day ahead of UTC, so a later target date cannot have ended.
  const utcDate = now.slice(0, 10);
  const jobs = await repository.findRows(
    'jobs',
    sql`status = 'active' AND target_date <= ${utcDate}`,
  );
  return jobs.filter((job) => getJobStatus(job, true, now) === 'overdue').map(({ id }) => id);
}

/** Takes the company's lock only when a job has become overdue. */
export async function markOverdueJobs(context: ServerContext, companyId: string): Promise<void> {
  const repository = new CompanyRepository(context.database, companyId);
  const candidateIds = await findNewlyOverdueJobIds(repository, context.clock.now().toISOString());
  if (candidateIds.length === 0) return;

  await runCompanyTransaction(context, companyId, async (transaction) => {
    const jobIds = await findNewlyOverdueJobIds(transaction, transaction.now);
    await transaction.update(
      'jobs',
      jobIds.map((id) => ({ id, status: 'overdue' })),
    );
    await runAfterPushSteps(transaction, context);
  });
}
