import { toInstant } from '@/lib/calendar';
import { replaceById } from '@/lib/records';
import type { OfferKind } from '@/types/coach';
import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Enrollment, Level } from '@/types/plan';
import { asOf } from '../asOf';
import { activePlanOf, movedTo, type ActivePlan } from '../enrollments';
import { latestMax } from '../maxes';
import { lastAdjustment, withAdjustment, withLastAdjustment } from './adjustments';
import { estimateAt } from './estimate';
import { withAnswer } from './pastAnswers';
import { currentOffer, type Proposal } from './offers';
import { doubtIn } from './progress';
import { fitOf, refittedTo } from './refitting';
import { timelineOf } from './timeline';

interface Reply {
  offer: OfferKind;
  accepted: boolean;
  now: number;
}

const answered = (enrollment: Enrollment, { offer, accepted, now }: Reply): Enrollment =>
  withAnswer(enrollment, { offer, accepted, at: toInstant(now) });

/** The active plan as it would be if refitted after a test. Null for a custom plan. */
export function planAfterTest(book: Logbook, level: Level, now: number): Proposal | null {
  const active = activePlanOf(book);
  const fit = active && fitOf(active.plan, book);
  const max = estimateAt(book, now)?.reps;
  if (!active || !fit || max === undefined) return null;
  const tested = latestMax(asOf(book, now));
  const plan = refittedTo(active.plan, fit, { max, tested, level, from: active.day });
  return { plan, day: plan.days[active.dayIndex] ?? active.day };
}

/** Refits the remaining days after a test, at `level`. With no level the targets stay, and the refit is not offered again. */
export function settleNewMax(
  book: Logbook,
  { level, now }: { level: Level | null; now: number },
): LogbookChange {
  const active = activePlanOf(book);
  const fit = active && fitOf(active.plan, book);
  if (!active || !fit) return {};
  const refit = level && planAfterTest(book, level, now);
  const plan = refit ? refit.plan : { ...active.plan, fit: { ...fit, tested: latestMax(asOf(book, now)) } };
  const enrollment = answered(active.enrollment, { offer: 'refit', accepted: refit !== null, now });
  return {
    plans: replaceById(book.plans, plan),
    enrollments: replaceById(book.enrollments, enrollment),
    reopenPoint: null,
  };
}

/** Answers the question about a test that the workouts contradict. Either way the result stays in the logbook. */
export function settleDoubt(
  book: Logbook,
  { isTrusted, now }: { isTrusted: boolean; now: number },
): LogbookChange {
  const id = doubtIn(timelineOf(book, now))?.test.id;
  const test = book.tests.find((stored) => stored.id === id);
  if (test) return { tests: replaceById(book.tests, { ...test, isTrusted }) };
  const final = book.sessions.findLast((stored) => stored.id === id);
  return final ? { sessions: replaceById(book.sessions, { ...final, isTrusted }) } : {};
}

/** An offered adjustment is stored as the automatic one would be, so that the same weeks and pauses apply. */
function answerAdjustment(
  book: Logbook,
  active: ActivePlan,
  { plan }: Proposal,
  accepted: boolean,
): LogbookChange {
  const adjustment = lastAdjustment(plan);
  if (!adjustment) return {};
  const next = accepted
    ? withLastAdjustment(plan, { wasSeen: true })
    : withAdjustment(active.plan, { ...adjustment, wasRefused: true });
  return { plans: replaceById(book.plans, next) };
}

/** Applies only while that offer stands, so a second tap does nothing. */
export function answerOffer(book: Logbook, reply: Reply): LogbookChange {
  const { accepted, now } = reply;
  const active = activePlanOf(book);
  const offer = currentOffer(book, now);
  if (!active || offer?.kind !== reply.offer) return {};
  const { kind, proposal } = offer;

  if (kind === 'test') {
    const guess = asOf(book, now).tests.at(-1);
    return guess ? { tests: replaceById(book.tests, { ...guess, promptDeclined: true }) } : {};
  }
  if (kind === 'doubt') return settleDoubt(book, { isTrusted: accepted, now });
  if (kind === 'refit' && !accepted) return settleNewMax(book, { level: null, now });
  if (proposal && (kind === 'raise' || kind === 'lower'))
    return answerAdjustment(book, active, proposal, accepted);

  const enrollment = answered(active.enrollment, reply);
  if (!accepted || !proposal) return { enrollments: replaceById(book.enrollments, enrollment) };
  const skippedDays = active.plan.days.slice(active.dayIndex, -1).map(({ week, day }) => ({ week, day }));
  const moved = { ...movedTo(enrollment, proposal.day), ...(kind === 'final' && { skippedDays }) };
  return {
    plans: replaceById(book.plans, proposal.plan),
    enrollments: replaceById(book.enrollments, moved),
    reopenPoint: null,
  };
}
