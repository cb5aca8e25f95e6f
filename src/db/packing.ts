import { DATA_PREFIX, generationOf, RESERVE_KEY } from './keys';
import type { KeyValue, Writer } from './keyValue';

// A browser gives the app about 5 million characters. Where a second copy of the data does not fit,
// the pages of lists are deflated in place. Each reads the same before and after, so a kill is harmless.

const PACKED = 'deflate:';
const RESERVE_CHARACTERS = 4000;
const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|ENOSPC|no space|out of space/i;

export const isStorageFull = (error: unknown): boolean => STORAGE_FULL.test(String(error));

/** Pages and the journal are JSON lists. Single values stay plain, since they are small and often written. */
const isPackable = (key: string, text: string): boolean =>
  key.startsWith(DATA_PREFIX) && text.startsWith('[');

async function packed(text: string): Promise<string> {
  const { deflateSync, strFromU8, strToU8 } = await import('fflate/browser');
  const result = PACKED + btoa(strFromU8(deflateSync(strToU8(text)), true));
  return result.length < text.length ? result : text;
}

export const isPacked = (text: string): boolean => text.startsWith(PACKED);

/** A damaged value comes back as it is, to be set aside like any other. */
export async function unpacked(text: string): Promise<string> {
  const { inflateSync, strFromU8, strToU8 } = await import('fflate/browser');
  try {
    return strFromU8(inflateSync(strToU8(atob(text.slice(PACKED.length)), true)));
  } catch {
    return text;
  }
}

async function packValues(storage: KeyValue, keys: string[]): Promise<void> {
  for (const key of keys) {
    const text = await storage.getItem(key);
    if (text === null || !isPackable(key, text)) continue;
    const smaller = await packed(text);
    if (smaller !== text) await storage.setItem(key, smaller);
  }
}

/** Resolves to false if the value did not fit. */
export const trySet = (storage: Writer, key: string, text: string): Promise<boolean> =>
  storage.setItem(key, text).then(
    () => true,
    (error) => (isStorageFull(error) ? false : Promise.reject(error)),
  );

/** Holds room for a packed journal, so that deleting works even when nothing is left to pack. */
export async function reserveRoom(storage: KeyValue): Promise<void> {
  if ((await storage.getItem(RESERVE_KEY)) === null)
    await trySet(storage, RESERVE_KEY, ' '.repeat(RESERVE_CHARACTERS));
}

/** Tries in turn: packing each generation from the oldest, packing the value, and giving up the reserve. */
export const makingRoom = (storage: KeyValue): Writer => ({
  removeItem: (key) => storage.removeItem(key),
  async setItem(key, text) {
    if (await trySet(storage, key, text)) return;
    const keys = (await storage.getAllKeys()).filter((stored) => stored.startsWith(DATA_PREFIX));
    for (const generation of [...new Set(keys.map(generationOf))].sort((a, b) => a - b)) {
      await packValues(
        storage,
        keys.filter((stored) => generationOf(stored) === generation),
      );
      if (await trySet(storage, key, text)) return;
    }
    const smallest = isPackable(key, text) ? await packed(text) : text;
    if (await trySet(storage, key, smallest)) return;
    await storage.removeItem(RESERVE_KEY);
    await storage.setItem(key, smallest);
  },
});
