import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { dataReplaced } from '../events';
import { handsFreeStarted } from '../handsFree/rules';
import type { RootState } from '../types';
import { workoutStarted } from '../workout/rules';

// Predicates for listeners.

/** Start was pressed, and not Resume. */
export const hasBegun = (action: UnknownAction, next: RootState, previous: RootState): boolean =>
  isAnyOf(workoutStarted, handsFreeStarted)(action) && !!next.data.liveWorkout && !previous.data.liveWorkout;

/** The workout under way has just been filed. */
export const hasFinished = (action: UnknownAction, next: RootState, previous: RootState): boolean =>
  !dataReplaced.match(action) &&
  !!previous.data.liveWorkout &&
  !next.data.liveWorkout &&
  next.data.reopenPoint?.workout.id === previous.data.liveWorkout.id;
