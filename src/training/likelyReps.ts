import type { PlanDay } from '@/types/plan';
import type { Session } from '@/types/workout';
import { movementAt } from './planDay';

const CHOICES = 5;

/** Counts to offer for a max-effort set: around last time's, or a little past the last test. */
export function likelyReps(day: PlanDay, last: Session | undefined, testedMax: number): number[] {
  const minimum = day.sets.at(-1) ?? 1;
  const lastSet = last && !last.isTest && !last.endedEarly ? last.sets.at(-1) : undefined;
  const isComparable = lastSet && (lastSet.movement ?? 'pullup') === movementAt(day, day.sets.length - 1);
  const expected = day.isTest ? testedMax + 1 : Math.max(minimum, isComparable ? lastSet.actualReps - 1 : 0);
  const first = Math.max(0, expected - 1);
  const counts = Array.from({ length: CHOICES }, (_, index) => first + index);
  return !day.isTest && minimum < first ? [minimum, ...counts.slice(1)] : counts;
}
