import { sum } from '@/lib/numbers';
import { fitDay } from '@/training/fitting/fitPlan';
import { planSchema } from '@/types/plan';
import { applyStep } from './step';
import { v2Ladder } from './v2Ladder';

function migrated(fit, currentWeek) {
  const plans = [{ id: 'plan', fit, days: ['as trained'] }];
  const data = applyStep({ profile: {}, plans, enrollments: [{ planId: 'plan', currentWeek }] }, v2Ladder);
  return { ...data.plans[0], setup: data.profile.setup };
}

test('a ladder plan keeps its days, and a refit keeps the loads of the week that it reached', () => {
  // Format 1 gave 6 scapular pulls, 7 assisted reps and sets of 3 negatives of 5 s here.
  const { fit, days, setup } = migrated({ tested: 0, max: 0, stage: 3 }, 5);
  expect(days).toEqual(['as trained']);
  expect(setup).toEqual({ bands: [], hasLowBar: false, canHang: true, canLower: true });
  expect(fitDay(fit, { week: 5, day: 1 })).toMatchObject({
    sets: [6, 7, 3, 6, 4],
    movements: ['scapular', 'assisted', 'negative', 'assisted', 'assisted'],
    lowerSec: 5,
  });
});

test('a plan that had dropped its negatives does not get them back', () => {
  const { fit } = migrated({ tested: 0, max: 0, stage: 1 }, 1);
  expect(fitDay(fit, { week: 1, day: 2 }).movements).not.toContain('negative');
});

test('every stage and week gives a valid fit, with at most 10 negatives a day', () => {
  for (const max of [0, 1, 2]) {
    for (let stage = -10; stage <= 30; stage++) {
      for (const week of [1, 3, 6]) {
        const { fit } = migrated({ tested: max, max, stage }, week);
        expect(planSchema.shape.fit.parse(fit)).toEqual(fit);
        const { sets, movements } = fitDay(fit, { week: 2, day: 2 });
        expect(sum(sets.filter((_, index) => movements[index] === 'negative'))).toBeLessThanOrEqual(10);
      }
    }
  }
});

test('a strict plan only loses its stage', () => {
  const { fit, setup } = migrated({ tested: 8, max: 9, stage: 5 }, 2);
  expect([fit, setup]).toEqual([{ tested: 8, max: 9 }, undefined]);
});
