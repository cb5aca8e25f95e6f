import { movedToDate, toInstant, toLocalDate } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import { insertByStart, withoutId } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import { toSession } from './liveWorkout';
import { fileSession } from './progression';
import { endOf } from './scoring';
import { nextWorkout, withSets } from './workoutFlow';
import { usualGapMs } from './workoutTime';

// Workouts that were not logged at the time, or were logged on the wrong date.

interface Dated {
  id: string;
  localDate: string;
  now: number;
}

/**
 * Files the plan's next day from its reps, as if it ended on that date at this time of day and had its planned
 * rests. A workout under way is for that same day, so it has to end first.
 */
export function addPastWorkout(
  book: Logbook,
  { id, localDate, reps, now }: Dated & { reps: readonly number[] },
): LogbookChange {
  const workout = book.liveWorkout ? null : nextWorkout(book, { id, now });
  if (!workout || reps.length === 0 || localDate > toLocalDate(now)) return {};
  const gaps = reps.map((_, index) => usualGapMs(workout.day, index));
  const startedAt = movedToDate(now, localDate) - sum(gaps);
  const sets = reps.map((done, index) => ({
    reps: done,
    loggedAt: startedAt + sum(gaps.slice(0, index + 1)),
  }));
  const session = toSession(withSets({ ...workout, startedAt }, sets), 'phone');
  return { ...fileSession(book, { ...session, localDate, addedLater: true }), reopenPoint: null };
}

/** The workout keeps its time of day and its length, unless it would then end after `now`. The plan stays put. */
export function changeDate(book: Logbook, { id, localDate, now }: Dated): LogbookChange {
  const session = book.sessions.find((stored) => stored.id === id);
  if (!session || localDate === session.localDate || localDate > toLocalDate(now)) return {};
  const start = Date.parse(session.startedAt);
  const lengthMs = endOf(session) - start;
  const startedAt = Math.min(movedToDate(start, localDate), now - lengthMs);
  return {
    sessions: insertByStart(withoutId(book.sessions, id), {
      ...session,
      localDate,
      startedAt: toInstant(startedAt),
      endedAt: session.endedAt && toInstant(startedAt + lengthMs),
    }),
    // Reopening it would bring the old date back.
    ...(book.reopenPoint?.workout.id === id && { reopenPoint: null }),
  };
}
