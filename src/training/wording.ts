import { movements } from '@/data/movements';
import { countOf } from '@/lib/text';
import type { Exercise } from '@/types/plan';
import type { UpcomingSet } from './liveWorkout';

/** "5 reps", "3 negatives". */
export const repsOf = (count: number, exercise: Exercise = 'pullup'): string =>
  countOf(count, movements[exercise].unit);

export function targetOf({ targetReps, exercise, isMaxEffort, toBeat, aim }: UpcomingSet): string {
  if (!isMaxEffort) return repsOf(targetReps, exercise);
  return `max effort, ${toBeat ? 'beat' : 'aim for'} ${repsOf(toBeat ?? aim ?? targetReps, exercise)}`;
}

export const setNumberText = ({ index }: UpcomingSet, setCount: number): string =>
  `Set ${index + 1} of ${setCount}`;

/** "Set 3 of 5: 5 reps". */
export const setTitle = (set: UpcomingSet, setCount: number): string =>
  `${setNumberText(set, setCount)}: ${targetOf(set)}`;

export const dayTitle = ({ week, day }: { week: number; day: number }): string => `Week ${week} · Day ${day}`;

export const kcalText = (kcal: number): string => `${kcal.toFixed(1)} kcal`;
