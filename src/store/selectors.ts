import { createSelector } from '@reduxjs/toolkit';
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

export const selectActivePlan = createSelector([selectEnrollments, selectPlans], (enrollments, plans) =>
  activePlanOf({ enrollments, plans }),
);

export const selectLatestMax = createSelector(
  [selectTests, selectSessions, selectProfile],
  (tests, sessions, profile) => latestMax({ tests, sessions, profile }),
);
