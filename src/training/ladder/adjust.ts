import { clamp } from '@/lib/numbers';
import { countOf } from '@/lib/text';
import { limits } from '@/types/limits';
import { movementSchema, type Fit, type Ladder, type Movement } from '@/types/plan';
import type { Session } from '@/types/workout';
import { maxEffortSetOf } from '../scoring';
import { exerciseOf } from '../sets';
import { changesText } from './changesText';
import { lowered, raised, setsOf, strugglesWith, wasSwapped } from './climb';
import { FIRST_LOWER_SEC, isAllowed, ladderOf, NEGATIVES_CAP } from './ladder';
import { strictSetCount } from './ladderWork';
import { believedStrictSet } from './strictBest';

// The coach's adjustments below 3 reps.

/** A movement stays where it is for this many workouts, for each recent set in which it was too hard. */
const HOLD_WORKOUTS = 6;
const MOST_HOLDS = 3;
/** A movement that was set aside is tried again once assisted reps have come this far. */
const RETRY_AT_ASSISTED_REPS = 8;
/** A load closes half of its gap to the best set, within these. */
const REPS_ADDED = { min: 1, max: 4 };
const EASE_SHARE = 0.85;

const loadOf = (fit: Fit, movement: Movement): number =>
  movement === 'pullup' ? strictSetCount(fit) : ladderOf(fit)[movement];

/** How many reps to add. A max-effort set that passes its minimum but not the load shows that there are none to spare. */
function repsEarned(fit: Fit, movement: Movement, workouts: readonly Session[]): number {
  const load = loadOf(fit, movement);
  const best = Math.max(0, ...setsOf(workouts, movement).map((set) => set.actualReps));
  if (best === 0) return 0;
  if (movement === 'pullup' || movement === 'negative') return 1;
  const lastSets = workouts.flatMap((workout) => maxEffortSetOf(workout) ?? []);
  const allOut = lastSets.filter((set) => exerciseOf(set) === movement && set.actualReps > set.targetReps);
  if (allOut.length > 0 && allOut.every((set) => set.actualReps <= load)) return 0;
  return clamp(Math.ceil((best - load) / 2), REPS_ADDED);
}

function reviewed(
  fit: Fit,
  movement: Movement,
  workouts: readonly Session[],
  history: readonly Session[],
): Ladder {
  const ladder = ladderOf(fit);
  if (movement === 'pullup' ? fit.max === 0 : !isAllowed(fit, movement)) return ladder;
  const lastTry = workouts.findLast(({ sets }) =>
    sets.some((set) => exerciseOf(set) === movement || wasSwapped(set, movement)),
  );
  const struggles = strugglesWith(lastTry ? [lastTry] : [], movement);
  if (struggles.length > 0) return lowered(fit, movement, struggles);

  const holds = clamp(strugglesWith(history, movement).length, { min: 1, max: MOST_HOLDS });
  if (strugglesWith([...history.slice(-holds * HOLD_WORKOUTS), ...workouts], movement).length > 0)
    return ladder;
  if (loadOf(fit, movement) === 0)
    return ladder.assisted >= RETRY_AT_ASSISTED_REPS ? raised(fit, movement, 1, history) : ladder;
  // One workout can show that a load is far too light, but not that it is time for a little more.
  const reps = repsEarned(fit, movement, workouts);
  return reps > (workouts.length > 1 ? 0 : 1) ? raised(fit, movement, reps, history) : ladder;
}

/** A strict set above the max is the new max. */
export const withStrictBest = (fit: Fit, best: number): Fit => ({
  ...fit,
  max: clamp(best, limits.testReps),
  ladder: { ...ladderOf(fit), extraStrictSets: 0 },
});

/**
 * The fit that follows from the workouts `since` the last adjustment, or null if it stays.
 * `history` is the recent sessions of any round, oldest first.
 */
export function reviewLadder(
  fit: Fit,
  since: readonly Session[],
  history: readonly Session[],
): { fit: Fit; reason: string } | null {
  const best = Math.max(0, ...since.map((workout) => believedStrictSet(workout, fit.max)));
  if (best > fit.max) {
    const reason = `You did ${countOf(best, 'strict pull-up')} in one set, so your plan now builds on that.`;
    return { fit: withStrictBest(fit, best), reason };
  }
  const workouts = since.filter(({ isTest, lighter }) => !isTest && !lighter);
  if (workouts.length === 0) return null;
  const next = movementSchema.options.reduce(
    (current, movement) => ({ ...current, ladder: reviewed(current, movement, workouts, history) }),
    fit,
  );
  const reason = changesText(fit, next);
  return reason === null ? null : { fit: next, reason };
}

/** After repeated failures: what fell short drops far enough to have passed, and everything eases a step. */
export function lighterLadder(fit: Fit, failure: Session): Fit {
  const managed = movementSchema.options.reduce((current, movement) => {
    const struggles = strugglesWith([failure], movement);
    return struggles.length > 0 ? { ...current, ladder: lowered(current, movement, struggles) } : current;
  }, fit);
  return easeLadder(managed, 1);
}

/** Lowers every load by about a seventh for each step, as after a break. Negatives begin under their early cap. */
export function easeLadder(fit: Fit, steps: number): Fit {
  if (steps <= 0) return fit;
  const ladder = ladderOf(fit);
  const eased = (load: number): number => Math.min(load, Math.max(1, Math.floor(load * EASE_SHARE ** steps)));
  return {
    ...fit,
    ladder: {
      ...ladder,
      assisted: eased(ladder.assisted),
      scapular: eased(ladder.scapular),
      row: eased(ladder.row),
      band: eased(ladder.band),
      negative: Math.min(NEGATIVES_CAP.early, eased(ladder.negative)),
      lowerSec: Math.max(Math.min(FIRST_LOWER_SEC, ladder.lowerSec), ladder.lowerSec - steps),
    },
  };
}
