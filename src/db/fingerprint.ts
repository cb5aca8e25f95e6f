import { hashOf } from '@/lib/hash';
import { sum } from '@/lib/numbers';
import type { PortableData } from '@/types/backup';

/** Changes when the trainee adds, deletes or corrects a record, but not with the order of a list. */
export function fingerprintOf(data: PortableData): number {
  const { sessions, tests, plans, enrollments, reminders, tracks, mixes, liveWorkout } = data;
  const marks = [
    ...sessions.map(({ id, totalReps, localDate }) => [id, totalReps, localDate].join()),
    ...tests.map(({ id, reps }) => [id, reps].join()),
    ...plans.map(({ id, name, days }) => [id, name, days.map(({ sets }) => sets)].join()),
    ...[enrollments, reminders, tracks, mixes].flat().map(({ id }) => id),
    String(liveWorkout?.sets.length ?? 0),
  ];
  return sum(marks.map(hashOf));
}
