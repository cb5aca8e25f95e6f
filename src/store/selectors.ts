import { createSelector } from '@reduxjs/toolkit';
import { firstOf, pastCount } from '@/training/asOf';
import { latestMax } from '@/training/maxes';
import { activePlanOf } from '@/training/enrollments';
import type { StoredData } from '@/types/storedData';
import type { RootState } from './types';

const part =
  <Name extends keyof StoredData>(name: Name) =>
  (state: RootState): StoredData[Name] =>
    state.data[name];

export const selectProfile = part('profile');
export const selectTests = part('tests');
export const selectPlans = part('plans');
export const selectEnrollments = part('enrollments');
export const selectSessions = part('sessions');
export const selectLiveWorkout = part('liveWorkout');

export const selectHasProfile = (state: RootState): boolean => selectProfile(state) !== null;
export const selectIsTraining = (state: RootState): boolean => selectLiveWorkout(state) !== null;

// Without records dated in the future. The clock is read again whenever the state changes.
export const selectPastSessions = createSelector(
  [selectSessions, (state: RootState) => pastCount(state.data.sessions, Date.now())],
  (sessions, count) => firstOf(sessions, count),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);
export const selectPastTests = createSelector(
  [selectTests, (state: RootState) => pastCount(state.data.tests, Date.now())],
  (tests, count) => firstOf(tests, count),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export const selectActivePlan = createSelector([selectEnrollments, selectPlans], (enrollments, plans) =>
  activePlanOf({ enrollments, plans }),
);

export const selectLatestMax = createSelector(
  [selectPastTests, selectPastSessions, selectProfile],
  (tests, sessions, profile) => latestMax({ tests, sessions, profile }),
);
