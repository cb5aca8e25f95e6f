import type { Kept } from '@/db/generations';
import { isStorageFull, reserveRoom } from '@/db/packing';
import { WEEK_MS } from '@/lib/calendar';
import { causeOf } from '@/lib/errors';
import type { StoredData } from '@/types/storedData';
import { dataOpened, dataReplaced, historyLoaded, tabReplaced } from '../events';
import type { AppThunk } from '../types';
import { loadFailed, saveEnded, storageSurveyed } from './slice';

export const UNDO_RESTORE_MS = WEEK_MS;

/** Why a write failed, as a sentence for the trainee. */
export const storageProblem = (error: unknown): string =>
  isStorageFull(error) ? 'There is no storage space left for this app.' : causeOf(error);

const surveyStorage =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    const lastRestore = database.generations.kept.at(-1) ?? null;
    dispatch(storageSurveyed({ lastRestore, setAsideCount: await database.damaged.count() }));
  };

/** The next launch repeats this, so a failure is not reported. */
const tidyStorage =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { database, lifecycle }) => {
    if (!lifecycle.holdsStorage()) return;
    await database.generations.dropKeptBefore(Date.now() - UNDO_RESTORE_MS);
    if (database.isOutdated) await database.save(getState().data);
    await reserveRoom(database.storage);
  };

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
        dispatch(historyLoaded(await database.readOlder()));
        await Promise.allSettled([dispatch(tidyStorage())]);
        await dispatch(surveyStorage());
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

/** Swaps all data at once, and erases all but `kept`. It rejects, with nothing changed, if that does not fit. */
export const replaceData =
  (replacement: StoredData, reason: 'restore' | 'reset', kept: Kept[] = []): AppThunk<Promise<void>> =>
  (dispatch, getState, { database, lifecycle }) =>
    database.enqueue(async () => {
      if (!lifecycle.holdsStorage()) throw new Error('The app is open in another tab.');
      // Without the sync record, a late message from the watch would bring back workouts that this erases.
      const data = { ...replacement, watchLink: getState().data.watchLink };
      if (reason === 'reset') await database.damaged.clear();
      await database.replace(data, kept);
      dispatch(dataReplaced({ data, reason }));
      await Promise.allSettled([dispatch(surveyStorage())]);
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
