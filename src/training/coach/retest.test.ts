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
} from '@test/coaching';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { latestMax, levelFor } from '../maxes';
import { activePlanOf, finishPlan } from '../enrollments';
import { asOf } from '../asOf';
import { settleNewMax } from './answers';
import { markedDays } from './dayMarks';
import { beatAt } from './loweringCount';
import { activatePlan, nextRoundNumber } from './nextRound';
import { gainText, maxAtStart } from './results';
import { looksLikeCorrection } from '../maxTests';

const wholeRound = (result: number) => [...times(17, onTarget), lastSetOf(result)];

function nextRound(data) {
  const now = dayAfter(data);
  const choice = { level: levelFor(latestMax(data)) };
  return apply(apply(data, finishPlan, now), activatePlan, { id: `round-${now}`, now, choice });
}

describe('a retest', () => {
  test('proposes another level when the band changes, and keeps the place', () => {
    const data = retested(traineeAfter(4, times(4, onTarget)), 7);
    expect(offerOf(data).reason).toBe(
      'Your plan was made for a max of 4, and your test puts you at 7, which suits the Intermediate plan.',
    );
    const { plan, dayIndex } = activePlanOf(answered(data, true));
    expect([plan.name, dayIndex]).toEqual(['Intermediate', 4]);
    expect(plan.days.slice(4)).toEqual(newTrainee({ reps: 7 }).plans[0].days.slice(4));
  });

  test('changes no target if the refit is declined, and is not raised again', () => {
    const data = traineeAfter(4, times(4, onTarget));
    const kept = answered(retested(data, 7), false);
    expect([activePlanOf(kept).plan.days, offerOf(kept)]).toEqual([activePlanOf(data).plan.days, null]);
  });

  test('mends a mistyped first test', () => {
    const data = newTrainee({ reps: 40, now: NOW });
    expect([
      looksLikeCorrection(data, NOW + 60_000),
      looksLikeCorrection(trained(data), NOW + 900_000),
    ]).toEqual([true, false]);
    const withLinksRepaired = apply(retested(data, 4, { corrects: true }), settleNewMax, {
      level: 'beginner',
      now: NOW,
    });
    const { profile, tests, plans } = newTrainee({ reps: 4, now: NOW });
    expect(withLinksRepaired).toMatchObject({ profile, tests, plans });
  });

  test('is the latest max even if the clock was set back', () => {
    const now = NOW - 400 * DAY_MS;
    expect(latestMax(asOf(retested(newTrainee(), 3, { now }), now))).toBe(3);
  });

  test('of a first pull-up adds singles', () => {
    const data = answered(retested(traineeAfter(0, times(7, onTarget)), 1), true);
    expect(activePlanOf(data).day.movements[0]).toBe('pullup');
  });
});

describe('the next round', () => {
  test('is fitted to the final test, whose gain counts from the start of its round', () => {
    const first = afterWorkouts(retested(traineeAfter(4, []), 6), wholeRound(9));
    expect(gainText(9, maxAtStart(first, first.sessions.at(-1)))).toBe('9, up from 4');
    const second = nextRound(first);
    expect([nextRoundNumber(second), offerOf(second)]).toEqual([2, null]);
    expect(activePlanOf(second).plan.days).toEqual(newTrainee({ reps: 9 }).plans[0].days);
    const done = afterWorkouts(second, wholeRound(22));
    expect(maxAtStart(done, done.sessions.at(-1))).toBe(9);
    expect(activePlanOf(nextRound(done)).plan.fit.max).toBe(22);
  });

  test('started during a workout saves its sets, and abandons the old plan', () => {
    const training = trained(newTrainee(), { reps: (targets) => targets.slice(0, 2) });
    const data = apply(training, activatePlan, {
      id: 'new',
      now: NOW + 900_000,
      choice: { level: 'advanced' },
    });
    expect([data.liveWorkout, data.sessions[0].sets.length]).toEqual([null, 2]);
    expect(data.enrollments.map(({ status }) => status)).toEqual(['abandoned', 'active']);
  });
});

test('days are marked done, repeated and next', () => {
  const data = traineeAfter(8, [onTarget, oneShort, onTarget, oneShort]);
  const marks = markedDays(activePlanOf(data), data.sessions).map(({ status, isRepeated }) => [
    status,
    isRepeated,
  ]);
  expect(marks.slice(0, 4)).toEqual([
    ['done', false],
    ['done', true],
    ['next', true],
    ['ahead', false],
  ]);
});

test('the lowering count gives time to climb before each negative', () => {
  expect([0, 6, 8, 9, 15, 18].map((second) => Object.values(beatAt(second, 2, 3)).join())).toEqual([
    'climb,1,6',
    'lower,1,3',
    'lower,1,1',
    'climb,2,6',
    'lower,2,3',
    'done,2,0',
  ]);
});
