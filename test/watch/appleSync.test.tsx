import { act, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';
import { selectActivePlan } from '@/store/selectors';
import { setLogged, workoutStarted } from '@/store/workout/rules';
import { reportFrom } from '@/training/watch/wrist';
import { appleWatch } from '../fakes/react-native-watch-connectivity';
import { newTrainee, NOW } from '../logbooks';
import { settle, startApp } from '../phone';
import { press, renderApp } from '../renderApp';
import { briefedWrist, trainedOnWrist } from './wristSteps';

jest.mock('@/services/watch', () => require('../../src/services/watch/transport.ios.ts'));

const trainee = newTrainee();
const report = { text: JSON.stringify(reportFrom(trainedOnWrist(briefedWrist(trainee), 'w-1'), NOW)) };
const briefing = () => JSON.parse(appleWatch.context!.text);
const announce = (event, payload?) =>
  act(async () => {
    appleWatch.listeners[event](payload);
    await settle();
  });

beforeEach(() => void (NativeModules.WatchConnectivity = {}));

test('without the native module the app runs as usual', async () => {
  delete NativeModules.WatchConnectivity;
  const store = await startApp(trainee);
  expect(store.getState().watch).toEqual({ pairing: 'unsupported', problem: null });
});

test('reports that came before launch, one of them twice, are stored once and confirmed', async () => {
  Object.assign(appleWatch, { paired: true, installed: true, missed: [report, report] });
  const store = await startApp(trainee);
  expect(store.getState().data.sessions).toMatchObject([{ id: 'w-1', source: 'watch' }]);
  expect(briefing().storedIds).toEqual(['w-1']);
  expect(briefing().days[0].title).toBe('Week 1 · Day 2');
});

test('a workout on the phone that adjusts the targets sends them to the watch, labels included', async () => {
  Object.assign(appleWatch, { paired: true, installed: true });
  const store = await startApp(trainee);
  const [today, fitted] = briefing().days;
  store.dispatch(workoutStarted({ id: 'on-phone', now: NOW }));
  today.assignment.day.sets.with(-1, 14).forEach((reps, index) => {
    store.dispatch(setLogged({ index, reps, now: NOW + (index + 1) * 110_000 }));
  });
  await settle();
  const [next] = briefing().days;
  expect(next.title).toBe(fitted.title);
  expect(next.assignment.day).toEqual(selectActivePlan(store.getState()).day);
  expect(next.setLabels).not.toEqual(fitted.setLabels);
});

test("opening Settings does not clear an older watch app's need for an update", async () => {
  const text = JSON.stringify({ version: 1, sentAt: NOW, workouts: [] });
  Object.assign(appleWatch, { paired: true, installed: true, missed: [{ text }] });
  await renderApp(trainee, '/settings');
  expect(screen.getByText(/^Update the app on your watch/)).toBeOnTheScreen();
});

test('Settings follows the watch from unpaired to synced, and offers a retry', async () => {
  await renderApp(trainee, '/settings');
  expect(await screen.findByText('No watch paired')).toBeOnTheScreen();

  appleWatch.paired = true;
  await announce('paired', true);
  expect(screen.getByText(/^Install Pull-Up Coach on the watch/)).toBeOnTheScreen();

  appleWatch.installed = true;
  await announce('installed', true);
  expect(briefing().days).toHaveLength(18);
  await announce('user-info', [report]);
  expect(screen.getByText(/^Last synced \d Jan 2027/)).toBeOnTheScreen();

  appleWatch.context = null;
  await announce('application-context-error');
  await press('Sync again');
  expect(briefing().storedIds).toEqual(['w-1']);
  expect(screen.queryByText(/^Syncing failed/)).toBeNull();
});
