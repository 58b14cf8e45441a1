import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Sqlite, SqliteConnection, SqlValue } from '@drying/mobile/src/platform/sqlite';
import BetterSqlite from 'better-sqlite3';

let temporaryRoot: string | undefined;

/** Returns an empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  if (temporaryRoot === undefined) {
    const root = mkdtempSync(join(tmpdir(), 'drying-phone-'));
    process.once('exit', () => rmSync(root, { recursive: true, force: true }));
    temporaryRoot = root;
  }
  return mkdtempSync(join(temporaryRoot, 'phone-'));
}

/**
 * better-sqlite3's addon keeps the error class of the first Jest file that loads it. In the
 * process's later files, that class fails `instanceof Error`.
 */
function runWithPlainError<Result>(run: () => Result): Result {
  try {
    return run();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

function openConnection(path: string): SqliteConnection {
  const database = new BetterSqlite(path);
  return {
    async execAsync(source) {
      runWithPlainError(() => database.exec(source));
    },
    async runAsync(source, params) {
      return runWithPlainError(() => database.prepare(source).run(params));
    },
    async getAllAsync<Result>(source: string, params: SqlValue[]) {
      return runWithPlainError(() => database.prepare(source).all(params) as Result[]);
    },
    async closeAsync() {
      database.close();
    },
  };
}

/** Real SQLite files in `directory`, behind the interface that expo-sqlite fills on a phone. */
export function createNodeSqlite(directory: string = createTemporaryDirectory()): Sqlite {
  mkdirSync(directory, { recursive: true });
  return {
    openDatabaseAsync: async (databaseName) => openConnection(join(directory, databaseName)),
    deleteDatabaseAsync: async (databaseName) => rmSync(join(directory, databaseName)),
  };
}
