import { GOAL_REPS, levels } from '@/data/levels';
import { limits } from '@/types/limits';
import type { Level, Plan, PlanDay } from '@/types/plan';
import { clamp } from '../numbers';

const SET_SHARES = [0.5, 0.45, 0.4, 0.35, 0.35];

export function fitPlan({ id, level, max }: { id: string; level: Level; max: number }): Plan {
  const fittedMax = clamp(max, levels[level].band);
  const days = Array.from({ length: 18 }, (_, index): PlanDay => {
    const isTest = index === 17;
    const load = isTest ? 0.5 : 1 + index / 60;
    const sets = SET_SHARES.map((share) => clamp(Math.round(fittedMax * share * load), limits.targetReps));
    if (isTest) sets[4] = GOAL_REPS;
    return { week: Math.floor(index / 3) + 1, day: (index % 3) + 1, sets, restSec: 90, isTest };
  });
  return { id, name: levels[level].name, builtIn: true, level, weeks: 6, daysPerWeek: 3, days };
}
