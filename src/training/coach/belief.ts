import { WORKOUTS_IN_ROUND } from '../fitting/schedule';
import { PART_REP, type Reading } from './readings';
import { formFor, slopeAt, tiredAfter, WAYS_OF_TIRING, type Tiring } from './tiring';

// A bank of small Kalman filters. Each follows strength and its rate of gain under one guess at how the
// trainee tires and how far the first test can be trusted, and is weighed by how well it foresees the sets.

export interface Guess {
  weight: number;
  tiring: Tiring;
  /** The logarithm of the fresh max on an average day, so a spread of 0.1 is about 10%. */
  level: number;
  levelVariance: number;
  /** Reps gained in a round of 18 workouts. */
  gain: number;
  gainVariance: number;
  covariance: number;
}

/** The weights add up to 1. */
export type Belief = Guess[];

/** Standard deviation of the day's form. Public logs give 7 to 10%. */
export const DAILY_SPREAD = 0.08;
/** The part of a set's allowance for tiredness that may be wrong on any one day. */
const TIRING_ERROR = 0.1;
const FIRST_GAIN = { mean: 1.5, spread: 2.8 };
/** How far the level and the gain may wander in one workout. */
const DRIFT = { level: 0.003, gain: 0.2 };
/** Below this strength a rep is too large a share for the logarithm to be a straight line. */
const SMALLEST_SCALE = 3;
const NEGLIGIBLE_WEIGHT = 1e-5;

/** A test is usually right, sometimes cut short or generously counted, and now and then mistyped. */
const FIRST_TEST = [
  { weight: 0.68, shift: 0, spread: DAILY_SPREAD },
  { weight: 0.2, shift: 0.26, spread: 0.14 },
  { weight: 0.09, shift: -0.12, spread: 0.12 },
  { weight: 0.03, shift: 0, spread: 1 },
];

/** Why a set may differ from what was foreseen. `change` is a lasting one, such as an injury. */
const CAUSES = {
  ordinary: { weight: 0.94, shift: 0, spread: 0, change: 0 },
  badDay: { weight: 0.04, shift: -0.22, spread: 0.18, change: 0 },
  mistyped: { weight: 0.015, shift: 0, spread: 1, change: 0 },
  lasting: { weight: 0.005, shift: 0, spread: 0, change: 0.45 },
};
type Cause = typeof CAUSES.ordinary;

function normalised(belief: Belief): Belief {
  const total = belief.reduce((all, { weight }) => all + weight, 0);
  return belief
    .map((guess) => ({ ...guess, weight: guess.weight / total }))
    .filter(({ weight }) => weight > NEGLIGIBLE_WEIGHT);
}

/** The mean of some figure over the guesses. */
export const averaged = (belief: Belief, figure: (guess: Guess) => number): number =>
  belief.reduce((total, guess) => total + guess.weight * figure(guess), 0);

/** Starts from a test alone. `doubt` widens it, for a guess or an old result. */
export const beliefFrom = (reps: number, doubt = 0): Belief =>
  WAYS_OF_TIRING.flatMap(({ weight, ...tiring }) =>
    FIRST_TEST.map((test) => ({
      weight: weight * test.weight,
      tiring,
      level: Math.log(reps + PART_REP) + test.shift,
      levelVariance: test.spread ** 2 + doubt ** 2 + 1 / 12 / (reps + 1) ** 2,
      gain: FIRST_GAIN.mean,
      gainVariance: FIRST_GAIN.spread ** 2,
      covariance: 0,
    })),
  );

export const afterTraining = (belief: Belief, workouts: number): Belief =>
  belief.map((guess) => {
    const { level, levelVariance, gain, gainVariance, covariance } = guess;
    const step = workouts / WORKOUTS_IN_ROUND / Math.max(SMALLEST_SCALE, Math.exp(level));
    return {
      ...guess,
      level: level + Math.log1p(Math.max(-0.5, gain * step)),
      levelVariance:
        levelVariance + 2 * step * covariance + step ** 2 * gainVariance + workouts * DRIFT.level ** 2,
      gainVariance: gainVariance + workouts * DRIFT.gain ** 2,
      covariance: covariance + step * gainVariance,
    };
  });

/** `loss` is the usual share lost. Some people lose nothing and some twice that, so it widens as much. */
export const afterLoss = (belief: Belief, loss: number): Belief =>
  belief.map((guess) => ({
    ...guess,
    level: guess.level + Math.log1p(-loss),
    levelVariance: guess.levelVariance + loss ** 2,
  }));

/** The fresh max that a reading stands for under one way of tiring, and how sure that is. */
interface Shown {
  seen: number;
  noise: number;
  density: number;
}

/** One Kalman update for each cause, merged by their likelihoods. */
function updated(guess: Guess, { seen, noise, density }: Shown, causes: Cause[]): Guess {
  const { level, levelVariance, gain, gainVariance, covariance } = guess;
  let [total, moved, movedSquared, gained, gainedSquared, together] = [0, 0, 0, 0, 0, 0];
  for (const { weight, shift, spread, change } of causes) {
    const before = levelVariance + change ** 2;
    const variance = before + noise + spread ** 2;
    const surprise = seen - level - shift;
    const likelihood = (weight * Math.exp(-(surprise ** 2) / variance / 2)) / Math.sqrt(variance);
    const levelStep = (before / variance) * surprise;
    const gainStep = (covariance / variance) * surprise;
    total += likelihood;
    moved += likelihood * levelStep;
    gained += likelihood * gainStep;
    movedSquared += likelihood * (before - before ** 2 / variance + levelStep ** 2);
    gainedSquared += likelihood * (gainVariance - covariance ** 2 / variance + gainStep ** 2);
    together += likelihood * (covariance - (before * covariance) / variance + levelStep * gainStep);
  }
  const [levelStep, gainStep] = [moved / total, gained / total];
  return {
    weight: guess.weight * total * density,
    tiring: guess.tiring,
    level: level + levelStep,
    levelVariance: movedSquared / total - levelStep ** 2,
    gain: gain + gainStep,
    gainVariance: gainedSquared / total - gainStep ** 2,
    covariance: together / total - levelStep * gainStep,
  };
}

function formShown({ reps, before }: Reading, tiring: Tiring): Shown {
  const form = formFor(reps + PART_REP, before, tiring);
  const tired = tiredAfter(before, form, tiring);
  const slope = slopeAt(tired, tiring);
  const density = 1 / (form * slope);
  const noise = DAILY_SPREAD ** 2 + density ** 2 / 12 + ((TIRING_ERROR * tired) / slope) ** 2;
  return { seen: Math.log(form), noise, density };
}

/** `isCertain` rules out a mistyped set, and leaves a mistyped test to explain a wild reading. */
export function afterReading(belief: Belief, reading: Reading, isCertain = false): Belief {
  const causes = Object.values(CAUSES).filter((cause) => !isCertain || cause !== CAUSES.mistyped);
  // Solving for the form is the costly part, and guesses that tire alike share the answer.
  const solved = new Map<Tiring, Shown>();
  return normalised(
    belief.map((guess) => {
      const shown = solved.get(guess.tiring) ?? formShown(reading, guess.tiring);
      solved.set(guess.tiring, shown);
      return updated(guess, shown, causes);
    }),
  );
}

/** The fresh max on an average day, as a logarithm, with its standard deviation. */
export function levelOf(belief: Belief): { level: number; spread: number } {
  const level = averaged(belief, (guess) => guess.level);
  // The rare guess that the test was mistyped is so wide that it would swamp a plain variance.
  const own = averaged(belief, (guess) => Math.sqrt(guess.levelVariance));
  const between = averaged(belief, (guess) => (guess.level - level) ** 2);
  return { level, spread: Math.sqrt(own ** 2 + between) };
}

/** Four sets at half the max, two minutes apart. */
const ORDINARY_DAY = Array.from({ length: 4 }, () => ({ reps: 0.5, restSec: 120 }));
/** The share of the max that such a day takes. Between the two, the last verdict stands. */
const QUICK_TO_TIRE = { from: 0.45, until: 0.38 };

export const isQuickToTire = (belief: Belief, wasQuick = false): boolean =>
  averaged(belief, ({ tiring }) => tiredAfter(ORDINARY_DAY, 1, tiring)) >
  (wasQuick ? QUICK_TO_TIRE.until : QUICK_TO_TIRE.from);
