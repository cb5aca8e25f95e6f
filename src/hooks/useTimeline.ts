import { stagesOf, timeOf, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { useClockValue } from './useClockValue';

/** A value that follows a hands-free workout. Every stage to come ends whole seconds before the last one. */
export function useTimeline<T>(workout: HandsFreeWorkout, read: (now: number) => T, isShown = true): T {
  const endsAt = timeOf(workout, stagesOf(workout).at(-1)?.endMs ?? 0);
  return useClockValue(read, isShown && !workout.handsFree.pause ? endsAt : null);
}
