import { isMaxEffortSet } from '@/training/sets';
import type { Session, SetLog } from '@/types/workout';

export type TargetedWorkout = Pick<Session, 'isTest' | 'lighter' | 'endedEarly'> & {
  sets: readonly Pick<SetLog, 'targetReps' | 'movement' | 'band'>[];
};

/** What a set's planned number is called. A workout that ended early never came to its max-effort set. */
export function targetName(
  { sets, isTest, lighter, endedEarly }: TargetedWorkout,
  index: number,
): 'target' | 'minimum' | 'goal' {
  const day = { sets: sets.map(({ targetReps }) => targetReps), lighter };
  if (endedEarly || !isMaxEffortSet(day, index)) return 'target';
  return isTest ? 'goal' : 'minimum';
}
