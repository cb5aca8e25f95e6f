import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS, toLocalDate } from '@/lib/calendar';
import { sessionSchema } from '@/types/workout';
import { activePlanOf } from './enrollments';
import { addPastWorkout, changeDate } from './pastWorkouts';
import { isTooSoon } from './restDays';
import { startWorkout } from './workoutFlow';
import { durationSec } from './workoutTime';

const trainee = newTrainee({ now: NOW - 10 * DAY_MS });
const { sets, restSec } = activePlanOf(trainee).day;
const dateAfter = (days) => toLocalDate(NOW + days * DAY_MS);
const added = (data, days, reps = sets) =>
  apply(data, addPastWorkout, { id: 'past', localDate: dateAfter(days), reps, now: NOW });

test("a past workout is the plan's next day, on its own date, with no time claimed for it", () => {
  const data = added(trainee, -1);
  const [session] = sessionSchema.array().parse(data.sessions);
  expect(session).toMatchObject({ localDate: dateAfter(-1), passed: true, addedLater: true, sequence: 1 });
  expect(session.sets.map((set) => set.restTakenSec)).toEqual([restSec, restSec, restSec, restSec, 0]);
  expect([activePlanOf(data).dayIndex, durationSec(session), isTooSoon(session, NOW)]).toEqual([
    1,
    null,
    false,
  ]);
  expect(added(data, -2).sessions).toEqual(data.sessions);
});

test('a past workout that fell short repeats its day', () => {
  expect(activePlanOf(added(trainee, 0, oneShort(sets))).dayIndex).toBe(0);
});

test('none is added in the future, or while a workout is under way', () => {
  expect(added(trainee, 1).sessions).toEqual([]);
  expect(added(apply(trainee, startWorkout, { id: 'open', now: NOW }), -1).sessions).toEqual([]);
});

describe('changing a date', () => {
  const data = trained(trained(trainee, { id: 'first', at: NOW - 4 * DAY_MS }), {
    id: 'second',
    at: NOW + 365 * DAY_MS,
  });
  const moved = (id, days) => apply(data, changeDate, { id, localDate: dateAfter(days), now: NOW });

  test('reorders history, and keeps the workout and the plan as they were', () => {
    const { sessions, enrollments, reopenPoint } = moved('second', -6);
    const { startedAt, endedAt, localDate, ...rest } = data.sessions[1];
    expect(sessions).toMatchObject([{ ...rest, localDate: dateAfter(-6) }, { id: 'first' }]);
    expect(durationSec(sessions[0])).toBe(durationSec(data.sessions[1]));
    expect([enrollments, reopenPoint]).toEqual([data.enrollments, null]);
  });

  test('never puts a workout in the future', () => {
    expect(Date.parse(moved('second', 0).sessions[1].endedAt)).toBeLessThanOrEqual(NOW);
    expect(moved('first', 1)).toEqual(data);
  });
});
