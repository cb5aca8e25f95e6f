import { DAY_MS } from '@/lib/calendar';
import type { Logbook } from '@/types/logbook';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';

// A record dated in the future was made under a wrong clock. It stays in the logbook and its totals, since
// the present clock may be the wrong one, but it is never taken for the latest.

/** A watch's clock, or one put right by an hour, can leave a sound record a little ahead. */
const LEEWAY_MS = DAY_MS;

export const isFuture = (instant: string, now: number): boolean => Date.parse(instant) > now + LEEWAY_MS;

/** How many records come before the first in the future. Both lists are oldest first. */
export const pastCount = (records: readonly (Session | MaxTest)[], now: number): number =>
  records.findLastIndex((record) => !isFuture('takenAt' in record ? record.takenAt : record.startedAt, now)) +
  1;

/** The list itself when it has no more than `count`, so that what was worked out from it stays cached. */
export const firstOf = <T>(records: T[], count: number): T[] =>
  count < records.length ? records.slice(0, count) : records;

/** The logbook without workouts and tests dated in the future. It is for reading: never store its lists. */
export function asOf<Book extends Pick<Logbook, 'sessions' | 'tests'>>(book: Book, now: number): Book {
  const sessions = firstOf(book.sessions, pastCount(book.sessions, now));
  const tests = firstOf(book.tests, pastCount(book.tests, now));
  return sessions === book.sessions && tests === book.tests ? book : { ...book, sessions, tests };
}
