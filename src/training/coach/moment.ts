import { STRICT_FROM } from '@/data/levels';
import { DAY_MS } from '@/lib/calendar';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { afterLoss, afterReading, afterTraining, beliefFrom, levelOf, type Belief } from './belief';
import { lossAfter } from './breaks';
import { excessOf } from './expectation';
import { isNearMinimum } from './holdingBack';
import { PART_REP, type Reading } from './readings';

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
  /** The belief as of the latest test or set that surely went to failure. */
  firmBelief: Belief;
  /** Since then, max-effort sets seem to have stopped near their minimum with reps to spare. */
  isHoldingBack: boolean;
  /** Set from a max-effort set far above what was foreseen, until the next workout settles it. */
  leap: Leap | null;
}

/** A leap is a real jump or a typing slip. The moment goes by the likelier, and keeps the other account. */
export interface Leap {
  isBelieved: boolean;
  otherwise: Moment;
}

export const NO_BACKING = { sets: 0, at: -Infinity };
const RECENT_BESTS = 3;
/** A set further above the estimate than this is more likely a slip of the finger. */
const BELIEVABLE = { share: 1.3, reps: 1 };

export const maxOf = ({ belief, soleResult }: Moment): number =>
  soleResult ?? Math.max(0, Math.exp(levelOf(belief).level) - PART_REP);

export const unbacked = (reps: number, doubt = 0): Moment => ({
  belief: beliefFrom(reps, doubt),
  at: null,
  workout: null,
  test: null,
  isTestInDoubt: false,
  soleTest: null,
  soleResult: reps,
  backing: NO_BACKING,
  unread: 0,
  recentBests: [],
  firmBelief: beliefFrom(reps, doubt),
  isHoldingBack: false,
  leap: null,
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
    firmBelief: afterLoss(moment.firmBelief, loss),
    leap: null,
  };
}

export function withBest(moment: Moment, reps: number): Moment {
  const isBelievable = reps <= maxOf(moment) * BELIEVABLE.share + BELIEVABLE.reps;
  return { ...moment, recentBests: [...moment.recentBests, isBelievable ? reps : 0].slice(-RECENT_BESTS) };
}

export function withReading(moment: Moment, reading: Reading, at: number, isCertain = false): Moment {
  const after = {
    ...moment,
    belief: afterReading(afterTraining(moment.belief, moment.unread), reading, isCertain),
    soleTest: null,
    soleResult: null,
    backing: reading.isAllOut ? { sets: moment.backing.sets + 1, at } : moment.backing,
    unread: 0,
  };
  return reading.isAllOut && !isNearMinimum(reading)
    ? { ...after, firmBelief: after.belief, isHoldingBack: false }
    : after;
}

/** Of the two accounts of a leap, the one that this reading lies nearer to. A lower bound cannot refute a jump. */
export function withLeapSettled(moment: Moment, reading: Reading): Moment {
  const { leap, at } = moment;
  if (!leap) return moment;
  const distance = ({ belief }: Moment): number => Math.abs(excessOf(belief, reading).log);
  const isOverturned = (reading.isAllOut || !leap.isBelieved) && distance(leap.otherwise) < distance(moment);
  return { ...(isOverturned ? leap.otherwise : moment), at, leap: null };
}
