import fc from 'fast-check';
import { levels } from '@/data/levels';
import { levelSchema, planSchema } from '@/types/plan';
import { levelFor } from '../maxes';
import { clamp, sum } from '@/lib/numbers';
import { dayLengthSec, movementAt } from '../planDay';
import { fitPlan, refitPlan } from './fitPlan';
import { TOP_STAGE } from './ladderWork';
import { personalGoal, roundsToGoal } from './outlook';

const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const planFor = (max: number, level = levelFor(max), stage?) => fitPlan({ id: 'plan', level, max, stage });
const trainingDays = (max: number) => planFor(max).days.slice(0, -1);
const repsOf = (day, movement) => sum(day.sets.filter((_, index) => movementAt(day, index) === movement));
const total = (day) => sum(day.sets);

// The domain is small, so these hold for all of it rather than for a sample.
const everyPlan = [
  ...range(0, 100).flatMap((max) => levelSchema.options.map((level) => planFor(max, level))),
  ...range(0, 2).flatMap((max) => range(-4, TOP_STAGE).map((stage) => planFor(max, 'beginner', stage))),
];

test('every max, level and stage gives a valid plan of the built-in shape', () => {
  for (const plan of everyPlan) {
    expect(planSchema.parse(plan)).toEqual(plan);
    expect(plan.days.map(({ week, day, isTest, sets }) => [week, day, isTest, sets.length])).toEqual(
      range(0, 17).map((index) => [Math.floor(index / 3) + 1, (index % 3) + 1, index === 17, 5]),
    );
    expect(plan.days.filter(({ restSec }) => restSec < 60 || restSec > 120)).toEqual([]);
    expect([plan.days[17].sets[4], movementAt(plan.days[17], 4)]).toEqual([20, 'pullup']);
  }
});

test('a training day takes 8 to 12 minutes up to a max of 30', () => {
  const days = everyPlan.filter(({ fit }) => fit.max <= 30).flatMap((plan) => plan.days.slice(0, -1));
  expect(days.filter((day) => dayLengthSec(day) < 480 || dayLengthSec(day) > 720)).toEqual([]);
  expect(dayLengthSec(planFor(60).days[0])).toBeGreaterThan(720);
});

test('a higher max never gets fewer strict reps on a day, at any level', () => {
  for (const level of [undefined, ...levelSchema.options]) {
    for (const max of range(1, 100)) {
      const lower = planFor(max - 1, level).days;
      const fewer = planFor(max, level).days.filter(
        (day, at) => repsOf(day, 'pullup') < repsOf(lower[at], 'pullup'),
      );
      expect({ max, fewer }).toEqual({ max, fewer: [] });
    }
  }
});

test('a level outside the band is fitted to the nearest max inside it', () => {
  for (const level of levelSchema.options) {
    for (const max of range(0, 100)) {
      expect(planFor(max, level).days).toEqual(planFor(clamp(max, levels[level].band)).days);
    }
  }
});

test('sets of one movement never rise within a day', () => {
  const rising = everyPlan
    .flatMap(({ days }) => days.slice(0, -1))
    .filter((day) =>
      day.sets.some((reps, index) =>
        day.sets
          .slice(0, index)
          .some((earlier, at) => movementAt(day, at) === movementAt(day, index) && earlier < reps),
      ),
    );
  expect(rising).toEqual([]);
});

test('no two days of a week are the same', () => {
  for (const max of range(0, 100)) {
    const days = planFor(max).days.map(({ week, sets, movements, restSec }) =>
      [week, sets, movements, restSec].join(),
    );
    expect({ max, different: new Set(days).size }).toEqual({ max, different: 18 });
  }
});

describe.each(range(3, 100))('a max of %i', (max) => {
  test('trains strict sets that grow by the week and ease before the test', () => {
    const days = trainingDays(max);
    expect(days.filter(({ movements }) => movements)).toEqual([]);

    const working = days.flatMap(({ sets }) => sets.slice(0, -1));
    expect(Math.min(...working)).toBeGreaterThanOrEqual(Math.min(50, 0.4 * max - 1));
    expect(Math.max(...working)).toBeLessThanOrEqual(0.65 * max + 1);

    const weeks = range(1, 5).map((week) => sum(days.filter((day) => day.week === week).map(total)));
    expect(weeks).toEqual([...new Set(weeks)].sort((a, b) => a - b));
    expect(total(days[16])).toBeLessThan(total(days[15]));
    expect(sum(planFor(max).days[17].sets.slice(0, -1))).toBeLessThan(total(days[0]) * 0.7);

    if (max > 40) return;
    expect(total(days[0])).toBeGreaterThanOrEqual(1.8 * max);
    expect(total(days[16])).toBeGreaterThanOrEqual(1.2 * total(days[0]));
  });
});

test('0 reps trains only the three easier movements, with slower negatives and more assisted reps', () => {
  const days = trainingDays(0);
  expect(new Set(days.flatMap(({ movements }) => movements))).toEqual(
    new Set(['scapular', 'assisted', 'negative']),
  );
  expect([days[0].lowerSec, days[12].lowerSec]).toEqual([3, 5]);
  expect(repsOf(days[12], 'assisted')).toBeGreaterThan(repsOf(days[0], 'assisted'));
});

test.each([1, 2])('a max of %i mixes singles with them, and adds singles', (max) => {
  const days = trainingDays(max);
  for (const day of days) {
    expect(new Set(day.sets.filter((_, index) => movementAt(day, index) === 'pullup'))).toEqual(new Set([1]));
    expect(day.movements.at(-1)).toBe('assisted');
  }
  expect(repsOf(days[12], 'pullup')).toBeGreaterThan(repsOf(days[0], 'pullup'));
});

test('a day has a lowering time exactly when it has negatives', () => {
  const days = everyPlan.flatMap((plan) => plan.days);
  expect(days.filter((day) => repsOf(day, 'negative') > 0 !== (day.lowerSec !== undefined))).toEqual([]);
});

test('a refit keeps the earlier days, and gives the rest what a new plan would', () => {
  const max = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(max, max, fc.integer({ min: 0, max: 17 }), (before, after, from) => {
      const [old, fresh] = [planFor(before), planFor(after)];
      const { days } = refitPlan(old, fresh.fit, old.days[from]);
      expect(days).toEqual([...old.days.slice(0, from), ...fresh.days.slice(from)]);
    }),
  );
});

test('the outlook is always a range, and the personal goal is always ahead', () => {
  expect([0, 4, 12, 19, 20].map(roundsToGoal)).toEqual([
    { min: 6, max: 12 },
    { min: 4, max: 8 },
    { min: 2, max: 4 },
    { min: 1, max: 2 },
    null,
  ]);
  expect([0, 4, 25, 40].map(personalGoal)).toEqual([1, 6, 28, 44]);
});
