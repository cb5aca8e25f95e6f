import fc from 'fast-check';
import { graduate, ladders, onLadders } from '@test/customPlans';
import { apply, newTrainee, NOW, trained } from '@test/logbooks';
import { archiveCustomPlan, canCreatePlans, ownPlans, saveCustomPlan } from './customPlans';
import { draftOf, planFrom, resized } from './planDraft';
import { activePlanOf, daysDone, positionOf } from './enrollments';
import { recordSet, startWorkout } from './workoutFlow';

const afterWorkouts = (count: number) =>
  Array.from({ length: count }).reduce(
    (data, _, index) => trained(data, { at: NOW + index * 1e8 }),
    onLadders(),
  );

const laddersOf = (weeks: number, days: number) =>
  planFrom(resized(resized(draftOf(ladders), 'weeks', `${weeks}`), 'daysPerWeek', `${days}`), ladders.id);

test('only a completed built-in plan unlocks creation', () => {
  expect(canCreatePlans(newTrainee())).toBe(false);
  expect(saveCustomPlan(newTrainee(), ladders)).toEqual({});
  expect(canCreatePlans(graduate())).toBe(true);
  const { plans, enrollments } = afterWorkouts(12);
  expect(enrollments[1].status).toBe('completed');
  expect(canCreatePlans({ plans, enrollments: enrollments.slice(1) })).toBe(false);
});

test('a built-in plan is neither replaced nor deleted', () => {
  expect(saveCustomPlan(graduate(), { ...ladders, id: 'round-1' })).toEqual({});
  expect(archiveCustomPlan(graduate(), 'round-1')).toEqual({});
});

test.each([
  [4, 3, { week: 2, day: 3 }],
  [4, 2, { week: 3, day: 1 }],
  [2, 2, { week: 2, day: 2 }],
  [1, 5, { week: 1, day: 5 }],
])('at week 2 day 3, a plan changed to %i weeks of %i days goes on from %o', (weeks, days, position) => {
  const data = apply(afterWorkouts(5), saveCustomPlan, laddersOf(weeks, days));
  expect(positionOf(activePlanOf(data).enrollment)).toEqual(position);
});

test('any edit, even during a workout, leaves a valid position and all history', () => {
  const [weeks, days] = [fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 5 })];
  fc.assert(
    fc.property(fc.nat(11), weeks, days, (count, weekCount, dayCount) => {
      const before = apply(afterWorkouts(count), startWorkout, { id: 'live', now: NOW + 2e9 });
      const edited = apply(before, saveCustomPlan, laddersOf(weekCount, dayCount));
      expect(activePlanOf(edited)).not.toBeNull();
      expect(edited.sessions).toBe(before.sessions);

      const done = [0, 1, 2, 3, 4].reduce(
        (data, index) => apply(data, recordSet, { index, reps: 4, now: NOW + 3e9 + index * 1e5 }),
        edited,
      );
      expect(done.sessions).toHaveLength(count + 1);
      expect(activePlanOf(done) !== null || done.enrollments[1].status === 'completed').toBe(true);
    }),
  );
});

test("an edit ends Undo on the plan's last Summary", () => {
  expect(afterWorkouts(2).reopenPoint).not.toBeNull();
  expect(apply(afterWorkouts(2), saveCustomPlan, laddersOf(1, 1)).reopenPoint).toBeNull();
});

test('deleting the active plan abandons it and keeps the record', () => {
  const data = apply(afterWorkouts(2), archiveCustomPlan, ladders.id);
  expect(ownPlans(data.plans)).toEqual([]);
  expect(data.plans).toContainEqual({ ...ladders, archived: true });
  expect(data.enrollments.map(({ status }) => status)).toEqual(['completed', 'abandoned']);
  expect(data).toMatchObject({ reopenPoint: null, sessions: { length: 2 } });
});

test('deleting another plan leaves the active one alone', () => {
  const data = apply(afterWorkouts(2), saveCustomPlan, { ...ladders, id: 'other' });
  expect(Object.keys(archiveCustomPlan(data, 'other'))).toEqual(['plans']);
});

test('days added behind the trainee are not counted as done, through any further edit', () => {
  const done = (data) => daysDone(activePlanOf(data));
  const widened = apply(afterWorkouts(7), saveCustomPlan, laddersOf(4, 5));
  expect([positionOf(activePlanOf(widened).enrollment), done(widened)]).toEqual([{ week: 3, day: 2 }, 7]);
  expect(done(apply(widened, saveCustomPlan, laddersOf(5, 4)))).toBe(7);
  expect(done(trained(widened, { at: NOW + 1e10 }))).toBe(8);
});
