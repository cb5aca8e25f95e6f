import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import { roughSpanText } from '@/lib/text';
import type { OfferKind } from '@/types/coach';
import type { Logbook } from '@/types/logbook';
import type { Fit, Plan, PlanDay } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import { asOf } from '../asOf';
import { activePlanOf, finalTestOf, workoutsOf, type ActivePlan } from '../enrollments';
import { countedTest, levelFor } from '../maxes';
import { indexOfDay, isSameWork, type Position } from '../planDay';
import { dueAdjustment } from './adjustments';
import { lossAfter } from './breaks';
import { daysAway } from './daysAway';
import { lighterFit, returnFit } from './easing';
import { estimateOf, type Estimate } from './estimate';
import { answerTo, failuresToAnswer } from './pastAnswers';
import { waitedUntil, type Moment } from './moment';
import { doubtIn, isReadyForFinal } from './progress';
import { fitOf, hasSameDays, refitted, refittedTo } from './refitting';
import { timelineOf } from './timeline';
import { doubtText } from './wording';

const AWAY_DAYS = 14;
const SMALL_LOSS = 0.04;

/** The plan and its next day, as they would be after accepting. */
export interface Proposal {
  plan: Plan;
  day: PlanDay;
}

export interface Offer {
  kind: OfferKind;
  /** One sentence. */
  reason: string;
  /** Null for an offer that changes no target: a question, or a pointer to a test or the plan's editor. */
  proposal: Proposal | null;
}

/** All that an offer is decided from. */
interface Situation extends ActivePlan {
  book: Logbook;
  now: number;
  /** Null for a custom plan, whose targets are the trainee's own. */
  fit: Fit | null;
  test: MaxTest | undefined;
  timeline: Moment[];
  estimate: Estimate;
}

/** Null if nothing from the next day on would differ from now. */
function proposalOf(now: ActivePlan, plan: Plan, position: Position = now.day): Proposal | null {
  const day = plan.days[indexOfDay(plan, position)];
  return day && !(isSameWork(day, now.day) && hasSameDays(plan, now.plan)) ? { plan, day } : null;
}

const proposalFrom = (now: ActivePlan, fit: Fit | null, from: Position): Proposal | null =>
  proposalOf(now, fit ? refitted(now.plan, fit, from) : now.plan, from);

function afterBreak(situation: Situation): Offer | null {
  const { book, enrollment, now, fit, day, estimate } = situation;
  const answer = answerTo(enrollment, 'return');
  const isDeclined = answer?.accepted === false && answer.sequence === enrollment.workoutCount;
  const days = daysAway(book, situation, now);
  if (days < AWAY_DAYS || isDeclined || finalTestOf(book)) return null;
  const isShortBreak = lossAfter(days) < SMALL_LOSS;
  const week = fit || isShortBreak ? day.week : Math.max(1, day.week - 1);
  // A round that was started after the break is fitted to an estimate that allows for it.
  const isEased = fit && enrollment.workoutCount === 0 && fit.max >= STRICT_FROM && fit.max <= estimate.reps;
  const proposal = isEased ? null : proposalFrom(situation, fit && returnFit(fit, days), { week, day: 1 });
  const effect = isShortBreak ? 'which costs most people very little' : 'and strength slips in that time';
  return { kind: 'return', reason: `You have been away for ${roughSpanText(days)}, ${effect}.`, proposal };
}

/** This round's own final test is questioned where the next round is proposed. */
function afterOddTest({ timeline, enrollment }: Situation): Offer | null {
  const doubt = timeline.at(-1)?.workout?.enrollmentId === enrollment.id ? null : doubtIn(timeline);
  return doubt && { kind: 'doubt', reason: doubtText(doubt), proposal: null };
}

function afterNewMax(situation: Situation): Offer | null {
  const { plan, day, fit, test, estimate, timeline } = situation;
  if (!fit || !test || test.reps === fit.tested || day.isTest) return null;
  if (timeline.some((moment) => moment.isTestInDoubt && moment.test?.id === test.id)) return null;
  const max = estimate.reps;
  const next = refittedTo(plan, fit, { max, tested: test.reps, level: levelFor(max), from: day });
  const proposal = proposalOf(situation, next);
  const level = next.level === plan.level ? '' : `, which suits the ${next.name} plan`;
  const reason = `Your plan was made for a max of ${fit.max}, and your test puts you at ${max}${level}.`;
  return proposal && { kind: 'refit', reason, proposal };
}

function afterFailures(situation: Situation): Offer | null {
  const { book, enrollment, fit, day, estimate } = situation;
  const failures = failuresToAnswer(workoutsOf(book.sessions, enrollment), enrollment);
  const failure = failures.at(-1);
  if (!failure || day.isTest || (failures.length === 1 && !fit)) return null;

  const goesBack = failures.length > 1 && day.week > 1;
  const from = goesBack ? { week: day.week - 1, day: 1 } : day;
  const proposal = proposalFrom(
    situation,
    fit && lighterFit(fit, { failure, failedDay: day, from, estimated: estimate.reps }),
    from,
  );
  const cause =
    failures.length === 1
      ? 'A set fell short again after easing off'
      : `${failures.length === 2 ? 'Two' : failures.length} workouts in a row had a set fall short`;
  if (goesBack) {
    const way = fit ? 'a week back at lighter targets' : 'a week back';
    return { kind: 'back', reason: `${cause}, and ${way} lets you build up to this one.`, proposal };
  }
  if (proposal)
    return { kind: 'lighter', reason: `${cause}, so the targets are too high for now.`, proposal };
  const way = fit ? 'let your legs take as much weight as you need' : 'try lower targets or longer rests';
  return { kind: 'stuck', reason: `${cause}, so ${way}.`, proposal: null };
}

function afterReachingGoal(situation: Situation): Offer | null {
  const { plan, timeline, estimate } = situation;
  const final = plan.days.at(-1);
  if (!final || estimate.reps < GOAL_REPS || !isReadyForFinal(situation, timeline)) return null;
  const best = Math.max(0, ...(timeline.at(-1)?.recentBests ?? []));
  const reason =
    best >= GOAL_REPS
      ? `You have done ${best} in a row in training, so you can skip the days that are left and confirm it in the final test.`
      : `Your estimated max is ${estimate.reps}, so you can skip the days that are left and go for ${GOAL_REPS} in your next workout.`;
  return { kind: 'final', reason, proposal: { plan, day: final } };
}

function afterDueAdjustment({ book, dayIndex }: Situation): Offer | null {
  const due = dueAdjustment(book);
  const day = due?.plan.days[dayIndex];
  if (!due?.isOffer || !day) return null;
  const { isRaise, reason } = due.adjustment;
  return { kind: isRaise ? 'raise' : 'lower', reason, proposal: { plan: due.plan, day } };
}

function afterGuess({ test, fit, timeline }: Situation): Offer | null {
  if (!fit || !test?.estimated || test.promptDeclined || !timeline.at(-1)?.soleTest) return null;
  const reason = `Your max of ${test.reps} is an estimate, so test it when you are next at a bar.`;
  return { kind: 'test', reason, proposal: null };
}

/** The one thing that the coach has to ask now. It needs the whole history, and keeps quiet during a workout. */
export function currentOffer(wholeBook: Logbook, now: number): Offer | null {
  const book = asOf(wholeBook, now);
  const active = activePlanOf(book);
  const timeline = timelineOf(book, now);
  const latest = timeline.at(-1);
  if (!active || !latest || book.liveWorkout) return null;
  const situation: Situation = {
    ...active,
    book,
    now,
    fit: fitOf(active.plan, book),
    test: countedTest(book),
    timeline,
    estimate: estimateOf(waitedUntil(latest, now)),
  };
  return (
    afterBreak(situation) ??
    afterOddTest(situation) ??
    afterNewMax(situation) ??
    afterFailures(situation) ??
    afterReachingGoal(situation) ??
    afterDueAdjustment(situation) ??
    afterGuess(situation)
  );
}
