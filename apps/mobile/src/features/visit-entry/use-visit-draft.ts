import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../api/error-message';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { hasTypedValue } from './visit-draft';
import { loadStoredDraft, storeDraft } from './visit-entry-repository';
import type { VisitEntryStore } from './visit-entry-store';

/** Checked when the screen gains focus, so that typing in the visit does not render it. */
export function useHasVisitDraft(jobId: string): boolean {
  const session = useSession();
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      loadStoredDraft(session, jobId).then(
        (draft) => setHasDraft(draft !== null),
        () => setHasDraft(false),
      );
    }, [session, jobId]),
  );
  return hasDraft;
}

/**
 * Stores the draft after every change. A draft without a typed value is not kept, so that opening
 * the screen and leaving it does not date the next visit. Returns a function that runs a final
 * write, such as the save, after which no change stores the draft again.
 */
export function useDraftPersistence(
  store: VisitEntryStore,
  jobId: string,
): (writeFinalState: () => Promise<void>) => Promise<void> {
  const session = useSession();
  const isFinished = useRef(false);

  useEffect(() => {
    let storedDraft = store.getState().draft;
    return store.subscribe(() => {
      const { draft } = store.getState();
      if (draft === storedDraft || isFinished.current) return;
      storedDraft = draft;
      storeDraft(session, jobId, hasTypedValue(draft) ? draft : null).catch((error: unknown) =>
        showToast('danger', 'The draft was not stored', getErrorMessage(error)),
      );
    });
  }, [store, session, jobId]);

  return async (writeFinalState) => {
    isFinished.current = true;
    try {
      await writeFinalState();
    } catch (error) {
      isFinished.current = false;
      throw error;
    }
  };
}
