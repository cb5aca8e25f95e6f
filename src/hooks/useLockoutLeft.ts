import { useCallback, useSyncExternalStore } from 'react';
import { isWaiting, lockoutLeftMs } from '@/lib/lockout';
import { readClocks } from '@/services/clocks';
import { useAppSelector } from './useStore';

const CHECK_MS = 250;

/** Whole seconds until the passcode may be tried again. */
export function useLockoutLeft(): number {
  const secret = useAppSelector(({ lock }) => lock.secret);
  const isCounting = secret !== null && isWaiting(secret);
  const subscribe = useCallback(
    (check: () => void) => {
      const timer = isCounting ? setInterval(check, CHECK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isCounting],
  );
  return useSyncExternalStore(subscribe, () =>
    secret ? Math.ceil(lockoutLeftMs(secret, readClocks()) / 1000) : 0,
  );
}
