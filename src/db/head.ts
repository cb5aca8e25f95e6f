import { z } from 'zod';
import { DATA_PREFIX, FORMAT_VERSION, generationPrefix, HEAD_KEY, headText } from './keys';
import type { KeyValue } from './keyValue';
import { setAside } from './setAside';
import { parseJson } from '@/lib/json';

const versionSchema = z.object({ version: z.int() });
const headSchema = versionSchema.extend({ generation: z.int().min(1) });

/** Removes what an interrupted or finished restore left behind. */
export async function dropOtherGenerations(storage: KeyValue, generation: number): Promise<void> {
  const stale = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(DATA_PREFIX) && !key.startsWith(generationPrefix(generation)),
  );
  if (stale.length > 0) await storage.multiRemove(stale);
}

/** The generation in use. Without a readable head it is the newest that has a profile. */
export async function openHead(storage: KeyValue): Promise<number> {
  const text = await storage.getItem(HEAD_KEY);
  if (text !== null) {
    const stored = parseJson(text);
    if ((versionSchema.safeParse(stored).data?.version ?? 0) > FORMAT_VERSION) {
      throw new Error('Your data was saved by a newer version of the app. Update the app to open it.');
    }
    const head = headSchema.safeParse(stored).data;
    if (head) return head.generation;
    await setAside(storage, HEAD_KEY, text);
  }
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(DATA_PREFIX));
  const withProfile = keys.filter((key) => /^\d+\/profile$/.test(key.slice(DATA_PREFIX.length)));
  const candidates = withProfile.length > 0 ? withProfile : keys;
  const generation = Math.max(1, ...candidates.map((key) => parseInt(key.slice(DATA_PREFIX.length), 10)));
  await storage.setItem(HEAD_KEY, headText(generation));
  return generation;
}
