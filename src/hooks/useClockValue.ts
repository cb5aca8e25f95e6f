import { useCallback, useSyncExternalStore } from 'react';
import { useAppSelector } from './useStore';

/**
 * A value worked out from the time, so a missed tick loses nothing. It is read again at each whole second before or
 * after `tickAt`, or never if that is null, and renders only when it changes.
 */
export function useClockValue<T>(read: (now: number) => T, tickAt: number | null): T {
  const isVisible = useAppSelector(({ app }) => app.isVisible);
  const subscribe = useCallback(
    (check: () => void) => {
      if (!isVisible || tickAt === null) return () => undefined;
      let timer: ReturnType<typeof setTimeout>;
      const wait = (): void => {
        const sinceTickMs = (((Date.now() - tickAt) % 1000) + 1000) % 1000;
        timer = setTimeout(() => {
          wait();
          check();
        }, 1000 - sinceTickMs);
      };
      wait();
      return () => clearTimeout(timer);
    },
    [isVisible, tickAt],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
