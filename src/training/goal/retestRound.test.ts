import { dayAfter, onTarget, times, traineeAfter, withMax } from '@test/coaching';
import { apply } from '@test/logbooks';
import { settleDoubt } from '../coach/answers';
import { recordTest, removeTest, saveTest } from '../maxTests';
import { chooseGoal } from './reaching';
import { withRoundEnd } from './retestRound';

const statuses = (book) => book.enrollments.map(({ status }) => status);
const retested = (book, reps, more = {}) =>
  apply(book, withRoundEnd(recordTest), {
    id: `test-${reps}`,
    reps,
    estimated: false,
    corrects: false,
    now: dayAfter(book),
    ...more,
  });
const training = traineeAfter(18, times(4, withMax(19)));
const reached = retested(training, 20);

test('a retest of 20 completes its round when it is saved, and the next goal starts another', () => {
  const goal = { kind: 'reach', reps: 25 };
  const next = apply(reached, chooseGoal, { goal, id: 'next', now: dayAfter(reached) });
  expect([statuses(reached), statuses(next)]).toEqual([['completed'], ['completed', 'active']]);
  expect(statuses(apply(next, withRoundEnd(removeTest), 'test-20'))).toEqual(['completed', 'active']);
});

test('19, an estimate, an untrained round and a round that began at 20 complete nothing', () => {
  const books = [
    retested(training, 19),
    retested(training, 20, { estimated: true }),
    retested(traineeAfter(18, []), 20),
    retested(traineeAfter(22, times(4, onTarget)), 25),
  ];
  expect(books.flatMap(statuses)).toEqual(times(4, 'active'));
});

test('removing or correcting a mistyped 20 gives the round back where it stood', () => {
  const removed = apply(reached, withRoundEnd(removeTest), 'test-20');
  expect(removed.enrollments).toEqual(training.enrollments);
  expect(retested(reached, 19, { corrects: true }).enrollments).toEqual(training.enrollments);
  expect(apply(removed, withRoundEnd(saveTest), reached.tests.at(-1)).enrollments).toEqual(
    reached.enrollments,
  );
});

test('a 20 that the workouts contradict waits until the trainee stands by it', () => {
  const doubted = retested(traineeAfter(8, times(6, withMax(8))), 20);
  const settled = (isTrusted) =>
    apply(doubted, withRoundEnd(settleDoubt), { isTrusted, now: dayAfter(doubted) });
  expect([doubted, settled(false), settled(true)].flatMap(statuses)).toEqual([
    'active',
    'active',
    'completed',
  ]);
});
