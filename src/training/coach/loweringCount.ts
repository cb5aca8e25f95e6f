/** Time to climb to the top before each negative. */
const CLIMB_SEC = 6;

export interface Beat {
  phase: 'climb' | 'lower' | 'done';
  /** From 1. */
  rep: number;
  secondsLeft: number;
}

/** Where a counted set of negatives stands after this many whole seconds. */
export function beatAt(second: number, reps: number, lowerSec: number): Beat {
  const repSec = CLIMB_SEC + lowerSec;
  const rep = Math.floor(second / repSec) + 1;
  if (rep > reps) return { phase: 'done', rep: reps, secondsLeft: 0 };
  const left = repSec - (second % repSec);
  return left > lowerSec
    ? { phase: 'climb', rep, secondsLeft: left - lowerSec }
    : { phase: 'lower', rep, secondsLeft: left };
}
