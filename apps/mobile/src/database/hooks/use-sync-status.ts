import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../../session/session-context';
import { listSyncIssues, type SyncIssue } from '../../sync/sync-issues';
import type { SyncStatus } from '../memory-store';
import { listPendingRowIds } from '../operation-queue';
import { useDatabaseQuery, type QueryState } from './use-database-query';

const NO_ROW_IDS: ReadonlySet<string> = new Set();

export function useSyncStatus(): SyncStatus {
  const { store } = useSession().database;
  const subscribe = useCallback(
    (listener: () => void) => store.subscribeToSyncStatus(listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store.getSyncStatus());
}

/** Returns the ids of the job and its rows that have an operation waiting for upload. */
export function usePendingRowIds(jobId: string): ReadonlySet<string> {
  const query = useDatabaseQuery(
    ['sync_queue'],
    (database) => database.read((connection) => listPendingRowIds(connection, jobId)),
    [jobId],
  );
  return query.status === 'ready' ? query.data : NO_ROW_IDS;
}

export function useSyncIssues(): QueryState<SyncIssue[]> {
  return useDatabaseQuery(['sync_queue', 'jobs'], listSyncIssues, []);
}
