import { createSelector } from '@reduxjs/toolkit';
import { currentGoal } from '@/training/goal/currentGoal';
import { goalReachedBy } from '@/training/goal/reaching';
import { cautiousSetup } from '@/training/ladder/ladder';
import type { Setup } from '@/types/plan';
import { selectLatestMax, selectPastSessions, selectPastTests, selectProfile } from '../selectors';
import type { RootState } from '../types';

export const selectSetup = (state: RootState): Setup => state.data.profile?.setup ?? cautiousSetup;

export const selectGoal = createSelector([selectProfile, selectLatestMax], currentGoal);

export const selectGoalReachedBy = createSelector(
  [selectProfile, selectPastTests, selectPastSessions],
  (profile, tests, sessions) => goalReachedBy({ profile, tests, sessions }),
);
