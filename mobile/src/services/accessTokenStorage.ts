import * as SecureStore from 'expo-secure-store';

export type AccessTokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

const STORAGE_KEY = 'access-token';
// By default iOS cannot read the item while the phone is locked, when background tasks run.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeAccessTokenStorage: AccessTokenStorage = {
  readToken: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(STORAGE_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
