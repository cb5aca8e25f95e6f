import type { Logbook, LogbookChange } from '@/types/logbook';
import type { Level } from '@/types/plan';
import type { Units } from '@/types/profile';
import { toInstant } from '@/lib/calendar';
import { fitPlan } from './fitting/fitPlan';
import { sortByTime } from '@/lib/records';
import { enroll } from './enrollments';

export interface FirstAnswers {
  weightKg: number;
  units: Units;
  reps: number;
  estimated: boolean;
  level: Level;
}

export function onboard(book: Logbook, answers: FirstAnswers & { id: string; now: number }): LogbookChange {
  const { id, now, weightKg, units, reps, estimated, level } = answers;
  const createdAt = toInstant(now);
  return {
    profile: { weightKg, units, initialTestReps: reps, createdAt },
    tests: sortByTime([...book.tests, { id, reps, takenAt: createdAt, estimated }], (test) => test.takenAt),
    ...enroll(book, { id, now, plan: fitPlan({ id, level, max: reps }) }),
  };
}
