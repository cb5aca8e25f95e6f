import { bandSchema, type Band, type Fit, type Ladder, type Movement, type Setup } from '@/types/plan';

// The ladder is the path below 3 reps: a load for each easier movement, which follows what is logged.

export type EasierMovement = Exclude<Movement, 'pullup'>;

/** What is assumed until the trainee says otherwise. */
export const cautiousSetup: Setup = { bands: [], hasLowBar: false, canHang: false, canLower: false };

/** A day's negatives in the first two weeks of doing them, and after those. */
export const NEGATIVES_CAP = { early: 5, later: 6 };
export const FIRST_LOWER_SEC = 3;
export const FIRST_BAND_REPS = 2;
export const HANG_SEC = 10;

export const setupOf = (fit: Fit): Setup => fit.setup ?? cautiousSetup;

/** The trainee's bands, from the thickest. */
export const bandsOf = ({ bands }: Setup): Band[] =>
  bandSchema.options.filter((band) => bands.includes(band));

export function startingLadder(max: number, setup: Setup): Ladder {
  const [thickness] = bandsOf(setup);
  // A thin band lifts too little for someone who has no pull-up yet.
  const isBandEnough = max > 0 || thickness !== 'thin';
  return {
    assisted: 4 + max,
    scapular: 3,
    row: 4 + max,
    band: isBandEnough ? FIRST_BAND_REPS + (max > 0 && thickness !== 'thin' ? 1 : 0) : 0,
    ...(thickness && { thickness }),
    negative: 2,
    lowerSec: FIRST_LOWER_SEC,
    extraStrictSets: 0,
  };
}

/** The fit's ladder. If its band is not one of the trainee's, band work starts afresh. */
export function ladderOf(fit: Fit): Ladder {
  const setup = setupOf(fit);
  const start = startingLadder(Math.min(fit.max, 2), setup);
  if (!fit.ladder) return start;
  const { thickness, ...loads } = fit.ladder;
  if (thickness && setup.bands.includes(thickness)) return fit.ladder;
  return { ...loads, band: start.band, ...(start.thickness && { thickness: start.thickness }) };
}

/** Whether the trainee has what a movement needs. A strict rep shows that they can hang. */
export function isAllowed(fit: Fit, movement: EasierMovement): boolean {
  const { bands, hasLowBar, canHang, canLower } = setupOf(fit);
  const hangs = canHang || fit.tested > 0;
  const needs: Record<EasierMovement, boolean> = {
    assisted: true,
    row: hasLowBar,
    scapular: hangs,
    band: hangs && bands.length > 0,
    negative: hangs && canLower,
  };
  return needs[movement];
}

/** The first of these movements that is in use. Foot-assisted reps always are. */
export const firstInUse = (fit: Fit, choices: readonly EasierMovement[]): EasierMovement =>
  choices.find((movement) => isAllowed(fit, movement) && ladderOf(fit)[movement] > 0) ?? 'assisted';
