import { JOB_TABLE_NAMES, type JobTableName, type Row } from '@drying/protocol/tables';
import { findRows } from '../database/statements';
import type { Transaction } from '../database/transaction';

/**
 * These stay as tombstones. A visit that was saved for the deleted job ends in Sync issues, and
 * moving it to another job copies the rows that its readings refer to.
 */
export const COPYABLE_TABLES: readonly JobTableName[] = [
  'chambers',
  'rooms',
  'moisture_points',
  'visits',
];

/** The server sends only a deleted job's own tombstone, so the phone removes the job's rows. */
export async function removeDeletedJobRows(
  transaction: Transaction,
  { id: jobId, deleted_at }: Row<'jobs'>,
): Promise<void> {
  const { connection } = transaction;
  await connection.runAsync(
    `UPDATE server_rows SET row = json_set(row, '$.deleted_at', ?) WHERE row ->> 'job_id' = ?`,
    [deleted_at, jobId],
  );
  for (const table of JOB_TABLE_NAMES) {
    if (COPYABLE_TABLES.includes(table)) {
      const rows = await findRows(connection, table, 'job_id = ?', [jobId]);
      await transaction.putRows(
        table,
        rows.map((row) => ({ ...row, deleted_at })),
      );
    } else {
      await transaction.removeRows(table, 'job_id', [jobId]);
    }
  }
}
