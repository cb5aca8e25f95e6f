import type { Reminder, TimeOfDay } from '@/types/reminder';
import { weekdaysOf } from './schedule';

const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const USUAL_SETS: Record<string, string> = {
  '': 'No days',
  12345: 'Weekdays',
  67: 'Weekends',
  1234567: 'Every day',
};

export const weekdayName = (weekday: number): string => NAMES[weekday - 1] ?? '';

export const shortWeekdayName = (weekday: number): string => weekdayName(weekday).slice(0, 3);

export function daysText(reminder: Pick<Reminder, 'weekdays'>): string {
  const days = weekdaysOf(reminder);
  return USUAL_SETS[days.join('')] ?? days.map(days.length === 1 ? weekdayName : shortWeekdayName).join(', ');
}

export const timeText = ({ hour, minute }: TimeOfDay): string =>
  [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
