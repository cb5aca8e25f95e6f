import { Workbox } from 'workbox-window';

/** Downloads that the first screen does not need wait this long, until it has settled. */
export const START_UP_MS = 3000;

/** A version found during this visit is offered. One that was already waiting is taken at once. */
export function keepAvailableOffline(onUpdate: (apply: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', ({ wasWaitingBeforeRegister }) => {
    const apply = (): void => {
      workbox.addEventListener('controlling', () => location.reload());
      workbox.messageSkipWaiting();
    };
    if (wasWaitingBeforeRegister) apply();
    else onUpdate(apply);
  });
  // Where a browser refuses service workers, the app still runs online.
  const register = (): unknown => Promise.allSettled([workbox.register()]);
  setTimeout(register, navigator.serviceWorker.controller ? 0 : START_UP_MS);
}

/** Asks the browser not to clear the app's data when space is short. */
export function keepDataStored(): void {
  void navigator.storage?.persist?.();
}
