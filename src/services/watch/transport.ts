import { wearLink } from '@modules/wear-link';
import type { Pairing } from '@/types/watch';
import type { WatchEvents } from './types';

/** Declared by the Wear OS app, in its wear.xml. */
const WATCH_APP = 'pull_up_coach_watch';

export async function readPairing(): Promise<Pairing> {
  if (!wearLink) return 'unsupported';
  if (await wearLink.hasDeviceWith(WATCH_APP)) return 'paired';
  return (await wearLink.hasDeviceInReach()) ? 'appMissing' : 'unpaired';
}

export function listenToWatch({ onReport }: WatchEvents): void {
  wearLink?.addListener('onItem', ({ path, text }) => {
    if (path === '/report') onReport(text);
  });
}

/** What reached the phone while the app was closed. */
export const waitingReports = async (): Promise<string[]> => (await wearLink?.read('/report')) ?? [];

export const sendToWatch = async (text: string): Promise<void> => wearLink?.put('/briefing', text);
