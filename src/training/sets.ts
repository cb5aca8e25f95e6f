import type { Exercise, Movement } from '@/types/plan';
import type { WorkoutDay } from '@/types/workout';

// What any set is, whether planned or logged.

/** Records leave the movement out for a pull-up. */
export const movementOf = (set: { movement?: Movement }): Movement => set.movement ?? 'pullup';

export const exerciseOf = (set: { movement?: Movement; isStanding?: boolean }): Exercise =>
  set.isStanding ? 'standing' : movementOf(set);

export const exerciseAt = ({ movements, standingSets }: WorkoutDay, index: number): Exercise =>
  exerciseOf({ movement: movements?.[index], isStanding: standingSets?.includes(index) });

type Targets = Pick<WorkoutDay, 'sets' | 'lighter'>;
type Kind = Pick<WorkoutDay, 'isTest' | 'movements'>;

/** Every day but a lighter one ends with a max-effort set. */
export const isMaxEffortSet = (day: Targets, index: number): boolean =>
  index === day.sets.length - 1 && !day.lighter;

/** The last set of a final test that warms up with easier movements. Its goal is too far off to show as a target. */
export const isFarFromGoal = (day: Targets & Kind, index: number): boolean =>
  day.isTest && isMaxEffortSet(day, index) && (day.movements ?? []).some((movement) => movement !== 'pullup');

/** "5", or "6+" for the minimum of the max-effort set. */
export const targetText = (day: Targets & Kind, index: number): string =>
  isFarFromGoal(day, index) ? 'max' : `${day.sets[index]}${isMaxEffortSet(day, index) ? '+' : ''}`;
