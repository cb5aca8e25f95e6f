import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'pullup.passcode';

// A notification button can start the app while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (): Promise<string | null> => getItemAsync(KEY, options),
  write: (text: string): Promise<void> => setItemAsync(KEY, text, options),
  clear: (): Promise<void> => deleteItemAsync(KEY, options),
};
