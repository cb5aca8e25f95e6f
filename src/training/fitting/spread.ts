import { clamp } from '@/lib/numbers';
import { limits } from '@/types/limits';

/** Hands out reps one at a time to the set furthest below its weight, so no set shrinks as the total grows. */
export function spread(total: number, weights: readonly number[]): number[] {
  const sets = weights.map((weight) => ({ weight, reps: 1 }));
  for (let left = total - sets.length; left > 0; left--) {
    const neediest = sets.reduce((best, set) =>
      set.weight / (set.reps + 0.5) > best.weight / (best.reps + 0.5) ? set : best,
    );
    neediest.reps += 1;
  }
  return sets.map(({ reps }) => clamp(reps, limits.targetReps));
}
