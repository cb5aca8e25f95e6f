import {
  afterWorkouts,
  answered,
  dayAfter,
  lastSetOf,
  offerOf,
  onTarget,
  times,
  traineeAfter,
  withMax,
} from '@test/coaching';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import { saveCustomPlan } from '../customPlans';
import { movementAt } from '../planDay';
import { isStrict } from '../scoring';
import { editSession } from '../progression';
import { activePlanOf, enroll } from '../enrollments';
import { endWorkoutEarly, reopenWorkout, startWorkout } from '../workoutFlow';
import { answerOffer } from './answers';
import { recordTest } from '../maxTests';

const nextDay = (data) => activePlanOf(data).day;
const placeOf = (data) => [nextDay(data).week, nextDay(data).day];
const loadOf = (data) => sum(nextDay(data).sets);
const stuckInWeek3 = () => traineeAfter(12, [...times(7, onTarget), oneShort, oneShort]);

describe('after failures', () => {
  test('one brings no offer, and two go back to day 1 of the week before', () => {
    expect(offerOf(traineeAfter(12, [...times(7, onTarget), oneShort]))).toBeNull();
    const data = stuckInWeek3();
    expect([offerOf(data).kind, placeOf(data)]).toEqual(['back', [3, 2]]);
    const back = answered(data, true);
    expect([placeOf(back), offerOf(back)]).toEqual([[2, 1], null]);
  });

  test('week 1 gets lighter targets, as does a failure straight after them', () => {
    const data = traineeAfter(12, [oneShort, oneShort]);
    expect(offerOf(data).kind).toBe('lighter');
    const lighter = answered(data, true);
    expect(placeOf(lighter)).toEqual([1, 1]);
    expect(loadOf(lighter)).toBeLessThan(loadOf(data));
    expect(offerOf(afterWorkouts(lighter, [oneShort])).kind).toBe('lighter');
    expect(offerOf(afterWorkouts(lighter, [onTarget, oneShort]))).toBeNull();
  });

  test('the first one after going back gets lighter targets', () => {
    expect(offerOf(afterWorkouts(answered(stuckInWeek3(), true), [oneShort])).kind).toBe('lighter');
  });

  test('a week back is always lighter than the targets that failed', () => {
    const strictLoad = (day) => sum(day.sets.filter((_, index) => movementAt(day, index) === 'pullup'));
    for (const max of [3, 4, 5, 6, 8, 12, 30]) {
      for (const done of [3, 4, 5, 7, 9, 13, 14]) {
        const data = traineeAfter(max, [...times(done, onTarget), oneShort, oneShort]);
        const failed = data.sessions
          .at(-1)
          .sets.filter(isStrict)
          .map((set) => set.targetReps);
        const { kind, proposal } = offerOf(data);
        expect([max, done, kind, strictLoad(proposal.day) < sum(failed)]).toEqual([max, done, 'back', true]);
      }
    }
  });

  test('targets that were eased are not raised again for six workouts', () => {
    const back = answered(stuckInWeek3(), true);
    const maxAfter = (count: number) =>
      activePlanOf(afterWorkouts(back, times(count, withMax(14)))).plan.fit.max;
    expect(maxAfter(5)).toBe(maxAfter(0));
    expect(maxAfter(6)).toBeGreaterThan(maxAfter(0));
  });

  test('one abandoned set does not sink the plan', () => {
    const data = traineeAfter(
      30,
      times(2, (targets) => targets.with(3, 0)),
    );
    expect(offerOf(data).proposal.plan.fit.max).toBeGreaterThan(22);
  });

  test('tests do not count, nor does ending early on target', () => {
    expect(offerOf(traineeAfter(8, [...times(17, onTarget), lastSetOf(9), lastSetOf(9)]))).toBeNull();
    const endedEarly = (data) => {
      const at = dayAfter(data);
      return apply(
        trained(data, { at, reps: (targets) => targets.slice(0, 2) }),
        endWorkoutEarly,
        at + 600_000,
      );
    };
    const once = endedEarly(traineeAfter(8, [oneShort]));
    expect(offerOf(once)).toBeNull();
    expect(offerOf(afterWorkouts(once, [oneShort])).kind).toBe('lighter');
  });

  test('a declined offer waits for two more', () => {
    const declined = answered(stuckInWeek3(), false);
    expect([placeOf(declined), offerOf(declined)]).toEqual([[3, 2], null]);
    expect(offerOf(afterWorkouts(declined, [oneShort]))).toBeNull();
    expect(offerOf(afterWorkouts(declined, [oneShort, oneShort])).kind).toBe('back');
  });

  test('correcting the reps withdraws the offer', () => {
    const data = stuckInWeek3();
    expect(
      offerOf(apply(data, editSession, { id: data.sessions.at(-1).id, reps: nextDay(data).sets })),
    ).toBeNull();
  });

  test('a custom plan goes back a week, and its targets are never changed', () => {
    const days = [1, 2].map((week) => ({ week, day: 1, sets: [5, 5], restSec: 60, isTest: false }));
    const plan = { id: 'own', name: 'Own', builtIn: false, level: 'custom', weeks: 2, daysPerWeek: 1, days };
    const start = apply(newTrainee(), enroll, { id: 'own-1', plan, now: NOW });
    expect(offerOf(afterWorkouts(start, [oneShort, oneShort])).kind).toBe('stuck');
    const edited = { ...plan, days: days.map((day) => ({ ...day, restSec: 120 })) };
    expect(offerOf(apply(afterWorkouts(start, [oneShort, oneShort]), saveCustomPlan, edited))).toBeNull();
    const back = answered(afterWorkouts(start, [onTarget, oneShort, oneShort]), true);
    expect([placeOf(back), activePlanOf(back).plan]).toEqual([[1, 1], plan]);
  });
});

test('accepting twice changes the plan once, and ends Undo', () => {
  const data = answered(stuckInWeek3(), true);
  expect(answerOffer(data, { offer: 'back', accepted: true, now: dayAfter(data) })).toEqual({});
  expect(reopenWorkout(data)).toEqual({});
});

test('the coach keeps quiet during a workout', () => {
  expect(offerOf(apply(stuckInWeek3(), startWorkout, { id: 'live', now: NOW }))).toBeNull();
});

describe('after a break', () => {
  const data = traineeAfter(20, times(7, onTarget));
  const away = (days: number) => Date.parse(data.sessions.at(-1).endedAt) + days * DAY_MS;

  test('14 days restart the week, hardly lighter until three weeks have passed', () => {
    expect(offerOf(data, away(14) - 1)).toBeNull();
    const offers = [14, 21, 28, 56].map((days) => offerOf(data, away(days)).proposal);
    expect(offers.map(({ plan, day }) => [plan.fit.max, day.week, day.day])).toEqual([
      [20, 3, 1],
      [19, 3, 1],
      [18, 3, 1],
      [17, 3, 1],
    ]);
    expect(offerOf(answered(data, true, away(20)), away(21))).toBeNull();
  });

  test('declining or retesting settles it', () => {
    expect(offerOf(answered(data, false, away(20)), away(90))).toBeNull();
    const retested = apply(data, recordTest, {
      id: 'test',
      reps: 20,
      estimated: false,
      corrects: false,
      now: away(20),
    });
    expect(offerOf(retested, away(21))).toBeNull();
  });
});

test('an estimate prompts a test until that is declined', () => {
  const data = apply(newTrainee(), recordTest, {
    id: 'guess',
    reps: 8,
    estimated: true,
    corrects: true,
    now: NOW,
  });
  expect(offerOf(data).kind).toBe('test');
  expect(offerOf(answered(data, false))).toBeNull();
});

test('failing the light taper day twice does not sink the plan', () => {
  const data = traineeAfter(30, [...times(16, onTarget), oneShort, oneShort]);
  expect(offerOf(data).proposal.plan.fit.max).toBeGreaterThan(24);
});
