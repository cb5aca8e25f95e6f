import {
  afterWorkouts,
  answered,
  growing,
  lastSetOf,
  offerOf,
  onTarget,
  times,
  traineeAfter,
  withMax,
} from '@test/coaching';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { dayNumber } from '@/lib/calendar';
import { activePlanOf } from '../enrollments';
import { editSession, fileSession, removeSession, undoRemoval } from '../progression';
import { briefingFrom } from '../watch/briefing';
import { reopenWorkout } from '../workoutFlow';
import { freshAdjustment, keepOldTargets, setAutomaticAdjusting } from './adjusting';

const planOf = (data) => activePlanOf(data)!.plan;
const maxOf = (data) => planOf(data).fit!.max;
const freshIn = (data) => freshAdjustment(activePlanOf(data)!);
const start = newTrainee({ reps: 8 });
/** The first test was stopped early. */
const raised = trained(start, { reps: withMax(13) });

test('the first workout raises the coming days, says why, and leaves the trained day alone', () => {
  expect(maxOf(raised)).toBeGreaterThanOrEqual(12);
  expect(freshIn(raised)).toMatchObject({ isRaise: true, reason: expect.stringContaining('made for') });
  expect(planOf(raised).days[0]).toEqual(planOf(start).days[0]);
  expect([activePlanOf(raised)!.dayIndex, offerOf(raised)]).toEqual([1, null]);
});

test('a mistyped first test is caught by the first workout, level and all', () => {
  const data = traineeAfter(77, [withMax(7)]);
  expect([planOf(data).name, activePlanOf(data)!.dayIndex]).toEqual(['Intermediate', 0]);
  expect(afterWorkouts(data, [withMax(7)]).sessions.at(-1).passed).toBe(true);
});

test('later adjustments come at least three workouts and seven days apart', () => {
  let data = newTrainee({ reps: 20 });
  const made = growing(23, 34, 16).flatMap((workout) => {
    data = afterWorkouts(data, [workout]);
    return freshIn(data) ?? [];
  });
  expect(made.length).toBeGreaterThanOrEqual(3);
  made.slice(1).forEach(({ sequence, localDate }, index) => {
    expect(sequence - made[index].sequence).toBeGreaterThanOrEqual(3);
    expect(dayNumber(localDate) - dayNumber(made[index].localDate)).toBeGreaterThanOrEqual(7);
  });
});

test('the adjustment of week 3 waits for the check-in', () => {
  const before = traineeAfter(25, [...times(6, onTarget), ...times(2, withMax(29))]);
  expect(maxOf(before)).toBe(25);
  expect(maxOf(afterWorkouts(before, [withMax(29)]))).toBeGreaterThanOrEqual(28);
});

test.each([3, 4, 5, 9])('any strict set above a max of %i moves the plan', (max) => {
  expect(maxOf(traineeAfter(max, [(targets) => targets.with(0, max + 1)]))).toBeGreaterThan(max);
});

test('a strict set moves a plan below 3 reps at once', () => {
  expect(maxOf(traineeAfter(2, [onTarget, (targets) => targets.with(0, 4)]))).toBe(4);
});

test('someone who passes every day, but holds back on the last set, is not talked down', () => {
  const oneOver = (targets) => targets.with(-1, targets.at(-1) + 1);
  expect(maxOf(traineeAfter(20, times(16, oneOver)))).toBeGreaterThanOrEqual(17);
  expect(planOf(traineeAfter(20, times(16, onTarget)))).toEqual(planOf(newTrainee({ reps: 20 })));
});

test('a failed day raises nothing', () => {
  expect(maxOf(traineeAfter(8, [(targets) => oneShort(targets).with(-1, 12)]))).toBe(8);
});

test('an easier level that was chosen stays, and a harder one only until it fails', () => {
  expect(maxOf(traineeAfter(14, times(6, withMax(14)), { level: 'beginner' }))).toBe(5);
  expect(maxOf(traineeAfter(10, times(6, withMax(10)), { level: 'advanced' }))).toBe(11);
  expect(maxOf(traineeAfter(4, [withMax(4)], { level: 'advanced' }))).toBeLessThanOrEqual(5);
});

test('keeping the old targets restores them, and holds for six workouts', () => {
  const kept = apply(raised, keepOldTargets);
  expect(planOf(kept)).toMatchObject({ days: planOf(start).days, name: 'Intermediate' });
  expect(keepOldTargets(kept)).toEqual({});
  expect(maxOf(afterWorkouts(kept, times(5, withMax(13))))).toBe(8);
  expect(maxOf(afterWorkouts(kept, times(6, withMax(13))))).toBeGreaterThan(8);
});

test('Undo on Summary takes an adjustment back, kept or not', () => {
  expect(planOf(apply(raised, reopenWorkout))).toEqual(planOf(start));
  expect(planOf(apply(apply(raised, keepOldTargets), reopenWorkout))).toEqual(planOf(start));
});

test('correcting or deleting the workout takes it back, and bringing it back makes it again', () => {
  const [session] = raised.sessions;
  const corrected = apply(raised, editSession, { id: session.id, reps: planOf(start).days[0].sets });
  expect(planOf(corrected)).toEqual(planOf(start));
  const deleted = apply(raised, removeSession, session.id);
  expect(planOf(deleted)).toEqual(planOf(start));
  const [before, after] = [raised, deleted].map((data) => activePlanOf(data)!.enrollment);
  expect(planOf(apply(deleted, undoRemoval, { session, before, after })).days).toEqual(planOf(raised).days);
});

test('a workout from a watch adjusts alike, waits to be seen, and the watch gets the new targets', () => {
  const data = apply(start, fileSession, { ...raised.sessions[0], source: 'watch' });
  expect(planOf(data).days).toEqual(planOf(raised).days);
  expect([freshIn(raised)!.wasSeen, freshIn(data)!.wasSeen]).toEqual([true, undefined]);
  expect(briefingFrom(data).days[0].assignment.day.sets).toEqual(planOf(raised).days[1].sets);
});

describe('with the switch off', () => {
  const asked = trained(apply(start, setAutomaticAdjusting, false), { reps: withMax(13) });

  test('the same change is offered, and nothing moves without a tap', () => {
    expect([planOf(asked), offerOf(asked)!.kind]).toEqual([planOf(start), 'raise']);
    const accepted = answered(asked, true);
    expect([planOf(accepted).days, offerOf(accepted)]).toEqual([planOf(raised).days, null]);
  });

  test('a refusal holds for six workouts, whatever else is answered meanwhile', () => {
    const failed = afterWorkouts(answered(asked, false), [oneShort, oneShort]);
    const later = afterWorkouts(answered(failed, false), times(3, withMax(13)));
    expect(offerOf(later)).toBeNull();
    expect(offerOf(afterWorkouts(later, [withMax(13)]))!.kind).toBe('raise');
  });
});

test('the final test is offered once when the estimate reaches 20 from below', () => {
  const data = traineeAfter(18, [...times(2, withMax(18)), lastSetOf(20)]);
  expect(offerOf(data)!.kind).toBe('final');
  expect(activePlanOf(answered(data, true))!.day.isTest).toBe(true);
  expect(offerOf(afterWorkouts(answered(data, false), [lastSetOf(21)]))).toBeNull();
  expect(offerOf(traineeAfter(20, [lastSetOf(22)]), NOW)).toBeNull();
});

test('a strong rehearsal leaves the taper as light as it was', () => {
  const before = traineeAfter(12, times(15, onTarget));
  const after = afterWorkouts(before, [lastSetOf(15)]);
  expect(activePlanOf(after)!.day).toEqual(activePlanOf(before)!.plan.days[16]);
});
