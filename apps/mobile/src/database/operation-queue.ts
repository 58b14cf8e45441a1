/**
 * The `sync_queue` table. An operation's state is one of:
 * - `pending`: the server has not answered.
 * - `applied`: the server accepted it, and the resulting row has not been pulled yet.
 * - `settled`: the resulting row has been pulled. It is retained in case the server is restored.
 * - `rejected`: it is listed in Sync issues.
 * Pending and applied operations are "active": they lie on top of the server's version of a row.
 */
import type { SyncOperation } from '@drying/protocol/sync';
import type { TableName } from '@drying/protocol/tables';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import type { RowOperation } from './apply-operation';
import type { ChangeKind } from './changes';
import { IN_JSON_LIST, replaceRecords } from './statements';
import type { Transaction } from './transaction';

export type OperationState = 'pending' | 'applied' | 'settled' | 'rejected';

export interface RowKey {
  table_name: TableName;
  row_id: string;
}

export interface NewQueueEntry extends RowKey {
  /** Shared by the operations of one save. */
  save_id: string;
  job_id: string | null;
  kind: ChangeKind;
  /** The `SyncOperation` as JSON, exactly as it is sent. */
  body: string;
  inherited_values: string | null;
}

export interface QueueEntry extends NewQueueEntry {
  sequence: number;
  /** The size of `body` in UTF-8. */
  byte_count: number;
  error_code: string | null;
  error_message: string | null;
  /** Set on a rejection that a teammate's replay may resolve, after a server restore. */
  is_awaiting_replay: 0 | 1;
}

export interface QueueCounts {
  pendingCount: number;
  issueCount: number;
  pendingCountByJobId: Record<string, number>;
}

const ENTRY_COLUMNS = [
  'save_id',
  'table_name',
  'row_id',
  'job_id',
  'kind',
  'body',
  'inherited_values',
] as const;

const SELECT_ENTRIES = 'SELECT *, octet_length(body) AS byte_count FROM sync_queue';

export function parseOperation(entry: QueueEntry): RowOperation {
  const { payload }: SyncOperation = JSON.parse(entry.body);
  return {
    kind: entry.kind,
    table: entry.table_name,
    payload,
    inheritedValues: entry.inherited_values === null ? null : JSON.parse(entry.inherited_values),
  };
}

export async function enqueueEntries(
  transaction: Transaction,
  entries: NewQueueEntry[],
): Promise<void> {
  const records = entries.map((entry) => ENTRY_COLUMNS.map((column) => entry[column]));
  await replaceRecords(transaction.connection, 'sync_queue', [...ENTRY_COLUMNS], records);
  transaction.changedTables.add('sync_queue');
  transaction.hasQueuedOperations = true;
}

/** Returns the oldest entries in `state`. A negative `limit` returns all. */
export function listEntries(
  connection: SqliteConnection,
  state: OperationState,
  limit = -1,
  afterSequence = Number.MIN_SAFE_INTEGER,
): Promise<QueueEntry[]> {
  return connection.getAllAsync(
    `${SELECT_ENTRIES}
     WHERE state = ? AND sequence > ? ORDER BY sequence LIMIT ?`,
    [state, afterSequence, limit],
  );
}

export function listActiveEntries(
  connection: SqliteConnection,
  table: TableName,
  rowIds: string[],
): Promise<QueueEntry[]> {
  return connection.getAllAsync(
    `${SELECT_ENTRIES} INDEXED BY sync_queue_active
     WHERE state IN ('pending', 'applied') AND row_id ${IN_JSON_LIST} AND table_name = ?
     ORDER BY sequence`,
    [JSON.stringify(rowIds), table],
  );
}

export async function updateEntries(
  transaction: Transaction,
  entries: QueueEntry[],
  values: { state: OperationState } & Record<string, SqlValue>,
): Promise<void> {
  if (entries.length === 0) return;
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await transaction.connection.runAsync(
    `UPDATE sync_queue SET ${assignments.join()} WHERE sequence ${IN_JSON_LIST}`,
    [...Object.values(values), JSON.stringify(entries.map((entry) => entry.sequence))],
  );
  transaction.changedTables.add('sync_queue');
  if (values.state === 'pending') transaction.hasQueuedOperations = true;
}

export async function deleteEntries(
  transaction: Transaction,
  entries: QueueEntry[],
): Promise<void> {
  await transaction.connection.runAsync(`DELETE FROM sync_queue WHERE sequence ${IN_JSON_LIST}`, [
    JSON.stringify(entries.map((entry) => entry.sequence)),
  ]);
  transaction.changedTables.add('sync_queue');
}

/** Counts saves, not operations. */
export async function countQueuedSaves(connection: SqliteConnection): Promise<QueueCounts> {
  const [counts] = await connection.getAllAsync<Record<string, SqlValue>>(
    `WITH pending AS MATERIALIZED (
       SELECT DISTINCT job_id, save_id FROM sync_queue INDEXED BY sync_queue_pending
       WHERE state = 'pending'
     )
     SELECT
       (SELECT count(DISTINCT save_id) FROM pending) AS pending_count,
       (SELECT count(DISTINCT save_id) FROM sync_queue WHERE state = 'rejected') AS issue_count,
       (SELECT json_group_object(job_id, save_count) FROM (
          SELECT job_id, count(*) AS save_count FROM pending WHERE job_id IS NOT NULL GROUP BY job_id
       )) AS job_counts`,
    [],
  );
  return {
    pendingCount: Number(counts?.pending_count),
    issueCount: Number(counts?.issue_count),
    pendingCountByJobId: JSON.parse(String(counts?.job_counts)),
  };
}

export async function listPendingRowIds(
  connection: SqliteConnection,
  jobId: string,
): Promise<Set<string>> {
  const keys = await connection.getAllAsync<Pick<RowKey, 'row_id'>>(
    `SELECT row_id FROM sync_queue INDEXED BY sync_queue_pending
     WHERE state = 'pending' AND job_id = ?`,
    [jobId],
  );
  return new Set(keys.map((key) => key.row_id));
}
