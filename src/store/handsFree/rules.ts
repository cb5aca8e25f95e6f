import { leaveHandsFree, saveReviewed } from '@/training/handsFree/review';
import {
  beginHandsFree,
  endStage,
  enterReps,
  keepSets,
  markAnnounced,
  pause,
  resume,
  shiftWait,
} from '@/training/handsFree/steps';
import { isHandsFree, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { startWorkout } from '@/training/workoutFlow';
import type { PauseCause } from '@/types/handsFree';
import type { LiveWorkout } from '@/types/workout';
import { defineRules, type DataRule } from '../defineRules';

const onHandsFree =
  <Payload>(step: (workout: HandsFreeWorkout, payload: Payload) => LiveWorkout): DataRule<Payload> =>
  ({ liveWorkout }, payload) =>
    isHandsFree(liveWorkout) ? { liveWorkout: step(liveWorkout, payload) } : {};

export const handsFreeRules = defineRules('handsFree', {
  handsFreeStarted(data, start: { id: string; now: number }) {
    const started = startWorkout(data, start);
    if (!started.liveWorkout) return {};
    const { soundSettings } = data;
    return {
      ...started,
      liveWorkout: beginHandsFree(started.liveWorkout),
      ...(!soundSettings.hasTriedHandsFree && {
        soundSettings: { ...soundSettings, hasTriedHandsFree: true },
      }),
    };
  },
  handsFreePaused: onHandsFree((workout, { cause, now }: { cause: PauseCause; now: number }) =>
    pause(workout, cause, now),
  ),
  handsFreeResumed: onHandsFree(resume),
  waitShifted: onHandsFree(shiftWait),
  stageEnded: onHandsFree(endStage),
  repsEntered: onHandsFree(enterReps),
  setsKept: onHandsFree(keepSets),
  momentAnnounced: onHandsFree(markAnnounced),
  handsFreeLeft: onHandsFree(leaveHandsFree),
  handsFreeSaved: saveReviewed,
});

export const {
  handsFreeStarted,
  handsFreePaused,
  handsFreeResumed,
  waitShifted,
  stageEnded,
  repsEntered,
  setsKept,
  momentAnnounced,
  handsFreeLeft,
  handsFreeSaved,
} = handsFreeRules.actions;
