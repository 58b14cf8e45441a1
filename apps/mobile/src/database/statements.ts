/** Statements over many rows. Each takes its rows as one JSON parameter, in one native call. */
import type { Row, TableName } from '@drying/protocol/tables';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import { decodeRows, encodeRows, getColumns, type AnyRow, type FieldValues } from './row-codec';

/** Follows a column name. Its parameter is a JSON array. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

/** Its parameter is a JSON array of value lists. As JSONB, each list is parsed once, not per column. */
function selectRecords(columns: string[]): string {
  const values = columns.map((_column, index) => `record ->> ${index}`);
  return `WITH records AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(?))
    SELECT ${values.join()} FROM records`;
}

/** Inserts `records`, each a list of values in `columns` order, replacing on a key conflict. */
export async function replaceRecords(
  connection: SqliteConnection,
  table: string,
  columns: string[],
  records: unknown[][],
): Promise<void> {
  if (records.length === 0) return;
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) ${selectRecords(columns)}`,
    [JSON.stringify(records)],
  );
}

/** Inserts or updates `rows`, and returns those that differed from the stored ones. */
export async function upsertRows(
  connection: SqliteConnection,
  table: TableName,
  rows: AnyRow[],
): Promise<AnyRow[]> {
  if (rows.length === 0) return [];
  const columns = getColumns(table);
  const newValues = columns.map((column) => `excluded.${column}`).join();
  // Without `WHERE true`, SQLite reads ON CONFLICT as the start of a join condition.
  const writtenRows = await connection.getAllAsync<{ id: string }>(
    `INSERT INTO ${table} (${columns.join()}) ${selectRecords(columns)} WHERE true
     ON CONFLICT (id) DO UPDATE SET (${columns.join()}) = (${newValues})
     WHERE (${columns.join()}) IS NOT (${newValues})
     RETURNING id`,
    [JSON.stringify(encodeRows(table, rows))],
  );
  const writtenIds = new Set(writtenRows.map(({ id }) => id));
  return rows.filter(({ id }) => writtenIds.has(id));
}

/** Returns the rows that are not deleted. `condition` may end in ORDER BY and LIMIT. */
export async function findRows<Name extends TableName>(
  connection: SqliteConnection,
  table: Name,
  condition: string,
  params: SqlValue[],
): Promise<Row<Name>[]> {
  const records = await connection.getAllAsync<FieldValues>(
    `SELECT * FROM (SELECT * FROM ${table} WHERE deleted_at IS NULL) AS ${table} WHERE ${condition}`,
    params,
  );
  return decodeRows(table, records) as Row<Name>[];
}

/** Returns the stored rows by id, tombstones included. */
export async function loadStoredRows(
  connection: SqliteConnection,
  table: TableName,
  ids: string[],
): Promise<Map<string, AnyRow>> {
  const records = await connection.getAllAsync<FieldValues>(
    `SELECT * FROM ${table} WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(decodeRows(table, records).map((row) => [row.id, row]));
}
