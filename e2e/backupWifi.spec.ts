// Chromium is the computer. The phone is the app's own server, export and reader, in this process.
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readBackup } from '@/db/backup/readBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { startBackupServer } from '@/services/wifi/backupServer';
import { removeSession } from '@/training/progression';
import { bytesOf, threeWorkouts } from '@test/backups';
import { createServer, tcp } from '@test/fakes/react-native-tcp-socket';
import { apply, NOW } from '@test/logbooks';
import { chooseFiles, expect, expectAccessible, press, test as base } from './support/app';

const original = {
  ...threeWorkouts(),
  tracks: [{ id: 'song', title: 'Ça ira 日本語 💪', fileUri: 'song.mp3', durationSec: 180 }],
};

const test = base.extend<{ phone: any }>({
  phone: async ({ page }, use) => {
    const phone = { data: original as any, confirmation: Promise.withResolvers<boolean>() };
    const handlers = {
      download: async () => writeBackup(phone.data, 'Zoë’s phone', NOW),
      async upload(bytes) {
        const { data } = readBackup(bytes);
        const isConfirmed = await phone.confirmation.promise;
        if (isConfirmed) phone.data = { ...phone.data, ...data };
        return isConfirmed;
      },
    };
    // Every character of more than one byte is split.
    tcp.packetBytes = 1;
    const { promise: url, resolve: onListening, reject: onFailure } = Promise.withResolvers<string>();
    const options = { host: '127.0.0.1', code: '012345', handlers, onListening, onFailure };
    const stop = startBackupServer({ server: createServer(), ...options });
    await page.goto(await url);
    await page.getByLabel('Code on the phone').fill('012 345');
    await use(phone);
    stop();
  },
});

async function upload(page: Page, buffer: Buffer) {
  await chooseFiles(page, 'Upload a backup', { name: 'backup.json', mimeType: 'application/json', buffer });
}

test('download the backup, delete a workout, upload the file: all three are back', async ({
  page,
  phone,
}) => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download backup')]);
  expect(download.suggestedFilename()).toMatch(/^pull-up-coach-2027-01-0.*\.json$/);
  phone.data = { ...apply(phone.data, removeSession, original.sessions[2].id), tracks: [] };

  await upload(page, await readFile(await download.path()));
  await expect(page.getByRole('status')).toContainText('Confirm the restore on the phone');
  expect(phone.data.sessions).toHaveLength(2);
  phone.confirmation.resolve(true);
  await expect(page.getByRole('status')).toContainText('Restored.');
  expect(phone.data).toEqual(original);
});

test('a malformed upload or a wrong code shows an error, and the data is unchanged', async ({
  page,
  phone,
}) => {
  phone.confirmation.resolve(true);
  await upload(page, bytesOf('{"meta": {"schemaVersion": 1'));
  await expect(page.getByRole('status')).toContainText('cut short or broken. Nothing was changed.');
  await page.getByLabel('Code on the phone').fill('999999');
  await press(page, 'Download backup');
  await expect(page.getByRole('status')).toHaveText('Wrong code. 4 attempts left.');
  expect(phone.data).toBe(original);
  await expectAccessible(page);
});
