/** AsyncStorage in memory. Like iOS and the browser, it writes one key at a time. */
export class MemoryStorage {
  values: Map<string, string>;
  /** Every write and removal that went through, in order. */
  log: { key: string; bytes: number }[] = [];
  /** After this many more writes, all fail: a kill, or a full disk. */
  writesLeft = Infinity;
  failReads = false;
  /** A browser's quota: the characters in all keys and values. A write that shrinks a value always fits. */
  capacity = Infinity;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  reset(entries: Iterable<[string, string]> = []) {
    Object.assign(this, {
      values: new Map(entries),
      log: [],
      writesLeft: Infinity,
      failReads: false,
      capacity: Infinity,
    });
  }

  get used() {
    return [...this.values].reduce((total, [key, value]) => total + key.length + value.length, 0);
  }

  private write(key: string, value: string | null) {
    if (this.writesLeft <= 0) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    const growth = (value?.length ?? -Infinity) - (this.values.get(key)?.length ?? -key.length);
    if (growth > 0 && this.capacity < Infinity && this.used + growth > this.capacity) {
      throw new Error('QuotaExceededError: Setting the value exceeded the quota.');
    }
    this.writesLeft -= 1;
    this.log.push({ key, bytes: Buffer.byteLength(value ?? '') });
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }

  private read(key: string) {
    const value = this.values.get(key) ?? null;
    if (this.failReads) throw new Error('disk I/O error');
    if (value && value.length > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.read(key);
  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.read(key)]);
  setItem = async (key: string, value: string) => this.write(key, value);
  removeItem = async (key: string) => this.write(key, null);
  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.write(key, null));
}
