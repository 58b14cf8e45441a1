import type { PermissionResponse } from 'expo';
import type { Permission } from '../permission';

interface ExpoPermissionMethods {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

export function createExpoPermission(methods: ExpoPermissionMethods): Permission {
  return {
    async get() {
      // Android reports "denied" even while it would still prompt, so `canAskAgain` decides.
      const { granted, canAskAgain } = await methods.get();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async request() {
      const { granted } = await methods.request();
      return granted ? 'granted' : 'denied';
    },
  };
}
