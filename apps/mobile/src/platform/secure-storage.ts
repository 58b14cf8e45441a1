/** The Keychain or Keystore. A key holds only letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  /** Resolves to null for an absent key. Rejects when the store is unreadable, as after a reboot. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
