import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { restoreFrom } from '@/store/backup/restore';
import { makeBackup } from '@/store/backup/save';
import { launch } from '@/store/launch';
import { profileChanged } from '@/store/profile/rules';
import { backupText, bytesOf, portable, threeWorkouts } from '../backups';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { pickNext } from '../fakes/expo-document-picker';
import { disk, pickFolderNext } from '../fakes/expo-file-system';
import { longHistory, newTrainee, storageEntries } from '../logbooks';
import { settle, startApp } from '../phone';
import { press, renderApp } from '../renderApp';
import { savedTexts } from '../savedFiles';

const agree = async () => true;

test('a fresh install restores from a file and lands on Home, with nothing to go back to', async () => {
  const data = threeWorkouts();
  await renderApp();
  await press('I have a backup');
  pickNext([{ name: 'backup.json', content: backupText(data) }]);
  await press('Restore from file');
  expect(await screen.findByLabelText('Workouts: 0 now, 3 in the backup')).toBeOnTheScreen();
  expect(screen.getByText('From Zoë’s phone')).toBeOnTheScreen();
  await press('Replace my data');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
  expect(portable((await startApp()).getState().data)).toEqual(portable(data));
  expect(disk.files.size).toBe(0);
});

test('a malformed file, a huge one and Cancel all leave the data as it is', async () => {
  await renderApp(threeWorkouts(), '/backup');
  const before = new Map(phoneStorage.values);

  pickNext([{ name: 'huge.json', content: new Uint8Array(50_000_001) }]);
  await press('Restore from file');
  expect(await screen.findByText(/over 50 MB/)).toBeOnTheScreen();
  expect(disk.largestRead).toBe(0);

  pickNext([{ name: 'notes.json', content: '{"meta": ' }]);
  await press('Restore from file');
  expect(await screen.findByText(/cut short/)).toBeOnTheScreen();

  pickNext([{ name: 'old.json', content: backupText(newTrainee()) }]);
  await press('Restore from file');
  expect(await screen.findByText(/You will lose 3 workouts/)).toBeOnTheScreen();
  await press('Cancel');
  expect(phoneStorage.values).toEqual(before);
});

test('a backup holds the changes that a full storage could not take', async () => {
  const store = await renderApp(threeWorkouts(), '/backup');
  phoneStorage.writesLeft = 0;
  await act(async () => void store.dispatch(profileChanged({ weightKg: 81 })));
  await act(settle);
  const folder = pickFolderNext();
  await fireEvent.press(screen.getAllByRole('button', { name: 'Save backup file' })[0]);
  await act(settle);
  expect(JSON.parse(savedTexts(folder)[0]).profile.weightKg).toBe(81);
});

test('a backup waits for the whole history, and is refused if that cannot be read', async () => {
  phoneStorage.reset(storageEntries(longHistory(60)));
  const store = launch();
  phoneStorage.failReads = true;
  await expect(store.dispatch(makeBackup())).rejects.toThrow('would be incomplete');
  phoneStorage.failReads = false;
  expect(JSON.parse((await store.dispatch(makeBackup())).json).sessions).toHaveLength(60);
});

test("a restore keeps this device's lock and links", async () => {
  const cloudLink = { provider: 'dropbox', connected: true, accountLabel: 'other phone', lastBackupAt: null };
  const store = await startApp(newTrainee());
  const before = store.getState().data;
  const file = backupText({ ...threeWorkouts(), cloudLink, security: { biometricEnabled: true } });
  await store.dispatch(restoreFrom(bytesOf(file), agree));
  expect(store.getState().data).toEqual({ ...before, ...portable(threeWorkouts()) });
});
