import { GOAL_REPS } from '@/data/levels';
import { toInstant, WEEK_MS } from '@/lib/calendar';
import { replaceById } from '@/lib/records';
import { countOf } from '@/lib/text';
import type { Evidence, Logbook, LogbookChange } from '@/types/logbook';
import type { ChosenGoal, MaxTest } from '@/types/profile';
import { asOf } from '../asOf';
import { activatePlan } from '../coach/nextRound';
import { maxAt } from '../coach/results';
import { activePlanOf, completed, startOfRound } from '../enrollments';
import { withComingDays } from '../ladder/answers';
import { countedTest, isRealTest, latestMax, levelFor, testedMaxes } from '../maxes';
import { endOf } from '../scoring';
import { lifetimeReps } from '../totals';
import { goalAbove } from './currentGoal';

/** The test that has reached the goal, until the trainee chooses the next one. An estimate or a disowned test reaches nothing. */
export function goalReachedBy(book: Evidence): MaxTest | null {
  const { profile } = book;
  const test = countedTest(book);
  if (!profile || !test || !isRealTest(test) || profile.goal?.kind === 'keep') return null;
  const goal = profile.goal?.reps ?? Math.max(GOAL_REPS, goalAbove(profile.initialTestReps));
  return test.reps >= goal && goal > profile.initialTestReps ? test : null;
}

/** The first test at the trainee's best, if that is 20 or more and above where they began. */
export function bestTestFrom20(book: Evidence): MaxTest | null {
  const least = Math.max(GOAL_REPS - 1, book.profile?.initialTestReps ?? 0);
  return testedMaxes(book).reduce<MaxTest | null>(
    (best, test) => (isRealTest(test) && test.reps > (best?.reps ?? least) ? test : best),
    null,
  );
}

const MOST_MILESTONES = 6;

export interface Journey {
  /** The first test, the best tests on the way, and the one that reached the goal. */
  milestones: MaxTest[];
  weeks: number;
  workouts: number;
  reps: number;
}

export function journeyTo(book: Evidence, reached: MaxTest): Journey {
  const end = Date.parse(reached.takenAt);
  const records = testedMaxes(book)
    .filter((test) => test.isTrusted !== false && Date.parse(test.takenAt) < end && test.reps < reached.reps)
    .reduce<MaxTest[]>((kept, test) => (test.reps > (kept.at(-1)?.reps ?? -1) ? [...kept, test] : kept), []);
  const stride = Math.ceil(records.length / (MOST_MILESTONES - 1));
  const milestones = [...records.filter((_, index) => index % stride === 0), reached];
  const sessions = book.sessions.filter((session) => endOf(session) <= end);
  const start = Date.parse(milestones[0]?.takenAt ?? reached.takenAt);
  return {
    milestones,
    weeks: Math.max(1, Math.round((end - start) / WEEK_MS)),
    workouts: sessions.length,
    reps: lifetimeReps(sessions),
  };
}

export function journeyText({ milestones, weeks }: Journey): string {
  return `From ${milestones[0]?.reps} to ${milestones.at(-1)?.reps} in ${countOf(weeks, 'week')}.`;
}

/** Whether choosing a goal now starts a round: none is active, or this one set out for a 20 that is now reached. */
export function choiceStartsRound(book: Logbook): boolean {
  const active = activePlanOf(book);
  if (!active) return true;
  const { plan, enrollment } = active;
  return (
    plan.builtIn &&
    goalReachedBy(book) !== null &&
    maxAt(book, startOfRound(enrollment, book.sessions)) < GOAL_REPS
  );
}

/** A round that reached 20 and is still active, as after a retest in mid-workout, is completed here. */
export function chooseGoal(
  book: Logbook,
  { goal, id, now }: { goal: ChosenGoal; id: string; now: number },
): LogbookChange {
  if (!book.profile) return {};
  const profile = { ...book.profile, goal };
  const past = asOf(book, now);
  if (!choiceStartsRound(past)) {
    const isKeeping = goal.kind === 'keep';
    const wasKeeping = activePlanOf(book)?.plan.fit?.pattern === 'upkeep';
    const pattern = isKeeping ? 'upkeep' : 'standard';
    return { profile, ...(isKeeping !== wasKeeping && withComingDays(book, (fit) => ({ ...fit, pattern }))) };
  }
  const old = activePlanOf(book)?.enrollment;
  const started = activatePlan(
    { ...book, profile },
    { id, now, choice: { level: levelFor(latestMax(past)) } },
  );
  const enrollments = started.enrollments ?? book.enrollments;
  // A round with no workout in it was never trained, and unlocks nothing.
  const ended = enrollments.find((enrollment) => enrollment.id === old?.id && enrollment.workoutCount > 0);
  return {
    profile,
    ...started,
    ...(ended && { enrollments: replaceById(enrollments, completed(ended, toInstant(now))) }),
  };
}
