import { useEffect, useState } from 'react';
import { findBiometricsProblem } from '@/store/lock/biometrics';
import { causeOf } from '@/lib/errors';
import { useAppDispatch, useAppSelector } from './useStore';

/** Null if the sensor can be used, and undefined until that is known. Enrolment can change while the app is away. */
export function useBiometricsProblem(): string | null | undefined {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(({ app }) => app.isVisible);
  const [problem, setProblem] = useState<string | null>();
  useEffect(() => {
    if (isVisible) void dispatch(findBiometricsProblem()).catch(causeOf).then(setProblem);
  }, [dispatch, isVisible]);
  return problem;
}
