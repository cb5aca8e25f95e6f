import { useCallback, useSyncExternalStore } from 'react';
import { reviewLockout } from '@/store/lock/attempts';
import { lockoutLeftMs } from '@/lib/lockout';
import { useAppDispatch, useAppSelector } from './useStore';

const CHECK_MS = 250;

/** Whole seconds until the passcode may be tried again. */
export function useLockoutLeft(): number {
  const dispatch = useAppDispatch();
  const secret = useAppSelector(({ lock }) => lock.secret);
  const isCounting = Boolean(secret?.lockedUntil);
  const subscribe = useCallback(
    (check: () => void) => {
      const tick = (): void => {
        void dispatch(reviewLockout());
        check();
      };
      const timer = isCounting ? setInterval(tick, CHECK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [dispatch, isCounting],
  );
  return useSyncExternalStore(subscribe, () =>
    secret ? Math.ceil(lockoutLeftMs(secret, Date.now()) / 1000) : 0,
  );
}
