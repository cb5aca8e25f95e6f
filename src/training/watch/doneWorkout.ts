import type { DoneSet, DoneWorkout } from '@/types/watchMessages';
import type { LiveSet, LiveWorkout, Session } from '@/types/workout';
import { beginWorkout, logSet, toSession } from '../liveWorkout';

/** The fields of a logged set that need not travel, since `logSet` works them out from the day. */
type WorkedOut = 'index' | 'targetReps' | 'movement' | 'band' | 'isStanding' | 'swappedFrom';

/** Optional fields too must be named, so the compiler catches one that is left out. */
type EveryField<Fields> = { [Name in keyof Required<Fields>]: Fields[Name] };

// A new field of a logged set fails to compile here until it is sent, or is listed in `WorkedOut`.

const toDoneSet = ({ actualReps, loggedAt, restTakenSec }: LiveSet): EveryField<DoneSet> => ({
  reps: actualReps,
  loggedAt,
  restTakenSec,
});

const fromDoneSet = ({ reps, ...same }: DoneSet): EveryField<Omit<LiveSet, WorkedOut>> => ({
  actualReps: reps,
  ...same,
});

export function toDoneWorkout(workout: LiveWorkout): DoneWorkout {
  const { id, planId, enrollmentId, weightKg, day, startedAt, localDate, sets } = workout;
  const assignment = { planId, enrollmentId, weightKg, day };
  return { id, assignment, startedAt, localDate, sets: sets.map(toDoneSet) };
}

/** Plays the sets through the workout's own rules, which work out passing and calories. */
export function sessionFrom({ id, assignment, startedAt, localDate, sets }: DoneWorkout): Session {
  const reported = sets.map(fromDoneSet);
  const workout = reported.reduce(
    (soFar, { actualReps, loggedAt }, index) => logSet(soFar, index, actualReps, loggedAt),
    beginWorkout({ id, startedAt, ...assignment }),
  );
  const asReported = workout.sets.map((set) => ({ ...set, ...reported[set.index] }));
  return toSession({ ...workout, localDate, sets: asReported }, 'watch');
}
