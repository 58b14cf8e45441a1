import { formatCount } from '@drying/domain/formatting';
import { useSyncStatus } from '../../database/hooks/use-sync-status';

/** Says what exists only on this phone, such as "3 saves". Null when everything is uploaded. */
export function useUnsyncedWork(): string | null {
  const { pendingCount, issueCount } = useSyncStatus();
  const saveCount = pendingCount + issueCount;
  return saveCount > 0 ? formatCount(saveCount, 'save') : null;
}
