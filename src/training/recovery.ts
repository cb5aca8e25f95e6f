import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { DAY_MS, dayNumber, toLocalDate } from '@/lib/calendar';
import { endOf } from './scoring';

/** Under 24 elapsed hours since the workout, whatever the clocks did. */
export const isTooSoon = (last: Session | undefined, now: number): boolean =>
  last !== undefined && Math.abs(now - endOf(last)) < DAY_MS;

export const testedToday = (test: MaxTest | undefined, today: string): boolean =>
  test !== undefined && !test.estimated && test.reps > 0 && toLocalDate(Date.parse(test.takenAt)) === today;

/** Days from today to the suggested workout: the plan's days spread over a week, and not on a test's day. */
export function daysUntilNext(
  last: Session | undefined,
  test: MaxTest | undefined,
  daysPerWeek: number,
  today: string,
): number {
  const gap = Math.floor(7 / daysPerWeek);
  const afterWorkout = last ? Math.min(gap, dayNumber(last.localDate) + gap - dayNumber(today)) : 0;
  return Math.max(afterWorkout, testedToday(test, today) ? 1 : 0);
}
