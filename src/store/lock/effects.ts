import { isAnyOf } from '@reduxjs/toolkit';
import { wasLongAway } from '@/lib/lockout';
import { storageProblem } from '../app/storage';
import { appHidden, appShown, dataOpened, dataReplaced } from '../events';
import type { Effects } from '../types';
import { readPasscode, removePasscode } from './passcode';
import { selectHasPasscode, selectMayHavePasscode } from './selectors';
import { activeChanged, locked, lockFaulted } from './slice';

export const lockEffects: Effects = ({ listen, dispatch, getState, services: { lock } }) => {
  let left = lock.readClocks();
  listen({ actionCreator: appHidden, effect: () => void (left = lock.readClocks()) });
  listen({
    actionCreator: appShown,
    effect: () => {
      if (wasLongAway(left, lock.readClocks())) dispatch(locked());
    },
  });

  lock.onActiveChange((isActive) => dispatch(activeChanged(isActive)));
  listen({
    predicate: (_action, next, previous) => selectHasPasscode(next) !== selectHasPasscode(previous),
    effect: () => lock.hideFromRecents(selectHasPasscode(getState())),
  });

  listen({
    predicate: (action, state) =>
      dataReplaced.match(action) && action.payload.reason === 'reset' && selectMayHavePasscode(state),
    effect: () =>
      dispatch(removePasscode()).catch((error) => {
        dispatch(lockFaulted(`The passcode could not be removed. ${storageProblem(error)}`));
      }),
  });

  void dispatch(readPasscode());
  listen({
    matcher: isAnyOf(dataOpened, appShown),
    effect: () => (getState().lock.status === 'unreadable' ? dispatch(readPasscode()) : undefined),
  });
};
