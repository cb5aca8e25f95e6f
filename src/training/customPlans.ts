import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Plan } from '@/types/plan';
import { indexOfDay } from './planDay';
import { replaceById } from '@/lib/records';
import { abandonActive, activePlanOf, movedTo, positionOf } from './enrollments';

export const ownPlans = (plans: readonly Plan[]): Plan[] =>
  plans.filter((plan) => !plan.builtIn && !plan.archived);

export function canCreatePlans({ enrollments, plans }: Pick<Logbook, 'enrollments' | 'plans'>): boolean {
  return enrollments.some(
    ({ status, planId }) =>
      status === 'completed' && plans.some(({ id, builtIn }) => id === planId && builtIn),
  );
}

/** If its day was cut from the plan, it moves to the next that remains, or to the last. */
function keptInside(plan: Plan, enrollment: Enrollment): Enrollment {
  const position = positionOf(enrollment);
  if (enrollment.planId !== plan.id || indexOfDay(plan, position) >= 0) return enrollment;
  const next = plan.days.find(({ week }) => week > position.week) ?? plan.days.at(-1);
  return next ? movedTo(enrollment, next) : enrollment;
}

/** Undo on Summary would put back a position from before the plan changed. */
const withoutUndoFor = ({ reopenPoint }: Logbook, planId: string): LogbookChange =>
  reopenPoint?.workout.planId === planId ? { reopenPoint: null } : {};

/** Adds a custom plan, or replaces the one with its id. Past workouts keep their own targets. */
export function saveCustomPlan(book: Logbook, plan: Plan): LogbookChange {
  const stored = book.plans.find(({ id }) => id === plan.id);
  if (!stored) return canCreatePlans(book) ? { plans: [...book.plans, plan] } : {};
  if (stored.builtIn || stored.archived) return {};
  return {
    plans: replaceById(book.plans, plan),
    enrollments: book.enrollments.map((enrollment) => keptInside(plan, enrollment)),
    ...withoutUndoFor(book, plan.id),
  };
}

/** Deleting keeps the record, for the workouts that name it. */
export function archiveCustomPlan(book: Logbook, planId: string): LogbookChange {
  const plan = ownPlans(book.plans).find(({ id }) => id === planId);
  if (!plan) return {};
  return {
    plans: replaceById(book.plans, { ...plan, archived: true }),
    ...(activePlanOf(book)?.plan === plan && { enrollments: abandonActive(book.enrollments) }),
    ...withoutUndoFor(book, planId),
  };
}
