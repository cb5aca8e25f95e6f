import fc from 'fast-check';
import { apply, newTrainee, NOW } from '@test/logbooks';
import { liveWorkoutSchema } from '@/types/workout';
import { movementSchema } from '@/types/plan';
import { activatePlan } from '../coach/nextRound';
import { endWorkoutEarly, startWorkout } from '../workoutFlow';
import { durationSec } from '../workoutTime';
import { keptSets, leaveHandsFree, saveReviewed } from './review';
import { momentsOf } from './script';
import { beginHandsFree, endStage, enterReps, keepSets, pause, resume, shiftWait } from './steps';
import { positionAt, stageAt, stagesOf } from './timeline';

const started = apply(newTrainee(), startWorkout, { id: 'today', now: NOW });
const workoutOf = (day = {}) =>
  beginHandsFree({
    ...started.liveWorkout!,
    day: { week: 1, day: 1, sets: [5, 4, 6], restSec: 60, isTest: false, ...day },
    toBeat: 8,
  });
const bookWith = (liveWorkout) => ({ ...started, liveWorkout });
const at = (seconds: number) => NOW + seconds * 1000;
const LATER = at(7200);

const anyDay = fc
  .record({
    sets: fc.array(fc.tuple(fc.integer({ min: 1, max: 50 }), fc.constantFrom(...movementSchema.options)), {
      minLength: 1,
      maxLength: 10,
    }),
    restSec: fc.integer({ min: 30, max: 300 }),
    lowerSec: fc.integer({ min: 1, max: 10 }),
  })
  .map(({ sets, ...day }) => ({
    ...day,
    sets: sets.map(([reps]) => reps),
    movements: sets.map(([, kind]) => kind),
  }));

test('on any day, each set has time for its work, and no phrase crowds the next', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const workout = workoutOf(day);
      for (const { set, startMs, endMs } of stagesOf(workout).filter(({ kind }) => kind === 'set')) {
        const repSec = set.movement === 'negative' ? day.lowerSec + 3 : 3;
        expect(endMs - startMs).toBeGreaterThanOrEqual((5 + set.targetReps * repSec) * 1000);
      }
      const moments = momentsOf(workout);
      const crowded = moments.filter(
        ({ kind, atMs }, index) => moments[index + 1]?.atMs - atMs < (kind === 'count' ? 1000 : 4000),
      );
      expect(crowded).toEqual([]);
      expect(moments.filter(({ kind }) => kind === 'setStart')).toHaveLength(day.sets.length);
    }),
    { numRuns: 40 },
  );
});

test('whatever is done to it, it can be stored, stands still while paused and never goes back', () => {
  const act = fc.tuple(fc.nat(4), fc.nat(40_000));
  fc.assert(
    fc.property(fc.array(act, { maxLength: 30, size: 'max' }), (acts) => {
      let [workout, now] = [workoutOf(), NOW];
      for (const [kind, waitMs] of acts) {
        const before = positionAt(workout, now);
        now += waitMs;
        const stageNumber = stageAt(workout, now)?.number ?? 0;
        const expected = before + (workout.handsFree.pause ? 0 : waitMs);
        workout = [
          pause(workout, 'trainee', now),
          resume(workout, now),
          endStage(workout, { stageNumber, now }),
          ...[15, -15].map((seconds) => shiftWait(workout, { stageNumber, seconds, now })),
        ][kind];
        expect(positionAt(workout, now)).toBe(expected);
        expect(stageAt(workout, now)?.number ?? Infinity).toBeGreaterThanOrEqual(stageNumber);
        expect(liveWorkoutSchema.parse(workout)).toEqual(workout);
      }
    }),
  );
});

test('the review has the working sets at target and the last one empty', () => {
  expect(keptSets(workoutOf(), LATER).map(({ reps }) => reps)).toEqual([5, 4, null]);
});

test('saved hours later, it keeps the times and the rests that it ran with', () => {
  const longer = shiftWait(workoutOf(), { stageNumber: 2, seconds: 15, now: at(120) });
  const [session] = saveReviewed(bookWith(enterReps(longer, { index: 2, reps: 9 })), LATER).sessions!;
  expect(session.sets.map(({ actualReps, restTakenSec }) => [actualReps, restTakenSec])).toEqual([
    [5, 75],
    [4, 60],
    [9, 0],
  ]);
  expect([session.passed, durationSec(session)]).toEqual([true, 330]);
});

test('cut to the sets really done, it is a day that ended early', () => {
  const { sessions } = saveReviewed(bookWith(keepSets(workoutOf(), 2)), LATER);
  expect(sessions).toMatchObject([{ totalReps: 9, passed: false, endedEarly: true }]);
});

test('stopped in set 2, only the sets that began can be saved', () => {
  const running = workoutOf();
  expect(saveReviewed(bookWith(running), at(180))).toEqual({});
  expect(saveReviewed(bookWith(pause(running, 'review', at(180))), LATER).sessions).toMatchObject([
    { totalReps: 9 },
  ]);
});

test('neither saving it as it is nor switching plans files an unconfirmed set', () => {
  const book = bookWith(enterReps(workoutOf(), { index: 2, reps: 9 }));
  expect(endWorkoutEarly(book, LATER)).toEqual({});
  const switched = apply(book, activatePlan, { id: 'next', now: LATER, choice: { level: 'advanced' } });
  expect([switched.sessions, switched.enrollments.length]).toEqual([[], 2]);
});

test('leaving in a set keeps the sets before it and the count so far', () => {
  const left = leaveHandsFree(enterReps(workoutOf(), { index: 1, reps: 3 }), at(180));
  expect(left).toMatchObject({ sets: [{ actualReps: 5 }], rest: null, counter: { index: 1, reps: 3 } });
  expect(left.handsFree).toBeUndefined();
});

test('the band is named as the rest before its set begins', () => {
  const workout = workoutOf({ movements: ['scapular', 'band', 'assisted'], band: 'medium' });
  const rests = momentsOf(workout).filter(({ words }) => words.startsWith('Rest'));
  expect(rests.map(({ words }) => words)).toEqual([
    'Rest, 60 seconds. Get the medium band ready.',
    'Rest, 60 seconds.',
  ]);
});
