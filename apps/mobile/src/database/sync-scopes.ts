/**
 * The `sync_scopes` table: one cursor for the company and one per job. A tracked scope is pulled
 * at every sync. A job stays tracked until it is caught up after closing.
 */
import { COMPANY_SCOPE, type SyncResponse } from '@drying/protocol/sync';
import type { SqliteConnection } from '../platform/sqlite';
import { IN_JSON_LIST, replaceRecords } from './statements';
import type { Transaction } from './transaction';

export interface SyncScope {
  scope: string;
  cursor: number;
  is_fully_pulled: 0 | 1;
  is_tracked: 0 | 1;
  is_open_job: 0 | 1;
}

const SCOPE_COLUMNS = ['scope', 'cursor', 'is_fully_pulled', 'is_tracked'];

/** Returns the scopes that a sync must catch up, the company's first. */
export function listRequiredScopes(
  connection: SqliteConnection,
  viewedJobIds: string[],
): Promise<SyncScope[]> {
  return connection.getAllAsync(
    `WITH open_jobs AS (SELECT id FROM jobs WHERE completed_at IS NULL AND deleted_at IS NULL),
     required (scope) AS (
       SELECT value FROM json_each(?)
       UNION SELECT id FROM open_jobs
       UNION SELECT scope FROM sync_scopes WHERE is_tracked = 1
       UNION SELECT job_id FROM sync_queue INDEXED BY sync_queue_pending WHERE state = 'pending'
       UNION SELECT job_id FROM sync_queue
         WHERE state = 'applied' OR (state = 'rejected' AND is_awaiting_replay = 1)
     )
     SELECT
       scope,
       coalesce(cursor, 0) AS cursor,
       coalesce(is_fully_pulled, 0) AS is_fully_pulled,
       coalesce(is_tracked, 0) AS is_tracked,
       scope IN open_jobs AS is_open_job
     FROM required LEFT JOIN sync_scopes USING (scope)
     WHERE scope IS NOT NULL
     ORDER BY scope = ? DESC`,
    [JSON.stringify([COMPANY_SCOPE, ...viewedJobIds]), COMPANY_SCOPE],
  );
}

/** A job that this phone created has nothing to pull yet. */
export function addCreatedJobScopes(
  { connection, changedTables }: Transaction,
  jobIds: string[],
): Promise<void> {
  if (jobIds.length > 0) changedTables.add('sync_scopes');
  const records = jobIds.map((jobId) => [jobId, 0, 1, 1]);
  return replaceRecords(connection, 'sync_scopes', SCOPE_COLUMNS, records);
}

/** `scopes` are those of the request that `response` answers. */
export async function advanceScopes(
  { connection, changedTables }: Transaction,
  scopes: SyncScope[],
  response: SyncResponse,
): Promise<void> {
  // A closed job that changed while it was not pulled may have gained rows.
  const untrackedJobIds = (response.changes.jobs ?? [])
    .map((job) => job.id)
    .filter((jobId) => !(jobId in response.cursors));
  if (untrackedJobIds.length > 0) {
    await connection.runAsync(
      `UPDATE sync_scopes SET is_fully_pulled = 0 WHERE is_tracked = 0 AND scope ${IN_JSON_LIST}`,
      [JSON.stringify(untrackedJobIds)],
    );
    changedTables.add('sync_scopes');
  }

  const records: unknown[][] = [];
  for (const { scope, cursor, is_fully_pulled, is_tracked, is_open_job } of scopes) {
    const newCursor = response.cursors[scope] ?? cursor;
    const isFullyPulled = response.has_more ? is_fully_pulled : 1;
    const isTracked = response.has_more ? 1 : is_open_job;
    if (isFullyPulled !== is_fully_pulled) changedTables.add('sync_scopes');
    if (newCursor !== cursor || isFullyPulled !== is_fully_pulled || isTracked !== is_tracked) {
      records.push([scope, newCursor, isFullyPulled, isTracked]);
    }
  }
  await replaceRecords(connection, 'sync_scopes', SCOPE_COLUMNS, records);
}

export async function resetScopes({ connection, changedTables }: Transaction): Promise<void> {
  await connection.runAsync('UPDATE sync_scopes SET cursor = 0, is_fully_pulled = 0', []);
  changedTables.add('sync_scopes');
}

export async function listFullyPulledJobIds(
  connection: SqliteConnection,
  jobIds: string[],
): Promise<Set<string>> {
  const scopes = await connection.getAllAsync<{ scope: string }>(
    `SELECT scope FROM sync_scopes WHERE is_fully_pulled = 1 AND scope ${IN_JSON_LIST}`,
    [JSON.stringify(jobIds)],
  );
  return new Set(scopes.map(({ scope }) => scope));
}

/** Returns those of `jobIds` that this phone has created or requested. */
export async function listStoredScopes(
  connection: SqliteConnection,
  jobIds: string[],
): Promise<Set<string>> {
  const scopes = await connection.getAllAsync<{ scope: string }>(
    `SELECT scope FROM sync_scopes WHERE scope ${IN_JSON_LIST}`,
    [JSON.stringify(jobIds)],
  );
  return new Set(scopes.map(({ scope }) => scope));
}
