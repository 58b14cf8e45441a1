import { formatCount, formatList } from '@drying/domain/formatting';
import { useSyncStatus } from '../../database/hooks/use-sync-status';
import { useWaitingPhotoCount } from '../photos/use-waiting-photos';

/** "3 saves and 1 photo". Null when both counts are 0. */
export function describeWork(saveCount: number, photoCount: number): string | null {
  const parts = [
    ...(saveCount > 0 ? [formatCount(saveCount, 'save')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ];
  return parts.length > 0 ? formatList(parts) : null;
}

/** Says what exists only on this phone. Null when everything is uploaded. */
export function useUnsyncedWork(): string | null {
  const { pendingCount, issueCount } = useSyncStatus();
  return describeWork(pendingCount + issueCount, useWaitingPhotoCount());
}
