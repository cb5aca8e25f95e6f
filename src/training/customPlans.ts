import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Plan } from '@/types/plan';
import { afterPlanEdit } from './coach/pastAnswers';
import { indexOfDay } from './planDay';
import { replaceById } from '@/lib/records';
import { abandonActive, activePlanOf, isSkipped, movedTo, positionOf } from './enrollments';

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
  if (indexOfDay(plan, position) >= 0) return enrollment;
  const next = plan.days.find(({ week }) => week > position.week) ?? plan.days.at(-1);
  return next ? movedTo(enrollment, next) : enrollment;
}

/** Carries an enrollment over to its edited plan, noting the days that were added behind its place. */
function inEditedPlan(enrollment: Enrollment, before: Plan, after: Plan): Enrollment {
  const moved = keptInside(after, enrollment);
  const skippedDays = after.days
    .slice(0, indexOfDay(after, positionOf(moved)))
    .filter((day) => indexOfDay(before, day) < 0 || isSkipped(enrollment, day))
    .map(({ week, day }) => ({ week, day }));
  return skippedDays.length > 0 || moved.skippedDays ? { ...moved, skippedDays } : moved;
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
    enrollments: book.enrollments.map((enrollment) =>
      enrollment.planId === plan.id ? afterPlanEdit(inEditedPlan(enrollment, stored, plan)) : enrollment,
    ),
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
