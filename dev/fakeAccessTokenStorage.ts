import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AccessTokenStorage } from '@/services/accessTokenStorage';

const STORAGE_KEY = 'fake-keychain';

export const fakeAccessTokenStorage: AccessTokenStorage = {
  readToken: () => AsyncStorage.getItem(STORAGE_KEY),
  writeToken: (token) => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
