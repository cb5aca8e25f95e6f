import type { Ladder, Setup } from '@/types/plan';
import type { OldData, OldRecord, Step } from './step';

// Format 1 kept one `stage` on a fixed ladder, and climbed a rung for each week of the plan.

type Rung = [scapular: number, assisted: number, negativesPerSet: number, lowerSec: number];

// prettier-ignore
const rungs: Rung[] = [
  [1, 1, 0, 0], [2, 2, 0, 0], [3, 3, 0, 0], [4, 4, 2, 3], [5, 5, 2, 3], [5, 6, 2, 4], [6, 6, 3, 4], [6, 7, 3, 5],
  [7, 8, 3, 5], [7, 8, 3, 6], [8, 9, 3, 6], [8, 9, 3, 7], [9, 10, 3, 7], [9, 10, 3, 8], [10, 11, 3, 9], [10, 12, 3, 10],
];
const LAST_CLIMBING_WEEK = 5;
const STRICT_FROM = 3;
/** The rungs from which a max of 1 had a second single, and a max of 2 a third. */
const SECOND_SINGLE_RUNG = 7;
const THIRD_SINGLE_RUNG = 5;

/** The loads of the week that a ladder plan had reached. Null for any other plan. */
function ladderReached(plan: OldRecord<'plans'> | undefined, old: OldData): Ladder | null {
  const { max, stage } = (plan?.fit ?? {}) as { max?: number; stage?: number };
  if (max === undefined || stage === undefined || max >= STRICT_FROM) return null;
  const week = old.where('enrollments', 'planId', plan?.id).at(-1)?.currentWeek ?? 1;
  const index = Math.min(rungs.length - 1, Math.max(0, stage + Math.min(week, LAST_CLIMBING_WEEK) - 1));
  const [scapular, assisted, negativesPerSet, lowerSec] = rungs[index] ?? [];
  if (scapular === undefined || assisted === undefined || negativesPerSet === undefined) return null;
  return {
    assisted,
    scapular,
    row: 4,
    band: 0,
    // Format 1 gave a set of this size on most days, and two or three on its heavy day.
    negative: 2 * negativesPerSet,
    lowerSec: lowerSec || 3,
    extraStrictSets: max > 0 && index >= (max === 1 ? SECOND_SINGLE_RUNG : THIRD_SINGLE_RUNG) ? 1 : 0,
  };
}

/** Format 1 asked nothing, and had everyone hang and lower. A plan that had dropped its negatives keeps them off. */
const setupFor = ({ negative }: Ladder): Setup => ({
  bands: [],
  hasLowBar: false,
  canHang: true,
  canLower: negative > 0,
});

export const v2Ladder: Step = {
  plans(plan, old) {
    if (!plan.fit) return plan;
    const { stage, ...fit } = plan.fit as typeof plan.fit & { stage?: number };
    const ladder = ladderReached(plan, old);
    return { ...plan, fit: { ...fit, ...(ladder && { ladder, setup: setupFor(ladder) }) } };
  },
  profile(profile, old) {
    const ladder = old
      .all('enrollments')
      .map(({ planId }) => ladderReached(old.where('plans', 'id', planId)[0], old))
      .findLast((reached) => reached !== null);
    return ladder ? { ...profile, setup: setupFor(ladder) } : profile;
  },
};
