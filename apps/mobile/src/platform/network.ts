export interface Network {
  /**
   * Calls `listener` when the device gains or changes a connection. This is a trigger, never a
   * gate: the system can report "offline" while requests succeed. Returns the unsubscribe function.
   */
  onReconnect(listener: () => void): () => void;
}
