import { addListener } from '@reduxjs/toolkit';
import { isWaiting } from '@/lib/lockout';
import type { AppDispatch, AppThunk, RootState } from '../types';

/** True while the app's screens must stay hidden, which includes not knowing whether there is a passcode. */
export const selectIsLocked = ({ lock }: RootState): boolean => lock.status !== 'open';

export const selectHasPasscode = ({ lock }: RootState): boolean => lock.secret !== null;

export const selectIsInLockout = ({ lock }: RootState): boolean =>
  lock.secret !== null && isWaiting(lock.secret);

/** True unless the app knows that there is no passcode. */
export const selectMayHavePasscode = (state: RootState): boolean =>
  selectIsLocked(state) || selectHasPasscode(state);

/** Resolves once the first read of the passcode has ended, either way. */
export const lockSettled = (): AppThunk<Promise<void>> => (dispatch, getState) =>
  new Promise((resolve) => {
    if (getState().lock.status !== 'reading') return resolve();
    dispatch(
      addListener.withTypes<RootState, AppDispatch>()({
        predicate: (_action, { lock }) => lock.status !== 'reading',
        effect: (_action, { unsubscribe }) => {
          unsubscribe();
          resolve();
        },
      }),
    );
  });
