import { causeOf } from '@/lib/errors';
import { saveData } from '../app/storage';
import { cloudLinkChanged } from '../backup/slice';
import type { AppThunk } from '../types';

export const unlinked = (): ReturnType<typeof cloudLinkChanged> =>
  cloudLinkChanged({ connected: false, accountLabel: '', lastBackupAt: null });

export const linkDropbox =
  (step: 'connect' | 'resumeConnect'): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { dropbox }) => {
    // A browser leaves the page to sign in, which would lose whatever is only in memory.
    if (step === 'connect' && !(await dispatch(saveData()))) {
      throw new Error('Your latest changes are not saved yet. Save a backup file instead.');
    }
    const accountLabel = await (await dropbox.openAccount())[step]();
    if (accountLabel !== null) dispatch(cloudLinkChanged({ connected: true, accountLabel }));
  };

/** Forgets the tokens and revokes them. When it rejects, only the revoking has failed. */
export const revokeSignIn =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { dropbox }) => {
    try {
      const account = await dropbox.openAccount().catch(async (error) => {
        await dropbox.forgetTokens();
        throw error;
      });
      await account.disconnect();
    } catch (error) {
      const advice =
        'This device is disconnected, but Dropbox did not confirm it. To be sure, remove the app in your Dropbox settings too.';
      throw new Error(`${advice} (${causeOf(error)})`, { cause: error });
    }
  };

export const unlinkDropbox = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(revokeSignIn()).finally(() => dispatch(unlinked()));
