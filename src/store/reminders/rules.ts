import { withReminder } from '@/lib/reminders';
import type { ReminderDraft } from '@/types/reminder';
import { defineRules } from '../defineRules';

export const reminderRules = defineRules('reminders', {
  reminderSaved: ({ reminders }, draft: ReminderDraft) => ({ reminders: withReminder(reminders, draft) }),
  reminderDeleted: ({ reminders }, deletedId: string) => ({
    reminders: reminders.filter(({ id }) => id !== deletedId),
  }),
});

export const { reminderSaved, reminderDeleted } = reminderRules.actions;
