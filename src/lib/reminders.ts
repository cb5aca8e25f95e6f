import type { Reminder, ReminderDraft, WeeklyAlert } from '@/types/reminder';
import { sum } from './numbers';

/** iOS keeps 64 pending notifications. The others are left for the rest alert. */
export const MAX_WEEKLY_ALERTS = 60;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** In order and once each, whatever a backup held. */
export const daysOf = ({ weekdays }: Pick<Reminder, 'weekdays'>): number[] =>
  ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));

export function alertsOf(reminder: ReminderDraft): WeeklyAlert[] {
  const { id, hour, minute, enabled } = reminder;
  return enabled
    ? daysOf(reminder).map((weekday) => ({ id: `reminder/${id}/${weekday}`, weekday, hour, minute }))
    : [];
}

/** A reminder rings on all of its days or on none, and older ones come first. */
export function ringing(reminders: readonly Reminder[]): Reminder[] {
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
  const others = ringing(reminders).filter(({ id }) => id !== changedId);
  return MAX_WEEKLY_ALERTS - sum(others.map((reminder) => alertsOf(reminder).length));
}

export function withReminder(reminders: readonly Reminder[], draft: ReminderDraft): Reminder[] {
  const saved = { ...draft, weekdays: daysOf(draft), notificationIds: alertsOf(draft).map(({ id }) => id) };
  return reminders.some(({ id }) => id === draft.id)
    ? reminders.map((reminder) => (reminder.id === draft.id ? saved : reminder))
    : [...reminders, saved];
}

/** Why this reminder cannot be saved as it is. */
export function problemWith(reminders: readonly Reminder[], draft: ReminderDraft): string | undefined {
  if (draft.weekdays.length === 0) return 'Choose at least one day.';
  const [needed, room] = [alertsOf(draft).length, roomLeft(reminders, draft.id)];
  if (needed <= room) return undefined;
  return `Reminders can ring ${MAX_WEEKLY_ALERTS} times a week. This one needs ${needed}, with room for ${room}. Choose fewer days, or switch another reminder off.`;
}
