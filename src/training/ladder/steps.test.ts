import { afterWorkouts, dayAfter, lastSetOf, onTarget, times } from '@test/coaching';
import { climberAfter, fullSetup, newClimber, range } from '@test/ladders';
import { apply } from '@test/logbooks';
import { activePlanOf } from '../enrollments';
import { recordSet, startWorkout } from '../workoutFlow';
import { changeSetup } from './answers';
import { cautiousSetup } from './ladder';
import { comingMilestones, milestonesToFirstPullUp } from './milestones';
import { ladderBests, ladderFigures } from './progress';
import { ladderResult } from './roundResult';
import { stepsTaken } from './steps';
import { tryOutIn } from './tryOut';

const logged = (movement, actualReps, more = {}) => ({
  sets: [{ movement, actualReps, targetReps: 1, ...more }],
});
const withBand = (band, reps) => logged('band', reps, { band });
const labels = (sessions) => stepsTaken(sessions, cautiousSetup).map(({ label }) => label);

describe('steps', () => {
  test('one more rep, one more second and a new movement are each a step, however high', () => {
    const lowered = (lowerSec) => ({ ...logged('negative', 1), lowerSec });
    const assisted = [30, 30, 29, 31].map((reps) => logged('assisted', reps));
    expect(labels([...assisted, lowered(3), lowered(3), lowered(4), logged('row', 1)])).toEqual([
      '30 foot-assisted reps',
      '31 foot-assisted reps',
      'Lower yourself for 3 seconds',
      'Lower yourself for 4 seconds',
      '1 row',
    ]);
  });

  test('a thinner band is progress, and more reps on a thicker one are no record', () => {
    const sessions = [...times(3, withBand('thick', 4)), withBand('thin', 2), withBand('thick', 12)];
    expect(labels(sessions)).toEqual(['4 reps with the thick band', '2 reps with the thin band']);
    expect(ladderFigures(sessions)).toEqual([
      { label: 'Thin band', value: '2 reps', from: 'the thick band' },
    ]);
    expect(ladderFigures([withBand('thick', 12)], [withBand('thin', 2)])[0].from).toBeUndefined();
  });

  test('lowering is offered to try only once the trainee can hang, and then leads the list', () => {
    const checks = (setup) => comingMilestones(milestonesToFirstPullUp(ladderBests([]), setup))[0].check;
    expect([cautiousSetup, { ...cautiousSetup, canHang: true }, fullSetup].map(checks)).toEqual([
      'canHang',
      'canLower',
      undefined,
    ]);
  });

  test('foot-assisted marks give way once a band is in use', () => {
    const coming = (workouts) =>
      comingMilestones(milestonesToFirstPullUp(ladderBests(workouts), fullSetup)).map(({ kind }) => kind);
    expect(coming([])).toContain('assisted');
    expect(coming([withBand('thick', 3)])).not.toContain('assisted');
  });
});

describe('a round without a pull-up', () => {
  /** Fifteen workouts whose max-effort sets repeat these reps, and a final test of 0. */
  const round = (enrollmentId, efforts) =>
    [
      ...range(0, 14).map((index) => ({
        ...logged('assisted', efforts[index % efforts.length]),
        day: 1 + (index % 3),
      })),
      { ...logged(undefined, 0), isTest: true },
    ].map((session, index) => ({ ...session, enrollmentId, id: `${enrollmentId}-${index}` }));
  const resultAfter = (efforts) => {
    const sessions = [...round('first', [12, 9, 10, 9, 10]), ...round('second', efforts)];
    return ladderResult(sessions, sessions.at(-1), cautiousSetup);
  };

  test('says so when nothing rose, though the round began on a poor day', () => {
    const { kind, headline, figures } = resultAfter([9, 9, 10, 12, 10]);
    expect([kind, headline, figures[0].from]).toEqual(['level', 'Step 1, the same as before', undefined]);
  });

  test('one good day is a step, but is not called strength', () => {
    expect(resultAfter([13, 9, 9, 9, 10])).toMatchObject({ kind: 'unclear', headline: 'Step 2, up from 1' });
  });

  test('a small rise is a step, but is not called strength', () => {
    expect(resultAfter([12, 9, 10, 10, 10])).toMatchObject({
      kind: 'unclear',
      headline: 'Step 2, up from 1',
      meaning: expect.stringContaining('too little to be sure'),
    });
  });

  test('better max-effort sets are a step, even with no new best', () => {
    expect(resultAfter([11, 11, 12, 11, 10])).toMatchObject({
      kind: 'stronger',
      headline: 'Step 2, up from 1',
      meaning: expect.stringContaining('rose by 1 rep on average'),
    });
  });
});

describe('trying out', () => {
  function afterFirstSet(book, short = 0) {
    const now = dayAfter(book);
    const started = apply(book, startWorkout, { id: `try-${now}`, now });
    return apply(started, recordSet, { index: 0, reps: started.liveWorkout.day.sets[0] - short, now });
  }
  const checkIn = (book) => tryOutIn(book.liveWorkout, activePlanOf(book).plan.fit);

  test.each([
    [0, ['canHang', 'canLower']],
    [1, ['canLower']],
    [2, ['canLower']],
  ])('from a max of %i and no to everything, the workouts alone lead to negatives', (reps, checks) => {
    let book = newClimber({ reps, setup: cautiousSetup });
    const asked = [];
    while (book.sessions.length < 12) {
      const check = checkIn(afterFirstSet(book));
      const hasNegatives = activePlanOf(book).day.movements.includes('negative');
      expect(hasNegatives && !asked.includes('canLower')).toBe(false);
      book = afterWorkouts(book, [onTarget]);
      if (!check) continue;
      asked.push(check);
      book = apply(book, changeSetup, { ...book.profile.setup, [check]: true });
    }
    expect([asked, book.sessions.some(({ lowerSec }) => lowerSec === 3)]).toEqual([checks, true]);
  });

  test('nothing is asked before the sets have climbed, after a short set, or straight after a first hang', () => {
    const after = (workouts) => climberAfter(workouts, { setup: cautiousSetup });
    const ready = after([lastSetOf(10)]);
    const hung = apply(afterFirstSet(ready), changeSetup, { ...cautiousSetup, canHang: true });
    const books = [afterFirstSet(ready), afterFirstSet(after([onTarget])), afterFirstSet(ready, 1), hung];
    expect(books.map(checkIn)).toEqual(['canHang', null, null, null]);
  });
});
