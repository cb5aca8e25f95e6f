import { posix } from 'node:path';
import { Platform } from 'react-native';
import { emptyData } from '@/db/layout';
import { replaceData } from '@/store/app/storage';
import { disk, pickFolderNext } from '@test/fakes/expo-file-system';
import { shareSheet } from '@test/fakes/expo-sharing';
import { newTrainee } from '@test/logbooks';
import { settle, startApp } from '@test/phone';
import { savedTexts } from '@test/savedFiles';
import { sendImage } from '../share';
import { saveTextFile } from './saveTextFile';

const isIos = Platform.OS === 'ios';
const inApp = () => [...disk.files.keys()].filter((path) => path.startsWith(disk.container));

function plant(...paths: string[]) {
  for (const path of paths) {
    disk.folders.add(posix.dirname(posix.dirname(path))).add(posix.dirname(path));
    disk.files.set(path, new Uint8Array(1));
  }
}

test('a saved file reaches the trainee, and no copy stays in the app', async () => {
  const folder = pickFolderNext();
  expect(await saveTextFile('a.json', '{"first":1}')).toBe(isIos ? 'handedOver' : 'saved');
  pickFolderNext();
  await saveTextFile('a.json', '{}');
  expect(savedTexts(folder)).toEqual(['{"first":1}', '{}']);
  expect(inApp()).toEqual([]);
});

test('a save that runs out of room fails, and leaves no part of the file', async () => {
  pickFolderNext();
  disk.capacity = 4;
  await expect(saveTextFile('a.json', '{"first":1}')).rejects.toThrow('ENOSPC');
  expect(disk.files.size).toBe(0);
});

test('a folder picker that is closed, or a share sheet that fails, leaves nothing', async () => {
  shareSheet.failure = new Error('No view controller.');
  expect(await saveTextFile('a.json', '{}').catch(String)).toMatch(
    isIos ? 'No view controller' : 'cancelled',
  );
  expect(disk.files.size).toBe(0);
});

test('a launch deletes the backups, images and picked copies that were left, and nothing else', async () => {
  if (!isIos) disk.container = '/data/user/0/app.pullupcoach';
  const cache = `${disk.container}/Caches`;
  const kept = [`${cache}/fonts/a.ttf`, `${disk.container}/Documents/pull-up-coach-mine.json`];
  plant(
    ...kept,
    `${cache}/pull-up-coach-2026-12-01-070000.json`,
    `${cache}/pull-up-coach-unreadable-data.json`,
    `${cache}/pull-ups-2026-12-0183749.png`,
    `${cache}/DocumentPicker/1.json`,
    `${cache}/incoming-track-0`,
    ...(isIos
      ? ['/app/A/tmp/ReactNative/1.png', '/app/A/tmp/app.pullupcoach-Inbox/backup.json']
      : ['/storage/emulated/0/Android/data/app.pullupcoach/Caches/pull-ups-2026-12-0112.png']),
  );
  await startApp(newTrainee());
  expect([...disk.files.keys()]).toEqual(kept);
});

test('only the latest shared image is kept for the other app to read, until a reset', async () => {
  const store = await startApp(newTrainee());
  const card = { current: {} as any };
  await sendImage(card, 'first');
  await sendImage(card, 'second');
  expect(inApp()).toEqual([expect.stringMatching(/second\.png$/)]);
  await store.dispatch(replaceData(emptyData, 'reset'));
  await settle();
  expect(inApp()).toEqual([]);
});
