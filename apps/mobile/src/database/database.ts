import type { JobRecords, Row, TableName } from '@drying/protocol/tables';
import pLimit from 'p-limit';
import type { Sqlite, SqliteConnection, SqlValue } from '../platform/sqlite';
import type { Change } from './changes';
import { addListener } from './collections';
import { openConnection, runInTransaction } from './connection';
import { composeJobRecords, loadStoredJob } from './job-records';
import { JobRecordsCache } from './job-records-cache';
import {
  loadLocalValue,
  loadLocalValues,
  writeLocalValues,
  type LocalEntry,
  type LocalValueChanges,
} from './local-values';
import { MemoryStore } from './memory-store';
import { loadInitialMemory, loadMemoryUpdate } from './memory-updates';
import { saveChanges, type SaveRequest } from './save-changes';
import { addMissingRows } from './server-rows';
import { findRows } from './statements';
import { Transaction, type Author, type ObservedTable } from './transaction';

export interface DatabaseOptions {
  sqlite: Sqlite;
  author: Author;
  clock: { now(): Date };
  createId(): string;
}

export interface DatabaseChange {
  tables: ReadonlySet<ObservedTable>;
  jobIds: ReadonlySet<string>;
}

/**
 * One user's data. SQLite is the source of truth, and one task uses it at a time. A write commits,
 * then updates the memory store and the held jobs, and resolves once live queries have reloaded.
 */
export class Database {
  readonly store = new MemoryStore();
  readonly jobRecords = new JobRecordsCache(this.store, (task) => this.read(task));

  private readonly runExclusively = pLimit(1);
  private readonly changeListeners = new Set<(change: DatabaseChange) => void>();
  private readonly liveQueries = new Set<(change: DatabaseChange) => Promise<void>>();
  private readonly saveListeners = new Set<() => void>();

  private constructor(
    private readonly connection: SqliteConnection,
    private readonly options: DatabaseOptions,
  ) {}

  static async open(options: DatabaseOptions): Promise<Database> {
    const connection = await openConnection(options.sqlite, options.author.userId);
    const database = new Database(connection, options);
    try {
      const transaction = new Transaction(connection, options.author);
      const update = await runInTransaction(connection, () => loadInitialMemory(transaction));
      database.store.applyUpdate(update);
      return database;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  /**
   * Commits the changed rows, their queue entries and `localValues` together. The server applies
   * all of `changes` or none. Throws `SaveError` for a change that it would reject.
   */
  save(changes: Change[], options: { localValues?: LocalValueChanges } = {}): Promise<void> {
    return this.write(async (transaction) => {
      await this.saveInTransaction(transaction, changes, 'atomic');
      await writeLocalValues(transaction, options.localValues ?? {});
    });
  }

  /** Commits any number of changes together. The server accepts or rejects each by itself. */
  saveIndependently(changes: Change[]): Promise<void> {
    return this.write((transaction) => this.saveInTransaction(transaction, changes, 'independent'));
  }

  saveInTransaction(
    transaction: Transaction,
    changes: Change[],
    mode: SaveRequest['mode'],
  ): Promise<void> {
    const { author, clock, createId } = this.options;
    const user = this.store.getRow('users', author.userId);
    if (!user) throw new Error(`users must hold the author ${author.userId}`);
    const nowMs = clock.now().getTime();
    return saveChanges(transaction, { changes, mode, user, nowMs, saveId: createId() });
  }

  /** Stores rows from a response other than sync's. Rows that the phone already has are skipped. */
  addMissingRows<Name extends TableName>(table: Name, rows: Row<Name>[]): Promise<void> {
    return this.write((transaction) => addMissingRows(transaction, table, rows));
  }

  async getRow<Name extends TableName>(table: Name, id: string): Promise<Row<Name> | null> {
    const [row] = await this.findRows(table, 'id = ?', [id]);
    return row ?? null;
  }

  /** `condition` is the SQL after WHERE. Deleted rows are left out. */
  findRows<Name extends TableName>(
    table: Name,
    condition: string,
    params: SqlValue[] = [],
  ): Promise<Row<Name>[]> {
    return this.read((connection) => findRows(connection, table, condition, params));
  }

  /** Runs a SELECT as it is: deleted rows are included, and booleans are 0 or 1. */
  query<Result>(sql: string, params: SqlValue[] = []): Promise<Result[]> {
    return this.read((connection) => connection.getAllAsync<Result>(sql, params));
  }

  /** Returns null for a job that is unknown or deleted. */
  loadJobRecords(jobId: string): Promise<JobRecords | null> {
    return this.read(async (connection) => {
      const state = this.jobRecords.getState(jobId);
      if (state.status === 'ready') return state.records;
      return composeJobRecords(await loadStoredJob(connection, jobId), this.store, null);
    });
  }

  getLocalValue<Value>(key: string): Promise<Value | null> {
    return this.read((connection) => loadLocalValue<Value>(connection, key));
  }

  listLocalValues<Value>(keyPrefix: string): Promise<LocalEntry<Value>[]> {
    return this.read((connection) => loadLocalValues<Value>(connection, keyPrefix));
  }

  /** Null deletes the key. */
  setLocalValue(key: string, value: unknown): Promise<void> {
    return this.write((transaction) => writeLocalValues(transaction, { [key]: value }));
  }

  /** Each `add` method returns the function that removes the listener. */
  addChangeListener(listener: (change: DatabaseChange) => void): () => void {
    return addListener(this.changeListeners, listener);
  }

  /** `listener` runs after a commit that queued operations for upload. */
  addSaveListener(listener: () => void): () => void {
    return addListener(this.saveListeners, listener);
  }

  /** A write waits for `reload`, which must therefore only read. */
  addLiveQuery(reload: (change: DatabaseChange) => Promise<void>): () => void {
    return addListener(this.liveQueries, reload);
  }

  /** `task` must not call another method of this object, which would deadlock. */
  read<Result>(task: (connection: SqliteConnection) => Promise<Result>): Promise<Result> {
    return this.runExclusively(() => task(this.connection));
  }

  /** `task` must not call `read` or `write`, which would deadlock. */
  async write(task: (transaction: Transaction) => Promise<void>): Promise<void> {
    const transaction = new Transaction(this.connection, this.options.author);
    await this.runExclusively(async () => {
      const { memoryUpdate, fullyPulledJobIds } = await runInTransaction(
        this.connection,
        async () => {
          await task(transaction);
          return {
            memoryUpdate: await loadMemoryUpdate(transaction, this.store),
            fullyPulledJobIds: await this.jobRecords.loadFullyPulledJobIds(transaction),
          };
        },
      );
      this.store.applyUpdate(memoryUpdate);
      this.jobRecords.applyTransaction(transaction, fullyPulledJobIds);
    });
    await this.notifyListeners(transaction);
  }

  close(): Promise<void> {
    return this.read((connection) => connection.closeAsync());
  }

  private async notifyListeners(transaction: Transaction): Promise<void> {
    if (transaction.changedTables.size === 0) return;
    const change = { tables: transaction.changedTables, jobIds: transaction.changedJobIds };
    const reloads = [...this.liveQueries].map((reload) => reload(change));
    for (const listener of this.changeListeners) listener(change);
    if (transaction.hasQueuedOperations) for (const listener of this.saveListeners) listener();
    await Promise.allSettled(reloads);
  }
}
