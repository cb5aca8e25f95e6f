import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { JOURNAL_SLOT } from './keys';
import type { KeyValue, Writer } from './keyValue';
import { isPacked, unpacked } from './packing';
import type { DamagedValues } from './setAside';

/** Android writes a value of over 2 MB and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/** A slot and its new value. Null removes it. */
export type Write = [slot: string, value: unknown];

const journalSchema = z.array(z.tuple([z.string(), z.unknown()]));

function toStoredText(value: unknown): string {
  const text = JSON.stringify(value);
  if (text.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Error('One part of the data is over the storage limit of 1.9 MB.');
  }
  return text;
}

export async function writeEach(storage: Writer, prefix: string, writes: readonly Write[]): Promise<void> {
  for (const [slot, value] of writes) {
    if (value === null) await storage.removeItem(prefix + slot);
    else await storage.setItem(prefix + slot, toStoredText(value));
  }
}

/** Once the journal is stored, the next launch finishes whatever a kill interrupts. */
export async function writeTogether(
  storage: Writer,
  prefix: string,
  writes: readonly Write[],
): Promise<void> {
  await writeEach(storage, prefix, [[JOURNAL_SLOT, writes], ...writes, [JOURNAL_SLOT, null]]);
}

/** The writes of an unfinished journal, if there is one. */
export async function readJournal(
  storage: KeyValue,
  prefix: string,
  damaged: DamagedValues,
): Promise<Write[] | null> {
  const text = await storage.getItem(prefix + JOURNAL_SLOT);
  if (text === null) return null;
  const writes = journalSchema.safeParse(parseJson(isPacked(text) ? await unpacked(text) : text)).data;
  if (!writes) await damaged.add(prefix + JOURNAL_SLOT, text);
  return writes ?? [];
}
