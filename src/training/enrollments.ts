import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Plan, PlanDay } from '@/types/plan';
import type { Session } from '@/types/workout';
import { toInstant } from '@/lib/calendar';
import { isFuture } from './asOf';
import { indexOfDay, samePosition, type Position } from './planDay';
import { replaceById, sortByStart } from '@/lib/records';
import { testResultOf } from './scoring';

/** An enrollment with its plan and the day that is next. */
export interface ActivePlan {
  enrollment: Enrollment;
  plan: Plan;
  day: PlanDay;
  dayIndex: number;
}

/** In the order that they were begun. */
export const sortEnrollments = (enrollments: readonly Enrollment[]): Enrollment[] =>
  sortByStart(enrollments).sort((a, b) => (a.sequence ?? 0) - (b.sequence ?? 0));

export const positionOf = ({ currentWeek, currentDay }: Enrollment): Position => ({
  week: currentWeek,
  day: currentDay,
});

export const movedTo = (enrollment: Enrollment, { week, day }: Position): Enrollment => ({
  ...enrollment,
  currentWeek: week,
  currentDay: day,
});

export const completed = (enrollment: Enrollment, completedAt: string): Enrollment => ({
  ...enrollment,
  status: 'completed',
  completedAt,
});

export const activeEnrollmentIn = (enrollments: readonly Enrollment[]): Enrollment | undefined =>
  enrollments.findLast(({ status }) => status === 'active');

export function activePlanOf({
  enrollments,
  plans,
}: Pick<Logbook, 'enrollments' | 'plans'>): ActivePlan | null {
  const enrollment = activeEnrollmentIn(enrollments);
  const plan = enrollment && plans.find(({ id }) => id === enrollment.planId);
  if (!enrollment || !plan) return null;
  const dayIndex = indexOfDay(plan, positionOf(enrollment));
  const day = plan.days[dayIndex];
  return day ? { enrollment, plan, day, dayIndex } : null;
}

export const isSkipped = ({ skippedDays = [] }: Enrollment, day: Position): boolean =>
  skippedDays.some((skipped) => samePosition(skipped, day));

/** The places in the plan of the days behind the trainee that were never trained. */
export const skippedIndexes = ({ enrollment, plan, dayIndex }: ActivePlan): number[] =>
  plan.days.slice(0, dayIndex).flatMap((day, index) => (isSkipped(enrollment, day) ? index : []));

export const daysDone = (active: ActivePlan): number => active.dayIndex - skippedIndexes(active).length;

/** Every enrollment in a built-in plan, oldest first. */
export function builtInEnrollments({
  enrollments,
  plans,
}: Pick<Logbook, 'enrollments' | 'plans'>): Pick<ActivePlan, 'enrollment' | 'plan'>[] {
  const plansById = new Map(plans.map((plan) => [plan.id, plan]));
  return enrollments.flatMap((enrollment) => {
    const plan = plansById.get(enrollment.planId);
    return plan?.builtIn ? { enrollment, plan } : [];
  });
}

/** The latest enrollment in a built-in plan that has a workout. */
export const lastTrainedRound = (
  book: Pick<Logbook, 'enrollments' | 'plans'>,
): Pick<ActivePlan, 'enrollment' | 'plan'> | undefined =>
  builtInEnrollments(book).findLast(({ enrollment }) => enrollment.workoutCount > 0);

/** The workouts that counted toward an enrollment, in the order that they were filed. */
export const workoutsOf = (sessions: readonly Session[], enrollment: Enrollment): Session[] =>
  sessions
    .filter((session) => session.enrollmentId === enrollment.id && session.sequence > 0)
    .sort((a, b) => a.sequence - b.sequence);

/** When a round began. A start that lies after its latest workout was stored under a wrong clock. */
export function startOfRound(enrollment: Enrollment, sessions: readonly Session[]): string {
  const { startedAt } = enrollment;
  const workouts = workoutsOf(sessions, enrollment).filter(({ addedLater }) => !addedLater);
  const [first, last] = [sortByStart(workouts)[0], workouts.at(-1)];
  return first && last && isFuture(startedAt, Date.parse(last.startedAt)) ? first.startedAt : startedAt;
}

export const abandonActive = (enrollments: readonly Enrollment[]): Enrollment[] =>
  enrollments.map((old) => (old.status === 'active' ? { ...old, status: 'abandoned' } : old));

/** The active plan's latest final test. From then on the plan can be finished, whatever the result. */
export function finalTestOf({
  enrollments,
  sessions,
}: Pick<Logbook, 'enrollments' | 'sessions'>): Session | undefined {
  const enrollment = activeEnrollmentIn(enrollments);
  return enrollment && workoutsOf(sessions, enrollment).findLast((session) => testResultOf(session) !== null);
}

/** The workout is the last of a plan that is now complete. */
export const completedItsPlan = ({ enrollments }: Pick<Logbook, 'enrollments'>, session: Session): boolean =>
  enrollments.some(
    ({ id, status, workoutCount }) =>
      id === session.enrollmentId && status === 'completed' && workoutCount === session.sequence,
  );

/** "Finish plan", after a final test that did not complete it. */
export function finishPlan(book: Logbook, now: number): LogbookChange {
  const enrollment = activeEnrollmentIn(book.enrollments);
  if (!enrollment || !finalTestOf(book)) return {};
  return { enrollments: replaceById(book.enrollments, completed(enrollment, toInstant(now))) };
}

/** "Repeat test": the test day stays next, and Home goes back to offering Start. */
export function chooseRepeat(book: Logbook): LogbookChange {
  const test = finalTestOf(book);
  return test ? { sessions: replaceById(book.sessions, { ...test, repeatChosen: true }) } : {};
}

/**
 * Starts a plan from its first day, storing it if it is new. The old enrollment keeps its history, and is
 * completed if its final test was taken.
 */
export function enroll(
  book: Logbook,
  { id, plan, now }: { id: string; plan: Plan; now: number },
): LogbookChange {
  const enrollment: Enrollment = {
    id,
    planId: plan.id,
    startedAt: toInstant(now),
    sequence: (book.enrollments.at(-1)?.sequence ?? 0) + 1,
    currentWeek: 1,
    currentDay: 1,
    status: 'active',
    completedAt: null,
    workoutCount: 0,
  };
  const isStored = book.plans.some((stored) => stored.id === plan.id);
  const { enrollments = book.enrollments } = finishPlan(book, now);
  return {
    plans: isStored ? book.plans : [...book.plans, plan],
    enrollments: [...abandonActive(enrollments), enrollment],
    reopenPoint: null,
  };
}
