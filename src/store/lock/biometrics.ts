import type { AppThunk } from '../types';
import { selectHasPasscode } from './selectors';
import { biometricsSwitched } from './slice';

export const findBiometricsProblem =
  (): AppThunk<Promise<string | null>> =>
  (_dispatch, _getState, { lock }) =>
    lock.biometricsProblem();

/** One reading proves that the sensor works, and brings iOS's Face ID question at a sensible time. */
export const enableBiometrics =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { lock }) => {
    const passes =
      selectHasPasscode(getState()) && (await lock.passesBiometrics('Use this to unlock the app'));
    if (passes) dispatch(biometricsSwitched(true));
    return passes;
  };
