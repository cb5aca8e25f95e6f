import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { dateOfDay, dayNumber, weekNumber } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import { isRealTest } from './maxes';
import { bestStrictSet } from './scoring';

export const lifetimeReps = (sessions: readonly Session[]): number =>
  sum(sessions.map((session) => session.totalReps));

/** The most strict pull-ups in a row, in a workout or a real test. */
export const bestSet = (sessions: readonly Session[], tests: readonly MaxTest[]): number =>
  sessions.reduce(
    (best, session) => Math.max(best, bestStrictSet(session.sets)),
    Math.max(0, ...tests.filter(isRealTest).map(({ reps }) => reps)),
  );

/** The session's best set, if it beats all that came before it. */
export function newBestIn(
  session: Session,
  sessions: readonly Session[],
  tests: readonly MaxTest[],
): number | null {
  const best = bestStrictSet(session.sets);
  const isEarlier = (instant: string): boolean => Date.parse(instant) <= Date.parse(session.startedAt);
  const wasMatched =
    // Estimates count here, since a set below the trainee's own guess is not worth announcing.
    tests.some((test) => test.isTrusted !== false && test.reps >= best && isEarlier(test.takenAt)) ||
    sessions.some(
      (other) => other.id !== session.id && bestStrictSet(other.sets) >= best && isEarlier(other.startedAt),
    );
  return best > 0 && !wasMatched ? best : null;
}

/** A workout of no reps is no training. */
const datesTrained = (sessions: readonly Session[]): string[] =>
  sessions.filter(({ totalReps }) => totalReps > 0).map(({ localDate }) => localDate);

/** Consecutive Monday-to-Sunday weeks with a workout. This week cannot break the run until it ends. */
export function weekStreak(sessions: readonly Session[], today: string): number {
  const weeks = new Set(datesTrained(sessions).map(weekNumber));
  // Flying west can put a workout in a week that has not begun here yet.
  const thisWeek = weekNumber(today);
  const latest = [thisWeek + 1, thisWeek, thisWeek - 1].find((week) => weeks.has(week));
  let streak = 0;
  while (latest !== undefined && weeks.has(latest - streak)) streak += 1;
  return streak;
}

/** The last `count` days, ending today. */
export function recentDays(
  sessions: readonly Session[],
  today: string,
  count: number,
): { date: string; trained: boolean }[] {
  const trainedOn = new Set(datesTrained(sessions));
  return Array.from({ length: count }, (_, index) => {
    const date = dateOfDay(dayNumber(today) - (count - 1 - index));
    return { date, trained: trainedOn.has(date) };
  });
}
