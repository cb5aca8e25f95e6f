import { STRICT_FROM } from '@/data/levels';
import { DAY_MS } from '@/lib/calendar';
import type { Answer, OfferKind } from '@/types/coach';
import type { Logbook } from '@/types/logbook';
import type { Enrollment } from '@/types/plan';
import type { Session } from '@/types/workout';
import { isFuture } from '../asOf';
import type { ActivePlan } from '../enrollments';
import { endOf, isShort } from '../scoring';

// What the coach's offers read from the logbook. `workouts` are one enrollment's, in order.

export const answerTo = ({ answers }: Enrollment, offer: OfferKind): Answer | undefined =>
  answers?.find((answer) => answer.offer === offer);

/** Each kind of offer keeps its own latest answer, so that answering one never ends another's pause. */
export function withAnswer(enrollment: Enrollment, answer: Omit<Answer, 'sequence'>): Enrollment {
  const others = enrollment.answers?.filter(({ offer }) => offer !== answer.offer) ?? [];
  return { ...enrollment, answers: [...others, { ...answer, sequence: enrollment.workoutCount }] };
}

/** Editing a custom plan answers its failed workouts, which were at other targets. */
export const afterPlanEdit = (enrollment: Enrollment): Enrollment =>
  enrollment.status === 'active' && enrollment.workoutCount > 0
    ? withAnswer(enrollment, { offer: 'stuck', accepted: false })
    : enrollment;

/** The offers that deal with failed workouts. Any answer to one settles the failures before it. */
const ABOUT_FAILURES: OfferKind[] = ['back', 'lighter', 'stuck'];

/** Tests are no failures here, nor is stopping early with every set on target. */
const isJudged = (session: Session): boolean =>
  !session.isTest && (session.passed || session.sets.some(isShort));

/** The failures since the last pass that call for an offer: two, or one straight after the plan was eased. */
export function failuresToAnswer(workouts: Session[], { answers = [] }: Enrollment): Session[] {
  const judged = workouts.filter(isJudged);
  const run = judged.slice(judged.findLastIndex(({ passed }) => passed) + 1);
  const settling = answers.findLast(
    ({ offer, accepted }) =>
      ABOUT_FAILURES.includes(offer) || (accepted && (offer === 'return' || offer === 'refit')),
  );
  const unsettled = run.filter(({ sequence }) => sequence > (settling?.sequence ?? 0));
  const wasEased = settling?.accepted && (settling.offer === 'back' || settling.offer === 'lighter');
  const isStillFailing = wasEased && unsettled.length < run.length;
  return unsettled.length >= (isStillFailing ? 1 : 2) ? unsettled : [];
}

/**
 * The break that the targets have yet to allow for, in whole days. A workout, a test or an easier return ends it.
 * A lighter day does not, though it keeps one from growing. Starting a plan is not training.
 */
export function daysAway(
  { sessions, tests }: Pick<Logbook, 'sessions' | 'tests'>,
  { enrollment, plan }: ActivePlan,
  now: number,
): number {
  const lastFull = sessions.findLastIndex(({ lighter }) => !lighter);
  const [session, eased] = [sessions[lastFull], answerTo(enrollment, 'return')];
  // A test below 3 reps says nothing of the loads that a ladder had climbed to.
  const hasClimbed = session && plan.fit?.ladder && plan.fit.max < STRICT_FROM;
  const test = tests.findLast(({ reps }) => !hasClimbed || reps >= STRICT_FROM);
  const times = [
    session && endOf(session),
    test && Date.parse(test.takenAt),
    eased?.accepted && eased.at && !isFuture(eased.at, now) ? Date.parse(eased.at) : undefined,
  ].filter((time) => time !== undefined);
  if (times.length === 0) return 0;
  const since = Math.max(...times);
  const visits = [
    ...sessions
      .slice(lastFull + 1)
      .map(endOf)
      .filter((end) => end > since),
    now,
  ];
  return Math.floor(Math.max(...visits.map((time, index) => time - (visits[index - 1] ?? since))) / DAY_MS);
}
