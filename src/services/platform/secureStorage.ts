import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '../serviceTypes';

/** Requires no user authentication, so a locked phone can read the token to relay an action. */
export const secureStorage: SecureStorage = {
  getSecret: (key) => getItemAsync(key),
  setSecret: (key, secret) => setItemAsync(key, secret),
  deleteSecret: (key) => deleteItemAsync(key),
};
