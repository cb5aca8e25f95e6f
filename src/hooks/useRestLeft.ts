import { restLeftSec } from '@/training/liveWorkout';
import type { Rest } from '@/types/workout';
import { useClockValue } from './useClockValue';

/** Whole seconds left. It renders only when `pick` changes. */
export const useRestLeft = <T>(rest: Rest | null, pick: (secondsLeft: number) => T): T =>
  useClockValue((now) => pick(rest ? restLeftSec(rest, now) : 0), rest?.endsAt ?? null);
