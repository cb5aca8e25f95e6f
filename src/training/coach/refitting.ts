import { levels } from '@/data/levels';
import type { Logbook } from '@/types/logbook';
import type { Fit, Level, Plan } from '@/types/plan';
import { fitFor, refitPlan } from '../fitting/fitPlan';
import { DAYS_PER_WEEK, WEEKS } from '../fitting/schedule';
import { latestMax, levelFor } from '../maxes';
import { isSameWork, type Position } from '../planDay';

/** A max this far outside its plan's band changes the level. One rep out would flip it back and forth. */
const LEVEL_SLACK = 2;

/** Null for a plan that the coach may not refit. A restored built-in plan may lack its fit. */
export function fitOf(plan: Plan, book: Logbook): Fit | null {
  const hasBuiltInShape = plan.weeks === WEEKS && plan.daysPerWeek === DAYS_PER_WEEK;
  if (!plan.builtIn || plan.level === 'custom' || !hasBuiltInShape) return null;
  return plan.fit ?? fitFor(plan.level, latestMax(book));
}

export const hasSameDays = (a: Plan, b: Plan): boolean =>
  a.days.every((day, index) => isSameWork(day, b.days[index] ?? day));

export const atLevel = (plan: Plan, level: Level): Plan => ({ ...plan, level, name: levels[level].name });

/** The round goes on from `from` with this fit, under the level that suits it. */
export function refitted(plan: Plan, fit: Fit, from: Position): Plan {
  const band = plan.level === 'custom' ? null : levels[plan.level].band;
  const hasLeftBand = band && (fit.max <= band.min - LEVEL_SLACK || fit.max >= band.max + LEVEL_SLACK);
  if (!hasLeftBand) return refitPlan(plan, fit, from);
  return refitPlan(atLevel(plan, levelFor(fit.max)), { ...fit, isLevelChosen: undefined }, from);
}

interface NewMax {
  /** What the targets are fitted to, and the test that led to it. */
  max: number;
  tested: number;
  level: Level;
  from: Position;
}

/** After a test, at a level that the trainee has seen or chosen. It replaces the coach's own adjustments. */
export const refittedTo = (plan: Plan, fit: Fit, { max, tested, level, from }: NewMax): Plan =>
  refitPlan(atLevel(plan, level), { ...fitFor(level, max, fit), tested }, from);
