/** Finds the rows that changed after a set of cursors. The queries do not multiply with cursors. */
import { COMPANY_SCOPE, isReadingTable } from '@drying/protocol/sync';
import {
  JOB_TABLE_NAMES,
  TABLE_NAMES,
  TABLES,
  type Row,
  type TableName,
} from '@drying/protocol/tables';
import { sql, type RawBuilder } from 'kysely';
import {
  listColumns,
  matchCompany,
  type CompanyRepository,
} from '../../database/company-repository';
import type { ChangeRange } from '../../database/company-transaction';
import { ROW_COLUMNS } from '../../database/schema';

export interface ScopeRange extends ChangeRange {
  scope: string;
}

/** One table's rows within one kind of scope. `scope.job_id` is null for the company scope. */
export interface ChangeSource {
  table: TableName;
  condition: string;
}

export interface Change {
  range: ScopeRange;
  source: ChangeSource;
  changeNumber: number;
}

const CHANGE_SOURCES: ChangeSource[] = [
  ...TABLE_NAMES.filter((table) => TABLES[table].scope === 'company').map((table) => ({
    table,
    condition: 'scope.job_id IS NULL',
  })),
  { table: 'alert_events', condition: 'scope.job_id IS NULL AND source.job_id IS NULL' },
  ...JOB_TABLE_NAMES.map((table) => ({ table, condition: 'source.job_id = scope.job_id' })),
];

function selectScopes(ranges: ScopeRange[]): RawBuilder<unknown> {
  return sql`
    unnest(
      ${ranges.map(({ scope }) => (scope === COMPANY_SCOPE ? null : scope))}::uuid[],
      ${ranges.map(({ after }) => after)}::bigint[],
      ${ranges.map(({ through }) => through)}::bigint[]
    ) WITH ORDINALITY AS scope (job_id, after, through, position)`;
}

function selectSourceRows(
  companyId: string,
  { table, condition }: ChangeSource,
  omittedReadings: ChangeRange | null,
): RawBuilder<unknown> {
  const isIncluded =
    omittedReadings && isReadingTable(table)
      ? sql`(change_number <= ${omittedReadings.after} OR change_number > ${omittedReadings.through})`
      : sql`true`;
  return sql`
    ${sql.table(table)} AS source
    WHERE ${matchCompany(companyId)} AND ${sql.raw(condition)}
      AND change_number > scope.after AND change_number <= scope.through AND ${isIncluded}
    ORDER BY change_number`;
}

/** Lists at most `limit` changes: scope by scope in the given order, and in change order within. */
export async function listChanges(
  { database, companyId }: CompanyRepository,
  ranges: ScopeRange[],
  limit: number,
  omittedReadings: ChangeRange | null,
): Promise<Change[]> {
  const sourceQueries = CHANGE_SOURCES.map(
    (source, index) => sql`(
      SELECT ${sql.lit(index)} AS source_index, change_number
      FROM ${selectSourceRows(companyId, source, omittedReadings)} LIMIT ${sql.lit(limit)}
    )`,
  );
  const { rows } = await sql<{ position: number; source_index: number; change_number: number }>`
    SELECT position, source_index, change_number
    FROM ${selectScopes(ranges)}, LATERAL (${sql.join(sourceQueries, sql` UNION ALL `)}) AS changes
    ORDER BY position, change_number LIMIT ${sql.lit(limit)}
  `.execute(database);
  return rows.map((row) => ({
    range: ranges[row.position - 1] as ScopeRange,
    source: CHANGE_SOURCES[row.source_index] as ChangeSource,
    changeNumber: row.change_number,
  }));
}

/** Includes tombstones. */
export async function loadChangedRows(
  { database, companyId }: CompanyRepository,
  source: ChangeSource,
  ranges: ScopeRange[],
  omittedReadings: ChangeRange | null,
): Promise<Row<TableName>[]> {
  const { rows } = await sql<Row<TableName>>`
    SELECT changed_rows.*
    FROM ${selectScopes(ranges)}, LATERAL (
      SELECT ${listColumns(ROW_COLUMNS[source.table])} FROM ${selectSourceRows(companyId, source, omittedReadings)}
    ) AS changed_rows
  `.execute(database);
  return rows;
}
