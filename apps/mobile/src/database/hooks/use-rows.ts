import type { Row } from '@drying/protocol/tables';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../../session/session-context';
import type { MemoryStore, MemoryTableName } from '../memory-store';

function useTableValue<Value>(
  table: MemoryTableName,
  select: (store: MemoryStore) => Value,
): Value {
  const { store } = useSession().database;
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(table, listener),
    [store, table],
  );
  return useSyncExternalStore(subscribe, () => select(store));
}

/** Returns the rows of `table` that are held in memory, in `created_at` order. */
export function useRows<Name extends MemoryTableName>(table: Name): Row<Name>[] {
  return useTableValue(table, (store) => store.getRows(table));
}

/** Returns undefined for a row that is not held in memory, such as a closed job. */
export function useRow<Name extends MemoryTableName>(
  table: Name,
  id: string | null | undefined,
): Row<Name> | undefined {
  return useTableValue(table, (store) => (id ? store.getRow(table, id) : undefined));
}
