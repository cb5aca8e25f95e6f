import type { Logbook, LogbookChange } from '@/types/logbook';
import type { LiveWorkout } from '@/types/workout';
import type { UpcomingSet } from '../liveWorkout';
import { recordWorkout, withSets, type TimedSet } from '../workoutFlow';
import { isHandsFree, positionAt, stageAt, stagesOf, timeOf, type HandsFreeWorkout } from './timeline';

// The only two ways in which hands-free sets become logged sets. The trainee confirms both.

export interface ReviewSet extends UpcomingSet {
  reps: number | null;
  isOver: boolean;
  /** When its window closed, or when the workout was stopped in it. */
  endedAt: number;
}

/** What the trainee entered, or else the target. Max effort has no default. */
export const repsFor = ({ handsFree }: HandsFreeWorkout, set: UpcomingSet): number | null =>
  handsFree.reps[set.index] ?? (set.isMaxEffort ? null : set.targetReps);

/** The timeline has run out, or the trainee has stopped it to save. */
export const awaitsReview = (workout: HandsFreeWorkout, now: number): boolean =>
  workout.handsFree.pause?.cause === 'review' || !stageAt(workout, now);

/** The sets that have begun. */
export function begunSets(workout: HandsFreeWorkout, now: number): ReviewSet[] {
  const positionMs = positionAt(workout, now);
  return stagesOf(workout)
    .filter(({ kind, startMs }) => kind === 'set' && startMs <= positionMs)
    .map(({ set, endMs }) => ({
      ...set,
      reps: repsFor(workout, set),
      isOver: endMs <= positionMs,
      endedAt: timeOf(workout, Math.min(endMs, positionMs)),
    }));
}

/** The sets that Save workout would file. */
export const keptSets = (workout: HandsFreeWorkout, now: number): ReviewSet[] =>
  begunSets(workout, now).slice(0, workout.handsFree.keptSets);

const timedSets = (sets: ReviewSet[]): TimedSet[] =>
  sets.flatMap(({ reps, endedAt }) => (reps === null ? [] : { reps, loggedAt: endedAt }));

/** An ordinary workout with these sets logged, each with the rest that really followed it. */
function confirmed(workout: HandsFreeWorkout, sets: TimedSet[]): LiveWorkout {
  const logged = withSets({ ...workout, handsFree: undefined }, sets);
  const rests = stagesOf(workout).filter(({ kind, set }) => kind === 'rest' && set.index < sets.length);
  const restsSec = rests.map(
    ({ startMs, endMs }) => (timeOf(workout, endMs) - timeOf(workout, startMs)) / 1000,
  );
  return {
    ...logged,
    sets: logged.sets.map((set) => ({
      ...set,
      restTakenSec: Math.max(0, Math.round(restsSec[set.index] ?? 0)),
    })),
  };
}

/** Files the reviewed sets. It does nothing while the workout runs, or while a kept set has no count. */
export function saveReviewed(book: Logbook, now: number): LogbookChange {
  const workout = book.liveWorkout;
  if (!isHandsFree(workout) || !awaitsReview(workout, now)) return {};
  const kept = keptSets(workout, now);
  const sets = timedSets(kept);
  if (sets.length < kept.length) return {};
  return recordWorkout({ ...book, liveWorkout: confirmed(workout, sets) }, { sets, now });
}

/** The sets that are logged on leaving hands-free. */
export const finishedSets = (workout: HandsFreeWorkout, now: number): TimedSet[] =>
  timedSets(begunSets(workout, now).filter(({ isOver }) => isOver));

/** Goes on by hand from where the timeline stands, with any rest still running. */
export function leaveHandsFree(workout: HandsFreeWorkout, now: number): LiveWorkout {
  const stage = stageAt(workout, now);
  if (!stage) return workout;
  const positionMs = positionAt(workout, now);
  const [startedAt, endsAt] = [now + stage.startMs - positionMs, now + stage.endMs - positionMs];
  const counted = workout.handsFree.reps[stage.set.index];
  return {
    ...confirmed(workout, finishedSets(workout, now)),
    rest: stage.kind === 'rest' ? { startedAt, endsAt, announced: false } : null,
    counter: counted === undefined ? undefined : { index: stage.set.index, reps: counted, isTapping: false },
  };
}
