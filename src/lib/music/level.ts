import { clamp } from '../numbers';

// A level is the share of the trainee's volume that is heard, so their own setting is never overwritten.

const LEVELS = { cue: 0.25, rest: 0.5 };

/** How long a sweep over the whole range takes. */
const SWEEP_MS = { down: 600, up: 1400, fade: 4000 };

export interface LevelReasons {
  isUnderCue: boolean;
  isQuietRest: boolean;
  isFadingOut: boolean;
}

export function targetLevel({ isUnderCue, isQuietRest, isFadingOut }: LevelReasons): number {
  if (isFadingOut) return 0;
  if (isUnderCue) return LEVELS.cue;
  return isQuietRest ? LEVELS.rest : 1;
}

/** Moves by time and not by steps, since a locked phone reports at its own pace. */
export function levelAfter(level: number, reasons: LevelReasons, elapsedMs: number): number {
  const down = elapsedMs / (reasons.isFadingOut ? SWEEP_MS.fade : SWEEP_MS.down);
  return clamp(targetLevel(reasons), { min: level - down, max: level + elapsedMs / SWEEP_MS.up });
}
