import { correctSet, setCounter, shiftRest, skipRest, undoSet } from '@/training/liveWorkout';
import { chooseRepeat, finishPlan } from '@/training/enrollments';
import { endWorkoutEarly, recordSet, reopenWorkout, startWorkout } from '@/training/workoutFlow';
import { followClockBack } from '@/training/workoutTime';
import type { LiveWorkout } from '@/types/workout';
import { defineRules, type DataRule } from '../defineRules';

const onLiveWorkout =
  <Payload>(step: (workout: LiveWorkout, payload: Payload) => LiveWorkout): DataRule<Payload> =>
  ({ liveWorkout }, payload) =>
    liveWorkout ? { liveWorkout: step(liveWorkout, payload) } : {};

export const workoutRules = defineRules('workout', {
  workoutStarted: startWorkout,
  setLogged: recordSet,
  counterChanged: onLiveWorkout(setCounter),
  setUndone: onLiveWorkout(undoSet),
  setCorrected: onLiveWorkout((workout, { index, reps }: { index: number; reps: number }) =>
    correctSet(workout, index, reps),
  ),
  restSkipped: onLiveWorkout(skipRest),
  restShifted: onLiveWorkout((workout, { seconds, now }: { seconds: number; now: number }) =>
    shiftRest(workout, seconds, now),
  ),
  /** A cue has started for the rest that ends at this time, so its notification is called off. */
  restAnnounced: onLiveWorkout((workout, endsAt: number) =>
    workout.rest?.endsAt === endsAt ? { ...workout, rest: { ...workout.rest, announced: true } } : workout,
  ),
  clockSetBack: onLiveWorkout(followClockBack),
  workoutEndedEarly: endWorkoutEarly,
  workoutDiscarded: () => ({ liveWorkout: null }),
  workoutReopened: reopenWorkout,
  planFinished: finishPlan,
  testRepeatChosen: chooseRepeat,
});

export const {
  workoutStarted,
  setLogged,
  counterChanged,
  setUndone,
  setCorrected,
  restSkipped,
  restShifted,
  restAnnounced,
  clockSetBack,
  workoutEndedEarly,
  workoutDiscarded,
  workoutReopened,
  planFinished,
  testRepeatChosen,
} = workoutRules.actions;
