import { levels } from '@/data/levels';
import type { Logbook } from '@/types/logbook';
import type { Fit, Level, Plan } from '@/types/plan';
import { fitFor, refitPlan } from '../fitting/fitPlan';
import { DAYS_PER_WEEK, WEEKS } from '../fitting/schedule';
import { latestMax } from '../maxes';
import type { Position } from '../planDay';

/** Null for a plan that the coach may not refit. A restored built-in plan may lack its fit. */
export function fitOf(plan: Plan, book: Logbook): Fit | null {
  const hasBuiltInShape = plan.weeks === WEEKS && plan.daysPerWeek === DAYS_PER_WEEK;
  if (!plan.builtIn || plan.level === 'custom' || !hasBuiltInShape) return null;
  return plan.fit ?? fitFor(plan.level, latestMax(book));
}

/** The round goes on from the same day, at a new max and perhaps a new level. */
export function refittedTo(
  plan: Plan,
  fit: Fit,
  { reps, level, from }: { reps: number; level: Level; from: Position },
): Plan {
  return refitPlan({ ...plan, level, name: levels[level].name }, fitFor(level, reps, fit), from);
}
