import { ROW_SCHEMAS } from '@drying/protocol/row-schemas';
import { TABLE_NAMES, TABLES } from '@drying/protocol/tables';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createEmptyDatabase } from '../../../../test/support/test-database';
import { connectDatabase } from './connection';
import { migrateDatabase, MIGRATION_SCRIPTS } from './migrate';

const SERVER_ONLY_NULLABILITY = {
  // The declaration allows null because technicians receive no invite code.
  companies: { invite_code: false },
  // The cursor of `GET /alerts`, which is not synced.
  alert_events: { alert_number: false },
};

const testDatabase = await createEmptyDatabase();
const connections = Array.from({ length: 3 }, () =>
  connectDatabase(testDatabase.url, console.error),
);
const runQuery = async (text: string, values = []) =>
  (await connections[0].pool.query(text, values)).rows;

beforeAll(() => Promise.all(connections.map(migrateDatabase)));

afterAll(async () => {
  await Promise.all(connections.map(({ pool }) => pool.end()));
  await testDatabase.drop();
});

it('applies each migration once when three instances start together', async () => {
  const rows = await runQuery('SELECT name FROM kysely_migration ORDER BY name');

  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATION_SCRIPTS));
});

it.each(TABLE_NAMES)(
  'gives %s exactly its declared columns and their nullability',
  async (table) => {
    const declaredNullability = Object.entries(ROW_SCHEMAS[table].row.shape).map(
      ([field, schema]) => [field, schema.safeParse(null).success],
    );

    const columns = await runQuery(
      `SELECT column_name, is_nullable FROM information_schema.columns WHERE table_schema = 'public' AND table_name = $1`,
      [table],
    );

    expect(
      Object.fromEntries(
        columns.map((column) => [column.column_name, column.is_nullable === 'YES']),
      ),
    ).toEqual({
      ...Object.fromEntries(declaredNullability),
      ...SERVER_ONLY_NULLABILITY[table],
      company_id: false,
      change_number: false,
      field_versions: false,
    });
  },
);

it.each(TABLE_NAMES)(
  'backs each declared reference of %s with a foreign key that includes company_id',
  async (table) => {
    const rows = await runQuery(
      'SELECT pg_get_constraintdef(oid) AS definition FROM pg_constraint WHERE conrelid = $1::regclass',
      [table],
    );
    const definitions = rows.map(({ definition }) => definition);

    expect(definitions).toContain('PRIMARY KEY (company_id, id)');
    for (const [field, parentTable] of Object.entries(TABLES[table].references)) {
      expect(definitions).toContainEqual(
        expect.stringMatching(
          `^FOREIGN KEY \\(company_id, (job_id, )?${field}\\) REFERENCES ${parentTable}\\(`,
        ),
      );
    }
  },
);
