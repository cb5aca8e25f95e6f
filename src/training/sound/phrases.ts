import type { Session } from '@/types/workout';
import type { UpcomingSet } from '../liveWorkout';
import { countOf, repsOf } from '../wording';

// What the voice says. The speech engine reads digits as words.

/** "5 reps", or for max effort "Beat 11". */
export function spokenTarget(
  { targetReps, movement, isMaxEffort }: UpcomingSet,
  toBeat: number | null,
): string {
  if (!isMaxEffort) return repsOf(targetReps, movement);
  return toBeat === null ? `Aim for ${repsOf(targetReps, movement)}` : `Beat ${toBeat}`;
}

/** "Set 3, 5 reps". */
export const spokenSet = (set: UpcomingSet, toBeat: number | null): string =>
  `${set.isMaxEffort ? 'Last set, max effort.' : `Set ${set.index + 1},`} ${spokenTarget(set, toBeat)}`;

export function spokenResult({ sets, totalReps, passed, isTest, lighter, endedEarly }: Session): string {
  const total = `${countOf(totalReps, 'rep')} in all.`;
  if (endedEarly) return `Workout saved. ${total}`;
  if (isTest) return `Final test, ${countOf(sets.at(-1)?.actualReps ?? 0, 'pull-up')}.`;
  if (lighter) return `Lighter day done. ${total}`;
  return `${passed ? 'Day passed' : 'Day to repeat'}. ${total}`;
}
