import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useBiometricsProblem } from '@/hooks/useBiometricsProblem';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { unlockWithBiometrics } from '@/store/lock/attempts';
import { IconButton } from '../ui/Button';

/** Prompts once by itself, and again on a press. */
export function BiometricKey(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isUsable = useBiometricsProblem() === null;
  const isInFront = useAppSelector(({ app, lock }) => app.isVisible && lock.isActive);
  const isLockedOut = useAppSelector(({ lock }) => Boolean(lock.secret?.lockedUntil));
  const hasPrompted = useRef(false);
  const prompt = useCallback(() => void dispatch(unlockWithBiometrics()), [dispatch]);

  useEffect(() => {
    if (!isUsable || !isInFront || hasPrompted.current) return;
    hasPrompted.current = true;
    prompt();
  }, [isUsable, isInFront, prompt]);

  if (!isUsable) return null;
  return (
    <IconButton
      size="large"
      icon="unlock"
      label="Unlock with fingerprint or face"
      disabled={isLockedOut}
      onPress={prompt}
    />
  );
}
