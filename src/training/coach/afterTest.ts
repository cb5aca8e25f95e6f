import { DAY_MS } from '@/lib/calendar';
import type { MaxTest } from '@/types/profile';
import { betterTestBefore, isRealTest } from '../maxes';
import { afterTraining, DAILY_SPREAD, levelOf, type Belief } from './belief';
import { excessOf } from './expectation';
import { unbacked, waitedUntil, withBest, withLeapSettled, withReading, type Moment } from './moment';
import type { Reading } from './readings';
import type { Effort } from './tiring';

// How a max test changes what is known.

const GUESS_DOUBT = 0.2;
/** How many all-out sets, and how recent, it takes to doubt a test. */
const ENOUGH_BACKING = { sets: 2, withinMs: 21 * DAY_MS };
const CONTRADICTION = { deviations: 2.2, reps: 2 };

function contradicts(belief: Belief, reading: Reading): boolean {
  const { log, reps } = excessOf(belief, reading);
  const spread = Math.hypot(levelOf(belief).spread, DAILY_SPREAD);
  return Math.abs(log) > CONTRADICTION.deviations * spread && Math.abs(reps) >= CONTRADICTION.reps;
}

export function withTest(before: Moment, test: MaxTest, warmUp: Effort[]): Moment {
  const reading = { reps: test.reps, before: warmUp, isAllOut: true };
  const moment = isRealTest(test) ? withLeapSettled(before, reading) : before;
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
  if (soleTest && !test.isTrusted && betterTestBefore(test, [soleTest])) return tested;
  return { ...unbacked(test.reps, test.estimated ? GUESS_DOUBT : 0), at, test, soleTest: test };
}

export const afterTest = (before: Moment, test: MaxTest): Moment =>
  withTest(waitedUntil(before, Date.parse(test.takenAt)), test, []);
