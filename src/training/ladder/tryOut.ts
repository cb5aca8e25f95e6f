import { STRICT_FROM } from '@/data/levels';
import type { Fit } from '@/types/plan';
import type { LiveWorkout } from '@/types/workout';
import { isShort } from '../scoring';
import { movementOf } from '../sets';
import { isAllowed, ladderOf, setupOf, startingLadder } from './ladder';

/** An answer that the trainee can confirm by trying it. */
export type Check = 'canHang' | 'canLower';

/** Whether the logged sets give a reason to ask again: a strict rep, or a load that has climbed. */
function hasClimbed(fit: Fit): boolean {
  const [start, ladder] = [startingLadder(0, setupOf(fit)), ladderOf(fit)];
  return fit.max > 0 || (['assisted', 'scapular', 'row'] as const).some((key) => ladder[key] > start[key]);
}

/**
 * What to try in this rest. No easier set shows that someone can lower their whole weight, so the week's Control day
 * asks for one go after its first set, when they are warm and still fresh.
 */
export function tryOutIn({ day, plannedDay, sets }: LiveWorkout, fit: Fit): Check | null {
  const [first, second] = sets;
  // A workout with a swap in it is already hard enough.
  const isFresh = first && !second && !isShort(first) && !plannedDay;
  if (fit.max >= STRICT_FROM || day.focus !== 'control' || !isFresh || !hasClimbed(fit)) return null;
  if (!isAllowed(fit, 'scapular')) return 'canHang';
  // Lowering waits for a workout that opens on the bar, so it never follows a first hang on the same day.
  const opensOnBar = ['pullup', 'scapular'].includes(movementOf(first));
  return opensOnBar && !setupOf(fit).canLower ? 'canLower' : null;
}
