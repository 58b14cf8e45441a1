import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../sqlite';

export function createNativeSqlite(): Sqlite {
  // Without `useNewConnection`, every open of one name shares a native connection and therefore
  // its transactions.
  return {
    openDatabaseAsync: (databaseName) =>
      openDatabaseAsync(databaseName, { useNewConnection: true }),
    deleteDatabaseAsync,
  };
}
