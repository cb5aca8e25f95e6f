import type { PlanDay } from '@/types/plan';
import type { Session } from '@/types/workout';
import { samePosition } from '../planDay';
import { isSkipped, workoutsOf, type ActivePlan } from '../enrollments';

export interface MarkedDay {
  day: PlanDay;
  status: 'done' | 'skipped' | 'next' | 'ahead';
  /** It took more than one workout, or will. */
  isRepeated: boolean;
}

export const unmarked = (days: PlanDay[]): MarkedDay[] =>
  days.map((day) => ({ day, status: 'ahead', isRepeated: false }));

export function markedDays({ enrollment, plan, dayIndex }: ActivePlan, sessions: Session[]): MarkedDay[] {
  const workouts = workoutsOf(sessions, enrollment);
  return plan.days.map((day, index) => {
    const behind = isSkipped(enrollment, day) ? 'skipped' : 'done';
    const status = index < dayIndex ? behind : index === dayIndex ? 'next' : 'ahead';
    const tries = workouts.filter((session) => samePosition(session, day)).length;
    return { day, status, isRepeated: tries > (status === 'done' ? 1 : 0) };
  });
}
