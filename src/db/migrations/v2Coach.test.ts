import { afterWorkouts, offerOf, times, withMax } from '@test/coaching';
import roundInFormat1 from '@test/roundInFormat1.json';
import { openStore } from '@test/stores';
import { activePlanOf } from '@/training/enrollments';
import { applyStep } from './step';
import { v2Coach } from './v2Coach';

test('the last answer becomes the list of answers, unless it was about harder targets', () => {
  const [back, harder] = ['back', 'harder'].map((offer) => ({ offer, accepted: true, sequence: 2 }));
  expect(applyStep({ enrollments: [{ lastAnswer: back }, { lastAnswer: harder }, {}] }, v2Coach)).toEqual({
    enrollments: [{ answers: [back] }, {}, {}],
  });
});

test('a round begun in format 1 carries on, and its targets follow the estimate', async () => {
  const { data } = await openStore(Object.entries(roundInFormat1));
  const before = activePlanOf(data)!;
  expect(before.enrollment.answers).toMatchObject([{ offer: 'back', accepted: false, sequence: 5 }]);
  const max = before.plan.fit!.max + 4;
  const later = afterWorkouts(data, times(6, withMax(max)));
  const after = activePlanOf(later)!;
  expect([after.enrollment.id, after.dayIndex]).toEqual([before.enrollment.id, before.dayIndex + 6]);
  expect(after.plan.days.slice(0, before.dayIndex + 1)).toEqual(
    before.plan.days.slice(0, before.dayIndex + 1),
  );
  expect(after.plan.fit!.max).toBeGreaterThan(before.plan.fit!.max);
  expect(offerOf(later)).toBeNull();
});
