import { backupText, bytesOf } from '@test/backups';
import {
  afterWorkouts,
  answered,
  dayAfter,
  growing,
  lastSetOf,
  offerOf,
  onTarget,
  times,
  traineeAfter,
} from '@test/coaching';
import { climberAfter } from '@test/ladders';
import { apply, newTrainee, NOW } from '@test/logbooks';
import { readBackup } from '@/db/backup/readBackup';
import { fromSlots, toSlots } from '@/db/slots';
import { DAY_MS } from '@/lib/calendar';
import { activatePlan } from './coach/nextRound';
import { doubtIn } from './coach/progress';
import { maxAtStart, resultThatStands } from './coach/results';
import { rangeText } from './coach/review';
import { timelineOf } from './coach/timeline';
import { activePlanOf, daysDone, finishPlan } from './enrollments';
import { carriedOver } from './fitting/carriedOver';
import { cautiousSetup } from './ladder/ladder';
import { lastWorkoutLike } from './lastWorkoutLike';
import { setAt } from './liveWorkout';
import { targetText } from './sets';
import { spokenSet } from './sound/phrases';
import { targetOf } from './wording';
import { nextWorkout } from './workoutFlow';

const YEAR_MS = 365 * DAY_MS;
const started = (data, id: string, now: number, level = 'beginner') =>
  apply(data, activatePlan, { id, now, choice: { level } });
const coming = (data, lighter = false) => nextWorkout(data, { id: 'next', now: dayAfter(data), lighter })!;

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('a round begun with the clock a year %s', (_, error) => {
  const second = afterWorkouts(
    started(climberAfter(times(3, onTarget)), 'second', NOW + error),
    times(3, onTarget),
  );
  const third = afterWorkouts(started(second, 'third', dayAfter(second)), times(9, lastSetOf(9)));

  test('keeps its turn in storage and in a backup', () => {
    const stored = fromSlots(new Map([...toSlots(third)].reverse()));
    for (const { enrollments } of [third, stored, readBackup(bytesOf(backupText(third))).data])
      expect(enrollments.map(({ id }) => id)).toEqual(['round-1', 'second', 'third']);
  });

  test('hands its ladder on only while it is the latest', () => {
    const ladderIn = (data, id: string) => data.plans.find((plan) => plan.id === id).fit.ladder;
    expect(ladderIn(third, 'second')).not.toEqual(ladderIn(third, 'third'));
    expect(carriedOver(second).ladder).toEqual(ladderIn(second, 'second'));
    expect(carriedOver(third).ladder).toEqual(ladderIn(third, 'third'));
  });
});

test('a round begun under a clock that was ahead measures its gain from its first workout', () => {
  const round = started(newTrainee({ reps: 7 }), 'second', NOW + YEAR_MS, 'intermediate');
  const data = afterWorkouts(round, [...times(17, onTarget), lastSetOf(9), lastSetOf(10)]);
  expect(maxAtStart(data, data.sessions.at(-1))).toBe(7);
});

describe('a final test far below the workouts', () => {
  const beforeTest = traineeAfter(7, growing(7, 10, 17));
  const doubtAfter = (data) => doubtIn(timelineOf(apply(data, finishPlan, dayAfter(data)), dayAfter(data)));

  test('is questioned', () => {
    const data = afterWorkouts(beforeTest, [lastSetOf(5)]);
    expect(doubtAfter(data)?.test.reps).toBe(5);
    expect(resultThatStands(data, data.sessions.at(-1))).toBeUndefined();
  });

  test('is not questioned when a better one that week stands', () => {
    const data = afterWorkouts(beforeTest, [lastSetOf(10), lastSetOf(5)]);
    expect(doubtAfter(data)).toBeNull();
    expect(resultThatStands(data, data.sessions.at(-1))).toBe(10);
  });
});

test('a set of 20 in training is acknowledged, and the days left out for the test are not done', () => {
  const data = traineeAfter(18, [...growing(18, 19, 8), lastSetOf(21)]);
  expect(offerOf(data)!.reason).toMatch(/^You have done 21 in a row/);
  const active = activePlanOf(answered(data, true))!;
  expect(active.day.isTest).toBe(true);
  expect(daysDone(active)).toBe(9);
});

test('the final test asks someone at 0 for one pull-up, and keeps its goal of 20', () => {
  const workout = coming(climberAfter(times(17, onTarget)));
  const last = setAt(workout, 4)!;
  expect(last.targetReps).toBe(20);
  expect(targetText(workout.day, 4)).toBe('max');
  expect(targetOf(last)).toBe('max effort, aim for 1 rep');
  expect(spokenSet(last)).toBe('Last set, max effort. Aim for 1 rep');
});

test.each([
  [1, { week: 1, day: 1 }],
  [4, { week: 1, day: 2 }],
  [8, undefined],
  [11, { week: 2, day: 3 }],
  [16, undefined],
  [17, undefined],
])('after %i workouts, the one to compare with is %j', (count, position) => {
  const data = traineeAfter(7, times(count, onTarget));
  const like = lastWorkoutLike(data.sessions, coming(data));
  expect(like && { week: like.week, day: like.day }).toEqual(position);
  expect(lastWorkoutLike(data.sessions, coming(data, true))).toBeUndefined();
});

test('a new round is not compared with the last one, whose final week was light', () => {
  const data = traineeAfter(7, [...times(17, onTarget), lastSetOf(8)]);
  const next = apply(data, activatePlan, {
    id: 'next',
    now: dayAfter(data),
    choice: { level: 'intermediate' },
  });
  expect(lastWorkoutLike(next.sessions, coming(next))).toBeUndefined();
});

test.each([
  [22, 'about 3 weeks'],
  [120, 'about 4 months'],
])('a break of %i days is called %s', (days, span) => {
  const data = traineeAfter(12, times(4, onTarget));
  expect(offerOf(data, NOW + (days - 2) * DAY_MS).reason).toContain(`away for ${span},`);
});

test('an assisted check-in asks to beat the recent best, not the last tired set', () => {
  const data = climberAfter([5, 5, 5, 5, 5, 5, 9, 6].map(lastSetOf), { setup: cautiousSetup });
  expect(coming(data)).toMatchObject({ day: { isCheckIn: true }, toBeat: 9 });
});

test('a likely range is given only while it says something', () => {
  expect(rangeText({ low: 2, high: 6 })).toContain('2 to 6');
  expect(rangeText({ low: 5, high: 50 })).toMatch(/^That is a rough guess/);
});
