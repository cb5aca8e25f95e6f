import { TurboModuleRegistry } from 'react-native';
import type * as WatchConnectivity from 'react-native-watch-connectivity';
import type { Pairing } from '@/types/watch';
import type { WatchEvents } from './types';

/** The library throws as it loads if its native half is missing. */
const connectivity = (): typeof WatchConnectivity | null =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  TurboModuleRegistry.get('WatchConnectivity') ? require('react-native-watch-connectivity') : null;

export async function readPairing(): Promise<Pairing> {
  const watch = connectivity();
  if (!watch) return 'unsupported';
  if (!(await watch.getIsPaired())) return 'unpaired';
  return (await watch.getIsWatchAppInstalled()) ? 'paired' : 'appMissing';
}

export function listenToWatch({ onReport, onPairingChange, onSendFailure }: WatchEvents): void {
  const events = connectivity()?.watchEvents;
  events?.on('user-info', (items) => items.forEach(({ text }) => onReport(String(text))));
  events?.on('paired', onPairingChange);
  events?.on('installed', onPairingChange);
  events?.on('application-context-error', onSendFailure);
}

/** The library hands waiting reports to the listener by itself. */
export const waitingReports = async (): Promise<string[]> => [];

/** As one string, because a payload cannot hold null. */
export const sendToWatch = async (text: string): Promise<void> =>
  connectivity()?.updateApplicationContext({ text });
