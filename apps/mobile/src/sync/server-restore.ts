/**
 * Recovery after the server is restored from a backup. Every phone replays its own retained
 * operations and pulls from zero. Local rows stay visible meanwhile as "unconfirmed", and those
 * that the pull does not return are removed.
 */
import { COMPANY_SCOPE } from '@drying/protocol/sync';
import { TABLE_NAMES, TABLES } from '@drying/protocol/tables';
import { getOrCreate } from '../database/collections';
import { listEntries, type RowKey } from '../database/operation-queue';
import type { ServerVersions } from '../database/server-rows';
import { IN_JSON_LIST } from '../database/statements';
import { resetScopes } from '../database/sync-scopes';
import { updateSyncState, type SyncState } from '../database/sync-state';
import type { Transaction } from '../database/transaction';
import { listRequiredRowIds, requeueSaves } from './rejected-saves';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** The rejections that another phone's replay can resolve. */
const MISSING_ROW_CODES = ['not_found', 'reference_not_found'];

/**
 * The server clamped a future `updated_at` on arrival. Replayed with its original time, such an
 * operation would win over every edit made since.
 */
async function clampSettledOperations({ connection }: Transaction): Promise<void> {
  await connection.runAsync(
    `UPDATE sync_queue SET body = json_set(body, '$.payload.updated_at', settled_at)
     WHERE state = 'settled' AND body ->> '$.payload.updated_at' > settled_at`,
    [],
  );
}

export async function startReplay(
  transaction: Transaction,
  epoch: string,
  serverTime: string,
): Promise<void> {
  const { connection } = transaction;
  await clampSettledOperations(transaction);
  await connection.runAsync(
    `UPDATE sync_queue SET state = 'pending' WHERE state IN ('applied', 'settled')`,
    [],
  );
  transaction.changedTables.add('sync_queue');
  for (const table of TABLE_NAMES) {
    const jobIdColumn = TABLES[table].scope === 'job' ? 'job_id' : 'NULL';
    await connection.runAsync(
      `INSERT OR REPLACE INTO unconfirmed_rows (table_name, row_id, scope)
       SELECT ?, id, coalesce(${jobIdColumn}, ?) FROM ${table}`,
      [table, COMPANY_SCOPE],
    );
  }
  await resetScopes(transaction);
  await updateSyncState(connection, { epoch, epoch_changed_at: serverTime });
}

/** Confirms the pulled rows, and adds to `versions` those that `caughtUpScopes` have lost. */
export async function resolveUnconfirmedRows(
  { connection }: Transaction,
  versions: ServerVersions,
  caughtUpScopes: string[],
): Promise<void> {
  for (const [table, rows] of versions) {
    await connection.runAsync(
      `DELETE FROM unconfirmed_rows WHERE table_name = ? AND row_id ${IN_JSON_LIST}`,
      [table, JSON.stringify([...rows.keys()])],
    );
  }
  const lostRows = await connection.getAllAsync<RowKey>(
    `DELETE FROM unconfirmed_rows WHERE scope ${IN_JSON_LIST} RETURNING table_name, row_id`,
    [JSON.stringify(caughtUpScopes)],
  );
  for (const { table_name, row_id } of lostRows) {
    getOrCreate(versions, table_name, () => new Map()).set(row_id, null);
  }
}

/** True when a rejection may only mean that a teammate's phone has not replayed yet. */
export function isAwaitingReplay(errorCode: string, state: SyncState, serverTime: string): boolean {
  return (
    MISSING_ROW_CODES.includes(errorCode) &&
    state.epoch_changed_at !== null &&
    Date.parse(serverTime) - Date.parse(state.epoch_changed_at) < RETENTION_MS
  );
}

/** Queues again the saves that awaited one of the rows in `versions`. */
export async function requeueUnblockedSaves(
  transaction: Transaction,
  versions: ServerVersions,
): Promise<void> {
  const entries = await listEntries(transaction.connection, 'rejected');
  const tableVersions = [...versions.values()];
  const unblockedEntries = entries.filter(
    (entry) =>
      entry.is_awaiting_replay === 1 &&
      listRequiredRowIds(entry).some((id) => tableVersions.some((rows) => rows.get(id))),
  );
  if (unblockedEntries.length === 0) return;
  await requeueSaves(transaction, new Set(unblockedEntries.map((entry) => entry.save_id)));
}

export async function deleteExpiredOperations(
  { connection }: Transaction,
  serverTime: string,
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM sync_queue INDEXED BY sync_queue_settled
     WHERE state = 'settled' AND settled_at < ?`,
    [new Date(Date.parse(serverTime) - RETENTION_MS).toISOString()],
  );
}
