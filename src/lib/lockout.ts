import type { Secret } from '@/types/security';
import { toInstant } from './calendar';
import { clamp } from './numbers';

type Attempts = Pick<Secret, 'failedAttempts' | 'lockedUntil'>;

const MINUTE_MS = 60_000;
const FAILURES_TO_LOCKOUT = 5;
/** About two years. It only keeps the end a valid date. */
const MAX_DOUBLINGS = 20;

export const noFailures: Attempts = { failedAttempts: 0, lockedUntil: null };

export const triesLeft = ({ failedAttempts }: Attempts): number =>
  Math.max(0, FAILURES_TO_LOCKOUT - failedAttempts);

const lockoutMs = (failedAttempts: number): number =>
  failedAttempts < FAILURES_TO_LOCKOUT
    ? 0
    : MINUTE_MS * 2 ** Math.min(failedAttempts - FAILURES_TO_LOCKOUT, MAX_DOUBLINGS);

const endOf = (waitMs: number, now: number): string | null => (waitMs > 0 ? toInstant(now + waitMs) : null);

/** Never more than the whole lockout, even if the clock was set back. */
export const lockoutLeftMs = ({ failedAttempts, lockedUntil }: Attempts, now: number): number =>
  lockedUntil === null ? 0 : clamp(Date.parse(lockedUntil) - now, { min: 0, max: lockoutMs(failedAttempts) });

export const afterFailure = ({ failedAttempts }: Attempts, now: number): Attempts => ({
  failedAttempts: failedAttempts + 1,
  lockedUntil: endOf(lockoutMs(failedAttempts + 1), now),
});

/** The end as it should be stored: gone once served, and drawn in after the clock was set back. */
export const lockoutEnd = (attempts: Attempts, now: number): string | null =>
  endOf(lockoutLeftMs(attempts, now), now);

/** The wall clock can be set, and the steady one may stop while the phone sleeps. */
export interface Moment {
  wall: number;
  steady: number;
}

/** A minute on either clock locks, as does a wall clock that ran backward. */
export const wasLongAway = (left: Moment, back: Moment): boolean =>
  back.wall < left.wall || Math.max(back.wall - left.wall, back.steady - left.steady) >= MINUTE_MS;
