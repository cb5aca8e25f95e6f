import { DAY_MS, movedToDate, toInstant } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import { replaceById, sortByTaken, withoutId } from '@/lib/records';
import { limits } from '@/types/limits';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { MaxTest } from '@/types/profile';
import { asOf } from './asOf';
import { testedMaxes } from './maxes';
import { endOf } from './scoring';
import { bestSet } from './totals';

// Recording, correcting and removing the max tests that are taken outside a workout.

/** The latest max, unless it came from a final test, which is corrected as a workout. */
export function correctableTest(book: Logbook): MaxTest | null {
  const test = book.tests.at(-1);
  return test && test.id === testedMaxes(book).at(-1)?.id ? test : null;
}

/** A second result within a day, or in place of an estimate, with no training between them. */
export function looksLikeCorrection(book: Logbook, now: number): boolean {
  const past = asOf(book, now);
  const test = correctableTest(past);
  const lastSession = past.sessions.at(-1);
  if (!test || (lastSession && endOf(lastSession) > Date.parse(test.takenAt))) return false;
  return test.estimated || now - Date.parse(test.takenAt) < DAY_MS;
}

/** The profile repeats the first test's reps. With no test left, it takes the best set that was logged. */
function withTests({ profile, sessions }: Logbook, unsorted: MaxTest[]): LogbookChange {
  const tests = sortByTaken(unsorted);
  const initialTestReps = tests[0]?.reps ?? clamp(bestSet(sessions, []), limits.testReps);
  return {
    tests,
    ...(profile &&
      profile.initialTestReps !== initialTestReps && { profile: { ...profile, initialTestReps } }),
  };
}

interface Result {
  id: string;
  reps: number;
  estimated: boolean;
  /** The latest test was wrong, and this takes its place. */
  corrects: boolean;
  now: number;
}

/** Stores the result only. The plan changes when the refit is accepted. */
export function recordTest(book: Logbook, { id, reps, estimated, corrects, now }: Result): LogbookChange {
  if (!book.profile || book.tests.some((test) => test.id === id)) return {};
  const past = asOf(book, now);
  const latest = testedMaxes(past).at(-1);
  // It must come last, even if the clock was just set back a little.
  const takenAt = toInstant(Math.max(now, latest ? Date.parse(latest.takenAt) + 1 : now));
  const wrong = corrects ? correctableTest(past) : null;
  if (!wrong) return { tests: sortByTaken([...book.tests, { id, reps, estimated, takenAt }]) };
  // A mistyped result keeps its date. A test in place of an estimate was taken today.
  const corrected = { id: wrong.id, reps, estimated, takenAt: wrong.estimated ? takenAt : wrong.takenAt };
  return withTests(book, replaceById(book.tests, corrected));
}

/** Puts a test in its place by date, whether or not it is there already. */
export const saveTest = (book: Logbook, test: MaxTest): LogbookChange =>
  withTests(book, [...withoutId(book.tests, test.id), test]);

export function correctTest(
  book: Logbook,
  { id, reps, localDate, now }: { id: string; reps: number; localDate: string; now: number },
): LogbookChange {
  const test = book.tests.find((stored) => stored.id === id);
  if (!test) return {};
  const takenAt = toInstant(Math.min(now, movedToDate(Date.parse(test.takenAt), localDate)));
  // An answer to the coach's doubt was about the old result.
  const isTrusted = reps === test.reps ? test.isTrusted : undefined;
  return saveTest(book, { ...test, reps: clamp(reps, limits.testReps), takenAt, isTrusted });
}

export const removeTest = (book: Logbook, id: string): LogbookChange =>
  book.tests.some((test) => test.id === id) ? withTests(book, withoutId(book.tests, id)) : {};
