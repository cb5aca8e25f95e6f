import type { Range } from '@/types/limits';
import type { Level } from '@/types/plan';

export const GOAL_REPS = 20;

/** From this max on, a plan is all strict pull-ups. */
export const STRICT_FROM = 3;

export const levels: Record<Level, { name: string; band: Range }> = {
  beginner: { name: 'Beginner', band: { min: 0, max: 5 } },
  intermediate: { name: 'Intermediate', band: { min: 6, max: 10 } },
  advanced: { name: 'Advanced', band: { min: 11, max: 100 } },
};
