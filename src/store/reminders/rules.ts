import { withoutId } from '@/lib/records';
import { withReminder } from '@/lib/reminders/schedule';
import type { ReminderDraft } from '@/types/reminder';
import { defineRules } from '../defineRules';

export const reminderRules = defineRules('reminders', {
  reminderSaved: ({ reminders }, draft: ReminderDraft) => ({ reminders: withReminder(reminders, draft) }),
  reminderDeleted: ({ reminders }, id: string) => ({ reminders: withoutId(reminders, id) }),
});

export const { reminderSaved, reminderDeleted } = reminderRules.actions;
