import { levels } from '@/data/levels';
import { limits } from '@/types/limits';
import type { Evidence, Logbook } from '@/types/logbook';
import type { Level } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import type { Session } from '@/types/workout';
import { WEEK_MS } from '@/lib/calendar';
import { clamp } from '@/lib/numbers';
import { sortByTaken } from '@/lib/records';
import { testResultOf } from './scoring';

export const levelFor = (reps: number): Level =>
  reps <= levels.beginner.band.max
    ? 'beginner'
    : reps <= levels.intermediate.band.max
      ? 'intermediate'
      : 'advanced';

/** Neither a guess nor a result that the trainee has disowned. */
export const isRealTest = ({ estimated, isTrusted }: MaxTest): boolean => !estimated && isTrusted !== false;

/** A final test has its session's id, and follows edits to it. */
export function maxTestIn(session: Session): MaxTest | null {
  const reps = testResultOf(session);
  if (reps === null) return null;
  const { id, startedAt, endedAt, isTrusted } = session;
  return {
    id,
    reps: clamp(reps, limits.testReps),
    takenAt: endedAt ?? startedAt,
    estimated: false,
    isTrusted,
  };
}

/** Tests and final tests, oldest first. */
export const testedMaxes = ({ tests, sessions }: Pick<Logbook, 'tests' | 'sessions'>): MaxTest[] =>
  sortByTaken([...tests, ...sessions.flatMap((session) => maxTestIn(session) ?? [])]);

/** The best real test of the week before this one, if it is higher. It counts in this one's place. */
export function betterTestBefore(test: MaxTest, tests: readonly MaxTest[]): MaxTest | undefined {
  const time = Date.parse(test.takenAt);
  return tests
    .filter((other) => {
      const age = time - Date.parse(other.takenAt);
      return isRealTest(other) && age >= 0 && age <= WEEK_MS && other.reps > test.reps;
    })
    .reduce<MaxTest | undefined>((best, other) => (best && best.reps > other.reps ? best : other), undefined);
}

/** The latest test, or a better one from the week before it, so that a tired second try costs nothing. */
export function countedTest(book: Pick<Logbook, 'tests' | 'sessions'>): MaxTest | undefined {
  // The coach questions a result that the workouts contradict, and the trainee may disown it.
  const tests = testedMaxes(book).filter(({ isTrusted }) => isTrusted !== false);
  const latest = tests.at(-1);
  if (!latest || latest.estimated) return latest;
  return betterTestBefore(latest, tests) ?? latest;
}

/** The tested max that counts. Pass the logbook through `asOf` first. */
export const latestMax = (book: Evidence): number =>
  countedTest(book)?.reps ?? book.profile?.initialTestReps ?? 0;
