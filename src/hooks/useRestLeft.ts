import { useCallback, useSyncExternalStore } from 'react';
import { restLeftSec } from '@/training/liveWorkout';
import type { Rest } from '@/types/workout';
import { useAppSelector } from './useStore';

const CHECK_MS = 200;

/** Whole seconds left, from the clock and never from counted ticks. It renders only when `pick` changes. */
export function useRestLeft<T>(rest: Rest | null, pick: (secondsLeft: number) => T): T {
  const isVisible = useAppSelector(({ app }) => app.isVisible);
  const isCounting = rest !== null && isVisible;
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = isCounting ? setInterval(check, CHECK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isCounting],
  );
  return useSyncExternalStore(subscribe, () => pick(rest ? restLeftSec(rest, Date.now()) : 0));
}
