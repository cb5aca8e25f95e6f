import fc from 'fast-check';
import { apply, longHistory, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { editSession, fileSession, removeSession, undoRemoval } from './progression';
import { activePlanOf, enroll, finishPlan } from './enrollments';
import { endWorkoutEarly, reopenWorkout } from './workoutFlow';

const dayIndex = (data) => activePlanOf(data)?.dayIndex;
const repsOf = (session) => session.sets.map((set) => set.actualReps);
const dayOne = trained(newTrainee(), { id: 'first' });
const dayTwo = trained(dayOne, { id: 'second', at: NOW + 2 * DAY_MS });

test('the plan stands as many days in as have been passed, whatever the clock does', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.boolean(), fc.integer({ min: -50, max: 50 })), { maxLength: 17 }),
      (workouts) => {
        const data = workouts.reduce(
          (before, [passes, days], index) =>
            trained(before, { id: `w${index}`, at: NOW + days * DAY_MS, ...(!passes && { reps: oneShort }) }),
          newTrainee(),
        );
        expect(dayIndex(data)).toBe(workouts.filter(([passes]) => passes).length);
        if (workouts.length > 0) {
          const withoutLast = apply(data, removeSession, `w${workouts.length - 1}`);
          expect(dayIndex(withoutLast)).toBe(workouts.slice(0, -1).filter(([passes]) => passes).length);
        }
      },
    ),
  );
});

test('filing a session again, or one for a day gone by, moves nothing', () => {
  expect(fileSession(dayOne, dayOne.sessions[0])).toEqual({});
  const late = apply(dayTwo, fileSession, { ...dayOne.sessions[0], id: 'late' });
  expect([late.sessions.length, dayIndex(late)]).toEqual([3, 2]);
  expect(dayIndex(apply(late, removeSession, 'late'))).toBe(2);
});

test('ending early keeps the sets and repeats the day', () => {
  const data = apply(
    trained(newTrainee(), { reps: (targets) => targets.slice(0, 2) }),
    endWorkoutEarly,
    NOW + 300_000,
  );
  expect(data.sessions).toMatchObject([{ passed: false, endedEarly: true, sets: [{}, {}] }]);
  expect([dayIndex(data), data.liveWorkout]).toEqual([0, null]);
});

test('an edit moves the plan only for the latest workout', () => {
  const [first, second] = dayTwo.sessions;
  const olderEdited = apply(dayTwo, editSession, { id: 'first', reps: oneShort(repsOf(first)) });
  expect(olderEdited.sessions[0]).toMatchObject({
    passed: false,
    totalReps: first.totalReps - 1,
    kcal: first.kcal - 1,
  });
  expect(dayIndex(olderEdited)).toBe(2);

  const latestEdited = apply(dayTwo, editSession, { id: 'second', reps: oneShort(repsOf(second)) });
  expect(dayIndex(latestEdited)).toBe(1);
  expect(dayIndex(apply(latestEdited, editSession, { id: 'second', reps: repsOf(second) }))).toBe(2);
});

test('undoing a deletion brings back the session and the position', () => {
  const deleted = apply(dayOne, removeSession, 'first');
  expect([deleted.sessions, dayIndex(deleted)]).toEqual([[], 0]);
  const removal = {
    session: dayOne.sessions[0],
    before: dayOne.enrollments[0],
    after: deleted.enrollments[0],
  };
  expect(apply(deleted, undoRemoval, removal)).toEqual({ ...dayOne, reopenPoint: null });
});

test('switching plans abandons the old enrollment and keeps its history', () => {
  const data = apply(dayTwo, enroll, {
    id: 'next',
    plan: { ...dayTwo.plans[0], id: 'other' },
    now: NOW + 3 * DAY_MS,
  });
  expect(data.enrollments.map(({ status }) => status)).toEqual(['abandoned', 'active']);
  expect([data.sessions.length, dayIndex(data)]).toEqual([2, 0]);
});

describe('the final test', () => {
  const tested = (reps) =>
    trained(longHistory(17), { id: 'test', reps: (targets) => targets.with(-1, reps) });
  const status = (data) => data.enrollments[0].status;

  test('completes the plan at 20, and repeats below it until the trainee finishes', () => {
    expect([status(tested(20)), status(tested(11)), dayIndex(tested(11))]).toEqual([
      'completed',
      'active',
      17,
    ]);
    expect(status(apply(tested(11), finishPlan, NOW))).toBe('completed');
  });

  test('stays completed through an edit or a deletion, but not through Undo', () => {
    expect(status(apply(tested(20), removeSession, 'test'))).toBe('completed');
    expect(status(apply(tested(20), editSession, { id: 'test', reps: [1, 1, 1, 1, 1] }))).toBe('completed');
    const reopened = apply(apply(tested(11), finishPlan, NOW), reopenWorkout);
    expect([status(reopened), reopened.sessions.length, reopened.liveWorkout.sets.length]).toEqual([
      'active',
      17,
      4,
    ]);
  });
});
