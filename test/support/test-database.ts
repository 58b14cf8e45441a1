/** Temporary databases, cloned from a migrated template on the server that DATABASE_URL names. */
import { createHash, randomUUID } from 'node:crypto';
import { connectDatabase } from '@drying/server/database/connection';
import { migrateDatabase, MIGRATION_SCRIPTS } from '@drying/server/database/migrate';
import { describeError } from '@drying/server/describe-error';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const TEMPLATE_LOCK_ID = 7_301_993;

const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
const migrationsHash = createHash('sha256').update(JSON.stringify(MIGRATION_SCRIPTS)).digest('hex');
const templateName = `drying_template_${migrationsHash.slice(0, 16)}`;

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Connects to the `postgres` database, since the one in DATABASE_URL need not exist. */
async function runWithClient(callback: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `PostgreSQL is unreachable (${describeError(error)}). Set DATABASE_URL, such as ${DEFAULT_DATABASE_URL}`,
    );
  }
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}

/** The template gets its name last, so a process that dies midway leaves no partial template. */
async function ensureTemplate(client: pg.Client): Promise<void> {
  await client.query('SELECT pg_advisory_lock($1)', [TEMPLATE_LOCK_ID]);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
    templateName,
  ]);
  if (rowCount === 0) {
    const draftName = `${templateName}_draft`;
    await client.query(`DROP DATABASE IF EXISTS ${draftName} WITH (FORCE)`);
    await client.query(`CREATE DATABASE ${draftName} TEMPLATE template0`);
    const connection = connectDatabase(getDatabaseUrl(draftName), console.error);
    await migrateDatabase(connection).finally(() => connection.pool.end());
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  }
  await client.query('SELECT pg_advisory_unlock($1)', [TEMPLATE_LOCK_ID]);
}

async function cloneDatabase(client: pg.Client, name: string, template: string): Promise<void> {
  await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
}

function createDatabaseHandle(): TestDatabase & { name: string } {
  const name = `drying_test_${randomUUID().replaceAll('-', '')}`;
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () =>
      runWithClient((client) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
}

/** A database with every migration applied, and a `sync_epoch` that all such databases share. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = createDatabaseHandle();
  await runWithClient(async (client) => {
    await ensureTemplate(client);
    await cloneDatabase(client, database.name, templateName);
  });
  return database;
}

/** A database with no tables. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const database = createDatabaseHandle();
  await runWithClient((client) => cloneDatabase(client, database.name, 'template0'));
  return database;
}

/** Makes one database behave as if PostgreSQL had stopped, or started again. */
export async function setDatabaseAvailability(
  databaseUrl: string,
  isAvailable: boolean,
): Promise<void> {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runWithClient(async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
    if (isAvailable) return;
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
  });
}
