import { useCallback, useSyncExternalStore } from 'react';
import { useAppSelector } from './useStore';

const CHECK_MS = 200;

/** A value that follows the clock, and never counted ticks. It renders only when that value changes. */
export function useClockValue<T>(read: (now: number) => T, isRunning = true): T {
  const isCounting = useAppSelector(({ app }) => app.isVisible) && isRunning;
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = isCounting ? setInterval(check, CHECK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isCounting],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
