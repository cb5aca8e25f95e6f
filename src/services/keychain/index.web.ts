import type { Keychain, SecretName } from './types';

/** A browser has no keychain, so the Dropbox token is kept only for as long as the tab. */
const places: Record<SecretName, { key: string; storage: () => Storage }> = {
  passcode: { key: 'pullup/passcode', storage: () => localStorage },
  dropboxToken: { key: 'dropbox.refreshToken', storage: () => sessionStorage },
};

export const keychain: Keychain = {
  read: async (name) => places[name].storage().getItem(places[name].key),
  write: async (name, text) => places[name].storage().setItem(places[name].key, text),
  remove: async (name) => places[name].storage().removeItem(places[name].key),
};
