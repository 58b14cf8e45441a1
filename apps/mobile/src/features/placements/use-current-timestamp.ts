import { useTimestampGetter } from '../../session/use-timestamp-getter';

/** Renders each minute like `useNow`, but never lags behind a placement that was just saved. */
export function useCurrentTimestamp(): string {
  const getTimestamp = useTimestampGetter();
  return getTimestamp();
}
