import type { OperationResult, syncRequestSchema, SyncResponse } from '@drying/protocol/sync';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { runMemberTransaction, type Member } from '../accounts/authentication';
import { markOverdueJobs } from '../jobs/overdue-jobs';
import { runAfterPushSteps } from './after-push-steps';
import type { OperationEnvelope } from './operation';
import { pullChanges } from './pull';
import { pushOperations } from './push';

function commitOperations(
  context: ServerContext,
  member: Member,
  operations: OperationEnvelope[],
): Promise<OperationResult[]> {
  return runMemberTransaction(context, member, async (transaction, { role }) => {
    const results = await pushOperations(transaction, { ...member, role }, operations);
    await runAfterPushSteps(transaction, context);
    return results;
  });
}

/** Pushes, then pulls, so the response holds the rows that the request itself changed. */
export async function synchronize(
  context: ServerContext,
  member: Member,
  { operations, cursors, page_size: pageSize }: z.output<typeof syncRequestSchema>,
): Promise<SyncResponse> {
  const results = operations.length > 0 ? await commitOperations(context, member, operations) : [];
  await markOverdueJobs(context, member.companyId);
  const page = await pullChanges(context.database, member, cursors, pageSize);
  return { results, ...page, server_time: context.clock.now().toISOString() };
}
