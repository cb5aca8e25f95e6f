import { useMemo } from 'react';
import {
  handsFreeLeft,
  handsFreePaused,
  handsFreeResumed,
  handsFreeSaved,
  repsEntered,
  stageEnded,
  waitShifted,
} from '@/store/handsFree/rules';
import type { AppDispatch, AppThunk } from '@/store/types';
import { workoutDiscarded } from '@/store/workout/rules';
import { begunSets, finishedSets } from '@/training/handsFree/review';
import { isHandsFree, type HandsFreeWorkout, type Stage } from '@/training/handsFree/timeline';
import { ask, askToConfirm, type Choice } from './overlays';
import { useCountEditor, type RepCount } from './useRepCount';
import { useAppDispatch } from './useStore';
import { DISCARD } from './useWorkoutControls';

interface HandsFreeControls {
  pause(): void;
  resume(): void;
  shift(stage: Stage, seconds: number): void;
  end(stage: Stage): void;
  save(): void;
  askToLeave(): Promise<void>;
  askToEnd(workout: HandsFreeWorkout): Promise<void>;
  askToDiscard(): Promise<void>;
}

const REVIEW: Choice<'review'> = { value: 'review', label: 'Review and save' };

/** Pauses while it asks, so that the sets it lists are the sets that get logged. */
const leaveIfConfirmed = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const workout = getState().data.liveWorkout;
  if (!isHandsFree(workout)) return;
  const wasRunning = workout.handsFree.pause === null;
  const now = Date.now();
  if (wasRunning) dispatch(handsFreePaused({ cause: 'trainee', now }));
  const reps = finishedSets(workout, now).map((set) => set.reps);
  const isConfirmed =
    reps.length === 0 ||
    (await askToConfirm({
      title: 'Leave hands-free?',
      message: `Reps logged so far: ${reps.join(', ')}. Tap a set afterwards to correct it.`,
      label: 'Go on by hand',
      dismissLabel: 'Stay hands-free',
    }));
  if (isConfirmed) dispatch(handsFreeLeft(Date.now()));
  else if (wasRunning) dispatch(handsFreeResumed(Date.now()));
};

const controlsFor = (dispatch: AppDispatch): HandsFreeControls => ({
  pause: () => dispatch(handsFreePaused({ cause: 'trainee', now: Date.now() })),
  resume: () => dispatch(handsFreeResumed(Date.now())),
  shift: ({ number }, seconds) => dispatch(waitShifted({ stageNumber: number, seconds, now: Date.now() })),
  end: ({ number }) => dispatch(stageEnded({ stageNumber: number, now: Date.now() })),
  save: () => dispatch(handsFreeSaved(Date.now())),
  askToLeave: () => dispatch(leaveIfConfirmed()),
  async askToEnd(workout) {
    const hasSets = begunSets(workout, Date.now()).length > 0;
    const choice = await ask<'review' | 'discard'>({
      title: 'End this workout?',
      message: hasSets
        ? 'Confirm the sets that you did to save them.'
        : 'No set has begun. This day stays next.',
      choices: hasSets ? [REVIEW, DISCARD] : [DISCARD],
      dismissLabel: 'Keep training',
    });
    if (choice === 'review') dispatch(handsFreePaused({ cause: 'review', now: Date.now() }));
    else if (choice) dispatch(workoutDiscarded());
  },
  async askToDiscard() {
    const message = 'None of its sets will be saved, and this day stays next.';
    if (await askToConfirm({ ...DISCARD, title: 'Discard this workout?', message }))
      dispatch(workoutDiscarded());
  },
});

export function useHandsFreeControls(): HandsFreeControls {
  const dispatch = useAppDispatch();
  return useMemo(() => controlsFor(dispatch), [dispatch]);
}

/** The count of one set. It is stored with the workout, so leaving or a restart keeps it. */
export function useSetCount(index: number, reps: number | null): RepCount {
  const dispatch = useAppDispatch();
  return useCountEditor(
    reps === null ? null : { reps, isTapping: false },
    (count) => dispatch(repsEntered({ index, reps: count?.reps ?? null })),
    String(index),
  );
}
