import { causeOf } from '@/lib/errors';
import type { AppThunk } from '../types';
import { selectHasPasscode } from './selectors';
import { biometricsSwitched, lockFaulted } from './slice';

export const findBiometricsProblem =
  (): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, { lock }) =>
    lock.biometricsProblem();

export const askSensor =
  (prompt: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { lock }) =>
    lock.passesBiometrics(prompt).catch((error) => {
      dispatch(lockFaulted(`The sensor could not be used. ${causeOf(error)}`));
      return false;
    });

/** One reading proves that the sensor works, and brings iOS's Face ID question at a sensible time. */
export const enableBiometrics = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const passes = selectHasPasscode(getState()) && (await dispatch(askSensor('Use this to unlock the app')));
  if (passes) dispatch(biometricsSwitched(true));
  return passes;
};
