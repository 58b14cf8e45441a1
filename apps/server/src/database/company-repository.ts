/** Reads of synced tables. Every query is restricted to one company. */
import type { Row, TableName } from '@drying/protocol/tables';
import { sql, type RawBuilder } from 'kysely';
import { ROW_COLUMNS, type Database, type StoredRow } from './schema';

/** A SQL condition on one table's columns, such as sql`job_id = ${jobId}`. */
export type Condition = RawBuilder<unknown>;

/** `columns` must come from the table declarations, never from a request. */
export function listColumns(columns: string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `"${column}"`).join(', '));
}

/**
 * The subquery hides the id from the planner. It would expect no rows of a company that is newer
 * than its statistics, and then scan all of that company's rows by the primary key.
 */
export function matchCompany(companyId: string): Condition {
  return sql`company_id = (SELECT ${companyId}::uuid)`;
}

export function matchIds(column: string, ids: Iterable<string>): Condition {
  return sql`${sql.ref(column)} = ANY(${[...ids]}::uuid[])`;
}

export class CompanyRepository {
  constructor(
    readonly database: Database,
    readonly companyId: string,
  ) {}

  /** Returns undefined for a row that is unknown, deleted or another company's. */
  async getRow<Name extends TableName>(table: Name, id: string): Promise<Row<Name> | undefined> {
    const [row] = await this.findRows(table, sql`id = ${id}`);
    return row;
  }

  /** For a row that must exist, such as the company or the signed-in user. */
  async requireRow<Name extends TableName>(table: Name, id: string): Promise<Row<Name>> {
    const row = await this.getRow(table, id);
    if (!row) throw new Error(`${table} row ${id} does not exist in company ${this.companyId}`);
    return row;
  }

  /** The matching rows that are not deleted, in `created_at` order. */
  async findRows<Name extends TableName>(
    table: Name,
    condition: Condition = sql`true`,
  ): Promise<Row<Name>[]> {
    const { rows } = await sql<Row<Name>>`
      SELECT ${listColumns(ROW_COLUMNS[table])} FROM ${sql.table(table)}
      WHERE ${matchCompany(this.companyId)} AND deleted_at IS NULL AND (${condition})
      ORDER BY created_at, id
    `.execute(this.database);
    return rows;
  }

  /** The matching rows with their field versions, tombstones included, in no particular order. */
  async findStoredRows<Name extends TableName>(
    table: Name,
    condition: Condition,
  ): Promise<StoredRow<Name>[]> {
    const { rows } = await sql<StoredRow<Name>>`
      SELECT ${listColumns(ROW_COLUMNS[table])}, field_versions FROM ${sql.table(table)}
      WHERE ${matchCompany(this.companyId)} AND (${condition})
    `.execute(this.database);
    return rows;
  }
}
