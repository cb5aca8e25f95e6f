import { GOAL_REPS, levels, STRICT_FROM } from '@/data/levels';
import type { Session } from '@/types/workout';
import { believedStrictSet, SLIP_FROM } from '../ladder/strictBest';
import { maxTestIn } from '../maxes';
import { bestStrictSet, endOf, isShort } from '../scoring';
import { withTest } from './afterTest';
import { afterTraining } from './belief';
import { excessOf } from './expectation';
import { isNearMinimum, wasHeldBack } from './holdingBack';
import {
  maxOf,
  NO_BACKING,
  unbacked,
  waitedUntil,
  withBest,
  withLeapSettled,
  withReading,
  type Moment,
} from './moment';
import { effortsOf, readingOf, type Reading } from './readings';

// How a workout changes what is known.

/** A max-effort set is a leap if it points this far above the estimate, by both measures. */
const LEAP = { share: 1.35, reps: 5 };
/** A test that was stopped early explains a set of up to this many times its result, or this many reps. */
const AFTER_SHORT_TEST = { share: 2.5, reps: GOAL_REPS };
/** A leap that is set aside still counts as a set done, if it beats the estimate by no more than this. */
const GOOD_DAY_REPS = 2;

const unread = (moment: Moment): Moment => ({ ...moment, unread: moment.unread + 1 });

function read(moment: Moment, reading: Reading, workout: Session, isCertain: boolean): Moment {
  const after = withReading(moment, reading, endOf(workout), isCertain);
  // A workout shows the strength that it began with, and then adds to it.
  return withBest({ ...after, belief: afterTraining(after.belief, 1) }, bestStrictSet(workout.sets));
}

function isLeap({ belief }: Moment, reading: Reading): boolean {
  if (reading.minimum === undefined || !reading.isAllOut) return false;
  const { log, reps } = excessOf(belief, reading);
  return log > Math.log(LEAP.share) && reps >= LEAP.reps;
}

/** A jump is likelier than a slip if only a test speaks against it, or if another of the workout's sets agrees. */
function isLikelyReal(moment: Moment, reps: number, otherBest: number): boolean {
  const max = Math.round(maxOf(moment));
  if (max <= levels.beginner.band.max && reps < SLIP_FROM) return true;
  const isSupported = moment.backing.sets === 0 || otherBest > max + GOOD_DAY_REPS;
  return isSupported && reps <= Math.max(AFTER_SHORT_TEST.reps, max * AFTER_SHORT_TEST.share, otherBest);
}

function withLeap(moment: Moment, reading: Reading, workout: Session): Moment {
  const otherBest = bestStrictSet(workout.sets.slice(0, -1));
  const isBelieved = isLikelyReal(moment, reading.reps, otherBest);
  const isGoodDay = reading.reps <= Math.round(maxOf(moment)) + GOOD_DAY_REPS;
  const jump = read(moment, reading, workout, true);
  const slip = withBest(unread(moment), isGoodDay ? reading.reps : otherBest);
  return { ...(isBelieved ? jump : slip), leap: { isBelieved, otherwise: isBelieved ? slip : jump } };
}

function afterStrictDay(before: Moment, workout: Session): Moment {
  const logged = readingOf(workout);
  if (!logged) return unread(before);
  const moment = withLeapSettled(before, logged);
  const reading = moment.isHoldingBack && isNearMinimum(logged) ? { ...logged, isAllOut: false } : logged;
  const asLowerBound = withBest(unread(moment), bestStrictSet(workout.sets));
  if (!reading.isAllOut && excessOf(moment.belief, reading).log <= 0) return asLowerBound;
  if (isLeap(moment, reading)) return withLeap(moment, reading, workout);
  // Several short sets are no typing slip, so with only a test to go on, it is the test that was wrong.
  const isCertain = moment.backing.sets === 0 && workout.sets.filter(isShort).length > 1;
  const after = read(moment, reading, workout, isCertain);
  if (!reading.isAllOut || !wasHeldBack(reading, moment.firmBelief, after.belief)) return after;
  // The sets just before it were likely held back too, so they are no ground for the belief or for doubting a test.
  return { ...asLowerBound, belief: moment.firmBelief, backing: NO_BACKING, isHoldingBack: true };
}

function afterTrainingDay(moment: Moment, workout: Session): Moment {
  const { soleResult, at } = moment;
  if (soleResult === null || soleResult >= STRICT_FROM) return afterStrictDay(moment, workout);
  // Singles and doubles are too coarse to weigh. Only doing more of them tells anything.
  const best = believedStrictSet(workout, soleResult);
  return best > soleResult ? { ...unbacked(best), at } : moment;
}

export function afterWorkout(before: Moment, workout: Session): Moment {
  const moment = waitedUntil(before, endOf(workout));
  const test = maxTestIn(workout);
  const after = test
    ? withTest(moment, test, effortsOf(workout.sets.slice(0, -1)))
    : afterTrainingDay(moment, workout);
  return { ...after, workout };
}
