import type { TableName } from '@drying/protocol/tables';
import type { SqliteConnection } from '../platform/sqlite';
import { getOrCreate } from './collections';
import { getJobId, type AnyRow } from './row-codec';
import { IN_JSON_LIST, upsertRows } from './statements';

/** A table whose changes listeners can observe. */
export type ObservedTable =
  TableName | 'local_values' | 'photo_files' | 'sync_queue' | 'sync_scopes';

/** The user whose database this is. */
export interface Author {
  userId: string;
  companyId: string;
}

/** An open SQLite transaction. It records what it changes, so that memory can follow the commit. */
export class Transaction {
  /** The new rows by table and id. Null marks a row that no longer exists. */
  readonly changedRows = new Map<TableName, Map<string, AnyRow | null>>();
  readonly changedTables = new Set<ObservedTable>();
  readonly changedJobIds = new Set<string>();
  /** The jobs with a changed row other than the job's own and its alerts. */
  readonly jobIdsWithChangedChildren = new Set<string>();
  hasQueuedOperations = false;

  constructor(
    readonly connection: SqliteConnection,
    readonly author: Author,
  ) {}

  /** A row that equals the stored one is no change, as when a sync returns this phone's own save. */
  async putRows(table: TableName, rows: AnyRow[]): Promise<void> {
    for (const row of await upsertRows(this.connection, table, rows)) {
      this.recordChange(table, row.id, getJobId(table, row), row);
    }
  }

  /** Removes rows without leaving tombstones. `column` holds one of `values` in each of them. */
  async removeRows(table: TableName, column: 'id' | 'job_id', values: string[]): Promise<void> {
    if (values.length === 0) return;
    const removedRows = await this.connection.getAllAsync<AnyRow>(
      `DELETE FROM ${table} WHERE ${column} ${IN_JSON_LIST} RETURNING *`,
      [JSON.stringify(values)],
    );
    for (const row of removedRows) this.recordChange(table, row.id, getJobId(table, row), null);
  }

  private recordChange(
    table: TableName,
    id: string,
    jobId: string | null,
    row: AnyRow | null,
  ): void {
    getOrCreate(this.changedRows, table, () => new Map()).set(id, row);
    this.changedTables.add(table);
    if (jobId === null) return;
    this.changedJobIds.add(jobId);
    if (table !== 'jobs' && table !== 'alert_events') this.jobIdsWithChangedChildren.add(jobId);
  }
}
