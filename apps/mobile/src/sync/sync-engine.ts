import { COMPANY_SCOPE, MAX_SYNC_CURSOR_COUNT, type SyncResponse } from '@drying/protocol/sync';
import type { ApiClient } from '../api/api-client';
import { ApiError, isConnectionError, isRefusal } from '../api/api-error';
import { addListener } from '../database/collections';
import type { Database } from '../database/database';
import type { QueueEntry } from '../database/operation-queue';
import { rebuildRows } from '../database/server-rows';
import { listRequiredScopes } from '../database/sync-scopes';
import { loadSyncState, updateSyncState } from '../database/sync-state';
import { applyResponse } from './apply-response';
import { groupBySave, isNextInQueue, loadBatch, RequestLimits } from './batch';
import { predictNextExchange, PrefetchingSender } from './prefetch';
import { markRejected } from './rejected-saves';
import type { ServerClock } from './server-clock';
import { deleteExpiredOperations, startReplay } from './server-restore';
import { sendSyncRequest, type SyncExchange } from './sync-request';

/** A request that takes less than this share of the timeout shows room for one twice as large. */
const FAST_REQUEST_FRACTION = 0.25;

export interface SyncFailure {
  error: unknown;
  /** True after a timeout, while a smaller request has not been tried yet. */
  canRetrySmaller: boolean;
}

/** Uploads the queue and pulls changes, one sync at a time. `startSyncTriggers` decides when. */
export class SyncEngine {
  private readonly limits = new RequestLimits();
  private readonly sender = new PrefetchingSender((exchange) => this.send(exchange));
  private readonly abortController = new AbortController();
  private readonly watchCounts = new Map<string, number>();
  private readonly syncListeners = new Set<() => void>();
  private readonly failureListeners = new Set<(failure: SyncFailure) => void>();
  private lastRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<SyncFailure | null> | null = null;
  private canRetrySmaller = false;

  constructor(
    private readonly database: Database,
    private readonly api: ApiClient,
    private readonly clock: ServerClock,
  ) {}

  /** Restores the clock offset and the status of the last launch. */
  async loadState(): Promise<void> {
    const state = await this.database.read(loadSyncState);
    this.clock.offsetMs = state.clock_offset_ms;
    this.database.store.updateSyncStatus({
      lastSyncedAt: state.last_synced_at,
      isFirstPullComplete: state.last_synced_at !== null,
    });
  }

  requestSync(): void {
    void this.queueRun();
  }

  /** Resolves to whether a sync that started after this call succeeded. Never rejects. */
  async syncNow(): Promise<boolean> {
    return (await this.queueRun()) === null;
  }

  async syncOrThrow(): Promise<void> {
    const failure = await this.queueRun();
    if (failure) throw failure.error;
  }

  /** Includes a closed job in every sync until the returned function is called. */
  watchJob(jobId: string): () => void {
    const watchCount = this.watchCounts.get(jobId) ?? 0;
    this.watchCounts.set(jobId, watchCount + 1);
    if (watchCount === 0) this.requestSync();
    return () => {
      const remainingCount = (this.watchCounts.get(jobId) ?? 0) - 1;
      if (remainingCount > 0) this.watchCounts.set(jobId, remainingCount);
      else this.watchCounts.delete(jobId);
    };
  }

  /** Syncs once with a job that may be closed. Resolves to whether that succeeded. */
  pullJob(jobId: string): Promise<boolean> {
    const stopWatching = this.watchJob(jobId);
    return this.syncNow().finally(stopWatching);
  }

  /** `listener` runs after each sync that succeeded. */
  addSyncListener(listener: () => void): () => void {
    return addListener(this.syncListeners, listener);
  }

  addFailureListener(listener: (failure: SyncFailure) => void): () => void {
    return addListener(this.failureListeners, listener);
  }

  /** Aborts the request in flight. Every later sync fails at once. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await this.lastRun;
  }

  /** Callers share a run only until it starts, because a started run may miss their change. */
  private queueRun(): Promise<SyncFailure | null> {
    if (this.queuedRun === null) {
      this.queuedRun = this.lastRun.then(() => {
        this.queuedRun = null;
        return this.run();
      });
      this.lastRun = Promise.allSettled([this.queuedRun]);
    }
    return this.queuedRun;
  }

  private async run(): Promise<SyncFailure | null> {
    const { store } = this.database;
    this.canRetrySmaller = false;
    store.updateSyncStatus({ isSyncing: true });
    try {
      await this.exchangeUntilCaughtUp().finally(() => this.sender.discardPrefetched());
      await this.recordCompletion();
    } catch (error) {
      const failure = { error, canRetrySmaller: this.canRetrySmaller };
      store.updateSyncStatus({ isSyncing: false, isOnline: !isConnectionError(error) });
      for (const listener of this.failureListeners) listener(failure);
      return failure;
    }
    for (const listener of this.syncListeners) listener();
    return null;
  }

  private async exchangeUntilCaughtUp(): Promise<void> {
    const caughtUpScopes = new Set<string>();
    let exchange = await this.planExchange(caughtUpScopes);
    while (exchange !== null) {
      if (await this.performExchange(exchange)) {
        for (const { scope } of exchange.scopes) caughtUpScopes.add(scope);
      } else {
        for (const { scope } of exchange.scopes) caughtUpScopes.delete(scope);
      }
      exchange = await this.planExchange(caughtUpScopes);
    }
  }

  /** Returns null when nothing is left to upload or pull. */
  private planExchange(caughtUpScopes: Set<string>): Promise<SyncExchange | null> {
    return this.database.read(async (connection) => {
      const prefetchedBatch = this.sender.getPrefetchedBatch();
      const batch =
        prefetchedBatch && (await isNextInQueue(connection, prefetchedBatch))
          ? prefetchedBatch
          : await loadBatch(connection, this.limits.operationCount);
      // An upload can change any scope: placing a unit ends its placement on another job.
      if (batch.length > 0) caughtUpScopes.clear();
      const scopes = await listRequiredScopes(connection, [...this.watchCounts.keys()]);
      if (scopes.every(({ scope }) => caughtUpScopes.has(scope))) return null;
      const dueScopes = scopes.filter(
        ({ scope }) => scope === COMPANY_SCOPE || !caughtUpScopes.has(scope),
      );
      return { batch, scopes: dueScopes.slice(0, MAX_SYNC_CURSOR_COUNT) };
    });
  }

  /** Returns whether the exchange's scopes are caught up. */
  private async performExchange(exchange: SyncExchange): Promise<boolean> {
    const pendingResponse = this.sender.send(exchange);
    // The next batch loads while the server works. Both settle before either can throw.
    const pendingNextBatch = this.loadNextBatch(exchange);
    await Promise.allSettled([pendingResponse, pendingNextBatch]);
    let response: SyncResponse;
    try {
      response = await pendingResponse;
    } catch (error) {
      if (!isRefusal(error) || exchange.batch.length === 0) throw error;
      await this.isolateRefusedSave(exchange, error);
      return false;
    }

    this.prefetchNextExchange(exchange, response, await pendingNextBatch);
    let isCaughtUp = !response.has_more;
    await this.database.write(async (transaction) => {
      const state = await loadSyncState(transaction.connection);
      if (state.epoch !== null && state.epoch !== response.sync_epoch) {
        // The response answers cursors from before the restore, so none of it is used.
        isCaughtUp = false;
        return startReplay(transaction, response.sync_epoch, response.server_time);
      }
      await applyResponse(transaction, exchange, response, state);
      if (state.epoch === null || state.clock_offset_ms !== this.clock.offsetMs) {
        await updateSyncState(transaction.connection, {
          epoch: response.sync_epoch,
          clock_offset_ms: this.clock.offsetMs,
        });
      }
    });
    return isCaughtUp;
  }

  private async loadNextBatch({ batch }: SyncExchange): Promise<QueueEntry[]> {
    const lastEntry = batch.at(-1);
    if (!lastEntry) return [];
    return this.database.read((connection) =>
      loadBatch(connection, this.limits.operationCount, lastEntry.sequence),
    );
  }

  /** On a slow connection the limits are still changing, and a dropped response costs too much. */
  private prefetchNextExchange(
    exchange: SyncExchange,
    response: SyncResponse,
    nextBatch: QueueEntry[],
  ): void {
    if (!this.limits.isAtMaximum()) return;
    const nextExchange = predictNextExchange(exchange, response, nextBatch);
    if (nextExchange) this.sender.prefetch(nextExchange);
  }

  private async send(exchange: SyncExchange): Promise<SyncResponse> {
    const { api, limits } = this;
    const startMs = performance.now();
    try {
      const { signal } = this.abortController;
      const response = await sendSyncRequest(api, exchange, limits.pageSize, signal);
      const roundTripMs = Math.ceil(performance.now() - startMs);
      this.clock.correctOffset(response.server_time, roundTripMs);
      if (roundTripMs < api.timeoutMs * FAST_REQUEST_FRACTION) limits.double();
      this.database.store.updateSyncStatus({ isOnline: true });
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'timeout') {
        this.canRetrySmaller = limits.halve(exchange.batch.length);
      }
      throw error;
    }
  }

  /** The server refused a whole request. Narrows the batch down to one save, then rejects it. */
  private async isolateRefusedSave(
    { batch, scopes }: SyncExchange,
    error: ApiError,
  ): Promise<void> {
    if (groupBySave(batch).length > 1) return this.limits.halveOperationCount(batch.length);
    // This throws when the refusal has nothing to do with the save.
    await this.send({ batch: [], scopes });
    const details = { code: error.code ?? 'payload_too_large', message: error.message };
    await this.database.write(async (transaction) => {
      await markRejected(transaction, batch, details, false);
      await rebuildRows(transaction, batch);
    });
  }

  private async recordCompletion(): Promise<void> {
    const lastSyncedAt = this.clock.getTimestamp();
    await this.database.write(async (transaction) => {
      await deleteExpiredOperations(transaction, lastSyncedAt);
      await updateSyncState(transaction.connection, { last_synced_at: lastSyncedAt });
    });
    this.database.store.updateSyncStatus({
      isSyncing: false,
      isFirstPullComplete: true,
      lastSyncedAt,
    });
  }
}
