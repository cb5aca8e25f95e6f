import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Level, Plan } from '@/types/plan';
import { carriedOver } from '../fitting/carriedOver';
import { fitPlan } from '../fitting/fitPlan';
import { latestMax } from '../maxes';
import { builtInEnrollments, enroll } from '../enrollments';
import { endWorkoutEarly } from '../workoutFlow';

/** A built-in plan as it would be if started now. */
export function planAtLevel(book: Logbook, level: Level, id: string = level): Plan {
  const max = latestMax(book);
  return fitPlan({ id, level, max, ...carriedOver(book) });
}

export const nextRoundNumber = (book: Pick<Logbook, 'enrollments' | 'plans'>): number =>
  builtInEnrollments(book).filter(({ enrollment }) => enrollment.status === 'completed').length + 1;

/** A built-in level, or a stored custom plan. */
export type PlanChoice = { level: Level } | { planId: string };

/** A workout under way belongs to the old plan, so it is saved as it stands. */
export function activatePlan(
  book: Logbook,
  { id, now, choice }: { id: string; now: number; choice: PlanChoice },
): LogbookChange {
  const plan =
    'level' in choice
      ? planAtLevel(book, choice.level, id)
      : book.plans.find((stored) => stored.id === choice.planId && !stored.archived);
  if (!plan || !book.profile || book.enrollments.some((enrollment) => enrollment.id === id)) return {};
  const ended = { ...endWorkoutEarly(book, now), liveWorkout: null };
  return { ...ended, ...enroll({ ...book, ...ended }, { id, plan, now }) };
}
