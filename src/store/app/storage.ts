import { causeOf } from '@/lib/errors';
import type { StoredData } from '@/types/storedData';
import { dataOpened, dataReplaced, historyLoaded, tabReplaced } from '../events';
import type { AppThunk } from '../types';
import { loadFailed, saveEnded, setAsideCounted } from './slice';

const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|ENOSPC|no space|out of space/i;

/** Why a write failed, as a sentence for the trainee. */
export const storageProblem = (error: unknown): string =>
  STORAGE_FULL.test(String(error)) ? 'There is no storage space left for this app.' : causeOf(error);

/** Reads the first screen's data, once. Resolves to whether it is in. */
export const openData =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { database, lifecycle }) =>
    database.enqueue(async () => {
      if (getState().app.loaded !== 'nothing') return true;
      try {
        lifecycle.claimStorage(() => dispatch(tabReplaced()));
        dispatch(dataOpened(await database.open()));
        return true;
      } catch (error) {
        dispatch(loadFailed(storageProblem(error)));
        return false;
      }
    });

/** Reads everything, once. Await it before any work that needs old sessions or inactive plans. */
export const loadHistory =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { database }) => {
    if (getState().app.loaded === 'all') return true;
    if (!(await dispatch(openData()))) return false;
    return database.enqueue(async () => {
      if (getState().app.loaded === 'all') return true;
      try {
        await Promise.allSettled([database.dropLeftovers()]);
        dispatch(historyLoaded(await database.readOlder()));
        dispatch(setAsideCounted(await database.damaged.count()));
        if (database.isOutdated) void dispatch(saveData());
        return true;
      } catch (error) {
        dispatch(loadFailed(storageProblem(error)));
        return false;
      }
    });
  };

/** Resolves to whether all changes so far are stored. A failure is shown, and the data stays in memory. */
export const saveData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { database, lifecycle }) => {
    if (!(await dispatch(loadHistory()))) return false;
    return database.enqueue(async () => {
      if (!lifecycle.holdsStorage()) return false;
      const problem = await database.save(getState().data).then(() => null, storageProblem);
      if (problem !== getState().app.saveError) dispatch(saveEnded(problem));
      return problem === null;
    });
  };

/** Swaps all data at once. It rejects, with nothing changed, if storage cannot take the new data. */
export const replaceData =
  (replacement: StoredData, reason: 'restore' | 'reset'): AppThunk<Promise<void>> =>
  (dispatch, getState, { database, lifecycle }) =>
    database.enqueue(async () => {
      if (!lifecycle.holdsStorage()) throw new Error('The app is open in another tab.');
      // Without it, a late message from the watch would bring back workouts that this erases.
      const data = { ...replacement, watchLink: getState().data.watchLink };
      if (reason === 'reset') {
        await database.damaged.clear();
        dispatch(setAsideCounted(0));
      }
      await database.replace(data);
      dispatch(dataReplaced({ data, reason }));
    });

export const saveSetAside =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { database, files }) => {
    await files.saveTextFile('pull-up-coach-unreadable-data.json', await database.damaged.toJson());
  };

export const retakeTab =
  (): AppThunk =>
  (_dispatch, _getState, { lifecycle }) =>
    lifecycle.retakeStorage();
