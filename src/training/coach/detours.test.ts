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
import { climberAfter } from '@test/ladders';
import { apply, NOW, trained } from '@test/logbooks';
import { DAY_MS, toLocalDate } from '@/lib/calendar';
import { activePlanOf, finishPlan } from '../enrollments';
import { bestTestFrom20 } from '../goal/reaching';
import { addPastWorkout } from '../pastWorkouts';
import { editSession } from '../progression';
import { bestSet } from '../totals';
import { startWorkout } from '../workoutFlow';
import { activatePlan } from './nextRound';
import { verdictOn } from './verdict';

const fitOf = (data) => activePlanOf(data)!.plan.fit!;
const offeredFit = (data) => offerOf(data)!.proposal!.plan.fit!;
const lighterOn = (data, day: number) => {
  const at = NOW + day * DAY_MS;
  return trained(apply(data, startWorkout, { id: `lighter-${day}`, now: at, lighter: true }), { at });
};

describe('a break', () => {
  const steady = traineeAfter(12, times(4, withMax(12)));

  test('still eases the return after a lighter first day back', () => {
    const back = lighterOn(steady, 90);
    expect([offerOf(back)!.kind, offeredFit(back).max]).toEqual(['return', 9]);
    expect([true, false].map((accepted) => offerOf(answered(back, accepted)))).toEqual([null, null]);
  });

  test('is not made of weeks with a lighter day in each', () => {
    expect(offerOf([0, 7, 14, 21].reduce(lighterOn, steady))).toBeNull();
  });

  test('is allowed for once in a round that begins after it', () => {
    const now = NOW + 120 * DAY_MS;
    const data = apply(traineeAfter(25, []), activatePlan, {
      id: 'next',
      now,
      choice: { level: 'advanced' },
    });
    expect([fitOf(data).max, offerOf(data, now)!.proposal]).toEqual([21, null]);
  });

  test('still eases a ladder after a retest of 0, and caps its negatives again', () => {
    const data = retested(climberAfter(times(16, onTarget)), 0, { now: NOW + 200 * DAY_MS });
    expect(fitOf(data).ladder!.negative).toBe(6);
    expect(fitOf(answered(data, true)).ladder!.negative).toBeLessThanOrEqual(5);
  });
});

test('correcting the set behind a raise a workout later offers the way back', () => {
  const data = traineeAfter(12, [lastSetOf(15), withMax(12)]);
  const [{ id, sets }] = data.sessions;
  const corrected = apply(data, editSession, { id, reps: withMax(12)(sets.map((set) => set.targetReps)) });
  expect([offerOf(corrected)!.kind, offeredFit(corrected).max]).toEqual(['lower', 12]);
});

test('a past workout from before a retest does not undo its refit', () => {
  const refitted = answered(retested(traineeAfter(8, []), 14, { now: NOW + 5 * DAY_MS }), true);
  const past = { id: 'past', localDate: toLocalDate(NOW), reps: activePlanOf(refitted)!.day.sets };
  const data = apply(refitted, addPastWorkout, { ...past, now: dayAfter(refitted) });
  expect([fitOf(data).max, offerOf(data)]).toEqual([14, null]);
});

test('a beginner who beats their max again within the week is offered the raise', () => {
  const data = traineeAfter(4, [(targets) => targets.with(0, 5), lastSetOf(8)]);
  expect([fitOf(data).max, offerOf(data)!.kind]).toEqual([5, 'raise']);
  expect(offeredFit(data).max).toBeGreaterThanOrEqual(8);
});

describe('a test that the workouts contradict', () => {
  const doubted = retested(traineeAfter(10, times(6, withMax(10))), 25);

  test('leads to no refit when the question is passed over', () => {
    expect(offerOf(afterWorkouts(doubted, [withMax(8)]))).toBeNull();
  });

  test('is no record once it is disowned', () => {
    const data = answered(doubted, false);
    expect([bestSet(data.sessions, data.tests), bestTestFrom20(data)]).toEqual([10, null]);
  });
});

test('an earlier final test does not ask to finish a plan that is finished', () => {
  const data = apply(
    traineeAfter(12, [...times(17, onTarget), lastSetOf(12), lastSetOf(11)]),
    finishPlan,
    NOW,
  );
  expect(verdictOn(data, data.sessions.at(-2))).toMatchObject({ title: 'Test taken', detail: null });
});
