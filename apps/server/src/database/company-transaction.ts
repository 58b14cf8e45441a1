/**
 * The only way to write a synced table. A transaction locks the company's counter first and holds
 * it until commit, so change numbers become visible in order and a cursor never skips a row.
 */
import { isDeepStrictEqual } from 'node:util';
import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, TABLES, type Row, type TableName } from '@drying/protocol/tables';
import { sql } from 'kysely';
import type { Clock } from '../adapters/clock';
import { HttpError } from '../http/http-error';
import { createNotifyExpression } from './company-changes';
import { CompanyRepository, listColumns, matchIds } from './company-repository';
import { PREPARED } from './dialect-pool';
import {
  createVersion,
  getLaterTimestamp,
  SERVER_OPERATION_ID,
  setFieldVersions,
} from './field-versions';
import { ROW_COLUMNS, type Database, type StoredRow } from './schema';

/** A row before and after the transaction's writes. `previous` is null for an insert. */
export interface RowChange<Name extends TableName> {
  previous: StoredRow<Name> | null;
  current: StoredRow<Name>;
}

/** The change numbers that are above `after` and at most `through`. */
export interface ChangeRange {
  after: number;
  through: number;
}

export type RowValues<Name extends TableName> = { id: string } & Partial<Row<Name>>;

/** Returns `row` with the server's `values`. Only a client-written field advances `updated_at`. */
export function applyServerValues<Name extends TableName>(
  table: Name,
  row: StoredRow<Name>,
  values: object,
  now: string,
): StoredRow<Name> {
  const clientFields = Object.keys(values).filter((field) => field in TABLES[table].fields);
  if (clientFields.length === 0) return { ...row, ...values };
  const version = createVersion(now, SERVER_OPERATION_ID);
  const metadata = {
    updated_at: getLaterTimestamp(row.updated_at, now),
    field_versions: setFieldVersions(row.field_versions, clientFields, version),
  };
  return Object.assign({}, row, values, metadata);
}

export class CompanyTransaction extends CompanyRepository {
  private readonly changesByTable = new Map<TableName, Map<string, unknown>>();
  private lastChangeNumber: number;

  constructor(
    database: Database,
    companyId: string,
    /** The clock's time when the lock was acquired. */
    readonly now: string,
    private readonly initialChangeNumber: number,
  ) {
    super(database, companyId);
    this.lastChangeNumber = initialChangeNumber;
  }

  /** The change numbers that this transaction has assigned so far. */
  getChangeRange(): ChangeRange {
    return { after: this.initialChangeNumber, through: this.lastChangeNumber };
  }

  /** The rows of `table` that this transaction has written so far. */
  getChanges<Name extends TableName>(table: Name): RowChange<Name>[] {
    return [...(this.changesByTable.get(table)?.values() ?? [])] as RowChange<Name>[];
  }

  /** Omitted fields take their declared defaults. Throws if a required field is missing. */
  async insert<Name extends TableName>(table: Name, rows: RowValues<Name>[]): Promise<Row<Name>[]> {
    const metadata = { created_at: this.now, updated_at: this.now, deleted_at: null };
    const insertedRows = rows.map(
      (values) =>
        ROW_SCHEMAS[table].row.parse({
          ...metadata,
          ...values,
          company_id: this.companyId,
        }) as Row<Name>,
    );
    await this.write(
      table,
      insertedRows.map((row) => ({
        previous: null,
        current: { ...row, field_versions: {} } as StoredRow<Name>,
      })),
    );
    return insertedRows;
  }

  /** Skips a row that is unknown or already has the values. Each id may appear once. */
  async update<Name extends TableName>(table: Name, rows: RowValues<Name>[]): Promise<void> {
    if (rows.length === 0) return;
    const valuesById = new Map(rows.map((values) => [values.id, values]));
    const changes: RowChange<Name>[] = [];
    for (const previous of await this.findStoredRows(table, matchIds('id', valuesById.keys()))) {
      const values = valuesById.get(previous.id) ?? {};
      if (isDeepStrictEqual({ ...previous, ...values }, previous)) continue;
      changes.push({ previous, current: applyServerValues(table, previous, values, this.now) });
    }
    await this.write(table, changes);
  }

  async tombstone<Name extends TableName>(table: Name, ids: string[]): Promise<void> {
    await this.update(
      table,
      ids.map((id) => ({ id, deleted_at: this.now }) as RowValues<Name>),
    );
  }

  /** Gives an unchanged row a new change number, so that every phone pulls it again. */
  async resend(table: TableName, id: string): Promise<void> {
    const rows = await this.findStoredRows(table, sql`id = ${id}`);
    await this.write(
      table,
      rows.map((row) => ({ previous: row, current: row })),
    );
  }

  /** Stores whole rows in bulk, each with its own change number. */
  async write<Name extends TableName>(table: Name, changes: RowChange<Name>[]): Promise<void> {
    if (changes.length === 0) return;
    const columns = [...ROW_COLUMNS[table], 'field_versions'].filter(
      (column) => column !== 'company_id',
    );
    const assignments = [...columns, 'change_number']
      .filter((column) => column !== 'id')
      .map((column) => `"${column}" = excluded."${column}"`);
    // The conflict clause slows an insert, so a batch of only new rows omits it.
    const conflictClause = changes.some(({ previous }) => previous !== null)
      ? `ON CONFLICT (company_id, id) DO UPDATE SET ${assignments.join(', ')}`
      : '';
    const rowsJson = JSON.stringify(changes.map(({ current }) => current));
    const changeNumberOffset = this.lastChangeNumber;
    this.lastChangeNumber += changes.length;

    await sql`
      ${PREPARED}
      INSERT INTO ${sql.table(table)} (company_id, change_number, ${listColumns(columns)})
      SELECT ${this.companyId}, ${changeNumberOffset}::bigint + ordinality, ${listColumns(columns)}
      FROM json_populate_recordset(NULL::${sql.table(table)}, ${rowsJson}) WITH ORDINALITY
      ${sql.raw(conflictClause)}
    `.execute(this.database);
    this.recordChanges(table, changes);
  }

  /** Stores the counter and queues the notification. */
  async publishChanges(): Promise<void> {
    if (this.changesByTable.size === 0) return;
    const { companyId } = this;
    const tables = TABLE_NAMES.filter((table) => this.changesByTable.has(table));
    await sql`
      ${PREPARED}
      UPDATE company_counters SET last_change_number = ${this.lastChangeNumber}
      WHERE company_id = ${companyId} RETURNING ${createNotifyExpression({ companyId, tables })}
    `.execute(this.database);
  }

  private recordChanges<Name extends TableName>(table: Name, changes: RowChange<Name>[]): void {
    const changesById = this.changesByTable.get(table) ?? new Map<string, unknown>();
    this.changesByTable.set(table, changesById);
    for (const change of changes) {
      const earlierChange = changesById.get(change.current.id) as RowChange<Name> | undefined;
      changesById.set(change.current.id, { ...(earlierChange ?? change), current: change.current });
    }
  }
}

/**
 * Runs `callback` under the company's lock. Inside it, query only through the transaction: a second
 * pooled connection can deadlock with requests that wait for the same lock.
 */
export function runCompanyTransaction<Result>(
  { database, clock }: { database: Database; clock: Clock },
  companyId: string,
  callback: (transaction: CompanyTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (databaseTransaction) => {
    const counter = await databaseTransaction
      .selectFrom('company_counters')
      .select('last_change_number')
      .where('company_id', '=', companyId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!counter) throw new HttpError('not_found', `company ${companyId} does not exist`);

    const now = clock.now().toISOString();
    const transaction = new CompanyTransaction(
      databaseTransaction,
      companyId,
      now,
      counter.last_change_number,
    );
    const result = await callback(transaction);
    await transaction.publishChanges();
    return result;
  });
}

/** Like `runCompanyTransaction`, for a company that `callback` creates. */
export function runNewCompanyTransaction<Result>(
  { database, clock }: { database: Database; clock: Clock },
  companyId: string,
  callback: (transaction: CompanyTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (databaseTransaction) => {
    await databaseTransaction
      .insertInto('company_counters')
      .values({ company_id: companyId })
      .execute();
    const now = clock.now().toISOString();
    const transaction = new CompanyTransaction(databaseTransaction, companyId, now, 0);
    const result = await callback(transaction);
    await transaction.publishChanges();
    return result;
  });
}
