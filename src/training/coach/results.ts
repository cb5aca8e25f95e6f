import type { Logbook } from '@/types/logbook';
import type { Session } from '@/types/workout';
import { testedMaxes } from '../maxes';
import { indexOfDay } from '../planDay';
import { isShort } from '../scoring';

/** The tested max that this final test's round began with. */
export function maxAtStart(book: Logbook, final: Session): number {
  const enrollment = book.enrollments.find(({ id }) => id === final.enrollmentId);
  const start = Date.parse(enrollment?.startedAt ?? final.startedAt);
  const before = testedMaxes(book).findLast(
    (test) => test.id !== final.id && Date.parse(test.takenAt) <= start,
  );
  return before?.reps ?? book.profile?.initialTestReps ?? 0;
}

export const gainText = (reps: number, before: number): string =>
  reps === before
    ? `${reps}, the same as before`
    : `${reps}, ${reps > before ? 'up' : 'down'} from ${before}`;

export interface Climb {
  first: number;
  best: number;
}

/** Progress before strict reps can show it. Each is null until that movement has been done. */
export interface LadderProgress {
  lowerSec: Climb | null;
  assistedReps: Climb | null;
}

const including = (climb: Climb | null, value: number): Climb => ({
  first: climb?.first ?? value,
  best: Math.max(climb?.best ?? 0, value),
});

export function ladderProgress({ plans }: Pick<Logbook, 'plans'>, sessions: Session[]): LadderProgress {
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  const progress: LadderProgress = { lowerSec: null, assistedReps: null };
  for (const session of sessions) {
    const assisted = session.sets.filter((set) => set.movement === 'assisted').map((set) => set.actualReps);
    if (assisted.length > 0) progress.assistedReps = including(progress.assistedReps, Math.max(...assisted));

    const hasLowered = session.sets.some((set) => set.movement === 'negative' && !isShort(set));
    const plan = hasLowered ? plansById.get(session.planId) : undefined;
    const lowerSec = plan?.days[indexOfDay(plan, session)]?.lowerSec;
    if (lowerSec) progress.lowerSec = including(progress.lowerSec, lowerSec);
  }
  return progress;
}
