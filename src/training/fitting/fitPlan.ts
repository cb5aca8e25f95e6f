import { levels, STRICT_FROM } from '@/data/levels';
import { clamp, sum } from '@/lib/numbers';
import type { Fit, Focus, Level, Plan, PlanDay } from '@/types/plan';
import { ladderTaper, ladderWork } from '../ladder/ladderWork';
import { dayLengthSec, indexOfDay, type Position } from '../planDay';
import { DAYS_PER_WEEK, focusOf, WEEKS, WORKOUTS_IN_ROUND, type Work } from './schedule';
import { strictTaper, strictWork } from './strictWork';

const FULL_REST_SEC = 120;
const shorterRestSec: Partial<Record<Focus, number>> = { base: 105, volume: 105, upkeep: 90 };
/** The day of short rests progresses by resting less, in weeks 1 to 5. */
const SHORT_RESTS_SEC = [90, 90, 90, 80, 75];
const QUICK_TIRING_REST_SEC = 105;
const LENGTH_SEC = { min: 8 * 60, max: 12 * 60 };
/** Above this max, cutting rests to fit the length would cost reps. */
const TIMED_UP_TO = 30;
const REST_STEP_SEC = 5;
/** Of week 5's lightest day. It leaves room under 60% for a max that rises between the two. */
const TAPER_SHARE = 0.54;

function preferredRestSec({ tiresQuickly }: Fit, week: number, focus: Focus): number {
  const restSec =
    (focus === 'shortRests' ? SHORT_RESTS_SEC[week - 1] : shorterRestSec[focus]) ?? FULL_REST_SEC;
  return tiresQuickly ? Math.max(QUICK_TIRING_REST_SEC, restSec) : restSec;
}

/** The rest nearest to the day's own that keeps it within the length. */
function timedRestSec(day: PlanDay): number {
  const workSec = dayLengthSec({ ...day, restSec: 0 });
  const stepsTo = (lengthSec: number): number =>
    (lengthSec - workSec) / (day.sets.length - 1) / REST_STEP_SEC;
  return clamp(day.restSec, {
    min: Math.ceil(stepsTo(LENGTH_SEC.min)) * REST_STEP_SEC,
    max: Math.floor(stepsTo(LENGTH_SEC.max)) * REST_STEP_SEC,
  });
}

function workFor(fit: Fit, position: Position): Work {
  const focus = focusOf(fit, position);
  const isStrict = fit.max >= STRICT_FROM;
  if (focus !== 'taper')
    return isStrict ? strictWork(fit, position, focus) : ladderWork(fit, position.week, focus);
  const weekBefore = [1, 2, 3].map((day) => sum(workFor(fit, { week: WEEKS - 1, day }).sets));
  const total = Math.floor(Math.min(...weekBefore) * TAPER_SHARE);
  return isStrict ? strictTaper(total) : ladderTaper(fit, total);
}

export function fitDay(fit: Fit, { week, day }: Position): PlanDay {
  const focus = focusOf(fit, { week, day });
  const planned: PlanDay = {
    week,
    day,
    restSec: preferredRestSec(fit, week, focus),
    isTest: focus === 'test',
    ...(focus === 'checkIn' && { isCheckIn: true }),
    focus,
    ...workFor(fit, { week, day }),
  };
  return fit.max <= TIMED_UP_TO && !planned.isTest ? { ...planned, restSec: timedRestSec(planned) } : planned;
}

/** All of a fit that outlasts a change of max. */
export type Carried = Omit<Fit, 'tested' | 'max'>;

/** A level outside the trainee's band is fitted to the nearest max inside it. */
export function fitFor(level: Level, tested: number, carried: Carried & { max?: number } = {}): Fit {
  const max = clamp(tested, levels[level].band);
  const fit = { ...carried, tested, max, isLevelChosen: max !== tested || undefined };
  const isSameMax = carried.max === undefined || carried.max === fit.max;
  return fit.ladder && !isSameMax ? { ...fit, ladder: { ...fit.ladder, extraStrictSets: 0 } } : fit;
}

interface Request extends Carried {
  id: string;
  level: Level;
  /** The tested max. */
  max: number;
}

export function fitPlan({ id, level, max, ...carried }: Request): Plan {
  const fit = fitFor(level, max, carried);
  const days = Array.from({ length: WORKOUTS_IN_ROUND }, (_, index) =>
    fitDay(fit, { week: Math.floor(index / DAYS_PER_WEEK) + 1, day: (index % DAYS_PER_WEEK) + 1 }),
  );
  const { name } = levels[level];
  return { id, name, builtIn: true, level, weeks: WEEKS, daysPerWeek: DAYS_PER_WEEK, days, fit };
}

/** Days before `from` keep the targets that they were trained at. */
export function refitPlan(plan: Plan, fit: Fit, from: Position): Plan {
  const first = indexOfDay(plan, from);
  return { ...plan, fit, days: plan.days.map((day, index) => (index < first ? day : fitDay(fit, day))) };
}
