import { STRICT_FROM } from '@/data/levels';
import { withoutId } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Level, Pattern, Plan } from '@/types/plan';
import { asOf } from '../asOf';
import { activePlanOf, builtInEnrollments, enroll, finalTestOf, lastTrainedRound } from '../enrollments';
import { carriedOver } from '../fitting/carriedOver';
import { fitPlan } from '../fitting/fitPlan';
import { nextPattern } from '../fitting/patterns';
import { latestMax } from '../maxes';
import { endWorkoutEarly } from '../workoutFlow';
import { estimateAt } from './estimate';
import { doubtIn, wasFlat } from './progress';
import { timelineOf } from './timeline';

/** The pattern to try next, if the last round ended without a gain. */
export function patternAfterFlatRound(book: Logbook, now: number): Pattern | null {
  const last = lastTrainedRound(book);
  const fit = last?.plan.fit;
  const isKeeping = fit?.pattern === 'upkeep' || carriedOver(book).pattern === 'upkeep';
  if (!last || !fit || fit.max < STRICT_FROM || isKeeping) return null;
  return wasFlat(timelineOf(book, now), last.enrollment) ? nextPattern(fit.pattern) : null;
}

/** A pattern that a flat round led to holds through a restart, until a final test has judged it. */
function patternOnTrial(book: Logbook): Pattern | undefined {
  const pattern = activePlanOf(book)?.plan.fit?.pattern;
  return pattern === 'upkeep' || carriedOver(book).pattern || finalTestOf(book) ? undefined : pattern;
}

/** A built-in plan as it would be if started now, fitted to the estimate. */
export function planAtLevel(book: Logbook, level: Level, now: number, id: string = level): Plan {
  // A test in doubt is not yet taken into account, so trusting it later leads to a refit.
  const { tests, sessions, profile } = asOf(book, now);
  const doubted = doubtIn(timelineOf(book, now))?.test.id ?? '';
  const tested = latestMax({
    profile,
    tests: withoutId(tests, doubted),
    sessions: withoutId(sessions, doubted),
  });
  const max = estimateAt(book, now)?.reps ?? tested;
  const pattern = patternAfterFlatRound(book, now) ?? patternOnTrial(book);
  const plan = fitPlan({ id, level, max, ...carriedOver(book), ...(pattern && { pattern }) });
  return { ...plan, fit: plan.fit && { ...plan.fit, tested } };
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
      ? planAtLevel(book, choice.level, now, id)
      : book.plans.find((stored) => stored.id === choice.planId && !stored.archived);
  if (!plan || !book.profile || book.enrollments.some((enrollment) => enrollment.id === id)) return {};
  const ended = { ...endWorkoutEarly(book, now), liveWorkout: null };
  return { ...ended, ...enroll({ ...book, ...ended }, { id, plan, now }) };
}
