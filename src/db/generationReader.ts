import { parseJson } from '@/lib/json';
import { readJournal } from './journal';
import { FORMAT_SLOT, generationPrefix, JOURNAL_SLOT } from './keys';
import type { KeyValue } from './keyValue';
import { isPacked, unpacked } from './packing';
import type { DamagedValues } from './setAside';
import { validateSlot, type Slots } from './slots';

/** Reads one generation of the data, as an unfinished journal would have left it. */
export class GenerationReader {
  /** Slots that storage holds wrongly, through a kill or damage. */
  readonly unsure: Set<string>;

  private constructor(
    private readonly storage: KeyValue,
    private readonly prefix: string,
    private readonly damaged: DamagedValues,
    private readonly journal: Map<string, unknown> | null,
  ) {
    this.unsure = new Set(journal?.keys());
  }

  static async open(
    storage: KeyValue,
    generation: number,
    damaged: DamagedValues,
  ): Promise<GenerationReader> {
    const prefix = generationPrefix(generation);
    const journal = await readJournal(storage, prefix, damaged);
    return new GenerationReader(storage, prefix, damaged, journal && new Map(journal));
  }

  get hasJournal(): boolean {
    return this.journal !== null;
  }

  async listSlots(): Promise<string[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    return [...new Set([...keys.map((key) => key.slice(this.prefix.length)), ...this.unsure])]
      .filter((slot) => slot !== JOURNAL_SLOT && slot !== FORMAT_SLOT)
      .sort();
  }

  /** The valid values, after `convert`. A value with any bad record is set aside as it was stored. */
  async read(slots: readonly string[], convert = (parsed: Slots): Slots => parsed): Promise<Slots> {
    const texts = await this.readTexts(slots);
    const parsed = convert(new Map([...texts].map(([slot, text]) => [slot, parseJson(text)])));
    const values: Slots = new Map();
    for (const [slot, text] of texts) {
      const { value, isWhole } = validateSlot(slot, parsed.get(slot));
      if (!isWhole) {
        await this.damaged.add(this.prefix + slot, text);
        this.unsure.add(slot);
      }
      if (value !== undefined) values.set(slot, value);
    }
    return values;
  }

  private async readTexts(slots: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    if (slots.length === 0) return texts;
    for (const [key, storedText] of await this.storage.multiGet(slots.map((slot) => this.prefix + slot))) {
      const slot = key.slice(this.prefix.length);
      const pending = this.journal?.get(slot);
      const text = pending === undefined ? storedText : JSON.stringify(pending);
      if (text !== null && pending !== null) texts.set(slot, isPacked(text) ? await unpacked(text) : text);
    }
    return texts;
  }
}
