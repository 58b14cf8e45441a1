/** Backs up and restores one company's rows, so that a restore need not stop the shared server. */
import { randomUUID } from 'node:crypto';
import type pg from 'pg';

/** Returns the function that restores the present state and replaces `sync_epoch`. */
export async function backUpCompany(
  client: pg.Client,
  companyId: string,
): Promise<() => Promise<void>> {
  const { rows: tables } = await client.query(
    `SELECT attrelid::regclass::text AS name FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'company_id' AND relkind = 'r' AND relnamespace = 'public'::regnamespace`,
  );
  const condition = `company_id = ${client.escapeLiteral(companyId)}`;
  const results = await client.query(
    tables
      .map(
        ({ name }) =>
          `SELECT json_agg(company_row)::text AS json FROM ${name} AS company_row WHERE ${condition};`,
      )
      .join(''),
  );
  const statements = tables.map(({ name }, index) => {
    const json = client.escapeLiteral(results[index].rows[0].json ?? '[]');
    return `DELETE FROM ${name} WHERE ${condition};
      INSERT INTO ${name} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${name}, ${json});`;
  });

  return async () => {
    // The replica role skips foreign key checks, so the order of the tables does not matter.
    await client.query(`BEGIN; SET LOCAL session_replication_role = replica; ${statements.join('')}
      UPDATE sync_epoch SET epoch = '${randomUUID()}'; COMMIT`);
  };
}
