import { clamp } from '@/lib/numbers';
import { limits } from '@/types/limits';
import type { Evidence } from '@/types/logbook';
import { levelOf } from './belief';
import { maxOf, waitedUntil, type Moment } from './moment';
import { PART_REP } from './readings';
import { timelineOf } from './timeline';

/** What a max test on an average day would give. */
export interface Estimate {
  max: number;
  /** The whole number to show and to fit to. It is never below a set that was just done. */
  reps: number;
  /** The max very likely lies between these. */
  low: number;
  high: number;
  /** No set has added to the latest test, so this is that test's result. */
  isTest: boolean;
}

const DEVIATIONS_FOR_80_PERCENT = 1.28;
/** The best of several days is no average day, so an earlier set holds the figure up this much less with each record. */
const FADE = 0.08;

const wholeMax = (max: number): number => clamp(Math.round(max), limits.testReps);

/** The likely range, unrounded. */
export function rangeOf({ belief }: Moment): { low: number; high: number } {
  const { level, spread } = levelOf(belief);
  const bound = (side: number): number =>
    clamp(Math.exp(level + side * DEVIATIONS_FOR_80_PERCENT * spread) - PART_REP, limits.testReps);
  return { low: bound(-1), high: bound(1) };
}

export function estimateOf(moment: Moment): Estimate {
  const { recentBests, soleTest } = moment;
  const max = maxOf(moment);
  const { low, high } = rangeOf(moment);
  const floors = recentBests.map((best, index) => {
    const age = recentBests.length - 1 - index;
    return age === 0 ? best : Math.min(high, best * (1 - FADE * age));
  });
  const reps = wholeMax(Math.max(max, ...floors));
  const isTest = soleTest !== null && !soleTest.estimated;
  return { max, reps, low: Math.min(reps, wholeMax(low)), high: Math.max(reps, wholeMax(high)), isTest };
}

/** What is known at `now`, with any break since the last record allowed for. Null before onboarding. */
export function momentAt(book: Evidence, now: number): Moment | null {
  const latest = timelineOf(book, now).at(-1);
  return latest ? waitedUntil(latest, now) : null;
}

export function estimateAt(book: Evidence, now: number): Estimate | null {
  const moment = momentAt(book, now);
  return moment && estimateOf(moment);
}
