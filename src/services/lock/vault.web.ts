const KEY = 'pullup/passcode';

/** A browser has no keychain. */
export const vault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (text: string): Promise<void> => localStorage.setItem(KEY, text),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
