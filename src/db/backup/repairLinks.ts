import { activePlanOf } from '@/training/enrollments';
import { scored } from '@/training/scoring';
import { limits } from '@/types/limits';
import type { Enrollment, Plan } from '@/types/plan';
import type { StoredData } from '@/types/storedData';
import { totalsFault } from './totals';

const lostPlan = (id: string): Plan => ({
  id,
  name: 'Unknown plan',
  builtIn: false,
  level: 'custom',
  weeks: 1,
  daysPerWeek: 1,
  days: [{ week: 1, day: 1, sets: [1], restSec: limits.restSec.min, isTest: false }],
  archived: true,
});

const idsOf = (records: readonly { id: string }[]): Set<string> => new Set(records.map(({ id }) => id));

/**
 * Once damaged storage has been set aside, a record can name another that is gone.
 * A restore refuses that, so the links are repaired here and no workout is left out.
 */
export function withLinksRepaired(data: StoredData): StoredData {
  const { plans, enrollments, sessions, liveWorkout } = data;
  const [planIds, enrollmentIds] = [idsOf(plans), idsOf(enrollments)];
  const named = new Set([...enrollments, ...sessions, liveWorkout ?? []].flat().map(({ planId }) => planId));
  const usable = activePlanOf(data)?.enrollment;
  return {
    ...data,
    plans: [...plans, ...[...named].filter((id) => !planIds.has(id)).map(lostPlan)],
    enrollments: enrollments.map((enrollment): Enrollment =>
      enrollment.status === 'active' && enrollment !== usable
        ? { ...enrollment, status: 'abandoned' }
        : enrollment,
    ),
    // Version 1 restored totals that no sets could give, so a store may still hold some.
    sessions: sessions
      .map((session) => (totalsFault(session) ? scored(session) : session))
      .map((session) =>
        session.enrollmentId === null || enrollmentIds.has(session.enrollmentId)
          ? session
          : { ...session, enrollmentId: null, sequence: 0 },
      ),
  };
}
