import { averaged, DAILY_SPREAD, levelOf, type Belief, type Guess } from './belief';
import { PART_REP, repsShownBy, type Reading } from './readings';
import { formFor, tiredAfter, type Effort } from './tiring';

// What a belief expects of a set, and how far a real one was from that.

/** What an all-out set is likely to give. */
export interface Prediction {
  reps: number;
  /** Standard deviation, in reps. */
  spread: number;
}

/** Unrounded. */
export function expectedAfter(belief: Belief, efforts: Effort[]): Prediction {
  const repsLeft = ({ level, tiring }: Guess): number =>
    Math.exp(level) * (1 - tiredAfter(efforts, Math.exp(level), tiring));
  const mean = averaged(belief, repsLeft);
  const between = averaged(belief, (guess) => (repsLeft(guess) - mean) ** 2);
  const own = averaged(
    belief,
    ({ level, levelVariance }) => Math.hypot(Math.sqrt(levelVariance), DAILY_SPREAD) * Math.exp(level),
  );
  return { reps: mean - PART_REP, spread: Math.sqrt(between + own ** 2) };
}

/** How far the max that a reading stands for lies above the belief, as a logarithm and in reps. */
export function excessOf(belief: Belief, reading: Reading): { log: number; reps: number } {
  const log = averaged(
    belief,
    ({ tiring, level }) => Math.log(formFor(repsShownBy(reading), reading.before, tiring)) - level,
  );
  return { log, reps: Math.expm1(log) * Math.exp(levelOf(belief).level) };
}
