import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSession } from '../../session/session-context';
import type { JobRecordsState } from '../job-records-cache';

/** Returns a job's rows and keeps them live. A closed job is pulled while it is viewed. */
export function useJobRecords(jobId: string): JobRecordsState {
  const { database, sync } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => database.jobRecords.subscribe(jobId, listener),
    [database, jobId],
  );
  const state = useSyncExternalStore(subscribe, () => database.jobRecords.getState(jobId));

  const isClosed = state.status === 'ready' && state.records.job.completed_at !== null;
  useEffect(() => (isClosed ? sync.watchJob(jobId) : undefined), [isClosed, jobId, sync]);
  return state;
}
