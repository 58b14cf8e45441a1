export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app calls. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Result>(source: string, params: SqlValue[]): Promise<Result[]>;
  closeAsync(): Promise<void>;
}

export interface Sqlite {
  openDatabaseAsync(databaseName: string): Promise<SqliteConnection>;
  /** The database must exist and be closed. */
  deleteDatabaseAsync(databaseName: string): Promise<void>;
}
