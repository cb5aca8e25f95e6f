import type { Session, SetLog } from '@/types/workout';
import { sum, toTenth } from '@/lib/numbers';
import { movementOf } from './sets';

export const caloriesFor = (reps: number, weightKg: number): number => toTenth((reps * weightKg) / 70);

export const repsIn = (sets: readonly SetLog[]): number => sum(sets.map((set) => set.actualReps));

export const isShort = (set: SetLog): boolean => set.actualReps < set.targetReps;

export const isStrict = (set: SetLog): boolean => movementOf(set) === 'pullup';

export const bestStrictSet = (sets: readonly SetLog[]): number =>
  sets.reduce((best, set) => (isStrict(set) ? Math.max(best, set.actualReps) : best), 0);

/** Works out all that follows from a session's sets. */
export function scored(session: Omit<Session, 'totalReps' | 'kcal' | 'passed'>): Session {
  const totalReps = repsIn(session.sets);
  const passed = !session.lighter && !session.endedEarly && !session.sets.some(isShort);
  return { ...session, totalReps, kcal: caloriesFor(totalReps, session.weightKg), passed };
}

export const endOf = (session: Session): number => Date.parse(session.endedAt ?? session.startedAt);

/** A lighter day has none, nor has a workout that ended early. */
export const maxEffortSetOf = ({ sets, lighter, endedEarly }: Session): SetLog | undefined =>
  lighter || endedEarly ? undefined : sets.at(-1);

/** The max-effort set of a test that was taken to its end. */
export function testResultOf(session: Session): number | null {
  const last = maxEffortSetOf(session);
  return session.isTest && last && isStrict(last) ? last.actualReps : null;
}
