import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type NotificationContentInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { REST_SOUND, restEndChannel, VIBRATION_PATTERN } from './channels';
import type { AlertSwitches } from './types';

/** iOS vibrates only for a notification that has a sound. */
const SILENT_SOUND = 'rest_silent.wav';

/** Schedules a notification that is heard or felt at an exact time, on a locked phone too. */
export async function ringAt(
  identifier: string,
  at: number,
  content: NotificationContentInput,
  { sound, vibration }: AlertSwitches,
): Promise<void> {
  const channelId = await restEndChannel({ sound, vibration });
  const quietSound = vibration && Platform.OS === 'ios' ? SILENT_SOUND : false;
  await scheduleNotificationAsync({
    identifier,
    content: {
      ...content,
      sound: sound ? REST_SOUND : quietSound,
      // Android posts content with neither sound nor pattern as silent, whatever its channel says.
      ...(vibration && { vibrate: VIBRATION_PATTERN }),
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS rounds down to whole seconds, and refuses a date under a second away.
      date: Math.ceil(Math.max(at, Date.now() + 1500) / 1000) * 1000,
      delivery: 'alarmClock',
      channelId,
    },
  });
}

/** Calls it off, or takes it off the lock screen if it has rung. */
export async function cancelRing(identifier: string): Promise<void> {
  await cancelScheduledNotificationAsync(identifier);
  await dismissNotificationAsync(identifier);
}
