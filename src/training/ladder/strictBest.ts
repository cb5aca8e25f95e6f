import type { Session } from '@/types/workout';
import { bestStrictSet } from '../scoring';

/** From a beginner, a typed count of two digits may well be a key pressed twice. */
export const SLIP_FROM = 10;

/** A ladder workout's best strict set. A max-effort set that looks mistyped counts as one rep above `max`. */
export function believedStrictSet({ sets, endedEarly, lighter }: Session, max: number): number {
  const best = bestStrictSet(sets);
  if (endedEarly || lighter || best < SLIP_FROM) return best;
  return Math.max(max + 1, bestStrictSet(sets.slice(0, -1)));
}
