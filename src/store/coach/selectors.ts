import { createSelector } from '@reduxjs/toolkit';
import type { Evidence } from '@/training/coach/timeline';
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

/** What the estimate reads. */
export const selectEvidence = createSelector(
  [selectProfile, selectTests, selectSessions],
  (profile, tests, sessions): Evidence => ({ profile, tests, sessions }),
);
