import { act, screen } from 'expo-router/testing-library';
import { PermissionsAndroid, Platform } from 'react-native';
import { backupText, threeWorkouts } from '../backups';
import { joinNetwork } from '../fakes/@react-native-community+netinfo';
import { tcp } from '../fakes/react-native-tcp-socket';
import { request, until } from '../http';
import { newTrainee } from '../logbooks';
import { lockPhone, unlockPhone } from '../phone';
import { press, renderApp } from '../renderApp';

const waitFor = (isDone) => act(() => until(isDone));
const allClosed = () => waitFor(() => tcp.servers.size + tcp.sockets.size === 0);

async function serving(store) {
  await waitFor(() => store.getState().backup.wifi?.phase === 'serving');
  return store.getState().backup.wifi;
}

async function openSharing(data) {
  const store = await renderApp(data, '/backup/wifi');
  await act(async () => joinNetwork('wifi', '127.0.0.1'));
  return { store, ...(await serving(store)) };
}

/** Resolves once the phone asks. */
async function upload(url, code, data) {
  const reply = request(url, 'POST /backup', { 'X-Code': code }, backupText(data));
  while (!screen.queryByText('Replace my data')) await act(() => request(url, 'GET /'));
  return { reply };
}

test('it asks for Wi-Fi, shows the address and code once there is some, and stops on leaving', async () => {
  const store = await renderApp(threeWorkouts(), '/backup/wifi');
  await act(async () => joinNetwork('wifi', '0.0.0.0'));
  expect(screen.getByText('Connect to Wi-Fi to use this.')).toBeOnTheScreen();

  await act(async () => joinNetwork('wifi', '127.0.0.1'));
  const { url } = await serving(store);
  expect(screen.getByText(/^http:\/\/127\.0\.0\.1:\d+$/)).toHaveTextContent(url);
  const code = screen.getByText(/^\d{3} \d{3}$/).props.children.replace(' ', '');
  expect(JSON.parse((await request(url, 'GET /backup', { 'X-Code': code })).body).sessions).toHaveLength(3);
  await press('Back');
  await allClosed();
});

test('an upload replaces the data only once it is confirmed on the phone', async () => {
  const { store, url, code } = await openSharing(newTrainee());
  const declined = await upload(url, code, threeWorkouts());
  await press('Cancel');
  expect((await declined.reply).status).toBe(409);
  expect(store.getState().data.sessions).toEqual([]);

  const accepted = await upload(url, code, threeWorkouts());
  await press('Replace my data');
  expect((await accepted.reply).body).toMatch(/^Restored/);
  expect(store.getState().data.sessions).toHaveLength(3);
  await allClosed();

  await press('Settings');
  await press('Undo restore');
  expect(store.getState().data).toEqual(newTrainee());
});

test('locking stops it and declines a waiting upload, and a new start lasts 10 minutes', async () => {
  const { store, url, code } = await openSharing(newTrainee());
  const { reply } = await upload(url, code, threeWorkouts());
  await act(lockPhone);
  expect((await reply).status).toBe(409);
  await allClosed();

  await act(unlockPhone);
  await press('Start again');
  await serving(store);
  await act(() => jest.advanceTimersByTimeAsync(599_000));
  expect(tcp.servers.size).toBe(1);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Sharing stopped after 10 minutes.')).toBeOnTheScreen();
  await allClosed();
});

if (Platform.OS === 'android') {
  test('Android 17 is asked for the local network, and a refusal says what to do', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await renderApp(newTrainee(), '/backup/wifi');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    jest.restoreAllMocks();
  });
}
