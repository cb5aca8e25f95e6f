import { Database } from '@/db/database';
import { sortByStart } from '@/lib/records';
import { MemoryStorage } from './memoryStorage';

/** Storage keeps no order among plans. */
export const comparable = (data) => ({
  ...data,
  plans: data.plans.toSorted((a, b) => a.id.localeCompare(b.id)),
});

/** Opens a copy of `entries`, and reads all of it. `limits` are set on the storage first. */
export async function openStore(entries, limits = {}) {
  const storage: MemoryStorage = Object.assign(new MemoryStorage(entries), limits);
  const database = new Database(storage);
  const recent = await database.open();
  const older = await database.readOlder();
  const sessions = sortByStart([...older.sessions, ...recent.sessions]);
  const data = comparable({ ...recent, sessions, plans: [...older.plans, ...recent.plans] });
  return { storage, database, recent, data };
}

export const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );
