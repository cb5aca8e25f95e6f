import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { WeeklyAlert } from '@/types/reminder';
import { REST_END_ID, RESTING_ID } from '../alerts/ids';

const CHANNEL_ID = 'reminders';

export const canSchedule: boolean = true;

/** Leaves the system holding just these and the rest alert. A known id is replaced, which renews its time. */
export async function scheduleOnly(alerts: readonly WeeklyAlert[]): Promise<void> {
  const kept = new Set([RESTING_ID, REST_END_ID, ...alerts.map(({ id }) => id)]);
  // Cancelling comes first, since iOS drops whatever goes past its limit.
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!kept.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  if (alerts.length === 0) return;

  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Training reminders',
    importance: AndroidImportance.HIGH,
  });
  for (const { id, weekday, hour, minute } of alerts) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title: 'Time for pull-ups', body: 'Your next workout is ready when you are.' },
      trigger: {
        type: SchedulableTriggerInputTypes.WEEKLY,
        // Expo counts from Sunday, and the app from Monday.
        weekday: (weekday % 7) + 1,
        hour,
        minute,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const dismissDelivered = (): Promise<void> => dismissAllNotificationsAsync();
