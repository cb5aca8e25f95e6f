import { useCallback, useEffect, useRef, useState } from 'react';
import { causeOf } from '@/lib/errors';
import { backUpToDropbox, listDropbox, restoreFromDropbox } from '@/store/backup/dropbox';
import { linkDropbox, unlinkDropbox } from '@/store/dropbox/link';
import { unseenFailureSet } from '@/store/dropbox/slice';
import type { AppThunk } from '@/store/types';
import type { RemoteBackup } from '@/types/cloudLink';
import { showToast } from './overlays';
import { useAsyncTask, type AsyncTask } from './useAsyncTask';
import { goHomeIfRestored, useRestoreOffer, type RestoreOffer } from './useRestoreOffer';
import { useAppDispatch } from './useStore';

interface DropboxControls extends Omit<AsyncTask, 'run'> {
  /** Null until they have been listed. */
  backups: RemoteBackup[] | null;
  /** Kept apart from `failure`, since the step before a failed listing has still worked. */
  listProblem: string | null;
  offer: RestoreOffer | null;
  connect: () => void;
  disconnect: () => void;
  backUp: () => void;
  reloadList: () => void;
  restore: (name: string) => void;
}

const listIfConnected = (): AppThunk<Promise<RemoteBackup[] | null>> => async (dispatch, getState) =>
  getState().data.cloudLink.connected ? dispatch(listDropbox()) : null;

export function useDropbox(): DropboxControls {
  const dispatch = useAppDispatch();
  const { run, ...task } = useAsyncTask();
  const { offer, confirm } = useRestoreOffer();
  const [backups, setBackups] = useState<RemoteBackup[] | null>(null);
  const [listProblem, setListProblem] = useState<string | null>(null);
  const hasLeft = useRef(false);

  const runThenList = useCallback(
    (label: string, step?: AppThunk<Promise<void>>): void =>
      run(label, async () => {
        setListProblem(null);
        if (step) await dispatch(step);
        await dispatch(listIfConnected()).then(setBackups, (error) => {
          setBackups(null);
          setListProblem(causeOf(error));
        });
      }),
    [dispatch, run],
  );

  /** The work goes on if the trainee leaves the screen, so its failure must follow them. */
  const reportedAs =
    (title: string, step: AppThunk<Promise<void>>): AppThunk<Promise<void>> =>
    () =>
      dispatch(step).catch((error) => {
        if (hasLeft.current) dispatch(unseenFailureSet({ title, message: causeOf(error) }));
        throw error;
      });

  useEffect(() => {
    hasLeft.current = false;
    runThenList('Loading', linkDropbox('resumeConnect'));
    return () => void (hasLeft.current = true);
  }, [runThenList]);

  async function backUp(): Promise<void> {
    await dispatch(backUpToDropbox());
    showToast({ message: 'Backed up to Dropbox.' });
  }

  return {
    ...task,
    backups,
    listProblem,
    offer,
    connect() {
      setBackups(null);
      runThenList('Connecting', reportedAs('Dropbox is not connected', linkDropbox('connect')));
    },
    disconnect: () =>
      runThenList('Disconnecting', reportedAs('Dropbox could not sign you out', unlinkDropbox())),
    backUp: () => runThenList('Backing up', reportedAs('The backup to Dropbox failed', backUp)),
    reloadList: () => runThenList('Loading'),
    restore: (name) =>
      run('Restoring', () => dispatch(restoreFromDropbox(name, confirm)).then(goHomeIfRestored)),
  };
}
