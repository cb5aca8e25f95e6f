import { limits } from '@/types/limits';
import type { Exercise, Movement } from '@/types/plan';
import type { Counter, LiveSet, LiveWorkout, Rest, Session, UndoneSet } from '@/types/workout';
import { toInstant, toLocalDate } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import { movementAt } from './planDay';
import { scored } from './scoring';
import { exerciseAt, exerciseOf, isFarFromGoal, isMaxEffortSet } from './sets';
import { datedByFirstSet, lastActiveAt, trainingSecOf } from './workoutTime';

// The state machine of a workout. A step that does not apply returns the workout itself.

/** 9:59, the most that fits in the ring. */
export const LONGEST_REST_MS = 599_000;
/** A set logged again this soon after Undo was corrected. Any later, it was done afresh. */
const CORRECTION_MS = 60_000;

export interface UpcomingSet {
  index: number;
  targetReps: number;
  movement: Movement;
  /** What to call it. */
  exercise: Exercise;
  isMaxEffort: boolean;
  /** On a max-effort set, when the coach has a prediction. */
  toBeat?: number;
  /** What to ask for in place of the target, when there is no number to beat. */
  aim?: number;
}

export function beginWorkout(start: Omit<LiveWorkout, 'localDate' | 'sets' | 'rest'>): LiveWorkout {
  return { ...start, localDate: toLocalDate(start.startedAt), sets: [], rest: null };
}

/** Null past the last set. */
export function setAt({ day, plannedDay = day, toBeat }: LiveWorkout, index: number): UpcomingSet | null {
  const targetReps = day.sets[index];
  if (targetReps === undefined) return null;
  const isMaxEffort = isMaxEffortSet(day, index);
  const movement = movementAt(day, index);
  const exercise = exerciseAt(day, index);
  const isPredicted = isMaxEffort && exercise === movementAt(plannedDay, index);
  return {
    index,
    targetReps,
    movement,
    exercise,
    isMaxEffort,
    ...(isPredicted && { toBeat }),
    ...(isFarFromGoal(day, index) && { aim: 1 }),
  };
}

/** Null once every set is logged. */
export const upcomingSet = (workout: LiveWorkout): UpcomingSet | null => setAt(workout, workout.sets.length);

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

/** The counter, if it has been moved for the set that is next. */
export const pendingCounter = ({ counter, sets }: LiveWorkout): Counter | undefined =>
  counter?.index === sets.length ? counter : undefined;

/** Null puts the counter back to where it started. */
export const setCounter = (workout: LiveWorkout, counter: Counter | null): LiveWorkout => ({
  ...workout,
  counter: counter ? { ...counter, reps: clamp(counter.reps, limits.loggedReps) } : undefined,
});

/** What Undo took back of the set that is next, unless its movement has changed since. */
const undoneNext = ({ undone, sets, day }: LiveWorkout): UndoneSet | undefined =>
  undone?.find(({ set }) => set.index === sets.length && exerciseOf(set) === exerciseAt(day, set.index));

/** Where the counter starts: at the reps that Undo took back, or the target. Max effort starts empty. */
export function startingReps(workout: LiveWorkout, next: UpcomingSet): number | null {
  return undoneNext(workout)?.set.actualReps ?? (next.isMaxEffort ? null : next.targetReps);
}

/** `index` names the set, so a repeated tap or message logs it once. */
export function logSet(workout: LiveWorkout, index: number, reps: number, now: number): LiveWorkout {
  const upcoming = upcomingSet(workout);
  if (upcoming?.index !== index) return workout;
  const { day, counter, undone } = workout;
  const { targetReps, movement } = upcoming;
  const planned = movementAt(workout.plannedDay ?? day, index);
  const exercise = exerciseAt(day, index);
  const takenBack = undoneNext(workout);
  const corrected = takenBack && Math.abs(now - takenBack.undoneAt) <= CORRECTION_MS ? takenBack : undefined;
  const set: LiveSet = {
    index,
    targetReps,
    actualReps: clamp(reps, limits.loggedReps),
    restTakenSec: corrected?.set.restTakenSec ?? 0,
    ...(movement !== 'pullup' && { movement }),
    ...(movement === 'band' && day.band && { band: day.band }),
    ...(exercise === 'standing' && { isStanding: true }),
    ...(planned !== exercise && { swappedFrom: planned }),
    loggedAt: corrected?.set.loggedAt ?? now,
  };
  const isLast = index === day.sets.length - 1;
  const freshRest = isLast ? null : { startedAt: now, endsAt: now + day.restSec * 1000, announced: false };
  const logged = {
    ...workout,
    sets: [...skipRest(workout, now).sets, set],
    rest: corrected ? corrected.rest : freshRest,
    counter: counter?.index === index ? undefined : counter,
    undone: undone?.filter((other) => other.set.index > index),
  };
  return index === 0 ? datedByFirstSet(logged) : logged;
}

/** Takes the last set back. Its count and its rest are kept, for logging it again. */
export function undoSet(workout: LiveWorkout, now: number): LiveWorkout {
  const { sets, rest, undone = [] } = workout;
  const set = sets.at(-1);
  if (!set) return workout;
  return {
    ...workout,
    sets: sets.slice(0, -1),
    rest: null,
    undone: [...undone, { set, rest, undoneAt: now }],
  };
}

export function correctSet(workout: LiveWorkout, index: number, reps: number): LiveWorkout {
  const actualReps = clamp(reps, limits.loggedReps);
  return {
    ...workout,
    sets: workout.sets.map((set) => (set.index === index ? { ...set, actualReps } : set)),
  };
}

/** The workout as history keeps it. It ends at its last logged set. */
export function toSession(workout: LiveWorkout, source: Session['source']): Session {
  const { id, planId, planName, enrollmentId, day, startedAt, localDate, weightKg, sets } = workout;
  const endedAt = Math.max(startedAt, lastActiveAt(workout));
  const trainingSec = trainingSecOf(workout);
  return scored({
    id,
    planId,
    enrollmentId,
    sequence: 0,
    week: day.week,
    day: day.day,
    startedAt: toInstant(startedAt),
    endedAt: toInstant(endedAt),
    ...(trainingSec !== Math.round((endedAt - startedAt) / 1000) && { trainingSec }),
    localDate,
    weightKg,
    sets: sets.map(({ loggedAt, ...set }) => set),
    source,
    state: 'done',
    ...(planName !== undefined && { planName }),
    ...(day.lowerSec !== undefined && { lowerSec: day.lowerSec }),
    ...(day.isTest && { isTest: true }),
    ...(day.isCheckIn && { isCheckIn: true }),
    ...(day.lighter && { lighter: true }),
    ...(upcomingSet(workout) && { endedEarly: true }),
  });
}
