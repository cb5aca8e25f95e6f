import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

export const newSalt = (): string => getRandomValues(new Uint32Array(4)).join('-');

/** One round: no amount of stretching protects 10,000 codes, so the keychain and the lockout must. */
export const hashPasscode = (passcode: string, salt: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${passcode}`);
