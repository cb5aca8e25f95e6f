import {
  afterWorkouts,
  answered,
  dayAfter,
  lastSetOf,
  offerOf,
  onTarget,
  times,
  traineeAfter,
} from '@test/coaching';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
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

  test.each([0, 3])('the first one after going back gets lighter targets, %i passes later', (passes) => {
    const data = afterWorkouts(answered(stuckInWeek3(), true), [...times(passes, onTarget), oneShort]);
    expect(offerOf(data).kind).toBe('lighter');
  });

  test('a level that was far too high comes down in one step', () => {
    const data = traineeAfter(
      4,
      times(2, () => [4, 3, 2, 2, 2]),
      { level: 'advanced' },
    );
    expect(nextDay(answered(data, true)).sets).toEqual(nextDay(newTrainee({ reps: 4 })).sets);
  });

  test('one rep missed in the first set takes a single step down', () => {
    const data = traineeAfter(
      20,
      times(2, (targets) => targets.with(0, targets[0] - 1)),
    );
    expect(offerOf(data).proposal.plan.fit.max).toBe(17);
  });

  test('one abandoned set does not sink the plan', () => {
    const data = traineeAfter(
      30,
      times(2, (targets) => targets.with(3, 0)),
    );
    expect(offerOf(data).proposal.plan.fit.max).toBe(13);
  });

  test('negatives that cannot be controlled are dropped, and the lowest rung gets advice', () => {
    const lighter = answered(
      traineeAfter(
        0,
        times(2, (targets) => targets.with(2, 0)),
      ),
      true,
    );
    expect(nextDay(lighter).movements).not.toContain('negative');
    const lowest = answered(afterWorkouts(lighter, [oneShort]), true);
    expect(offerOf(afterWorkouts(lowest, [oneShort]))).toMatchObject({ kind: 'stuck', proposal: null });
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
    const back = answered(afterWorkouts(start, [onTarget, oneShort, oneShort]), true);
    expect([placeOf(back), activePlanOf(back).plan]).toEqual([[1, 1], plan]);
  });
});

describe('after easy days', () => {
  const easy = () => traineeAfter(8, times(2, lastSetOf(8)));

  test('it takes two running, and only the remaining days change', () => {
    expect(offerOf(traineeAfter(8, [lastSetOf(8), onTarget, lastSetOf(8)]))).toBeNull();
    const [before, after] = [easy(), answered(easy(), true)].map((data) => activePlanOf(data).plan.days);
    expect(after.slice(0, 2)).toEqual(before.slice(0, 2));
    for (let index = 2; index < 17; index++)
      expect(sum(after[index].sets)).toBeGreaterThan(sum(before[index].sets));
  });

  test('a declined offer rests for six workouts', () => {
    const declined = answered(easy(), false);
    expect(offerOf(afterWorkouts(declined, times(5, lastSetOf(9))))).toBeNull();
    expect(offerOf(afterWorkouts(declined, times(6, lastSetOf(9)))).kind).toBe('harder');
  });

  test('many assisted reps climb the ladder, and add no strict sets', () => {
    const { plan } = offerOf(traineeAfter(0, times(2, lastSetOf(15)))).proposal;
    expect(plan.fit).toEqual({ tested: 0, max: 0, stage: 5 });
  });

  test('accepting twice changes the plan once, and ends Undo', () => {
    const data = answered(easy(), true);
    expect(answerOffer(data, { offer: 'harder', accepted: true, now: dayAfter(data) })).toEqual({});
    expect(reopenWorkout(data)).toEqual({});
  });

  test('the coach keeps quiet during a workout', () => {
    expect(offerOf(apply(easy(), startWorkout, { id: 'live', now: NOW }))).toBeNull();
  });
});

describe('after a break', () => {
  const data = traineeAfter(20, times(7, onTarget));
  const away = (days: number) => Date.parse(data.sessions.at(-1).endedAt) + days * DAY_MS;

  test('14 days restart the week, lighter for a longer break', () => {
    expect(offerOf(data, away(14) - 1)).toBeNull();
    const offers = [14, 28, 56].map((days) => offerOf(data, away(days)).proposal);
    expect(offers.map(({ plan, day }) => [plan.fit.max, day.week, day.day])).toEqual([
      [18, 3, 1],
      [16, 3, 1],
      [14, 3, 1],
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
