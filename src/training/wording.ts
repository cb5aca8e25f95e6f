import { movements } from '@/data/movements';
import { countOf } from '@/lib/text';
import type { Movement } from '@/types/plan';
import type { UpcomingSet } from './liveWorkout';
import { movementOf } from './sets';

/** "5 reps", "3 negatives". */
export const repsOf = (count: number, movement?: Movement): string =>
  countOf(count, movements[movementOf({ movement })].unit);

export function targetOf({ targetReps, movement, isMaxEffort, toBeat, aim }: UpcomingSet): string {
  if (!isMaxEffort) return repsOf(targetReps, movement);
  return `max effort, ${toBeat ? 'beat' : 'aim for'} ${repsOf(toBeat ?? aim ?? targetReps, movement)}`;
}

export const setNumberText = ({ index }: UpcomingSet, setCount: number): string =>
  `Set ${index + 1} of ${setCount}`;

/** "Set 3 of 5: 5 reps". */
export const setTitle = (set: UpcomingSet, setCount: number): string =>
  `${setNumberText(set, setCount)}: ${targetOf(set)}`;

export const dayTitle = ({ week, day }: { week: number; day: number }): string => `Week ${week} · Day ${day}`;

export const kcalText = (kcal: number): string => `${kcal.toFixed(1)} kcal`;
