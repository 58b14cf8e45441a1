import type { Database } from '../database/database';
import type { Services } from '../platform/services';
import type { SyncEngine } from './sync-engine';

const MS_PER_MINUTE = 60_000;

/** The delays after the first failures in a row. */
const EARLY_RETRY_DELAYS_MS = [1 * MS_PER_MINUTE, 5 * MS_PER_MINUTE];
const MAX_RETRY_DELAY_MS = 30 * MS_PER_MINUTE;

/**
 * Syncs now, after each save, on resume and on reconnect, and retries a failed sync with backoff.
 * Returns the function that stops it.
 */
export function startSyncTriggers(
  { database, sync }: { database: Database; sync: SyncEngine },
  { appState, network }: Pick<Services, 'appState' | 'network'>,
): () => void {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const requestSync = (): void => sync.requestSync();

  const removeListeners = [
    database.addSaveListener(requestSync),
    appState.onResume(requestSync),
    network.onReconnect(requestSync),
    sync.addSyncListener(() => {
      clearTimeout(retryTimer);
      failureCount = 0;
    }),
    sync.addFailureListener(({ canRetrySmaller }) => {
      clearTimeout(retryTimer);
      // A slow link needs several halvings, which the backoff would spread over hours.
      if (canRetrySmaller) return requestSync();
      const delayMs = EARLY_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS;
      failureCount += 1;
      retryTimer = setTimeout(requestSync, delayMs);
    }),
  ];
  requestSync();

  return () => {
    clearTimeout(retryTimer);
    for (const removeListener of removeListeners) removeListener();
  };
}
