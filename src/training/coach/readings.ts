import type { Movement } from '@/types/plan';
import type { Session, SetLog } from '@/types/workout';
import { bestStrictSet, isShort, isStrict } from '../scoring';
import { movementOf } from '../sets';
import { formFor, TYPICAL_TIRING, type Effort } from './tiring';

// What a workout says about the max.

/** A set that ended after 7 reps had anything up to 8 in it. */
export const PART_REP = 0.5;
const ASSISTED_COST = 0.3;
/** A shorter rest means that the sets were logged afterwards, so the real one is unknown. */
const SHORTEST_REAL_REST_SEC = 20;
const USUAL_REST_SEC = 105;
/** A set that fell short says more than a lower bound does, unless that bound is higher by this much. */
const FAILURE_EDGE = 1.2;

/** The first set that went to failure, or any before it that shows more strength. */
export interface Reading {
  reps: number;
  before: Effort[];
  /** False if it may have stopped at its target, and so gives only a lower bound. */
  isAllOut: boolean;
  /** Set if this is a max-effort set that met its minimum. */
  minimum?: number;
}

export const repsShownBy = ({ reps, isAllOut }: Reading): number => reps + (isAllOut ? PART_REP : 0);

export const effortOf = (reps: number, movement: Movement, restSec: number): Effort => ({
  reps: movement === 'pullup' ? reps : reps * ASSISTED_COST,
  restSec: restSec < SHORTEST_REAL_REST_SEC ? USUAL_REST_SEC : restSec,
});

export const effortsOf = (sets: readonly SetLog[]): Effort[] =>
  sets.map((set) => effortOf(set.actualReps, movementOf(set), set.restTakenSec));

/** Null for a workout with no strict rep, and for a lighter day, whose reps say nothing. */
export function readingOf({ sets, endedEarly, lighter }: Session): Reading | null {
  if (lighter) return null;
  const efforts = effortsOf(sets);
  let best: { reading: Reading; form: number } | null = null;
  for (const [index, set] of sets.entries()) {
    if (!isStrict(set)) continue;
    const isMaxEffort = index === sets.length - 1 && !endedEarly;
    // Many people stop at the minimum, so a max-effort set that equals it may have had more in it.
    const isPastMinimum = isMaxEffort && set.actualReps > set.targetReps;
    // A short set that a later one beats was cut short by something other than strength.
    const isAllOut = isPastMinimum || (isShort(set) && bestStrictSet(sets.slice(index)) === set.actualReps);
    const minimum = isMaxEffort && !isShort(set) ? set.targetReps : undefined;
    const reading = { reps: set.actualReps, before: efforts.slice(0, index), isAllOut, minimum };
    const form = formFor(repsShownBy(reading), reading.before, TYPICAL_TIRING);
    const edge = best && isAllOut && isShort(set) ? FAILURE_EDGE : 1;
    if (form * edge > (best?.form ?? 1)) best = { reading, form };
    // The first set to failure needs the least allowance for tiredness.
    if (isAllOut) break;
  }
  return best?.reading ?? null;
}
