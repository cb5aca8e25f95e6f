import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { restingChannel } from './channels';
import { REST_END_ID, RESTING_ID, SET_ID_PREFIX } from './ids';
import type { AlertAccess } from './types';

export async function alertAccess(): Promise<AlertAccess> {
  const { granted, canAskAgain, status } = await getPermissionsAsync();
  if (!granted) return canAskAgain || status === 'undetermined' ? 'unasked' : 'denied';
  return (await getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

/** Takes the next step toward access: the system's prompt, or the page in its settings. */
export async function requestAlertAccess(): Promise<void> {
  const access = await alertAccess();
  if (access === 'denied') await Linking.openSettings();
  else if (access === 'inexact') await requestExactAlarmPermissionsAsync();
  else {
    // Android prompts only once a channel exists.
    await restingChannel();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
}

/** With the app open, a cue announces each set, and the rest's details wait quietly for the lock screen. */
export function showWhileOpen(): void {
  setNotificationHandler({
    handleNotification: async ({ request: { identifier } }) => {
      const isCued = identifier === REST_END_ID || identifier.startsWith(SET_ID_PREFIX);
      const isQuiet = isCued || identifier === RESTING_ID;
      return {
        shouldShowBanner: !isQuiet,
        shouldShowList: !isCued,
        shouldPlaySound: !isQuiet,
        shouldSetBadge: false,
      };
    },
  });
}
