import fc from 'fast-check';
import { DAY_MS } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import { levelSchema, planSchema } from '@/types/plan';
import { everySetup, fullSetup, newClimber, range } from '@test/ladders';
import { apply, NOW } from '@test/logbooks';
import { activePlanOf } from '../enrollments';
import { fitDay, fitFor, fitPlan } from '../fitting/fitPlan';
import { beginWorkout, logSet, toSession, upcomingSet } from '../liveWorkout';
import { latestMax } from '../maxes';
import { movementAt } from '../planDay';
import { spokenSet } from '../sound/phrases';
import { exerciseAt } from '../sets';
import { recordSet, startWorkout } from '../workoutFlow';
import { easeLadder, lighterLadder, reviewLadder } from './adjust';
import { changeSetup, logFirstPullUp } from './answers';
import { cautiousSetup, startingLadder } from './ladder';
import { milestonesToFirstPullUp } from './milestones';
import { ladderBests } from './progress';
import { swapSet, swapSetBack } from './swap';

const fitAt = (max, setup = fullSetup) =>
  fitFor('beginner', max, { setup, ladder: startingLadder(max, setup) });
const positionAt = (index) => ({ week: Math.floor((index % 18) / 3) + 1, day: (index % 3) + 1 });
const repsOf = (day, movement) => sum(day.sets.filter((_, index) => movementAt(day, index) === movement));
const daysOf = (fit) => range(0, 17).map((index) => fitDay(fit, positionAt(index)));

function sessionOn(day, at, reps = (target, _movement, _index) => target) {
  const start = beginWorkout({
    id: `w-${at}`,
    planId: 'p',
    enrollmentId: 'e',
    day,
    startedAt: at,
    weightKg: 70,
  });
  const done = day.sets.reduce(
    (workout, target, index) => logSet(workout, index, reps(target, movementAt(day, index), index), at),
    start,
  );
  return toSession(done, 'phone');
}

/** Trains `count` days, reviewing after every third. Gives each day with its fit and time. */
function climb(first, count, repsOn = (_workout) => undefined, gapDays = 7 / 3) {
  let fit = first;
  const history = [];
  const trainedDays = range(0, count - 1).map((index) => {
    const [day, at] = [fitDay(fit, positionAt(index % 15)), NOW + index * gapDays * DAY_MS];
    history.push(sessionOn(day, at, repsOn(index)));
    if (index % 3 === 2) fit = reviewLadder(fit, history.slice(-3), history)?.fit ?? fit;
    return { day, at };
  });
  return { fit, history, trainedDays };
}

function forbidden(day, setup, tested) {
  const hangs = setup.canHang || tested > 0;
  const rules = {
    negative: setup.canLower,
    band: hangs && setup.bands.includes(day.band),
    row: setup.hasLowBar,
    scapular: hangs,
  };
  return (day.movements ?? []).filter((movement) => rules[movement] === false);
}

describe('for every max, answer and level', () => {
  const plans = range(0, 8).flatMap((max) =>
    everySetup.flatMap((setup) =>
      levelSchema.options.map((level) => fitPlan({ id: 'plan', level, max, setup })),
    ),
  );

  test('a plan uses only what the trainee has and can do', () => {
    const wrong = plans.filter(({ days, fit }) =>
      days.some((day) => forbidden(day, fit.setup, fit.tested).length),
    );
    expect(wrong.map(({ fit }) => fit)).toEqual([]);
  });

  test('negatives are few, timed, and never the max-effort set', () => {
    const wrong = plans
      .flatMap(({ days }) => days)
      .filter((day) => {
        const count = repsOf(day, 'negative');
        return count > 5 || count > 0 !== (day.lowerSec !== undefined) || movementAt(day, 4) === 'negative';
      });
    expect(wrong).toEqual([]);
  });

  test('the first day keeps a single in hand and has no negatives, even after an answer is changed', () => {
    for (const setup of everySetup) {
      const firstDays = range(0, 2).map(
        (reps) => apply(newClimber({ reps }), changeSetup, setup).plans[0].days[0],
      );
      expect(firstDays.map((day) => repsOf(day, 'pullup'))).toEqual([0, 0, 1]);
      expect([repsOf(firstDays[0], 'band'), ...firstDays.map((day) => repsOf(day, 'negative'))]).toEqual([
        0, 0, 0, 0,
      ]);
    }
  });

  test('a max of 2 has doubles by week 3, and a max of 1 only singles', () => {
    for (const setup of everySetup) {
      const strictSets = (max, days) =>
        daysOf(fitAt(max, setup))
          .slice(0, days)
          .flatMap((day) => day.sets.filter((_, index) => movementAt(day, index) === 'pullup'));
      expect(
        [strictSets(2, 7), strictSets(1, 17), strictSets(0, 17)].map((sets) => Math.max(0, ...sets)),
      ).toEqual([2, 1, 0]);
    }
  });
});

test('whatever is logged, days stay valid, within the answers and under the caps on negatives', () => {
  const logs = fc.array(
    fc.array(fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 1, 6, -1, -9), { minLength: 5, maxLength: 5 }),
    {
      minLength: 45,
      maxLength: 45,
    },
  );
  const gaps = fc.constantFrom(0.5, 1, 7 / 3);
  fc.assert(
    fc.property(
      fc.nat(2),
      fc.constantFrom(...everySetup),
      fc.option(logs, { freq: 2 }),
      gaps,
      (max, setup, offs, gap) => {
        const repsOn = (workout) => (target, movement, index) =>
          Math.max(0, target + Math.min(offs?.[workout][index] ?? 0, movement === 'pullup' ? 0 : 9));
        const { fit, trainedDays } = climb(fitAt(max, setup), 45, repsOn, gap);
        const first = trainedDays.find(({ day }) => repsOf(day, 'negative') > 0)?.at;
        for (const { day, at } of trainedDays) {
          expect(forbidden(day, setup, max)).toEqual([]);
          expect(repsOf(day, 'negative')).toBeLessThanOrEqual(at - first >= 14 * DAY_MS ? 10 : 5);
        }
        for (const last of [fit, easeLadder(fit, 3)]) {
          const plan = { ...fitPlan({ id: 'plan', level: 'beginner', max }), fit: last, days: daysOf(last) };
          expect(planSchema.safeParse(plan).error).toBeUndefined();
        }
      },
    ),
    { numRuns: 60 },
  );
});

describe('climbing', () => {
  test('the calendar alone changes nothing, so a restart is no harder than today', () => {
    const work = ({ sets, movements, lowerSec }) => ({ sets, movements, lowerSec });
    const days = daysOf(fitAt(0));
    expect(days.slice(12, 15).map(work)).toEqual(days.slice(0, 3).map(work));
  });

  test('a week on target climbs each movement, and says so', () => {
    const { history } = climb(fitAt(0), 3);
    expect(reviewLadder(fitAt(0), history, history).reason).toBe(
      'Your sets went well, so you climb to 3 negatives of 3 s, 3 reps with the thick band, 5 foot-assisted reps, 5 rows and 4 scapular pulls.',
    );
  });

  test('six reps with a band lead to the next thinner one that the trainee has', () => {
    expect(climb(fitAt(0), 15).fit.ladder).toMatchObject({ thickness: 'thin', band: 2 });
  });

  test('a load far under the best set closes half of the gap at once', () => {
    const repsOn = () => (target, movement, index) => (movement === 'assisted' && index === 4 ? 10 : target);
    expect(climb(fitAt(0), 3, repsOn).fit.ladder.assisted).toBe(7);
  });

  test('every milestone but the pull-up is reached by logging what the plan asks', () => {
    for (const setup of everySetup.filter(({ canHang, canLower }) => canHang && canLower)) {
      const milestones = milestonesToFirstPullUp(ladderBests(climb(fitAt(0, setup), 60).history), setup);
      expect(milestones.filter(({ isDone }) => !isDone).map(({ label }) => label)).toEqual([
        'One strict pull-up',
      ]);
    }
  });

  test('negatives that are dropped are set aside, and only repeated failures ease the rest', () => {
    const day = fitDay(fitAt(0), { week: 1, day: 2 });
    const failure = sessionOn(day, NOW, (target, movement) => (movement === 'negative' ? 0 : target));
    expect(lighterLadder(fitAt(0), failure).ladder).toMatchObject({ negative: 0, assisted: 3 });
    expect(reviewLadder(fitAt(0), [failure], [failure])).toEqual({
      fit: { ...fitAt(0), ladder: { ...fitAt(0).ladder, negative: 0 } },
      reason: 'Some sets were too hard, so your plan eases to no negatives for now.',
    });
  });

  test('a max-effort set with nothing to spare holds its movement', () => {
    const start = { ...fitAt(0), ladder: { ...fitAt(0).ladder, band: 5 } };
    const repsOn = () => (target, movement, index) => (movement === 'band' && index === 4 ? 4 : target);
    expect(climb(start, 3, repsOn).fit.ladder).toMatchObject({ band: 5, scapular: 4 });
  });

  test('a strict set above the max is the new max', () => {
    const session = sessionOn(fitDay(fitAt(2), { week: 1, day: 1 }), NOW, (target, _, index) =>
      index ? target : 4,
    );
    expect(reviewLadder(fitAt(2), [session], [session]).fit.max).toBe(4);
  });
});

describe('swapping', () => {
  const started = apply(newClimber({ reps: 2 }), startWorkout, { id: 'workout', now: NOW });
  const swapped = apply(started, swapSet, { index: 0, from: 'pullup' });

  test('a swapped set passes the day, and the plan learns from it', () => {
    expect(swapped.liveWorkout.day.movements[0]).toBe('band');
    const done = swapped.liveWorkout.day.sets.reduce(
      (book, reps, index) => apply(book, recordSet, { index, reps, now: NOW + index * 120_000 }),
      swapped,
    );
    const [session] = done.sessions;
    expect(session.passed).toBe(true);
    expect(session.sets[0]).toMatchObject({ movement: 'band', band: 'thick', swappedFrom: 'pullup' });
    const { fit } = reviewLadder(started.plans[0].fit, [session], [session]);
    expect(
      [started.plans[0].fit, fit].map((at) => repsOf(fitDay(at, { week: 1, day: 2 }), 'pullup')),
    ).toEqual([2, 1]);
  });

  test('a second tap swaps nothing more, and the swap can be taken back', () => {
    expect(swapSet(swapped, { index: 0, from: 'pullup' })).toEqual({});
    expect(apply(swapped, swapSetBack).liveWorkout.day).toEqual(started.liveWorkout.day);
  });

  test('foot-assisted reps swap for standing pulls, which pass, set no record and ease the plan', () => {
    const book = apply(newClimber({ setup: cautiousSetup }), startWorkout, { id: 'workout', now: NOW });
    const standing = apply(book, swapSet, { index: 0, from: 'assisted' });
    expect(spokenSet(upcomingSet(standing.liveWorkout))).toMatch(/^Set 1, \d+ standing pulls?$/);
    expect(swapSet(standing, { index: 0, from: 'assisted' })).toEqual({});
    expect(apply(standing, swapSetBack).liveWorkout.day).toEqual(book.liveWorkout.day);
    const done = [12, 2, 2, 2, 2].reduce(
      (soFar, reps, index) => apply(soFar, recordSet, { index, reps, now: NOW + index * 120_000 }),
      standing,
    );
    expect(done.sessions[0].sets[0]).toMatchObject({ movement: 'assisted', isStanding: true });
    expect([done.sessions[0].passed, ladderBests(done.sessions).assisted]).toEqual([true, 2]);
    expect(done.plans[0].fit.ladder.assisted).toBe(2);
  });

  test('every swap ends at a movement that the trainee can do', () => {
    for (const setup of everySetup) {
      let book = apply(newClimber({ reps: 2, setup }), startWorkout, { id: 'workout', now: NOW });
      for (const index of range(0, 4)) {
        for (let taps = 0; taps < 3; taps++) {
          book = apply(book, swapSet, { index, from: exerciseAt(book.liveWorkout.day, index) });
          expect(forbidden(book.liveWorkout.day, setup, 2)).toEqual([]);
        }
        expect(exerciseAt(book.liveWorkout.day, index)).toBe('standing');
        book = apply(book, recordSet, { index, reps: 3, now: NOW });
      }
    }
  });
});

describe('answers', () => {
  test('changing them refits the coming days, whatever they were before', () => {
    const setup = fc.constantFrom(...everySetup);
    fc.assert(
      fc.property(fc.nat(5), setup, setup, (reps, before, after) => {
        const book = apply(newClimber({ reps, setup: before }), changeSetup, after);
        expect(book.profile.setup).toEqual(after);
        expect(book.plans[0].days.flatMap((day) => forbidden(day, after, reps))).toEqual([]);
      }),
    );
  });

  test('negatives that are switched back on start from the beginning', () => {
    const book = newClimber({ setup: { ...fullSetup, canLower: false } });
    book.plans[0].fit.ladder = { ...startingLadder(0, fullSetup), negative: 6, lowerSec: 9 };
    expect(apply(book, changeSetup, fullSetup).plans[0].fit.ladder).toMatchObject({
      negative: 2,
      lowerSec: 3,
    });
  });

  test('a first pull-up brings singles from the next workout, and is logged once', () => {
    const started = apply(newClimber(), startWorkout, { id: 'workout', now: NOW });
    const book = apply(started, logFirstPullUp, { id: 'first', now: NOW });
    const { days } = activePlanOf(book).plan;
    expect([latestMax(book), days[0], days[1].movements[0]]).toEqual([1, started.plans[0].days[0], 'pullup']);
    expect(logFirstPullUp(book, { id: 'first', now: NOW })).toEqual({});
  });
});
