import { describeError } from '@drying/server/describe-error';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/drying_dev';
const CONNECTION_TIMEOUT_MS = 5000;

async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } finally {
    await client.end();
  }
}

/** Returns `DATABASE_URL` or its default, once that database exists. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  try {
    await createDatabaseIfAbsent(databaseUrl);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${describeError(error)}): start it, or set DATABASE_URL, whose default is ${DEFAULT_DATABASE_URL}`,
    );
  }
  return databaseUrl;
}
