/** The rows that one push reads and writes, held in memory until they are stored in bulk. */
import { TABLE_NAMES, TABLES, type RowMetadata, type TableName } from '@drying/protocol/tables';
import { sql } from 'kysely';
import {
  listColumns,
  matchCompany,
  matchIds,
  type Condition,
} from '../../database/company-repository';
import type { CompanyTransaction, RowChange } from '../../database/company-transaction';
import type { FieldVersions, StoredRow } from '../../database/schema';

/** A stored row of any table, for code that is driven by the table declarations. */
export type AnyRow = RowMetadata & { field_versions: FieldVersions; [field: string]: unknown };

type RowsByTable = Record<TableName, Map<string, AnyRow>>;

interface UndoEntry {
  table: TableName;
  id: string;
  /** Undefined when the row had not been changed before. */
  changedRow: AnyRow | undefined;
}

function createRowsByTable(): RowsByTable {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()])) as RowsByTable;
}

export class WorkingSet {
  private readonly storedRows = createRowsByTable();
  private readonly changedRows = createRowsByTable();
  private undoLog: UndoEntry[] = [];

  constructor(private readonly transaction: CompanyTransaction) {}

  async load(table: TableName, column: 'id' | 'job_id', ids: Set<string>): Promise<void> {
    if (ids.size > 0) await this.loadMatching(table, matchIds(column, ids));
  }

  /**
   * Loads one of the jobs' rows for each combination of references. That answers whether a row has
   * readings, without loading the thousands that a gateway has posted.
   */
  async loadOnePerReference(table: TableName, jobIds: Set<string>): Promise<void> {
    if (jobIds.size === 0) return;
    const fields = Object.keys(TABLES[table].references);
    const condition = sql`id = ANY(ARRAY(
      SELECT (array_agg(id))[1] FROM ${sql.table(table)}
      WHERE ${matchCompany(this.transaction.companyId)} AND ${matchIds('job_id', jobIds)}
        AND deleted_at IS NULL
      GROUP BY ${listColumns(fields)}
    ))`;
    await this.loadMatching(table, condition);
  }

  /** Returns tombstones too. */
  get<Name extends TableName>(table: Name, id: string): StoredRow<Name> | undefined {
    const row = this.changedRows[table].get(id) ?? this.storedRows[table].get(id);
    return row as StoredRow<Name> | undefined;
  }

  /** The loaded rows that are not deleted and whose `field` holds `id`. */
  findReferencingRows<Name extends TableName>(
    table: Name,
    field: string,
    id: string,
  ): StoredRow<Name>[] {
    const changedRows = this.changedRows[table];
    const isMatch = (row: AnyRow): boolean => row[field] === id && row.deleted_at === null;
    return [
      ...[...this.storedRows[table].values()].filter(
        (row) => isMatch(row) && !changedRows.has(row.id),
      ),
      ...[...changedRows.values()].filter(isMatch),
    ] as unknown as StoredRow<Name>[];
  }

  /** Marks the row as changed, so that phones pull it even if its values are the same. */
  put(table: TableName, row: AnyRow): void {
    this.undoLog.push({ table, id: row.id, changedRow: this.changedRows[table].get(row.id) });
    this.changedRows[table].set(row.id, row);
  }

  createSavepoint(): void {
    this.undoLog = [];
  }

  rollBackToSavepoint(): void {
    for (const { table, id, changedRow } of this.undoLog.reverse()) {
      if (changedRow) this.changedRows[table].set(id, changedRow);
      else this.changedRows[table].delete(id);
    }
    this.undoLog = [];
  }

  /** Writes one statement per changed table, referenced tables first. */
  async store(): Promise<void> {
    for (const table of TABLE_NAMES) {
      const changes = [...this.changedRows[table].values()].map((current) => ({
        previous: this.storedRows[table].get(current.id) ?? null,
        current,
      }));
      await this.transaction.write(table, changes as RowChange<TableName>[]);
    }
  }

  private async loadMatching(table: TableName, condition: Condition): Promise<void> {
    for (const row of await this.transaction.findStoredRows(table, condition)) {
      this.storedRows[table].set(row.id, row);
    }
  }
}
