import { useEffect, useState } from 'react';
import { useServices } from '../platform/services-context';
import { useSession } from './hooks';

const REFRESH_INTERVAL_MS = 60_000;

/** The server-corrected time for display, refreshed each minute and when the app resumes. */
export function useNow(): string {
  const { appState } = useServices();
  const { clock } = useSession();
  const [now, setNow] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const refresh = (): void => setNow(clock.getTimestamp());
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    const removeResumeListener = appState.onResume(refresh);
    return () => {
      clearInterval(intervalId);
      removeResumeListener();
    };
  }, [appState, clock]);

  return now;
}
