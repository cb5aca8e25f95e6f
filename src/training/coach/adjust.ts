import { STRICT_FROM } from '@/data/levels';
import { limits } from '@/types/limits';
import type { Fit, PlanDay } from '@/types/plan';
import type { Session } from '@/types/workout';
import { fitDay } from '../fitting/fitPlan';
import { easeLadder, lighterLadder } from '../ladder/adjust';
import { clamp } from '@/lib/numbers';
import { movementAt } from '../planDay';
import { bestStrictSet, isShort } from '../scoring';

// How far each offer moves the targets.

const LIGHTER_SHARE = 0.85;
const HARDER_SHARE = 1.05;
/** A max-effort set that follows four working sets shows at most this much of the max. */
const TIRED_SHARE = 0.8;

/** No target is above what was done in that set. An easier movement in its place is taken as managed. */
const wasManaged = (day: PlanDay, { sets }: Session): boolean =>
  sets.every(({ index, actualReps, movement = 'pullup' }) => {
    return movementAt(day, index) !== movement || (day.sets[index] ?? 0) <= actualReps;
  });

/** A clear step down, and further until the failed workout would have passed. */
export function lighterFit(fit: Fit, failure: Session): Fit {
  if (fit.max < STRICT_FROM) return lighterLadder(fit, failure);
  // The best set is a floor, so one abandoned set cannot sink the plan.
  const best = bestStrictSet(failure.sets);
  // Short while fresh and short again after it: that first set was the max.
  const wasAllOut = failure.sets.length > 1 && failure.sets.slice(0, 2).every(isShort);
  let max = Math.min(Math.floor(fit.max * LIGHTER_SHARE), wasAllOut ? best : fit.max);
  while (max > best && !wasManaged(fitDay({ ...fit, max }, failure), failure)) max -= 1;
  return { ...fit, max };
}

/** `maxEffortReps` is the lesser of the two sets that earned the offer. */
export function harderFit(fit: Fit, maxEffortReps: number): Fit {
  if (fit.max < STRICT_FROM) return fit;
  const max = Math.max(Math.ceil(fit.max * HARDER_SHARE), Math.floor(maxEffortReps / TIRED_SHARE));
  return { ...fit, max: clamp(max, limits.testReps) };
}

/** A tenth lighter after two weeks away, a fifth after four and three tenths after eight. */
export function returnFit(fit: Fit, daysAway: number): Fit {
  const steps = daysAway >= 56 ? 3 : daysAway >= 28 ? 2 : 1;
  return fit.max < STRICT_FROM
    ? easeLadder(fit, steps)
    : { ...fit, max: Math.floor((fit.max * (10 - steps)) / 10) };
}
