import { STRICT_FROM } from '@/data/levels';
import { DAY_MS, WEEK_MS } from '@/lib/calendar';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { bestStrictSet, endOf, isShort, testResultOf } from '../scoring';
import {
  afterLoss,
  afterReading,
  afterTraining,
  averaged,
  beliefFrom,
  DAILY_SPREAD,
  levelOf,
  type Belief,
} from './belief';
import { lossAfter } from './breaks';
import { effortsOf, PART_REP, readingOf, type Reading } from './readings';
import { formFor } from './tiring';

/** What was known about the trainee just after one test or workout. */
export interface Moment {
  belief: Belief;
  /** Null before any record. */
  at: number | null;
  workout: Session | null;
  /** The test that was taken then, alone or as the end of that workout. */
  test: MaxTest | null;
  /** The workouts before that test make it hard to believe, and the trainee has not been asked. */
  isTestInDoubt: boolean;
  /** The test that the belief last began from, until a set adds to it. */
  soleTest: MaxTest | null;
  /** The result that the belief began from, until a set or a break changes it. */
  soleResult: number | null;
  /** How many all-out sets the belief rests on, and when the latest was. */
  backing: { sets: number; at: number };
  /** Workouts since the belief last moved. No gain is assumed until a set shows it. */
  unread: number;
  /** The best believable strict set in each of the last few records. */
  recentBests: number[];
}

const GUESS_DOUBT = 0.2;
const BEST_COUNTS_MS = WEEK_MS;
/** How many all-out sets, and how recent, it takes to doubt a test. */
const ENOUGH_BACKING = { sets: 2, withinMs: 21 * DAY_MS };
const CONTRADICTION = { deviations: 2.2, reps: 2 };
const RECENT_BESTS = 3;
/** A set further above the estimate than this is more likely a slip of the finger. */
const BELIEVABLE = { share: 1.3, reps: 1 };

export const maxOf = ({ belief, soleResult }: Moment): number =>
  soleResult ?? Math.max(0, Math.exp(levelOf(belief).level) - PART_REP);

const unbacked = (reps: number, doubt = 0): Moment => ({
  belief: beliefFrom(reps, doubt),
  at: null,
  workout: null,
  test: null,
  isTestInDoubt: false,
  soleTest: null,
  soleResult: reps,
  backing: { sets: 0, at: -Infinity },
  unread: 0,
  recentBests: [],
});

const starts = new Map<string, Moment>();

/** The same object for the same figures, so that the moments after it can be reused. */
export function startingFrom(reps: number, doubt: number): Moment {
  const key = `${reps} ${doubt}`;
  const start = starts.get(key) ?? unbacked(reps, doubt);
  starts.set(key, start);
  return start;
}

/** The same knowledge at a later time, with nothing recorded in between. */
export function waitedUntil(moment: Moment, at: number): Moment {
  const loss = moment.at === null ? 0 : lossAfter((at - moment.at) / DAY_MS);
  const later = { ...moment, at, workout: null, test: null, isTestInDoubt: false };
  if (loss === 0 || maxOf(moment) < STRICT_FROM - PART_REP) return later;
  return {
    ...later,
    belief: afterLoss(moment.belief, loss),
    soleTest: null,
    soleResult: null,
    recentBests: [],
  };
}

function withBest(moment: Moment, reps: number): Moment {
  const isBelievable = reps <= maxOf(moment) * BELIEVABLE.share + BELIEVABLE.reps;
  return { ...moment, recentBests: [...moment.recentBests, isBelievable ? reps : 0].slice(-RECENT_BESTS) };
}

const withReading = (moment: Moment, reading: Reading, at: number, isCertain = false): Moment => ({
  ...moment,
  belief: afterReading(afterTraining(moment.belief, moment.unread), reading, isCertain),
  soleTest: null,
  soleResult: null,
  backing: reading.isAllOut ? { sets: moment.backing.sets + 1, at } : moment.backing,
  unread: 0,
});

/** How far a reading lies above the belief, as a logarithm. */
const excessOf = (belief: Belief, { reps, before }: Reading, part: number): number =>
  averaged(belief, ({ tiring, level }) => Math.log(formFor(reps + part, before, tiring)) - level);

function contradicts(belief: Belief, reading: Reading): boolean {
  const excess = excessOf(belief, reading, PART_REP);
  const spread = Math.hypot(levelOf(belief).spread, DAILY_SPREAD);
  return (
    Math.abs(excess) > CONTRADICTION.deviations * spread &&
    Math.abs(Math.expm1(excess)) * Math.exp(levelOf(belief).level) >= CONTRADICTION.reps
  );
}

function withTest(moment: Moment, test: MaxTest, reading: Reading): Moment {
  const { backing, soleTest } = moment;
  const at = Date.parse(test.takenAt);
  const isBacked = backing.sets >= ENOUGH_BACKING.sets && at - backing.at <= ENOUGH_BACKING.withinMs;
  const tested = { ...moment, test };
  if (test.isTrusted === false) return tested;

  if (isBacked && !test.isTrusted) {
    if (contradicts(afterTraining(moment.belief, moment.unread), reading))
      return { ...tested, isTestInDoubt: true };
    return test.estimated ? tested : withBest(withReading(tested, reading, at), test.reps);
  }
  const isOutdone =
    soleTest &&
    !soleTest.estimated &&
    soleTest.reps > test.reps &&
    at - Date.parse(soleTest.takenAt) <= BEST_COUNTS_MS;
  if (isOutdone && !test.isTrusted) return tested;
  return { ...unbacked(test.reps, test.estimated ? GUESS_DOUBT : 0), at, test, soleTest: test };
}

export const afterTest = (before: Moment, test: MaxTest): Moment =>
  withTest(waitedUntil(before, Date.parse(test.takenAt)), test, {
    reps: test.reps,
    before: [],
    isAllOut: true,
  });

function afterTrainingDay(moment: Moment, workout: Session): Moment {
  const best = bestStrictSet(workout.sets);
  const { soleResult } = moment;
  const unread = { ...moment, unread: moment.unread + 1 };
  // Singles and doubles are too coarse to weigh. Only doing more of them tells anything.
  if (soleResult !== null && soleResult < STRICT_FROM)
    return best > soleResult ? { ...unbacked(best), at: moment.at } : moment;

  const reading = readingOf(workout);
  if (!reading) return unread;
  if (!reading.isAllOut && excessOf(moment.belief, reading, 0) <= 0) return withBest(unread, best);
  // Several short sets are no typing slip, so with only a test to go on, it is the test that was wrong.
  const isCertain = moment.backing.sets === 0 && workout.sets.filter(isShort).length > 1;
  const read = withReading(moment, reading, endOf(workout), isCertain);
  // A workout shows the strength that it began with, and then adds to it.
  return withBest({ ...read, belief: afterTraining(read.belief, 1) }, best);
}

export function afterWorkout(before: Moment, workout: Session): Moment {
  const { id, sets, isTrusted, endedAt, startedAt } = workout;
  const moment = waitedUntil(before, endOf(workout));
  const reps = testResultOf(workout);
  if (reps === null) return { ...afterTrainingDay(moment, workout), workout };
  const test = { id, reps, takenAt: endedAt ?? startedAt, estimated: false, isTrusted };
  return {
    ...withTest(moment, test, { reps, before: effortsOf(sets.slice(0, -1)), isAllOut: true }),
    workout,
  };
}
