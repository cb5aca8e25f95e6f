import { DAY_MS } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import type { Fit, Ladder, Movement } from '@/types/plan';
import type { Session, SetLog } from '@/types/workout';
import { isShort } from '../scoring';
import { exerciseOf } from '../sets';
import {
  bandsOf,
  FIRST_BAND_REPS,
  FIRST_LOWER_SEC,
  ladderOf,
  NEGATIVES_CAP,
  setupOf,
  type EasierMovement,
} from './ladder';
import { strictSetCount } from './ladderWork';

// How one movement's load goes up or down.

const mostReps = { assisted: 15, scapular: 8, row: 13, band: 10 };
const THINNER_BAND_AT = 6;
const MOST_LOWER_SEC = 10;
/** Negatives grow in number before they get slower. */
const SLOWER_FROM_NEGATIVES = 4;
const EARLY_DAYS = 14;
const SHARE_AFTER_SWAP = 0.67;
const SPARE_REP_ABOVE = 3;

export const setsOf = (sessions: readonly Session[], movement: Movement): SetLog[] =>
  sessions.flatMap(({ sets }) => sets.filter((set) => exerciseOf(set) === movement));

/** A standing pull took the place of foot-assisted reps, whatever was planned before them. */
export const wasSwapped = (set: SetLog, movement: Movement): boolean =>
  set.swappedFrom === movement || (movement === 'assisted' && exerciseOf(set) === 'standing');

/** The sets in which a movement fell short, or was swapped for an easier one. */
export const strugglesWith = (sessions: readonly Session[], movement: Movement): SetLog[] =>
  sessions.flatMap(({ sets }) =>
    sets.filter((set) => wasSwapped(set, movement) || (exerciseOf(set) === movement && isShort(set))),
  );

/** Whether negatives have been logged over at least two weeks. */
function isUsedToNegatives(history: readonly Session[]): boolean {
  const times = history
    .filter(({ sets }) => sets.some((set) => set.movement === 'negative' && set.actualReps > 0))
    .map(({ startedAt }) => Date.parse(startedAt));
  return Math.max(...times) - Math.min(...times) >= EARLY_DAYS * DAY_MS;
}

const withStrictSets = (fit: Fit, count: number): Ladder => ({
  ...ladderOf(fit),
  extraStrictSets: clamp(count, { min: 0, max: fit.max + 1 }) - fit.max,
});

function bandBeside(fit: Fit, step: 1 | -1): Ladder['thickness'] {
  const bands = bandsOf(setupOf(fit));
  return bands[bands.findIndex((band) => band === ladderOf(fit).thickness) + step];
}

export function raised(fit: Fit, movement: Movement, reps: number, history: readonly Session[]): Ladder {
  const ladder = ladderOf(fit);
  if (movement === 'pullup') return withStrictSets(fit, strictSetCount(fit) + 1);
  if (movement === 'negative') {
    const cap = isUsedToNegatives(history) ? NEGATIVES_CAP.later : NEGATIVES_CAP.early;
    const isSlower = ladder.negative >= SLOWER_FROM_NEGATIVES && ladder.lowerSec < MOST_LOWER_SEC;
    return {
      ...ladder,
      negative: ladder.negative < cap ? ladder.negative + 1 : ladder.negative,
      lowerSec: ladder.lowerSec + (isSlower ? 1 : 0),
    };
  }
  const thinner = movement === 'band' && ladder.band >= THINNER_BAND_AT && bandBeside(fit, 1);
  if (thinner) return { ...ladder, thickness: thinner, band: FIRST_BAND_REPS };
  return {
    ...ladder,
    [movement]: Math.max(ladder[movement], Math.min(mostReps[movement], ladder[movement] + reps)),
  };
}

/** The load at which these sets would have been managed with a little to spare. A swap says only that it was too much. */
function managedLoad(load: number, movement: EasierMovement, struggles: readonly SetLog[]): number {
  const shares = struggles.map((set) =>
    wasSwapped(set, movement) ? SHARE_AFTER_SWAP : set.actualReps / set.targetReps,
  );
  const managed = Math.min(load - 1, Math.floor(load * Math.min(...shares)));
  return Math.max(0, managed > SPARE_REP_ABOVE ? managed - 1 : managed);
}

export function lowered(fit: Fit, movement: Movement, struggles: readonly SetLog[]): Ladder {
  const ladder = ladderOf(fit);
  if (movement === 'pullup') {
    // Missing a single while fresh leaves no strict set that is safe to ask for. Anything else leaves one.
    const missedFirst = struggles.some((set) => set.index === 0 && isShort(set) && set.actualReps === 0);
    return withStrictSets(fit, missedFirst ? 0 : Math.min(1, strictSetCount(fit) - 1));
  }
  const load = managedLoad(ladder[movement], movement, struggles);
  if (movement === 'assisted') return { ...ladder, assisted: Math.max(1, load) };
  if (movement === 'negative')
    return { ...ladder, negative: load, lowerSec: Math.max(FIRST_LOWER_SEC, ladder.lowerSec - 1) };
  const thicker = movement === 'band' && load < FIRST_BAND_REPS && bandBeside(fit, -1);
  return thicker ? { ...ladder, thickness: thicker, band: FIRST_BAND_REPS } : { ...ladder, [movement]: load };
}
