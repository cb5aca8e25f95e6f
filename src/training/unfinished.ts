import { lightFormat } from 'date-fns/lightFormat';
import { dayNumber, HOUR_MS, toLocalDate } from '@/lib/calendar';
import { countOf, dateText } from '@/lib/text';
import type { LiveWorkout } from '@/types/workout';
import { pendingCounter } from './liveWorkout';
import { exerciseAt } from './sets';
import { repsOf } from './wording';
import { lastActiveAt } from './workoutTime';

// What the trainee is told about a workout that is still open.

export const hasWorkToSave = (workout: LiveWorkout): boolean =>
  workout.sets.length > 0 || pendingCounter(workout) !== undefined;

/** By then the trainee is more likely to have forgotten it than to be pausing. */
export const wasLeftOpen = (workout: LiveWorkout, now: number): boolean =>
  now - lastActiveAt(workout) >= HOUR_MS;

/** "You have logged 2 sets and counted 4 reps for set 3." */
export function doneSoFarText(workout: LiveWorkout): string {
  const { sets, day } = workout;
  const counter = pendingCounter(workout);
  const done = [
    sets.length > 0 && `logged ${countOf(sets.length, 'set')}`,
    counter && `counted ${repsOf(counter.reps, exerciseAt(day, counter.index))} for set ${counter.index + 1}`,
  ].filter(Boolean);
  return done.length > 0 ? `You have ${done.join(' and ')}.` : 'Nothing is logged yet.';
}

/** "Begun yesterday at 18:05." */
export function begunText({ startedAt }: LiveWorkout, now: number): string {
  const date = toLocalDate(startedAt);
  const daysAgo = dayNumber(toLocalDate(now)) - dayNumber(date);
  const day = ['today', 'yesterday'][daysAgo] ?? `on ${dateText(date, 'EEEE d MMMM')}`;
  return `Begun ${day} at ${lightFormat(startedAt, 'HH:mm')}.`;
}
