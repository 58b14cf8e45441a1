/** Each `on` method returns its unsubscribe function. */
export interface AppState {
  isInForeground(): boolean;
  /** The app returned from the background. An iOS alert or Control Center does not count. */
  onResume(listener: () => void): () => void;
  onBackground(listener: () => void): () => void;
}
