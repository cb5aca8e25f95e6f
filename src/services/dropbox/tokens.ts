import { readSecret, writeSecret } from './tokenStore';

const REFRESH_KEY = 'dropbox.refreshToken';

/** It lasts four hours, and can be too long for the iOS keychain, so it is never stored. */
let accessToken: string | null = null;

export const heldAccessToken = (): string | null => accessToken;

export const holdAccessToken = (token: string): void => void (accessToken = token);

export const readRefreshToken = (): Promise<string | null> => readSecret(REFRESH_KEY);

export const keepRefreshToken = (token: string): Promise<void> => writeSecret(REFRESH_KEY, token);

export function forgetTokens(): Promise<void> {
  accessToken = null;
  return writeSecret(REFRESH_KEY, null);
}
