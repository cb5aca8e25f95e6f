import { levels, STRICT_FROM } from '@/data/levels';
import { DAY_MS, dayNumber } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import { countOf } from '@/lib/text';
import type { OfferKind } from '@/types/coach';
import type { Logbook } from '@/types/logbook';
import type { Adjustment, Fit, Plan } from '@/types/plan';
import type { Session } from '@/types/workout';
import { asOf } from '../asOf';
import { activePlanOf, workoutsOf, type ActivePlan } from '../enrollments';
import { reviewLadder } from '../ladder/adjust';
import { latestMax } from '../maxes';
import { bestStrictSet, endOf, isShort } from '../scoring';
import { isQuickToTire } from './belief';
import { estimateOf, type Estimate } from './estimate';
import { answerTo, failuresToAnswer } from './pastAnswers';
import type { Moment } from './moment';
import { isReadyForFinal } from './progress';
import { fitOf, hasSameDays, refitted } from './refitting';
import { timelineOf } from './timeline';

// When the targets follow the estimate, and how far.

const WEEK = { workouts: 3, days: 7 };
/** Workouts for which the coach respects a "no", and does not undo an easing. */
const PAUSE = 6;
/** A smaller change is noise, and would be reversed a week later. */
const WORTH_CHANGING = { reps: 0.6, share: 0.04 };
/** Someone who meets every target but holds back on the last set is never fitted to less than this share of their test. */
const LOWEST_SHARE_OF_TEST = 0.85;
/** A plan whose max is off by this share is too hard to pass, or too easy to help. */
const FAR_OFF = 0.2;
const LADDER_HISTORY = 36;
/** A workout added for an earlier date is judged with the records that came up to this long after it. */
const LOOK_AHEAD_MS = 30 * DAY_MS;

interface Change {
  fit: Fit;
  reason: string;
  isRaise: boolean;
}

/** The plan with its coming days adjusted. Its last adjustment says why. */
export interface DueAdjustment {
  plan: Plan;
  adjustment: Adjustment;
  /** It waits for a tap: the trainee has asked for that, or the week since the last one is not up. */
  isOffer: boolean;
}

export const lastAdjustment = (plan: Plan): Adjustment | undefined => plan.adjustments?.at(-1);

/** The one before the last is kept so that the week can be counted from it after an Undo. */
export const withAdjustment = (plan: Plan, adjustment: Adjustment): Plan => ({
  ...plan,
  adjustments: [...(plan.adjustments ?? []).slice(-1), adjustment],
});

export const withLastAdjustment = (plan: Plan, change: Partial<Adjustment>): Plan => ({
  ...plan,
  adjustments: plan.adjustments?.map((old) => (old === lastAdjustment(plan) ? { ...old, ...change } : old)),
});

function isWeekUp(plan: Plan, { sequence, localDate }: Session): boolean {
  const last = lastAdjustment(plan);
  if (!last) return true;
  const days = Math.abs(dayNumber(localDate) - dayNumber(last.localDate));
  return sequence - last.sequence >= WEEK.workouts && days >= WEEK.days;
}

/** The check-in says more than any other day, so the week's one adjustment is saved for it, unless it is large. */
function waitsForCheckIn({ plan, dayIndex }: ActivePlan, { max }: Fit, { reps }: Estimate): boolean {
  const isNear = plan.days.slice(dayIndex, dayIndex + WEEK.workouts - 1).some(({ isCheckIn }) => isCheckIn);
  return isNear && Math.abs(reps - max) <= max * FAR_OFF;
}

/** Worth asking about before the week is up: targets far too hard, or a beginner's set above their max. */
function cannotWait({ max }: Fit, { reps }: Estimate, latest: Session): boolean {
  const isOutdone = max <= levels.beginner.band.max && Math.min(reps, bestStrictSet(latest.sets)) > max;
  return isOutdone || max - reps > max * FAR_OFF;
}

function isPaused({ plan, enrollment }: ActivePlan, isRaise: boolean): boolean {
  const isWithin = (workouts: number, since?: { sequence: number }): boolean =>
    since !== undefined && enrollment.workoutCount - since.sequence < workouts;
  const wasAnswered = (offer: OfferKind, accepted: boolean, workouts: number): boolean => {
    const answer = answerTo(enrollment, offer);
    return answer?.accepted === accepted && isWithin(workouts, answer);
  };
  const last = lastAdjustment(plan);
  if (last?.wasRefused && last.isRaise === isRaise && isWithin(PAUSE, last)) return true;
  if (wasAnswered('refit', false, PAUSE)) return true;
  const wasEased =
    wasAnswered('back', true, PAUSE) ||
    wasAnswered('lighter', true, PAUSE) ||
    wasAnswered('return', true, WEEK.workouts);
  return isRaise && wasEased;
}

/** A level chosen outside the trainee's band holds, unless it proves too hard. */
function withinChosenLevel(max: number, { level }: Plan, fit: Fit, hasFailed: boolean): number {
  if (!fit.isLevelChosen || level === 'custom') return max;
  const { band } = levels[level];
  return clamp(max, { min: hasFailed ? 0 : band.min, max: band.max });
}

function reasonFor(max: number, fit: Fit, best: number, isFirst: boolean): string {
  if (max > fit.max && best === max)
    return `You did ${countOf(best, 'pull-up')} in one set, and the plan was made for a max of ${fit.max}.`;
  const source = isFirst ? 'This workout points' : 'Your recent sets point';
  return `${source} to a max of about ${max}, and the plan was made for ${fit.max}.`;
}

function maxToFollow(plan: Plan, fit: Fit, estimate: Estimate, workouts: Session[], best: number): number {
  const isOutdone = best > fit.max && estimate.reps > fit.max;
  const gap = Math.abs(estimate.max - fit.max);
  if (!isOutdone && gap < Math.max(WORTH_CHANGING.reps, fit.max * WORTH_CHANGING.share)) return fit.max;

  const hasFailed = workouts.some(({ sets }) => sets.some(isShort));
  const floor = hasFailed ? 0 : Math.min(fit.max, Math.round(fit.tested * LOWEST_SHARE_OF_TEST));
  // Only repeated failures, through an offer, lead down to the ladder.
  const max = withinChosenLevel(Math.max(STRICT_FROM, floor, estimate.reps), plan, fit, hasFailed);
  return workouts.at(-1)?.passed ? max : Math.min(max, fit.max);
}

function strictChange(
  plan: Plan,
  fit: Fit,
  moment: Moment,
  workouts: Session[],
  since: Session[],
): Change | null {
  const best = bestStrictSet(since.flatMap(({ sets }) => sets));
  const max = maxToFollow(plan, fit, estimateOf(moment), workouts, best);
  const tiresQuickly =
    moment.backing.sets > 0 ? isQuickToTire(moment.belief, fit.tiresQuickly) : fit.tiresQuickly;
  const next = { ...fit, max, tiresQuickly: tiresQuickly || undefined };
  if (max !== fit.max)
    return { fit: next, isRaise: max > fit.max, reason: reasonFor(max, fit, best, workouts.length === 1) };
  if (!tiresQuickly || fit.tiresQuickly) return null;
  return {
    fit: next,
    isRaise: false,
    reason:
      'Your sets fall off quickly, so more of the work now comes early, and the later sets are shorter.',
  };
}

/** Between the weekly reviews, a ladder answers at once to a strict set above its max, or to one that was too hard. */
function ladderChange(
  book: Logbook,
  fit: Fit,
  since: Session[],
  latest: Session,
  isDue: boolean,
): Change | null {
  const hasStruggled = latest.sets.some((set) => isShort(set) || set.swappedFrom);
  const isUrgent = hasStruggled || bestStrictSet(latest.sets) > fit.max;
  if (!isDue && !isUrgent) return null;
  const change = reviewLadder(fit, isDue ? since : [latest], book.sessions.slice(-LADDER_HISTORY));
  return change && { ...change, isRaise: change.fit.max > fit.max || !hasStruggled };
}

/** What the active plan's latest workout calls for, if anything. */
export function dueAdjustment(book: Logbook): DueAdjustment | null {
  const active = activePlanOf(book);
  const fit = active && fitOf(active.plan, book);
  if (!active || !fit || active.day.isTest) return null;
  const { plan, enrollment, day, dayIndex } = active;
  if (plan.level === 'custom') return null;
  const workouts = workoutsOf(book.sessions, enrollment);
  const latest = workouts.at(-1);
  const settledUpTo = Math.max(
    lastAdjustment(plan)?.sequence ?? 0,
    ...(enrollment.answers ?? []).map(({ accepted, sequence }) => (accepted ? sequence : 0)),
  );
  const since = workouts.filter(({ sequence }) => sequence > settledUpTo);
  // Repeated failures get an offer, which lightens the targets itself.
  if (!latest || since.length === 0 || failuresToAnswer(workouts, enrollment).length > 0) return null;

  const times = [...workouts.map(endOf), ...book.tests.map(({ takenAt }) => Date.parse(takenAt))];
  const now = Math.max(...times.filter((time) => time <= endOf(latest) + LOOK_AHEAD_MS));
  const isDue = isWeekUp(plan, latest);
  const isOnLadder = fit.max < STRICT_FROM;
  const isEarly = !isDue && !isOnLadder;
  const timeline = timelineOf(book, now);
  const moment = timeline.at(-1);
  if (!moment || isReadyForFinal(active, timeline)) return null;
  const estimate = estimateOf(moment);
  if (isEarly && !cannotWait(fit, estimate, latest)) return null;
  if (!isOnLadder && latest.passed && waitsForCheckIn(active, fit, estimate)) return null;
  const change = isOnLadder
    ? ladderChange(book, fit, since, latest, isDue)
    : strictChange(plan, fit, moment, workouts, since);
  // A raise now would reach only the taper, and make it heavier.
  if (!isOnLadder && change?.isRaise && day.focus === 'taper') return null;
  const isBreakthrough = isOnLadder && change !== null && change.fit.max > fit.max;
  if (!change || (!isBreakthrough && isPaused(active, change.isRaise))) return null;

  const nextFit = { ...change.fit, tested: latestMax(asOf(book, now)) };
  const next = refitted(plan, nextFit, day);
  if (hasSameDays(next, plan)) return null;

  const adjustment: Adjustment = {
    workoutId: latest.id,
    sequence: latest.sequence,
    localDate: latest.localDate,
    reason: change.reason,
    isRaise: change.isRaise,
    fit: next.fit ?? nextFit,
    before: { level: plan.level, fit, days: plan.days.slice(dayIndex) },
  };
  const isOffer = isEarly || !!book.profile?.asksBeforeAdjusting;
  return { plan: withAdjustment(next, adjustment), adjustment, isOffer };
}
