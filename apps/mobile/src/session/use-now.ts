import { useEffect, useState } from 'react';
import { useServices } from '../platform/services-context';
import { useSession } from './hooks';

const REFRESH_INTERVAL_MS = 60_000;

/** The server-corrected time for display, refreshed each minute, on resume and after a correction. */
export function useNow(): string {
  const { appState } = useServices();
  const { clock, sync } = useSession();
  const [now, setNow] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const refreshTimestamp = (): void => setNow(clock.getTimestamp());
    const intervalId = setInterval(refreshTimestamp, REFRESH_INTERVAL_MS);
    const removeResumeListener = appState.onResume(refreshTimestamp);
    const removeSyncListener = sync.addSyncListener(() =>
      setNow((shown) => {
        const differenceMs = Math.abs(clock.now().getTime() - Date.parse(shown));
        return differenceMs > REFRESH_INTERVAL_MS ? clock.getTimestamp() : shown;
      }),
    );
    return () => {
      clearInterval(intervalId);
      removeResumeListener();
      removeSyncListener();
    };
  }, [appState, clock, sync]);

  return now;
}
