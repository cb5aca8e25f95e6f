import { screen } from 'expo-router/testing-library';
import { centre } from '../fakes/expo-notifications';
import { newTrainee, NOW, trained } from '../logbooks';
import { reminder } from '../reminders';
import { press, renderApp } from '../renderApp';

const openSummary = (data) => renderApp(data, '/workout');
const offer = () => screen.queryByRole('button', { name: /^Remind me/ });

test('the first Summary sets three weekly reminders in one tap', async () => {
  await openSummary(trained(newTrainee()));
  await press(/^Remind me Wed, Fri, Sun at \d\d:\d\d$/);
  // Expo counts weekdays from Sunday.
  expect([...centre.pending.values()].map(({ trigger }) => trigger.weekday)).toEqual([4, 6, 1]);
  expect(offer()).toBeNull();
  await press(/Reminders set/);
  expect(screen.getByRole('switch', { name: 'Wed, Fri, Sun' })).toBeChecked();
});

test.each([
  ['on a later Summary', () => trained(trained(newTrainee()), { at: NOW + 1e8 })],
  ['to someone who has a reminder', () => ({ ...trained(newTrainee()), reminders: [reminder('mine')] })],
])('reminders are not offered %s', async (_name, data) => {
  await openSummary(data());
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(offer()).toBeNull();
});
