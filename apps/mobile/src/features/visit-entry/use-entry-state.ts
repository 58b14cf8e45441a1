import { useSyncExternalStore } from 'react';
import type { VisitEntryState, VisitEntryStore } from './visit-entry-store';

/** Renders again only when the selected value changes identity. */
export function useEntryState<Selected>(
  store: VisitEntryStore,
  select: (state: VisitEntryState) => Selected,
): Selected {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
