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

function openConnection(path: string): SqliteConnection {
  const database = new BetterSqlite(path);
  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, params) {
      return database.prepare(source).run(params);
    },
    async getAllAsync<Result>(source: string, params: SqlValue[]) {
      return database.prepare(source).all(params) as Result[];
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
