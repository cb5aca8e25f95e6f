import { STRICT_FROM } from '@/data/levels';
import { sum } from '@/lib/numbers';
import type { Fit, PlanDay } from '@/types/plan';
import type { Session } from '@/types/workout';
import { fitDay } from '../fitting/fitPlan';
import { easeLadder, lighterLadder } from '../ladder/adjust';
import { movementAt, type Position } from '../planDay';
import { bestStrictSet, isShort, isStrict } from '../scoring';
import { lossAfter } from './breaks';

// How far the offers after failures and breaks lower the targets.

/** From here on a break always costs a rep, even where its share of a small max rounds to nothing. */
const LONG_BREAK_DAYS = 28;
/** The share of the max that one step down the ladder stands for. */
const LOSS_PER_LADDER_STEP = 0.06;
const STEP_DOWN = 0.92;

const strictReps = (day: PlanDay): number =>
  sum(day.sets.filter((_, index) => movementAt(day, index) === 'pullup'));

interface Setback {
  failure: Session;
  failedDay: PlanDay;
  /** The day that the plan goes on from. */
  from: Position;
  estimated: number;
}

/** A clear step down, or to the estimate if that is lower, and on until both days ask for fewer strict reps. */
export function lighterFit(fit: Fit, { failure, failedDay, from, estimated }: Setback): Fit {
  if (fit.max < STRICT_FROM) return lighterLadder(fit, failure);
  // If the first two sets both fell short, the first was all out and shows the max.
  const wasAllOut = failure.sets.length > 1 && failure.sets.slice(0, 2).every(isShort);
  let max = Math.min(Math.floor(fit.max * STEP_DOWN), wasAllOut ? bestStrictSet(failure.sets) : estimated);
  // A workout that ended early holds only some of its targets.
  const asked = failure.endedEarly
    ? strictReps(failedDay)
    : sum(failure.sets.filter(isStrict).map((set) => set.targetReps));
  // Any ordinary day is heavier than a check-in, a rehearsal or a taper, so after those the one step is enough.
  const isLightDay = failedDay.isCheckIn || failedDay.focus === 'rehearsal' || failedDay.focus === 'taper';
  const isLightEnough = (): boolean =>
    (isLightDay ? [] : [from, failure]).every(
      (position) => strictReps(fitDay({ ...fit, max }, position)) < asked,
    );
  while (max >= STRICT_FROM && !isLightEnough()) max -= 1;
  return max < STRICT_FROM ? lighterLadder({ ...fit, max }, failure) : { ...fit, max };
}

export function returnFit(fit: Fit, daysAway: number): Fit {
  const loss = lossAfter(daysAway);
  if (fit.max < STRICT_FROM) return easeLadder(fit, Math.round(loss / LOSS_PER_LADDER_STEP));
  const round = daysAway >= LONG_BREAK_DAYS ? Math.floor : Math.round;
  return { ...fit, max: round(fit.max * (1 - loss)) };
}
