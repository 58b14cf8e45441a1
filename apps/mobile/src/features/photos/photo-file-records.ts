/**
 * The `photo_files` table: one record for each photo whose thumbnail is on this phone. A record
 * with `is_original` is also the photo's entry in the upload queue. It waits for upload until
 * `confirmed_epoch` is the server's sync epoch, so a restored server is asked about it again.
 */
import type { Database } from '../../database/database';
import { IN_JSON_LIST } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import type { SqlValue } from '../../platform/sqlite';

export interface PhotoFileRecord {
  photo_id: string;
  is_original: 0 | 1;
  is_waiting: 0 | 1;
  /** Why the file cannot be uploaded, in the user's words. */
  refusal_reason: string | null;
}

export interface WaitingPhoto extends Pick<PhotoFileRecord, 'photo_id' | 'refusal_reason'> {
  job_id: string;
  is_row_synced: 0 | 1;
  confirmed_epoch: string | null;
}

const IS_WAITING = `(is_original = 1 AND (
  confirmed_epoch IS NULL OR confirmed_epoch != (SELECT epoch FROM sync_state)
))`;

async function runStatement(
  { connection, changedTables }: Transaction,
  sql: string,
  params: SqlValue[],
): Promise<void> {
  await connection.runAsync(sql, params);
  changedTables.add('photo_files');
}

export function insertFileRecord(
  transaction: Transaction,
  record: { photoId: string; isOriginal: boolean; storedAt: string },
): Promise<void> {
  return runStatement(
    transaction,
    'INSERT OR IGNORE INTO photo_files (photo_id, is_original, stored_at) VALUES (?, ?, ?)',
    [record.photoId, Number(record.isOriginal), record.storedAt],
  );
}

export function updateFileRecord(
  database: Database,
  photoId: string,
  values: { confirmed_epoch?: string | null; refusal_reason?: string | null; failed_at?: string },
): Promise<void> {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  const sql = `UPDATE photo_files SET ${assignments.join()} WHERE photo_id = ?`;
  return database.write((transaction) =>
    runStatement(transaction, sql, [...Object.values(values), photoId]),
  );
}

export function deleteFileRecords(database: Database, photoIds: string[]): Promise<void> {
  const sql = `DELETE FROM photo_files WHERE photo_id ${IN_JSON_LIST}`;
  return database.write((transaction) =>
    runStatement(transaction, sql, [JSON.stringify(photoIds)]),
  );
}

/** Returns the job's records by photo id. */
export async function loadFileRecords(
  database: Database,
  jobId: string,
): Promise<ReadonlyMap<string, PhotoFileRecord>> {
  const records = await database.query<PhotoFileRecord>(
    `SELECT photo_id, is_original, refusal_reason, ${IS_WAITING} AS is_waiting
     FROM photos JOIN photo_files ON photo_id = photos.id WHERE job_id = ?`,
    [jobId],
  );
  return new Map(records.map((record) => [record.photo_id, record]));
}

/** In upload order: a photo whose upload failed goes last, so that it cannot block the others. */
export function listWaitingPhotos(database: Database): Promise<WaitingPhoto[]> {
  return database.query(
    `SELECT photo_id, job_id, refusal_reason, confirmed_epoch, NOT EXISTS (
       SELECT 1 FROM sync_queue INDEXED BY sync_queue_active
       WHERE state IN ('pending', 'applied') AND row_id = photo_id
         AND state = 'pending' AND kind = 'insert'
     ) AS is_row_synced
     FROM photo_files
     CROSS JOIN photos ON photos.id = photo_id AND photos.deleted_at IS NULL
     CROSS JOIN jobs ON jobs.id = job_id AND jobs.deleted_at IS NULL
     WHERE ${IS_WAITING}
     ORDER BY failed_at NULLS FIRST, stored_at`,
  );
}

/** The uploaded photos without a thumbnail on this phone. `jobId` null means every open job. */
export async function listDownloadablePhotoIds(
  database: Database,
  jobId: string | null,
): Promise<string[]> {
  const jobCondition = jobId === null ? 'completed_at IS NULL' : 'jobs.id = ?';
  const photos = await database.query<{ id: string }>(
    `SELECT photos.id FROM jobs CROSS JOIN photos ON job_id = jobs.id
     WHERE ${jobCondition} AND jobs.deleted_at IS NULL
       AND photos.deleted_at IS NULL AND uploaded_at IS NOT NULL
       AND photos.id NOT IN (SELECT photo_id FROM photo_files)
     ORDER BY taken_at DESC`,
    jobId === null ? [] : [jobId],
  );
  return photos.map(({ id }) => id);
}

/**
 * The photos that are deleted, and the uploaded photos of jobs that were closed, and whose files
 * were stored, before `expiryTime`. An insert in Sync issues has no row, and keeps its files.
 */
export async function listUnusedPhotoIds(
  database: Database,
  expiryTime: string,
): Promise<string[]> {
  const records = await database.query<{ photo_id: string }>(
    `SELECT photo_id FROM photo_files
     LEFT JOIN photos ON photos.id = photo_id AND photos.deleted_at IS NULL
     LEFT JOIN jobs ON jobs.id = photos.job_id
     WHERE (photos.id IS NULL AND photo_id NOT IN (
         SELECT row_id FROM sync_queue WHERE state IN ('pending', 'rejected') AND kind = 'insert'
       ))
       OR (completed_at < ? AND stored_at < ? AND NOT ${IS_WAITING})`,
    [expiryTime, expiryTime],
  );
  return records.map((record) => record.photo_id);
}
