// Replaces expo-sqlite's native module with better-sqlite3. Import this before the adapter.
// jest-expo wraps each member in jest.fn, which cannot call a class, so these are functions.
import BetterSqlite from 'better-sqlite3';

function createNativeDatabase() {
  const database = new BetterSqlite(':memory:');
  return {
    initAsync: async () => undefined,
    execAsync: async (source) => database.exec(source),
    closeAsync: async () => database.close(),
    prepareAsync: async (nativeStatement, source) => nativeStatement.bind(database.prepare(source)),
  };
}

/** As on a phone, `runAsync` steps once and `getAllAsync` returns the remaining rows. */
function createNativeStatement() {
  let statement;
  let rows = [];
  return {
    bind: (preparedStatement) => (statement = preparedStatement),
    async runAsync(_database, params) {
      const values = Object.values(params);
      if (!statement.reader) return { ...statement.run(values), firstRowValues: [] };
      rows = statement.raw().all(values);
      return { firstRowValues: rows[0] ?? [] };
    },
    getAllAsync: async () => rows.slice(1),
    getColumnNamesAsync: async () => statement.columns().map((column) => column.name),
    finalizeAsync: async () => undefined,
  };
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase: createNativeDatabase,
  NativeStatement: createNativeStatement,
  defaultDatabaseDirectory: '/data',
  ensureDatabasePathExistsAsync: async () => undefined,
};
