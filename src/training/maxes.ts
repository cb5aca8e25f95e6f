import { levels } from '@/data/levels';
import { limits } from '@/types/limits';
import type { Logbook } from '@/types/logbook';
import type { Level } from '@/types/plan';
import type { MaxTest } from '@/types/profile';
import { clamp } from '@/lib/numbers';
import { sortByTime } from '@/lib/records';
import { testResultOf } from './scoring';

export const levelFor = (reps: number): Level =>
  reps <= levels.beginner.band.max
    ? 'beginner'
    : reps <= levels.intermediate.band.max
      ? 'intermediate'
      : 'advanced';

/** Tests and final tests, oldest first. A final test has its session's id, and follows edits to it. */
export function testedMaxes({ tests, sessions }: Pick<Logbook, 'tests' | 'sessions'>): MaxTest[] {
  const finals = sessions.flatMap((session) => {
    const reps = testResultOf(session);
    const takenAt = session.endedAt ?? session.startedAt;
    return reps === null
      ? []
      : { id: session.id, reps: clamp(reps, limits.testReps), takenAt, estimated: false };
  });
  return sortByTime([...tests, ...finals], (test) => test.takenAt);
}

export const latestMax = (book: Pick<Logbook, 'tests' | 'sessions' | 'profile'>): number =>
  testedMaxes(book).at(-1)?.reps ?? book.profile?.initialTestReps ?? 0;
