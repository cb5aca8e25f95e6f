import { isAnyOf } from '@reduxjs/toolkit';
import { wasLongAway } from '@/lib/lockout';
import { storageProblem } from '../app/storage';
import { appHidden, appShown, dataOpened, dataReplaced } from '../events';
import type { Effects } from '../types';
import { saveLockoutProgress } from './attempts';
import { readPasscode, removePasscode } from './passcode';
import { selectHasPasscode, selectIsInLockout, selectMayHavePasscode } from './selectors';
import { activeChanged, locked, lockFaulted, secretRead } from './slice';

const SAVE_LOCKOUT_EVERY_MS = 1000;

export const lockEffects: Effects = ({ listen, dispatch, getState, services: { lock } }) => {
  let left = lock.readClocks();
  listen({ actionCreator: appHidden, effect: () => void (left = lock.readClocks()) });
  listen({
    actionCreator: appShown,
    effect: () => {
      if (wasLongAway(left, lock.readClocks())) dispatch(locked());
    },
  });

  let lockoutTimer: ReturnType<typeof setInterval> | undefined;
  listen({
    predicate: (_action, next, previous) => selectIsInLockout(next) !== selectIsInLockout(previous),
    effect: (action) => {
      clearInterval(lockoutTimer);
      if (!selectIsInLockout(getState())) return;
      const save = (): void => void dispatch(saveLockoutProgress());
      lockoutTimer = setInterval(save, SAVE_LOCKOUT_EVERY_MS);
      // After a relaunch the steady clock may have restarted, and the wait must count from its new reading.
      if (secretRead.match(action)) save();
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
