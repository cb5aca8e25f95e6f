import fc from 'fast-check';
import { liveWorkoutSchema, sessionSchema } from '@/types/workout';
import {
  beginWorkout,
  correctSet,
  logSet,
  restLeftSec,
  shiftRest,
  skipRest,
  toSession,
  undoSet,
  upcomingSet,
} from './liveWorkout';

const START = Date.parse('2027-01-06T18:00:00Z');
const at = (seconds) => START + seconds * 1000;
const day = { week: 1, day: 1, sets: [5, 4, 3], restSec: 90, isTest: false };
const fresh = beginWorkout({ id: 'w', planId: 'p', enrollmentId: 'e', day, startedAt: START, weightKg: 70 });
const resting = logSet(fresh, 0, 5, at(10));

test('a rest is read from the clock', () => {
  expect([10, 50, 99.5, 210].map((second) => restLeftSec(resting.rest, at(second)))).toEqual([90, 50, 1, 0]);
  expect(restLeftSec(resting.rest, at(-3600))).toBe(90);
});

test('the same set is logged only once', () => {
  expect(logSet(resting, 0, 5, at(11))).toBe(resting);
});

test('a correction leaves the rest alone', () => {
  const corrected = correctSet(resting, 0, 3);
  expect(corrected.sets[0].actualReps).toBe(3);
  expect(corrected.rest).toBe(resting.rest);
});

test('a rest can be lengthened, even after it ran out, but not below nothing or past 9:59', () => {
  const leftAfter = (seconds, now) => restLeftSec(shiftRest(resting, seconds, at(now)).rest, at(now));
  expect([leftAfter(15, 20), leftAfter(-15, 95), leftAfter(30, 300), leftAfter(900, 20)]).toEqual([
    95, 0, 30, 599,
  ]);
});

test('the rest taken stops at a skip, or at its own end', () => {
  expect(skipRest(resting, at(40)).sets[0].restTakenSec).toBe(30);
  expect(logSet(resting, 1, 4, at(500)).sets[0].restTakenSec).toBe(90);
});

test('a session ends at its last set and has the calories of its own body weight', () => {
  const done = logSet(logSet(resting, 1, 4, at(120)), 2, 7, at(240));
  expect(toSession({ ...done, weightKg: 82 }, 'phone')).toMatchObject({
    endedAt: '2027-01-06T18:04:00.000Z',
    totalReps: 16,
    kcal: 18.7,
    passed: true,
  });
  expect(toSession(resting, 'phone')).toMatchObject({ totalReps: 5, passed: false, endedEarly: true });
});

test('any steps, with the clock jumping either way, leave a workout that can be stored', () => {
  const step = fc.tuple(
    fc.constantFrom('log', 'undo', 'skip', 'shift', 'correct'),
    fc.integer({ min: -300, max: 300 }),
    fc.integer({ min: -9999, max: 9999 }),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
      let workout = fresh;
      for (const [kind, amount, second] of steps) {
        workout = {
          log: () => logSet(workout, workout.sets.length, amount, at(second)),
          undo: () => undoSet(workout, at(second)),
          skip: () => skipRest(workout, at(second)),
          shift: () => shiftRest(workout, amount, at(second)),
          correct: () => correctSet(workout, Math.abs(amount) % 3, amount),
        }[kind]();
        expect(liveWorkoutSchema.parse(workout)).toEqual(workout);
      }
      const session = sessionSchema.parse(toSession(workout, 'phone'));
      expect(session.passed).toBe(
        !upcomingSet(workout) && workout.sets.every((set, index) => set.actualReps >= day.sets[index]),
      );
    }),
  );
});
