import { GOAL_REPS } from '@/data/levels';
import type { Fit, Movement } from '@/types/plan';
import { clamp } from '@/lib/numbers';
import { LAST_BUILD, weeksBuilt, type TrainingFocus, type Work } from './schedule';

// The path below 3 reps: a ladder of easier movements, climbed one rung a week.

type Rung = [scapular: number, assisted: number, negatives: number, lowerSec: number];

const LOWEST_RUNG: Rung = [1, 1, 0, 0];
const ladder: Rung[] = [
  LOWEST_RUNG,
  [2, 2, 0, 0],
  [3, 3, 0, 0],
  [4, 4, 2, 3],
  [5, 5, 2, 3],
  [5, 6, 2, 4],
  [6, 6, 3, 4],
  [6, 7, 3, 5],
  [7, 8, 3, 5],
  [7, 8, 3, 6],
  [8, 9, 3, 6],
  [8, 9, 3, 7],
  [9, 10, 3, 7],
  [9, 10, 3, 8],
  [10, 11, 3, 9],
  [10, 12, 3, 10],
];

/** The highest start that leaves a rung for every week. */
export const TOP_STAGE = ladder.length - 1 - LAST_BUILD;

/** The rungs below these are for easing off. */
export const firstStage = (max: number): number => (max === 0 ? 3 : 5);

/** The stage that puts this week on the lowest rung. */
export const lowestStage = (week: number): number => 0 - weeksBuilt(week);

// The max-effort set is always assisted: negatives taken to failure are how elbows get hurt.
const withoutSingles: Record<TrainingFocus, Movement[]> = {
  steady: ['scapular', 'assisted', 'negative', 'assisted', 'assisted'],
  heavy: ['scapular', 'negative', 'negative', 'negative', 'assisted'],
  brisk: ['scapular', 'negative', 'assisted', 'scapular', 'assisted'],
  peak: ['scapular', 'negative', 'negative', 'assisted', 'assisted'],
  ease: ['scapular', 'assisted', 'negative', 'scapular', 'assisted'],
};

/** Singles come while fresh. At a max of 1, an easy set between two of them doubles the rest. */
function movementsFor(max: number, rung: number, focus: TrainingFocus): Movement[] {
  if (max === 0) return withoutSingles[focus];
  const isHeavy = focus === 'heavy' || focus === 'peak';
  if (max === 1) {
    const hasSecond = focus !== 'ease' && rung >= (isHeavy ? 6 : 7);
    const third = hasSecond ? 'pullup' : isHeavy ? 'negative' : 'assisted';
    return ['pullup', 'scapular', third, 'negative', 'assisted'];
  }
  const hasFourth = rung >= 8 && (focus === 'steady' || focus === 'peak');
  return [
    'pullup',
    rung >= 5 ? 'pullup' : 'scapular',
    'pullup',
    hasFourth ? 'pullup' : 'negative',
    'assisted',
  ];
}

export function ladderWork({ max, stage }: Fit, week: number, focus: TrainingFocus): Work {
  const rung = clamp(stage + weeksBuilt(week) - (focus === 'ease' ? 1 : 0), {
    min: 0,
    max: ladder.length - 1,
  });
  const [scapular, assisted, negatives, lowerSec] = ladder[rung] ?? LOWEST_RUNG;
  const firstSet: Record<Movement, number> = {
    pullup: 1,
    band: assisted,
    row: assisted,
    scapular,
    assisted: assisted + (focus === 'brisk' && rung > 0 ? 1 : 0),
    negative: negatives + (focus === 'heavy' && max > 0 ? 1 : 0),
  };
  const movements = movementsFor(max, rung, focus).map((movement) =>
    movement === 'negative' && negatives === 0 ? 'assisted' : movement,
  );
  const sets = movements.map((movement, index) => {
    const earlier = movements.slice(0, index).filter((other) => other === movement).length;
    // Negatives are few, so they only drop by the third set.
    return Math.max(1, firstSet[movement] - (movement === 'negative' ? Math.floor(earlier / 2) : earlier));
  });
  return { sets, movements, ...(movements.includes('negative') && { lowerSec }) };
}

export function ladderTest({ stage }: Fit): Work {
  const light = clamp(stage + LAST_BUILD, { min: 1, max: 3 });
  const lighter = Math.max(1, light - 1);
  return {
    sets: [light, light, lighter, lighter, GOAL_REPS],
    movements: ['scapular', 'assisted', 'scapular', 'assisted', 'pullup'],
  };
}
