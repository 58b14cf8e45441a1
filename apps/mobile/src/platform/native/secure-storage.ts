import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../secure-storage';

export function createNativeSecureStorage(): SecureStorage {
  // Background sync reads the token while the phone is locked, which the iOS default forbids.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
