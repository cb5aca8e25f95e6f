import { toInstant } from '@/lib/calendar';
import { causeOf } from '@/lib/errors';
import { SignedOutError, type CloudBackup, type RemoteBackup } from '@/types/cloudLink';
import { saveData } from '../app/storage';
import type { AppThunk } from '../types';
import { restoreFrom, type ConfirmRestore, type Restore } from './restore';
import { makeBackup } from './save';
import { cloudLinkChanged } from './slice';

const unlinked = (): ReturnType<typeof cloudLinkChanged> =>
  cloudLinkChanged({ connected: false, accountLabel: '', lastBackupAt: null });

export const isDropboxSetUp =
  (): AppThunk<boolean> =>
  (_dispatch, _getState, { dropbox }) =>
    dropbox.isSetUp();

const withFolder =
  <T>(work: (folder: CloudBackup) => Promise<T>): AppThunk<Promise<T>> =>
  async (dispatch, getState, { dropbox }) => {
    try {
      // iOS keeps tokens across a reinstall, so having one does not mean being connected.
      if (!getState().data.cloudLink.connected) throw new SignedOutError();
      return await work(await dropbox.openAccount());
    } catch (error) {
      if (error instanceof SignedOutError) {
        dispatch(unlinked());
        await dropbox.forgetTokens();
      }
      throw error;
    }
  };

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

export const unlinkDropbox =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { dropbox }) => {
    const account = await dropbox.openAccount();
    try {
      await account.disconnect();
    } catch (error) {
      const advice = 'This device is disconnected. To be sure, remove the app in your Dropbox settings too.';
      throw new Error(`${causeOf(error)} ${advice}`, { cause: error });
    } finally {
      dispatch(unlinked());
    }
  };

export const listDropbox = (): AppThunk<Promise<RemoteBackup[]>> => withFolder((folder) => folder.list());

export const backUpToDropbox = (): AppThunk<Promise<void>> => async (dispatch) => {
  const { name, json } = await dispatch(makeBackup());
  await dispatch(withFolder((folder) => folder.upload(name, json)));
  dispatch(cloudLinkChanged({ lastBackupAt: toInstant(Date.now()) }));
};

export const restoreFromDropbox =
  (name: string, confirm: ConfirmRestore): Restore =>
  async (dispatch) =>
    dispatch(restoreFrom(await dispatch(withFolder((folder) => folder.download(name))), confirm));
