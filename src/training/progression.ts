import { limits } from '@/types/limits';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment } from '@/types/plan';
import type { Session } from '@/types/workout';
import { clamp } from './numbers';
import { indexOfDay, samePosition } from './planDay';
import { insertByStart, replaceById, withoutId } from './records';
import { activeRound, completed, movedTo, turnsOf, type Round } from './rounds';
import { scored } from './scoring';

// How filing, editing and deleting a session move the plan.

/** A passed day leads to the next, or completes the plan. Any other day repeats. */
function enrollmentAfter({ enrollment, plan }: Round, session: Session): Enrollment {
  if (!session.passed) return movedTo(enrollment, session);
  const next = plan.days[indexOfDay(plan, session) + 1];
  return next ? movedTo(enrollment, next) : completed(enrollment, session.endedAt ?? session.startedAt);
}

/** The active round, if this session is its latest and its day is still in the plan. */
function roundLedBy(book: Logbook, session: Session): Round | null {
  const round = activeRound(book);
  const isLatest = round && turnsOf(book.sessions, round.enrollment).at(-1)?.id === session.id;
  return isLatest && indexOfDay(round.plan, session) >= 0 ? round : null;
}

/** Adds a session once. Only one for the active round's current day moves the plan. */
export function fileSession(book: Logbook, session: Session): LogbookChange {
  if (book.sessions.some(({ id }) => id === session.id) || book.deletedSessionIds.includes(session.id))
    return {};

  const round = activeRound(book);
  if (round?.enrollment.id !== session.enrollmentId || !samePosition(round.day, session)) {
    return { sessions: insertByStart(book.sessions, { ...session, turn: 0 }) };
  }
  const turn = round.enrollment.turns + 1;
  return {
    sessions: insertByStart(book.sessions, { ...session, turn }),
    enrollments: replaceById(book.enrollments, { ...enrollmentAfter(round, session), turns: turn }),
    reopenPoint: null,
  };
}

/** `reps` has one count for each logged set. */
export function editSession(book: Logbook, { id, reps }: { id: string; reps: number[] }): LogbookChange {
  const before = book.sessions.find((session) => session.id === id);
  if (!before) return {};
  const sets = before.sets.map((set, index) => ({
    ...set,
    actualReps: clamp(reps[index] ?? set.actualReps, limits.loggedReps),
  }));
  const session = scored({ ...before, sets });
  const round = session.passed === before.passed ? null : roundLedBy(book, session);
  return {
    sessions: replaceById(book.sessions, session),
    reopenPoint: null,
    ...(round && { enrollments: replaceById(book.enrollments, enrollmentAfter(round, session)) }),
  };
}

export function removeSession(book: Logbook, id: string): LogbookChange {
  const session = book.sessions.find((stored) => stored.id === id);
  if (!session) return {};
  const round = roundLedBy(book, session);
  return {
    sessions: withoutId(book.sessions, id),
    reopenPoint: null,
    ...(session.source === 'watch' && { deletedSessionIds: [...book.deletedSessionIds, id] }),
    ...(round && { enrollments: replaceById(book.enrollments, movedTo(round.enrollment, session)) }),
  };
}

/** A deleted session, with the active enrollment on either side of the deletion. */
export interface Removal {
  session: Session;
  before: Enrollment | undefined;
  after: Enrollment | undefined;
}

/** The plan's position comes back too, unless something else has changed the enrollment since. */
export function undoRemoval(book: Logbook, { session, before, after }: Removal): LogbookChange {
  if (book.sessions.some(({ id }) => id === session.id)) return {};
  const isUntouched = before && after && book.enrollments.includes(after);
  return {
    sessions: insertByStart(book.sessions, session),
    deletedSessionIds: book.deletedSessionIds.filter((id) => id !== session.id),
    ...(isUntouched && { enrollments: replaceById(book.enrollments, before) }),
  };
}
