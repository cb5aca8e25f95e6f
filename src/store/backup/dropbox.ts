import { toInstant } from '@/lib/calendar';
import { SignedOutError, type CloudBackup, type RemoteBackup } from '@/types/cloudLink';
import { unlinked } from '../dropbox/link';
import type { AppThunk } from '../types';
import { restoreFrom, type ConfirmRestore, type Restore } from './restore';
import { makeBackup } from './save';
import { cloudLinkChanged } from './slice';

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
