import type { Goal } from '../goal/currentGoal';
import type { Estimate } from './estimate';
import type { Doubt } from './progress';

export const doubtText = ({ test, expected }: Doubt): string =>
  `Your test of ${test.reps} is well ${test.reps > expected ? 'above' : 'below'} your workouts, which point to about ${expected}.`;

/** An estimate is never passed off as a test, nor a test as an estimate. */
export const estimateLabel = ({ isTest }: Estimate): string => (isTest ? 'Tested max' : 'Estimated max');

/** Follows the goal's title: "11 to go". */
export function distanceText({ reps }: Estimate, goal: Goal): string {
  if (reps < goal.reps) return `${goal.reps - reps} to go`;
  return goal.kind === 'keep' ? 'on track' : 'in reach';
}
