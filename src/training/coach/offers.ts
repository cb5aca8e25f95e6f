import type { Logbook } from '@/types/logbook';
import type { Fit, OfferKind, Plan, PlanDay } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { refitPlan } from '../fitting/fitPlan';
import { levelFor, testedMaxes } from '../maxes';
import { indexOfDay, isSameWork, type Position } from '../planDay';
import { activePlanOf, workoutsOf, type ActivePlan } from '../enrollments';
import { countOf } from '../wording';
import { harderFit, lighterFit, returnFit } from './adjust';
import {
  daysAway,
  failuresInARow,
  isWellAbove,
  maxEffortOf,
  sinceLastAnswer,
  countedWorkouts,
} from './evidence';
import { fitOf, refittedTo } from './retest';

const AWAY_DAYS = 14;
/** Workouts without an offer of harder targets, after one was declined or the plan was eased. */
const HARDER_PAUSE = 6;

/** The plan and its next day, as they would be after accepting. */
export interface Proposal {
  plan: Plan;
  day: PlanDay;
}

export interface Offer {
  kind: OfferKind;
  /** One sentence. */
  reason: string;
  /** Null for an offer that only points the way: to a test, or to the plan's editor. */
  proposal: Proposal | null;
}

interface Case extends ActivePlan {
  book: Logbook;
  now: number;
  /** Null for a custom plan, whose targets are the trainee's own. */
  fit: Fit | null;
  latestTest: MaxTest | undefined;
  /** The workouts that tell something, and those among them that no answer has settled. */
  workouts: Session[];
  unsettled: Session[];
}

/** Null if the next day would be just what it is now. */
function proposalOf(plan: Plan, position: Position, next: PlanDay): Proposal | null {
  const day = plan.days[indexOfDay(plan, position)];
  return day && !isSameWork(day, next) ? { plan, day } : null;
}

const proposalFor = ({ plan, day }: Case, fit: Fit | null, from: Position = day): Proposal | null =>
  proposalOf(fit ? refitPlan(plan, fit, from) : plan, from, day);

function afterBreak(coaching: Case): Offer | null {
  const { book, enrollment, latestTest, now, fit, day } = coaching;
  const { lastAnswer, workoutCount } = enrollment;
  const isDeclined =
    lastAnswer?.offer === 'return' && !lastAnswer.accepted && lastAnswer.sequence === workoutCount;
  const days = daysAway(book, enrollment, latestTest, now);
  if (days < AWAY_DAYS || isDeclined) return null;
  const proposal = fit
    ? proposalFor(coaching, returnFit(fit, days), { week: day.week, day: 1 })
    : proposalFor(coaching, null, { week: Math.max(1, day.week - 1), day: 1 });
  const reason = `You have been away for ${countOf(days, 'day')}, and strength slips a little in that time.`;
  return { kind: 'return', reason, proposal };
}

function afterNewMax({ plan, day, fit, latestTest }: Case): Offer | null {
  if (!fit || !latestTest || latestTest.reps === fit.tested || day.isTest) return null;
  const { reps } = latestTest;
  const proposal = proposalOf(refittedTo(plan, fit, { reps, level: levelFor(reps), from: day }), day, day);
  const level = proposal?.plan.level === plan.level ? '' : `, which suits the ${proposal?.plan.name} plan`;
  return (
    proposal && { kind: 'refit', reason: `Your max went from ${fit.tested} to ${reps}${level}.`, proposal }
  );
}

function afterFailures(coaching: Case): Offer | null {
  const { enrollment, fit, day, workouts, unsettled } = coaching;
  const inARow = failuresInARow(unsettled);
  const failure = unsettled.at(-1);
  if (!failure || inARow === 0 || day.isTest) return null;

  const eased = enrollment.lastAnswer?.accepted ? enrollment.lastAnswer.offer : null;
  const isFirstSinceBack = eased === 'back' && unsettled.filter(({ passed }) => !passed).length === inARow;
  const isStillFailing = eased === 'lighter' && failuresInARow(workouts) > inARow;
  const needsLighter = fit !== null && (isFirstSinceBack || isStillFailing);
  if (inARow < 2 && !needsLighter) return null;

  const streak = `${inARow === 2 ? 'Two' : inARow} workouts in a row fell short`;
  if (day.week > 1 && !needsLighter) {
    const proposal = proposalFor(coaching, fit, { week: day.week - 1, day: 1 });
    return { kind: 'back', reason: `${streak}, and a week back lets you build up to this one.`, proposal };
  }
  const cause = needsLighter
    ? `A set fell short after ${eased === 'back' ? 'going back' : 'easing off'}`
    : streak;
  const proposal = fit && proposalFor(coaching, lighterFit(fit, failure));
  if (proposal)
    return { kind: 'lighter', reason: `${cause}, so the targets are too high for now.`, proposal };
  const way = fit ? 'let your legs take as much weight as you need' : 'try lower targets or longer rests';
  return { kind: 'stuck', reason: `${cause}, so ${way}.`, proposal: null };
}

function afterEasyDays(coaching: Case): Offer | null {
  const { enrollment, fit, day, unsettled } = coaching;
  const { lastAnswer, workoutCount } = enrollment;
  const lastTwo = unsettled.slice(-2);
  if (!fit || day.isTest || lastTwo.length < 2 || !lastTwo.every(isWellAbove)) return null;
  const pausedBy: OfferKind[] = lastAnswer?.accepted ? ['back', 'lighter'] : ['harder'];
  if (lastAnswer && pausedBy.includes(lastAnswer.offer) && workoutCount - lastAnswer.sequence < HARDER_PAUSE)
    return null;

  const reps = lastTwo.map(maxEffortOf);
  // Assisted reps say nothing about a strict max.
  const strictReps = lastTwo.some(({ sets }) => sets.at(-1)?.movement) ? 0 : Math.min(...reps);
  const proposal = proposalFor(coaching, harderFit(fit, strictReps));
  const reason = `Your last two max-effort sets, ${reps.join(' and ')}, were well above their minimum.`;
  return proposal && { kind: 'harder', reason, proposal };
}

function afterEstimate({ latestTest, fit }: Case): Offer | null {
  if (!fit || !latestTest?.estimated || latestTest.promptDeclined) return null;
  const reason = `Your max of ${latestTest.reps} is an estimate, so test it when you are next at a bar.`;
  return { kind: 'test', reason, proposal: null };
}

/** The one thing that the coach has to say now. It needs the whole history, and keeps quiet during a workout. */
export function currentOffer(book: Logbook, now: number): Offer | null {
  const active = activePlanOf(book);
  if (!active || book.liveWorkout) return null;
  const latestTest = testedMaxes(book).at(-1);
  const workouts = countedWorkouts(workoutsOf(book.sessions, active.enrollment));
  const unsettled = sinceLastAnswer(workouts, active.enrollment);
  const coaching = { ...active, book, now, fit: fitOf(active.plan, book), latestTest, workouts, unsettled };
  return (
    afterBreak(coaching) ??
    afterNewMax(coaching) ??
    afterFailures(coaching) ??
    afterEasyDays(coaching) ??
    afterEstimate(coaching)
  );
}
