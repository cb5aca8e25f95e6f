import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useMemo } from 'react';
import {
  planFinished,
  restShifted,
  restSkipped,
  setLogged,
  setUndone,
  workoutDiscarded,
  workoutEndedEarly,
  workoutStarted,
} from '@/store/workout/rules';
import type { AppDispatch } from '@/store/types';
import { countOf } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { ask, type Choice } from './overlays';
import { useAppDispatch } from './useStore';

interface WorkoutControls {
  /** Starts the next day, or resumes the workout under way. */
  open(): void;
  log(index: number, reps: number): void;
  undo(): void;
  skipRest(): void;
  shiftRest(seconds: number): void;
  finishPlan(): void;
  askToEnd(workout: LiveWorkout): Promise<void>;
}

const SAVE: Choice<'save'> = { value: 'save', label: 'Save and end' };
const DISCARD: Choice<'discard'> = { value: 'discard', label: 'Discard workout', kind: 'danger' };

const controlsFor = (dispatch: AppDispatch): WorkoutControls => ({
  open() {
    dispatch(workoutStarted({ id: nanoid(), now: Date.now() }));
    router.navigate('/workout');
  },
  log: (index, reps) => dispatch(setLogged({ index, reps, now: Date.now() })),
  undo: () => dispatch(setUndone(Date.now())),
  skipRest: () => dispatch(restSkipped(Date.now())),
  shiftRest: (seconds) => dispatch(restShifted({ seconds, now: Date.now() })),
  finishPlan: () => dispatch(planFinished(Date.now())),
  async askToEnd({ sets }) {
    const hasSets = sets.length > 0;
    const choice = await ask<'save' | 'discard'>({
      title: 'End this workout?',
      message: hasSets
        ? `You have logged ${countOf(sets.length, 'set')}. Saving adds that to your history. Either way, this day stays next.`
        : 'Nothing is logged yet, and this day stays next.',
      choices: hasSets ? [SAVE, DISCARD] : [DISCARD],
      dismissLabel: 'Keep training',
    });
    if (choice) dispatch(choice === 'save' ? workoutEndedEarly(Date.now()) : workoutDiscarded());
  },
});

export function useWorkoutControls(): WorkoutControls {
  const dispatch = useAppDispatch();
  return useMemo(() => controlsFor(dispatch), [dispatch]);
}
