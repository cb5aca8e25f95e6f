import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useAppSelector } from './useStore';

/** A browser drops its wake lock with a hidden tab, and may refuse one. The workout runs either way. */
export function useScreenAwake(): void {
  const isVisible = useAppSelector(({ app }) => app.isVisible);
  useEffect(() => {
    if (!isVisible) return undefined;
    const tag = `workout-${Math.random()}`;
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  }, [isVisible]);
}
