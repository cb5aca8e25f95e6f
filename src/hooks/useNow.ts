import { useEffect, useState } from 'react';
import { useAppSelector } from './useStore';

/** The time, read again at each interval and whenever the app or its screen comes back into view. */
export function useNow(intervalMs: number, isShown = true): number {
  const isVisible = useAppSelector(({ app }) => app.isVisible) && isShown;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isVisible) return undefined;
    // A moment's difference, as just after mounting, is not worth another render.
    const read = (): void =>
      setNow((last) => (Math.abs(Date.now() - last) < intervalMs / 20 ? last : Date.now()));
    read();
    const timer = setInterval(read, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
  return now;
}
