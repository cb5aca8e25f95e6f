import { createSelector } from '@reduxjs/toolkit';
import { HOUR_MS } from '@/lib/calendar';
import { freshAdjustment } from '@/training/coach/adjusting';
import { estimateAt } from '@/training/coach/estimate';
import { patternAfterFlatRound, planAtLevel } from '@/training/coach/nextRound';
import { doubtIn } from '@/training/coach/progress';
import { timelineOf } from '@/training/coach/timeline';
import type { Evidence, Logbook } from '@/types/logbook';
import type { Adjustment, Level, Plan } from '@/types/plan';
import {
  selectActivePlan,
  selectEnrollments,
  selectPastSessions,
  selectPastTests,
  selectPlans,
  selectProfile,
} from '../selectors';
import type { RootState } from '../types';

/** The end of this hour. A break changes the estimate too slowly for a finer clock to matter. */
const selectHour = (): number => Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;

const selectEvidence = createSelector(
  [selectProfile, selectPastTests, selectPastSessions],
  (profile, tests, sessions): Evidence => ({ profile, tests, sessions }),
);

/** What the coach reads. It stays the same object while sets are logged and music plays. */
export const selectCoachBook = createSelector(
  [selectEvidence, selectPlans, selectEnrollments],
  (evidence, plans, enrollments): Logbook => ({
    ...evidence,
    plans,
    enrollments,
    deletedSessionIds: [],
    liveWorkout: null,
    reopenPoint: null,
  }),
);

export const selectTimeline = createSelector([selectEvidence, selectHour], timelineOf);
export const selectEstimate = createSelector([selectEvidence, selectHour], estimateAt);
export const selectDoubt = createSelector([selectTimeline], doubtIn);

/** The max that a plan started now is fitted to. */
export const selectFittingMax = (state: RootState): number => selectEstimate(state)?.reps ?? 0;

/** Each built-in plan as it would be if started now. */
export const selectLevelPlans = createSelector(
  [selectCoachBook, selectHour],
  (book, now): Record<Level, Plan> => ({
    beginner: planAtLevel(book, 'beginner', now),
    intermediate: planAtLevel(book, 'intermediate', now),
    advanced: planAtLevel(book, 'advanced', now),
  }),
);

export const selectPatternAfterFlatRound = createSelector(
  [selectCoachBook, selectHour],
  patternAfterFlatRound,
);

export function selectFreshAdjustment(state: RootState): Adjustment | null {
  const active = selectActivePlan(state);
  return active && freshAdjustment(active);
}
