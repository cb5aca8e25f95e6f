import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { emptyData } from '@/db/layout';
import * as realDropbox from '@/services/dropbox';
import { dropboxAccount } from '@/services/dropbox/account';
import { keepRefreshToken } from '@/services/dropbox/tokens';
import { replaceData } from '@/store/app/storage';
import { listDropbox } from '@/store/backup/dropbox';
import { sessionRemoved } from '@/store/history/rules';
import { SignedOutError } from '@/types/cloudLink';
import { threeWorkouts } from '../backups';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { keychain } from '../fakes/expo-secure-store';
import { MemoryCloud } from '../memoryCloud';
import { settle, startApp } from '../phone';
import { press, renderApp } from '../renderApp';

const linked = () => ({
  ...threeWorkouts(),
  cloudLink: { ...emptyData.cloudLink, connected: true, accountLabel: 'me' },
});

const servicesWith = (account) => ({
  dropbox: { ...realDropbox, isSetUp: () => true, openAccount: async () => account },
});

async function openWith(cloud, data) {
  const link = {
    connect: async () => 'trainee@example.com',
    resumeConnect: async () => null,
    disconnect: jest.fn(),
  };
  if (data.cloudLink.connected) await keepRefreshToken('kept');
  return renderApp(data, '/backup/dropbox', servicesWith({ ...cloud, ...link }));
}

test('connect, back up, delete a workout and restore', async () => {
  const store = await openWith(new MemoryCloud(), threeWorkouts());
  await press('Connect');
  expect(await screen.findByText('No backups in this Dropbox yet.')).toBeOnTheScreen();
  await press('Back up now');
  expect(await screen.findByText(/^Last backup: \d Jan 2027/)).toBeOnTheScreen();

  await act(async () => void store.dispatch(sessionRemoved(store.getState().data.sessions[0].id)));
  await press(/^Restore the backup of \d Jan 2027/);
  await press('Replace my data');
  expect(store.getState().data).toEqual({
    ...threeWorkouts(),
    cloudLink: expect.objectContaining({ connected: true }),
  });

  await press('Settings');
  await press('Undo restore');
  expect(store.getState().data.sessions).toHaveLength(2);
  expect(store.getState().data.cloudLink.connected).toBe(true);
});

test('in airplane mode, Back up now shows the cause with Retry, and the data stays as it is', async () => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  await keepRefreshToken('kept');
  await renderApp(linked(), '/backup/dropbox', servicesWith(dropboxAccount('key')));
  const before = new Map(phoneStorage.values);
  await press('Back up now');
  expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  const calls = jest.mocked(fetch).mock.calls.length;
  await press('Retry');
  expect(fetch).toHaveBeenCalledTimes(calls + 1);
  expect(phoneStorage.values).toEqual(before);

  await press('Disconnect');
  expect(await screen.findByText(/This device is disconnected/)).toBeOnTheScreen();
  expect(keychain.values.has('dropbox.refreshToken')).toBe(false);
});

test('Retry finishes a failed backup, and an expired sign-in leads to Connect', async () => {
  const cloud = new MemoryCloud();
  await openWith(cloud, linked());
  cloud.failure = new Error('Your Dropbox is full.');
  await press('Back up now');
  Object.assign(cloud, { failure: null, delayMs: 3000 });
  await press('Retry');
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(6000));
  expect(cloud.files.size).toBe(1);

  Object.assign(cloud, { failure: new SignedOutError(), delayMs: 0 });
  await press('Back up now');
  expect(await screen.findByText(/sign-in has expired/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
});

test('a backup that fails after the screen was left is still reported', async () => {
  const cloud = new MemoryCloud();
  await openWith(cloud, linked());
  Object.assign(cloud, { failure: new Error('Your Dropbox is full.'), delayMs: 3000 });
  await press('Back up now');
  await act(async () => router.replace('/'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('The backup to Dropbox failed')).toBeOnTheScreen();
  expect(screen.getByText('Your Dropbox is full.')).toBeOnTheScreen();
  await press('OK');
  expect(screen.queryByText('Your Dropbox is full.')).toBeNull();
});

test('an upload counts even if listing then fails, and Retry only lists', async () => {
  const cloud = new MemoryCloud();
  const [list, upload] = [jest.fn(cloud.list), jest.fn(cloud.upload)];
  await openWith({ ...cloud, list, upload }, linked());
  list.mockRejectedValueOnce(new Error('Dropbox is having trouble.'));
  await press('Back up now');
  expect(screen.getByText('Backed up to Dropbox.')).toBeOnTheScreen();
  expect(screen.getByText(/^The list of your backups did not load/)).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByRole('button', { name: /^Restore the backup of/ })).toBeOnTheScreen();
  expect(upload).toHaveBeenCalledTimes(1);
});

test('an account whose token is gone is not shown as connected, but an unreadable keychain changes nothing', async () => {
  keychain.failReads = true;
  expect((await startApp(linked())).getState().data.cloudLink).toEqual(linked().cloudLink);
  keychain.failReads = false;
  expect((await startApp()).getState().data.cloudLink).toEqual(emptyData.cloudLink);
});

test('a reset forgets the token without waiting for Dropbox, and says so if it could not be revoked', async () => {
  await keepRefreshToken('kept');
  const store = await renderApp(linked(), '/', servicesWith(dropboxAccount('key')));
  let failRequest;
  globalThis.fetch = jest.fn(() => new Promise((_resolve, reject) => (failRequest = reject)));
  await act(() => store.dispatch(replaceData(emptyData, 'reset')).then(settle));
  expect(jest.mocked(fetch).mock.calls[0][1].body).toContain('refresh_token=kept');
  expect(keychain.values.size).toBe(0);

  await act(async () => failRequest(new TypeError('Network request failed')));
  expect(await screen.findByText(/remove the app in your Dropbox settings/)).toBeOnTheScreen();
});

test('a token left by an earlier install is not used', async () => {
  await keepRefreshToken('left by the last install');
  const store = await startApp(threeWorkouts(), servicesWith(new MemoryCloud()));
  await expect(store.dispatch(listDropbox())).rejects.toThrow(SignedOutError);
});
