import type { ServerContext } from '../../context';
import type { CompanyTransaction } from '../../database/company-transaction';
import { applyChangeAlerts } from '../alerts/change-alerts';
import { reattributeSamples } from '../gateways/reattribution';
import { updateEffectiveRemovals } from '../jobs/effective-removals';
import { updateJobSummaries } from '../jobs/job-summaries';
import { deleteFilesOfDeletedPhotos } from '../photos/photo-files';
import { purgeDeletedJobs } from './purge';

/** `transaction.getChanges(table)` lists the rows that the push and the earlier steps changed. */
type AfterPushStep = (transaction: CompanyTransaction, context: ServerContext) => Promise<void>;

const AFTER_PUSH_STEPS: AfterPushStep[] = [
  updateEffectiveRemovals,
  reattributeSamples,
  updateJobSummaries,
  deleteFilesOfDeletedPhotos,
  purgeDeletedJobs,
  applyChangeAlerts,
];

/** Runs inside the sync transaction, so what the steps derive commits with its cause. */
export async function runAfterPushSteps(
  transaction: CompanyTransaction,
  context: ServerContext,
): Promise<void> {
  for (const runStep of AFTER_PUSH_STEPS) await runStep(transaction, context);
}
