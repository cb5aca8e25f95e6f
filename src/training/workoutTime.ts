import { toLocalDate } from '@/lib/calendar';
import { sum } from '@/lib/numbers';
import type { LiveSet, LiveWorkout, Rest, Session, WorkoutDay } from '@/types/workout';
import { WARM_UP_SEC } from './planDay';

// A workout's date and training time, through long pauses and changes of the clock.

/** A longer gap between two sets is time away. The longest rest is under ten minutes. */
export const LONGEST_GAP_MS = 15 * 60_000;
const SET_SEC = 20;

/** The usual time from one logged set to the next: a rest, or the warm-up, and then the set. */
export const usualGapMs = (day: WorkoutDay, index: number): number =>
  ((index === 0 ? WARM_UP_SEC : day.restSec) + SET_SEC) * 1000;

const isTraining = (gapMs: number): boolean => gapMs >= 0 && gapMs <= LONGEST_GAP_MS;

/** When its last set was logged, or when it began. */
export const lastActiveAt = ({ sets, startedAt }: LiveWorkout): number => sets.at(-1)?.loggedAt ?? startedAt;

/** A gap that was time away counts as a usual one. */
export function trainingSecOf({ day, sets, startedAt }: LiveWorkout): number {
  const gaps = sets.map(({ loggedAt }, index) => {
    const gapMs = loggedAt - (sets[index - 1]?.loggedAt ?? startedAt);
    return isTraining(gapMs) ? gapMs : usualGapMs(day, index);
  });
  return Math.round(sum(gaps) / 1000);
}

/** Dates a workout by its first set. One that lay open before that set begins just before it. */
export function datedByFirstSet(workout: LiveWorkout): LiveWorkout {
  const { day, sets, startedAt } = workout;
  const loggedAt = lastActiveAt({ ...workout, sets: sets.slice(0, 1) });
  return {
    ...workout,
    startedAt: isTraining(loggedAt - startedAt) ? startedAt : loggedAt - usualGapMs(day, 0),
    localDate: toLocalDate(loggedAt),
  };
}

/**
 * Moves the workout's times back with a clock that was set back by `byMs`, so that it keeps its place. After a
 * large change, a time that is still in the past was taken before the clock went wrong, and stays.
 */
export function followClockBack(
  workout: LiveWorkout,
  { byMs, now }: { byMs: number; now: number },
): LiveWorkout {
  const moveFor = (time: number): number => (byMs > LONGEST_GAP_MS && time <= now ? 0 : byMs);
  const moved = (time: number): number => time - moveFor(time);
  const movedSet = (set: LiveSet): LiveSet => ({ ...set, loggedAt: moved(set.loggedAt) });
  const movedRest = (rest: Rest | null): Rest | null =>
    rest && { ...rest, startedAt: moved(rest.startedAt), endsAt: rest.endsAt - moveFor(rest.startedAt) };
  return datedByFirstSet({
    ...workout,
    startedAt: moved(workout.startedAt),
    sets: workout.sets.map(movedSet),
    rest: movedRest(workout.rest),
    undone: workout.undone?.map(({ set, rest, undoneAt }) => ({
      set: movedSet(set),
      rest: movedRest(rest),
      undoneAt: moved(undoneAt),
    })),
  });
}

/** Null when unknown: the workout was added later, or its stored times are ones that no workout could have. */
export function durationSec({ trainingSec, startedAt, endedAt, sets, addedLater }: Session): number | null {
  const seconds = trainingSec ?? Math.round((Date.parse(endedAt ?? '') - Date.parse(startedAt)) / 1000);
  const isPossible = seconds >= 0 && seconds * 1000 <= (sets.length + 1) * LONGEST_GAP_MS;
  return isPossible && !addedLater ? seconds : null;
}
