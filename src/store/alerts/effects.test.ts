import { Platform } from 'react-native';
import { phoneStorage } from '@test/fakes/@react-native-async-storage+async-storage';
import { centre, pressButton } from '@test/fakes/expo-notifications';
import { apply, newTrainee, NOW } from '@test/logbooks';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '@test/phone';
import { restLeftSec } from '@/training/liveWorkout';
import { startWorkout } from '@/training/workoutFlow';
import {
  restShifted,
  restSkipped,
  setLogged,
  setUndone,
  workoutDiscarded,
  workoutEndedEarly,
} from '../workout/rules';

function training(soundSettings = {}) {
  const data = apply(newTrainee(), startWorkout, { id: 'today', now: NOW });
  const day = { week: 1, day: 1, sets: [5, 4, 3], restSec: 90, isTest: false };
  return {
    ...data,
    liveWorkout: { ...data.liveWorkout, day },
    soundSettings: { ...data.soundSettings, ...soundSettings },
  };
}

async function resting(data = training()) {
  const store = await startApp(data);
  store.dispatch(setLogged({ index: 0, reps: 5, now: Date.now() }));
  await settle();
  return store;
}

const workoutIn = (store) => store.getState().data.liveWorkout;
const secondsLeft = (store) => restLeftSec(workoutIn(store).rest, Date.now());
const alerts = () => centre.delivered.filter(({ sounds, vibrates }) => sounds || vibrates);

test('on a locked phone, one exact alert arrives at 90 s and names the next set', async () => {
  const store = await resting();
  await lockPhone();
  await passSeconds(89);
  expect(alerts()).toEqual([]);
  await passSeconds(1);
  expect(alerts()).toMatchObject([
    {
      at: NOW + 90_000,
      sounds: true,
      content: { body: 'Set 2 of 3: 4 reps', interruptionLevel: 'timeSensitive' },
      trigger: { delivery: 'alarmClock' },
    },
  ]);
  await unlockPhone();
  expect(secondsLeft(store)).toBe(0);
});

test('leaving and returning shows 0:50, then 0:00, with exactly one alert', async () => {
  const store = await resting();
  await lockPhone();
  await passSeconds(40);
  await unlockPhone();
  expect(secondsLeft(store)).toBe(50);
  await lockPhone();
  await passSeconds(160);
  await unlockPhone();
  await passSeconds(5);
  expect([secondsLeft(store), alerts().length, workoutIn(store).rest.announced]).toEqual([0, 1, false]);
});

test('with the app open, no notification rings', async () => {
  await resting();
  await passSeconds(95);
  expect(alerts()).toEqual([]);
});

test('during a rest the lock screen silently gives its end and the next target', async () => {
  await resting();
  const end = new Date(NOW + 90_000).toTimeString().slice(0, 8);
  expect([...centre.tray.values()]).toMatchObject([
    { content: { title: `Resting until ${end}`, body: 'Set 2 of 3: 4 reps' } },
  ]);
  expect(centre.delivered).toMatchObject([{ sounds: false, vibrates: false, banner: false }]);
});

test.each([
  ['skipping', () => restSkipped(Date.now())],
  ['undoing', () => setUndone(Date.now())],
  ['ending', () => workoutEndedEarly(Date.now())],
  ['discarding', workoutDiscarded],
])('%s leaves no rest alert', async (_name, action) => {
  const store = await resting();
  expect(centre.pending.size).toBe(1);
  store.dispatch(action());
  await settle();
  expect([centre.pending.size, centre.tray.size]).toEqual([0, 0]);
});

test('quick changes leave one alert, at the last time chosen', async () => {
  const store = await resting();
  for (const seconds of [15, 15, -15]) store.dispatch(restShifted({ seconds, now: NOW }));
  await settle();
  expect([...centre.pending.values()].map(({ dueAt }) => dueAt)).toEqual([NOW + 105_000]);
});

test('with sound off and vibration on, the alert only vibrates', async () => {
  await resting(training({ sound: false }));
  await lockPhone();
  await passSeconds(90);
  expect(alerts()).toMatchObject([{ sounds: false, vibrates: true }]);
});

test('killed during the second rest, it resumes at set 3 with the right time left and one alert', async () => {
  const first = await resting();
  first.dispatch(setLogged({ index: 1, reps: 4, now: NOW }));
  await passSeconds(30);
  const store = await startApp();
  expect([workoutIn(store).sets.length, secondsLeft(store), centre.pending.size]).toEqual([2, 60, 1]);
});

test('an exact-alarm grant in the middle of a rest makes its alert exact', async () => {
  centre.exactAlarms = false;
  const store = await resting();
  expect(store.getState().alerts.access).toBe(Platform.OS === 'android' ? 'inexact' : 'granted');
  await lockPhone();
  centre.exactAlarms = true;
  await unlockPhone();
  expect(centre.pending.get('rest-end').dueAt).toBe(NOW + 90_000);
});

describe('the notification’s buttons', () => {
  const offered = (id) =>
    centre.categories.get(centre.tray.get(id).content.categoryIdentifier).map(({ identifier }) => identifier);

  test('“30 s more” applies once, however often it is delivered', async () => {
    const store = await resting();
    await lockPhone();
    await passSeconds(100);
    const request = centre.tray.get('rest-end');
    await pressButton('rest-end', 'more', request);
    await pressButton('rest-end', 'more', request);
    expect([secondsLeft(store), centre.pending.get('rest-end').dueAt]).toEqual([30, NOW + 130_000]);
  });

  test('logging the target applies once, is saved, and is not offered for the last set', async () => {
    await resting();
    await lockPhone();
    await passSeconds(100);
    expect(offered('rest-end')).toEqual(['more', 'log']);
    await pressButton('rest-end', 'log');
    expect(offered('resting')).toEqual(['more']);
    await pressButton('resting', 'log');
    expect(workoutIn(await startApp()).sets.map((set) => set.actualReps)).toEqual([5, 4]);
  });

  test('a press works on an app that was killed', async () => {
    await resting();
    await lockPhone();
    await passSeconds(100);
    const notification = { request: centre.tray.get('rest-end') };
    // iOS opens the app with the response. Android starts it without a screen and runs the task.
    if (Platform.OS === 'ios') centre.lastResponse = { actionIdentifier: 'log', notification };
    await startApp();
    centre.listeners.clear();
    if (Platform.OS === 'android') await pressButton('rest-end', 'log', notification.request);
    await settle();
    expect(JSON.parse(phoneStorage.values.get('pullup/data/1/liveWorkout')).sets).toHaveLength(2);
  });
});
