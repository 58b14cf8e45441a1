import { getLatest } from '@drying/domain/time';
import { useCallback } from 'react';
import { useSession } from './hooks';
import { useNow } from './use-now';

/**
 * Returns a function that reads the clock, whereas `useNow` can precede a row that was just saved.
 * Its identity changes each minute, so a memo that depends on it follows the time.
 */
export function useTimestampGetter(): () => string {
  const { clock } = useSession();
  const refreshedAt = useNow();
  return useCallback(
    () => getLatest([refreshedAt, clock.getTimestamp()]) ?? refreshedAt,
    [clock, refreshedAt],
  );
}
