import { bandNames } from '@/data/movements';
import { countOf } from '@/lib/text';
import { bandSchema, type Band, type Movement } from '@/types/plan';
import type { Session } from '@/types/workout';
import { isShort } from '../scoring';
import { exerciseOf } from '../sets';

// Progress before strict reps can show it.

export interface BandSet {
  band: Band;
  reps: number;
}

/** The best of each easier movement. A count is 0 until the movement has been done. */
export interface LadderBests {
  assisted: number;
  scapular: number;
  row: number;
  /** The slowest negatives that were all completed. */
  lowerSec: number;
  /** The most reps with each band. */
  bands: Record<Band, number>;
}

const NO_BESTS = { assisted: 0, scapular: 0, row: 0, lowerSec: 0, bands: { thick: 0, medium: 0, thin: 0 } };

export function ladderBests(sessions: readonly Session[], earlier: LadderBests = NO_BESTS): LadderBests {
  const bests = { ...earlier, bands: { ...earlier.bands } };
  for (const { sets, lowerSec = 0 } of sessions) {
    for (const set of sets) {
      const { band, actualReps } = set;
      const movement = exerciseOf(set);
      if (movement === 'negative' && !isShort(set)) bests.lowerSec = Math.max(bests.lowerSec, lowerSec);
      else if (movement === 'band' && band) bests.bands[band] = Math.max(bests.bands[band], actualReps);
      else if (movement === 'assisted' || movement === 'scapular' || movement === 'row')
        bests[movement] = Math.max(bests[movement], actualReps);
    }
  }
  return bests;
}

/** Any rep with a thinner band beats every set with a thicker one. */
export function bestBandSet({ bands }: LadderBests): BandSet | null {
  const band = bandSchema.options.findLast((option) => bands[option] > 0);
  return band ? { band, reps: bands[band] } : null;
}

export function isBetterBandSet(set: BandSet, other: BandSet | null): boolean {
  const thinness = ({ band }: BandSet): number => bandSchema.options.indexOf(band);
  return !other || (thinness(set) - thinness(other) || set.reps - other.reps) > 0;
}

export interface Figure {
  label: string;
  value: string;
  /** Where it began, if it has improved since. */
  from?: string;
}

function bandFigure(first: BandSet | null, best: BandSet | null): Figure | null {
  if (!first || !best) return null;
  const from =
    isBetterBandSet(best, first) &&
    (best.band === first.band ? String(first.reps) : `the ${first.band} band`);
  return { label: `${bandNames[best.band]} band`, value: countOf(best.reps, 'rep'), ...(from && { from }) };
}

/** A movement's sets differ from day to day, so where it began is its best in this many workouts. */
const OPENING_WORKOUTS = 3;

/**
 * Each movement's best beside where it began, which is never below its best in the `earlier` workouts. Those that
 * improved come first, the most telling ahead.
 */
export function ladderFigures(sessions: readonly Session[], earlier: readonly Session[] = []): Figure[] {
  const best = ladderBests(sessions);
  const opening = (movement: Movement): LadderBests =>
    ladderBests(
      [...earlier, ...sessions]
        .filter(({ sets }) => sets.some((set) => exerciseOf(set) === movement && set.actualReps > 0))
        .filter((session, index) => index < OPENING_WORKOUTS || !sessions.includes(session)),
    );
  const figure = (key: Exclude<keyof LadderBests, 'bands'>, label: string): Figure | null => {
    if (best[key] === 0) return null;
    const first = opening(key === 'lowerSec' ? 'negative' : key)[key];
    const value = key === 'lowerSec' ? `${best[key]} s` : countOf(best[key], 'rep');
    return { label, value, ...(first > 0 && best[key] > first && { from: String(first) }) };
  };
  const figures = [
    bandFigure(bestBandSet(opening('band')), bestBandSet(best)),
    figure('lowerSec', 'Lowering time'),
    figure('row', 'Rows'),
    figure('assisted', 'Foot-assisted'),
    figure('scapular', 'Scapular pulls'),
  ].filter((found) => found !== null);
  return [...figures.filter(({ from }) => from), ...figures.filter(({ from }) => !from)];
}
