import { levels, STRICT_FROM } from '@/data/levels';
import type { Fit, Level, Plan, PlanDay } from '@/types/plan';
import { clamp } from '@/lib/numbers';
import { dayLengthSec, indexOfDay, type Position } from '../planDay';
import { firstStage, ladderTest, ladderWork } from './ladderWork';
import { DAYS_PER_WEEK, focusOf, WEEKS, type Focus } from './schedule';
import { strictTest, strictWork } from './strictWork';

const preferredRestSec: Record<Focus, number> = {
  steady: 120,
  heavy: 120,
  brisk: 90,
  peak: 120,
  ease: 120,
  test: 120,
};
const LENGTH_SEC = { min: 8 * 60, max: 12 * 60 };
/** Above this max, cutting rests to fit the length would cost reps. */
const TIMED_UP_TO = 30;
const REST_STEP_SEC = 5;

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

export function fitDay(fit: Fit, { week, day }: Position): PlanDay {
  const focus = focusOf({ week, day });
  const isStrict = fit.max >= STRICT_FROM;
  const frame = { week, day, restSec: preferredRestSec[focus], isTest: focus === 'test' };
  if (focus === 'test') return { ...frame, ...(isStrict ? strictTest(fit.max) : ladderTest(fit)) };
  const planned = {
    ...frame,
    ...(isStrict ? strictWork(fit.max, week, focus) : ladderWork(fit, week, focus)),
  };
  return fit.max <= TIMED_UP_TO ? { ...planned, restSec: timedRestSec(planned) } : planned;
}

/** A level outside the trainee's band is fitted to the nearest max inside it. */
export function fitFor(level: Level, tested: number, stage?: number): Fit {
  const max = clamp(tested, levels[level].band);
  return { tested, max, stage: stage ?? firstStage(max) };
}

interface Request {
  id: string;
  level: Level;
  /** The tested max. */
  max: number;
  /** Where an earlier round left the ladder. */
  stage?: number;
}

export function fitPlan({ id, level, max, stage }: Request): Plan {
  const fit = fitFor(level, max, stage);
  const days = Array.from({ length: WEEKS * DAYS_PER_WEEK }, (_, index) =>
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
