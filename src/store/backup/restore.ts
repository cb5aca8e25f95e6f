import { fingerprintOf } from '@/db/fingerprint';
import { NoRoomToKeepError } from '@/db/generations';
import type { Backup } from '@/types/backup';
import { replaceData, saveData, storageProblem } from '../app/storage';
import type { AppThunk } from '../types';
import { selectHasDataToSave } from './save';

/** It is asked a second time, with `canUndo` false, if the present data turns out to have no room to stay. */
export type ConfirmRestore = (backup: Backup & { canUndo: boolean }) => Promise<boolean>;

/** Resolves to whether the data was replaced. When it rejects, nothing has changed. */
export type Restore = AppThunk<Promise<boolean>>;

const replaceWith =
  ({ data }: Backup, canUndo: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database }) => {
    const isKeeping = canUndo && selectHasDataToSave(getState());
    // What is kept is what storage holds, so that must be all of it.
    if (isKeeping && !(await dispatch(saveData()))) throw new NoRoomToKeepError();
    const { current, kept } = database.generations;
    const replaced = isKeeping ? [{ ...current, at: Date.now(), fingerprint: fingerprintOf(data) }] : [];
    await dispatch(
      replaceData({ ...getState().data, ...data }, 'restore', canUndo ? [...kept, ...replaced] : []),
    );
  };

export const restoreFrom =
  (bytes: Uint8Array, confirm: ConfirmRestore): Restore =>
  async (dispatch) => {
    const { readBackup } = await import('@/db/backup/readBackup');
    const backup = readBackup(bytes);

    async function attempt(canUndo: boolean): Promise<boolean> {
      if (!(await confirm({ ...backup, canUndo }))) return false;
      try {
        await dispatch(replaceWith(backup, canUndo));
        return true;
      } catch (error) {
        if (error instanceof NoRoomToKeepError) return attempt(false);
        throw new Error(`The backup could not be stored. ${storageProblem(error)}`, { cause: error });
      }
    }
    return attempt(true);
  };

export const restoreFromFile =
  (confirm: ConfirmRestore): Restore =>
  async (dispatch, _getState, { files }) => {
    const bytes = await files.pickBackupFile();
    return bytes !== null && dispatch(restoreFrom(bytes, confirm));
  };
