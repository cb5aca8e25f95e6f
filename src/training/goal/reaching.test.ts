import { sum } from '@/lib/numbers';
import { afterWorkouts, dayAfter, lastSetOf, onTarget, times, traineeAfter } from '@test/coaching';
import { nearTwenty, range } from '@test/ladders';
import { apply, newTrainee } from '@test/logbooks';
import { maxAtStart, resultText } from '../coach/results';
import { activePlanOf } from '../enrollments';
import { latestMax } from '../maxes';
import { recordTest, removeTest } from '../maxTests';
import { currentGoal, goalChoices, goalTitle } from './currentGoal';
import { chooseGoal, goalReachedBy, journeyText, journeyTo } from './reaching';

const retested = (book, reps, estimated = false) =>
  apply(book, recordTest, { id: `test-${reps}`, reps, estimated, corrects: false, now: dayAfter(book) });
const chosen = (book, kind, reps) =>
  apply(book, chooseGoal, { goal: { kind, reps }, id: `${kind}-${reps}`, now: dayAfter(book) });
const titleOf = (book) => goalTitle(currentGoal(book.profile, latestMax(book)));
const twenty = afterWorkouts(nearTwenty(), [lastSetOf(20)]);

test('the goal is a first pull-up, then 20, then the next five', () => {
  expect([0, 1, 19, 22, 60].map((reps) => titleOf(newTrainee({ reps })))).toEqual([
    'Your first pull-up',
    'Road to 20',
    'Road to 20',
    'Road to 25',
    'Road to 65',
  ]);
});

test('a final test of 20 reaches the goal, and the journey starts at the first test', () => {
  const journey = journeyTo(twenty, goalReachedBy(twenty));
  expect(journey.milestones.map(({ reps }) => reps)).toEqual([12, 15, 18, 20]);
  expect([journey.workouts, journeyText(journey)]).toEqual([54, 'From 12 to 20 in 15 weeks.']);
});

test('19, an estimate, a first test of 20 or more and a removed test reach nothing', () => {
  const start = newTrainee({ reps: 18 });
  const books = [
    retested(start, 19),
    retested(start, 21, true),
    newTrainee({ reps: 24 }),
    newTrainee({ reps: 100 }),
  ];
  expect([...books, apply(retested(start, 20), removeTest, 'test-20')].map(goalReachedBy)).toEqual(
    times(5, null),
  );
});

test('going on starts a round toward 25, which has its own moment', () => {
  const book = chosen(twenty, 'reach', 25);
  expect([titleOf(book), goalReachedBy(book), activePlanOf(book).plan.fit.max]).toEqual([
    'Road to 25',
    null,
    20,
  ]);
  expect(goalReachedBy(retested(book, 25)).reps).toBe(25);
});

test('keeping 20 is less work, and can be changed without losing the place', () => {
  const reps = (book) =>
    sum(
      activePlanOf(book)
        .plan.days.slice(1, 15)
        .flatMap(({ sets }) => sets),
    );
  const kept = afterWorkouts(chosen(twenty, 'keep', 20), [(targets) => targets.with(-1, 13)]);
  const building = chosen(kept, 'reach', 30);
  expect([titleOf(kept), titleOf(building), activePlanOf(building).dayIndex]).toEqual([
    'Keeping 20',
    'Road to 30',
    1,
  ]);
  expect(reps(kept)).toBeLessThan(0.85 * reps(building));
});

test('choosing the next goal completes a round that reached 20 and is still active, once', () => {
  const book = chosen(retested(traineeAfter(18, times(4, onTarget)), 20), 'reach', 25);
  expect(book.enrollments.map(({ status }) => status)).toEqual(['completed', 'active']);
  expect(chosen(book, 'reach', 25).enrollments).toEqual(book.enrollments);
});

test('the current goal is always among the choices', () => {
  const goals = [undefined, { kind: 'keep', reps: 22 }, { kind: 'reach', reps: 30 }];
  for (const max of range(1, 100)) {
    for (const goal of goals) {
      expect(goalChoices(currentGoal({ goal }, max), max)).toContainEqual(currentGoal({ goal }, max));
    }
  }
});

test('55 after 60 reads as a fall', () => {
  const book = traineeAfter(60, [...times(17, onTarget), lastSetOf(55)]);
  expect(resultText(55, maxAtStart(book, book.sessions.at(-1)), false)).toMatch(
    /^It is past 20, but 5 fewer/,
  );
});
