import { correctSet, shiftRest, skipRest, undoSet } from '@/training/liveWorkout';
import { finishPlan } from '@/training/enrollments';
import { endWorkoutEarly, recordSet, reopenWorkout, startWorkout } from '@/training/workoutFlow';
import type { LiveWorkout } from '@/types/workout';
import { defineRules, type DataRule } from '../defineRules';

const onLiveWorkout =
  <Payload>(step: (workout: LiveWorkout, payload: Payload) => LiveWorkout): DataRule<Payload> =>
  ({ liveWorkout }, payload) =>
    liveWorkout ? { liveWorkout: step(liveWorkout, payload) } : {};

export const workoutRules = defineRules('workout', {
  workoutStarted: startWorkout,
  setLogged: recordSet,
  setUndone: onLiveWorkout<void>(undoSet),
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
  workoutEndedEarly: endWorkoutEarly,
  workoutDiscarded: () => ({ liveWorkout: null }),
  workoutReopened: reopenWorkout,
  planFinished: finishPlan,
});

export const {
  workoutStarted,
  setLogged,
  setUndone,
  setCorrected,
  restSkipped,
  restShifted,
  restAnnounced,
  workoutEndedEarly,
  workoutDiscarded,
  workoutReopened,
  planFinished,
} = workoutRules.actions;
