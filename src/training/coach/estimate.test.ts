import fc from 'fast-check';
import {
  afterWorkouts,
  dayAfter,
  growing,
  lastSetOf,
  onTarget,
  retested,
  times,
  traineeAfter,
  withMax,
} from '@test/coaching';
import { apply, longHistory, newTrainee, NOW, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { activePlanOf } from '../enrollments';
import { upcomingSet } from '../liveWorkout';
import { editSession, removeSession } from '../progression';
import { targetOf } from '../wording';
import { recordSet, startWorkout } from '../workoutFlow';
import { estimateAt } from './estimate';
import { likelyReps, numberToBeat, predictionFor } from './prediction';
import { timelineOf } from './timeline';

const estimateOf = (data, now = dayAfter(data)) => estimateAt(data, now)!;
const width = ({ low, high }) => high - low;
const steady = (max: number, count = 10) => traineeAfter(max, times(count, withMax(max)));

describe('the estimate', () => {
  test.each([0, 1, 4, 18, 60, 100])('is the test of %i until a set says more', (reps) => {
    expect(estimateOf(newTrainee({ reps }))).toMatchObject({ reps, isTest: true });
  });

  test('holds steady for a steady trainee, and narrows', () => {
    expect(estimateOf(steady(18))).toMatchObject({ reps: 18, isTest: false });
    expect(width(estimateOf(steady(18)))).toBeLessThan(width(estimateOf(newTrainee({ reps: 18 }))));
  });

  test('follows a gain', () => {
    expect(Math.abs(estimateOf(traineeAfter(8, growing(8, 12, 17))).reps - 12)).toBeLessThanOrEqual(1);
  });

  test('assumes no gain, and no loss, from sets that stop at their targets', () => {
    expect(estimateOf(traineeAfter(12, times(17, onTarget))).reps).toBe(12);
  });

  test.each([
    ['a bad day', withMax(12)],
    ['a mistyped set', lastSetOf(111)],
  ])('moves little after %s', (_name, workout) => {
    const before = steady(18);
    expect(Math.abs(estimateOf(afterWorkouts(before, [workout])).max - estimateOf(before).max)).toBeLessThan(
      1,
    );
  });

  test('is never below the set just done, but lets go of one good day', () => {
    const good = afterWorkouts(steady(25, 8), [lastSetOf(30)]);
    expect(estimateOf(good).reps).toBeGreaterThanOrEqual(30);
    expect(estimateOf(afterWorkouts(good, times(2, withMax(25)))).reps).toBeLessThan(30);
  });

  test('follows a lasting drop within two weeks', () => {
    expect(estimateOf(afterWorkouts(steady(20), times(6, withMax(12)))).reps).toBeLessThanOrEqual(14);
  });

  test.each([
    [5, 12],
    [2, 20],
    [40, 4],
    [88, 8],
  ])('puts a first test of %i right in one workout, for a true max of %i', (tested, max) => {
    const workout = tested < 3 ? (targets) => targets.with(0, max) : withMax(max);
    expect(Math.abs(estimateOf(traineeAfter(tested, [workout])).reps - max)).toBeLessThanOrEqual(
      Math.max(1, max / 5),
    );
  });

  test('loses little in three weeks away, more in eight, and widens', () => {
    const data = steady(30);
    const [now, short, long] = [0, 20, 56].map((days) => estimateOf(data, dayAfter(data) + days * DAY_MS));
    expect(short.max / now.max).toBeGreaterThan(0.96);
    expect(long.max / now.max).toBeCloseTo(0.86, 1);
    expect(width(long)).toBeGreaterThan(width(now) + 2);
  });

  test('is not lowered by a lighter day', () => {
    const data = steady(12);
    const at = dayAfter(data);
    const started = apply(data, startWorkout, { id: 'light', now: at, lighter: true });
    const done = [0, 1, 2].reduce(
      (book, index) => apply(book, recordSet, { index, reps: 1, now: at }),
      started,
    );
    expect([done.liveWorkout, estimateOf(done)]).toEqual([null, estimateOf(data)]);
  });

  test('leaves out records dated in the future', () => {
    const data = steady(12);
    const yearAhead = NOW + 365 * DAY_MS;
    const misdated = retested(trained(data, { at: yearAhead, reps: lastSetOf(30) }), 40, { now: yearAhead });
    expect(estimateOf(misdated, dayAfter(data))).toEqual(estimateOf(data));
  });

  test('carries edits and deletions through, and depends on nothing but the records', () => {
    const data = steady(12, 4);
    const wrong = afterWorkouts(data, [withMax(15)]);
    const { id, sets } = wrong.sessions.at(-1);
    const now = dayAfter(wrong);
    expect(estimateOf(apply(wrong, removeSession, id), now)).toEqual(estimateOf(data, now));
    const edited = apply(wrong, editSession, { id, reps: withMax(12)(sets.map((set) => set.targetReps)) });
    expect(estimateOf(edited, now)).toEqual(estimateOf(afterWorkouts(data, [withMax(12)]), now));
    expect(estimateOf(structuredClone(wrong), now)).toEqual(estimateOf(wrong, now));
  });

  test('reads a bounded number of records, and reuses all but the newest', () => {
    const data = longHistory(400);
    const before = timelineOf(data, NOW);
    expect(before.length).toBeLessThanOrEqual(55);
    expect(timelineOf(trained(data), NOW).at(-2)).toBe(before.at(-1));
  });

  test('is a sound figure after any sets at all', () => {
    const anyReps = fc.array(fc.oneof(fc.nat(6), fc.nat(200)), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(fc.nat(100), fc.array(anyReps, { maxLength: 12 }), (reps, workouts) => {
        const data = traineeAfter(
          reps,
          workouts.map((done) => () => done),
        );
        const { low, reps: shown, high } = estimateOf(data);
        expect(low >= 0 && low <= shown && shown <= high && high <= 100).toBe(true);
        const { day } = activePlanOf(data)!;
        expect(likelyReps(day, predictionFor(data, day, NOW)).every(Number.isInteger)).toBe(true);
      }),
      { numRuns: 60 },
    );
  });
});

describe('the max-effort set', () => {
  test('at a max of 18 has a number to beat far above its minimum, in the middle of its choices', () => {
    const data = newTrainee({ reps: 18 });
    const { day } = activePlanOf(data)!;
    const toBeat = numberToBeat(data, day, NOW)!;
    expect([10, 11, 12, 13]).toContain(toBeat);
    expect(likelyReps(day, predictionFor(data, day, NOW))).toEqual(
      [-3, -2, -1, 0, 1, 2, 3].map((by) => toBeat + by),
    );
    const fifth = trained(data, { reps: (targets) => targets.slice(0, 4) }).liveWorkout;
    expect(targetOf(upcomingSet(fifth)!)).toBe(`max effort, beat ${toBeat} reps`);
  });

  test('is predicted from how this person tires', () => {
    const [quick, slow] = [8, 15].map((reps) => traineeAfter(18, times(3, lastSetOf(reps))));
    const { day } = activePlanOf(newTrainee({ reps: 18 }))!;
    expect(numberToBeat(quick, day, NOW)).toBeLessThanOrEqual(9);
    expect(numberToBeat(slow, day, NOW)).toBeGreaterThanOrEqual(14);
  });

  test('of assisted reps goes by the last one, and has no number before that', () => {
    const data = newTrainee({ reps: 0 });
    const { day } = activePlanOf(data)!;
    expect(numberToBeat(data, day, NOW)).toBeUndefined();
    expect(numberToBeat(trained(data, { reps: lastSetOf(9) }), day, NOW)).toBe(9);
  });
});
