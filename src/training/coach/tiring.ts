// How earlier sets wear down a later one. People differ widely, so the estimate weighs several ways of tiring.

export interface Tiring {
  /** The share of strength that an all-out set costs, two minutes later. */
  drop: number;
  /** How much cheaper an easy set is: at 1 half the reps cost half as much, and at 2 a quarter. */
  curve: number;
}

/** A set as it bears on the next. Reps of an easier movement count as part of a strict one. */
export interface Effort {
  reps: number;
  restSec: number;
}

const REFERENCE_REST_SEC = 120;
const REST_POWER = 0.45;
/** The share of older tiredness that outlasts the reference rest. */
const CARRIED = 0.87;
const MOST_TIRED = 0.9;
const SOLVER_STEPS = 5;

const DROPS = [
  { drop: 0.12, weight: 0.1 },
  { drop: 0.18, weight: 0.19 },
  { drop: 0.24, weight: 0.24 },
  { drop: 0.3, weight: 0.23 },
  { drop: 0.36, weight: 0.16 },
  { drop: 0.43, weight: 0.08 },
];
const CURVES = [
  { curve: 0.9, weight: 0.6 },
  { curve: 1.4, weight: 0.18 },
  { curve: 2.4, weight: 0.22 },
];

/** Each with its share of people. In public logs a second set is 58 to 88% of the first. */
export const WAYS_OF_TIRING: (Tiring & { weight: number })[] = DROPS.flatMap(({ drop, weight }) =>
  CURVES.map(({ curve, weight: share }) => ({ drop, curve, weight: weight * share })),
);

export const TYPICAL_TIRING: Tiring = { drop: 0.27, curve: 1.3 };

/** The share of `form`, the day's fresh max, that is missing after these sets and their rests. */
export function tiredAfter(efforts: Effort[], form: number, { drop, curve }: Tiring): number {
  let tired = 0;
  for (const { reps, restSec } of efforts) {
    const rests = restSec / REFERENCE_REST_SEC;
    tired = tired * CARRIED ** rests + (drop * Math.min(1, reps / form) ** curve) / rests ** REST_POWER;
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
