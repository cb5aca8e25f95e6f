import { clamp } from '@/lib/numbers';
import { limits } from '@/types/limits';
import { levelOf } from './belief';
import { maxOf, waitedUntil, type Moment } from './moment';
import { PART_REP } from './readings';
import { timelineOf, type Evidence } from './timeline';

/** What a max test on an average day would give. */
export interface Estimate {
  max: number;
  /** The whole number to show and to fit to. It is never below a set that was just done. */
  reps: number;
  /** The max lies between these about four times in five. */
  low: number;
  high: number;
  /** No set has added to the latest test, so this is that test's result. */
  isTest: boolean;
}

const DEVIATIONS_FOR_80_PERCENT = 1.28;

const wholeMax = (max: number): number => clamp(Math.round(max), limits.testReps);

export function estimateOf(moment: Moment): Estimate {
  const { belief, recentBests, soleTest } = moment;
  const { level, spread } = levelOf(belief);
  const max = maxOf(moment);
  const reps = wholeMax(Math.max(max, ...recentBests));
  const bound = (side: number): number =>
    wholeMax(Math.exp(level + side * DEVIATIONS_FOR_80_PERCENT * spread) - PART_REP);
  const isTest = soleTest !== null && !soleTest.estimated;
  return { max, reps, low: Math.min(reps, bound(-1)), high: Math.max(reps, bound(1)), isTest };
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
