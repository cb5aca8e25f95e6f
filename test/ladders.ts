// Trainees below 3 reps, for Jest, Playwright and the benchmarks.
import { emptyData } from '@/db/layout';
import { DAY_MS } from '@/lib/calendar';
import { activatePlan } from '@/training/coach/nextRound';
import { finishPlan } from '@/training/enrollments';
import { onboard } from '@/training/onboarding';
import { bandSchema, type Setup } from '@/types/plan';
import { afterWorkouts, dayAfter, lastSetOf, onTarget, times } from './coaching';
import { apply, newTrainee, NOW } from './logbooks';

export const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Every way to answer the step that onboarding adds below 3 reps. */
export const everySetup: Setup[] = range(0, 63).map((bits) => ({
  bands: bandSchema.options.filter((_, index) => bits & (1 << index)),
  hasLowBar: Boolean(bits & 8),
  canHang: Boolean(bits & 16),
  canLower: Boolean(bits & 32),
}));

export const fullSetup: Setup = { bands: ['thick', 'thin'], hasLowBar: true, canHang: true, canLower: true };

export const newClimber = ({ reps = 0, setup = fullSetup, now = NOW - 2 * DAY_MS } = {}) =>
  apply(emptyData, onboard, {
    id: 'round-1',
    now,
    weightKg: 95,
    units: 'kg',
    reps,
    estimated: false,
    level: 'beginner',
    setup,
  });

/** Someone who went from 12 to 18 in two rounds, and whose third round's final test is next. */
export function nearTwenty() {
  let data = newTrainee({ reps: 12, now: NOW - 110 * DAY_MS });
  for (const result of [15, 18]) {
    data = afterWorkouts(data, [...times(17, onTarget), lastSetOf(result)]);
    const now = dayAfter(data) - DAY_MS / 2;
    data = apply(apply(data, finishPlan, now), activatePlan, {
      id: `from-${result}`,
      now,
      choice: { level: 'advanced' },
    });
  }
  return afterWorkouts(data, times(17, onTarget));
}

/** A trainee below 3 reps whose last workout was two days before `NOW`. */
export const climberAfter = (workouts, options = {}) =>
  afterWorkouts(newClimber({ now: NOW - 2 * (workouts.length + 1) * DAY_MS, ...options }), workouts);
