import { parseJson } from '@/lib/json';
import { secretSchema, type Secret } from '@/types/security';
import { keychain } from '../keychain';

/** Null means that there is none. One that cannot be read rejects. */
export async function readSecret(): Promise<Secret | null> {
  const text = await keychain.read('passcode');
  if (text === null) return null;
  const secret = secretSchema.safeParse(parseJson(text)).data;
  if (!secret) throw new Error('Its stored value is damaged.');
  return secret;
}

/** One value, so that a kill cannot leave a new hash with the old salt. */
export const writeSecret = (secret: Secret): Promise<void> =>
  keychain.write('passcode', JSON.stringify(secret));

export const deleteSecret = (): Promise<void> => keychain.remove('passcode');
