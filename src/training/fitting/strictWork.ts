import { GOAL_REPS, levels, STRICT_FROM } from '@/data/levels';
import { clamp } from '@/lib/numbers';
import { limits } from '@/types/limits';
import type { Fit, Focus } from '@/types/plan';
import { backOffSet } from '../ladder/ladderWork';
import type { Position } from '../planDay';
import type { Work } from './schedule';
import { spread } from './spread';

// Days from 3 reps up. All shares are of today's max, which the coach keeps up to date,
// so the calendar itself adds very little.

/** The mean working set. From week 2 it is mid-way between 45 and 62%, since the estimate may be off either way. */
const MEAN_SHARE = 0.545;
const FIRST_WEEK_SHARE = { usual: 0.47, gentler: 0.46 };
/** Days whose shape or rests make the same reps harder. */
const gentlerDays: Focus[] = ['wave', 'pyramid', 'shortRests', 'volume'];
/** Three strict sets tire less than four, so they can be a little bigger. */
const BACK_OFF_SCALE = { usual: 1.05, heavy: 1.1 };
const BAND = { min: 0.45, max: 0.62 };
const LONG_SET_SHARES = [0.66, 0.7, 0.74, 0.78, 0.82];
const MINIMUM_SHARE = 0.27;

const UPKEEP = { mean: 0.36, longSets: [0.7, 0.55, 0.62] };
const QUICK_TIRING = { mean: 0.96, minimum: 0.75, weights: [1.08, 1, 0.93, 0.86] };
const LIGHT_SHARES = [0.11, 0.07, 0.04, 0.03];
const CHECK_IN_MINIMUM_SHARE = 0.45;
/** The taper's max-effort set goes well past its minimum, so its targets take only this much of the day's reps. */
const TAPER_TARGETS = 0.75;

/** How a day's reps are shared among its working sets. Each shape ends low, as that is where people fail. */
const shapes: Partial<Record<Focus, number[]>> = {
  heavy: [68, 54, 44, 36],
  wave: [60, 40, 58, 37],
  pyramid: [43, 52, 60, 46],
  shortRests: [56, 53, 46, 39],
};
const EVEN_SHAPE = [54, 52, 49, 45];
const AFTER_LONG_SET = [48, 43, 38];

const backOffReps: Partial<Record<Focus, number>> = { volume: 6, heavy: 3, long: 3 };
const USUAL_BACK_OFF_REPS = 4;

const repsAt = (max: number, share: number): number => clamp(Math.round(max * share), limits.targetReps);

/** At the top of Beginner the heavy day is all strict already, as a bridge to Intermediate. */
const hasBackOff = ({ max }: Fit, focus: Focus): boolean =>
  max < levels.beginner.band.max || (max === levels.beginner.band.max && focus !== 'heavy');

function workingTotal(fit: Fit, week: number, focus: Focus, count: number): number {
  const full = fit.max * count;
  if (fit.pattern === 'upkeep') return Math.round(full * UPKEEP.mean);
  const mean = week > 1 ? MEAN_SHARE : FIRST_WEEK_SHARE[gentlerDays.includes(focus) ? 'gentler' : 'usual'];
  const scale = hasBackOff(fit, focus) ? BACK_OFF_SCALE[focus === 'heavy' ? 'heavy' : 'usual'] : 1;
  const total = Math.round(full * mean * scale * (fit.tiresQuickly ? QUICK_TIRING.mean : 1));
  // At a max of 3, the band would ask for two doubles on the very first day.
  if (fit.max === STRICT_FROM) return total;
  // From week 2 the day stays in the band if the max is a rep off. Where both sides cannot hold, a gain is likelier.
  const slack = week > 1 ? count : 0;
  const most = Math.floor((full - slack) * BAND.max);
  return Math.max(Math.min(total, most), Math.ceil((full + slack) * BAND.min));
}

function longSetShare({ pattern }: Fit, { week, day }: Position, focus: Focus): number | undefined {
  if (pattern === 'upkeep') return UPKEEP.longSets[day - 1];
  return focus === 'long' ? LONG_SET_SHARES[week - 1] : undefined;
}

function workingSets(fit: Fit, position: Position, focus: Focus, count: number): number[] {
  const total = workingTotal(fit, position.week, focus, count);
  const longShare = longSetShare(fit, position, focus);
  if (longShare !== undefined) {
    const long = repsAt(fit.max, longShare);
    return [long, ...spread(total - long, AFTER_LONG_SET.slice(0, count - 1))];
  }
  const weights = (shapes[focus] ?? EVEN_SHAPE)
    .slice(0, count)
    .map((weight, index) => weight * (fit.tiresQuickly ? (QUICK_TIRING.weights[index] ?? 1) : 1));
  return spread(total, weights);
}

/** Four sets that warm up without tiring. Up to a max of 5, even a single is too much to do four times. */
function afterLightSets(fit: Fit, last: number): Work {
  if (fit.max > levels.beginner.band.max)
    return { sets: [...LIGHT_SHARES.map((share) => repsAt(fit.max, share)), last] };
  return { sets: [2, 2, 1, 2, last], movements: ['scapular', 'assisted', 'pullup', 'scapular', 'pullup'] };
}

export function strictWork(fit: Fit, position: Position, focus: Focus): Work {
  const { max, tiresQuickly } = fit;
  if (focus === 'test') return afterLightSets(fit, GOAL_REPS);
  const freshMinimum = repsAt(max, CHECK_IN_MINIMUM_SHARE);
  if (focus === 'checkIn') return afterLightSets(fit, freshMinimum);
  // In week 6, only the test asks for the goal.
  if (focus === 'rehearsal') return afterLightSets(fit, Math.min(freshMinimum, GOAL_REPS - 1));

  const minimum = repsAt(max, MINIMUM_SHARE * (tiresQuickly ? QUICK_TIRING.minimum : 1));
  if (!hasBackOff(fit, focus)) return { sets: [...workingSets(fit, position, focus, 4), minimum] };

  // A max of 3 has so few strict reps that the assisted set makes up the day's work.
  const growth = (position.week > 2 ? 1 : 0) + (max === STRICT_FROM ? 2 : 0);
  const { movement, reps, band } = backOffSet(fit, (backOffReps[focus] ?? USUAL_BACK_OFF_REPS) + growth);
  return {
    sets: [...workingSets(fit, position, focus, 3), reps, minimum],
    movements: ['pullup', 'pullup', 'pullup', movement, 'pullup'],
    ...(band && { band }),
  };
}

/** The first set keeps the feel of the movement. The next three are so light that the last is nearly fresh. */
export const strictTaper = (total: number): Work => ({
  sets: spread(Math.floor(total * TAPER_TARGETS), [30, 10, 7, 5, 48]),
});
