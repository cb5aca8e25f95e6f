import type { UnknownAction } from '@reduxjs/toolkit';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { selectActivePlan } from '../selectors';
import type { AppThunk } from '../types';
import { removalUndone, sessionRemoved, testRemoved, testRestored } from './rules';

// Each deletes a record, and returns the function that brings it back.

const undoWith =
  (action: UnknownAction): AppThunk<() => void> =>
  (dispatch, getState) => {
    const logbookStart = getState().data.profile?.createdAt;
    return () => {
      // After a reset, or a restore of another logbook, the record has no place to go back to.
      if (getState().data.profile?.createdAt === logbookStart) dispatch(action);
    };
  };

export const discardSession =
  (session: Session): AppThunk<() => void> =>
  (dispatch, getState) => {
    const before = selectActivePlan(getState())?.enrollment;
    dispatch(sessionRemoved(session.id));
    const after = selectActivePlan(getState())?.enrollment;
    return dispatch(undoWith(removalUndone({ session, before, after })));
  };

export const discardTest =
  (test: MaxTest): AppThunk<() => void> =>
  (dispatch) => {
    dispatch(testRemoved(test.id));
    return dispatch(undoWith(testRestored(test)));
  };
