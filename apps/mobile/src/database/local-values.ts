/** Durable JSON values that stay on the phone, such as drafts. */
import type { SqliteConnection } from '../platform/sqlite';
import { IN_JSON_LIST, replaceRecords } from './statements';
import type { Transaction } from './transaction';

/** Maps a key to its new value. Null deletes the key. */
export type LocalValueChanges = Record<string, unknown>;

export interface LocalEntry<Value> {
  key: string;
  value: Value;
}

export async function loadLocalValue<Value>(
  connection: SqliteConnection,
  key: string,
): Promise<Value | null> {
  const [entry] = await connection.getAllAsync<{ value: string }>(
    'SELECT value FROM local_values WHERE key = ?',
    [key],
  );
  return entry ? JSON.parse(entry.value) : null;
}

export async function loadLocalValues<Value>(
  connection: SqliteConnection,
  keyPrefix: string,
): Promise<LocalEntry<Value>[]> {
  const entries = await connection.getAllAsync<LocalEntry<string>>(
    'SELECT key, value FROM local_values WHERE key BETWEEN ? AND ? ORDER BY key',
    [keyPrefix, `${keyPrefix}\u{10FFFF}`],
  );
  return entries.map(({ key, value }) => ({ key, value: JSON.parse(value) }));
}

export async function writeLocalValues(
  { connection, changedTables }: Transaction,
  changes: LocalValueChanges,
): Promise<void> {
  const keys = Object.keys(changes);
  if (keys.length === 0) return;
  await connection.runAsync(`DELETE FROM local_values WHERE key ${IN_JSON_LIST}`, [
    JSON.stringify(keys),
  ]);
  const records = keys
    .filter((key) => changes[key] !== null)
    .map((key) => [key, JSON.stringify(changes[key])]);
  await replaceRecords(connection, 'local_values', ['key', 'value'], records);
  changedTables.add('local_values');
}
