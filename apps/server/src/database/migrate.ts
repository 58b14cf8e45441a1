import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { DatabaseConnection } from './connection';
import { INITIAL_SCHEMA } from './migrations/0001-initial-schema';

/** Applied in name order. A released migration never changes: add a new one. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '0001-initial-schema': INITIAL_SCHEMA,
};

const MIGRATION_LOCK_ID = 7_301_992;

function createMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/** Instances that start together take turns on an advisory lock. */
export async function migrateDatabase({ database, pool }: DatabaseConnection): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });

  await database.transaction().execute(async (lockTransaction) => {
    await sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(lockTransaction);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
