import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Keychain, SecretName } from './types';

const keys: Record<SecretName, string> = {
  passcode: 'pullup.passcode',
  dropboxToken: 'dropbox.refreshToken',
};

// A notification button can start the app while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  read: (name) => getItemAsync(keys[name], options),
  write: (name, text) => setItemAsync(keys[name], text, options),
  remove: (name) => deleteItemAsync(keys[name], options),
};
