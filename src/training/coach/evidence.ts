import type { Logbook } from '@/types/logbook';
import type { Enrollment } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { DAY_MS } from '@/lib/calendar';
import { endOf, isShort } from '../scoring';

// What the coach reads from the logbook. `turns` are an enrollment's workouts in order.

const AT_LEAST_OVER = 3;

/** Tests prove nothing here, nor does stopping early with every set on target. */
export const countedWorkouts = (workouts: Session[]): Session[] =>
  workouts.filter((session) => !session.isTest && (session.passed || session.sets.some(isShort)));

export const sinceLastAnswer = (workouts: Session[], { lastAnswer }: Enrollment): Session[] =>
  workouts.filter(({ sequence }) => sequence > (lastAnswer?.sequence ?? 0));

export const failuresInARow = (workouts: Session[]): number =>
  workouts.length - 1 - workouts.findLastIndex(({ passed }) => passed);

export const maxEffortOf = (session: Session): number => session.sets.at(-1)?.actualReps ?? 0;

/** Twice the minimum, and at least three over it. */
export function isWellAbove({ passed, sets }: Session): boolean {
  const last = sets.at(-1);
  if (!passed || !last) return false;
  return last.actualReps - last.targetReps >= Math.max(AT_LEAST_OVER, last.targetReps);
}

/** Whole days since the last workout, test or fresh start. Starting a plan is not training. */
export function daysAway(
  { sessions }: Pick<Logbook, 'sessions'>,
  { lastAnswer }: Enrollment,
  latestTest: MaxTest | undefined,
  now: number,
): number {
  const lastSession = sessions.at(-1);
  const times = [
    lastSession && endOf(lastSession),
    latestTest && Date.parse(latestTest.takenAt),
    lastAnswer?.offer === 'return' || lastAnswer?.offer === 'refit' ? Date.parse(lastAnswer.at) : undefined,
  ].filter((time) => time !== undefined);
  return times.length === 0 ? 0 : Math.floor((now - Math.max(...times)) / DAY_MS);
}
