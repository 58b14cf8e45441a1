import type { Sqlite, SqliteConnection } from '../platform/sqlite';
import { SYNCED_TABLES_SQL } from './migrations/0001-synced-tables';
import { LOCAL_TABLES_SQL } from './migrations/0002-local-tables';

/** Append only: `user_version` counts the entries that a database has run. */
const MIGRATIONS = [SYNCED_TABLES_SQL, LOCAL_TABLES_SQL];

// In WAL mode, only `synchronous = FULL` keeps a commit through a power loss.
// The cache and the checkpoint interval, 16 MB each, hold the pages that a sync response changes.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 4000;
`;

/** The caller must keep other statements off `connection` until the returned promise settles. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function runMigrations(connection: SqliteConnection): Promise<void> {
  const [header] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  const version = header?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  if (version === MIGRATIONS.length) return;
  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

export function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

/** Opens the user's database file and brings its schema up to date. */
export async function openConnection(sqlite: Sqlite, userId: string): Promise<SqliteConnection> {
  const connection = await sqlite.openDatabaseAsync(getDatabaseName(userId));
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await runMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
