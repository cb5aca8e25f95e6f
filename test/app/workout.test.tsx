import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { felt } from '../fakes/expo-haptics';
import { centre } from '../fakes/expo-notifications';
import { newTrainee } from '../logbooks';
import { lockPhone, passSeconds, unlockPhone } from '../phone';
import { press, renderApp } from '../renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

async function firstRest() {
  const store = await renderApp(newTrainee());
  await press('Start');
  await press('Log set');
  return store;
}

test('a trainee onboards and passes a day by role and name alone, as with a screen reader', async () => {
  await renderApp();
  await fireEvent.changeText(await screen.findByLabelText('Body weight'), '70');
  await press('Continue');
  await fireEvent.changeText(screen.getByLabelText('Max reps'), '4');
  await press('Continue');
  await press('Start plan');
  expect(await screen.findByText('Week 1 · Day 1')).toBeOnTheScreen();

  await press('Start');
  for (let set = 2; set <= 5; set++) {
    await press('Log set');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(`Rest. Next is Set ${set} of 5`),
    );
    await press('Skip rest');
  }
  await fireEvent.changeText(screen.getByLabelText('Reps done'), '5');
  await press('Log set');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(felt.filter((kind) => kind === 'success')).toHaveLength(5);
  expect(centre.pending.size).toBe(0);

  expect(await screen.findByText('Day passed')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('Week 1 · Day 2')).toBeOnTheScreen();
});

test('after a rest on a locked phone, the timer reads 0:00', async () => {
  await firstRest();
  await act(lockPhone);
  await passSeconds(200);
  await act(unlockPhone);
  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  expect(screen.getByText('Set 2 of 5')).toBeOnTheScreen();
});

test('the first rest asks for alerts with the reason, and a refusal links to the settings', async () => {
  Object.assign(centre, { permission: 'undetermined', promptAnswer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await firstRest();
  expect(screen.getByText(/to hear when a rest ends/)).toBeOnTheScreen();
  await press('Allow alerts');
  expect(screen.getByText(/may not arrive on time/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('only Android warns about exact alarms, and links to their setting', async () => {
  centre.exactAlarms = false;
  await firstRest();
  if (screen.queryByText(/may not arrive on time/)) await press('Open settings');
  expect(centre.openedExactAlarmSettings).toBe(Platform.OS === 'android');
});

test('a failed write is shown, keeps the set, and Retry stores it', async () => {
  await renderApp(newTrainee());
  await press('Start');
  phoneStorage.writesLeft = 0;
  await press('Log set');
  expect(screen.getByText(/not saved. There is no storage space left/)).toBeOnTheScreen();
  phoneStorage.writesLeft = Infinity;
  await press('Retry');
  expect(screen.queryByText(/not saved/)).toBeNull();
  expect(JSON.parse(phoneStorage.values.get('pullup/data/1/liveWorkout')).sets).toHaveLength(1);
});

test('a failed read offers Retry, and never starts the trainee afresh', async () => {
  await renderApp(newTrainee());
  await screen.unmount();
  phoneStorage.failReads = true;
  await renderApp();
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  phoneStorage.failReads = false;
  await press('Retry');
  expect(await screen.findByText('Week 1 · Day 1')).toBeOnTheScreen();
});
