import { createSelector } from '@reduxjs/toolkit';
import type { Logbook } from '@/types/logbook';
import {
  selectEnrollments,
  selectLiveWorkout,
  selectPlans,
  selectProfile,
  selectSessions,
  selectTests,
} from '../selectors';

/** What the coach reads. It stays the same object while sets are logged and music plays. */
export const selectCoachBook = createSelector(
  [selectProfile, selectTests, selectPlans, selectEnrollments, selectSessions],
  (profile, tests, plans, enrollments, sessions): Logbook => ({
    profile,
    tests,
    plans,
    enrollments,
    sessions,
    deletedSessionIds: [],
    liveWorkout: null,
    reopenPoint: null,
  }),
);

export const selectIsTraining = createSelector([selectLiveWorkout], (workout) => workout !== null);
