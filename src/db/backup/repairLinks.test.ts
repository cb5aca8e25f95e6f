import fc from 'fast-check';
import { startWorkout } from '@/training/workoutFlow';
import { backupText, bytesOf } from '@test/backups';
import { apply, longHistory, NOW, storageEntries } from '@test/logbooks';
import { MemoryStorage } from '@test/memoryStorage';
import { Database } from '../database';
import { readBackup } from './readBackup';

const entries = storageEntries(apply(longHistory(40), startWorkout, { id: 'live', now: NOW }));

test('whichever stored values were set aside, the backup restores, with every workout that is left', () =>
  fc.assert(
    fc.asyncProperty(fc.subarray(entries.map(([key]) => key)), async (damaged) => {
      const storage = new MemoryStorage(entries);
      for (const key of damaged) storage.values.set(key, '{"cut');
      const database = new Database(storage);
      const [recent, older] = [await database.open(), await database.readOlder()];
      const sessions = [...older.sessions, ...recent.sessions];
      const left = { ...recent, sessions, plans: [...older.plans, ...recent.plans] };

      const { data } = readBackup(bytesOf(backupText(left)));
      expect(data.sessions.map(({ sets }) => sets)).toEqual(sessions.map(({ sets }) => sets));
      expect(data.liveWorkout).toEqual(left.liveWorkout);
    }),
  ));

test('a total that version 1 restored without its sets does not spoil the next backup', () => {
  const data = longHistory(2);
  const sessions = data.sessions.with(0, { ...data.sessions[0], sets: [], totalReps: 500, kcal: 1e308 });
  expect(readBackup(bytesOf(backupText({ ...data, sessions }))).data.sessions).toMatchObject([
    { totalReps: 0, kcal: 0 },
    data.sessions[1],
  ]);
});
