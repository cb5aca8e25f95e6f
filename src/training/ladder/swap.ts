import { STRICT_FROM } from '@/data/levels';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Exercise, Fit, Movement } from '@/types/plan';
import type { LiveWorkout } from '@/types/workout';
import { upcomingSet } from '../liveWorkout';
import { movementAt } from '../planDay';
import { exerciseAt } from '../sets';
import { firstInUse, ladderOf, type EasierMovement } from './ladder';

// Swapping the coming set for an easier movement. None leads to negatives, so their cap holds.

/** Foot-assisted reps stand in for any choice that is not in use. */
const easierChoices: Partial<Record<Movement, EasierMovement[]>> = {
  pullup: ['band'],
  negative: [],
  band: [],
  scapular: ['row'],
  row: [],
};
const SWAPPED_SHARE = 0.6;

/** What the coming set can be swapped for. A test's max-effort set, and strict sets from 3 reps, stay. */
export function easierMovement(workout: LiveWorkout, fit: Fit): EasierMovement | 'standing' | null {
  const set = upcomingSet(workout);
  // Standing pulls end every chain, as the legs can then lift the whole weight.
  if (set && exerciseAt(workout.day, set.index) === 'assisted') return 'standing';
  const choices = set && easierChoices[set.movement];
  if (!choices || (workout.day.isTest && set.isMaxEffort)) return null;
  return set.movement === 'pullup' && fit.max >= STRICT_FROM ? null : firstInUse(fit, choices);
}

function withSet(workout: LiveWorkout, index: number, exercise: Exercise, reps: number): LiveWorkout {
  const { standingSets: before = [], ...day } = workout.day;
  const movement = exercise === 'standing' ? 'assisted' : exercise;
  const standingSets = [...before.filter((at) => at !== index), ...(exercise === 'standing' ? [index] : [])];
  return {
    ...workout,
    plannedDay: workout.plannedDay ?? workout.day,
    day: {
      ...day,
      sets: day.sets.map((target, at) => (at === index ? reps : target)),
      movements: day.sets.map((_, at) => (at === index ? movement : movementAt(day, at))),
      ...(standingSets.length > 0 && { standingSets }),
    },
    counter: undefined,
  };
}

interface Swap {
  index: number;
  /** The movement that was on screen, so that a repeated tap swaps once. */
  from: Exercise;
}

export function swapSet({ liveWorkout, plans }: Logbook, { index, from }: Swap): LogbookChange {
  const fit = plans.find(({ id }) => id === liveWorkout?.planId)?.fit;
  const set = liveWorkout && upcomingSet(liveWorkout);
  const easier = liveWorkout && fit && easierMovement(liveWorkout, fit);
  if (!easier || set?.index !== index || exerciseAt(liveWorkout.day, index) !== from) return {};
  const ladder = ladderOf(fit);
  const reps = easier === 'standing' ? set.targetReps : Math.round(ladder[easier] * SWAPPED_SHARE);
  const swapped = withSet(liveWorkout, index, easier, Math.max(1, reps));
  const band = swapped.day.band ?? (easier === 'band' ? ladder.thickness : undefined);
  return { liveWorkout: band ? { ...swapped, day: { ...swapped.day, band } } : swapped };
}

/** The movement that the plan had for the coming set, if it was swapped. */
export function swappedFrom(workout: LiveWorkout): Movement | null {
  const set = upcomingSet(workout);
  const planned = set && movementAt(workout.plannedDay ?? workout.day, set.index);
  return set && planned !== exerciseAt(workout.day, set.index) ? planned : null;
}

export function swapSetBack({ liveWorkout }: Logbook): LogbookChange {
  const movement = liveWorkout && swappedFrom(liveWorkout);
  const reps = liveWorkout?.plannedDay?.sets[liveWorkout.sets.length];
  return movement && reps
    ? { liveWorkout: withSet(liveWorkout, liveWorkout.sets.length, movement, reps) }
    : {};
}
