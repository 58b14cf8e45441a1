import {
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_OPERATION_COUNT,
  type SyncOperation,
} from '@drying/protocol/sync';
import type { Row } from '@drying/protocol/tables';
import { parse as parseUuid, v7 as createUuidV7 } from 'uuid';
import type { Change } from './changes';
import { enqueueEntries, type NewQueueEntry } from './operation-queue';
import { SaveError } from './save-error';
import { SavePlanner, type PlannedOperation } from './save-planner';
import { preserveServerRows } from './server-rows';
import { addCreatedJobScopes } from './sync-scopes';
import type { Transaction } from './transaction';

/** Leaves room in a request for its cursors. */
export const MAX_OPERATIONS_BYTE_COUNT = MAX_SYNC_BODY_BYTES - 128 * 1024;

export interface SaveRequest {
  changes: Change[];
  /** `atomic`: the server applies all changes or none. `independent`: it answers each by itself. */
  mode: 'atomic' | 'independent';
  user: Row<'users'>;
  nowMs: number;
  /** A random UUID. */
  saveId: string;
}

function countBodyBytes(entries: NewQueueEntry[]): number {
  return new TextEncoder().encode(entries.map((entry) => entry.body).join()).length;
}

function createQueueEntries(
  operations: PlannedOperation[],
  { mode, saveId }: SaveRequest,
): NewQueueEntry[] {
  const random = parseUuid(saveId);
  return operations.map(({ kind, table, payload, inheritedValues, jobId, updatedAtMs }, index) => {
    // The server breaks a tie by operation id, and it ties the future times that it clamps.
    // A time-ordered id keeps the later of two edits from this phone the winner.
    const id = createUuidV7({ msecs: updatedAtMs, seq: index, random });
    const operation: SyncOperation = {
      id,
      transaction_id: mode === 'atomic' ? saveId : undefined,
      table,
      op: kind === 'delete' ? 'delete' : 'upsert',
      payload,
    };
    return {
      save_id: operation.transaction_id ?? id,
      table_name: table,
      row_id: payload.id,
      job_id: jobId,
      kind,
      body: JSON.stringify(operation),
      inherited_values: inheritedValues && JSON.stringify(inheritedValues),
    };
  });
}

function checkFitsOneRequest(entries: NewQueueEntry[]): void {
  if (entries.length > MAX_SYNC_OPERATION_COUNT) {
    throw new SaveError(
      'too_large',
      `a save must have at most ${MAX_SYNC_OPERATION_COUNT} changes, received ${entries.length}`,
    );
  }
  const byteCount = countBodyBytes(entries);
  if (byteCount > MAX_OPERATIONS_BYTE_COUNT) {
    throw new SaveError(
      'too_large',
      `a save must have at most ${MAX_OPERATIONS_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
}

/** Writes the changed rows and their queue entries. */
export async function saveChanges(transaction: Transaction, request: SaveRequest): Promise<void> {
  const planner = new SavePlanner(transaction, request.user, request.nowMs);
  await planner.addChanges(request.changes);
  const entries = createQueueEntries(planner.operations, request);
  if (entries.length === 0) return;
  if (request.mode === 'atomic') checkFitsOneRequest(entries);

  await preserveServerRows(
    transaction,
    entries.filter((entry) => entry.kind !== 'insert'),
  );
  for (const [table, rows] of planner.rows.changedRows) {
    await transaction.putRows(table, [...rows.values()]);
  }
  await enqueueEntries(transaction, entries);
  const createdJobs = entries.filter(
    (entry) => entry.table_name === 'jobs' && entry.kind === 'insert',
  );
  await addCreatedJobScopes(
    transaction,
    createdJobs.map((entry) => entry.row_id),
  );
}
