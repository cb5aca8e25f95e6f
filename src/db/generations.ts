import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { writeEach } from './journal';
import {
  DATA_PREFIX,
  FORMAT_SLOT,
  FORMAT_VERSION,
  generationOf,
  generationPrefix,
  HEAD_KEY,
  headText,
} from './keys';
import type { KeyValue } from './keyValue';
import { makingRoom, trySet } from './packing';
import type { DamagedValues } from './setAside';
import type { Slots } from './slots';

/** What must stay free beside a kept generation, for the training of the week that it is kept. */
const SPARE_CHARACTERS = 50_000;
/** No generation is numbered 0, so `dropLeftovers` removes this key if a kill leaves it behind. */
const SPARE_KEY = `${generationPrefix(0)}spare`;

const versionSchema = z.object({ version: z.int().min(1) });
const generationSchema = versionSchema.extend({ generation: z.int().min(1) });
export type Generation = z.infer<typeof generationSchema>;

/** When a restore happened, and the `fingerprintOf` the data that it brought. */
const restoreMarkSchema = z.object({ at: z.number(), fingerprint: z.number() });
export type RestoreMark = z.infer<typeof restoreMarkSchema>;

const keptSchema = generationSchema.extend(restoreMarkSchema.shape);
/** A generation that a restore replaced, kept so that the restore can be undone. */
export type Kept = z.infer<typeof keptSchema>;

const headSchema = generationSchema.extend({ kept: z.array(keptSchema).catch([]) });

export class NoRoomToKeepError extends Error {
  constructor() {
    super('There is no room to keep the present data.');
  }
}

function refuseNewer(version = 0): void {
  if (version > FORMAT_VERSION) {
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.');
  }
}

/** Each generation is a whole copy of the data. The head names the one in use, and those that are kept. */
export class Generations {
  current: Generation = { version: FORMAT_VERSION, generation: 1 };
  /** Oldest first. */
  kept: Kept[] = [];
  private isHeadStored = false;

  constructor(private readonly storage: KeyValue) {}

  async open(damaged: DamagedValues): Promise<void> {
    const text = await this.storage.getItem(HEAD_KEY);
    const stored = parseJson(text ?? '');
    refuseNewer(versionSchema.safeParse(stored).data?.version);
    const head = headSchema.safeParse(stored).data;
    if (!head && text !== null) await damaged.add(HEAD_KEY, text);
    const { kept, ...current } = head ?? { ...(await this.recoverCurrent()), kept: [] };
    this.current = current;
    this.kept = kept;
    this.isHeadStored = head !== undefined;
  }

  /** A fresh install, or a store that lost its head, gets one before its first save. */
  async storeHead(): Promise<void> {
    if (this.isHeadStored) return;
    const prefix = generationPrefix(this.current.generation);
    await writeEach(makingRoom(this.storage), prefix, [[FORMAT_SLOT, FORMAT_VERSION]]);
    await this.switchTo(this.current.generation, this.kept);
  }

  /** Writes a new generation beside the old, then switches with one write. A failure changes no data. */
  async add(slots: Slots, kept: Kept[]): Promise<void> {
    const writer = makingRoom(this.storage);
    const generation = this.current.generation + 1;
    await this.dropLeftovers();
    try {
      await writeEach(writer, generationPrefix(generation), [[FORMAT_SLOT, FORMAT_VERSION], ...slots]);
      if (kept.length > this.kept.length) {
        if (!(await trySet(writer, SPARE_KEY, ' '.repeat(SPARE_CHARACTERS)))) throw new NoRoomToKeepError();
        await this.storage.removeItem(SPARE_KEY);
      }
      await this.switchTo(generation, kept);
    } finally {
      // The outcome is settled. If this fails, the next launch does it.
      await Promise.allSettled([this.dropLeftovers()]);
    }
  }

  /** Erases the generations replaced before `time`, and whatever an interrupted change left behind. */
  async dropKeptBefore(time: number): Promise<void> {
    const kept = this.kept.filter(({ at }) => at >= time);
    if (kept.length < this.kept.length) await this.writeHead(this.current, kept);
    await this.dropLeftovers();
  }

  private async dropLeftovers(): Promise<void> {
    const wanted = new Set([this.current, ...this.kept].map(({ generation }) => generation));
    const stale = (await this.dataKeys()).filter((key) => !wanted.has(generationOf(key)));
    if (stale.length > 0) await this.storage.multiRemove(stale);
  }

  private switchTo(generation: number, kept: Kept[]): Promise<void> {
    return this.writeHead({ version: FORMAT_VERSION, generation }, kept);
  }

  private async writeHead(current: Generation, kept: Kept[]): Promise<void> {
    await makingRoom(this.storage).setItem(HEAD_KEY, headText(current.generation, current.version, kept));
    this.current = current;
    this.kept = kept;
    this.isHeadStored = true;
  }

  private async dataKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(DATA_PREFIX));
  }

  /** A profile is written last, so the newest generation with one is whole. If none has one, the oldest is. */
  private async recoverCurrent(): Promise<Generation> {
    const keys = new Set(await this.dataKeys());
    const found = [...new Set([...keys].map(generationOf))].filter((number) => number >= 1);
    if (found.length === 0) return { version: FORMAT_VERSION, generation: 1 };
    const whole = found.filter((number) => keys.has(`${generationPrefix(number)}profile`));
    const generation = whole.length > 0 ? Math.max(...whole) : Math.min(...found);
    const format = await this.storage.getItem(generationPrefix(generation) + FORMAT_SLOT);
    const version = format === null ? 1 : Number(format) || FORMAT_VERSION;
    refuseNewer(version);
    return { version, generation };
  }
}
