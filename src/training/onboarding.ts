import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Level, Setup } from '@/types/plan';
import type { Units } from '@/types/profile';
import { toInstant } from '@/lib/calendar';
import { fitPlan } from './fitting/fitPlan';
import { sortByTaken } from '@/lib/records';
import { enroll } from './enrollments';

interface FirstAnswers {
  weightKg: number;
  units: Units;
  reps: number;
  estimated: boolean;
  level: Level;
  /** Asked below 3 reps. */
  setup?: Setup;
}

export function onboard(book: Logbook, answers: FirstAnswers & { id: string; now: number }): LogbookChange {
  const { id, now, weightKg, units, reps, estimated, level, setup } = answers;
  const answered = setup && { setup };
  const createdAt = toInstant(now);
  return {
    profile: { weightKg, units, initialTestReps: reps, createdAt, ...answered },
    tests: sortByTaken([...book.tests, { id, reps, takenAt: createdAt, estimated }]),
    ...enroll(book, { id, now, plan: fitPlan({ id, level, max: reps, ...answered }) }),
  };
}
