import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import '../fakes/@react-native-community+datetimepicker';
import { shareSheet } from '../fakes/expo-sharing';
import { snapshots } from '../fakes/react-native-view-shot';
import { newTrainee, NOW, trained } from '../logbooks';
import { press, renderApp } from '../renderApp';

async function openSharing() {
  await renderApp(trained(newTrainee()), `/session/workout-${NOW}`);
  await press('Share');
}

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSharing();
  await press('Share as text');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^I did \d+ pull-ups on Wednesday/) });
  expect(screen.queryByText('Share this workout')).toBeNull();
});

test('the image goes as a local file, and a failed capture can be tried again', async () => {
  await openSharing();
  snapshots.failure = new Error('Failed to capture view snapshot');
  await press('Share as image');
  expect(screen.getByText(/could not be shared.*Failed to capture/)).toBeOnTheScreen();
  expect(shareSheet.files).toEqual([]);

  snapshots.failure = null;
  await press('Share as image');
  expect(shareSheet.files).toMatchObject([
    { url: expect.stringMatching(/pull-ups-2027-01-06\.png$/), mimeType: 'image/png', text: 'PNG 1' },
  ]);
});

test('calories are left out of the card and the text, unless switched on for that share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const sharedText = async () => {
    await press('Share as text');
    return share.mock.lastCall[0].message;
  };
  await openSharing();
  expect(screen.queryByText(/about .* kcal/)).toBeNull();
  await fireEvent.press(screen.getByRole('switch', { name: 'Include calories' }));
  expect(screen.getByText(/about .* kcal/)).toBeOnTheScreen();
  expect(await sharedText()).toContain('kcal');

  await press('Share');
  expect(await sharedText()).not.toContain('kcal');
});
