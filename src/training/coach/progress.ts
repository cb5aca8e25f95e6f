import { GOAL_REPS } from '@/data/levels';
import { DAY_MS, WEEK_MS } from '@/lib/calendar';
import type { Enrollment } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import { startOfRound, type ActivePlan } from '../enrollments';
import { betterTestBefore } from '../maxes';
import { estimateOf, type Estimate } from './estimate';
import { answerTo } from './pastAnswers';
import { maxOf, type Moment } from './moment';

// What the timeline says about a round, and about the trend.

/** The estimate that a round began with. */
function estimateAtStart(timeline: Moment[], enrollment: Enrollment): Estimate | null {
  const startedAt = startOfRound(
    enrollment,
    timeline.flatMap(({ workout }) => workout ?? []),
  );
  const start = timeline.findLast(({ at }) => at === null || at <= Date.parse(startedAt));
  return start ? estimateOf(start) : null;
}

/** By this workout the sets have settled what the first one left open. */
const SETTLED_BY = 4;

/**
 * What gains count from, when `first` is the first workout. Putting a wrong test or a mistyped first set right is
 * no gain or loss, so it is the middle one of the estimates before it, after it and a week on.
 */
function baselineMoment(timeline: Moment[], first: Moment): Moment {
  const index = timeline.indexOf(first);
  const settled = timeline.slice(index, index + SETTLED_BY).at(-1) ?? first;
  return [timeline[index - 1] ?? first, first, settled].sort((a, b) => maxOf(a) - maxOf(b))[1] ?? first;
}

/** A round's first workout, and the estimate that its gains count from. */
export function baselineOf(
  timeline: Moment[],
  enrollmentId: string | null,
): { first: Moment; baseline: Estimate } | null {
  const first = timeline.find(
    ({ workout }) => workout?.enrollmentId === enrollmentId && workout.sequence > 0,
  );
  return first ? { first, baseline: estimateOf(baselineMoment(timeline, first)) } : null;
}

/** A few good days are too little to end a round on. */
const SETS_BEFORE_FINAL = 5;

/** Workouts have taken the estimate to 20 in a round that began below it, and no test has shown 20 yet. */
export function isReadyForFinal({ plan, day, enrollment }: ActivePlan, timeline: Moment[]): boolean {
  const latest = timeline.at(-1);
  if (!latest || !plan.days.at(-1)?.isTest || day.isTest || answerTo(enrollment, 'final')) return false;
  const tested = timeline.findLast(({ test }) => test !== null && test.isTrusted !== false)?.test?.reps ?? 0;
  const before = Math.max(tested, estimateAtStart(timeline, enrollment)?.reps ?? 0);
  const isFounded = latest.backing.sets >= SETS_BEFORE_FINAL || Math.max(...latest.recentBests) >= GOAL_REPS;
  return isFounded && before < GOAL_REPS && estimateOf(latest).reps >= GOAL_REPS;
}

export interface Doubt {
  test: MaxTest;
  /** The max that the workouts before it point to. */
  expected: number;
}

/** The latest record, if it is a test that the workouts contradict and the trainee has not been asked. */
export function doubtIn(timeline: Moment[]): Doubt | null {
  const latest = timeline.at(-1);
  if (!latest?.test || !latest.isTestInDoubt) return null;
  // A better test that the workouts bear out counts in its place, so there is nothing to ask.
  const believed = timeline.flatMap(({ test, isTestInDoubt }) => (test && !isTestInDoubt ? test : []));
  return betterTestBefore(latest.test, believed)
    ? null
    : { test: latest.test, expected: estimateOf(latest).reps };
}

/** Neither the estimate nor the tests rose by a rep from the round's first workout to now. */
export function wasFlat(timeline: Moment[], enrollment: Enrollment): boolean {
  const baseline = baselineOf(timeline, enrollment.id)?.baseline;
  const last = timeline.at(-1);
  const final = timeline.findLast(({ workout, test }) => test && workout?.enrollmentId === enrollment.id);
  const start = estimateAtStart(timeline, enrollment);
  if (!baseline || !last || !final?.test || !start) return false;
  return estimateOf(last).max - baseline.max < 1 && final.test.reps <= start.reps;
}

export interface Trend {
  gain: number;
  months: number;
}

const MONTH_MS = 30.4 * DAY_MS;
const ENOUGH_FOR_TREND = { workouts: 9, ms: 18 * DAY_MS };
/** A longer gap is a break, and says nothing about the pace while training. */
const LONGEST_GAP_MS = WEEK_MS;

/** How the estimate has moved over the recent months of training. Null for the first three weeks. */
export function trendOf(timeline: Moment[]): Trend | null {
  const workouts = timeline.filter(({ workout }) => workout !== null);
  const [first, last] = [workouts[0], timeline.at(-1)];
  const trainedMs = workouts
    .slice(1)
    .reduce(
      (total, { at }, index) => total + Math.min(LONGEST_GAP_MS, (at ?? 0) - (workouts[index]?.at ?? 0)),
      0,
    );
  if (!first || !last || workouts.length < ENOUGH_FOR_TREND.workouts || trainedMs < ENOUGH_FOR_TREND.ms)
    return null;
  return { gain: maxOf(last) - maxOf(baselineMoment(timeline, first)), months: trainedMs / MONTH_MS };
}
