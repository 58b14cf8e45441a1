/** Saves that the server rejected. Each keeps its values until the user decides. */
import { groupBy } from '@drying/domain/collections';
import type { ErrorDetails } from '@drying/protocol/sync';
import type { RowOperation } from '../database/apply-operation';
import type { Database } from '../database/database';
import { deleteEntries, listEntries, parseOperation } from '../database/operation-queue';
import { loadStoredRows } from '../database/statements';
import { isMovableInsert, SaveMover } from './move-save';
import { listPrerequisiteSaveIds, listSavesWithDependents, requeueSaves } from './rejected-saves';

export interface SyncIssue {
  id: string;
  jobId: string | null;
  /** Also set for a job that is deleted or was itself rejected. */
  jobName: string | null;
  savedAt: string;
  error: ErrorDetails;
  operations: Pick<RowOperation, 'table' | 'kind' | 'payload'>[];
  /** True when the save adds rows to a job. */
  canMove: boolean;
}

interface IssueContext {
  database: Database;
  createId(): string;
}

/** Returns the issues, oldest first. */
export function listSyncIssues(database: Database): Promise<SyncIssue[]> {
  return database.read(async (connection) => {
    const entries = await listEntries(connection, 'rejected');
    const jobIds = new Set(entries.flatMap((entry) => entry.job_id ?? []));
    const jobs = await loadStoredRows(connection, 'jobs', [...jobIds]);
    const jobNames = new Map([...jobs].map(([id, job]) => [id, String(job.name)]));
    for (const entry of entries) {
      if (entry.table_name !== 'jobs' || entry.kind !== 'insert') continue;
      jobNames.set(entry.row_id, String(parseOperation(entry).payload.name));
    }

    return [...groupBy(entries, (entry) => entry.save_id)].map(([id, save]) => {
      const operations = save.map(parseOperation);
      const jobId = save.find((entry) => entry.job_id !== null)?.job_id ?? null;
      return {
        id,
        jobId,
        jobName: jobId === null ? null : (jobNames.get(jobId) ?? null),
        savedAt: String(operations.at(-1)?.payload.updated_at),
        error: { code: String(save[0]?.error_code), message: String(save[0]?.error_message) },
        operations,
        canMove: save.some(isMovableInsert),
      };
    });
  });
}

/** Uploads the save again, followed by the rejected saves that need its rows. */
export function retrySyncIssue({ database }: IssueContext, issueId: string): Promise<void> {
  return database.write((transaction) => requeueSaves(transaction, new Set([issueId])));
}

/**
 * Saves the issue's new rows to another job, with those of the issues that it needs or that need
 * it. Other chambers, rooms and points that they refer to are matched by name or copied. Edits to
 * the old job's own rows remain an issue.
 */
export function moveSyncIssue(
  { database, createId }: IssueContext,
  issueId: string,
  targetJobId: string,
): Promise<void> {
  return database.write(async (transaction) => {
    const mover = new SaveMover(transaction.connection, targetJobId, createId);
    const saveIds = await listPrerequisiteSaveIds(transaction, issueId);
    for (const save of await listSavesWithDependents(transaction, saveIds)) {
      const { changes, movedEntries } = await mover.moveSave(save);
      await deleteEntries(transaction, movedEntries);
      await database.saveInTransaction(transaction, changes, 'atomic');
    }
  });
}

export function discardSyncIssue({ database }: IssueContext, issueId: string): Promise<void> {
  return database.write(async (transaction) => {
    const entries = await listEntries(transaction.connection, 'rejected');
    await deleteEntries(
      transaction,
      entries.filter((entry) => entry.save_id === issueId),
    );
  });
}
