import { parseJson } from '@/lib/json';
import { secretSchema, type Secret } from '@/types/security';
import { vault } from './vault';

/** Null means that there is none. One that cannot be read rejects. */
export async function readSecret(): Promise<Secret | null> {
  const text = await vault.read();
  if (text === null) return null;
  const secret = secretSchema.safeParse(parseJson(text)).data;
  if (!secret) throw new Error('Its stored value is damaged.');
  return secret;
}

/** One value, so that no kill parts a hash from its salt. */
export const writeSecret = (secret: Secret): Promise<void> => vault.write(JSON.stringify(secret));

export const deleteSecret = vault.clear;
