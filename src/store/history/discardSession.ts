import type { Session } from '@/types/workout';
import { selectActivePlan } from '../selectors';
import type { AppThunk } from '../types';
import { removalUndone, sessionRemoved } from './rules';

/** Deletes a workout, and returns the function that brings it back. */
export const discardSession =
  (session: Session): AppThunk<() => void> =>
  (dispatch, getState) => {
    const logbookStart = getState().data.profile?.createdAt;
    const before = selectActivePlan(getState())?.enrollment;
    dispatch(sessionRemoved(session.id));
    const after = selectActivePlan(getState())?.enrollment;
    return () => {
      // After a reset, or a restore of another logbook, the workout has no place to go back to.
      if (getState().data.profile?.createdAt === logbookStart)
        dispatch(removalUndone({ session, before, after }));
    };
  };
