import type { Logbook } from '@/types/logbook';
import { activePlanOf, builtInEnrollments } from '../enrollments';
import { rangeOf } from './estimate';
import { maxOf, type Moment } from './moment';

const FEWEST_STEPS = 18;

/** The recent workouts from left to right, with room for the rest of this round. Places run from 0 to 1. */
export interface Road {
  /** The estimate at the start and after each workout, with its likely range. */
  line: { place: number; max: number; low: number; high: number }[];
  /** Real tests only. A guess at onboarding starts the line, and is no point. */
  tests: { place: number; reps: number }[];
  /** Where each round in view began. */
  rounds: { place: number; number: number }[];
}

export function roadOf(book: Pick<Logbook, 'enrollments' | 'plans'>, timeline: Moment[]): Road {
  const active = activePlanOf(book);
  const moments = timeline.filter(({ at }) => at !== null);
  const workouts = moments.flatMap(({ workout }) => workout ?? []);
  const steps = Math.max(
    FEWEST_STEPS,
    workouts.length + (active ? active.plan.days.length - active.dayIndex : 0),
  );

  let done = 0;
  const placed = moments.map((moment) => ({ moment, place: (done += moment.workout ? 1 : 0) / steps }));
  const line = placed.map(({ moment, place }) => ({ place, max: maxOf(moment), ...rangeOf(moment) }));
  const tests = placed.flatMap(({ moment: { test }, place }) =>
    test && !test.estimated ? { place, reps: test.reps } : [],
  );

  const enrollments = builtInEnrollments(book).map(({ enrollment }) => enrollment);
  const rounds = enrollments
    .filter((_, index) => index === 0 || enrollments[index - 1]?.status === 'completed')
    .map(({ startedAt }, index) => ({ start: Date.parse(startedAt), number: index + 1 }))
    .filter(({ start }, index, all) => (all[index + 1]?.start ?? Infinity) > (moments[0]?.at ?? start))
    .map(({ start, number }) => ({
      place: placed.findLast(({ moment }) => (moment.at ?? 0) <= start)?.place ?? 0,
      number,
    }));
  return { line, tests, rounds };
}
