import { SET_ASIDE_PREFIX } from './keys';
import type { KeyValue } from './keyValue';
import { makingRoom } from './packing';

const setAsideKeys = async (storage: KeyValue): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(SET_ASIDE_PREFIX));

/** Copies of values that cannot be read. Nothing but Reset all data removes one. */
export class DamagedValues {
  /** Values that storage had no room to copy. Their keys must not be written until they are copied. */
  private uncopied = new Map<string, string>();

  constructor(private readonly storage: KeyValue) {}

  /** Never rejects, so that a full store still opens. */
  async add(key: string, text: string): Promise<void> {
    this.uncopied.set(key, text);
    await Promise.allSettled([this.copyAll()]);
  }

  async copyAll(): Promise<void> {
    for (const [key, text] of this.uncopied) {
      const copies = await setAsideKeys(this.storage);
      const earlier = await this.readCopies(copies.filter((copy) => copy.endsWith(`/${key}`)));
      if (!earlier.some(([, copied]) => copied === text)) {
        await makingRoom(this.storage).setItem(`${SET_ASIDE_PREFIX}${copies.length}/${key}`, text);
      }
      this.uncopied.delete(key);
    }
  }

  /** Rejects if any of these keys holds a damaged value that cannot be copied first. */
  async clearWayFor(keys: readonly string[]): Promise<void> {
    if (keys.some((key) => this.isUncopied(key))) await this.copyAll();
  }

  isUncopied(key: string): boolean {
    return this.uncopied.has(key);
  }

  async count(): Promise<number> {
    return (await setAsideKeys(this.storage)).length + this.uncopied.size;
  }

  async toJson(): Promise<string> {
    const copies = await this.readCopies(await setAsideKeys(this.storage));
    return JSON.stringify(Object.fromEntries([...copies, ...this.uncopied]), null, 2);
  }

  async clear(): Promise<void> {
    this.uncopied.clear();
    for (const key of await setAsideKeys(this.storage)) await this.storage.removeItem(key);
  }

  private async readCopies(keys: string[]): ReturnType<KeyValue['multiGet']> {
    return keys.length > 0 ? this.storage.multiGet(keys) : [];
  }
}
