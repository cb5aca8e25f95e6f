import type { Answer, OfferKind } from '@/types/coach';
import type { Enrollment } from '@/types/plan';
import type { Session } from '@/types/workout';
import { isShort } from '../scoring';

// The answers that an enrollment keeps, so that no offer comes again too soon.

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
