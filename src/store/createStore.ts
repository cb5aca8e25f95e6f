import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '@/services';
import { alertEffects } from './alerts/effects';
import { appEffects } from './app/effects';
import { cueEffects } from './cues/effects';
import { handsFreeEffects } from './handsFree/effects';
import { libraryEffects } from './library/effects';
import { dropboxEffects } from './dropbox/effects';
import { lockEffects } from './lock/effects';
import { musicEffects } from './music/effects';
import { workoutMusicEffects } from './music/workoutMusic';
import { rootReducer } from './reducer';
import { reminderEffects } from './reminders/effects';
import { shareEffects } from './share/effects';
import type { AppDispatch, RootState } from './types';
import { watchEffects } from './watch/effects';
import { clockWatchEffects } from './workout/clockWatch';
import { workoutEffects } from './workout/effects';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const effects = [
  appEffects,
  lockEffects,
  workoutEffects,
  clockWatchEffects,
  alertEffects,
  musicEffects,
  workoutMusicEffects,
  cueEffects,
  handsFreeEffects,
  libraryEffects,
  reminderEffects,
  dropboxEffects,
  shareEffects,
  watchEffects,
];

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // Both checks walk the whole history on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  const { dispatch, getState } = store;
  for (const start of effects) start({ listen: listeners.startListening, dispatch, getState, services });
  return store;
}
