/** The single row of the `sync_state` table. */
import type { SqliteConnection } from '../platform/sqlite';

export interface SyncState {
  epoch: string | null;
  /** When the phone last saw that the server had been restored. */
  epoch_changed_at: string | null;
  /** Server time minus device time. */
  clock_offset_ms: number;
  last_synced_at: string | null;
}

export async function loadSyncState(connection: SqliteConnection): Promise<SyncState> {
  const [state] = await connection.getAllAsync<SyncState>('SELECT * FROM sync_state', []);
  if (!state) throw new Error('sync_state must have one row, found none');
  return state;
}

export async function updateSyncState(
  connection: SqliteConnection,
  values: Partial<SyncState>,
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE sync_state SET ${assignments.join()}`, Object.values(values));
}
