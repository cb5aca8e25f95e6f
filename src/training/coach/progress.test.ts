import {
  afterWorkouts,
  answered,
  dayAfter,
  growing,
  lastSetOf,
  offerOf,
  onTarget,
  retested,
  times,
  traineeAfter,
  withMax,
} from '@test/coaching';
import { apply, longHistory, newTrainee, NOW, oneShort } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { activePlanOf, enroll, finishPlan } from '../enrollments';
import { latestMax, testedMaxes } from '../maxes';
import { dayName, daysUntilNext, gapBefore } from '../restDays';
import { settleDoubt } from './answers';
import { forecastText } from './forecast';
import { activatePlan, planAtLevel } from './nextRound';
import { doubtIn } from './progress';
import { reviewOf } from './review';
import { roadOf } from './road';
import { timelineOf } from './timeline';
import { verdictOn } from './verdict';

const timelineIn = (data) => timelineOf(data, dayAfter(data));
const reviewIn = (data) => reviewOf(timelineIn(data), data.sessions.at(-1))!;
const verdictIn = (data) => verdictOn(data, data.sessions.at(-1));
const forecastIn = (data) => forecastText(timelineIn(data), { kind: 'reach', reps: 20 });
const finished = (data) => apply(data, finishPlan, dayAfter(data));
const nextFit = (data) => planAtLevel(data, 'advanced', dayAfter(data)).fit!;
const roundAt14 = (result: number) =>
  finished(traineeAfter(14, [...times(17, withMax(14)), lastSetOf(result)]));

describe('Summary', () => {
  test('gives the change since week 1, and compares the last day like it', () => {
    expect(reviewIn(traineeAfter(7, growing(7, 10, 14))).change).toMatch(/^up [23] since week 1$/);
    const twice = (reps: number) =>
      reviewIn(traineeAfter(12, [...times(3, lastSetOf(8)), lastSetOf(reps)])).comparison;
    expect(twice(10)).toMatch(/^Max effort: 10 reps, 2 more than on the last day like it/);
    expect(twice(8)).toMatch(/the same as on the last day like it/);
    expect(twice(5)).toMatch(/3 fewer than on the last day like it/);
  });

  test('counts putting a wrong first test right as no gain', () => {
    expect(reviewIn(traineeAfter(6, [withMax(12)])).change).toBeNull();
  });

  test('counts recovering from a mistyped first set as no loss', () => {
    const data = traineeAfter(13, [lastSetOf(18), ...times(8, withMax(13))]);
    expect(reviewIn(data).change).toMatch(/^(steady|little changed) since (day|week) 1$/);
  });

  test('compares the rehearsal with the check-in', () => {
    expect(reviewIn(traineeAfter(12, growing(12, 15, 16))).comparison).toMatch(/more than at the check-in/);
  });

  test('keeps telling someone who stops at the minimum what the coach is missing', () => {
    for (const count of [1, 9, 14])
      expect(reviewIn(traineeAfter(10, times(count, onTarget))).comparison).toMatch(/just the minimum/);
    expect(forecastIn(traineeAfter(10, times(14, onTarget)))).toMatch(/go past the minimum/);
  });

  test('drops the repeat from its words once the trainee has gone back', () => {
    const failed = traineeAfter(12, [...times(7, onTarget), oneShort, oneShort]);
    expect(verdictIn(failed).detail).toBe('Set 2 was 1 rep short. Every rep still counts.');
    expect(verdictIn(answered(failed, true)).detail).toBe(
      'Set 2 was 1 rep short. You will build back up to this day.',
    );
  });

  test('lets a test of 21 stand when a light set was short, and is never amber after a test', () => {
    const round = traineeAfter(18, times(17, onTarget));
    expect(verdictIn(afterWorkouts(round, [(targets) => oneShort(targets).with(-1, 21)]))).toMatchObject({
      kind: 'neutral',
      detail: expect.stringMatching(/^A light set was short, but the result stands/),
    });
    expect(verdictIn(afterWorkouts(round, [lastSetOf(12)])).kind).toBe('neutral');
    expect(verdictIn(traineeAfter(60, [...times(17, onTarget), lastSetOf(55)])).kind).toBe('neutral');
  });

  test('says that a custom plan is complete on its last day', () => {
    const days = [{ week: 1, day: 1, sets: [5, 5], restSec: 60, isTest: false }];
    const plan = { id: 'own', name: 'Own', builtIn: false, level: 'custom', weeks: 1, daysPerWeek: 1, days };
    const data = afterWorkouts(apply(newTrainee(), enroll, { id: 'own-1', plan, now: NOW }), [onTarget]);
    expect(verdictIn(data).detail).toBe('Own is complete.');
  });
});

test('the final test is suggested three days after the taper', () => {
  const data = traineeAfter(8, times(17, onTarget));
  const last = data.sessions.at(-1);
  const wait = daysUntilNext(last, undefined, gapBefore(activePlanOf(data)!), last.localDate);
  expect([wait, dayName(wait, '2027-01-04')]).toEqual([3, 'Thursday']);
});

test('a forecast is in months, and waits for a trend of the trainee’s own', () => {
  expect(forecastIn(traineeAfter(8, growing(8, 9, 5)))).toMatch(/after three weeks/);
  expect(forecastIn(traineeAfter(8, times(16, withMax(8))))).toMatch(/^No clear rise/);
  const monthsAt = (to: number) =>
    Number(/20 is about (\d+) to \d+ months away/.exec(forecastIn(traineeAfter(8, growing(8, to, 16)))!)![1]);
  expect(monthsAt(14)).toBeLessThan(monthsAt(10));
});

describe('a test that contradicts the workouts', () => {
  test.each([8, 19])('of %i is questioned, and the round follows the answer', (result) => {
    const data = roundAt14(result);
    const answer = (isTrusted: boolean) => apply(data, settleDoubt, { isTrusted, now: dayAfter(data) });
    const { test, expected } = doubtIn(timelineIn(data))!;
    expect([test.reps, Math.abs(expected - 14) <= 1]).toEqual([result, true]);
    expect([data, answer(false)].map((book) => nextFit(book).max)).toEqual([expected, expected]);
    expect(
      planAtLevel(answer(true), result > 10 ? 'advanced' : 'intermediate', dayAfter(data)).fit!.max,
    ).toBe(result);
    expect([true, false].map((isTrusted) => doubtIn(timelineIn(answer(isTrusted))))).toEqual([null, null]);
  });

  test('is not one that is a rep off, nor one with no all-out sets before it', () => {
    expect(doubtIn(timelineIn(roundAt14(15)))).toBeNull();
    expect(nextFit(finished(traineeAfter(4, [...times(17, onTarget), lastSetOf(12)]))).max).toBe(12);
  });

  test('is still asked about if the next round was started first', () => {
    const now = dayAfter(roundAt14(19));
    const data = apply(roundAt14(19), activatePlan, { id: 'second', now, choice: { level: 'advanced' } });
    expect(offerOf(data)!.kind).toBe('doubt');
    expect([offerOf(answered(data, true))!.proposal!.plan.fit!.max, offerOf(answered(data, false))]).toEqual([
      19,
      null,
    ]);
  });

  test('counts for nothing once it is disowned', () => {
    expect(latestMax(answered(retested(traineeAfter(14, times(6, withMax(14))), 44), false))).toBe(14);
  });

  test('in mid-round is asked about before any refit', () => {
    const data = retested(traineeAfter(14, times(6, withMax(14))), 4);
    expect(offerOf(data)!.kind).toBe('doubt');
    expect([offerOf(answered(data, true))!.kind, offerOf(answered(data, false))]).toEqual(['refit', null]);
  });
});

test('after a flat round the pattern changes, and after a gain it does not', () => {
  expect([nextFit(roundAt14(14)).pattern, nextFit(roundAt14(15)).pattern]).toEqual(['even', undefined]);
  const now = dayAfter(roundAt14(14));
  const second = apply(roundAt14(14), activatePlan, { id: 'second', now, choice: { level: 'advanced' } });
  expect([activePlanOf(second)!.plan.fit!.pattern, offerOf(second, now + DAY_MS)]).toEqual(['even', null]);

  const begun = afterWorkouts(second, [withMax(14)]);
  const restart = { id: 'again', now: dayAfter(begun), choice: { level: 'advanced' } };
  expect(activePlanOf(apply(begun, activatePlan, restart))!.plan.fit!.pattern).toBe('even');
});

test('the road draws the estimate, with only real tests as points', () => {
  const data = traineeAfter(7, [...growing(7, 10, 17), lastSetOf(10)]);
  const { line, tests } = roadOf(finished(data), timelineIn(data));
  expect(tests).toEqual([
    { place: 0, reps: 7 },
    { place: 1, reps: 10 },
  ]);
  expect(Math.min(...line.map(({ max }) => max))).toBeGreaterThan(6.5);

  const guessed = { ...data, tests: [{ ...data.tests[0], estimated: true }] };
  expect(roadOf(guessed, timelineIn(guessed)).tests).toHaveLength(1);
  const second = apply(data, activatePlan, {
    id: 'second',
    now: dayAfter(data),
    choice: { level: 'intermediate' },
  });
  expect(roadOf(second, timelineIn(second)).rounds).toEqual([
    { place: 0, number: 1 },
    { place: 0.5, number: 2 },
  ]);
});

test.each([60, 150, 1500])('after %i workouts the road still starts at the first test', (workouts) => {
  const data = longHistory(workouts);
  const { line, tests, rounds } = roadOf(data, timelineOf(data, NOW));
  const results = testedMaxes(data).map(({ reps }) => reps);
  const places = tests.map(({ place }) => place);
  expect([tests[0], tests.at(-1)!.reps, rounds[0]!.number]).toEqual([
    { place: 0, reps: results[0] },
    results.at(-1),
    1,
  ]);
  expect(tests.length).toBeGreaterThanOrEqual(Math.min(12, results.length));
  expect(places).toEqual(places.toSorted((a, b) => a - b));
  expect(line.at(-1)!.place - line[0]!.place).toBeGreaterThan(0.35);
});

test('a round begun with the clock a year ahead is labelled where its workouts start', () => {
  const data = traineeAfter(7, times(9, onTarget));
  const startedAt = new Date(NOW + 365 * DAY_MS).toISOString();
  const { rounds } = roadOf(
    { ...data, enrollments: [{ ...data.enrollments[0], startedAt }] },
    timelineIn(data),
  );
  expect(rounds[0].place).toBeLessThan(0.1);
});

test('the road leaves out a test that was disowned', () => {
  const data = answered(retested(traineeAfter(14, times(6, withMax(14))), 44), false);
  expect(roadOf(data, timelineIn(data)).tests.map(({ reps }) => reps)).toEqual([14]);
});
