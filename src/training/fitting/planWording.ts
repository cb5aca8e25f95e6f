import { GOAL_REPS, levels, STRICT_FROM } from '@/data/levels';
import { bandNames, movementName } from '@/data/movements';
import type { Level, PlanDay } from '@/types/plan';
import { goalAbove } from '../goal/currentGoal';
import { levelFor } from '../maxes';
import { clamp } from '@/lib/numbers';
import { dayLengthMin } from '../planDay';
import { targetText } from '../sets';

/** "4 3 3 3 3+". */
export const targetsText = (day: PlanDay, separator = ' '): string =>
  day.sets.map((_, index) => targetText(day, index)).join(separator);

export const timingText = (day: PlanDay): string => `${day.restSec} s rest · ${dayLengthMin(day)} min`;

/** What a day's figures cannot show: its one movement if they all share it, its band and its lowering time. */
export function movementDetailsText({ movements, band, lowerSec }: PlanDay): string {
  const [first = 'pullup', ...others] = new Set(movements);
  const sole = others.length === 0 && first !== 'pullup' && `All ${movementName(first).toLowerCase()}`;
  return [sole, band && `${bandNames[band]} band`, lowerSec && `Lower each negative for ${lowerSec} s`]
    .filter(Boolean)
    .join(' · ');
}

export function bandText(level: Level): string {
  const { min, max } = levels[level].band;
  return level === 'advanced' ? `${min} reps or more` : `${min} to ${max} reps`;
}

/** Null when the level is the trainee's own. */
export function levelCaution(level: Level, tested: number): string | null {
  if (level === levelFor(tested)) return null;
  const { name, band } = levels[level];
  const fitted = clamp(tested, band);
  const risk = fitted > tested ? 'Expect missed sets, and stop at any pain.' : 'It may feel too easy.';
  return `${name} will be fitted to a max of ${fitted}, and yours is ${tested}. ${risk}`;
}

/** What the sets are made of. */
export function contentText(max: number): string {
  if (max > levels.beginner.band.max) return `Strict pull-ups, fitted to a max of ${max}.`;
  if (max >= STRICT_FROM) return `Small strict sets and some assisted reps, fitted to a max of ${max}.`;
  const start = [
    'Easier movements that lead to your first pull-up.',
    'Single pull-ups, among easier movements.',
  ][max];
  return `${start ?? 'Singles and then doubles, among easier movements.'} They climb with what you log.`;
}

/** Before there is a trend to go by. It promises no number, as many people gain nothing in a round. */
export function outlookText(tested: number): string {
  if (tested >= GOAL_REPS)
    return `You are already at ${GOAL_REPS} or more, so the goal becomes ${goalAbove(tested)}. You can change it in Settings.`;
  return tested === 0
    ? 'A first pull-up often takes a few months, and it is your goal for now. Plans shows each step to it.'
    : 'Think in months, since people gain at very different speeds. After three weeks, Plans gives a forecast from your own workouts.';
}
