/** Reads both databases with plain SQL, and compares them without any of the app's sync code. */
import { TABLE_NAMES, type TableName } from '@drying/protocol/tables';
import pg from 'pg';
import type { TestPhone } from '../support/test-phone';

export type StoredValue = string | number | null;
export type StoredRow = Record<string, StoredValue>;
export type StoredRows = Record<TableName, Map<string, StoredRow>>;

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

/** Converts a value to the form that SQLite stores. */
export function normalizeValue(value: unknown): StoredValue {
  if (value instanceof Date) return value.toISOString();
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as StoredValue);
}

function normalizeRow(row: object): StoredRow {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [field, normalizeValue(value)]),
  );
}

/** Includes tombstones. */
export async function readServerRows(client: pg.Client, companyId: string): Promise<StoredRows> {
  const rowsByTable = {} as StoredRows;
  for (const table of TABLE_NAMES) {
    const { rows } = await client.query({
      text: `SELECT * FROM ${table} WHERE company_id = $1`,
      values: [companyId],
      types: typeParsers,
    });
    rowsByTable[table] = new Map(rows.map((row) => [row.id, normalizeRow(row)]));
  }
  return rowsByTable;
}

/** Lists each row and field in which the phone differs from the server. */
export async function listDifferences(phone: TestPhone, serverRows: StoredRows): Promise<string[]> {
  const differences: string[] = [];
  const isAdmin = phone.session.user.role === 'admin';
  for (const table of TABLE_NAMES) {
    const phoneRows = await phone.database.query<StoredRow>(
      `SELECT * FROM ${table} WHERE deleted_at IS NULL`,
    );
    const phoneIds = new Set(phoneRows.map((row) => row.id));
    for (const [id, row] of serverRows[table]) {
      if (row.deleted_at === null && !phoneIds.has(id)) differences.push(`lacks ${table} ${id}`);
    }
    for (const phoneRow of phoneRows) {
      const serverRow = serverRows[table].get(String(phoneRow.id));
      if (!serverRow) {
        differences.push(`has ${table} ${phoneRow.id}, which the server lacks`);
        continue;
      }
      for (const [field, value] of Object.entries(phoneRow)) {
        const expected = field === 'invite_code' && !isAdmin ? null : serverRow[field];
        if (value === expected) continue;
        differences.push(`has ${table} ${phoneRow.id} ${field} = ${value}, expected ${expected}`);
      }
    }
  }
  return differences;
}
