import type { Author } from '../database/transaction';
import type { SecureStorage } from '../platform/secure-storage';

export interface Credentials extends Author {
  token: string;
}

const CREDENTIALS_KEY = 'session';

/** Returns null when no user is signed in. Rejects when the store cannot be read. */
export async function loadCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const json = await storage.getItem(CREDENTIALS_KEY);
  return json === null ? null : JSON.parse(json);
}

export function storeCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(CREDENTIALS_KEY);
}
