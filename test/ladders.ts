// Trainees below 3 reps, for Jest, Playwright and the benchmarks.
import { emptyData } from '@/db/layout';
import { DAY_MS } from '@/lib/calendar';
import { onboard } from '@/training/onboarding';
import { bandSchema, type Setup } from '@/types/plan';
import { apply, NOW } from './logbooks';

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
