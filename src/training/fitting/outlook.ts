import { STRICT_FROM } from '@/data/levels';

const SMALLEST_STEP = 2;

/** A good result for one round, which the final test shows beside the 20. */
export const personalGoal = (tested: number): number =>
  tested + (tested < STRICT_FROM ? 1 : Math.max(SMALLEST_STEP, Math.round(tested / 10)));
