import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../../platform/permission';
import { useServices } from '../../platform/services-context';

/**
 * Calls `loadStatus`, which must be stable, on focus and when the user returns from Settings.
 * Returns null until it first resolves.
 */
export function usePermissionStatus(
  loadStatus: () => Promise<PermissionStatus>,
): PermissionStatus | null {
  const { appState } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useFocusEffect(
    useCallback(() => {
      const refreshStatus = (): void => void loadStatus().then(setStatus);
      refreshStatus();
      return appState.onResume(refreshStatus);
    }, [appState, loadStatus]),
  );
  return status;
}
