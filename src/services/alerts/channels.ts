import {
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { AlertSwitches } from './types';

export const REST_SOUND = 'rest_end.wav';

export const VIBRATION_PATTERN = [0, 400, 150, 400];

const lockscreenVisibility = AndroidNotificationVisibility.PUBLIC;

/** An Android channel's sound and vibration are fixed when it is made, so each mix has its own. */
export async function restEndChannel({ sound, vibration }: AlertSwitches): Promise<string> {
  const mix = [sound && 'sound', vibration && 'vibration'].filter(Boolean).join(' and ') || 'silent';
  const id = `rest_end_${mix.replaceAll(' ', '_')}`;
  await setNotificationChannelAsync(id, {
    name: `End of rest (${mix})`,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility,
    sound: sound ? REST_SOUND : null,
    enableVibrate: vibration,
    vibrationPattern: vibration ? VIBRATION_PATTERN : null,
  });
  return id;
}

export async function restingChannel(): Promise<string> {
  // Android hides low-importance notifications from the lock screen.
  const importance = AndroidImportance.DEFAULT;
  await setNotificationChannelAsync('resting', {
    name: 'During a rest',
    importance,
    lockscreenVisibility,
    sound: null,
    enableVibrate: false,
  });
  return 'resting';
}
