import type { Store } from '@reduxjs/toolkit';

interface PausableStore<State> extends Store<State> {
  setPaused(isPaused: boolean): void;
}

/** A view of `store` that, while paused, keeps showing one state and wakes nobody. Actions still go through. */
export function pausableStore<State>(store: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>();
  let held: State | undefined;
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => held === undefined && listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused) {
      held = isPaused ? store.getState() : undefined;
      if (!isPaused) for (const listener of listeners) listener();
    },
  };
}
