import type { LiveWorkout } from '@/types/workout';
import { upcomingSet, type UpcomingSet } from '../liveWorkout';
import { clamp } from '@/lib/numbers';
import { repsOf } from '../wording';

// A level is the share of the trainee's volume that is heard, so their own setting is never overwritten.

const LEVELS = { cue: 0.25, rest: 0.5 };

/** How long a sweep over the whole range takes. */
const SWEEP_MS = { down: 600, up: 1400, fade: 4000 };

export interface Mix {
  isUnderCue: boolean;
  isQuietRest: boolean;
  isFadingOut: boolean;
}

export function targetLevel({ isUnderCue, isQuietRest, isFadingOut }: Mix): number {
  if (isFadingOut) return 0;
  if (isUnderCue) return LEVELS.cue;
  return isQuietRest ? LEVELS.rest : 1;
}

/** Moves by time and not by steps, since a locked phone reports at its own pace. */
export function levelAfter(level: number, mix: Mix, elapsedMs: number): number {
  const down = elapsedMs / (mix.isFadingOut ? SWEEP_MS.fade : SWEEP_MS.down);
  return clamp(targetLevel(mix), { min: level - down, max: level + elapsedMs / SWEEP_MS.up });
}

export const isResting = (workout: LiveWorkout | null, now: number): boolean =>
  workout?.rest != null && now < workout.rest.endsAt;

export function maxEffortPhase(workout: LiveWorkout | null, now: number): 'away' | 'resting' | 'due' {
  if (!workout || !upcomingSet(workout)?.isMaxEffort) return 'away';
  return isResting(workout, now) ? 'resting' : 'due';
}

/** "Set 3, 5 reps". The speech engine reads the digits as words. */
export const spokenSet = ({ index, targetReps, movement, isMaxEffort }: UpcomingSet): string =>
  `${isMaxEffort ? 'Last set, max effort. Aim for' : `Set ${index + 1},`} ${repsOf(targetReps, movement)}`;
