import type { Row, TableName } from '@drying/protocol/tables';
import { sql } from 'kysely';
import { listColumns, type CompanyRepository } from '../../database/company-repository';
import { ROW_COLUMNS } from '../../database/schema';

const PAGE_SIZE = 2_000;

/**
 * Yields the rows that are not deleted, in `id` order. Each page is a query of its own, so a slow
 * download holds no connection.
 */
export async function* readRowPages<Name extends TableName>(
  { database, companyId }: CompanyRepository,
  table: Name,
): AsyncGenerator<Row<Name>[]> {
  let lastId: string | undefined;
  do {
    const { rows } = await sql<Row<Name>>`
      SELECT ${listColumns(ROW_COLUMNS[table])} FROM ${sql.table(table)}
      WHERE company_id = ${companyId} AND deleted_at IS NULL
        AND ${lastId === undefined ? sql`true` : sql`id > ${lastId}`}
      ORDER BY id LIMIT ${PAGE_SIZE}
    `.execute(database);
    if (rows.length > 0) yield rows;
    lastId = rows[PAGE_SIZE - 1]?.id;
  } while (lastId !== undefined);
}
