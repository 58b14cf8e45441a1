import { useEffect, useMemo, useState, type DependencyList } from 'react';
import { useSession } from '../../session/session-context';
import type { Database } from '../database';
import type { ObservedTable } from '../transaction';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

const LOADING = { status: 'loading' } as const;

/**
 * Runs `load`, which must only read, and runs it again when one of `tables` changes. A change of
 * `dependencies` returns to `loading`, so that one query's data is never shown for another.
 */
export function useDatabaseQuery<Data>(
  tables: readonly ObservedTable[],
  load: (database: Database) => Promise<Data>,
  dependencies: DependencyList,
): QueryState<Data> {
  const { database } = useSession();
  const query = useMemo(
    () => ({ database, tables, load }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `load` reads
    [database, tables.join(), ...dependencies],
  );
  const [result, setResult] = useState<{ query: object; state: QueryState<Data> } | null>(null);

  useEffect(() => {
    let latestRunId = 0;

    async function loadState(): Promise<QueryState<Data>> {
      try {
        return { status: 'ready', data: await query.load(query.database) };
      } catch (error) {
        return { status: 'failed', error, retry: () => void runQuery() };
      }
    }

    async function runQuery(): Promise<void> {
      const runId = ++latestRunId;
      const state = await loadState();
      if (runId === latestRunId) setResult({ query, state });
    }

    void runQuery();
    const removeLiveQuery = query.database.addLiveQuery(async (change) => {
      if (query.tables.some((table) => change.tables.has(table))) await runQuery();
    });
    return () => {
      latestRunId += 1;
      removeLiveQuery();
    };
  }, [query]);

  return result?.query === query ? result.state : LOADING;
}
