import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStorage } from './deviceServices';

const TOKEN_KEY = 'tuppence.sessionToken';

// iOS can launch the app while the phone is locked, when the default class is unreadable.
// This class also keeps the token out of a backup that is restored to another phone.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
