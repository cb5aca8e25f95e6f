import { answered, dayAfter, lastSetOf, retested, times, traineeAfter, withMax } from '@test/coaching';
import { apply, newTrainee, NOW, trained } from '@test/logbooks';
import { DAY_MS, toInstant, toLocalDate } from '@/lib/calendar';
import { asOf } from './asOf';
import { settleDoubt } from './coach/answers';
import { latestMax } from './maxes';
import { correctTest, recordTest, removeTest, saveTest } from './maxTests';
import { editSession } from './progression';
import { bestSet } from './totals';

const tested = (data, reps, now, options = {}) =>
  apply(data, recordTest, { id: `test-${now}`, reps, estimated: false, corrects: false, now, ...options });
const best = ({ sessions, tests }) => bestSet(sessions, tests);

describe('a mistyped first test', () => {
  const data = trained(newTrainee({ reps: 80 }), { reps: () => [5, 5, 5, 5, 6] });
  const [mistyped] = data.tests;

  test('can be corrected after training, and keeps its time', () => {
    const localDate = toLocalDate(Date.parse(mistyped.takenAt));
    const mended = apply(data, correctTest, { id: mistyped.id, reps: 8, localDate, now: NOW });
    expect(mended.tests).toEqual([{ ...mistyped, reps: 8 }]);
    expect([best(mended), latestMax(mended), mended.profile.initialTestReps]).toEqual([8, 8, 8]);
  });

  test('leaves no trace when removed, and can be brought back', () => {
    const removed = apply(data, removeTest, mistyped.id);
    expect([best(removed), latestMax(removed)]).toEqual([6, 6]);
    expect(apply(removed, saveTest, mistyped)).toEqual(data);
  });
});

test('a real test in place of an estimate has its own date', () => {
  const data = newTrainee({ reps: 9, now: NOW - 5 * DAY_MS });
  const guessed = { ...data, tests: [{ ...data.tests[0], estimated: true }] };
  expect(tested(guessed, 6, NOW, { corrects: true }).tests).toMatchObject([
    { reps: 6, estimated: false, takenAt: toInstant(NOW) },
  ]);
  expect(latestMax(tested(guessed, 6, NOW))).toBe(6);
});

test('a test under a clock a year ahead is not the latest, and does not drag later tests after it', () => {
  const data = tested(tested(newTrainee({ now: NOW - 30 * DAY_MS }), 9, NOW + 365 * DAY_MS), 12, NOW);
  expect(data.tests.map(({ reps }) => reps)).toEqual([8, 12, 9]);
  expect([data.tests[1].takenAt, latestMax(asOf(data, NOW))]).toEqual([toInstant(NOW), 12]);
});

test('a logbook with nothing in the future is read as it is', () => {
  const data = trained(newTrainee(), { at: NOW + 3_600_000 });
  expect(asOf(data, NOW)).toBe(data);
});

describe('the answer to the coach’s doubt about a test', () => {
  const trainee = traineeAfter(14, times(6, withMax(14)));

  test('goes when its reps are corrected, and stays when only its date is', () => {
    const disowned = answered(retested(trainee, 51), false);
    const { id, takenAt } = disowned.tests.at(-1)!;
    const localDate = toLocalDate(Date.parse(takenAt));
    const maxAfter = (reps) =>
      latestMax(apply(disowned, correctTest, { id, reps, localDate, now: dayAfter(disowned) }));
    expect([maxAfter(15), maxAfter(51)]).toEqual([15, 14]);
  });

  test('goes when a final test’s last set is corrected, and stays for any other set', () => {
    const tested = traineeAfter(14, [...times(17, withMax(14)), lastSetOf(51)]);
    const disowned = apply(tested, settleDoubt, { isTrusted: false, now: dayAfter(tested) });
    const maxAfter = (reps) =>
      latestMax(apply(disowned, editSession, { id: disowned.sessions.at(-1)!.id, reps }));
    expect([maxAfter([3, 2, 1, 1, 15]), maxAfter([3, 2, 1, 1, 51])]).toEqual([15, 14]);
  });
});
