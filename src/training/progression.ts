import { limits } from '@/types/limits';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment } from '@/types/plan';
import type { Session } from '@/types/workout';
import { clamp } from '@/lib/numbers';
import { coached } from './coach/adjusting';
import { indexOfDay, samePosition } from './planDay';
import { insertByStart, replaceById, withoutId } from '@/lib/records';
import { activePlanOf, completed, movedTo, positionOf, workoutsOf, type ActivePlan } from './enrollments';
import { scored, testResultOf } from './scoring';

// How filing, editing and deleting a session move the plan.

/** A passed day leads to the next, or completes the plan. Any other day repeats. */
function enrollmentAfter({ enrollment, plan }: ActivePlan, session: Session): Enrollment {
  if (!session.passed) return movedTo(enrollment, session);
  const { skippedDays } = enrollment;
  const passed = skippedDays
    ? { ...enrollment, skippedDays: skippedDays.filter((day) => !samePosition(day, session)) }
    : enrollment;
  const next = plan.days[indexOfDay(plan, session) + 1];
  return next ? movedTo(passed, next) : completed(passed, session.endedAt ?? session.startedAt);
}

/** The active plan, if this session is what last moved it and no workout is under way. */
function planLastMovedBy(book: Logbook, session: Session): ActivePlan | null {
  const active = book.liveWorkout ? null : activePlanOf(book);
  if (!active || workoutsOf(book.sessions, active.enrollment).at(-1)?.id !== session.id) return null;
  // Going back a week, or editing the plan, leaves it somewhere other than where the session did.
  const isWhereItLeft =
    indexOfDay(active.plan, session) >= 0 &&
    samePosition(active.day, positionOf(enrollmentAfter(active, session)));
  return isWhereItLeft ? active : null;
}

/** Adds a session once. It moves the plan only if it is for the day that is next, and is not a lighter one. */
export function fileSession(book: Logbook, added: Session): LogbookChange {
  if (book.sessions.some(({ id }) => id === added.id) || book.deletedSessionIds.includes(added.id)) return {};

  const planName = added.planName ?? book.plans.find(({ id }) => id === added.planId)?.name;
  const session = { ...added, planName };
  const active = activePlanOf(book);
  if (
    session.lighter ||
    active?.enrollment.id !== session.enrollmentId ||
    !samePosition(active.day, session)
  ) {
    return { sessions: insertByStart(book.sessions, { ...session, sequence: 0 }) };
  }
  const sequence = active.enrollment.workoutCount + 1;
  const change = {
    sessions: insertByStart(book.sessions, { ...session, sequence }),
    enrollments: replaceById(book.enrollments, {
      ...enrollmentAfter(active, session),
      workoutCount: sequence,
    }),
    reopenPoint: null,
  };
  return coached(book, change, session.id);
}

/** `reps` has one count for each logged set. */
export function editSession(book: Logbook, { id, reps }: { id: string; reps: number[] }): LogbookChange {
  const before = book.sessions.find((session) => session.id === id);
  if (!before) return {};
  const sets = before.sets.map((set, index) => ({
    ...set,
    actualReps: clamp(reps[index] ?? set.actualReps, limits.loggedReps),
  }));
  // An answer to the coach's doubt about a final test was about the old result.
  const isTrusted = testResultOf({ ...before, sets }) === testResultOf(before) ? before.isTrusted : undefined;
  const session = scored({ ...before, sets, isTrusted });
  const active = session.passed === before.passed ? null : planLastMovedBy(book, before);
  const change = {
    sessions: replaceById(book.sessions, session),
    reopenPoint: null,
    ...(active && { enrollments: replaceById(book.enrollments, enrollmentAfter(active, session)) }),
  };
  return coached(book, change, id);
}

export function removeSession(book: Logbook, id: string): LogbookChange {
  const session = book.sessions.find((stored) => stored.id === id);
  if (!session) return {};
  const active = planLastMovedBy(book, session);
  return coached(book, {
    sessions: withoutId(book.sessions, id),
    reopenPoint: null,
    ...(session.source === 'watch' && { deletedSessionIds: [...book.deletedSessionIds, id] }),
    ...(active && { enrollments: replaceById(book.enrollments, movedTo(active.enrollment, session)) }),
  });
}

/** A deleted session, with the active enrollment on either side of the deletion. */
interface Removal {
  session: Session;
  before: Enrollment | undefined;
  after: Enrollment | undefined;
}

/** The plan's position comes back too, unless the enrollment has changed since or a workout is under way. */
export function undoRemoval(book: Logbook, { session, before, after }: Removal): LogbookChange {
  if (book.sessions.some(({ id }) => id === session.id)) return {};
  const isUntouched = before && after && !book.liveWorkout && book.enrollments.includes(after);
  const change = {
    sessions: insertByStart(book.sessions, session),
    deletedSessionIds: book.deletedSessionIds.filter((id) => id !== session.id),
    ...(isUntouched && { enrollments: replaceById(book.enrollments, before) }),
  };
  return coached(book, change, session.id);
}
