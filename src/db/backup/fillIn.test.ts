import { latestMax } from '@/training/maxes';
import { removeSession } from '@/training/progression';
import { activePlanOf } from '@/training/enrollments';
import { backupOf, bytesOf, threeWorkouts } from '@test/backups';
import { apply, longHistory } from '@test/logbooks';
import { readBackup } from './readBackup';

const only = (fields: string) => (record) =>
  Object.fromEntries(fields.split(' ').map((field) => [field, record[field]]));

/** A file with none of the optional fields, and with sets counted from 1. */
function basicFile(data): any {
  const { meta, profile, plans, enrollments, sessions } = backupOf(data);
  return {
    meta,
    profile,
    plans: plans.map(only('id name builtIn level weeks daysPerWeek days')),
    enrollments: enrollments.map(only('planId startedAt currentWeek currentDay status completedAt')),
    sessions: sessions
      .map(only('id planId week day startedAt endedAt sets totalReps kcal passed source state'))
      .map((session) => ({
        ...session,
        sets: session.sets.map((set) => ({ ...set, index: set.index + 1 })),
      })),
    reminders: [],
    tracks: [],
  };
}

const restored = (file): any => readBackup(bytesOf(file)).data;

test('a file with only the basic fields gets the rest back as the app had them', () => {
  const data = longHistory(40);
  const { sessions, enrollments } = restored(basicFile(data));
  const sameRound = (id) => enrollments[data.enrollments.findIndex((active) => active.id === id)].id;
  expect(sessions).toEqual(
    data.sessions.map((session) => ({ ...session, enrollmentId: sameRound(session.enrollmentId) })),
  );
  expect(enrollments.map(({ workoutCount }) => workoutCount)).toEqual([18, 18, 4]);
});

test('after such a restore the max is known, and deleting the latest workout moves the plan back', () => {
  const data = restored(basicFile(threeWorkouts()));
  expect(latestMax(data)).toBe(8);
  expect(activePlanOf(apply(data, removeSession, data.sessions[2].id))?.day).toMatchObject({
    week: 1,
    day: 3,
  });
});

test('a workout keeps the weight behind its calories, and the date of its own time zone', () => {
  const file = basicFile(threeWorkouts());
  const [first] = file.sessions;
  Object.assign(first, { kcal: first.totalReps * 1.2, startedAt: '2026-12-31T00:30:00+09:00' });
  expect(restored(file).sessions[0]).toMatchObject({ weightKg: 84, localDate: '2026-12-31' });
});

test('an unfinished workout for the next day resumes, an older one is kept, and a discarded one is not', () => {
  const file = basicFile(threeWorkouts());
  const [discarded, older, latest] = file.sessions;
  discarded.state = 'discarded';
  for (const session of [older, latest]) {
    Object.assign(session, {
      state: 'inProgress',
      endedAt: null,
      sets: session.sets.slice(0, 2),
      totalReps: 0,
    });
  }
  Object.assign(file.enrollments[0], { currentWeek: 1, currentDay: 3 });

  const { sessions, liveWorkout } = restored(file);
  expect(liveWorkout).toMatchObject({ id: latest.id, day: { day: 3 }, sets: [{ index: 0 }, { index: 1 }] });
  const totalReps = older.sets[0].actualReps + older.sets[1].actualReps;
  expect(sessions).toMatchObject([
    { id: older.id, state: 'done', passed: false, endedEarly: true, totalReps },
  ]);
});

test('a file with empty lists restores its profile', () => {
  const file = { ...basicFile(threeWorkouts()), plans: [], enrollments: [], sessions: [] };
  expect(restored(file)).toMatchObject({ profile: file.profile, sessions: [], tests: [], liveWorkout: null });
});
