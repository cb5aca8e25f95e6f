import type { Clocks } from '@/types/clocks';
import type { Secret } from '@/types/security';
import { MINUTE_MS, toInstant } from './calendar';
import { clamp } from './numbers';

export type Attempts = Pick<Secret, 'failedAttempts' | 'lockedUntil' | 'minimumWait'>;

const FAILURES_TO_LOCKOUT = 5;
/** About two years. It only keeps the end a valid date. */
const MAX_DOUBLINGS = 20;

export const noFailures: Attempts = { failedAttempts: 0, lockedUntil: null, minimumWait: null };

export const triesLeft = ({ failedAttempts }: Attempts): number =>
  Math.max(0, FAILURES_TO_LOCKOUT - failedAttempts);

const lockoutMs = (failedAttempts: number): number =>
  failedAttempts < FAILURES_TO_LOCKOUT
    ? 0
    : MINUTE_MS * 2 ** Math.min(failedAttempts - FAILURES_TO_LOCKOUT, MAX_DOUBLINGS);

/** Never more than the whole lockout, even if the clock was set back. */
const wallWaitMs = ({ failedAttempts, lockedUntil }: Attempts, { wall }: Clocks): number =>
  lockedUntil === null
    ? 0
    : clamp(Date.parse(lockedUntil) - wall, { min: 0, max: lockoutMs(failedAttempts) });

/** A steady clock that has restarted can only count too little time, never too much. */
const steadyWaitMs = ({ minimumWait }: Attempts, { steady }: Clocks): number =>
  minimumWait === null ? 0 : Math.max(0, minimumWait.ms - Math.max(0, steady - minimumWait.from));

const waiting = (failedAttempts: number, wallMs: number, steadyMs: number, now: Clocks): Attempts => ({
  failedAttempts,
  lockedUntil: wallMs > 0 ? toInstant(now.wall + wallMs) : null,
  minimumWait: steadyMs > 0 ? { ms: steadyMs, from: now.steady } : null,
});

export const isWaiting = ({ lockedUntil, minimumWait }: Attempts): boolean =>
  lockedUntil !== null || minimumWait !== null;

export const lockoutLeftMs = (attempts: Attempts, now: Clocks): number =>
  Math.max(wallWaitMs(attempts, now), steadyWaitMs(attempts, now));

/** A lockout's first minute also runs on the steady clock, so that setting the wall clock cannot skip it. */
export function afterFailure({ failedAttempts }: Attempts, now: Clocks): Attempts {
  const waitMs = lockoutMs(failedAttempts + 1);
  return waiting(failedAttempts + 1, waitMs, Math.min(waitMs, MINUTE_MS), now);
}

/** What is left of the wait, counted from `now`. Storing it keeps the time served if a clock then jumps. */
export const remainingWait = (attempts: Attempts, now: Clocks): Attempts =>
  waiting(attempts.failedAttempts, wallWaitMs(attempts, now), steadyWaitMs(attempts, now), now);

/** A minute on either clock locks, as does a wall clock that ran backward. */
export const wasLongAway = (left: Clocks, back: Clocks): boolean =>
  back.wall < left.wall || Math.max(back.wall - left.wall, back.steady - left.steady) >= MINUTE_MS;
