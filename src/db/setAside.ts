import { SET_ASIDE_PREFIX } from './keys';
import type { KeyValue } from './keyValue';

const setAsideKeys = async (storage: KeyValue): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_PREFIX));

/** Keeps a copy of a value that cannot be read. Nothing but Reset all data removes it. */
export async function setAside(storage: KeyValue, key: string, text: string): Promise<void> {
  const { length } = await setAsideKeys(storage);
  await storage.setItem(`${SET_ASIDE_PREFIX}${length}/${key}`, text);
}

export const countSetAside = async (storage: KeyValue): Promise<number> =>
  (await setAsideKeys(storage)).length;

export const readSetAside = async (storage: KeyValue): Promise<string> =>
  JSON.stringify(Object.fromEntries(await storage.multiGet(await setAsideKeys(storage))), null, 2);

export async function clearSetAside(storage: KeyValue): Promise<void> {
  for (const key of await setAsideKeys(storage)) await storage.removeItem(key);
}
