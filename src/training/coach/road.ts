import type { Logbook } from '@/types/logbook';
import { activePlanOf, builtInEnrollments, startOfRound } from '../enrollments';
import { isRealTest, testedMaxes } from '../maxes';
import { rangeOf } from './estimate';
import { maxOf, type Moment } from './moment';

const FEWEST_STEPS = 18;
/** What came before the estimate's window takes at most this much of the road, and shows this many tests. */
const EARLIER = { share: 0.4, tests: 12 };

/** The whole journey from left to right, with room for the rest of this round. Places run from 0 to 1. */
export interface Road {
  /** The estimate after each recent workout, with its likely range. */
  line: { place: number; max: number; low: number; high: number }[];
  /** Real tests only. A guess at onboarding starts the line, but gets no dot. */
  tests: { place: number; reps: number }[];
  /** Where each round began. */
  rounds: { place: number; number: number }[];
}

/** At most `count`, evenly picked, with the first and the last. */
function thinned<T>(all: T[], count: number): T[] {
  const picks = Array.from({ length: count }, (_, pick) =>
    Math.round((pick * (all.length - 1)) / (count - 1)),
  );
  return all.filter((_, index) => picks.includes(index));
}

/** Pass the logbook through `asOf` first. */
export function roadOf(
  book: Pick<Logbook, 'enrollments' | 'plans' | 'tests' | 'sessions'>,
  timeline: Moment[],
): Road {
  const active = activePlanOf(book);
  const moments = timeline.filter(({ at }) => at !== null);
  const workouts = moments.flatMap(({ workout }) => workout ?? []);
  const recent = workouts.length;
  const steps = Math.max(FEWEST_STEPS, recent + (active ? active.plan.days.length - active.dayIndex : 0));
  const earlier = book.sessions.length - recent;
  const lineStart = Math.min(EARLIER.share, earlier / (earlier + steps));

  let done = 0;
  const placed = moments.map((moment) => {
    done += moment.workout ? 1 : 0;
    return { moment, place: lineStart + ((1 - lineStart) * done) / steps };
  });
  const line = placed.map(({ moment, place }) => ({ place, max: maxOf(moment), ...rangeOf(moment) }));

  const results = testedMaxes(book);
  const first = Date.parse(results[0]?.takenAt ?? '') || 0;
  const windowStart = moments[0]?.at ?? Infinity;
  /** Along the line a place counts workouts, and before it time. */
  function placeOf(instant: string): number {
    const time = Date.parse(instant);
    const along = placed.findLast(({ moment }) => (moment.at ?? 0) <= time);
    return along?.place ?? (time > first ? (lineStart * (time - first)) / (windowStart - first) : 0);
  }

  const points = results.filter(isRealTest).map(({ takenAt, reps }) => ({ place: placeOf(takenAt), reps }));
  const tests = [
    ...thinned(
      points.filter(({ place }) => place < lineStart),
      EARLIER.tests,
    ),
    ...points.filter(({ place }) => place >= lineStart),
  ];

  const enrollments = builtInEnrollments(book).map(({ enrollment }) => enrollment);
  const rounds = enrollments
    .filter((_, index) => index === 0 || enrollments[index - 1]?.status === 'completed')
    .map((enrollment, index) => ({ place: placeOf(startOfRound(enrollment, workouts)), number: index + 1 }));
  return { line, tests, rounds };
}
