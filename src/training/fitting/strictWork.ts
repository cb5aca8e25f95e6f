import { GOAL_REPS } from '@/data/levels';
import { limits } from '@/types/limits';
import { clamp, sum } from '@/lib/numbers';
import { LAST_BUILD, weeksBuilt, type TrainingFocus, type Work } from './schedule';

// Each set as a percentage of the max, in week 1 and in week 5. Even the heaviest stay under
// the 100/70/55/50/45 of five all-out sets, so someone who gains nothing can still finish.
const HEAVIEST = [64, 56, 48, 44, 38];
const shares: Record<TrainingFocus, { first: number[]; last: number[] }> = {
  steady: { first: [44, 41, 40, 40, 31], last: [56, 52, 47, 43, 36] },
  heavy: { first: [54, 44, 40, 40, 30], last: HEAVIEST },
  brisk: { first: [45, 42, 40, 40, 26], last: [54, 49, 45, 41, 33] },
  peak: { first: HEAVIEST, last: HEAVIEST },
  ease: { first: [58, 52, 47, 43, 36], last: [58, 52, 47, 43, 36] },
};

/** Added to a day by week 5, since a few percent of a small max rounds to nothing. */
const EXTRA_REPS = 1.4;
const GROWTH_BY_LAST_DAY = 1.2;
const WARM_UP_SHARES = [25, 20, 15, 10];

/** Hands out reps one at a time to the set furthest below its share, so no set shrinks as the total grows. */
function spread(total: number, percents: number[]): number[] {
  const sets = percents.map((percent) => ({ percent, reps: 1 }));
  for (let left = total - sets.length; left > 0; left--) {
    const neediest = sets.reduce((best, set) =>
      set.percent / (set.reps + 0.5) > best.percent / (best.reps + 0.5) ? set : best,
    );
    neediest.reps += 1;
  }
  return sets.map(({ reps }) => clamp(reps, limits.targetReps));
}

function percentsFor(focus: TrainingFocus, progress: number): number[] {
  const { first, last } = shares[focus];
  return first.map((percent, index) => percent + ((last[index] ?? percent) - percent) * progress);
}

function totalFor(max: number, focus: TrainingFocus, progress: number): number {
  if (focus === 'ease') return Math.ceil(totalFor(max, 'steady', 0) * GROWTH_BY_LAST_DAY);
  const total = Math.round((max * sum(percentsFor(focus, progress))) / 100 + EXTRA_REPS * progress);
  // Rounding must not flatten the week.
  if (focus === 'heavy') return Math.max(total, totalFor(max, 'steady', progress) + 1);
  return focus === 'peak' ? Math.max(total, totalFor(max, 'ease', progress) + 1) : total;
}

export function strictWork(max: number, week: number, focus: TrainingFocus): Work {
  const progress = weeksBuilt(week) / LAST_BUILD;
  return { sets: spread(totalFor(max, focus, progress), percentsFor(focus, progress)) };
}

export const strictTest = (max: number): Work => ({
  sets: [...WARM_UP_SHARES.map((percent) => Math.max(1, Math.round((max * percent) / 100))), GOAL_REPS],
});
