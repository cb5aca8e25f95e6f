import { defineRules } from '../defineRules';

export const reminderRules = defineRules('reminders', {});
