// Builds rounds in progress, for the coach's tests.
import { DAY_MS } from '@/lib/calendar';
import { apply, newTrainee, NOW, trained } from './logbooks';
import { answerOffer } from '@/training/coach/answers';
import { currentOffer } from '@/training/coach/offers';
import { recordTest } from '@/training/maxTests';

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

/** The day as a typical person with this max would do it: each rep costs a fifth of one for the rest of the workout. */
export const withMax = (max: number) => (targets: number[]) => {
  let left = max + 0.5;
  return targets.map((target, index) => {
    const reps = Math.max(0, Math.min(Math.floor(left), index === targets.length - 1 ? Infinity : target));
    left -= reps * (reps > max / 3 ? 0.17 : 0.08);
    return reps;
  });
};

/** A max that moves evenly from one figure to the other over `count` workouts. */
export const growing = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, index) => withMax(from + ((to - from) * index) / (count - 1)));

export const retested = (data, reps: number, { corrects = false, now = dayAfter(data) } = {}) =>
  apply(data, recordTest, { id: `test-${now}`, reps, estimated: false, corrects, now });
