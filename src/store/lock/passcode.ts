import { hasInstallMarker, removeInstallMarker, writeInstallMarker } from '@/db/installMarker';
import { noFailures } from '@/lib/lockout';
import { causeOf } from '@/lib/errors';
import type { AppThunk } from '../types';
import { biometricsSwitched, secretChanged, secretRead, secretUnreadable } from './slice';

/** Without the marker a secret is never read, so a failed removal is harmless. The next launch tries again. */
const dropUnmarkedSecret =
  (): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, { lock }) =>
    Promise.allSettled([lock.deleteSecret()]);

export const readPasscode =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, lock }) => {
    try {
      const isMarked = await hasInstallMarker(database.storage);
      dispatch(secretRead(isMarked ? await lock.readSecret() : null));
      if (!isMarked) await dispatch(dropUnmarkedSecret());
    } catch (error) {
      dispatch(
        secretUnreadable(`The passcode could not be read, so the app stays locked. ${causeOf(error)}`),
      );
    }
  };

/** Rejects, with the lock as it was, if the passcode cannot be stored. */
export const setPasscode =
  (passcode: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, lock }) => {
    const salt = lock.newSalt();
    const secret = { passcodeHash: await lock.hashPasscode(passcode, salt), salt, ...noFailures };
    await lock.writeSecret(secret);
    if (!getState().lock.secret) {
      // The marker comes last, so that a secret left by an earlier install is never taken for this one's.
      await writeInstallMarker(database.storage);
      dispatch(biometricsSwitched(false));
    }
    dispatch(secretChanged(secret));
  };

/** Rejects, with the passcode still on, if that cannot be stored. */
export const removePasscode =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await removeInstallMarker(database.storage);
    dispatch(secretChanged(null));
    dispatch(biometricsSwitched(false));
    await dispatch(dropUnmarkedSecret());
  };
