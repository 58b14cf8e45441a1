import type { Database } from '../../database/database';
import type { SyncIssue } from '../../sync/sync-issues';

/** Reads deleted rows too, because a deletion is the usual cause of an issue. */
export async function loadReferencedNames(
  database: Database,
  { jobId }: SyncIssue,
): Promise<Map<string, string>> {
  const rows = await database.query<{ id: string; name: string }>(
    `SELECT id, name FROM chambers WHERE job_id = ?
     UNION ALL
     SELECT id, point_number || ' · ' || label FROM moisture_points WHERE job_id = ?`,
    [jobId, jobId],
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}
