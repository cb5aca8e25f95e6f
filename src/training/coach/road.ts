import type { Logbook } from '@/types/logbook';
import { testedMaxes } from '../maxes';
import { activePlanOf, builtInEnrollments } from '../enrollments';
import { bestStrictSet, endOf } from '../scoring';

/** However long the history, the picture has this many steps at most. */
export const MAX_STEPS = 36;
const MIN_STEPS = 18;

/** The trainee's workouts from left to right, with room for the rest of this round. Places run from 0 to 1. */
export interface Road {
  steps: number;
  /** The best strict set in each step so far. */
  bestSets: number[];
  tests: { place: number; reps: number; estimated: boolean }[];
  /** Where each round after a finished one began. */
  rounds: { place: number; number: number }[];
}

/** How many of these ascending times are at or before `time`. */
function countUpTo(times: number[], time: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((times[middle] ?? 0) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function roadOf(book: Logbook): Road {
  const active = activePlanOf(book);
  const length = Math.max(
    MIN_STEPS,
    book.sessions.length + (active ? active.plan.days.length - active.dayIndex : 0),
  );
  const perStep = Math.ceil(length / MAX_STEPS);
  const steps = Math.ceil(length / perStep);

  const bestSets: number[] = [];
  book.sessions.forEach(({ sets }, index) => {
    const step = Math.floor(index / perStep);
    bestSets[step] = Math.max(bestSets[step] ?? 0, bestStrictSet(sets));
  });

  const ends = book.sessions.map(endOf);
  const placeOf = (instant: string): number =>
    Math.ceil(countUpTo(ends, Date.parse(instant)) / perStep) / steps;
  const tests = testedMaxes(book)
    .map(({ takenAt, reps, estimated }) => ({ place: placeOf(takenAt), reps, estimated }))
    .filter(({ place }, index, all) => place !== all[index + 1]?.place);

  const enrollments = builtInEnrollments(book).map(({ enrollment }) => enrollment);
  const rounds = enrollments
    .filter((_, index) => index === 0 || enrollments[index - 1]?.status === 'completed')
    .map(({ startedAt }, index) => ({ place: placeOf(startedAt), number: index + 1 }));
  return { steps, bestSets, tests, rounds };
}
