import { replaceById, withoutId } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { LiveWorkout } from '@/types/workout';
import { coached } from './coach/adjusting';
import { numberToBeat } from './coach/prediction';
import { activePlanOf } from './enrollments';
import { lighterDay } from './lighterDay';
import {
  beginWorkout,
  correctSet,
  logSet,
  pendingCounter,
  skipRest,
  toSession,
  undoSet,
  upcomingSet,
} from './liveWorkout';
import { fileSession } from './progression';
import { lastActiveAt, LONGEST_GAP_MS, usualGapMs } from './workoutTime';

// Where the live workout meets the logbook.

interface Start {
  id: string;
  now: number;
  lighter?: boolean;
}

/** The active plan's next day as a workout with nothing logged. */
export function nextWorkout(book: Logbook, { id, now, lighter }: Start): LiveWorkout | null {
  const active = activePlanOf(book);
  if (!active || !book.profile) return null;
  const { plan, enrollment, day } = active;
  return beginWorkout({
    id,
    planId: plan.id,
    planName: plan.name,
    enrollmentId: enrollment.id,
    day: lighter ? lighterDay(day) : day,
    toBeat: lighter ? undefined : numberToBeat(book, day, now),
    weightKg: book.profile.weightKg,
    startedAt: now,
  });
}

export function startWorkout(book: Logbook, start: Start): LogbookChange {
  const liveWorkout = book.liveWorkout ? null : nextWorkout(book, start);
  return liveWorkout ? { liveWorkout, reopenPoint: null } : {};
}

/** Files the workout, and remembers what Undo on its Summary goes back to. */
function finish(book: Logbook, workout: LiveWorkout, now: number): LogbookChange {
  const filed = fileSession(book, toSession(workout, 'phone'));
  const enrollment = filed.enrollments && book.enrollments.find(({ id }) => id === workout.enrollmentId);
  const reopenAs = upcomingSet(workout) ? workout : undoSet(workout, now);
  return { ...filed, liveWorkout: null, reopenPoint: { workout: reopenAs, enrollment: enrollment ?? null } };
}

/** The last set also files the workout. */
export function recordSet(
  book: Logbook,
  { index, reps, now }: { index: number; reps: number; now: number },
): LogbookChange {
  if (!book.liveWorkout) return {};
  const workout = logSet(book.liveWorkout, index, reps, now);
  return upcomingSet(workout) ? { liveWorkout: workout } : finish(book, workout, now);
}

export interface TimedSet {
  reps: number;
  loggedAt: number;
}

/** The workout with just these sets. One that is logged already keeps its time and takes the new count. */
export function withSets(workout: LiveWorkout, sets: readonly TimedSet[]): LiveWorkout {
  const logged = sets.reduce<LiveWorkout>(
    (soFar, { reps, loggedAt }, index) =>
      index < soFar.sets.length ? correctSet(soFar, index, reps) : logSet(soFar, index, reps, loggedAt),
    { ...workout, sets: workout.sets.slice(0, sets.length), counter: undefined, undone: undefined },
  );
  return { ...logged, rest: null };
}

/** Files the workout under way from a list of all its sets. With fewer than planned, it ended early. */
export function recordWorkout(
  book: Logbook,
  { sets, now }: { sets: readonly TimedSet[]; now: number },
): LogbookChange {
  return book.liveWorkout && sets.length > 0 ? finish(book, withSets(book.liveWorkout, sets), now) : {};
}

/** Reps on the counter become a set. After time away, that set was done before leaving. */
function withCountedSet(workout: LiveWorkout, now: number): LiveWorkout {
  const counter = pendingCounter(workout);
  if (!counter) return workout;
  const lastAt = lastActiveAt(workout);
  const doneAt = now - lastAt > LONGEST_GAP_MS ? lastAt + usualGapMs(workout.day, counter.index) : now;
  return { ...logSet(workout, counter.index, counter.reps, doneAt), rest: null };
}

/** Saves the workout as it stands. With nothing logged or counted there is nothing to save. */
export function endWorkoutEarly(book: Logbook, now: number): LogbookChange {
  const workout = book.liveWorkout && skipRest(withCountedSet(book.liveWorkout, now), now);
  return workout?.sets.length ? finish(book, workout, now) : {};
}

/** Undo on Summary: the workout goes back to just before its end, and the plan to where it stood. */
export function reopenWorkout(book: Logbook): LogbookChange {
  if (!book.reopenPoint || book.liveWorkout) return {};
  const { workout, enrollment } = book.reopenPoint;
  return coached(book, {
    liveWorkout: workout,
    reopenPoint: null,
    sessions: withoutId(book.sessions, workout.id),
    ...(enrollment && { enrollments: replaceById(book.enrollments, enrollment) }),
  });
}
