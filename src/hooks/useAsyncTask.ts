import { useCallback, useRef, useState } from 'react';
import { causeOf } from '@/lib/errors';
import { showToast } from './overlays';

export interface AsyncTask {
  /** The label of the work under way. */
  busyWith: string | null;
  failure: { message: string; retry: () => void } | null;
  run: (label: string, work: () => Promise<unknown>) => void;
}

/** Runs one piece of slow work at a time, and keeps its failure for the screen to show. */
export function useAsyncTask(): AsyncTask {
  const [status, setStatus] = useState<Omit<AsyncTask, 'run'>>({ busyWith: null, failure: null });
  const isBusy = useRef(false);

  const run = useCallback(function start(label: string, work: () => Promise<unknown>): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setStatus({ busyWith: label, failure: null });
    void work()
      .then(
        () => null,
        (error) => ({ message: causeOf(error), retry: () => start(label, work) }),
      )
      .then((failure) => {
        isBusy.current = false;
        // A toast about an earlier success would contradict the failure.
        if (failure) showToast(null);
        setStatus({ busyWith: null, failure });
      });
  }, []);

  return { ...status, run };
}
