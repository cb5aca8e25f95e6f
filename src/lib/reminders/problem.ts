import type { Reminder, ReminderDraft } from '@/types/reminder';
import { alertsOf, clashOf, MAX_WEEKLY_ALERTS, roomLeft } from './schedule';
import { daysText, timeText } from './wording';

/** Why this reminder cannot be saved as it is. */
export function reminderProblem(reminders: readonly Reminder[], draft: ReminderDraft): string | undefined {
  if (draft.weekdays.length === 0) return 'Choose at least one day.';

  // A backup can hold two reminders that clash, and either must still switch off.
  const isSwitchingOff = !draft.enabled && reminders.some(({ id, enabled }) => id === draft.id && enabled);
  const clash = isSwitchingOff ? undefined : clashOf(reminders, draft);
  if (clash) {
    return `You already have a reminder at ${timeText(clash)} (${daysText(clash)}). Change that one, or choose another time or other days.`;
  }

  const [needed, room] = [alertsOf(draft).length, roomLeft(reminders, draft.id)];
  if (needed <= room) return undefined;
  return `Reminders can ring ${MAX_WEEKLY_ALERTS} times a week. This one needs ${needed}, with room for ${room}. Choose fewer days, or switch another reminder off.`;
}
