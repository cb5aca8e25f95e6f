import { createTaskQueue } from '@/lib/taskQueue';
import type { StoredData } from '@/types/storedData';
import { GenerationReader } from './generation';
import { dropOtherGenerations, readHead, recoverHead, type Head } from './head';
import { writeEach, writeTogether, type Write } from './journal';
import { FORMAT_SLOT, FORMAT_VERSION, generationPrefix, HEAD_KEY, headText } from './keys';
import type { KeyValue } from './keyValue';
import { emptyData } from './layout';
import { letScreenDraw } from './letScreenDraw';
import { DamagedValues } from './setAside';
import { fromSlots, isSameValue, nameOf, toSlots, type Slots } from './slots';

/** Months of sessions read before the first screen. */
const RECENT_MONTHS = 2;
const SLOTS_PER_READ = 8;

export type OlderData = Pick<StoredData, 'sessions' | 'plans'>;

/** Stores the app's data, writing only what changed. Run each call inside `enqueue`. */
export class Database {
  private head: Head = { version: FORMAT_VERSION, generation: 1 };
  private isHeadStored = false;
  /** What storage holds, as far as it has been read. */
  private stored: Slots = new Map();
  private lastSaved = emptyData;
  private unread: { reader: GenerationReader; slots: string[] } | null = null;
  /** Slots that storage may hold wrongly: after a failed write, a kill or damage. */
  private unsure = new Set<string>();
  private mayHaveJournal = false;
  readonly damaged: DamagedValues;
  readonly enqueue = createTaskQueue();

  constructor(readonly storage: KeyValue) {
    this.damaged = new DamagedValues(storage);
  }

  /** The data was migrated in memory, and the next save stores it in the present format. */
  get isOutdated(): boolean {
    return this.head.version < FORMAT_VERSION;
  }

  /** Reads what the first screen needs, which does not grow with history. `readOlder` brings the rest. */
  async open(): Promise<StoredData> {
    const head = await readHead(this.storage, this.damaged);
    this.isHeadStored = head !== null;
    this.head = head ?? (await recoverHead(this.storage));
    if (this.isOutdated) return this.readWhole(this.head);

    const reader = await GenerationReader.open(this.storage, this.head.generation, this.damaged);
    const slots = await reader.listSlots();
    const olderMonths = slots.filter((slot) => nameOf(slot) === 'sessions').slice(0, -RECENT_MONTHS);
    const later = new Set([...olderMonths, ...slots.filter((slot) => nameOf(slot) === 'plans')]);
    const first = await reader.read(slots.filter((slot) => !later.has(slot)));

    const active = fromSlots(first).enrollments.findLast(({ status }) => status === 'active');
    const activePlan = `plans/${active?.planId}`;
    this.stored = new Map([...first, ...(later.delete(activePlan) ? await reader.read([activePlan]) : [])]);
    this.unread = later.size > 0 ? { reader, slots: [...later] } : null;
    this.unsure = reader.unsure;
    this.mayHaveJournal = reader.hasJournal;
    this.lastSaved = fromSlots(this.stored);
    return this.lastSaved;
  }

  async readOlder(): Promise<OlderData> {
    const older: Slots = new Map();
    if (this.unread) {
      const { reader, slots } = this.unread;
      for (let start = 0; start < slots.length; start += SLOTS_PER_READ) {
        await letScreenDraw();
        const batch = await reader.read(slots.slice(start, start + SLOTS_PER_READ));
        batch.forEach((value, slot) => older.set(slot, value));
      }
    }
    this.stored = new Map([...this.stored, ...older]);
    this.unread = null;
    return fromSlots(older);
  }

  async save(data: StoredData): Promise<void> {
    if (this.unread) throw new Error('Your history has not finished loading.');
    if (this.isOutdated) return this.replace(data);
    const prefix = generationPrefix(this.head.generation);
    await this.damaged.copyAll();
    if (!this.isHeadStored) {
      await writeEach(this.storage, prefix, [[FORMAT_SLOT, FORMAT_VERSION]]);
      await this.switchTo(this.head.generation);
    }

    const writes = this.changesIn(data);
    for (const [slot] of writes) this.unsure.add(slot);
    // An older journal must be replaced, or the next launch would play it over these writes.
    this.mayHaveJournal ||= writes.length > 1;
    await (this.mayHaveJournal ? writeTogether : writeEach)(this.storage, prefix, writes);

    for (const [slot, value] of writes) {
      if (value === null) this.stored.delete(slot);
      else this.stored.set(slot, value);
    }
    this.settle(data);
  }

  /** Writes a new generation beside the old, then switches with one write. A failure changes nothing. */
  async replace(data: StoredData): Promise<void> {
    const slots = toSlots(data);
    const generation = this.head.generation + 1;
    await this.dropLeftovers();
    try {
      await this.damaged.copyAll();
      await writeEach(this.storage, generationPrefix(generation), [[FORMAT_SLOT, FORMAT_VERSION], ...slots]);
      await this.switchTo(generation);
    } finally {
      // The outcome is settled. If this fails, the next launch does it.
      await Promise.allSettled([this.dropLeftovers()]);
    }
    this.stored = slots;
    this.unread = null;
    this.settle(data);
  }

  dropLeftovers(): Promise<void> {
    return dropOtherGenerations(this.storage, this.head.generation);
  }

  /** A migration may look across parts, so it needs all of them at once. */
  private async readWhole({ generation, version }: Head): Promise<StoredData> {
    const { migrateSlots } = await import('./migrations');
    const reader = await GenerationReader.open(this.storage, generation, this.damaged);
    return fromSlots(await reader.read(await reader.listSlots(), (slots) => migrateSlots(slots, version)));
  }

  private changesIn(data: StoredData): Write[] {
    const unsureNames = new Set([...this.unsure].map(nameOf));
    const isTouched = (name: string): boolean =>
      unsureNames.has(name) || data[name as keyof StoredData] !== this.lastSaved[name as keyof StoredData];
    const next = toSlots(data, isTouched);
    return [...new Set([...next.keys(), ...this.stored.keys(), ...this.unsure])]
      .filter((slot) => isTouched(nameOf(slot)))
      .filter((slot) => this.unsure.has(slot) || !isSameValue(next.get(slot), this.stored.get(slot)))
      .map((slot): Write => [slot, next.get(slot) ?? null]);
  }

  private async switchTo(generation: number): Promise<void> {
    await this.storage.setItem(HEAD_KEY, headText(generation));
    this.head = { version: FORMAT_VERSION, generation };
    this.isHeadStored = true;
  }

  private settle(data: StoredData): void {
    this.lastSaved = data;
    this.unsure.clear();
    this.mayHaveJournal = false;
  }
}
