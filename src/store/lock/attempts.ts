import { afterFailure, lockoutEnd, lockoutLeftMs, noFailures } from '@/lib/lockout';
import { causeOf } from '@/lib/errors';
import type { Secret } from '@/types/security';
import type { AppThunk, RootState } from '../types';
import { askSensor } from './biometrics';
import { secretChanged, lockFaulted, unlocked } from './slice';

/** The count holds in memory even if it cannot be stored. */
const recordAttempts =
  (change: Partial<typeof noFailures>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { lock }) => {
    const before = getState().lock.secret;
    if (!before) return;
    const secret = { ...before, ...change };
    if (secret.failedAttempts === before.failedAttempts && secret.lockedUntil === before.lockedUntil) return;
    dispatch(secretChanged(secret));
    try {
      await lock.writeSecret(secret);
    } catch (error) {
      dispatch(lockFaulted(`The count of wrong tries could not be saved. ${causeOf(error)}`));
    }
  };

/** Null during a lockout, and with no passcode. */
const secretToTry = ({ lock: { secret } }: RootState): Secret | null =>
  secret && lockoutLeftMs(secret, Date.now()) === 0 ? secret : null;

/** Every place that asks for the passcode counts toward the same lockout. */
export const checkPasscode =
  (passcode: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { lock }) => {
    const hash = await lock.hashPasscode(passcode, getState().lock.secret?.salt ?? '');
    // Read after hashing, so that tries which overlap are each counted.
    const secret = secretToTry(getState());
    if (!secret) return false;
    const isRight = hash === secret.passcodeHash;
    await dispatch(recordAttempts(isRight ? noFailures : afterFailure(secret, Date.now())));
    return isRight;
  };

export const unlockWithPasscode =
  (passcode: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const isRight = await dispatch(checkPasscode(passcode));
    if (isRight) dispatch(unlocked());
    return isRight;
  };

export const unlockWithBiometrics = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (!getState().data.security.biometricEnabled || !secretToTry(getState())) return;
  if (!(await dispatch(askSensor('Unlock Pull-Up Coach')))) return;
  dispatch(unlocked());
  await dispatch(recordAttempts(noFailures));
};

/** Ends a lockout that is served, and shortens one that a clock set back has stretched. */
export const reviewLockout = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { secret } = getState().lock;
  if (secret) await dispatch(recordAttempts({ lockedUntil: lockoutEnd(secret, Date.now()) }));
};
