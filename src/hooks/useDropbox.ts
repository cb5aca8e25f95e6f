import { useCallback, useEffect, useState } from 'react';
import {
  backUpToDropbox,
  linkDropbox,
  listDropbox,
  restoreFromDropbox,
  unlinkDropbox,
} from '@/store/backup/dropbox';
import type { AppThunk } from '@/store/types';
import type { RemoteBackup } from '@/types/cloudLink';
import { showToast } from './overlays';
import { useAsyncTask, type AsyncTask } from './useAsyncTask';
import { goHomeIfRestored, useRestoreOffer, type RestoreOffer } from './useRestoreOffer';
import { useAppDispatch } from './useStore';

interface DropboxControls extends Omit<AsyncTask, 'run'> {
  /** Null until they have been listed. */
  backups: RemoteBackup[] | null;
  offer: RestoreOffer | null;
  connect: () => void;
  disconnect: () => void;
  backUp: () => void;
  restore: (name: string) => void;
}

const listIfConnected = (): AppThunk<Promise<RemoteBackup[] | null>> => async (dispatch, getState) =>
  getState().data.cloudLink.connected ? dispatch(listDropbox()) : null;

export function useDropbox(): DropboxControls {
  const dispatch = useAppDispatch();
  const { run, ...task } = useAsyncTask();
  const { offer, confirm } = useRestoreOffer();
  const [backups, setBackups] = useState<RemoteBackup[] | null>(null);

  /** If only the listing fails, Retry does not repeat the step before it. */
  const runThenList = useCallback(
    (label: string, step: AppThunk<Promise<void>>): void => {
      let isStepDone = false;
      run(label, async () => {
        if (!isStepDone) await dispatch(step);
        isStepDone = true;
        setBackups(await dispatch(listIfConnected()));
      });
    },
    [dispatch, run],
  );

  useEffect(() => runThenList('Loading', linkDropbox('resumeConnect')), [runThenList]);

  return {
    ...task,
    backups,
    offer,
    connect() {
      setBackups(null);
      runThenList('Connecting', linkDropbox('connect'));
    },
    disconnect: () => runThenList('Disconnecting', unlinkDropbox()),
    backUp: () =>
      runThenList('Backing up', async () => {
        await dispatch(backUpToDropbox());
        showToast({ message: 'Backed up to Dropbox.' });
      }),
    restore: (name) =>
      run('Restoring', () => dispatch(restoreFromDropbox(name, confirm)).then(goHomeIfRestored)),
  };
}
