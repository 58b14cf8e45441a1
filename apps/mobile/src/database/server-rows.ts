/**
 * Invariant: a stored row equals the server's version with its active operations applied in order.
 * While a row has active operations, `server_rows` holds the server's version; no entry then means
 * that the server has none. A row without active operations is the server's version itself.
 */
import { groupBy } from '@drying/domain/collections';
import { TABLE_NAMES, type TableName } from '@drying/protocol/tables';
import { applyOperation } from './apply-operation';
import { listActiveEntries, parseOperation, type RowKey } from './operation-queue';
import type { AnyRow } from './row-codec';
import { IN_JSON_LIST, loadStoredRows, replaceRecords } from './statements';
import type { Transaction } from './transaction';

/** The server's rows by table and id. Null marks a row that the server does not have. */
export type ServerVersions = Map<TableName, Map<string, AnyRow | null>>;

function writeServerRows(
  { connection }: Transaction,
  table: TableName,
  rows: AnyRow[],
): Promise<void> {
  const records = rows.map((row) => [table, row.id, JSON.stringify(row)]);
  return replaceRecords(connection, 'server_rows', ['table_name', 'row_id', 'row'], records);
}

async function extractServerRows(
  { connection }: Transaction,
  table: TableName,
  ids: string[],
): Promise<Map<string, AnyRow>> {
  const records = await connection.getAllAsync<{ row_id: string; row: string }>(
    `DELETE FROM server_rows WHERE table_name = ? AND row_id ${IN_JSON_LIST} RETURNING row_id, row`,
    [table, JSON.stringify(ids)],
  );
  return new Map(records.map((record) => [record.row_id, JSON.parse(record.row)]));
}

/** Call before operations on the rows in `keys` become active. */
export async function preserveServerRows(transaction: Transaction, keys: RowKey[]): Promise<void> {
  const { connection } = transaction;
  for (const [table, tableKeys] of groupBy(keys, (key) => key.table_name)) {
    const ids = tableKeys.map((key) => key.row_id);
    const rows = await loadStoredRows(connection, table, ids);
    if (rows.size === 0) continue;
    for (const entry of await listActiveEntries(connection, table, ids)) rows.delete(entry.row_id);
    await writeServerRows(transaction, table, [...rows.values()]);
  }
}

async function rebuildTableRows(
  transaction: Transaction,
  table: TableName,
  ids: string[],
  newVersions: Map<string, AnyRow | null> | undefined,
): Promise<void> {
  const activeEntries = await listActiveEntries(transaction.connection, table, ids);
  const entriesByRowId = groupBy(activeEntries, (entry) => entry.row_id);
  const preservedRows = await extractServerRows(transaction, table, ids);
  const rowsToPreserve: AnyRow[] = [];
  const rows: AnyRow[] = [];
  const removedIds: string[] = [];

  for (const id of ids) {
    let row = (newVersions?.has(id) ? newVersions.get(id) : preservedRows.get(id)) ?? null;
    const entries = entriesByRowId.get(id);
    if (entries) {
      if (row) rowsToPreserve.push(row);
      for (const entry of entries) {
        row = applyOperation(row, parseOperation(entry), transaction.author);
      }
    }
    if (row) rows.push(row);
    else removedIds.push(id);
  }

  await writeServerRows(transaction, table, rowsToPreserve);
  await transaction.putRows(table, rows);
  await transaction.removeRows(table, 'id', removedIds);
}

/**
 * Restores the invariant for the rows in `newVersions`, and for the rows in `keys`, whose
 * operations have just become active or inactive.
 */
export async function rebuildRows(
  transaction: Transaction,
  keys: RowKey[],
  newVersions: ServerVersions = new Map(),
): Promise<void> {
  const keysByTable = groupBy(keys, (key) => key.table_name);
  for (const table of TABLE_NAMES) {
    const tableVersions = newVersions.get(table);
    const ids = new Set(tableVersions?.keys());
    for (const key of keysByTable.get(table) ?? []) ids.add(key.row_id);
    if (ids.size > 0) await rebuildTableRows(transaction, table, [...ids], tableVersions);
  }
}

/** Stores the rows that the phone lacks. A stored row may be newer, so it is left to sync. */
export async function addMissingRows(
  transaction: Transaction,
  table: TableName,
  rows: AnyRow[],
): Promise<void> {
  const ids = rows.map((row) => row.id);
  const storedRows = await loadStoredRows(transaction.connection, table, ids);
  await transaction.putRows(
    table,
    rows.filter((row) => !storedRows.has(row.id)),
  );
}
