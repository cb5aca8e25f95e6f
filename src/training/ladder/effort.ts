import { sum } from '@/lib/numbers';
import type { Session } from '@/types/workout';
import { exerciseOf } from '../sets';

// Whether a round made the trainee stronger. A best set cannot say: it also rises on a good day, and while a ladder
// that starts low climbs to their limit. The max-effort sets are at that limit from the first day.

/** A rise of this many standard errors comes by chance in about one level round in ten. */
const CLEAR_RISE = 1.3;

/** The reps of each max-effort set, grouped with those of the same exercise on the same day of the week. */
function effortsIn(sessions: readonly Session[]): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  for (const { sets, day, isTest, isCheckIn, lighter, endedEarly } of sessions) {
    const set = sets.at(-1);
    if (!set || isTest || lighter || endedEarly || set.isStanding) continue;
    const key = [exerciseOf(set), set.band, day, isCheckIn].join();
    groups.set(key, [...(groups.get(key) ?? []), set.actualReps]);
  }
  return groups;
}

const mean = (values: number[]): number => sum(values) / values.length;
const squares = (values: number[]): number => sum(values.map((value) => (value - mean(values)) ** 2));

/** How many reps a max-effort set gained, like for like. It is 0 unless that stands out from their scatter. */
function clearRise(before: readonly Session[], after: readonly Session[]): number {
  const old = effortsIn(before);
  const pairs = [...effortsIn(after)].flatMap(([key, late]) => {
    const early = old.get(key);
    return early ? { early, late, weight: 1 / (1 / early.length + 1 / late.length) } : [];
  });
  const freedom = sum(pairs.map(({ early, late }) => early.length + late.length - 2));
  if (freedom === 0) return 0;
  const weight = sum(pairs.map((pair) => pair.weight));
  const rise = sum(pairs.map((pair) => pair.weight * (mean(pair.late) - mean(pair.early)))) / weight;
  const variance = sum(pairs.map(({ early, late }) => squares(early) + squares(late))) / freedom;
  return rise > CLEAR_RISE * Math.sqrt(variance / weight) ? rise : 0;
}

const WORKOUTS_IN_ROUND = 18;

/** A round is held against the workouts just before it. A first round's second half is held against its first. */
export function effortRise(round: readonly Session[], earlier: readonly Session[]): number {
  const half = Math.floor(round.length / 2);
  return earlier.length >= half
    ? clearRise(earlier.slice(-WORKOUTS_IN_ROUND), round)
    : clearRise([...earlier, ...round.slice(0, half)], round.slice(half));
}
