import { keychain } from '../keychain';

export interface Tokens {
  /** It lasts four hours, and can be too long for the iOS keychain, so it is never stored. */
  access: string | null;
  readRefreshToken(): Promise<string | null>;
}

export const savedTokens: Tokens = { access: null, readRefreshToken: () => keychain.read('dropboxToken') };

export const hasSignIn = async (): Promise<boolean> => (await savedTokens.readRefreshToken()) !== null;

export const keepRefreshToken = (token: string): Promise<void> => keychain.write('dropboxToken', token);

export function forgetTokens(): Promise<void> {
  savedTokens.access = null;
  return keychain.remove('dropboxToken');
}

/** Forgets the tokens at once, and returns a copy in memory to revoke them with. */
export async function takeTokens(): Promise<Tokens> {
  const { access } = savedTokens;
  const refreshToken = await savedTokens.readRefreshToken().finally(forgetTokens);
  return { access, readRefreshToken: async () => refreshToken };
}
