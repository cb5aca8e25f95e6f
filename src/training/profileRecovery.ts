import { toInstant } from '@/lib/calendar';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Units } from '@/types/profile';

/** A profile can be lost alone, to damaged storage or to a backup that has none. */
export const hasTraining = (book: Pick<Logbook, 'enrollments' | 'sessions' | 'tests'>): boolean =>
  [book.enrollments, book.sessions, book.tests].some((records) => records.length > 0);

/** The first max test, which the profile repeats. */
export const firstTestReps = ({ tests }: Pick<Logbook, 'tests'>): number | undefined => tests[0]?.reps;

/** Makes a new profile, and leaves the plan and the history as they are. */
export function recoverProfile(
  { profile, tests, enrollments, sessions }: Logbook,
  { now, ...answers }: { weightKg: number; units: Units; initialTestReps: number; now: number },
): LogbookChange {
  const createdAt = tests[0]?.takenAt ?? (enrollments[0] ?? sessions[0])?.startedAt ?? toInstant(now);
  return { profile: profile ?? { ...answers, createdAt } };
}
