/** Statements over many rows. Each takes its rows as one JSON parameter, in one native call. */
import type { Row, TableName } from '@drying/protocol/tables';
import type { SqliteConnection, SqlValue } from '../platform/sqlite';
import { decodeRows, type AnyRow, type FieldValues } from './row-codec';

/** Follows a column name. Its parameter is a JSON array. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

/** Inserts `records`, each a list of values in `columns` order, replacing on a key conflict. */
export async function replaceRecords(
  connection: SqliteConnection,
  table: string,
  columns: string[],
  records: unknown[][],
): Promise<void> {
  if (records.length === 0) return;
  const values = columns.map((_column, index) => `value ->> ${index}`);
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(records)],
  );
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
