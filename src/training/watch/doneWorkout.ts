import type { DoneWorkout } from '@/types/watchMessages';
import type { LiveWorkout, Session } from '@/types/workout';
import { beginWorkout, logSet, toSession } from '../liveWorkout';

export function toDoneWorkout({
  id,
  startedAt,
  localDate,
  sets,
  rest,
  ...assignment
}: LiveWorkout): DoneWorkout {
  const done = sets.map(({ actualReps, loggedAt, restTakenSec }) => ({
    reps: actualReps,
    loggedAt,
    restTakenSec,
  }));
  return { id, assignment, startedAt, localDate, sets: done };
}

/** Plays the sets through the workout's own rules, which work out passing and calories. */
export function sessionFrom({ id, assignment, startedAt, localDate, sets }: DoneWorkout): Session {
  const workout = sets.reduce(
    (soFar, { reps, loggedAt }, index) => logSet(soFar, index, reps, loggedAt),
    beginWorkout({ id, startedAt, ...assignment }),
  );
  const withRests = workout.sets.map((set) => ({ ...set, restTakenSec: sets[set.index]?.restTakenSec ?? 0 }));
  return toSession({ ...workout, localDate, sets: withRests }, 'watch');
}
