export interface BackgroundFetch {
  /**
   * Has the system run `task` about every 15 minutes while the process is alive. Call it once per
   * launch. Completion is reported to the system when `task` settles or its time runs out.
   * Resolves without effect when the user has turned background refresh off.
   */
  configure(task: () => Promise<void>): Promise<void>;
}
