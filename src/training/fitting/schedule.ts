import { STRICT_FROM } from '@/data/levels';
import type { Fit, Focus, Level, Pattern, PlanDay } from '@/types/plan';
import { levelFor } from '../maxes';
import type { Position } from '../planDay';

export const WEEKS = 6;
export const DAYS_PER_WEEK = 3;
export const WORKOUTS_IN_ROUND = WEEKS * DAYS_PER_WEEK;
const CHECK_IN: Position = { week: 3, day: 3 };

type Week = readonly [Focus, Focus, Focus];

const ladderWeek: Week = ['pulls', 'control', 'base'];
const upkeepWeek: Week = ['upkeep', 'upkeep', 'upkeep'];

const strictWeeks: Record<Level, Record<Exclude<Pattern, 'upkeep'>, Week>> = {
  beginner: {
    standard: ['practice', 'heavy', 'volume'],
    even: ['volume', 'practice', 'shortRests'],
    topSet: ['long', 'volume', 'heavy'],
  },
  intermediate: {
    standard: ['heavy', 'steady', 'wave'],
    even: ['steady', 'wave', 'shortRests'],
    topSet: ['long', 'pyramid', 'heavy'],
  },
  advanced: {
    standard: ['long', 'pyramid', 'shortRests'],
    even: ['steady', 'wave', 'shortRests'],
    topSet: ['long', 'heavy', 'wave'],
  },
};

function usualWeek({ max, pattern = 'standard' }: Fit): Week {
  if (max < STRICT_FROM) return ladderWeek;
  return pattern === 'upkeep' ? upkeepWeek : strictWeeks[levelFor(max)][pattern];
}

/** Tired sets cannot tell strength from staying power, so strict plans get a second fresh set before the test. */
const lastWeek = ({ max }: Fit): Week => [max < STRICT_FROM ? 'peak' : 'rehearsal', 'taper', 'test'];

/** Weeks 1 to 5 repeat the level's three days, but for one check-in. Week 6 leads to the test. */
export function focusOf(fit: Fit, { week, day }: Position): Focus {
  if (week === CHECK_IN.week && day === CHECK_IN.day) return 'checkIn';
  const [first, second, third] = week < WEEKS ? usualWeek(fit) : lastWeek(fit);
  return day === 1 ? first : day === 2 ? second : third;
}

/** What is done on a day, before its rest is chosen. */
export type Work = Pick<PlanDay, 'sets' | 'movements' | 'lowerSec' | 'band'>;
