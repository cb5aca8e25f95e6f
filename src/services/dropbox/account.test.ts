import { runInThisContext } from 'node:vm';
import { SignedOutError } from '@/types/cloudLink';
import { APP_KEY, DropboxStandIn, routeError } from '@test/dropboxStandIn';
import { keychain } from '@test/fakes/expo-secure-store';
import { authBrowser } from '@test/fakes/expo-web-browser';
import { until } from '@test/http';
import { redirectSystemPath } from '../../../app/+native-intent';
import { dropboxAccount } from './account';
import { DropboxApi } from './api';
import * as browserSignIn from './signIn.web';

const nodeFetch = runInThisContext('fetch');
const account = dropboxAccount(APP_KEY);
let dropbox: DropboxStandIn;

beforeAll(() => void jest.useFakeTimers());

beforeEach(async () => {
  dropbox = new DropboxStandIn();
  await dropbox.start();
  globalThis.fetch = ((url, options) => nodeFetch(dropbox.localUrl(url), options)) as any;
  authBrowser.visit = dropbox.authorize;
  expect(await account.connect()).toBe('trainee@example.com');
  dropbox.routesCalled = [];
});

afterEach(() => dropbox.stop());

test('an upload downloads unchanged, and never overwrites another', async () => {
  await account.upload('zoë.json', '{"name":"日本 💪"}');
  await account.upload('zoë.json', '{}');
  expect(Buffer.from(await account.download('zoë.json')).toString()).toBe('{"name":"日本 💪"}');
  expect(await account.list()).toHaveLength(2);
});

test('the list has the backups of every page, newest first, even if the cursor is reset', async () => {
  for (const day of [3, 1, 5, 2, 4])
    dropbox.files.set(`${day}.json`, { content: '', modified: `2027-01-0${day}T10:00:00Z` });
  dropbox.files.set('photo.jpg', { content: '', modified: '2027-01-09T10:00:00Z' });
  dropbox.faults.set('files/list_folder/continue', routeError('reset'));
  expect((await account.list()).map(({ name }) => name)).toEqual([
    '5.json',
    '4.json',
    '3.json',
    '2.json',
    '1.json',
  ]);
});

test('an expired token is refreshed once, and a refused refresh means connecting again', async () => {
  dropbox.expireTokens();
  await account.list();
  expect(dropbox.routesCalled).toEqual(['files/list_folder', 'oauth2/token', 'files/list_folder']);

  dropbox.expireTokens();
  dropbox.faults.set('oauth2/token', [503, '<html>']);
  await expect(account.list()).rejects.toThrow('having trouble');
  dropbox.refreshTokens.clear();
  await expect(account.list()).rejects.toThrow(SignedOutError);
});

test.each<[any, string]>([
  [routeError('path/insufficient_space'), 'Your Dropbox is full'],
  [routeError('missing_scope', 401), 'Connect again'],
  [[500, '<html>'], 'having trouble (error 500)'],
  [[400, 'Bad request'], 'refused the request (error 400)'],
  [[200, '<html>Sign in to this network</html>'], 'cannot read'],
])('a failed upload names its cause (case %#)', async (fault, cause) => {
  dropbox.faults.set('files/upload', fault);
  await expect(account.upload('a.json', '{}')).rejects.toThrow(cause);
});

test('a download says when the file is gone or too large', async () => {
  await expect(account.download('gone.json')).rejects.toThrow('no longer in your Dropbox');
  dropbox.faults.set('files/download', [200, '{', { 'Content-Length': '50000001' }]);
  await expect(account.download('huge.json')).rejects.toThrow('over 50 MB');
});

test('a rate limit is waited out', async () => {
  dropbox.faults.set('files/list_folder', [429, '', { 'Retry-After': '30' }]);
  await expect(account.list()).rejects.toThrow('in 30 seconds');
  jest.advanceTimersByTime(29_000);
  await expect(account.list()).rejects.toThrow('in 1 second.');
  expect(dropbox.routesCalled).toHaveLength(1);
  jest.advanceTimersByTime(1000);
  expect(await account.list()).toEqual([]);
});

test('a reply that stalls times out after 20 seconds', async () => {
  dropbox.faults.set('files/download', 'stall');
  const outcome = account.download('a.json').catch(String);
  await until(() => dropbox.routesCalled.length === 1);
  jest.advanceTimersByTime(20_000);
  expect(await outcome).toContain('did not answer within 20 seconds');
});

test('disconnecting revokes the tokens and removes them from the keychain', async () => {
  expect([...keychain.values.values()]).toEqual([...dropbox.refreshTokens]);
  dropbox.expireTokens();
  await account.disconnect();
  expect([dropbox.refreshTokens.size, keychain.values.size]).toEqual([0, 0]);
});

test('a closed or declined sign-in links nothing, and one with the wrong state is refused', async () => {
  authBrowser.visit = () => null;
  expect(await account.connect()).toBeNull();
  authBrowser.visit = (url) => dropbox.authorize(url).replace(/code=[^&]+/, 'error=access_denied');
  expect(await account.connect()).toBeNull();
  authBrowser.visit = (url) => `${dropbox.authorize(url)}x`;
  await expect(account.connect()).rejects.toThrow('state_mismatch');
  expect(dropbox.routesCalled).toEqual([]);
});

test('the router ignores the sign-in redirect, and no other link', () => {
  expect(redirectSystemPath({ path: 'pullupcoach://dropbox-sign-in?code=1' })).toBeNull();
  expect(redirectSystemPath({ path: 'pullupcoach://history' })).toBe('pullupcoach://history');
});

test("a browser's sign-in picks up once when the tab comes back", async () => {
  const kept = new Map();
  const goTo = (url) => {
    const { href, search } = new URL(dropbox.authorize(url));
    Object.assign(location, { href, search });
  };
  Object.defineProperty(globalThis, 'location', { value: { origin: 'http://127.0.0.1', assign: goTo } });
  globalThis.sessionStorage = {
    getItem: (key) => kept.get(key) ?? null,
    setItem: (key, value) => kept.set(key, value),
    removeItem: (key) => kept.delete(key),
  } as any;

  await browserSignIn.signIn(APP_KEY);
  await new DropboxApi(APP_KEY).redeem(browserSignIn.resumeSignIn(APP_KEY)!);
  expect(dropbox.refreshTokens.size).toBe(2);
  expect(browserSignIn.resumeSignIn(APP_KEY)).toBeNull();
});
