import { apply, longHistory, newTrainee, NOW, storageEntries, trained } from '@test/logbooks';
import { MemoryStorage } from '@test/memoryStorage';
import { comparable, openStore } from '@test/stores';
import { recordSet, reopenWorkout, startWorkout } from '@/training/workoutFlow';
import { Database } from './database';
import { generationPrefix, HEAD_KEY } from './keys';

const workoutSteps = [
  (data) => apply(data, startWorkout, { id: 'today', now: NOW }),
  ...[0, 1, 2, 3, 4].map((index) => (data) => apply(data, recordSet, { index, reps: 15, now: NOW + index })),
  (data) => apply(data, reopenWorkout),
  (data) => apply(data, recordSet, { index: 4, reps: 14, now: NOW + 9 }),
];

test('killed between any two writes of a workout, it keeps each saved set and never advances a day twice', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const { storage, database, data } = await openStore(storageEntries(longHistory(3)));
    storage.writesLeft = kills;
    let [saved, attempted] = [data, data];
    wasKilled = false;
    for (const step of workoutSteps) {
      attempted = step(saved);
      wasKilled = await database.save(attempted).then(
        () => false,
        () => true,
      );
      if (wasKilled) break;
      saved = attempted;
    }

    const relaunched = await openStore(storage.values);
    expect([saved, attempted]).toContainEqual(relaunched.data);
    const finished = workoutSteps
      .slice(relaunched.data.sessions.length > 3 ? 6 : 0)
      .reduce((next, step) => step(next), relaunched.data);
    await relaunched.database.save(finished);
    const { sessions, enrollments } = (await openStore(relaunched.storage.values)).data;
    expect([sessions.length, enrollments[0].currentWeek, enrollments[0].currentDay]).toEqual([4, 2, 2]);
  }
  expect(kills).toBeGreaterThan(20);
});

test('killed between any two writes of a restore, it opens as all old or all new', async () => {
  const [before, after] = [trained(newTrainee()), longHistory(40)].map(comparable);
  let isDone = false;
  for (let writes = 0; !isDone; writes++) {
    const { storage, database } = await openStore(storageEntries(before));
    storage.writesLeft = writes;
    isDone = await database.replace(after).then(
      () => true,
      () => false,
    );
    expect((await openStore(storage.values)).data).toEqual(isDone ? after : before);
  }
});

test('a save that failed halfway is mended by the next, even if the change was taken back', async () => {
  const { storage, database, data } = await openStore(storageEntries(longHistory(3)));
  storage.writesLeft = 2;
  await expect(database.save(trained(data))).rejects.toThrow('full');
  storage.writesLeft = Infinity;
  await database.save(data);
  expect((await openStore(storage.values)).data).toEqual(data);
});

test('neither start-up nor any write grows with history', async () => {
  const measure = async (count) => {
    const { storage, database, recent, data } = await openStore(storageEntries(longHistory(count)));
    expect(data).toEqual(comparable(longHistory(count)));
    const bytes = [];
    let next = data;
    for (const step of workoutSteps.slice(0, 6)) {
      storage.log = [];
      await database.save((next = step(next)));
      bytes.push(storage.log.reduce((total, write) => total + write.bytes, 0));
    }
    return { read: recent.sessions.length + recent.plans.length, bytes };
  };
  const [small, large] = [await measure(150), await measure(1500)];
  expect(large.read).toBe(small.read);
  expect(Math.max(...large.bytes.slice(0, -1))).toBeLessThan(3000);
  expect(large.bytes.at(-1)).toBeLessThan(small.bytes.at(-1) * 1.1);
});

test('a damaged record is set aside with its page, once, and the others are kept', async () => {
  const entries = new Map(storageEntries(longHistory(10)));
  const key = `${generationPrefix(1)}sessions/2026-12`;
  const damaged = entries.get(key).replace(/"kcal":\d+/, '"kcal":"many"');
  const { storage, database, data } = await openStore(entries.set(key, damaged));
  expect(data.sessions).toHaveLength(9);
  await database.save(data);
  const relaunched = await openStore(storage.values);
  expect(relaunched.data).toEqual(data);
  expect(Object.values(JSON.parse(await relaunched.database.damaged.toJson()))).toEqual([damaged]);
});

test('any one value can be garbage, and the app still opens without losing it', async () => {
  const entries = storageEntries(trained(longHistory(20), { reps: (targets) => targets.slice(0, 2) }));
  for (const key of entries.map(([name]) => name.replace(/format$/, 'journal'))) {
    const { database, data } = await openStore([...entries, [key, '{"cut sho']]);
    await database.save(data);
    expect(Object.values(JSON.parse(await database.damaged.toJson()))).toEqual(['{"cut sho']);
    expect(data.sessions.length === 20 || key.includes('sessions')).toBe(true);
  }
});

test('data from a newer version is refused and left as it is', async () => {
  const storage = new MemoryStorage([...storageEntries(newTrainee()), [HEAD_KEY, '{"version":3}']]);
  await expect(new Database(storage).open()).rejects.toThrow('newer version');
  expect(storage.log).toEqual([]);
});

test('a value that Android could not read back is never written', async () => {
  const { database, data } = await openStore(storageEntries(newTrainee()));
  const deletedSessionIds = Array.from({ length: 12_000 }, (_, index) => String(index).padEnd(180, 'x'));
  await expect(database.save({ ...data, deletedSessionIds })).rejects.toThrow('1.9 MB');
});
