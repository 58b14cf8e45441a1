import type { ErrorDetails } from '@drying/protocol/sync';
import { TABLES } from '@drying/protocol/tables';
import {
  listEntries,
  parseOperation,
  updateEntries,
  type QueueEntry,
} from '../database/operation-queue';
import { preserveServerRows, rebuildRows } from '../database/server-rows';
import type { Transaction } from '../database/transaction';
import { groupBySave } from './batch';

/** The caller rebuilds the save's rows. */
export function markRejected(
  transaction: Transaction,
  save: QueueEntry[],
  error: ErrorDetails,
  isAwaitingReplay: boolean,
): Promise<void> {
  return updateEntries(transaction, save, {
    state: 'rejected',
    error_code: error.code,
    error_message: error.message,
    is_awaiting_replay: Number(isAwaitingReplay),
  });
}

/** Returns the ids of the rows that must exist on the server before it can apply `entry`. */
export function listRequiredRowIds(entry: QueueEntry): string[] {
  const { payload } = parseOperation(entry);
  const referencedIds = Object.keys(TABLES[entry.table_name].references)
    .map((field) => payload[field])
    .filter((id) => typeof id === 'string');
  return entry.kind === 'insert' ? referencedIds : [entry.row_id, ...referencedIds];
}

/** Returns the rejected saves with `saveIds` and those that need their rows, oldest first. */
export async function listSavesWithDependents(
  { connection }: Transaction,
  saveIds: Set<string>,
): Promise<QueueEntry[][]> {
  const saves: QueueEntry[][] = [];
  const insertedIds = new Set<string>();
  for (const save of groupBySave(await listEntries(connection, 'rejected'))) {
    const isIncluded = save.some(
      (entry) =>
        saveIds.has(entry.save_id) || listRequiredRowIds(entry).some((id) => insertedIds.has(id)),
    );
    if (!isIncluded) continue;
    saves.push(save);
    for (const entry of save) if (entry.kind === 'insert') insertedIds.add(entry.row_id);
  }
  return saves;
}

/** Returns `saveId` and the ids of the rejected saves whose rows it needs. */
export async function listPrerequisiteSaveIds(
  { connection }: Transaction,
  saveId: string,
): Promise<Set<string>> {
  const saveIds = new Set([saveId]);
  const requiredIds = new Set<string>();
  for (const save of groupBySave(await listEntries(connection, 'rejected')).reverse()) {
    const isIncluded = save.some(
      (entry) =>
        entry.save_id === saveId || (entry.kind === 'insert' && requiredIds.has(entry.row_id)),
    );
    if (!isIncluded) continue;
    for (const entry of save) {
      saveIds.add(entry.save_id);
      for (const id of listRequiredRowIds(entry)) requiredIds.add(id);
    }
  }
  return saveIds;
}

/** Queues rejected saves and their dependents again, in their original order. */
export async function requeueSaves(transaction: Transaction, saveIds: Set<string>): Promise<void> {
  const entries = (await listSavesWithDependents(transaction, saveIds)).flat();
  await preserveServerRows(transaction, entries);
  await updateEntries(transaction, entries, { state: 'pending' });
  await rebuildRows(transaction, entries);
}
