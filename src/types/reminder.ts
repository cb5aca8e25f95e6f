import { z } from 'zod';
import { idSchema, wholeNumber } from './fields';

export const reminderSchema = z.object({
  id: idSchema,
  hour: wholeNumber({ min: 0, max: 23 }),
  minute: wholeNumber({ min: 0, max: 59 }),
  /** ISO numbers: Monday is 1. */
  weekdays: z.array(wholeNumber({ min: 1, max: 7 })),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});
export type Reminder = z.infer<typeof reminderSchema>;

export type TimeOfDay = Pick<Reminder, 'hour' | 'minute'>;
export type ReminderDraft = Omit<Reminder, 'notificationIds'>;

/** One weekday of one reminder, as the system is asked for it. */
export interface WeeklyAlert extends TimeOfDay {
  id: string;
  weekday: number;
}
