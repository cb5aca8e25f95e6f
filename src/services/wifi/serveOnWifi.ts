import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { causeOf } from '@/lib/errors';
import { startBackupServer } from './backupServer';
import type { ServeOnWifi, WifiStatus } from './types';

export const canServe: boolean = true;

const SERVE_MINUTES = 10;

const freshCode = (): string =>
  String((getRandomValues(new Uint32Array(1))[0] ?? 0) % 1_000_000).padStart(6, '0');

function addressOf(state: NetInfoState): string | null {
  const address = state.type === 'wifi' ? state.details.ipAddress : null;
  return address && address !== '0.0.0.0' ? address : null;
}

/** Android 17 blocks connections from the local network until the trainee allows them. */
async function mayListen(): Promise<boolean> {
  const needsPermission = Platform.OS === 'android' && Platform.Version >= 37;
  if (!needsPermission) return true;
  return (await PermissionsAndroid.request('android.permission.ACCESS_LOCAL_NETWORK')) === 'granted';
}

/** Serves on the Wi-Fi address alone, and follows it as the phone joins and leaves networks. */
export const serveOnWifi: ServeOnWifi = (handlers, report) => {
  let isOver = false;
  let address: string | null | undefined;
  let stopServer: (() => void) | undefined;
  let stopWatching: (() => void) | undefined;

  const deadline = setTimeout(
    () => end({ phase: 'stopped', reason: `Sharing stopped after ${SERVE_MINUTES} minutes.` }),
    SERVE_MINUTES * 60_000,
  );

  function end(status?: WifiStatus): void {
    if (isOver) return;
    isOver = true;
    clearTimeout(deadline);
    stopWatching?.();
    stopServer?.();
    if (status) report(status);
  }

  function follow(host: string | null): void {
    if (isOver || host === address) return;
    address = host;
    stopServer?.();
    report({ phase: host === null ? 'noWifi' : 'starting' });
    if (host === null) return;
    const code = freshCode();
    stopServer = startBackupServer({
      server: TcpSocket.createServer(),
      host,
      code,
      handlers,
      onListening: (url) => report({ phase: 'serving', url, code }),
      onFailure: (reason) => end({ phase: 'stopped', reason }),
    });
  }

  mayListen()
    .then((isAllowed) => {
      if (!isAllowed) end({ phase: 'denied' });
      if (isOver) return;
      // Otherwise the library polls a Google address.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      stopWatching = NetInfo.addEventListener((state) => follow(addressOf(state)));
    })
    .catch((error) => end({ phase: 'stopped', reason: causeOf(error) }));

  return () => end();
};
