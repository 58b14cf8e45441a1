import { groupBy } from '@drying/domain/collections';
import { MAX_SYNC_OPERATION_COUNT, MAX_SYNC_PAGE_SIZE } from '@drying/protocol/sync';
import { listEntries, type QueueEntry } from '../database/operation-queue';
import { MAX_OPERATIONS_BYTE_COUNT } from '../database/save-changes';
import type { SqliteConnection } from '../platform/sqlite';

/** The size of a request, adapted to the connection. */
export class RequestLimits {
  operationCount = MAX_SYNC_OPERATION_COUNT;
  pageSize = MAX_SYNC_PAGE_SIZE;

  isAtMaximum(): boolean {
    return this.operationCount === MAX_SYNC_OPERATION_COUNT && this.pageSize === MAX_SYNC_PAGE_SIZE;
  }

  /** `sentCount` is the size of the batch that failed. Returns false when nothing can shrink. */
  halve(sentCount: number): boolean {
    const canShrink = this.pageSize > 1 || Math.min(sentCount, this.operationCount) > 1;
    this.halveOperationCount(sentCount);
    this.pageSize = Math.ceil(this.pageSize / 2);
    return canShrink;
  }

  halveOperationCount(sentCount: number): void {
    if (sentCount > 0)
      this.operationCount = Math.ceil(Math.min(sentCount, this.operationCount) / 2);
  }

  double(): void {
    this.operationCount = Math.min(this.operationCount * 2, MAX_SYNC_OPERATION_COUNT);
    this.pageSize = Math.min(this.pageSize * 2, MAX_SYNC_PAGE_SIZE);
  }
}

export function groupBySave(entries: QueueEntry[]): QueueEntry[][] {
  return [...groupBy(entries, (entry) => entry.save_id).values()];
}

/** False when another entry is first in line, as after a retry from Sync issues or a restore. */
export async function isNextInQueue(
  connection: SqliteConnection,
  batch: QueueEntry[],
): Promise<boolean> {
  const [oldestEntry] = await listEntries(connection, 'pending', 1);
  return oldestEntry?.sequence === batch[0]?.sequence;
}

/** Returns the oldest pending saves that fit the limits: whole saves only, and at least one. */
export async function loadBatch(
  connection: SqliteConnection,
  maxOperationCount: number,
  afterSequence?: number,
): Promise<QueueEntry[]> {
  // One entry more than any batch holds, so a save that the query cuts short never fits.
  const entries = await listEntries(
    connection,
    'pending',
    MAX_SYNC_OPERATION_COUNT + 1,
    afterSequence,
  );
  const batch: QueueEntry[] = [];
  let byteCount = 0;
  for (const save of groupBySave(entries)) {
    for (const entry of save) byteCount += entry.byte_count + 1;
    const isOverLimit =
      batch.length + save.length > maxOperationCount || byteCount > MAX_OPERATIONS_BYTE_COUNT;
    if (isOverLimit && batch.length > 0) break;
    batch.push(...save);
  }
  return batch;
}
