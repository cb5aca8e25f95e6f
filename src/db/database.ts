import { createTaskQueue } from '@/lib/taskQueue';
import type { StoredData } from '@/types/storedData';
import { dropOtherGenerations, openHead } from './head';
import { JOURNAL_SLOT, readJournal, writeEach, writeTogether, type Write } from './journal';
import { generationPrefix, HEAD_KEY, headText } from './keys';
import type { KeyValue } from './keyValue';
import { emptyData } from './layout';
import { letScreenDraw } from './letScreenDraw';
import { setAside } from './setAside';
import { fromSlots, isSameValue, nameOf, readSlot, toSlots, type Slots } from './slots';

/** Months of sessions read before the first screen. */
const RECENT_MONTHS = 2;
const SLOTS_PER_READ = 8;

export type OlderData = Pick<StoredData, 'sessions' | 'plans'>;

/** Stores the app's data, writing only what changed. Run each call inside `enqueue`. */
export class Database {
  private generation = 1;
  /** What storage holds, as far as it has been read. */
  private stored: Slots = new Map();
  private lastSaved = emptyData;
  private unread: string[] = [];
  /** Slots that storage may hold wrongly: after a failed write, a kill or damage. */
  private unsure = new Set<string>();
  /** Values from an unfinished journal, which outrank their keys. */
  private journaled = new Map<string, unknown>();
  private mayHaveJournal = false;
  readonly enqueue = createTaskQueue();

  constructor(readonly storage: KeyValue) {}

  private get prefix(): string {
    return generationPrefix(this.generation);
  }

  /** Reads what the first screen needs, which does not grow with history. `readOlder` brings the rest. */
  async open(): Promise<StoredData> {
    this.generation = await openHead(this.storage);
    const journal = await readJournal(this.storage, this.prefix);
    this.mayHaveJournal = journal !== null;
    this.journaled = new Map(journal);
    this.unsure = new Set(this.journaled.keys());

    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const slots = [...new Set([...keys.map((key) => key.slice(this.prefix.length)), ...this.unsure])]
      .filter((slot) => slot !== JOURNAL_SLOT)
      .sort();
    const olderMonths = slots.filter((slot) => nameOf(slot) === 'sessions').slice(0, -RECENT_MONTHS);
    const later = new Set([...olderMonths, ...slots.filter((slot) => nameOf(slot) === 'plans')]);
    const first = await this.read(slots.filter((slot) => !later.has(slot)));

    const active = fromSlots(first).enrollments.findLast(({ status }) => status === 'active');
    const activePlan = `plans/${active?.planId}`;
    this.stored = new Map([...first, ...(later.delete(activePlan) ? await this.read([activePlan]) : [])]);
    this.unread = [...later];
    this.lastSaved = fromSlots(this.stored);
    return this.lastSaved;
  }

  async readOlder(): Promise<OlderData> {
    const older: Slots = new Map();
    for (let start = 0; start < this.unread.length; start += SLOTS_PER_READ) {
      await letScreenDraw();
      const batch = await this.read(this.unread.slice(start, start + SLOTS_PER_READ));
      batch.forEach((value, slot) => older.set(slot, value));
    }
    this.stored = new Map([...this.stored, ...older]);
    this.unread = [];
    return fromSlots(older);
  }

  async save(data: StoredData): Promise<void> {
    if (this.unread.length > 0) throw new Error('Your history has not finished loading.');
    const unsureNames = new Set([...this.unsure].map(nameOf));
    const isTouched = (name: string): boolean =>
      unsureNames.has(name) || data[name as keyof StoredData] !== this.lastSaved[name as keyof StoredData];

    const next = toSlots(data, isTouched);
    const writes = [...new Set([...next.keys(), ...this.stored.keys(), ...this.unsure])]
      .filter((slot) => isTouched(nameOf(slot)))
      .filter((slot) => this.unsure.has(slot) || !isSameValue(next.get(slot), this.stored.get(slot)))
      .map((slot): Write => [slot, next.get(slot) ?? null]);

    for (const [slot] of writes) this.unsure.add(slot);
    // An older journal must be replaced, or the next launch would play it over these writes.
    this.mayHaveJournal ||= writes.length > 1;
    await (this.mayHaveJournal ? writeTogether : writeEach)(this.storage, this.prefix, writes);

    for (const [slot, value] of writes) {
      if (value === null) this.stored.delete(slot);
      else this.stored.set(slot, value);
    }
    this.settle(data);
  }

  /** Writes a new generation beside the old, then switches with one write. A failure changes nothing. */
  async replace(data: StoredData): Promise<void> {
    const slots = toSlots(data);
    const generation = this.generation + 1;
    await this.dropLeftovers();
    await writeEach(this.storage, generationPrefix(generation), [...slots]);
    await this.storage.setItem(HEAD_KEY, headText(generation));
    this.generation = generation;
    this.stored = slots;
    this.unread = [];
    this.settle(data);
  }

  dropLeftovers(): Promise<void> {
    return dropOtherGenerations(this.storage, this.generation);
  }

  private settle(data: StoredData): void {
    this.lastSaved = data;
    this.unsure.clear();
    this.journaled.clear();
    this.mayHaveJournal = false;
  }

  private async read(slots: readonly string[]): Promise<Slots> {
    const values: Slots = new Map();
    if (slots.length === 0) return values;
    for (const [key, storedText] of await this.storage.multiGet(slots.map((slot) => this.prefix + slot))) {
      const slot = key.slice(this.prefix.length);
      const pending = this.journaled.get(slot);
      const text = pending === undefined ? storedText : JSON.stringify(pending);
      if (text === null || pending === null) continue;
      const { value, isWhole } = readSlot(slot, text);
      if (!isWhole) {
        await setAside(this.storage, key, text);
        this.unsure.add(slot);
      }
      if (value !== undefined) values.set(slot, value);
    }
    return values;
  }
}
