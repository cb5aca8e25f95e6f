import type { Reminder, ReminderDraft, WeeklyAlert } from '@/types/reminder';
import { sum } from '../numbers';
import { replaceById } from '../records';

/** iOS keeps 64 pending notifications. A hands-free workout needs up to 11 of them. */
export const MAX_WEEKLY_ALERTS = 53;

export const ALERT_ID_PREFIX = 'reminder/';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A reminder's weekdays, sorted and without the repeats that a backup may hold. */
export const weekdaysOf = ({ weekdays }: Pick<Reminder, 'weekdays'>): number[] =>
  ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));

export function alertsOf(reminder: ReminderDraft): WeeklyAlert[] {
  const { id, hour, minute, enabled } = reminder;
  return enabled
    ? weekdaysOf(reminder).map((weekday) => ({
        id: `${ALERT_ID_PREFIX}${id}/${weekday}`,
        weekday,
        hour,
        minute,
      }))
    : [];
}

/** A reminder rings on all of its days or on none, and older ones come first. */
export function remindersThatRing(reminders: readonly Reminder[]): Reminder[] {
  let room = MAX_WEEKLY_ALERTS;
  return reminders.filter((reminder) => {
    const { length } = alertsOf(reminder);
    if (length === 0 || length > room) return false;
    room -= length;
    return true;
  });
}

/** How many more weekly notifications fit, not counting those of the reminder being changed. */
export function roomLeft(reminders: readonly Reminder[], changedId?: string): number {
  const others = remindersThatRing(reminders).filter(({ id }) => id !== changedId);
  return MAX_WEEKLY_ALERTS - sum(others.map((reminder) => alertsOf(reminder).length));
}

export function withReminder(reminders: readonly Reminder[], draft: ReminderDraft): Reminder[] {
  const saved = {
    ...draft,
    weekdays: weekdaysOf(draft),
    notificationIds: alertsOf(draft).map(({ id }) => id),
  };
  return reminders.some(({ id }) => id === draft.id) ? replaceById(reminders, saved) : [...reminders, saved];
}

/** The weekday of `moment` and the two that follow a rest day each, at the quarter hour before it. */
export function threeDaysFrom(moment: number): Pick<Reminder, 'hour' | 'minute' | 'weekdays'> {
  const date = new Date(moment);
  return {
    hour: date.getHours(),
    minute: date.getMinutes() - (date.getMinutes() % 15),
    weekdays: [0, 2, 4].map((later) => (date.getDay() + later) % 7 || 7),
  };
}

/** Another reminder at the same time, on any of the same days. */
export const clashOf = (reminders: readonly Reminder[], draft: ReminderDraft): Reminder | undefined =>
  reminders.find(
    ({ id, hour, minute, weekdays }) =>
      id !== draft.id &&
      hour === draft.hour &&
      minute === draft.minute &&
      weekdays.some((weekday) => draft.weekdays.includes(weekday)),
  );
