import type { Pattern } from '@/types/plan';

const successors: Record<Pattern, Pattern> = {
  standard: 'even',
  even: 'topSet',
  topSet: 'standard',
  upkeep: 'upkeep',
};

const reasons: Record<Pattern, string> = {
  standard: 'This round goes back to the usual mix of days, as a change from the last one.',
  even: 'This round tries something new: more even sets, and a day of shorter rests.',
  topSet: 'This round tries something new: a longer first set, with easier sets after it.',
  upkeep: 'This round keeps what you have with less work.',
};

/** The pattern to try after a round without a gain. Patterns apply from 3 reps. */
export const nextPattern = (pattern: Pattern = 'standard'): Pattern => successors[pattern];

export const patternReason = (pattern: Pattern): string => reasons[pattern];
