import { useSession } from '../../session/hooks';
import { useNow } from '../../session/use-now';

/** Renders each minute like `useNow`, but never lags behind a placement that was just saved. */
export function useCurrentTimestamp(): string {
  useNow();
  return useSession().clock.getTimestamp();
}
