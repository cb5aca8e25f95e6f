import fc from 'fast-check';
import { apply, longHistory, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { DAY_MS } from '@/lib/calendar';
import { editSession, fileSession, removeSession, undoRemoval } from './progression';
import { activePlanOf, enroll, finalTestOf, finishPlan, movedTo } from './enrollments';
import { setCounter, startingReps, upcomingSet } from './liveWorkout';
import { latestMax } from './maxes';
import { endWorkoutEarly, recordSet, reopenWorkout, startWorkout } from './workoutFlow';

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

test('ending early keeps reps that were counted and not yet logged', () => {
  const ended = (logged) => {
    const data = trained(newTrainee(), { reps: (targets) => targets.slice(0, logged) });
    const liveWorkout = setCounter(data.liveWorkout, { index: logged, reps: 9, isTapping: true });
    return apply({ ...data, liveWorkout }, endWorkoutEarly, NOW + DAY_MS).sessions[0];
  };
  expect(ended(0)).toMatchObject({ totalReps: 9, endedEarly: true, localDate: '2027-01-06' });
  expect([repsOf(ended(4)).at(-1), ended(4).passed]).toEqual([9, true]);
});

test('Undo on Summary shows the reps of the last set', () => {
  const { liveWorkout } = apply(
    trained(newTrainee(), { reps: (targets) => targets.with(-1, 55) }),
    reopenWorkout,
  );
  expect(startingReps(liveWorkout, upcomingSet(liveWorkout))).toBe(55);
});

test('a workout keeps its plan name', () => {
  const renamed = { ...dayOne, plans: [{ ...dayOne.plans[0], name: 'Advanced' }] };
  const { sessions } = trained(renamed, { at: NOW + 2 * DAY_MS });
  expect(sessions.map(({ planName }) => planName)).toEqual(['Intermediate', 'Advanced']);
});

test('a lighter workout is three easier sets, and leaves the plan as it was', () => {
  const started = apply(dayOne, startWorkout, { id: 'light', now: NOW + 2 * DAY_MS, lighter: true });
  const { sets } = started.liveWorkout.day;
  const full = activePlanOf(dayOne).day.sets;
  expect(sets.map((reps, index) => reps < full[index])).toEqual([true, true, true]);
  const data = trained(started, { at: NOW + 2 * DAY_MS });
  expect(data.sessions.at(-1)).toMatchObject({ id: 'light', lighter: true, passed: false, sequence: 0 });
  expect(data.sessions.at(-1).endedEarly).toBeUndefined();
  expect([data.enrollments, data.plans]).toEqual([dayOne.enrollments, dayOne.plans]);
  expect(dayIndex(apply(data, editSession, { id: 'light', reps: [9, 9, 9] }))).toBe(1);
});

test('deleting or passing a failed workout does not undo the week back that followed it', () => {
  const failed = trained(longHistory(4), { id: 'failed', reps: oneShort });
  const wentBack = { ...failed, enrollments: [movedTo(failed.enrollments[0], { week: 1, day: 1 })] };
  expect(dayIndex(apply(wentBack, removeSession, 'failed'))).toBe(0);
  expect(dayIndex(apply(wentBack, editSession, { id: 'failed', reps: [9, 9, 9, 9, 9] }))).toBe(0);
});

test.each([
  ['deleting', (data) => apply(data, removeSession, 'first')],
  ['failing', (data) => apply(data, editSession, { id: 'first', reps: [0] })],
])('%s the previous workout leaves the one under way to count', (_name, change) => {
  const at = NOW + 2 * DAY_MS;
  const underWay = trained(dayOne, { at, reps: (targets) => targets.slice(0, 4) });
  const data = apply(change(underWay), recordSet, { index: 4, reps: 6, now: at + 600_000 });
  expect([data.sessions.at(-1).sequence, dayIndex(data)]).toEqual([2, 2]);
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

  test('cannot be skipped by finishing the plan', () => {
    const stopped = trained(longHistory(17), { reps: (targets) => targets.slice(0, 2) });
    expect(finishPlan(apply(stopped, endWorkoutEarly, NOW + 300_000), NOW)).toEqual({});
  });

  test('counts from the watch too, and starting another plan then completes the round', () => {
    const data = apply(longHistory(17), fileSession, { ...tested(11).sessions.at(-1), source: 'watch' });
    expect(finalTestOf(data).id).toBe('test');
    const next = apply(data, enroll, {
      id: 'next',
      plan: { ...data.plans[0], id: 'other' },
      now: NOW + DAY_MS,
    });
    expect([status(next), finalTestOf(next)]).toEqual(['completed', undefined]);
  });

  test('is replaced by a lower one only after a week', () => {
    const again = (days, reps) =>
      latestMax(trained(tested(11), { at: NOW + days * DAY_MS, reps: (targets) => targets.with(-1, reps) }));
    expect([again(0.1, 7), again(6, 7), again(8, 7), again(1, 12)]).toEqual([11, 11, 7, 12]);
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

test('a long history completes each of its rounds', () => {
  expect(longHistory(40).enrollments.map(({ status }) => status)).toEqual([
    'completed',
    'completed',
    'active',
  ]);
});
