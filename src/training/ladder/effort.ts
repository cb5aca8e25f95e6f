import { sum, toTenth } from '@/lib/numbers';
import type { Session } from '@/types/workout';
import { WORKOUTS_IN_ROUND } from '../fitting/schedule';
import { maxEffortSetOf } from '../scoring';
import { exerciseOf } from '../sets';

// Whether a round made the trainee stronger. A best set cannot say: it also rises on a good day, and while a ladder
// that starts low climbs to their limit. The max-effort sets are at that limit from the first day.

/** A rise of this many standard errors comes by chance in about one level round in ten. */
const CLEAR_RISE = 1.3;

/** How the max-effort sets changed, like for like. */
export interface Rise {
  /** The mean gain of one set, to a tenth. */
  reps: number;
  /** It stands out from their scatter. */
  isClear: boolean;
}

/** The reps of each max-effort set, grouped with those of the same exercise on the same day of the week. */
function effortsIn(sessions: readonly Session[]): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  for (const session of sessions) {
    const set = maxEffortSetOf(session);
    if (!set || session.isTest || set.isStanding) continue;
    const key = [exerciseOf(set), set.band, session.day, session.isCheckIn].join();
    groups.set(key, [...(groups.get(key) ?? []), set.actualReps]);
  }
  return groups;
}

const mean = (values: number[]): number => sum(values) / values.length;
const squares = (values: number[]): number => sum(values.map((value) => (value - mean(values)) ** 2));

function riseBetween(before: readonly Session[], after: readonly Session[]): Rise {
  const old = effortsIn(before);
  const pairs = [...effortsIn(after)].flatMap(([key, late]) => {
    const early = old.get(key);
    return early ? { early, late, weight: 1 / (1 / early.length + 1 / late.length) } : [];
  });
  const freedom = sum(pairs.map(({ early, late }) => early.length + late.length - 2));
  if (freedom === 0) return { reps: 0, isClear: false };
  const weight = sum(pairs.map((pair) => pair.weight));
  const rise = sum(pairs.map((pair) => pair.weight * (mean(pair.late) - mean(pair.early)))) / weight;
  const variance = sum(pairs.map(({ early, late }) => squares(early) + squares(late))) / freedom;
  const reps = toTenth(rise);
  return { reps, isClear: reps > 0 && rise > CLEAR_RISE * Math.sqrt(variance / weight) };
}

/** A round is held against the workouts just before it. A first round's second half is held against its first. */
export function effortRise(round: readonly Session[], earlier: readonly Session[]): Rise {
  const half = Math.floor(round.length / 2);
  return earlier.length >= half
    ? riseBetween(earlier.slice(-WORKOUTS_IN_ROUND), round)
    : riseBetween([...earlier, ...round.slice(0, half)], round.slice(half));
}
