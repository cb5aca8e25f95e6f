import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { DATA_PREFIX, FORMAT_SLOT, FORMAT_VERSION, generationOf, generationPrefix, HEAD_KEY } from './keys';
import type { KeyValue } from './keyValue';
import type { DamagedValues } from './setAside';

const versionSchema = z.object({ version: z.int().min(1) });
const headSchema = versionSchema.extend({ generation: z.int().min(1) });
export type Head = z.infer<typeof headSchema>;

const dataKeys = async (storage: KeyValue): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(DATA_PREFIX));

/** Removes what an interrupted or finished restore left behind. */
export async function dropOtherGenerations(storage: KeyValue, generation: number): Promise<void> {
  const stale = (await dataKeys(storage)).filter((key) => generationOf(key) !== generation);
  if (stale.length > 0) await storage.multiRemove(stale);
}

function refuseNewer(version = 0): void {
  if (version > FORMAT_VERSION) {
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.');
  }
}

/** Null for a fresh install, and for a head that is lost or damaged. */
export async function readHead(storage: KeyValue, damaged: DamagedValues): Promise<Head | null> {
  const text = await storage.getItem(HEAD_KEY);
  if (text === null) return null;
  const stored = parseJson(text);
  refuseNewer(versionSchema.safeParse(stored).data?.version);
  const head = headSchema.safeParse(stored).data;
  if (!head) await damaged.add(HEAD_KEY, text);
  return head ?? null;
}

/** A profile is written last, so the newest generation with one is whole. With none, the oldest is. */
export async function recoverHead(storage: KeyValue): Promise<Head> {
  const keys = (await dataKeys(storage)).filter((key) => generationOf(key) >= 1);
  if (keys.length === 0) return { version: FORMAT_VERSION, generation: 1 };
  const whole = keys.filter((key) => key === `${generationPrefix(generationOf(key))}profile`);
  const generation =
    whole.length > 0 ? Math.max(...whole.map(generationOf)) : Math.min(...keys.map(generationOf));
  const format = await storage.getItem(generationPrefix(generation) + FORMAT_SLOT);
  const version = format === null ? 1 : Number(format) || FORMAT_VERSION;
  refuseNewer(version);
  return { version, generation };
}
