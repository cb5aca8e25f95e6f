import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { emptyData } from '@/db/layout';
import { setPasscode } from '@/store/lock/passcode';
import { setLogged, workoutStarted } from '@/store/workout/rules';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { pickTime } from '../fakes/@react-native-community+datetimepicker';
import { sensor } from '../fakes/expo-local-authentication';
import { centre } from '../fakes/expo-notifications';
import { keychain } from '../fakes/expo-secure-store';
import { newTrainee } from '../logbooks';
import { lockPhone, settle, unlockPhone } from '../phone';
import { reminder } from '../reminders';
import { press, renderApp } from '../renderApp';

async function tap(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

const triggers = () => [...centre.pending.values()].map(({ trigger }) => trigger);

async function addMonday() {
  await press('Add reminder');
  await tap('checkbox', 'Monday');
  await press('Save reminder');
}

test('a reminder for Monday 07:00 is scheduled, follows edits and its switch, and is gone once deleted', async () => {
  await renderApp(newTrainee(), '/settings');
  await press(/Reminders/);
  await addMonday();
  expect(triggers()).toMatchObject([{ type: 'weekly', weekday: 2, hour: 7, minute: 0 }]);

  await press('Edit reminder, Monday at 07:00');
  if (Platform.OS === 'android') await press('Time, 07:00');
  await act(async () => pickTime(18, 45));
  await press('Save reminder');
  await tap('switch', 'Monday');
  expect(triggers()).toEqual([]);
  await tap('switch', 'Monday');
  expect(triggers()).toMatchObject([{ weekday: 2, hour: 18, minute: 45 }]);

  await press('Delete reminder, Monday at 18:45');
  expect(triggers()).toEqual([]);
});

test('the first reminder asks for permission, and a refusal links to the system’s settings', async () => {
  Object.assign(centre, { permission: 'undetermined', promptAnswer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp(newTrainee(), '/settings');
  await press(/Reminders/);
  await addMonday();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await act(lockPhone);
  centre.permission = 'granted';
  await act(unlockPhone);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(triggers()).toHaveLength(1);
});

test('biometric unlock waits for enrolment and a passcode, and says which', async () => {
  sensor.isEnrolled = false;
  const store = await renderApp(newTrainee(), '/settings');
  const toggle = () => screen.getByRole('switch', { name: 'Biometric unlock' });
  expect(toggle()).toBeDisabled();
  expect(screen.getByText(/Add a fingerprint or face/)).toBeOnTheScreen();

  await act(lockPhone);
  sensor.isEnrolled = true;
  await act(unlockPhone);
  expect(toggle()).toBeDisabled();
  expect(screen.getByText('Set a passcode first.')).toBeOnTheScreen();

  await act(() => store.dispatch(setPasscode('1234')));
  await tap('switch', 'Biometric unlock');
  expect(toggle()).toBeChecked();
});

test('a reset clears the data, the passcode and every notification, then starts onboarding', async () => {
  const store = await renderApp({ ...newTrainee(), reminders: [reminder('a')] });
  await press('Settings');
  await act(async () => {
    await store.dispatch(setPasscode('1234'));
    store.dispatch(workoutStarted({ id: 'w', now: Date.now() }));
    store.dispatch(setLogged({ index: 0, reps: 3, now: Date.now() }));
    await settle();
  });
  centre.tray.set('reminder/a/1', {});
  expect(centre.pending.size).toBe(2);

  await press('Reset all data');
  await press('Erase everything');
  expect(store.getState().data).toEqual(emptyData);
  expect([keychain.values.size, centre.pending.size, centre.tray.size]).toEqual([0, 0, 0]);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('a reset that storage refuses says so and changes nothing', async () => {
  const data = newTrainee();
  const store = await renderApp(data, '/settings');
  phoneStorage.writesLeft = 0;
  await press('Reset all data');
  await press('Erase everything');
  expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
  expect(store.getState().data).toEqual(data);
});
