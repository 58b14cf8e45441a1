import type { syncRequestSchema, SyncResponse } from '@drying/protocol/sync';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { runMemberTransaction, type Member } from '../accounts/authentication';
import { markOverdueJobs } from '../jobs/overdue-jobs';
import { runAfterPushSteps } from './after-push-steps';
import { omitInsertedReadings, type PushOutcome } from './omitted-readings';
import { pullChanges } from './pull';
import { pushOperations } from './push';

type ParsedRequest = z.output<typeof syncRequestSchema>;

async function commitOperations(
  context: ServerContext,
  member: Member,
  { operations, omit_own_readings: omitsOwnReadings }: ParsedRequest,
): Promise<PushOutcome> {
  if (operations.length === 0) return { results: [], omittedReadings: null };
  return runMemberTransaction(context, member, async (transaction, { role }) => {
    const results = await pushOperations(transaction, { ...member, role }, operations);
    const outcome = omitsOwnReadings
      ? omitInsertedReadings(transaction, operations, results)
      : { results, omittedReadings: null };
    await runAfterPushSteps(transaction, context);
    return outcome;
  });
}

/** Pushes, then pulls, so the response holds the rows that the request itself changed. */
export async function handleSyncRequest(
  context: ServerContext,
  member: Member,
  request: ParsedRequest,
): Promise<SyncResponse> {
  const { cursors, page_size: pageSize } = request;
  const { results, omittedReadings } = await commitOperations(context, member, request);
  await markOverdueJobs(context, member.companyId);
  const page = await pullChanges(context.database, member, { cursors, pageSize, omittedReadings });
  return { results, ...page, server_time: context.clock.now().toISOString() };
}
