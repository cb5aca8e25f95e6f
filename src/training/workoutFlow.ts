import type { Logbook, LogbookChange } from '@/types/logbook';
import type { LiveWorkout } from '@/types/workout';
import { beginWorkout, logSet, skipRest, toSession, upcomingSet } from './liveWorkout';
import { fileSession } from './progression';
import { replaceById, withoutId } from '@/lib/records';
import { activePlanOf } from './enrollments';

// Where the live workout meets the logbook.

export function startWorkout(book: Logbook, { id, now }: { id: string; now: number }): LogbookChange {
  const active = activePlanOf(book);
  if (book.liveWorkout || !active || !book.profile) return {};
  const { plan, enrollment, day } = active;
  const { weightKg } = book.profile;
  return {
    liveWorkout: beginWorkout({
      id,
      planId: plan.id,
      enrollmentId: enrollment.id,
      day,
      weightKg,
      startedAt: now,
    }),
    reopenPoint: null,
  };
}

function finish(book: Logbook, workout: LiveWorkout, reopenAs: LiveWorkout): LogbookChange {
  const filed = fileSession(book, toSession(workout, 'phone'));
  const enrollment = filed.enrollments && book.enrollments.find(({ id }) => id === workout.enrollmentId);
  return { ...filed, liveWorkout: null, reopenPoint: { workout: reopenAs, enrollment: enrollment ?? null } };
}

/** The last set also files the workout. */
export function recordSet(
  book: Logbook,
  { index, reps, now }: { index: number; reps: number; now: number },
): LogbookChange {
  if (!book.liveWorkout) return {};
  const workout = logSet(book.liveWorkout, index, reps, now);
  return upcomingSet(workout)
    ? { liveWorkout: workout }
    : finish(book, workout, skipRest(book.liveWorkout, now));
}

export function endWorkoutEarly(book: Logbook, now: number): LogbookChange {
  if (!book.liveWorkout?.sets.length) return {};
  const workout = skipRest(book.liveWorkout, now);
  return finish(book, workout, workout);
}

/** Undo on Summary: the workout goes back to just before its end, and the plan to where it stood. */
export function reopenWorkout(book: Logbook): LogbookChange {
  if (!book.reopenPoint || book.liveWorkout) return {};
  const { workout, enrollment } = book.reopenPoint;
  return {
    liveWorkout: workout,
    reopenPoint: null,
    sessions: withoutId(book.sessions, workout.id),
    ...(enrollment && { enrollments: replaceById(book.enrollments, enrollment) }),
  };
}
