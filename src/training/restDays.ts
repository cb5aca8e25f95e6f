import { DAY_MS, dateOfDay, dayNumber, toLocalDate } from '@/lib/calendar';
import { dateText } from '@/lib/text';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import type { ActivePlan } from './enrollments';
import { endOf } from './scoring';

/** The final test gets a longer rest before it than other days. */
const DAYS_BEFORE_TEST = 3;

/** Under 24 elapsed hours since the workout, whatever the clocks did. */
export const isTooSoon = (last: Session | undefined, now: number): boolean =>
  last !== undefined && Math.abs(now - endOf(last)) < DAY_MS;

export const testedToday = (test: MaxTest | undefined, today: string): boolean =>
  test !== undefined && !test.estimated && test.reps > 0 && toLocalDate(Date.parse(test.takenAt)) === today;

/** The days that the plan leaves between the last workout and its next. */
export const gapBefore = ({ plan, day }: Pick<ActivePlan, 'plan' | 'day'>): number =>
  day.isTest ? DAYS_BEFORE_TEST : Math.floor(7 / plan.daysPerWeek);

/** Days from today to the suggested workout: `gap` after the last one, and not on a test's day. */
export function daysUntilNext(
  last: Session | undefined,
  test: MaxTest | undefined,
  gap: number,
  today: string,
): number {
  const afterWorkout = last ? Math.min(gap, dayNumber(last.localDate) + gap - dayNumber(today)) : 0;
  return Math.max(afterWorkout, testedToday(test, today) ? 1 : 0);
}

/** "today", "tomorrow" or "Friday". */
export const dayName = (daysAhead: number, today: string): string =>
  ['today', 'tomorrow'][daysAhead] ?? dateText(dateOfDay(dayNumber(today) + daysAhead), 'EEEE');
