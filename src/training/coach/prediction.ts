import { clamp } from '@/lib/numbers';
import { limits } from '@/types/limits';
import type { Evidence } from '@/types/logbook';
import type { PlanDay } from '@/types/plan';
import type { SetLog } from '@/types/workout';
import { asOf } from '../asOf';
import { movementAt } from '../planDay';
import { maxEffortSetOf } from '../scoring';
import { momentAt } from './estimate';
import { expectedAfter, type Prediction } from './expectation';
import { effortOf } from './readings';
import type { Effort } from './tiring';

/** How many workouts back to look for an assisted set to compare with. */
const LOOK_BACK = 9;
const ASSISTED_SPREAD = 0.2;
/** Five choices hold nine results in ten up to this spread. */
const FIVE_CHOICES_UP_TO = 1.1;

/** The sets before the last, as they were done or else as planned. */
function effortsBefore(day: PlanDay, logged: readonly SetLog[]): Effort[] {
  return day.sets.slice(0, -1).map((target, index) => {
    const set = logged[index];
    return effortOf(set?.actualReps ?? target, movementAt(day, index), set?.restTakenSec || day.restSec);
  });
}

/** The estimate knows nothing of assisted reps, so the last set like this one stands in, or on a fresh day the best. */
function assistedPrediction({ sessions }: Evidence, day: PlanDay): Prediction | null {
  const movement = movementAt(day, day.sets.length - 1);
  const counts = sessions
    .slice(-LOOK_BACK)
    .map(maxEffortSetOf)
    .filter((set) => set !== undefined)
    .filter(
      (set) =>
        set.movement === movement &&
        !set.isStanding &&
        set.band === (movement === 'band' ? day.band : undefined),
    )
    .map((set) => set.actualReps);
  const last = counts.at(-1);
  if (last === undefined) return null;
  const reps = day.isCheckIn ? Math.max(...counts) : last;
  return { reps, spread: reps * ASSISTED_SPREAD };
}

export function predictionFor(
  book: Evidence,
  day: PlanDay,
  now: number,
  logged: readonly SetLog[] = [],
): Prediction | null {
  if (movementAt(day, day.sets.length - 1) !== 'pullup') return assistedPrediction(asOf(book, now), day);
  const belief = momentAt(book, now)?.belief;
  if (!belief) return null;
  const { reps, spread } = expectedAfter(belief, effortsBefore(day, logged));
  return { reps: clamp(Math.round(reps), limits.loggedReps), spread };
}

/** Absent when there is nothing to go on, or when the minimum is more than the trainee is likely to do. */
export function numberToBeat(book: Evidence, day: PlanDay, now: number): number | undefined {
  const reps = predictionFor(book, day, now)?.reps ?? 0;
  const minimum = day.isTest ? 1 : (day.sets.at(-1) ?? 1);
  return reps >= minimum ? reps : undefined;
}

/** Counts to offer for the max-effort set: five around the prediction, or seven when it is less sure. */
export function likelyReps(day: PlanDay, prediction: Prediction | null): number[] {
  const length = prediction && prediction.spread > FIVE_CHOICES_UP_TO ? 7 : 5;
  const middle = prediction?.reps ?? (day.sets.at(-1) ?? 0) + 1;
  const first = Math.max(0, middle - (length - 1) / 2);
  return Array.from({ length }, (_, index) => first + index);
}
