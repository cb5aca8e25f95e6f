import { centre } from '@test/fakes/expo-notifications';
import { newTrainee, NOW } from '@test/logbooks';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '@test/phone';
import { DAY_MS, HOUR_MS, toLocalDate } from '@/lib/calendar';
import { restLeftSec } from '@/training/liveWorkout';
import { setLogged, workoutStarted } from './rules';

const workoutIn = (store) => store.getState().data.liveWorkout;
const restPassed = (store) => workoutIn(store).day.restSec - restLeftSec(workoutIn(store).rest, Date.now());

async function resting() {
  const store = await startApp(newTrainee());
  store.dispatch(workoutStarted({ id: 'workout', now: Date.now() }));
  store.dispatch(setLogged({ index: 0, reps: 4, now: Date.now() }));
  await passSeconds(20);
  return store;
}

test('a rest runs on when the clock is set back an hour, and its alert moves with it', async () => {
  const store = await resting();
  jest.setSystemTime(Date.now() - HOUR_MS);
  await passSeconds(10);
  expect(restPassed(store)).toBe(30);
  expect(JSON.stringify([...centre.pending.values()])).toContain(String(workoutIn(store).rest.endsAt));
});

test('the time spent in the system settings counts as rest', async () => {
  const store = await resting();
  await lockPhone();
  await jest.advanceTimersByTimeAsync(25_000);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await unlockPhone();
  expect(restPassed(store)).toBe(45);
});

test('a workout begun a year ahead takes the right date once the clock is put right, even while closed', async () => {
  jest.setSystemTime(NOW + 365 * DAY_MS);
  await resting();
  jest.setSystemTime(NOW);
  const store = await startApp();
  await passSeconds(5);
  expect([workoutIn(store).localDate, restPassed(store)]).toEqual([toLocalDate(NOW), 5]);
});

test('a clock that was set back before the workout moves nothing', async () => {
  const store = await startApp(newTrainee());
  jest.setSystemTime(NOW - HOUR_MS);
  store.dispatch(workoutStarted({ id: 'workout', now: Date.now() }));
  await settle();
  await passSeconds(3);
  expect(workoutIn(store).startedAt).toBe(NOW - HOUR_MS);
});

test('a clock that is wrong only in the middle of a workout leaves its date alone', async () => {
  const store = await resting();
  jest.setSystemTime(Date.now() + 365 * DAY_MS);
  store.dispatch(setLogged({ index: 1, reps: 4, now: Date.now() }));
  await passSeconds(10);
  jest.setSystemTime(Date.now() - 365 * DAY_MS);
  await passSeconds(5);
  const { localDate, sets } = workoutIn(store);
  expect([localDate, sets.map(({ loggedAt }) => loggedAt - NOW), restPassed(store)]).toEqual([
    toLocalDate(NOW),
    [0, 20_000],
    15,
  ]);
});
