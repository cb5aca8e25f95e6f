// Builds rounds in progress, for the coach's tests.
import { DAY_MS } from '@/lib/calendar';
import { apply, newTrainee, NOW, trained } from './logbooks';
import { answerOffer } from '@/training/coach/answers';
import { currentOffer } from '@/training/coach/offers';

export const onTarget = (targets: number[]) => targets;
export const lastSetOf = (reps: number) => (targets: number[]) => targets.with(-1, reps);
export const times = <T>(count: number, value: T): T[] => Array(count).fill(value);

/** A day after the latest workout or test. */
export const dayAfter = (data) =>
  Math.max(
    ...[...data.sessions, ...data.tests].map((record) => Date.parse(record.startedAt ?? record.takenAt)),
  ) + DAY_MS;

/** One workout for each entry, which turns the day's targets into the reps done. */
export const afterWorkouts = (data, workouts) =>
  workouts.reduce((book, reps) => trained(book, { at: dayAfter(book) + DAY_MS, reps }), data);

/** A trainee whose last workout was two days before `NOW`. */
export const traineeAfter = (reps: number, workouts, options = {}) =>
  afterWorkouts(newTrainee({ reps, now: NOW - 2 * (workouts.length + 1) * DAY_MS, ...options }), workouts);

export const offerOf = (data, now = dayAfter(data)) => currentOffer(data, now);

export const answered = (data, accepted: boolean, now = dayAfter(data)) =>
  apply(data, answerOffer, { offer: offerOf(data, now)!.kind, accepted, now });
