import type { Backup } from '@/types/backup';
import { replaceData, storageProblem } from '../app/storage';
import type { AppThunk } from '../types';

export type ConfirmRestore = (backup: Backup) => Promise<boolean>;

/** Resolves to whether the data was replaced. When it rejects, nothing has changed. */
export type Restore = AppThunk<Promise<boolean>>;

export const restoreFrom =
  (bytes: Uint8Array, confirm: ConfirmRestore): Restore =>
  async (dispatch, getState) => {
    const { readBackup } = await import('@/db/backup/readBackup');
    const backup = readBackup(bytes);
    if (!(await confirm(backup))) return false;
    try {
      await dispatch(replaceData({ ...getState().data, ...backup.data }, 'restore'));
      return true;
    } catch (error) {
      throw new Error(`The backup could not be stored. ${storageProblem(error)}`, { cause: error });
    }
  };

export const restoreFromFile =
  (confirm: ConfirmRestore): Restore =>
  async (dispatch, _getState, { files }) => {
    const bytes = await files.pickBackupFile();
    return bytes !== null && dispatch(restoreFrom(bytes, confirm));
  };
