// Real hashes and random bytes, from Node.
import { createHash, randomBytes, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = {
  SHA1: 'SHA-1',
  SHA256: 'SHA-256',
  SHA384: 'SHA-384',
  SHA512: 'SHA-512',
};
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' } as const;

const hashOf = (algorithm, data) => createHash(algorithm.replace('-', '')).update(data);

export async function digestStringAsync(algorithm, text, { encoding = 'hex' as 'hex' | 'base64' } = {}) {
  if (typeof text !== 'string') throw new TypeError('expo-crypto: Invalid data provided. Expected a string.');
  return hashOf(algorithm, text).digest(encoding);
}

export const digest = async (algorithm, data) =>
  Uint8Array.from(hashOf(algorithm, ArrayBuffer.isView(data) ? data : new Uint8Array(data)).digest()).buffer;

export const getRandomBytes = (count) => Uint8Array.from(randomBytes(count));
export const getRandomBytesAsync = async (count) => getRandomBytes(count);
export const getRandomValues = (array) => randomFillSync(array);
