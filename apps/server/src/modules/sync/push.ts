/** Applies a request's operations: set-based loads, then rules in memory, then bulk writes. */
import { groupBy } from '@drying/domain/collections';
import type { OperationResult } from '@drying/protocol/sync';
import type { CompanyTransaction } from '../../database/company-transaction';
import type { Member } from '../accounts/authentication';
import { applyDelete } from './apply-delete';
import { applyUpsert } from './apply-upsert';
import { loadWorkingSet } from './load-working-set';
import { parseOperation, Rejection, type Operation, type OperationEnvelope } from './operation';
import { findAppliedOperationIds, recordAppliedOperationIds } from './sync-repository';
import type { WorkingSet } from './working-set';

interface PendingOperation {
  envelope: OperationEnvelope;
  operation: Operation | Rejection;
}

/** Returns the rejection of each operation if the group fails, and an empty map if it succeeds. */
function applyGroup(
  rows: WorkingSet,
  member: Member,
  group: PendingOperation[],
): Map<string, Rejection> {
  rows.createSavepoint();
  for (const { envelope, operation } of group) {
    try {
      if (operation instanceof Rejection) throw operation;
      if (operation.op === 'delete') applyDelete(rows, member, operation);
      else applyUpsert(rows, member, operation);
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      rows.rollBackToSavepoint();
      const groupRejection = new Rejection(
        'transaction_failed',
        `operation ${envelope.id} of the same transaction was rejected with ${error.code}`,
      );
      const rejections = new Map(group.map((pending) => [pending.envelope.id, groupRejection]));
      return rejections.set(envelope.id, error);
    }
  }
  return new Map();
}

/** Skips applied operations, and repeats of an id within the request. */
async function listPendingOperations(
  transaction: CompanyTransaction,
  envelopes: OperationEnvelope[],
): Promise<PendingOperation[]> {
  const seenIds = await findAppliedOperationIds(
    transaction,
    envelopes.map(({ id }) => id),
  );
  const pendingOperations: PendingOperation[] = [];
  for (const envelope of envelopes) {
    if (seenIds.has(envelope.id)) continue;
    seenIds.add(envelope.id);
    pendingOperations.push({ envelope, operation: parseOperation(envelope, transaction.now) });
  }
  return pendingOperations;
}

export async function pushOperations(
  transaction: CompanyTransaction,
  member: Member,
  envelopes: OperationEnvelope[],
): Promise<OperationResult[]> {
  const pendingOperations = await listPendingOperations(transaction, envelopes);
  const rows = await loadWorkingSet(
    transaction,
    pendingOperations.flatMap(({ operation }) => (operation instanceof Rejection ? [] : operation)),
  );

  const groups = groupBy(pendingOperations, ({ envelope }) => envelope.transaction_id ?? envelope);
  const rejections = new Map(
    [...groups.values()].flatMap((group) => [...applyGroup(rows, member, group)]),
  );

  await rows.store();
  const pendingIds = pendingOperations.map(({ envelope }) => envelope.id);
  await recordAppliedOperationIds(
    transaction,
    pendingIds.filter((id) => !rejections.has(id)),
  );

  return envelopes.map(({ id }) => {
    const rejection = rejections.get(id);
    if (!rejection) return { id, status: 'applied' };
    return { id, status: 'rejected', error: { code: rejection.code, message: rejection.message } };
  });
}
