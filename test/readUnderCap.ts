// Reads one large file, named by the argument, and prints the outcome. limits.test.ts runs it with a capped heap.
import { readBackup } from '@/db/backup/readBackup';
import { backupOf } from './backups';
import { longHistory } from './logbooks';

const MB = 1_000_000;
const repeated = (item: string, bytes = 48 * MB) => `[${`${item},`.repeat(bytes / (item.length + 1))}0]`;
const times = (count: number, make) => Array.from({ length: count }, (_, index) => make(index));
const sample = backupOf(longHistory(1));
const withPart = (name: string, json: string) =>
  `${JSON.stringify({ ...sample, [name]: undefined }).slice(0, -1)},"${name}":${json}}`;

function manyEnrollments() {
  const { planId, week, day, sets, totalReps, kcal, passed, source, state } = sample.sessions[0];
  const dayOf = (index: number) => new Date(Date.UTC(1950, 0, 1 + index)).toISOString();
  const { currentWeek, currentDay } = sample.enrollments[0];
  const enrollment = { planId, currentWeek, currentDay, status: 'abandoned', completedAt: null };
  const session = { planId, week, day, sets, totalReps, kcal, passed, source, state, endedAt: null };
  return JSON.stringify({
    ...sample,
    meta: { ...sample.meta, schemaVersion: 1 },
    enrollments: times(50_000, (index) => ({ ...enrollment, startedAt: dayOf(index) })),
    sessions: times(50_000, (index) => ({ ...session, id: `w${index}`, startedAt: dayOf(index) })),
  });
}

const files = {
  nestedLists: () => '['.repeat(24 * MB) + ']'.repeat(24 * MB),
  emptyRecords: () => withPart('sessions', repeated('{}')),
  numbers: () => withPart('sessions', repeated('0.5')),
  fieldNames: () => `{${times(3 * MB, (index) => `"f${index}":0`).join()}}`,
  // The most memory that a file can ask for and still reach the parser.
  justInside: () =>
    withPart(
      'notes',
      `[${times(999_000, (n) => `{"a${n % 300}":0.5,"b${n % 293}":"x${n}","c${n % 283}":0.5}`).join()}]`,
    ),
  manyEnrollments,
  repeatedIds: () =>
    manyEnrollments()
      .replaceAll('"currentWeek"', '"id":"a","currentWeek"')
      .replaceAll('"totalReps"', '"enrollmentId":"a","totalReps"'),
};

const bytes = Buffer.from(files[process.argv[2]]());
try {
  console.log(`${readBackup(bytes).data.sessions.length} restored`);
} catch (error: any) {
  console.log(error.message);
}
