import fc from 'fast-check';
import { readBackup } from '@/db/backup/readBackup';
import { HOUR_MS } from '@/lib/calendar';
import { backupText, bytesOf, portable } from '@test/backups';
import { onLadders } from '@test/customPlans';
import { centre } from '@test/fakes/expo-notifications';
import { longHistory, newTrainee, NOW, storageEntries } from '@test/logbooks';
import { settle, startApp } from '@test/phone';
import { reminder } from '@test/reminders';
import { allActions } from '@test/allActions';
import { comparable, openStore } from '@test/stores';
import backupV1 from '@/db/__fixtures__/backup-v1.json';
import { emptyData } from '@/db/layout';
import { dataOpened } from '../events';
import { rootReducer } from '../reducer';
import { restoreFrom } from './restore';

const step = fc.tuple(
  fc.oneof(fc.constant('train'), fc.constantFrom(...Object.keys(allActions))),
  fc.nat(9999),
);

test('after any sequence of actions, storage and a backup give back the same data', async () => {
  let deletedPlansInUse = 0;
  const migrated = { ...emptyData, ...readBackup(bytesOf(backupV1)).data };
  const starts = fc.constantFrom(
    newTrainee({ reps: 0 }),
    migrated,
    onLadders(),
    longHistory(17),
    longHistory(20),
  );
  await fc.assert(
    fc.asyncProperty(starts, fc.array(step, { maxLength: 250, size: 'max' }), async (start, steps) => {
      const { data } = steps.reduce(
        (state, [kind, n], index) => {
          // The clock jumps both ways, but never repeats.
          const now = NOW + ((n % 200) - 50) * HOUR_MS + index;
          return rootReducer(state, allActions[kind](state.data, n, now));
        },
        rootReducer(undefined, dataOpened(start)),
      );
      expect(readBackup(bytesOf(backupText(data))).data).toEqual(portable(data));
      expect((await openStore(storageEntries(data))).data).toEqual(comparable(data));
      const isInUse = ({ id }) => data.sessions.some(({ planId }) => planId === id);
      deletedPlansInUse += data.plans.filter((plan) => plan.archived && isInUse(plan)).length;
    }),
  );
  expect(deletedPlansInUse).toBeGreaterThan(5);
});

test("a restore schedules the backup's reminders in place of the old ones", async () => {
  const store = await startApp({ ...newTrainee(), reminders: [reminder('old', { hour: 5 })] });
  const file = backupText({ ...newTrainee(), reminders: [reminder('new', { hour: 18, weekdays: [1, 4] })] });
  await store.dispatch(restoreFrom(bytesOf(file), async () => true));
  await settle();
  expect([...centre.pending.values()].map(({ trigger }) => trigger.hour)).toEqual([18, 18]);
});
