import type { Movement, Plan, PlanDay } from '@/types/plan';
import { sum } from '@/lib/numbers';
import { movementOf } from './sets';

export const WARM_UP_SEC = 90;
const SEC_PER_REP = 3;

export interface Position {
  week: number;
  day: number;
}

export const samePosition = (a: Position, b: Position): boolean => a.week === b.week && a.day === b.day;

export const indexOfDay = (plan: Plan, position: Position): number =>
  plan.days.findIndex((day) => samePosition(day, position));

export const movementAt = (day: PlanDay, setIndex: number): Movement =>
  movementOf({ movement: day.movements?.[setIndex] });

const workOf = (day: PlanDay): string =>
  `${day.sets.map((reps, index) => `${reps} ${movementAt(day, index)}`).join()} ${day.lowerSec} ${day.band}`;

/** The same day of the plan, with the same targets. */
export const isSameWork = (a: PlanDay, b: PlanDay): boolean => samePosition(a, b) && workOf(a) === workOf(b);

/** The warm-up, the reps with any lowering time, and the rests between sets. */
export function dayLengthSec(day: PlanDay): number {
  const work = day.sets.map(
    (reps, index) => reps * (SEC_PER_REP + (movementAt(day, index) === 'negative' ? (day.lowerSec ?? 0) : 0)),
  );
  return WARM_UP_SEC + sum(work) + day.restSec * (day.sets.length - 1);
}

export const dayLengthMin = (day: PlanDay): number => Math.round(dayLengthSec(day) / 60);
