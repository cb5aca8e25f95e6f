import { deviceServices } from '@/services';
import { openData } from './app/storage';
import { createAppStore, type AppStore } from './createStore';

let running: AppStore | undefined;

/** Builds the store and starts loading. It needs no screen, since a notification button can start the app. */
export function launch(services = deviceServices()): AppStore {
  running = createAppStore(services);
  void running.dispatch(openData());
  return running;
}

export const runningStore = (): AppStore => running ?? launch();
