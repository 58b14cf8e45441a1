import type { ServerContext } from '../../context';
import { markOverdueJobs } from '../jobs/overdue-jobs';

/** The hourly check, for companies whose phones are not syncing. */
export async function checkOverdueJobs(context: ServerContext): Promise<void> {
  const companies = await context.database
    .selectFrom('jobs')
    .select('company_id')
    .distinct()
    .where('status', '=', 'active')
    .where('deleted_at', 'is', null)
    .where('target_date', '<=', context.clock.now().toISOString().slice(0, 10))
    .execute();
  for (const { company_id } of companies) await markOverdueJobs(context, company_id);
}
