import { lightFormat } from 'date-fns/lightFormat';
import type { LiveWorkout } from '@/types/workout';
import { isHandsFree, stageAt, timeOf } from '../handsFree/timeline';
import { upcomingSet, type UpcomingSet } from '../liveWorkout';
import { setTitle } from '../wording';

/** Where a workout stands, whether it is logged by hand or runs hands-free. */
export interface Phase {
  kind: 'warmUp' | 'rest' | 'set';
  /** The set under way, or else the next. */
  set: UpcomingSet;
  /** When it ends by itself, if it does. */
  endsAt: number | null;
  isPaused: boolean;
}

/** Null when no set is left. */
export function phaseOf(workout: LiveWorkout, now: number): Phase | null {
  if (isHandsFree(workout)) {
    const stage = stageAt(workout, now);
    const isPaused = workout.handsFree.pause !== null;
    if (!stage) return null;
    return {
      kind: stage.kind,
      set: stage.set,
      endsAt: isPaused ? null : timeOf(workout, stage.endMs),
      isPaused,
    };
  }
  const set = upcomingSet(workout);
  const endsAt = workout.rest && now < workout.rest.endsAt ? workout.rest.endsAt : null;
  return set && { kind: endsAt === null ? 'set' : 'rest', set, endsAt, isPaused: false };
}

/** One line for the lock screen: "Rest until 18:04:30 · Set 3 of 5: 5 reps". */
export function lockScreenNote({ kind, set, endsAt, isPaused }: Phase, setCount: number): string {
  const title = setTitle(set, setCount);
  if (isPaused) return `Paused · ${title}`;
  if (kind === 'set' || endsAt === null) return title;
  return `${kind === 'rest' ? 'Rest' : 'Warm up'} until ${lightFormat(endsAt, 'HH:mm:ss')} · ${title}`;
}
