import { countOf } from '@/lib/text';
import type { Session } from '@/types/workout';
import type { UpcomingSet } from '../liveWorkout';
import { repsOf } from '../wording';

// What the voice says. The speech engine reads digits as words.

/** "5 reps", or for max effort "Beat 11". `work` words a count of the set's movement. */
export function spokenTarget(set: UpcomingSet, work = repsOf): string {
  const { targetReps, exercise, isMaxEffort, toBeat, aim = targetReps } = set;
  if (!isMaxEffort) return work(targetReps, exercise);
  if (!toBeat) return `Aim for ${work(aim, exercise)}`;
  return `Beat ${exercise === 'pullup' ? toBeat : work(toBeat, exercise)}`;
}

/** "Set 3, 5 reps". */
export const spokenSet = (set: UpcomingSet, work = repsOf): string =>
  `${set.isMaxEffort ? 'Last set, max effort.' : `Set ${set.index + 1},`} ${spokenTarget(set, work)}`;

/** Names pull-ups too, for a trainee who is not looking at the screen. */
export const namedWork: typeof repsOf = (count, exercise = 'pullup') =>
  exercise === 'pullup' ? countOf(count, 'pull-up') : repsOf(count, exercise);

export function spokenResult({ sets, totalReps, passed, isTest, lighter, endedEarly }: Session): string {
  const total = `${countOf(totalReps, 'rep')} in all.`;
  if (endedEarly) return `Workout saved. ${total}`;
  if (isTest) return `Final test, ${countOf(sets.at(-1)?.actualReps ?? 0, 'pull-up')}.`;
  if (lighter) return `Lighter day done. ${total}`;
  return `${passed ? 'Day passed' : 'Day to repeat'}. ${total}`;
}
