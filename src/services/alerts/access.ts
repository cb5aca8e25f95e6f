import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { restingChannel } from './channels';
import { REST_END_ID, RESTING_ID } from './ids';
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

/** With the app open, a cue ends the rest and the rest's details wait quietly for the lock screen. */
export function showWhileOpen(): void {
  setNotificationHandler({
    handleNotification: async ({ request: { identifier } }) => {
      const isRest = identifier === RESTING_ID || identifier === REST_END_ID;
      return {
        shouldShowBanner: !isRest,
        shouldShowList: identifier !== REST_END_ID,
        shouldPlaySound: !isRest,
        shouldSetBadge: false,
      };
    },
  });
}
