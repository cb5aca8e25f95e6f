import { limits } from '@/types/limits';
import type { Movement } from '@/types/plan';
import type { LiveWorkout, Rest, Session } from '@/types/workout';
import { toInstant, toLocalDate } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import { movementAt } from './planDay';
import { scored } from './scoring';

// The state machine of a workout. A step that does not apply returns the workout itself.

/** 9:59, the most that fits in the ring. */
const LONGEST_REST_MS = 599_000;

export interface UpcomingSet {
  index: number;
  targetReps: number;
  movement: Movement;
  isMaxEffort: boolean;
}

export function beginWorkout(start: Omit<LiveWorkout, 'localDate' | 'sets' | 'rest'>): LiveWorkout {
  return { ...start, localDate: toLocalDate(start.startedAt), sets: [], rest: null };
}

/** Null once every set is logged. */
export function upcomingSet({ day, sets }: LiveWorkout): UpcomingSet | null {
  const index = sets.length;
  const targetReps = day.sets[index];
  if (targetReps === undefined) return null;
  return { index, targetReps, movement: movementAt(day, index), isMaxEffort: index === day.sets.length - 1 };
}

/** Never more than the whole rest, even if the clock was set back. */
export const restLeftSec = ({ startedAt, endsAt }: Rest, now: number): number =>
  Math.ceil(clamp(endsAt - now, { min: 0, max: endsAt - startedAt }) / 1000);

export function skipRest(workout: LiveWorkout, now: number): LiveWorkout {
  const { rest, sets } = workout;
  const last = sets.at(-1);
  if (!rest || !last) return workout;
  const restTakenSec = Math.max(0, Math.round((Math.min(now, rest.endsAt) - rest.startedAt) / 1000));
  return { ...workout, sets: [...sets.slice(0, -1), { ...last, restTakenSec }], rest: null };
}

/** Time added to a rest that has run out counts from now. */
export function shiftRest(workout: LiveWorkout, seconds: number, now: number): LiveWorkout {
  const { rest } = workout;
  if (!rest) return workout;
  const leftMs = clamp(Math.max(0, rest.endsAt - now) + seconds * 1000, { min: 0, max: LONGEST_REST_MS });
  const endsAt = Math.max(rest.startedAt, now + leftMs);
  return { ...workout, rest: { ...rest, endsAt, announced: false } };
}

/** `index` names the set, so a repeated tap or message logs it once. */
export function logSet(workout: LiveWorkout, index: number, reps: number, now: number): LiveWorkout {
  const upcoming = upcomingSet(workout);
  if (upcoming?.index !== index) return workout;
  const { targetReps, movement, isMaxEffort } = upcoming;
  const set = {
    index,
    targetReps,
    actualReps: clamp(reps, limits.loggedReps),
    restTakenSec: 0,
    ...(movement !== 'pullup' && { movement }),
    loggedAt: now,
  };
  return {
    ...workout,
    sets: [...skipRest(workout, now).sets, set],
    rest: isMaxEffort ? null : { startedAt: now, endsAt: now + workout.day.restSec * 1000, announced: false },
  };
}

export const undoSet = (workout: LiveWorkout): LiveWorkout =>
  workout.sets.length === 0 ? workout : { ...workout, sets: workout.sets.slice(0, -1), rest: null };

export function correctSet(workout: LiveWorkout, index: number, reps: number): LiveWorkout {
  const actualReps = clamp(reps, limits.loggedReps);
  return {
    ...workout,
    sets: workout.sets.map((set) => (set.index === index ? { ...set, actualReps } : set)),
  };
}

/** The workout as history keeps it. It ends at its last logged set. */
export function toSession(workout: LiveWorkout, source: Session['source']): Session {
  const { id, planId, enrollmentId, day, startedAt, localDate, weightKg, sets } = workout;
  return scored({
    id,
    planId,
    enrollmentId,
    sequence: 0,
    week: day.week,
    day: day.day,
    startedAt: toInstant(startedAt),
    endedAt: toInstant(Math.max(startedAt, sets.at(-1)?.loggedAt ?? startedAt)),
    localDate,
    weightKg,
    sets: sets.map(({ loggedAt, ...set }) => set),
    source,
    state: 'done',
    ...(day.isTest && { isTest: true }),
    ...(upcomingSet(workout) && { endedEarly: true }),
  });
}
