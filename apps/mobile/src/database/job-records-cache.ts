import type { JobRecords } from '@drying/protocol/tables';
import type { SqliteConnection } from '../platform/sqlite';
import { getOrCreate } from './collections';
import { composeJobRecords, loadStoredJob, updateStoredJob, type StoredJob } from './job-records';
import type { MemoryStore } from './memory-store';
import { listFullyPulledJobIds } from './sync-scopes';
import type { Transaction } from './transaction';

export type JobRecordsState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; records: JobRecords; isFullyPulled: boolean };

interface CacheEntry {
  state: JobRecordsState;
  stored: StoredJob | null;
  isFullyPulled: boolean;
  listeners: Set<() => void>;
}

type ReadFunction = (task: (connection: SqliteConnection) => Promise<void>) => Promise<void>;

const LOADING: JobRecordsState = { status: 'loading' };
const MISSING: JobRecordsState = { status: 'missing' };

/** Holds the rows of each job that has a subscriber, and keeps them current without rereading. */
export class JobRecordsCache {
  private readonly entries = new Map<string, CacheEntry>();

  constructor(
    private readonly store: MemoryStore,
    private readonly read: ReadFunction,
  ) {}

  getState(jobId: string): JobRecordsState {
    return this.entries.get(jobId)?.state ?? LOADING;
  }

  subscribe(jobId: string, listener: () => void): () => void {
    const entry = getOrCreate(this.entries, jobId, () => this.createEntry(jobId));
    entry.listeners.add(listener);
    return () => {
      entry.listeners.delete(listener);
      // When a screen replaces another, React subscribes the new one just after this call.
      queueMicrotask(() => {
        const isUnused = entry.listeners.size === 0 && this.entries.get(jobId) === entry;
        if (isUnused) this.entries.delete(jobId);
      });
    };
  }

  /** Returns null when `transaction` changed no job's flag. Call it before the commit. */
  async loadFullyPulledJobIds(transaction: Transaction): Promise<Set<string> | null> {
    if (!transaction.changedTables.has('sync_scopes') || this.entries.size === 0) return null;
    return listFullyPulledJobIds(transaction.connection, [...this.entries.keys()]);
  }

  /** Call it after the commit and after the memory store's update. */
  applyTransaction(transaction: Transaction, fullyPulledJobIds: Set<string> | null): void {
    if (transaction.changedRows.size === 0 && fullyPulledJobIds === null) return;
    for (const [jobId, entry] of this.entries) {
      if (entry.stored === null) continue;
      entry.isFullyPulled = fullyPulledJobIds?.has(jobId) ?? entry.isFullyPulled;
      this.setStoredJob(entry, updateStoredJob(entry.stored, jobId, transaction));
    }
  }

  private createEntry(jobId: string): CacheEntry {
    const entry: CacheEntry = {
      state: LOADING,
      stored: null,
      isFullyPulled: false,
      listeners: new Set(),
    };
    this.loadEntry(jobId, entry);
    return entry;
  }

  private loadEntry(jobId: string, entry: CacheEntry): void {
    this.setState(entry, LOADING);
    this.read(async (connection) => {
      entry.isFullyPulled = (await listFullyPulledJobIds(connection, [jobId])).has(jobId);
      this.setStoredJob(entry, await loadStoredJob(connection, jobId));
    }).catch((error: unknown) => {
      this.setState(entry, { status: 'failed', error, retry: () => this.loadEntry(jobId, entry) });
    });
  }

  private setStoredJob(entry: CacheEntry, stored: StoredJob): void {
    entry.stored = stored;
    const { isFullyPulled } = entry;
    const previous = entry.state.status === 'ready' ? entry.state : null;
    const records = composeJobRecords(stored, this.store, previous?.records ?? null);
    if (records === previous?.records && isFullyPulled === previous.isFullyPulled) return;
    this.setState(entry, records ? { status: 'ready', records, isFullyPulled } : MISSING);
  }

  private setState(entry: CacheEntry, state: JobRecordsState): void {
    if (entry.state === state) return;
    entry.state = state;
    for (const listener of entry.listeners) listener();
  }
}
