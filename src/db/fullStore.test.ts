import { apply, longHistory, storageEntries, trained } from '@test/logbooks';
import { MemoryStorage } from '@test/memoryStorage';
import { comparable, openStore, succeeds } from '@test/stores';
import { removeSession } from '@/training/progression';
import { generationPrefix } from './keys';
import { reserveRoom } from './packing';

const BROWSER_QUOTA = 5 * 2 ** 20;

const openFull = (entries, limits = {}) =>
  openStore(entries, { capacity: new MemoryStorage(entries).used, ...limits });

test('deleting a workout frees a full store, and a kill at any write leaves it whole', async () => {
  const entries = storageEntries(trained(longHistory(20)));
  for (let [writesLeft, isDone] = [0, false]; !isDone; writesLeft++) {
    const { storage, database, data } = await openFull(entries, { writesLeft });
    const next = apply(data, removeSession, data.sessions.at(-1).id);
    isDone = await succeeds(database.save(next));
    const relaunched = await openStore(storage.values);
    expect(isDone ? [next] : [data, next]).toContainEqual(relaunched.data);
    if (isDone) expect(storage.used).toBeLessThan(storage.capacity);
    expect(writesLeft).toBeLessThan(40);
  }
});

test('with nothing left to pack, the reserve makes room for deleting', async () => {
  const { storage, database, data } = await openFull(storageEntries(trained(longHistory(40))));
  const withoutLatest = (from) => apply(from, removeSession, from.sessions.at(-1).id);
  await database.save(withoutLatest(data));
  await reserveRoom(storage);
  storage.capacity = storage.used;
  const next = withoutLatest(withoutLatest(data));
  await database.save(next);
  expect((await openStore(storage.values)).data).toEqual(next);
});

test('a full store with a damaged key opens, and makes room to set it aside', async () => {
  const key = `${generationPrefix(1)}sessions/2026-11`;
  const entries = [...new Map(storageEntries(longHistory(30))).set(key, '[{"cut')];
  const { storage, database, data } = await openFull(entries);
  await database.save(data);
  const relaunched = await openStore(storage.values);
  expect(relaunched.data).toEqual(data);
  expect(Object.values(JSON.parse(await relaunched.database.damaged.toJson()))).toEqual(['[{"cut']);
});

test('a damaged value that cannot be copied is still reported, and is not overwritten', async () => {
  const key = `${generationPrefix(1)}profile`;
  const entries = [...storageEntries(longHistory(3)), [key, '{"cut']];
  const { storage, database, data } = await openStore(entries, { writesLeft: 0 });
  expect(data.sessions).toHaveLength(3);
  expect(JSON.parse(await database.damaged.toJson())).toEqual({ [key]: '{"cut' });

  storage.writesLeft = 1;
  await succeeds(database.save(longHistory(3)));
  expect([...storage.values.values()]).toContain('{"cut');
});

test('a damaged value too large to copy holds up only the changes that need its key', async () => {
  const [key, garbage] = [`${generationPrefix(1)}player`, '?'.repeat(100_000)];
  const { storage, database, data } = await openFull([...storageEntries(longHistory(30)), [key, garbage]]);
  const next = trained(data);
  await database.save(next);
  await expect(database.save({ ...next, player: { ...next.player, volume: 0.5 } })).rejects.toThrow('quota');
  expect(storage.values.get(key)).toBe(garbage);
  expect((await openStore(storage.values)).data).toEqual(next);
});

test('a damaged packed page is set aside like any other', async () => {
  const key = `${generationPrefix(1)}sessions/2026-11`;
  const { database } = await openStore([...storageEntries(longHistory(30)), [key, 'deflate:cut!']]);
  expect(await database.damaged.count()).toBe(1);
});

test('a browser with 5,000 workouts takes its own backup, and keeps what that replaced', async () => {
  const data = comparable(longHistory(5000));
  const { storage, database } = await openStore(storageEntries(data), { capacity: BROWSER_QUOTA });
  expect(storage.used).toBeLessThan(BROWSER_QUOTA);
  const kept = { ...database.generations.current, at: 0, fingerprint: 0 };
  await database.replace(data, [kept]);

  const relaunched = await openStore(storage.values);
  expect(relaunched.data).toEqual(data);
  expect(comparable(await relaunched.database.readWhole(kept))).toEqual(data);
});
