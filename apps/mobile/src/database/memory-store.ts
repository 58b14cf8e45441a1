import type { JobSummary } from '@drying/domain/job-summary';
import type { Row } from '@drying/protocol/tables';
import { createStore, type Cell } from 'tinybase/store';
import { getOrCreate } from './collections';
import type { SummaryChanges } from './job-summaries';
import type { QueueCounts } from './operation-queue';
import { compareByCreation, type AnyRow } from './row-codec';

export const MEMORY_TABLE_NAMES = [
  'companies',
  'users',
  'equipment',
  'jobs',
  'placements',
  'alert_rules',
  'alert_events',
] as const;
export type MemoryTableName = (typeof MEMORY_TABLE_NAMES)[number];

type StoreTableName = MemoryTableName | 'job_summaries' | 'pending_counts';

export interface SyncStatus {
  /** False after a request failed to reach the server, until one reaches it. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Saves that the server has not answered. */
  pendingCount: number;
  issueCount: number;
  lastSyncedAt: string | null;
  isFirstPullComplete: boolean;
}

export interface OpenJob {
  job: Row<'jobs'>;
  summary: JobSummary;
  pendingCount: number;
}

export interface TableUpdate {
  table: MemoryTableName;
  rows: AnyRow[];
  /** The held rows that `rows` replaces. */
  replacedIds: string[] | 'all';
}

export interface MemoryUpdate {
  tables: TableUpdate[];
  summaries: SummaryChanges;
  queueCounts: QueueCounts | null;
}

/** A row is stored whole in this one cell: a cell per field makes a cold start several times slower. */
const VALUE_CELL_ID = 'value';

const OPEN_JOB_TABLES = ['jobs', 'job_summaries', 'pending_counts'] as const;

const INITIAL_SYNC_STATUS = {
  isOnline: true,
  isSyncing: false,
  pendingCount: 0,
  issueCount: 0,
  lastSyncedAt: null,
  isFirstPullComplete: false,
} satisfies SyncStatus;

/**
 * The TinyBase store of what lists show. TinyBase returns a new object from every read, so this
 * class caches them: a returned value keeps its identity until its content changes.
 */
export class MemoryStore {
  private readonly store = createStore().setValues(INITIAL_SYNC_STATUS);
  private readonly rowCache = new Map<string, Map<string, AnyRow>>();
  private readonly listCache = new Map<string, AnyRow[]>();
  private readonly openJobCache = new Map<string, OpenJob>();
  private openJobs: OpenJob[] | null = null;
  private syncStatus: SyncStatus = INITIAL_SYNC_STATUS;

  constructor() {
    // TinyBase calls mutator listeners (`true`) first, so subscribers find the caches cleared.
    this.store.addRowListener(null, null, (_store, table, id) => this.clearCaches(table, id), true);
    this.store.addValuesListener(() => {
      this.syncStatus = { ...INITIAL_SYNC_STATUS, ...this.store.getValues() };
    }, true);
  }

  getRow<Name extends MemoryTableName>(table: Name, id: string): Row<Name> | undefined {
    if (!this.store.hasRow(table, id)) return undefined;
    const rows = getOrCreate(this.rowCache, table, () => new Map());
    return getOrCreate(rows, id, () => this.getValue(table, id)) as Row<Name>;
  }

  /** Returns the held rows in `created_at` order. */
  getRows<Name extends MemoryTableName>(table: Name): Row<Name>[] {
    return getOrCreate(this.listCache, table, () =>
      this.store
        .getRowIds(table)
        .map((id) => this.getRow(table, id) as AnyRow)
        .sort(compareByCreation),
    ) as Row<Name>[];
  }

  getOpenJobs(): OpenJob[] {
    this.openJobs ??= this.getRows('jobs').map((job) =>
      getOrCreate(this.openJobCache, job.id, () => ({
        job,
        summary: this.getValue('job_summaries', job.id) as JobSummary,
        pendingCount: Number(this.getValue('pending_counts', job.id) ?? 0),
      })),
    );
    return this.openJobs;
  }

  getSyncStatus(): SyncStatus {
    return this.syncStatus;
  }

  /** Each `subscribe` method returns its unsubscribe function. */
  subscribe(table: MemoryTableName, listener: () => void): () => void {
    return this.createUnsubscribe([this.store.addTableListener(table, () => listener())]);
  }

  subscribeToOpenJobs(listener: () => void): () => void {
    return this.createUnsubscribe(
      OPEN_JOB_TABLES.map((table) => this.store.addTableListener(table, () => listener())),
    );
  }

  subscribeToSyncStatus(listener: () => void): () => void {
    return this.createUnsubscribe([this.store.addValuesListener(() => listener())]);
  }

  updateSyncStatus(values: Partial<SyncStatus>): void {
    this.store.setPartialValues(values);
  }

  applyUpdate({ tables, summaries, queueCounts }: MemoryUpdate): void {
    this.store.transaction(() => {
      for (const { table, rows, replacedIds } of tables) {
        this.replaceRows(table, new Map(rows.map((row) => [row.id, row])), replacedIds);
      }
      for (const [jobId, summary] of summaries) {
        if (summary) this.setValue('job_summaries', jobId, summary);
        else this.store.delRow('job_summaries', jobId);
      }
      if (queueCounts) {
        const { pendingCountByJobId, ...totals } = queueCounts;
        this.replaceRows('pending_counts', new Map(Object.entries(pendingCountByJobId)), 'all');
        this.updateSyncStatus(totals);
      }
    });
  }

  private replaceRows(
    table: StoreTableName,
    rows: Map<string, object | number>,
    replacedIds: string[] | 'all',
  ): void {
    for (const id of replacedIds === 'all' ? this.store.getRowIds(table) : replacedIds) {
      if (!rows.has(id)) this.store.delRow(table, id);
    }
    for (const [id, row] of rows) this.setValue(table, id, row);
  }

  private getValue(table: StoreTableName, id: string): unknown {
    return this.store.getCell(table, id, VALUE_CELL_ID);
  }

  private setValue(table: StoreTableName, id: string, value: object | number): void {
    this.store.setCell(table, id, VALUE_CELL_ID, value as Cell);
  }

  private clearCaches(table: string, id: string): void {
    this.rowCache.get(table)?.delete(id);
    this.listCache.delete(table);
    if (OPEN_JOB_TABLES.some((name) => name === table)) {
      this.openJobCache.delete(id);
      this.openJobs = null;
    }
  }

  private createUnsubscribe(listenerIds: string[]): () => void {
    return () => listenerIds.forEach((listenerId) => this.store.delListener(listenerId));
  }
}
