import { writeBackup } from '@/db/backup/writeBackup';
import type { SaveOutcome } from '@/services/files/types';
import { hasTraining } from '@/training/profileRecovery';
import type { BackupFile } from '@/types/backup';
import { loadHistory } from '../app/storage';
import type { AppThunk, RootState } from '../types';

export const selectHasDataToSave = ({ data }: RootState): boolean =>
  data.profile !== null || hasTraining(data);

/** It reads memory, so changes that storage had no room for are in it too. */
export const makeBackup =
  (): AppThunk<Promise<BackupFile>> =>
  async (dispatch, getState, { files }) => {
    if (!(await dispatch(loadHistory()))) {
      throw new Error('Your history could not be read, so the backup would be incomplete.');
    }
    return writeBackup(getState().data, files.deviceName(), Date.now());
  };

export const saveBackupFile =
  (): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch, _getState, { files }) => {
    const { name, json } = await dispatch(makeBackup());
    return files.saveTextFile(name, json);
  };
