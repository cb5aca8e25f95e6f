import { act, fireEvent, screen } from 'expo-router/testing-library';
import { handsFreeStarted } from '@/store/handsFree/rules';
import { setPasscode } from '@/store/lock/passcode';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '../phone';
import { press, renderApp } from '../renderApp';
import { traineeWithDay } from '../shortDay';

test('unlocked after the whole workout, the screen asks for the review, and Undo reopens its last set', async () => {
  const store = await renderApp(traineeWithDay());
  expect(screen.getByText(/notifies you if the phone is locked/)).toBeOnTheScreen();
  await press('Start hands-free');
  await screen.findByRole('button', { name: 'Pause workout' });
  await act(lockPhone);
  await act(() => passSeconds(400));
  await act(unlockPhone);
  expect(screen.getByRole('button', { name: 'Save workout' })).toBeDisabled();
  await fireEvent.changeText(screen.getByLabelText('Reps done'), '7');
  await press('Save workout');
  expect(await screen.findByText('Day passed')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('Set 3 of 3')).toBeOnTheScreen();
  expect(store.getState().data.sessions).toEqual([]);
});

test('the passcode screen shows the stage and its time left', async () => {
  const store = await startApp(traineeWithDay());
  await store.dispatch(setPasscode('1234'));
  store.dispatch(handsFreeStarted({ id: 'workout', now: Date.now() }));
  await settle();
  await renderApp();
  await act(() => passSeconds(100));
  expect(screen.getByText('Set 1 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:13');
});
