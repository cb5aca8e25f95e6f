import { createSelector } from '@reduxjs/toolkit';
import { bestSet, lifetimeReps } from '@/training/totals';
import type { Session } from '@/types/workout';
import { selectSessions, selectTests } from '../selectors';
import type { RootState } from '../types';

export const selectLastSession = (state: RootState): Session | undefined => state.data.sessions.at(-1);

export const selectLifetime = createSelector([selectSessions, selectTests], (sessions, tests) => ({
  reps: lifetimeReps(sessions),
  bestSet: bestSet(sessions, tests),
}));
