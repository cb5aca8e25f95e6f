import type { PlanDay } from '@/types/plan';
import type { WorkoutDay } from '@/types/workout';

const MOST_SETS = 3;
const SHARE = 0.6;

/** The day's first three sets at about 60% of their reps, and no max-effort set. */
export function lighterDay({ week, day, sets, restSec, movements, lowerSec, band }: PlanDay): WorkoutDay {
  const count = Math.min(MOST_SETS, Math.max(1, sets.length - 1));
  return {
    week,
    day,
    restSec,
    lowerSec,
    band,
    sets: sets.slice(0, count).map((reps) => Math.max(1, Math.round(reps * SHARE))),
    movements: movements?.slice(0, count),
    isTest: false,
    lighter: true,
  };
}
