import { shallowEqual } from 'react-redux';
import { afterFailure, lockoutLeftMs, noFailures, remainingWait, type Attempts } from '@/lib/lockout';
import { causeOf } from '@/lib/errors';
import type { Clocks } from '@/types/clocks';
import type { Secret } from '@/types/security';
import type { AppThunk, RootState } from '../types';
import { askSensor } from './biometrics';
import { secretChanged, lockFaulted, unlocked } from './slice';

/** The count holds in memory even if it cannot be stored. */
const recordAttempts =
  (attempts: Attempts): AppThunk<Promise<void>> =>
  async (dispatch, getState, { lock }) => {
    const before = getState().lock.secret;
    if (!before) return;
    const secret = { ...before, ...attempts };
    if (shallowEqual(secret, before)) return;
    dispatch(secretChanged(secret));
    try {
      await lock.writeSecret(secret);
    } catch (error) {
      dispatch(lockFaulted(`The count of wrong tries could not be saved. ${causeOf(error)}`));
    }
  };

/** Null during a lockout, and with no passcode. */
const secretToTry = ({ lock: { secret } }: RootState, now: Clocks): Secret | null =>
  secret && lockoutLeftMs(secret, now) === 0 ? secret : null;

/** Every place that asks for the passcode counts toward the same lockout. */
export const checkPasscode =
  (passcode: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { lock }) => {
    const hash = await lock.hashPasscode(passcode, getState().lock.secret?.salt ?? '');
    // Read after hashing, so that tries which overlap are each counted.
    const now = lock.readClocks();
    const secret = secretToTry(getState(), now);
    if (!secret) return false;
    const isRight = hash === secret.passcodeHash;
    await dispatch(recordAttempts(isRight ? noFailures : afterFailure(secret, now)));
    return isRight;
  };

export const unlockWithPasscode =
  (passcode: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const isRight = await dispatch(checkPasscode(passcode));
    if (isRight) dispatch(unlocked());
    return isRight;
  };

export const unlockWithBiometrics =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { lock }) => {
    if (!getState().data.security.biometricEnabled || !secretToTry(getState(), lock.readClocks())) return;
    if (!(await dispatch(askSensor('Unlock Pull-Up Coach')))) return;
    dispatch(unlocked());
    await dispatch(recordAttempts(noFailures));
  };

/** Stores how much of a lockout is left, so that neither a relaunch nor a clock set back restarts it. */
export const saveLockoutProgress =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { lock }) => {
    const { secret } = getState().lock;
    if (secret) await dispatch(recordAttempts(remainingWait(secret, lock.readClocks())));
  };
