import { useCallback, useState, useSyncExternalStore } from 'react';
import { useSession } from '../../session/session-context';
import { searchClosedJobs, type ClosedJobPage } from '../closed-jobs';
import type { OpenJob } from '../memory-store';
import { useDatabaseQuery } from './use-database-query';

const CLOSED_JOB_PAGE_SIZE = 50;

export interface ClosedJobs extends ClosedJobPage {
  /** `loading` only until the first page: a new search keeps the last list until it answers. */
  status: 'loading' | 'failed' | 'ready';
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

/** Returns the open jobs in `created_at` order. */
export function useOpenJobs(): OpenJob[] {
  const { store } = useSession().database;
  const subscribe = useCallback(
    (listener: () => void) => store.subscribeToOpenJobs(listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => store.getOpenJobs());
}

/** Returns the closed jobs that contain every word of `search`, most recently closed first. */
export function useClosedJobs(search: string): ClosedJobs {
  const [paging, setPaging] = useState({ search, limit: CLOSED_JOB_PAGE_SIZE });
  const limit = paging.search === search ? paging.limit : CLOSED_JOB_PAGE_SIZE;
  const query = useDatabaseQuery(
    ['jobs'],
    (database) => searchClosedJobs(database, search, limit),
    [search, limit],
  );

  const [page, setPage] = useState<ClosedJobPage | null>(null);
  if (query.status === 'ready' && query.data !== page) setPage(query.data);

  const { jobs, totalCount } = page ?? { jobs: [], totalCount: 0 };
  const hasMore = jobs.length < totalCount;
  return {
    status: query.status === 'loading' && page !== null ? 'ready' : query.status,
    jobs,
    totalCount,
    hasMore,
    loadMore() {
      if (hasMore && query.status === 'ready') {
        setPaging({ search, limit: limit + CLOSED_JOB_PAGE_SIZE });
      }
    },
    retry() {
      if (query.status === 'failed') query.retry();
    },
  };
}
