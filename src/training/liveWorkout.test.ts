import fc from 'fast-check';
import { toLocalDate } from '@/lib/calendar';
import { liveWorkoutSchema, sessionSchema } from '@/types/workout';
import {
  beginWorkout,
  correctSet,
  logSet,
  pendingCounter,
  restLeftSec,
  setCounter,
  shiftRest,
  skipRest,
  startingReps,
  toSession,
  undoSet,
  upcomingSet,
} from './liveWorkout';
import { durationSec } from './workoutTime';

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
    fc.constantFrom('log', 'undo', 'skip', 'shift', 'correct', 'count'),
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
          count: () => setCounter(workout, { index: workout.sets.length, reps: amount, isTapping: false }),
        }[kind]();
        expect(liveWorkoutSchema.parse(workout)).toEqual(workout);
      }
      const session = sessionSchema.parse(toSession(workout, 'phone'));
      expect(durationSec(session)).not.toBeNull();
      expect(session.passed).toBe(
        !upcomingSet(workout) && workout.sets.every((set, index) => set.actualReps >= day.sets[index]),
      );
    }),
  );
});

describe('Undo', () => {
  const logged = logSet(fresh, 0, 3, at(10));
  const undone = undoSet(logged, at(40));

  test('shows the reps that were logged, and logging them again carries on with the same rest', () => {
    expect(startingReps(undone, upcomingSet(undone))).toBe(3);
    const again = logSet(undone, 0, 4, at(50));
    expect([again.sets, restLeftSec(again.rest, at(50))]).toEqual([
      [{ ...logged.sets[0], actualReps: 4 }],
      50,
    ]);
    expect(startingReps(again, upcomingSet(again))).toBe(4);
  });

  test('gives a whole rest to a set that is then done afresh', () => {
    expect(restLeftSec(logSet(undone, 0, 5, at(130)).rest, at(130))).toBe(90);
  });

  test('keeps each of several sets, and the reps counted for the next', () => {
    const counted = setCounter(logSet(logged, 1, 2, at(120)), { index: 2, reps: 7, isTapping: true });
    const first = undoSet(undoSet(counted, at(230)), at(231));
    const second = logSet(first, 0, 3, at(232));
    expect([first, second].map((workout) => startingReps(workout, upcomingSet(workout)))).toEqual([3, 2]);
    expect([pendingCounter(second), second.rest]).toEqual([undefined, null]);
    expect(pendingCounter(logSet(second, 1, 2, at(233))).reps).toBe(7);
  });
});

describe("a workout's date and time", () => {
  const DAY = 86_400;
  const sessionAt = (...seconds) =>
    toSession(
      seconds.reduce((workout, second, index) => logSet(workout, index, 5, at(second)), fresh),
      'phone',
    );

  test('come from its first set, however long it lay open before that', () => {
    const session = sessionAt(3 * DAY, 3 * DAY + 100, 3 * DAY + 200);
    expect([session.localDate, durationSec(session)]).toEqual([toLocalDate(at(3 * DAY)), 310]);
    expect(Date.parse(session.startedAt)).toBe(at(3 * DAY - 110));
  });

  test('leave out the night before a last set', () => {
    const session = sessionAt(100, 200, DAY - 3600);
    expect([session.localDate, durationSec(session)]).toEqual([toLocalDate(at(100)), 310]);
  });

  test('show no stored time that no workout could have', () => {
    const session = sessionAt(100, 200, 300);
    const endings = [at(300), at(3 * DAY), at(-5)].map((time) => new Date(time).toISOString());
    expect([...endings, null].map((endedAt) => durationSec({ ...session, endedAt }))).toEqual([
      300,
      null,
      null,
      null,
    ]);
  });
});

test('a session keeps the band and the lowering time of its day', () => {
  const ladder = { ...day, movements: ['negative', 'band', 'pullup'], lowerSec: 4, band: 'thin' };
  const done = [0, 1, 2].reduce((workout, index) => logSet(workout, index, 5, at(index)), {
    ...fresh,
    day: ladder,
  });
  const { sets, lowerSec } = toSession(done, 'phone');
  expect([sets.map(({ band }) => band), lowerSec]).toEqual([[undefined, 'thin', undefined], 4]);
});
