import type { Permission, PermissionStatus } from '@drying/mobile/src/platform/permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** What the user chooses in the system prompt. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
}

/** Starts undetermined, as after an install, and prompts only in that state. */
export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    get: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
