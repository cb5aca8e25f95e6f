import { levelOf, type Belief } from './belief';
import { expectedAfter } from './expectation';
import type { Reading } from './readings';

// Some people end the max-effort set a little past its minimum, with reps to spare. Read as all-out, such sets
// would lower the estimate, then the minimum, and so the next set too.

/** A set is near its minimum within the larger of these. */
const NEAR = { reps: 2, shareOfMinimum: 0.5 };
/** How far sets near their minimum may lower the estimate, all together: the larger of these. */
const MOST_SINKING = { reps: 0.5, share: 0.05 };
/** In standard deviations. */
const FAR_UNDER_EXPECTED = 1.5;

export const isNearMinimum = ({ reps, minimum }: Reading): boolean =>
  minimum !== undefined && reps - minimum <= Math.max(NEAR.reps, minimum * NEAR.shareOfMinimum);

const strengthOf = (belief: Belief): number => Math.exp(levelOf(belief).level);

/** `firm` rests on sets that surely went to failure. `ifAllOut` is the belief that this set would lead to. */
export function wasHeldBack(reading: Reading, firm: Belief, ifAllOut: Belief): boolean {
  const { reps, minimum = 0, before } = reading;
  if (!isNearMinimum(reading)) return false;
  const sunk = strengthOf(firm) - strengthOf(ifAllOut);
  if (sunk > Math.max(MOST_SINKING.reps, strengthOf(firm) * MOST_SINKING.share)) return true;
  const expected = expectedAfter(firm, before);
  return reps - minimum <= NEAR.reps && reps < expected.reps - FAR_UNDER_EXPECTED * expected.spread;
}
