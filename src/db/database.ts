import { createTaskQueue } from '@/lib/taskQueue';
import { activeEnrollmentIn } from '@/training/enrollments';
import type { StoredData } from '@/types/storedData';
import { GenerationReader } from './generationReader';
import { Generations, type Generation, type Kept } from './generations';
import { writeEach, writeTogether, type Write } from './journal';
import { FORMAT_VERSION, generationPrefix, HEAD_KEY, JOURNAL_SLOT } from './keys';
import type { KeyValue } from './keyValue';
import { emptyData } from './layout';
import { letScreenDraw } from './letScreenDraw';
import { makingRoom } from './packing';
import { DamagedValues } from './setAside';
import { fromSlots, isSameValue, losesRecord, nameOf, toSlots, type Slots } from './slots';

/** Months of sessions read before the first screen. */
const RECENT_MONTHS = 2;
const SLOTS_PER_READ = 8;

export type OlderData = Pick<StoredData, 'sessions' | 'plans'>;

/** Stores the app's data, writing only what changed. Run each call inside `enqueue`. */
export class Database {
  /** What storage holds, as far as it has been read. */
  private stored: Slots = new Map();
  private lastSaved = emptyData;
  private unread: { reader: GenerationReader; slots: string[] } | null = null;
  /** Slots that storage may hold wrongly: after a failed write, a kill or damage. */
  private unsure = new Set<string>();
  private mayHaveJournal = false;
  readonly generations: Generations;
  readonly damaged: DamagedValues;
  readonly enqueue = createTaskQueue();

  constructor(readonly storage: KeyValue) {
    this.generations = new Generations(storage);
    this.damaged = new DamagedValues(storage);
  }

  /** The data was migrated in memory, and the next save stores it in the present format. */
  get isOutdated(): boolean {
    return this.generations.current.version < FORMAT_VERSION;
  }

  /** Reads what the first screen needs, which does not grow with history. `readOlder` brings the rest. */
  async open(): Promise<StoredData> {
    await this.generations.open(this.damaged);
    const { current } = this.generations;
    if (this.isOutdated) return this.readWhole(current);

    const reader = await GenerationReader.open(this.storage, current.generation, this.damaged);
    const slots = await reader.listSlots();
    const olderMonths = slots.filter((slot) => nameOf(slot) === 'sessions').slice(0, -RECENT_MONTHS);
    const later = new Set([...olderMonths, ...slots.filter((slot) => nameOf(slot) === 'plans')]);
    const first = await reader.read(slots.filter((slot) => !later.has(slot)));

    const active = activeEnrollmentIn(fromSlots(first).enrollments);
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

  /** A generation in the present format. `only` names the one part to read, where no migration needs more. */
  async readWhole({ generation, version }: Generation, only?: keyof StoredData): Promise<StoredData> {
    const reader = await GenerationReader.open(this.storage, generation, this.damaged);
    const slots = await reader.listSlots();
    if (version === FORMAT_VERSION) {
      return fromSlots(await reader.read(slots.filter((slot) => !only || nameOf(slot) === only)));
    }
    const { migrateSlots } = await import('./migrations');
    return fromSlots(await reader.read(slots, (parsed) => migrateSlots(parsed, version)));
  }

  async save(data: StoredData): Promise<void> {
    if (this.unread) throw new Error('Your history has not finished loading.');
    if (this.isOutdated) return this.replace(data);
    const prefix = generationPrefix(this.generations.current.generation);
    // A damaged value with no room for its copy is left in place, for as long as no change needs its key.
    const writes = this.changesIn(data).filter(
      ([slot, value]) =>
        !this.damaged.isUncopied(prefix + slot) || !isSameValue(value ?? undefined, this.stored.get(slot)),
    );
    await this.damaged.clearWayFor([
      HEAD_KEY,
      prefix + JOURNAL_SLOT,
      ...writes.map(([slot]) => prefix + slot),
    ]);
    await this.generations.storeHead();

    // Deleting is how a full store is freed, so it must not fail for want of room for its journal.
    const isDeleting = writes.some(([slot, value]) => losesRecord(this.stored.get(slot), value));
    const writer = isDeleting ? makingRoom(this.storage) : this.storage;
    for (const [slot] of writes) this.unsure.add(slot);
    // An older journal must be replaced, or the next launch would play it over these writes.
    this.mayHaveJournal ||= writes.length > 1;
    await (this.mayHaveJournal ? writeTogether : writeEach)(writer, prefix, writes);

    for (const [slot, value] of writes) {
      if (value === null) this.stored.delete(slot);
      else this.stored.set(slot, value);
    }
    this.settle(data);
  }

  /** Swaps all the data in one write, and erases every generation but those in `kept`. */
  async replace(data: StoredData, kept: Kept[] = this.generations.kept): Promise<void> {
    const slots = toSlots(data);
    await this.damaged.copyAll();
    await this.generations.add(slots, kept);
    this.stored = slots;
    this.unread = null;
    this.settle(data);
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

  private settle(data: StoredData): void {
    this.lastSaved = data;
    this.unsure.clear();
    this.mayHaveJournal = false;
  }
}
