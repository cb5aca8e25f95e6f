import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { ALERT_ID_PREFIX } from '@/lib/reminders/schedule';
import type { WeeklyAlert } from '@/types/reminder';

const CHANNEL_ID = 'reminders';

export const canSchedule: boolean = true;

/** Leaves the system holding just these reminders. A known id is replaced, which renews its time. */
export async function scheduleOnly(alerts: readonly WeeklyAlert[]): Promise<void> {
  const kept = new Set(alerts.map(({ id }) => id));
  // Cancelling comes first, since iOS drops whatever goes past its limit.
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    const isStray = identifier.startsWith(ALERT_ID_PREFIX) && !kept.has(identifier);
    if (isStray) await cancelScheduledNotificationAsync(identifier);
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
