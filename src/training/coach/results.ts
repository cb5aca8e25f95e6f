import { GOAL_REPS } from '@/data/levels';
import { countOf } from '@/lib/text';
import type { Evidence, Logbook } from '@/types/logbook';
import type { Session } from '@/types/workout';
import { startOfRound } from '../enrollments';
import { betterTestBefore, latestMax, testedMaxes } from '../maxes';
import { endOf } from '../scoring';

/** The tested max that counted at this instant. */
export function maxAt({ profile, tests, sessions }: Evidence, instant: string): number {
  const time = Date.parse(instant);
  return latestMax({
    profile,
    tests: tests.filter((test) => Date.parse(test.takenAt) <= time),
    sessions: sessions.filter((session) => session.isTest && endOf(session) <= time),
  });
}

/** The tested max that this final test's round began with. */
export function maxAtStart(book: Logbook, final: Session): number {
  const enrollment = book.enrollments.find(({ id }) => id === final.enrollmentId);
  const sessions = book.sessions.filter(({ id }) => id !== final.id);
  return maxAt({ ...book, sessions }, enrollment ? startOfRound(enrollment, book.sessions) : final.startedAt);
}

/** The better result that counts in this final test's place, if there is one. */
export function resultThatStands(book: Evidence, final: Session): number | undefined {
  const tests = testedMaxes(book);
  const test = tests.find(({ id }) => id === final.id);
  return test && betterTestBefore(test, tests)?.reps;
}

export const gainText = (reps: number, before: number): string =>
  reps === before
    ? `${reps}, the same as before`
    : `${reps}, ${reps > before ? 'up' : 'down'} from ${before}`;

/** A fall of this share of the max, and of more than a rep, is beyond what a poor day usually explains. */
const CLEAR_FALL = 0.07;

/** What a final test of at least one rep means, beside the max that its round began with. */
export function resultText(reps: number, before: number, isKeeping: boolean): string {
  const change = reps - before;
  if (change > 0) return `That is ${countOf(change, 'more rep')} than when this round began.`;
  if (-change > Math.max(1, before * CLEAR_FALL)) {
    const lead =
      reps >= GOAL_REPS ? `It is past ${GOAL_REPS}, but ${-change} fewer` : `That is ${-change} fewer`;
    return `${lead} than you began with. If you were tired or unwell, rest a few days and test again.`;
  }
  if (change < 0)
    return 'A small dip is within what one day can change. Sleep, stress or a short rest can each cost a rep.';
  if (isKeeping) return 'You held your max with less work, as this round set out to.';
  return 'Many rounds end level, and one test is one day. Sleep, stress or a short rest can each hide a gain.';
}

/** Whether this final test holds a strict rep, and no test before it did. */
export function isFirstPullUp(book: Evidence, final: Session): boolean {
  return testedMaxes(book).find(({ reps }) => reps > 0)?.id === final.id;
}
