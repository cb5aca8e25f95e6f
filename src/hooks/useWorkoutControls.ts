import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { selectLiveWorkout } from '@/store/selectors';
import type { AppDispatch } from '@/store/types';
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
import { doneSoFarText, hasWorkToSave } from '@/training/unfinished';
import type { LiveWorkout } from '@/types/workout';
import { ask, askToConfirm, type Choice } from './overlays';
import { useAppDispatch } from './useStore';

interface WorkoutControls {
  /** Starts the next day, or resumes the workout under way. */
  open(): void;
  openLighter(): void;
  log(index: number, reps: number): void;
  undo(): void;
  skipRest(): void;
  shiftRest(seconds: number): void;
  finishPlan(): void;
  /** Files the workout as it stands. */
  save(): void;
  askToEnd(): Promise<void>;
  askToDiscard(): Promise<void>;
}

const SAVE: Choice<'save'> = { value: 'save', label: 'Save and end' };
export const DISCARD: Choice<'discard'> = { value: 'discard', label: 'Discard workout', kind: 'danger' };

function controlsFor(dispatch: AppDispatch): WorkoutControls {
  const liveWorkout = (): LiveWorkout | null => dispatch((_, getState) => selectLiveWorkout(getState()));
  const save = (): void => void dispatch(workoutEndedEarly(Date.now()));

  function open(lighter: boolean): void {
    dispatch(workoutStarted({ id: nanoid(), now: Date.now(), lighter }));
    router.navigate('/workout');
  }

  return {
    open: () => open(false),
    openLighter: () => open(true),
    log: (index, reps) => dispatch(setLogged({ index, reps, now: Date.now() })),
    undo: () => dispatch(setUndone(Date.now())),
    skipRest: () => dispatch(restSkipped(Date.now())),
    shiftRest: (seconds) => dispatch(restShifted({ seconds, now: Date.now() })),
    finishPlan: () => dispatch(planFinished(Date.now())),
    save,
    async askToEnd() {
      const workout = liveWorkout();
      if (!workout) return;
      const canSave = hasWorkToSave(workout);
      const choice = await ask<'save' | 'discard'>({
        title: 'End this workout?',
        message: `${doneSoFarText(workout)} ${canSave ? 'Saving adds that to your history.' : 'This day stays next.'}`,
        choices: canSave ? [SAVE, DISCARD] : [DISCARD],
        dismissLabel: 'Keep training',
      });
      if (choice === 'save') save();
      else if (choice) dispatch(workoutDiscarded());
    },
    async askToDiscard() {
      const workout = liveWorkout();
      if (!workout) return;
      const message = `${doneSoFarText(workout)} That will be lost, and this day stays next.`;
      if (
        !hasWorkToSave(workout) ||
        (await askToConfirm({ ...DISCARD, title: 'Discard this workout?', message }))
      )
        dispatch(workoutDiscarded());
    },
  };
}

export function useWorkoutControls(): WorkoutControls {
  const dispatch = useAppDispatch();
  return useMemo(() => controlsFor(dispatch), [dispatch]);
}
