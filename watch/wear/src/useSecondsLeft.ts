import { useCallback, useSyncExternalStore } from 'react';
import { restLeftSec } from '@/training/liveWorkout';
import type { Rest } from '@/types/workout';

/** Read from the clock, so it is right again the moment that the wrist comes up. */
export function useSecondsLeft(rest: Rest | null): number {
  const subscribe = useCallback(
    (check: () => void) => {
      if (!rest) return () => undefined;
      const ticker = setInterval(() => {
        if (Date.now() >= rest.endsAt) clearInterval(ticker);
        check();
      }, 250);
      return () => clearInterval(ticker);
    },
    [rest],
  );
  return useSyncExternalStore(subscribe, () => (rest ? restLeftSec(rest, Date.now()) : 0));
}
