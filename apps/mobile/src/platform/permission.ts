/** "undetermined" means that a request shows the system prompt; "denied" needs Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  /** Never prompts. */
  get(): Promise<PermissionStatus>;
  /** Prompts where the system allows it. Resolves to "granted" or "denied". */
  request(): Promise<PermissionStatus>;
}
