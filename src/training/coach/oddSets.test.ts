import {
  afterWorkouts,
  answered,
  dayAfter,
  lastSetOf,
  offerOf,
  onTarget,
  retested,
  times,
  traineeAfter,
  withMax,
} from '@test/coaching';
import { apply, newTrainee } from '@test/logbooks';
import { activePlanOf } from '../enrollments';
import { levelFor } from '../maxes';
import { estimateAt } from './estimate';
import { activatePlan } from './nextRound';
import { reviewOf } from './review';
import { timelineOf } from './timeline';

const estimated = (data) => estimateAt(data, dayAfter(data))!.reps;
const fitted = (data) => activePlanOf(data)!.plan.fit!.max;
const said = (data) => reviewOf(timelineOf(data, dayAfter(data)), data.sessions.at(-1))!.comparison;

describe('a max-effort set far above what was foreseen', () => {
  test.each([
    [55, 8, 0],
    [22, 4, 0],
    [132, 18, 0],
    [15, 8, 1],
    [18, 13, 3],
    [27, 18, 8],
  ])('raises nothing: %i at a max of %i, after %i workouts', (typed, max, workouts) => {
    const before = traineeAfter(max, times(workouts, withMax(max)));
    const after = afterWorkouts(before, [lastSetOf(typed)]);
    expect([estimated(after), offerOf(after)]).toEqual([estimated(before), null]);
    expect(fitted(after)).toBeLessThanOrEqual(fitted(before));
    expect(said(after)).toContain('far more than expected');
    expect(Math.abs(estimated(afterWorkouts(after, [withMax(max)])) - max)).toBeLessThanOrEqual(1);
  });

  test('is followed once the next workout bears it out', () => {
    const data = traineeAfter(8, [...times(5, withMax(8)), ...times(2, withMax(15))]);
    expect(Math.abs(estimated(data) - 15)).toBeLessThanOrEqual(1);
    expect(fitted(data)).toBe(estimated(data));
  });

  test('is borne out by a retest too', () => {
    const data = retested(traineeAfter(8, [...times(5, withMax(8)), withMax(15)]), 15);
    expect(Math.abs(estimated(data) - 15)).toBeLessThanOrEqual(1);
    expect(offerOf(data)!.kind).toBe('refit');
  });

  test('is believed over a lone test, and one failed day then offers the way back', () => {
    const raised = traineeAfter(8, [lastSetOf(15)]);
    expect(fitted(raised)).toBeGreaterThanOrEqual(15);
    const failed = afterWorkouts(raised, [withMax(8)]);
    expect([fitted(failed), offerOf(failed)!.kind]).toEqual([fitted(raised), 'lower']);
    expect(Math.abs(fitted(answered(failed, true)) - 8)).toBeLessThanOrEqual(1);
    expect(offerOf(answered(failed, false))).toBeNull();
  });

  test('moves a plan below 3 reps by one rep only', () => {
    const data = traineeAfter(1, [...times(8, onTarget), lastSetOf(11)]);
    expect([estimated(data), fitted(data)]).toEqual([2, 2]);
  });
});

describe('someone who stops the max-effort set near its minimum', () => {
  const past = (extra: number) => (targets) => targets.with(-1, targets.at(-1) + extra);

  test.each([4, 6, 8, 12, 18, 25].flatMap((max) => [0, 1, 2].map((extra) => [max, extra])))(
    'keeps a max of %i through two rounds, %i past it',
    (max, extra) => {
      let data = newTrainee({ reps: max });
      for (const id of ['round-2', 'round-3']) {
        for (const workout of times(17, past(extra))) {
          data = afterWorkouts(data, [workout]);
          expect(Math.min(estimated(data), fitted(data))).toBeGreaterThanOrEqual(max - 1);
        }
        data = afterWorkouts(data, [lastSetOf(max)]);
        data = apply(data, activatePlan, { id, now: dayAfter(data), choice: { level: levelFor(max) } });
        expect([fitted(data), offerOf(data)]).toEqual([max, null]);
      }
    },
  );

  test('is asked to go on, and is read rightly on doing so', () => {
    const data = traineeAfter(18, times(10, past(1)));
    expect(said(data)).toContain('close to the minimum. Going on until you must stop');
    const after = afterWorkouts(data, times(3, withMax(18)));
    expect(Math.abs(estimated(after) - 18)).toBeLessThanOrEqual(1);
    expect(said(after)).not.toContain('minimum');
  });
});
