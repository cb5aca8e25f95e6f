import * as reminders from '@/services/reminders';
import { centre, scheduleNotificationAsync } from '@test/fakes/expo-notifications';
import { newTrainee } from '@test/logbooks';
import { lockPhone, settle, startApp, unlockPhone } from '@test/phone';
import { dailyReminders, reminder } from '@test/reminders';
import { replaceData } from '../app/storage';
import { setLogged, workoutStarted } from '../workout/rules';
import { reminderSaved } from './rules';
import { reconcileRequested } from './slice';

const withReminders = (list) => ({ ...newTrainee(), reminders: list });
const weekly = () =>
  [...centre.pending.values()].map(({ trigger }) => trigger).filter(({ type }) => type === 'weekly');

test('Monday is the system’s day 2, and Sunday its day 1', async () => {
  const store = await startApp(newTrainee());
  store.dispatch(reminderSaved(reminder('a', { weekdays: [1, 6, 7] })));
  await settle();
  expect(weekly().map(({ weekday }) => weekday)).toEqual([2, 7, 1]);
  expect(store.getState().data.reminders[0].notificationIds).toEqual([...centre.pending.keys()]);
});

test('only the last of several quick changes stays scheduled', async () => {
  const store = await startApp(withReminders([reminder('a', { weekdays: [1, 3] })]));
  for (const change of [{ weekdays: [2] }, { enabled: false }, { hour: 18, minute: 30 }]) {
    store.dispatch(reminderSaved(reminder('a', change)));
    await Promise.resolve();
  }
  await settle();
  expect(weekly()).toMatchObject([{ weekday: 2, hour: 18, minute: 30 }]);
});

test('a launch restores what is missing and drops what is orphaned', async () => {
  await scheduleNotificationAsync({
    identifier: 'reminder/orphan/4',
    content: {},
    trigger: { type: 'weekly', weekday: 5 },
  });
  await startApp(withReminders([reminder('a'), reminder('b', { enabled: false })]));
  expect(weekly()).toMatchObject([{ weekday: 2, hour: 7, minute: 0 }]);
});

test('a return to the app schedules afresh, so that a new time zone takes hold', async () => {
  await startApp(withReminders([reminder('a')]));
  const [before] = centre.pending.values();
  await lockPhone();
  await unlockPhone();
  expect([...centre.pending.values()]).toEqual([before]);
  expect(centre.pending.get(before.identifier)).not.toBe(before);
});

test('a restore past the limit keeps every reminder, and leaves room for the rest alert', async () => {
  const store = await startApp(withReminders([reminder('old', { hour: 23 })]));
  await store.dispatch(replaceData(withReminders(dailyReminders(12)), 'restore'));
  await settle();
  expect(store.getState().data.reminders).toHaveLength(12);
  expect(weekly().map(({ hour }) => hour)).toEqual(
    [0, 1, 2, 3, 4, 5, 6].flatMap((hour) => Array(7).fill(hour)),
  );

  store.dispatch(workoutStarted({ id: 'w', now: Date.now() }));
  store.dispatch(setLogged({ index: 0, reps: 3, now: Date.now() }));
  await settle();
  store.dispatch(reminderSaved(reminder('last', { weekdays: [1, 2, 3, 4] })));
  await settle();
  expect(weekly()).toHaveLength(53);
  expect(centre.pending.has('rest-end')).toBe(true);
});

test('a refusal is reported until a retry works', async () => {
  const scheduleOnly = jest.fn(reminders.scheduleOnly).mockRejectedValueOnce(new Error('Too many alarms.'));
  const store = await startApp(withReminders([reminder('a')]), { reminders: { ...reminders, scheduleOnly } });
  expect(store.getState().reminders.problem).toBe('Too many alarms.');
  store.dispatch(reconcileRequested());
  await settle();
  expect(store.getState().reminders.problem).toBeNull();
  expect(weekly()).toHaveLength(1);
});
