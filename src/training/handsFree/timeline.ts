import { sum } from '@/lib/numbers';
import type { HandsFree } from '@/types/handsFree';
import type { LiveWorkout, WorkoutDay } from '@/types/workout';
import { setAt, type UpcomingSet } from '../liveWorkout';
import { WARM_UP_SEC } from '../planDay';
import { loweringWords, type CountWord } from '../sound/loweringWords';
import { setNumberText } from '../wording';

// A hands-free workout is a row of stages. Where it stands follows from the stored start and pauses alone.

export type HandsFreeWorkout = LiveWorkout & { handsFree: HandsFree };

export const isHandsFree = (workout: LiveWorkout | null): workout is HandsFreeWorkout =>
  workout?.handsFree !== undefined;

/** From "Go" to the first rep, and from the last rep to the rest. */
const REACH_BAR_MS = 5000;
const LET_GO_MS = 3000;

const REP_MS = 3000;

/** Reps slow down near failure, and nobody should be told to stop while still on the bar. */
const MAX_EFFORT = { repMs: 4000, spareMs: 25_000 };

/** For a plan that gives no lowering time. */
const LOWER_SEC = 3;

export interface Stage {
  /** Its place among the stages, from 0. */
  number: number;
  kind: 'warmUp' | 'set' | 'rest';
  /** The set that it is, or that it leads to. */
  set: UpcomingSet;
  startMs: number;
  endMs: number;
}

/** What is counted aloud in a set, timed from its "Go". Empty unless the set is negatives. */
export function countedWords(day: WorkoutDay, { movement, targetReps }: UpcomingSet): CountWord[] {
  if (movement !== 'negative') return [];
  const count = loweringWords(targetReps, day.lowerSec ?? LOWER_SEC);
  return count.map(({ atMs, words }) => ({ atMs: REACH_BAR_MS + atMs, words }));
}

function windowMs(day: WorkoutDay, set: UpcomingSet): number {
  const countedMs = countedWords(day, set).at(-1)?.atMs;
  if (!set.isMaxEffort) return (countedMs ?? REACH_BAR_MS + set.targetReps * REP_MS) + LET_GO_MS;
  const reps = Math.max(set.targetReps, set.toBeat ?? 0);
  return (countedMs ?? REACH_BAR_MS + reps * MAX_EFFORT.repMs) + MAX_EFFORT.spareMs;
}

export function stagesOf(workout: HandsFreeWorkout): Stage[] {
  const { day, handsFree } = workout;
  const stages: Stage[] = [];
  const add = (kind: Stage['kind'], set: UpcomingSet, plannedMs: number): void => {
    const [number, startMs] = [stages.length, stages.at(-1)?.endMs ?? 0];
    stages.push({ number, kind, set, startMs, endMs: startMs + (handsFree.lengthsMs[number] ?? plannedMs) });
  };
  for (const set of day.sets.flatMap((_, index) => setAt(workout, index) ?? [])) {
    if (set.index === 0) add('warmUp', set, WARM_UP_SEC * 1000);
    else add('rest', set, day.restSec * 1000);
    add('set', set, windowMs(day, set));
  }
  return stages;
}

/** The position on the timeline at this time, which is not before the last pause. */
export function positionAt({ startedAt, handsFree }: HandsFreeWorkout, now: number): number {
  const pausedMs = sum(handsFree.pauses.map(({ lengthMs }) => lengthMs));
  return handsFree.pause?.atMs ?? Math.max(0, now - startedAt - pausedMs);
}

/** The time at which the timeline goes on from a position, if nothing more holds it up. */
export function timeOf({ startedAt, handsFree }: HandsFreeWorkout, positionMs: number): number {
  const before = handsFree.pauses.filter(({ atMs }) => atMs <= positionMs);
  return startedAt + positionMs + sum(before.map(({ lengthMs }) => lengthMs));
}

/** Undefined once the last set is over. */
export function stageAt(workout: HandsFreeWorkout, now: number): Stage | undefined {
  const positionMs = positionAt(workout, now);
  return stagesOf(workout).find(({ endMs }) => positionMs < endMs);
}

/** Whole seconds left of the stage under way. */
export const stageLeftSec = (workout: HandsFreeWorkout, now: number): number =>
  Math.ceil(Math.max(0, (stageAt(workout, now)?.endMs ?? 0) - positionAt(workout, now)) / 1000);

/** "Warm up", "Rest" or "Set 2 of 5". */
export const stageName = ({ day }: HandsFreeWorkout, { kind, set }: Stage): string =>
  ({ warmUp: 'Warm up', rest: 'Rest', set: setNumberText(set, day.sets.length) })[kind];
