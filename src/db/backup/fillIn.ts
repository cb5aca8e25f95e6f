import { toLocalDate } from '@/lib/calendar';
import { toTenth } from '@/lib/numbers';
import { samePosition } from '@/training/planDay';
import { sortByStart } from '@/lib/records';
import { activePlanOf, sortEnrollments } from '@/training/enrollments';
import { caloriesFor, endOf, scored } from '@/training/scoring';
import type { PortableData } from '@/types/backup';
import type { Enrollment, Plan } from '@/types/plan';
import { weightKgSchema } from '@/types/profile';
import type { LiveWorkout, Session } from '@/types/workout';
import { layout } from '../layout';
import type { FileData, FileSession } from './parseParts';

// Works out what a file with only the basic fields leaves unsaid. A full record passes through as it is.

const REFERENCE_KG = 70;

function withIds(enrollments: FileData['enrollments']): Enrollment[] {
  const taken = new Set(enrollments.map(({ id }) => id));
  let count = 0;
  const freshId = (): string => {
    while (taken.has(`enrollment-${++count}`));
    return `enrollment-${count}`;
  };
  return sortEnrollments(
    enrollments.map((enrollment) => ({ ...enrollment, id: enrollment.id ?? freshId() })),
  );
}

/** The weight that gives the workout's own calories, so that a later edit keeps them in scale. */
function weightBehind({ totalReps, kcal }: FileSession, presentKg: number): number {
  if (caloriesFor(totalReps, presentKg) === kcal) return presentKg;
  return weightKgSchema.safeParse(toTenth((kcal * REFERENCE_KG) / totalReps)).data ?? presentKg;
}

/** A time with an offset tells its own local date. One in UTC is read in this device's zone. */
const dateOf = (instant: string): string =>
  instant.endsWith('Z') ? toLocalDate(Date.parse(instant)) : instant.slice(0, 10);

function marksFromPlan(
  session: FileSession,
  plan: Plan | undefined,
): Pick<Session, 'planName' | 'lowerSec' | 'isTest' | 'isCheckIn' | 'endedEarly'> {
  const day = plan?.days.find((planned) => samePosition(planned, session));
  return {
    planName: plan?.name,
    ...(day?.lowerSec && { lowerSec: day.lowerSec }),
    ...(day?.isTest && { isTest: true }),
    ...(day?.isCheckIn && { isCheckIn: true }),
    ...(day && !session.passed && session.sets.length < day.sets.length && { endedEarly: true }),
  };
}

/** Finds the latest enrollment in a session's plan that had started. Ask it in order of time. */
function enrollmentFinder(enrollments: Enrollment[]): (session: FileSession) => string | null {
  const waiting = sortByStart(enrollments).reverse();
  const latestByPlan = new Map<string, string>();
  return ({ planId, startedAt }) => {
    const time = Date.parse(startedAt);
    for (let next; (next = waiting.at(-1)) && Date.parse(next.startedAt) <= time; waiting.pop()) {
      latestByPlan.set(next.planId, next.id);
    }
    return latestByPlan.get(planId) ?? null;
  };
}

function filledSessions(file: FileData, enrollments: Enrollment[]): Session[] {
  const plans = new Map(file.plans.map((plan) => [plan.id, plan]));
  const enrollmentOf = enrollmentFinder(enrollments);
  const lastSequence = new Map<string | null, number>();

  return sortByStart(file.sessions.filter(({ state }) => state !== 'discarded')).map((session) => {
    const { enrollmentId = enrollmentOf(session) } = session;
    const counts = enrollmentId !== null && session.state === 'done';
    const { sequence = counts ? (lastSequence.get(enrollmentId) ?? 0) + 1 : 0 } = session;
    lastSequence.set(enrollmentId, Math.max(sequence, lastSequence.get(enrollmentId) ?? 0));
    return {
      ...(session.sequence === undefined && marksFromPlan(session, plans.get(session.planId))),
      ...session,
      enrollmentId,
      sequence,
      localDate: session.localDate ?? dateOf(session.startedAt),
      weightKg: session.weightKg ?? weightBehind(session, file.profile?.weightKg ?? REFERENCE_KG),
      sets: [...session.sets].sort((a, b) => a.index - b.index).map((set, index) => ({ ...set, index })),
    };
  });
}

function withWorkoutCounts(enrollments: Enrollment[], sessions: Session[]): Enrollment[] {
  const lastSequence = new Map<string | null, number>(
    enrollments.map(({ id, workoutCount: count }) => [id, count]),
  );
  for (const { enrollmentId, sequence } of sessions) {
    lastSequence.set(enrollmentId, Math.max(sequence, lastSequence.get(enrollmentId) ?? 0));
  }
  return enrollments.map((enrollment) => ({
    ...enrollment,
    workoutCount: lastSequence.get(enrollment.id) ?? 0,
  }));
}

/** The latest unfinished session carries on, if it is for the day that is next. */
function resumable(data: PortableData): LiveWorkout | null {
  const active = activePlanOf(data);
  const session = data.sessions.findLast(({ state }) => state === 'inProgress');
  if (!active || session?.enrollmentId !== active.enrollment.id) return null;
  if (!samePosition(active.day, session) || session.sets.length >= active.day.sets.length) return null;
  return {
    id: session.id,
    planId: session.planId,
    planName: session.planName,
    enrollmentId: active.enrollment.id,
    day: active.day,
    startedAt: Date.parse(session.startedAt),
    localDate: session.localDate,
    weightKg: data.profile?.weightKg ?? session.weightKg,
    sets: session.sets.map((set) => ({ ...set, loggedAt: endOf(session) })),
    rest: null,
  };
}

/** Any other unfinished session keeps its logged sets, as a workout that ended early. */
function withoutUnfinished(data: PortableData): PortableData {
  const liveWorkout = data.liveWorkout ?? resumable(data);
  const sessions = data.sessions.flatMap((session) => {
    if (session.state === 'done') return session;
    if (session.id === liveWorkout?.id || session.sets.length === 0) return [];
    return scored({ ...session, state: 'done', endedEarly: true });
  });
  return { ...data, sessions, liveWorkout };
}

const inTrainingOrder = (plan: Plan): Plan => ({
  ...plan,
  days: [...plan.days].sort((a, b) => a.week - b.week || a.day - b.day),
});

export function fillIn(file: FileData): PortableData {
  const enrollments = withIds(file.enrollments);
  const sessions = filledSessions(file, enrollments);
  return withoutUnfinished({
    ...file,
    tests: layout.tests.order?.(file.tests) ?? file.tests,
    tracks: layout.tracks.order?.(file.tracks) ?? file.tracks,
    plans: file.plans.map(inTrainingOrder),
    enrollments: withWorkoutCounts(enrollments, sessions),
    sessions,
  });
}
