/** The simulation's own record of what the app confirmed as saved, and of what users withdrew. */
import type { Change } from '@drying/mobile/src/database/changes';
import type { Session } from '@drying/mobile/src/session/session';
import type { SyncIssue } from '@drying/mobile/src/sync/sync-issues';
import type { TableName } from '@drying/protocol/tables';
import { normalizeValue, type StoredValue } from '../stored-rows';

/** The `field` of a write that deletes its row. */
export const DELETION = 'deleted_at';

/** One field of one confirmed save. */
export interface Write {
  phoneName: string;
  saveIndex: number;
  isInsert: boolean;
  table: TableName;
  rowId: string;
  field: string;
  value: StoredValue;
  /** What the phone showed before the save. */
  previousValue: StoredValue | undefined;
  /** False when the phone's clock, or the row's last edit time, was not the true time. */
  isTimeCorrect: boolean;
  /** Set when the user retried or moved it, which makes it a later action than its save. */
  isResubmitted?: boolean;
  isDiscarded?: boolean;
  /** The ledger's `saveCount` when the phone first finished a sync after this write. */
  syncedSaveCount?: number;
  /** Set when the server was restored after this write. */
  precedesRestore?: boolean;
}

export type IssueOperation = SyncIssue['operations'][number];

export function containsWrite(operations: IssueOperation[], write: Write): boolean {
  return operations.some(({ table, kind, payload }) => {
    if (table !== write.table || payload.id !== write.rowId) return false;
    if (write.field === DELETION) return kind === 'delete';
    return normalizeValue(payload[write.field]) === write.value;
  });
}

export class SaveLedger {
  writes: Write[] = [];
  saveCount = 0;

  constructor(private readonly trueClock: { now(): Date }) {}

  /** Returns a session for the repositories that records each save once it has resolved. */
  observeSession(phoneName: string, session: Session): Session {
    const database = Object.create(session.database);
    for (const method of ['save', 'saveIndependently'] as const) {
      database[method] = async (changes: Change[], options?: object) => {
        const writes = await this.listWrites(phoneName, session, changes);
        await session.database[method](changes, options);
        this.writes.push(...writes);
        this.saveCount += 1;
      };
    }
    return { ...session, database };
  }

  recordSync(phoneName: string): void {
    for (const write of this.writes) {
      if (write.phoneName === phoneName) write.syncedSaveCount ??= this.saveCount;
    }
  }

  recordRestore(): void {
    for (const write of this.writes) write.precedesRestore = true;
  }

  recordDiscard(phoneName: string, operations: IssueOperation[]): void {
    for (const write of this.findWrites(phoneName, operations)) write.isDiscarded = true;
  }

  recordRetry(phoneName: string, operations: IssueOperation[]): void {
    for (const write of this.findWrites(phoneName, operations)) write.isResubmitted = true;
  }

  /** A moved row keeps its id and values. Its references now point into the target job. */
  recordMove(phoneName: string, operations: IssueOperation[], targetJobId: string): void {
    this.recordRetry(phoneName, operations);
    for (const write of this.findWrites(phoneName, operations)) {
      if (write.field === 'job_id') write.value = targetJobId;
      else if (write.field.endsWith('_id')) write.isDiscarded = true;
    }
  }

  private findWrites(phoneName: string, operations: IssueOperation[]): Write[] {
    return this.writes.filter(
      (write) => write.phoneName === phoneName && containsWrite(operations, write),
    );
  }

  private async listWrites(phoneName: string, session: Session, changes: Change[]) {
    const now = this.trueClock.now().toISOString();
    const writes: Write[] = [];
    for (const { kind, table, id, values } of changes) {
      const row = await session.database.getRow(table, id);
      const isTimeCorrect = session.clock.getTimestamp() === now && (row?.updated_at ?? '') < now;
      const fields = kind === 'delete' ? { [DELETION]: now } : values;
      for (const [field, value] of Object.entries(fields)) {
        const write = { field, value: normalizeValue(value), rowId: id, table };
        const previousValue = normalizeValue(row?.[field]);
        // A form passes every field, and only those that differ are the user's edit.
        if (write.value === undefined || write.value === previousValue) continue;
        const origin = { phoneName, saveIndex: this.saveCount, isInsert: row === null };
        writes.push({ ...write, ...origin, previousValue, isTimeCorrect });
      }
    }
    return writes;
  }
}
