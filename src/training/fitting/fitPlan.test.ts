import { withMax } from '@test/coaching';
import fc from 'fast-check';
import { levels } from '@/data/levels';
import { clamp, sum } from '@/lib/numbers';
import { levelSchema, patternSchema, planSchema } from '@/types/plan';
import { everySetup, range } from '@test/ladders';
import { levelFor } from '../maxes';
import { dayLengthSec, movementAt } from '../planDay';
import { fitPlan, refitPlan } from './fitPlan';
import { nextPattern } from './patterns';

const planFor = (max: number, more = {}) => fitPlan({ id: 'plan', level: levelFor(max), max, ...more });
const setsOf = (day, movement) => day.sets.filter((_, index) => movementAt(day, index) === movement);
const total = (day) => sum(day.sets);
const typicalDays = (plan) => plan.days.filter((day) => day.week < 6 && !day.isCheckIn);
const workingSets = (day) => setsOf(day, 'pullup').slice(0, -1);

const variants = patternSchema.options.flatMap((pattern) =>
  [false, true].map((tiresQuickly) => ({ pattern, tiresQuickly })),
);
const building = variants.filter(({ pattern }) => pattern !== 'upkeep');

// The domain is small, so these hold for all of it rather than for a sample.
const everyPlan = [
  ...range(0, 100).flatMap((max) => variants.map((variant) => planFor(max, variant))),
  ...range(0, 12).flatMap((max) =>
    everySetup.flatMap((setup) => levelSchema.options.map((level) => planFor(max, { setup, level }))),
  ),
];

test('every max, answer, pattern and level gives a valid plan of the built-in shape', () => {
  const shape = range(0, 17)
    .map((index) => [Math.floor(index / 3) + 1, (index % 3) + 1, index === 17, index === 8, 5])
    .join();
  const wrong = everyPlan.filter(
    (plan) =>
      !planSchema.safeParse(plan).success ||
      plan.days.map((day) => [day.week, day.day, day.isTest, !!day.isCheckIn, day.sets.length]).join() !==
        shape ||
      plan.days.some(({ restSec }) => restSec < 60 || restSec > 120) ||
      plan.days[17].sets[4] !== 20 ||
      movementAt(plan.days[17], 4) !== 'pullup',
  );
  expect(wrong.map(({ fit }) => fit)).toEqual([]);
});

test('a training day takes 8 to 12 minutes up to a max of 30', () => {
  const days = everyPlan.filter(({ fit }) => fit.max <= 30).flatMap((plan) => plan.days.slice(0, -1));
  expect(days.filter((day) => dayLengthSec(day) < 480 || dayLengthSec(day) > 720)).toEqual([]);
});

test('the taper totals at most 60% of any day of week 5, wherever five sets allow', () => {
  const heavy = everyPlan.filter(
    ({ days }) => total(days[16]) > Math.max(5, 0.6 * Math.min(...days.slice(12, 15).map(total))),
  );
  expect(heavy.map(({ fit }) => fit)).toEqual([]);
});

test('from a max of 6, the taper stays under 60% of week 5 when its last set goes all out', () => {
  const done = (max, day) => total({ sets: withMax(max)(day.sets) });
  const heavy = range(6, 60).filter((max) => {
    const { days } = planFor(max);
    return days.slice(12, 15).some((day) => done(max, days[16]) > 0.6 * done(max, day));
  });
  expect(heavy).toEqual([]);
});

test('from a max of 8, weeks 2 to 5 stay within 45 to 62% of a max that is a rep off', () => {
  const loads = range(8, 50).flatMap((max) =>
    planFor(max)
      .days.filter(({ week, isCheckIn }) => week >= 2 && week <= 5 && !isCheckIn)
      .flatMap(({ sets }) => [max - 1, max + 1].map((real) => total({ sets: sets.slice(0, 4) }) / 4 / real)),
  );
  expect(loads.filter((load) => load < 0.45 || load > 0.62)).toEqual([]);
});

test('a level outside the band is fitted to the nearest max inside it', () => {
  for (const level of levelSchema.options) {
    for (const max of range(0, 100)) {
      expect(planFor(max, { level }).days).toEqual(planFor(clamp(max, levels[level].band)).days);
    }
  }
});

test('no step between neighbouring maxes is a cliff, whatever the answers', () => {
  const weekly = (plan, count) => sum(typicalDays(plan).map(count)) / (14 / 3);
  const strict = (day) => sum(setsOf(day, 'pullup'));
  for (const max of range(1, 100)) {
    for (const setup of max <= 6 ? everySetup : [undefined]) {
      const [lower, upper] = [planFor(max - 1, { setup }), planFor(max, { setup })];
      const strictRise = (weekly(upper, strict) - weekly(lower, strict)) / 15;
      // At most one more strict rep a set, and a week's whole work in proportion.
      const ratio = weekly(upper, total) / weekly(lower, total);
      expect({ max, setup, strictRise, ratio }).toEqual({
        max,
        setup,
        strictRise: clamp(strictRise, { min: 0, max: 1 }),
        ratio: clamp(ratio, { min: 0.7, max: 1.5 }),
      });
    }
  }
});

test('working sets average 45 to 62% of the max on every typical day', () => {
  const outside = range(4, 60).flatMap((max) =>
    building.flatMap((variant) =>
      typicalDays(planFor(max, variant))
        .map((day) => ({ max, day, share: sum(workingSets(day)) / workingSets(day).length / max }))
        .filter(({ share }) => share < 0.45 - 1e-9 || share > 0.62),
    ),
  );
  expect(outside).toEqual([]);
});

test('no two days of a week are the same', () => {
  for (const max of range(0, 100)) {
    const days = planFor(max).days.map(({ week, sets, movements, restSec }) =>
      [week, sets, movements, restSec].join(),
    );
    expect(days.filter((day, at) => days.indexOf(day) < at).map((day) => `${max}: ${day}`)).toEqual([]);
  }
});

test('the check-in has four light sets before a strict max effort', () => {
  for (const max of range(1, 100)) {
    const day = planFor(max).days[8];
    expect(movementAt(day, 4)).toBe('pullup');
    expect(sum(workingSets(day))).toBeLessThanOrEqual(0.85 * max);
  }
});

test('assisted work stays up to a max of 5, and the max-effort set is strict from 3', () => {
  for (const max of range(3, 7)) {
    for (const day of typicalDays(planFor(max))) {
      expect([max, setsOf(day, 'assisted').length, movementAt(day, 4)]).toEqual([
        max,
        max < 5 || (max === 5 && day.day !== 2) ? 1 : 0,
        'pullup',
      ]);
    }
  }
});

test('Advanced builds a long set, climbs a pyramid and shortens its rests', () => {
  for (const max of range(11, 30)) {
    const { days } = planFor(max);
    const [long, pyramid, short] = days.slice(12, 15);
    expect(long.sets[0] / max).toBeGreaterThan(0.78);
    expect(long.sets[0] / max).toBeLessThan(0.87);
    expect(long.sets[0]).toBeGreaterThan(days[0].sets[0]);
    expect(pyramid.sets.map((reps, at) => Math.sign(reps - (pyramid.sets[at - 1] ?? 0)))).toEqual([
      1, 1, 1, -1, -1,
    ]);
    expect(short.restSec).toBeLessThan(days[2].restSec);
    expect(Math.max(...typicalDays({ days }).flatMap(({ sets }) => sets.slice(1)))).toBeLessThan(0.7 * max);
  }
  expect(planFor(18).days[12].sets[0]).toBe(15);
});

test('the pattern after a flat round changes the days, and upkeep is less work', () => {
  for (const max of range(3, 60)) {
    for (const { pattern } of building) {
      const work = (plan) => plan.days.map(({ sets, restSec }) => [sets, restSec]);
      expect(work(planFor(max, { pattern: nextPattern(pattern) }))).not.toEqual(
        work(planFor(max, { pattern })),
      );
    }
  }
  for (const max of range(20, 60)) {
    const reps = (pattern) => sum(typicalDays(planFor(max, { pattern })).map(total));
    expect(reps('upkeep')).toBeLessThan(0.8 * reps('standard'));
  }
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
