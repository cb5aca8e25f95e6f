// How earlier sets wear down a later one. People differ widely, so the estimate weighs several ways of tiring.

export interface Tiring {
  /** The share of strength that an all-out set costs, two minutes later. */
  drop: number;
  /** How much cheaper an easy set is: at 1 half the reps cost half as much, and at 2 a quarter. */
  curve: number;
  /** The share of older tiredness that outlasts a two-minute rest. */
  carried: number;
}

/** A set as it bears on the next. Reps of an easier movement count as part of a strict one. */
export interface Effort {
  reps: number;
  restSec: number;
}

const REFERENCE_REST_SEC = 120;
const REST_POWER = 0.45;
const MOST_TIRED = 0.9;
const SOLVER_STEPS = 3;

const DROPS = [
  { drop: 0.08, weight: 0.09 },
  { drop: 0.15, weight: 0.15 },
  { drop: 0.22, weight: 0.2 },
  { drop: 0.29, weight: 0.21 },
  { drop: 0.37, weight: 0.21 },
  { drop: 0.46, weight: 0.14 },
];
/** Nothing is known of how easy sets add up, so these lie far apart and the trainee's light days decide. */
const BUILD_UPS = [
  { curve: 0.85, carried: 0.95, weight: 0.44 },
  { curve: 1, carried: 0.55, weight: 0.17 },
  { curve: 1.5, carried: 0.9, weight: 0.16 },
  { curve: 2.5, carried: 0.85, weight: 0.23 },
];

/** Each with its share of people. In public logs a second set is 58 to 88% of the first. */
export const WAYS_OF_TIRING: (Tiring & { weight: number })[] = DROPS.flatMap(({ drop, weight }) =>
  BUILD_UPS.map((buildUp) => ({ ...buildUp, drop, weight: weight * buildUp.weight })),
);

export const TYPICAL_TIRING: Tiring = { drop: 0.27, curve: 1.3, carried: 0.87 };

/** The share of `form`, the day's fresh max, that is missing after these sets and their rests. */
export function tiredAfter(efforts: Effort[], form: number, { drop, curve, carried }: Tiring): number {
  let tired = 0;
  for (const { reps, restSec } of efforts) {
    const rests = restSec / REFERENCE_REST_SEC;
    tired = tired * carried ** rests + (drop * Math.min(1, reps / form) ** curve) / rests ** REST_POWER;
  }
  return Math.min(MOST_TIRED, tired);
}

/** The fresh max of someone who had just `reps` left after these sets. */
export function formFor(reps: number, efforts: Effort[], tiring: Tiring): number {
  let form = reps + efforts.reduce((lost, effort) => lost + effort.reps * tiring.drop, 0);
  for (let step = 0; step < SOLVER_STEPS; step++) {
    const tired = tiredAfter(efforts, form, tiring);
    form += (reps - form * (1 - tired)) / slopeAt(tired, tiring);
  }
  return form;
}

/** How many more reps a tired set gets from one more rep of fresh max. */
export const slopeAt = (tired: number, { curve }: Tiring): number => 1 + (curve - 1) * tired;
