// Runs the real store and services on the fakes in test/fakes, with Jest's clock.
import { AppState } from 'react-native';
import { deviceServices } from '@/services';
import { loadHistory } from '@/store/app/storage';
import { launch } from '@/store/launch';
import { phoneStorage } from './fakes/@react-native-async-storage+async-storage';
// The audio engine loads in the middle of a test, too late for its fakes to add their hooks.
import './fakes/expo-audio';
import './fakes/expo-speech';
import { centre, deliverDue } from './fakes/expo-notifications';
import { NOW, storageEntries } from './logbooks';

const appStateListeners = new Set<(state) => void>();

function setAppState(state) {
  Object.assign(AppState, { currentState: state });
  appStateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  appStateListeners.clear();
  setAppState('active');
  AppState.addEventListener = ((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  }) as any;
});

afterEach(() => jest.clearAllTimers());

/** Lets pending promises finish, without moving the clock. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Starts the app, as after a kill: the last copy's timers and listeners are gone. With `data`, storage holds just that. */
export async function startApp(data?, services = {}) {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  appStateListeners.clear();
  centre.listeners.clear();
  if (data) phoneStorage.reset(storageEntries(data));
  const store = launch({ ...deviceServices(), ...services });
  await store.dispatch(loadHistory());
  await settle();
  return store;
}

export async function lockPhone() {
  setAppState('inactive');
  setAppState('background');
  await settle();
}

export async function unlockPhone() {
  setAppState('active');
  await settle();
}

/** Moves the clock. While the phone is locked, JavaScript timers stay frozen. */
export async function passSeconds(seconds: number) {
  for (let left = seconds * 1000; left > 0; left -= 1000) {
    const step = Math.min(left, 1000);
    if (AppState.currentState === 'active') await jest.advanceTimersByTimeAsync(step);
    else jest.setSystemTime(Date.now() + step);
    await deliverDue();
  }
}
