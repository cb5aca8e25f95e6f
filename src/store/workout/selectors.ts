import { createSelector } from '@reduxjs/toolkit';
import { finalTestOf } from '@/training/enrollments';
import { bestSet, lifetimeReps } from '@/training/totals';
import type { Session } from '@/types/workout';
import { selectEnrollments, selectPastSessions, selectSessions, selectTests } from '../selectors';
import type { RootState } from '../types';

export const selectLastSession = (state: RootState): Session | undefined => selectPastSessions(state).at(-1);

export const selectFinalTest = createSelector([selectEnrollments, selectSessions], (enrollments, sessions) =>
  finalTestOf({ enrollments, sessions }),
);

export const selectLifetime = createSelector([selectSessions, selectTests], (sessions, tests) => ({
  reps: lifetimeReps(sessions),
  bestSet: bestSet(sessions, tests),
}));
