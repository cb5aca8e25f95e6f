import { replaceById } from '@/lib/records';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Adjustment, Plan } from '@/types/plan';
import { activePlanOf, type ActivePlan } from '../enrollments';
import { dueAdjustment, lastAdjustment, withAdjustment, withLastAdjustment } from './adjustments';
import { atLevel } from './refitting';

// Applying the coach's adjustments, and taking them back.

/** The latest adjustment, while no workout and no other change of targets has followed it. */
export function freshAdjustment({ plan, enrollment }: ActivePlan): Adjustment | null {
  const last = lastAdjustment(plan);
  if (last?.sequence !== enrollment.workoutCount) return null;
  const isReplaced = enrollment.answers?.some(
    ({ accepted, sequence }) => accepted && sequence >= last.sequence,
  );
  const isRefitted = !last.wasRefused && JSON.stringify(plan.fit) !== JSON.stringify(last.fit);
  return isReplaced || isRefitted ? null : last;
}

/** The plan as it was before its last adjustment. */
function takenBack(plan: Plan, { before: { days, fit, level }, wasRefused }: Adjustment): Plan {
  const kept = plan.adjustments?.slice(0, -1) ?? [];
  const adjustments = kept.length > 0 ? kept : undefined;
  if (wasRefused) return { ...plan, adjustments };
  return {
    ...atLevel(plan, level),
    fit,
    days: [...plan.days.slice(0, plan.days.length - days.length), ...days],
    adjustments,
  };
}

/** An adjustment goes when the workout that led to it is undone, deleted or corrected. */
function withoutStaleAdjustment(before: Logbook, after: Logbook): Logbook {
  const active = activePlanOf(before);
  const adjustment = active && freshAdjustment(active);
  if (!active || !adjustment) return after;
  const setsIn = ({ sessions }: Logbook): unknown =>
    sessions.findLast(({ id }) => id === adjustment.workoutId)?.sets;
  if (setsIn(before) === setsIn(after)) return after;
  // Correcting a set is no reason to bring back targets that the trainee turned down.
  if (adjustment.wasRefused && setsIn(after)) return after;
  return { ...after, plans: replaceById(after.plans, takenBack(active.plan, adjustment)) };
}

/**
 * Wraps a change to the workouts, so that the targets follow it. `workoutId` names the workout that was filed,
 * corrected or brought back: only the plan's latest leads to an adjustment.
 */
export function coached(book: Logbook, change: LogbookChange, workoutId?: string): LogbookChange {
  const after = withoutStaleAdjustment(book, { ...book, ...change });
  const due = workoutId === undefined ? null : dueAdjustment(after);
  if (!due || due.isOffer || due.adjustment.workoutId !== workoutId)
    return after.plans === book.plans ? change : { ...change, plans: after.plans };
  // A workout that ends on the phone goes on to Summary, which shows the change.
  const plan =
    book.liveWorkout?.id === workoutId ? withLastAdjustment(due.plan, { wasSeen: true }) : due.plan;
  return { ...change, plans: replaceById(after.plans, plan) };
}

export function markAdjustmentSeen(book: Logbook): LogbookChange {
  const plan = activePlanOf(book)?.plan;
  return plan?.adjustments
    ? { plans: replaceById(book.plans, withLastAdjustment(plan, { wasSeen: true })) }
    : {};
}

/** "Keep the old targets". The refusal is stored, so that the coach leaves it alone for a while. */
export function keepOldTargets(book: Logbook): LogbookChange {
  const active = activePlanOf(book);
  const adjustment = active && freshAdjustment(active);
  if (!active || !adjustment || adjustment.wasRefused || book.liveWorkout) return {};
  const plan = withAdjustment(takenBack(active.plan, adjustment), { ...adjustment, wasRefused: true });
  return { plans: replaceById(book.plans, plan) };
}

/** The switch on Plans. While it is off, each adjustment is offered instead. */
export const setAutomaticAdjusting = ({ profile }: Logbook, isOn: boolean): LogbookChange =>
  profile ? { profile: { ...profile, asksBeforeAdjusting: !isOn } } : {};
