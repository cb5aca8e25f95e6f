import { configureStore } from '@reduxjs/toolkit';
import { pausableStore } from './pausableStore';

test('a paused view keeps its state and wakes nobody, then catches up at once', () => {
  const store = configureStore({ reducer: (count = 0, { type }) => (type === 'add' ? count + 1 : count) });
  const view = pausableStore(store);
  const seen = [];
  const unsubscribe = view.subscribe(() => seen.push(view.getState()));
  view.dispatch({ type: 'add' });
  view.setPaused(true);
  view.dispatch({ type: 'add' });
  view.dispatch({ type: 'add' });
  expect([view.getState(), store.getState(), seen]).toEqual([1, 3, [1]]);
  view.setPaused(false);
  expect(seen).toEqual([1, 3]);
  unsubscribe();
  view.dispatch({ type: 'add' });
  view.setPaused(false);
  expect(seen).toEqual([1, 3]);
});
