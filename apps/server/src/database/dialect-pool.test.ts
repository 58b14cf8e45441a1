import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/support/test-database';
import { connectDatabase } from './connection';
import { PREPARED } from './dialect-pool';

it('prepares only the marked queries, once per connection', async ({ onTestFinished }) => {
  const testDatabase = await createTestDatabase();
  const { database, pool } = connectDatabase(testDatabase.url, () => {});
  onTestFinished(async () => {
    await pool.end();
    await testDatabase.drop();
  });

  for (const value of [1, 2]) {
    await sql`${PREPARED} SELECT ${value}::int AS marked`.execute(database);
    await sql`SELECT ${value}::int AS unmarked`.execute(database);
  }

  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(database);
  expect(rows).toEqual([{ statement: '/* prepared */ SELECT $1::int AS marked' }]);
});
