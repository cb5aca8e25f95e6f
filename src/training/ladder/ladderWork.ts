import { GOAL_REPS } from '@/data/levels';
import { clamp } from '@/lib/numbers';
import type { Band, Fit, Focus, Movement } from '@/types/plan';
import type { Work } from '../fitting/schedule';
import { spread } from '../fitting/spread';
import { firstInUse, ladderOf, type EasierMovement } from './ladder';

/** The movements that may fill a set, best first. Foot-assisted reps fill it otherwise. */
type Slot = readonly EasierMovement[];

const warmUp: Slot = ['scapular', 'row'];
const pull: Slot = ['band'];
const lowering: Slot = ['negative', 'band'];
const row: Slot = ['row'];
const feet: Slot = [];

// No max-effort set is of negatives, since taking them to failure is how elbows get hurt.
const daySlots: Partial<Record<Focus, Slot[]>> = {
  control: [warmUp, lowering, ['negative'], row, feet],
  base: [row, pull, ['scapular'], feet, ['row', 'band']],
};
const pullsSlots: Slot[] = [warmUp, pull, ['negative'], row, pull];

/** Strict sets take these places, in this order. An easy set between two singles doubles the rest. */
const STRICT_PLACES = [0, 2, 1];
const slotsBesideStrict: Partial<Record<Focus, Slot[]>> = {
  control: [warmUp, warmUp, lowering, ['negative'], feet],
  base: [warmUp, row, ['scapular'], feet, ['row', 'band']],
};
const pullsBesideStrict: Slot[] = [warmUp, warmUp, pull, ['negative', 'row'], pull];

const MINIMUM_SHARE = 0.6;
/** Each further set of a movement is this share of the one before. */
const FURTHER_SET_SHARE = 0.8;
/** The control day's assisted reps are slower, and so fewer. */
const SLOW_SHARE = 0.8;
const MOST_NEGATIVES_IN_SET = 4;

export function strictSetCount(fit: Fit): number {
  if (fit.max === 0) return 0;
  return clamp(fit.max + ladderOf(fit).extraStrictSets, { min: 0, max: fit.max + 1 });
}

/** At a max of 2, one day opens with a double from week 2, and two days from week 4. */
function hasDouble(fit: Fit, week: number, focus: Focus): boolean {
  if (fit.max < 2 || strictSetCount(fit) < 2) return false;
  return (focus === 'pulls' && week >= 2) || (focus === 'base' && week >= 4) || focus === 'peak';
}

/** Adds what the day's movements need besides their reps. */
function workOf(fit: Fit, movements: Movement[], sets: number[]): Work {
  const { lowerSec, thickness } = ladderOf(fit);
  return {
    sets,
    movements,
    ...(movements.includes('negative') && { lowerSec }),
    ...(movements.includes('band') && { band: thickness }),
  };
}

/**
 * The very first day follows the test, and rests on answers alone. It keeps a single in hand and has no negatives.
 * A test of 0 says nothing of how far off a pull-up is, so that day also has no band, and fewer reps.
 */
const isFirstDay = (fit: Fit, week: number, focus: Focus): boolean =>
  !fit.ladder && week === 1 && focus === 'pulls';

function movementsFor(fit: Fit, week: number, focus: Focus): Movement[] {
  const isFirst = isFirstDay(fit, week, focus);
  const mustWait = (movement: Movement): boolean =>
    isFirst && (movement === 'negative' || (movement === 'band' && fit.max === 0));
  const strictPlaces = STRICT_PLACES.slice(0, Math.max(0, strictSetCount(fit) - (isFirst ? 1 : 0)));
  const slots =
    strictPlaces.length > 0
      ? (slotsBesideStrict[focus] ?? pullsBesideStrict)
      : (daySlots[focus] ?? pullsSlots);
  return slots
    .map((slot) => slot.filter((movement) => !mustWait(movement)))
    .map((slot, index) => (strictPlaces.includes(index) ? 'pullup' : firstInUse(fit, slot)));
}

/** A set is half of the day's negatives. The control day's last set takes what is left, within reason. */
function negativesIn(total: number, earlierSets: number, takesRest: boolean): number {
  const half = Math.ceil(total / 2);
  return takesRest ? Math.min(MOST_NEGATIVES_IN_SET, total - half * earlierSets) : half;
}

function trainingDay(fit: Fit, week: number, focus: Focus): Work {
  const ladder = ladderOf(fit);
  // A lone negative cannot be shared between two sets.
  const movements = movementsFor(fit, week, focus).map((movement, index, all) =>
    movement === 'negative' && ladder.negative === 1 && all.indexOf(movement) < index ? 'assisted' : movement,
  );
  const sets = movements.map((movement, index) => {
    const earlier = movements.slice(0, index).filter((other) => other === movement).length;
    if (movement === 'pullup') return index === 0 && hasDouble(fit, week, focus) ? 2 : 1;
    if (movement === 'negative')
      return negativesIn(
        ladder.negative,
        earlier,
        focus === 'control' && movements.lastIndexOf(movement) === index,
      );
    const share =
      FURTHER_SET_SHARE ** earlier * (focus === 'control' && movement === 'assisted' ? SLOW_SHARE : 1);
    const isLight = index === movements.length - 1 || (fit.max === 0 && isFirstDay(fit, week, focus));
    return Math.max(1, Math.round(ladder[movement] * (isLight ? Math.min(share, MINIMUM_SHARE) : share)));
  });
  return workOf(fit, movements, sets);
}

/** Four light sets, then one that shows where the trainee stands. */
function afterLightSets(fit: Fit, last: Movement, lastReps: number): Work {
  const ladder = ladderOf(fit);
  const light = [warmUp, feet, warmUp, feet].map((slot) => firstInUse(fit, slot));
  const sets = light.map((movement, index) =>
    clamp(Math.floor(ladder[movement] / 2), { min: 1, max: index < 2 ? 3 : 2 }),
  );
  return workOf(fit, [...light, last], [...sets, lastReps]);
}

export function ladderWork(fit: Fit, week: number, focus: Focus): Work {
  if (focus === 'test') return afterLightSets(fit, 'pullup', GOAL_REPS);
  if (focus !== 'checkIn') return trainingDay(fit, week, focus);
  if (strictSetCount(fit) > 0) return afterLightSets(fit, 'pullup', 1);
  const movement = firstInUse(fit, pull);
  return afterLightSets(fit, movement, Math.ceil(ladderOf(fit)[movement] * MINIMUM_SHARE));
}

/** A few easy reps. It has no negatives, whose soreness would last until the test. */
export function ladderTaper(fit: Fit, total: number): Work {
  const ladder = ladderOf(fit);
  const opensStrict = strictSetCount(fit) > 0;
  const movements = [warmUp, pull, warmUp, feet, feet].map((slot, index) =>
    opensStrict && index === 0 ? 'pullup' : firstInUse(fit, slot),
  );
  const weights = movements.map((movement) => (movement === 'pullup' ? 0 : ladder[movement]));
  return workOf(fit, movements, spread(total, weights));
}

/** The assisted set that stays in a plan up to a max of 5. */
export function backOffSet(fit: Fit, reps: number): { movement: Movement; reps: number; band?: Band } {
  const { band, thickness } = ladderOf(fit);
  // With a thin band, a tired trainee has too few reps for it to be a back-off.
  const hasBand = firstInUse(fit, pull) === 'band' && thickness !== 'thin' && band >= reps;
  return hasBand ? { movement: 'band', reps, band: thickness } : { movement: 'assisted', reps };
}
