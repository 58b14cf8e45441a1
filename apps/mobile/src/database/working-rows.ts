import type { TableName } from '@drying/protocol/tables';
import type { SqliteConnection } from '../platform/sqlite';
import { getOrCreate } from './collections';
import type { AnyRow } from './row-codec';
import { findRows, loadStoredRows } from './statements';

/** The rows as a save sees them: the stored ones, with the save's earlier changes on top. */
export class WorkingRows {
  readonly changedRows = new Map<TableName, Map<string, AnyRow>>();
  private readonly storedRows = new Map<TableName, Map<string, AnyRow | null>>();

  constructor(private readonly connection: SqliteConnection) {}

  /** Reads many rows in one query, so that `getRow` needs none for them. */
  async preloadRows(table: TableName, ids: string[]): Promise<void> {
    const rows = await loadStoredRows(this.connection, table, ids);
    const storedRows = getOrCreate(this.storedRows, table, () => new Map());
    for (const id of ids) storedRows.set(id, rows.get(id) ?? null);
  }

  /** Returns tombstones too. */
  async getRow(table: TableName, id: string): Promise<AnyRow | null> {
    const changedRow = this.changedRows.get(table)?.get(id);
    if (changedRow) return changedRow;
    if (!this.storedRows.get(table)?.has(id)) await this.preloadRows(table, [id]);
    return this.storedRows.get(table)?.get(id) ?? null;
  }

  /** Returns the job's rows that are not deleted and whose `field` holds `value`. */
  async findJobRows(
    table: TableName,
    jobId: string,
    field: string,
    value: string,
  ): Promise<AnyRow[]> {
    const changedRows = this.changedRows.get(table) ?? new Map<string, AnyRow>();
    const storedRows: AnyRow[] = await findRows(
      this.connection,
      table,
      `job_id = ? AND ${field} = ?`,
      [jobId, value],
    );
    return [
      ...storedRows.filter((row) => !changedRows.has(row.id)),
      ...[...changedRows.values()].filter((row) => row[field] === value && !row.deleted_at),
    ];
  }

  setRow(table: TableName, row: AnyRow): void {
    getOrCreate(this.changedRows, table, () => new Map()).set(row.id, row);
  }
}
