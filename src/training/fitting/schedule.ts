import type { PlanDay } from '@/types/plan';
import type { Position } from '../planDay';

export const WEEKS = 6;
export const DAYS_PER_WEEK = 3;

/** Weeks 1 to 5 build through the first three. Week 6 peaks, eases and tests. */
export type Focus = 'steady' | 'heavy' | 'brisk' | 'peak' | 'ease' | 'test';
export type TrainingFocus = Exclude<Focus, 'test'>;

export function focusOf({ week, day }: Position): Focus {
  const [first, second, third] =
    week < WEEKS ? (['steady', 'heavy', 'brisk'] as const) : (['peak', 'ease', 'test'] as const);
  return day === 1 ? first : day === 2 ? second : third;
}

/** The last week that builds, counted from 0. Week 6 works from the same load. */
export const LAST_BUILD = WEEKS - 2;

export const weeksBuilt = (week: number): number => Math.min(week - 1, LAST_BUILD);

/** What is done on a day, before its rest is chosen. */
export type Work = Pick<PlanDay, 'sets' | 'movements' | 'lowerSec'>;
