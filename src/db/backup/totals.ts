import { caloriesFor, repsIn } from '@/training/scoring';
import { limits } from '@/types/limits';
import type { Session } from '@/types/workout';

/** Other tools may round calories to a whole number. */
const ROUNDING_KCAL = 0.5;

/** Why a finished workout's total or calories cannot follow from its sets, at any body weight. */
export function totalsFault({
  sets,
  totalReps,
  kcal,
}: Pick<Session, 'sets' | 'totalReps' | 'kcal'>): string | null {
  if (totalReps !== repsIn(sets)) {
    const actual = sets.length === 0 ? 'no sets' : `its sets add up to ${repsIn(sets)}`;
    return `has a total of ${totalReps} reps, but ${actual}`;
  }
  const least = caloriesFor(totalReps, limits.weightKg.min);
  const most = caloriesFor(totalReps, limits.weightKg.max);
  if (kcal >= least - ROUNDING_KCAL && kcal <= most + ROUNDING_KCAL) return null;
  return `has ${kcal} kcal, but ${totalReps} reps give from ${least} to ${most}`;
}
