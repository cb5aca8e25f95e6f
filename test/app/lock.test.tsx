import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { enableBiometrics } from '@/store/lock/biometrics';
import { setPasscode } from '@/store/lock/passcode';
import { sensor } from '../fakes/expo-local-authentication';
import { keychain } from '../fakes/expo-secure-store';
import { newTrainee } from '../logbooks';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '../phone';
import { press, renderApp } from '../renderApp';

async function enter(code) {
  for (const digit of code) await press(digit);
}

async function relaunchLocked(path = '/', { biometrics = false } = {}) {
  const store = await startApp(newTrainee());
  await store.dispatch(setPasscode('1234'));
  if (biometrics) await store.dispatch(enableBiometrics());
  await settle();
  sensor.prompts = 0;
  return () => renderApp(undefined, path);
}

const heading = (name) => screen.queryByRole('heading', { name });

test('five wrong codes after a relaunch disable the keypad for 60 s', async () => {
  await (
    await relaunchLocked()
  )();
  for (let count = 0; count < 5; count++) await enter('0000');
  await act(() => passSeconds(59));
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  expect(screen.getByText('Try again in 0:01')).toBeOnTheScreen();
  await act(() => passSeconds(1));
  await enter('1234');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a deep link mounts nothing until the passcode is given, then opens', async () => {
  await (
    await relaunchLocked('/reminders')
  )();
  expect(screen.queryByText('Reminders', { includeHiddenElements: true })).toBeNull();
  await enter('1234');
  expect(heading('Reminders')).toBeOnTheScreen();
});

test('leaving draws the cover, and a minute away hides the screen with its typing intact', async () => {
  await (
    await relaunchLocked('/settings')
  )();
  await enter('1234');
  await fireEvent.changeText(screen.getByLabelText('Body weight'), '81,5');
  await act(lockPhone);
  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  await act(() => passSeconds(60));
  await act(unlockPhone);
  expect(screen.queryByLabelText('Body weight')).toBeNull();

  await act(async () => router.navigate('/reminders'));
  expect(heading('Reminders')).toBeNull();
  await act(async () => router.back());
  await enter('1234');
  expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('81,5');
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
});

test('a lock in a rest keeps the native screens, out of sight and reach, and unlocking returns to the rest', async () => {
  await (
    await relaunchLocked()
  )();
  await enter('1234');
  await press('Start');
  await press('Log set');
  await act(lockPhone);
  await act(() => passSeconds(60));
  await act(unlockPhone);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  const styles = [];
  for (let view = screen.getByLabelText('Undo', { includeHiddenElements: true }); view; view = view.parent) {
    styles.push(StyleSheet.flatten(view.props.style));
  }
  const isRemoved = styles.some((style) => style?.display === 'none');
  const isUntouchable = styles.some((style) => style?.opacity === 0 && style.pointerEvents === 'none');
  // Fabric deletes the views under `display: 'none'` on iOS only (sliceChildShadowNodeViewPairs.cpp).
  expect({ isRemoved, isUntouchable }).toEqual({
    isRemoved: Platform.OS === 'android',
    isUntouchable: Platform.OS === 'ios',
  });

  await enter('1234');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('the sensor is asked once by itself, and again on request', async () => {
  const open = await relaunchLocked('/', { biometrics: true });
  sensor.answer = 'cancel';
  await open();
  await act(lockPhone);
  await act(unlockPhone);
  expect([sensor.prompts, heading('Locked') !== null]).toEqual([1, true]);
  sensor.answer = 'match';
  await press('Unlock with fingerprint or face');
  expect(heading('Locked')).toBeNull();
});

test('an unreadable passcode offers Retry instead of a keypad', async () => {
  const open = await relaunchLocked();
  keychain.failReads = true;
  await open();
  expect(screen.getByText(/could not be read, so the app stays locked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  keychain.failReads = false;
  await press('Retry');
  expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
});
