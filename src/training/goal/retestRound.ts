import { replaceById } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { MaxTest } from '@/types/profile';
import { doubtIn } from '../coach/progress';
import { timelineOf } from '../coach/timeline';
import { activePlanOf, completed } from '../enrollments';
import { choiceStartsRound, goalReachedBy } from './reaching';

// A retest that reaches 20 completes its round, as the final test does.

/** The test that reached the goal, if it was taken outside a workout. */
function reachingRetest(book: Logbook): MaxTest | undefined {
  const reached = goalReachedBy(book);
  return book.tests.find(({ id }) => id === reached?.id);
}

function completion(book: Logbook): LogbookChange {
  const [test, enrollment] = [reachingRetest(book), activePlanOf(book)?.enrollment];
  // A round with no workout in it was never trained, and one under way is left to finish.
  if (!test || !enrollment?.workoutCount || book.liveWorkout || !choiceStartsRound(book)) return {};
  if (doubtIn(timelineOf(book, Date.parse(test.takenAt)))) return {};
  return {
    enrollments: replaceById(book.enrollments, completed(enrollment, test.takenAt)),
    reopenPoint: null,
  };
}

/** Taking the retest back is its Undo, for as long as no other round has begun. */
function reopening(before: Logbook, after: Logbook): LogbookChange {
  const [test, last] = [reachingRetest(before), after.enrollments.at(-1)];
  if (!test || last?.completedAt !== test.takenAt) return {};
  const kept = reachingRetest(after);
  // A corrected date moves the round's end with it, so that a later correction still finds the round.
  const next = kept
    ? completed(last, kept.takenAt)
    : { ...last, status: 'active' as const, completedAt: null };
  return { enrollments: replaceById(after.enrollments, next) };
}

/** Wraps a rule that changes the tests, or the trust in one, so that the round follows. */
export const withRoundEnd =
  <Payload>(rule: (book: Logbook, payload: Payload) => LogbookChange) =>
  (book: Logbook, payload: Payload): LogbookChange => {
    const change = rule(book, payload);
    if (!change.tests) return change;
    const after = { ...book, ...change };
    return { ...change, ...completion(after), ...reopening(book, after) };
  };
