// A browser has no keychain, so tokens last only as long as the tab.

export const readSecret = async (key: string): Promise<string | null> => sessionStorage.getItem(key);

export const writeSecret = async (key: string, value: string | null): Promise<void> =>
  value === null ? sessionStorage.removeItem(key) : sessionStorage.setItem(key, value);
