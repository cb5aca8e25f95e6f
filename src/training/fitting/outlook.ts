import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import type { Range } from '@/types/limits';

const GAIN_PER_ROUND = { min: 2, max: 4 };

/** A good result for one round, which the final test shows beside the 20. */
export const personalGoal = (tested: number): number =>
  tested + (tested < STRICT_FROM ? 1 : Math.max(GAIN_PER_ROUND.min, Math.round(tested / 10)));

/** How many six-week rounds 20 reps is likely to take. Null from 20 on. */
export function roundsToGoal(tested: number): Range | null {
  if (tested >= GOAL_REPS) return null;
  // The first rep is the slowest: a round or two by itself.
  const toFirstRep = tested === 0 ? 1 : 0;
  const gap = GOAL_REPS - tested - toFirstRep;
  const min = Math.ceil(gap / GAIN_PER_ROUND.max) + toFirstRep;
  return { min, max: Math.max(min + 1, Math.ceil(gap / GAIN_PER_ROUND.min) + 2 * toFirstRep) };
}
