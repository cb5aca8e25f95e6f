import { readFileSync } from 'node:fs';
import { readBackup } from '@/db/backup/readBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { emptyData } from '@/db/layout';
import { limits } from '@/types/limits';
import { bandSchema, movementSchema } from '@/types/plan';
import * as messages from '@/types/watchMessages';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { briefedWrist, briefingAt, trainedOnWrist } from '@test/watch/wristSteps';
import { removeSession } from '../progression';
import { activePlanOf } from '../enrollments';
import { wristSetLabel } from './briefing';
import { mergeDelivery, readReport } from './merge';
import { nextAssignment, reportFrom, takeBriefing } from './wrist';

const merged = (data, wrist) => {
  const { delivery } = readReport(JSON.parse(JSON.stringify(reportFrom(wrist, NOW))));
  return mergeDelivery(data, { ...delivery!, now: NOW });
};
const dayIndex = (data) => activePlanOf(data)!.dayIndex;
const trainee = newTrainee();
const oneDone = trainedOnWrist(briefedWrist(trainee), 'w-1');

test('the phone works out passing and calories, with the movements and rests as done', () => {
  const beginner = newTrainee({ reps: 0, weightKg: 105 });
  const { day } = activePlanOf(beginner)!;
  const [session] = merged(beginner, trainedOnWrist(briefedWrist(beginner), 'w-1')).sessions;
  expect(session).toMatchObject({
    source: 'watch',
    passed: true,
    sequence: 1,
    kcal: session.totalReps * 1.5,
  });
  expect(session.sets.map((set) => set.movement ?? 'pullup')).toEqual(day.movements);
  expect(session.sets.map((set) => set.restTakenSec)).toEqual([...Array(4).fill(day.restSec), 0]);
});

test('out of reach, a failed or unfinished day repeats, and the phone ends where the watch did', () => {
  let wrist = trainedOnWrist(oneDone, 'w-2', { at: NOW + 1e8, reps: oneShort });
  wrist = trainedOnWrist(wrist, 'w-3', { at: NOW + 2e8, reps: (targets) => targets.slice(0, 2) });
  wrist = trainedOnWrist(wrist, 'w-4', { at: NOW + 3e8 });
  const data = merged(trainee, wrist);
  expect(data.sessions.map(({ day, passed }) => `${day} ${passed}`)).toEqual([
    '1 true',
    '2 false',
    '2 false',
    '2 true',
  ]);
  expect(activePlanOf(data)!.day).toEqual(nextAssignment(wrist)!.day);
});

test('a repeated report changes nothing, nor brings back a deleted workout', () => {
  const data = merged(trainee, oneDone);
  expect(merged(data, oneDone)).toBe(data);
  const deleted = { ...apply(data, removeSession, 'w-1'), watchLink: emptyData.watchLink };
  expect(merged(deleted, oneDone).sessions).toEqual([]);
});

test('a day trained on both advances once, and the next day from the watch still counts', () => {
  const data = merged(trained(trainee, { at: NOW - 1e6 }), trainedOnWrist(oneDone, 'w-2', { at: NOW + 1e8 }));
  expect(data.sessions.map(({ sequence }) => sequence)).toEqual([1, 0, 2]);
  expect(dayIndex(data)).toBe(2);
});

test('a workout from a plan that is gone moves nothing, and a backup with it restores', () => {
  const [done] = oneDone.queue;
  const assignment = { ...done.assignment, planId: 'lost-plan', enrollmentId: 'lost-round' };
  const data = merged(trainee, { ...oneDone, queue: [{ ...done, assignment }] });
  expect(data.enrollments).toBe(trainee.enrollments);
  expect(data.sessions).toMatchObject([{ id: 'w-1', enrollmentId: null, sequence: 0 }]);
  const file = Buffer.from(writeBackup(data, 'Phone', NOW).json);
  expect(readBackup(file).data.sessions).toEqual(data.sessions);
});

test('before onboarding nothing is taken, so nothing is confirmed', () => {
  expect(merged(emptyData, oneDone)).toBe(emptyData);
});

test.each([
  [null, /cannot be read/],
  [{ version: 1, sentAt: NOW }, /cannot be read/],
  [{ version: 1, sentAt: NOW, workouts: Array(21).fill(oneDone.queue[0]) }, /cannot be read/],
  [{ version: 3 }, /app on your phone/],
  [{ version: 0 }, /app on your watch/],
])('report %# is refused with its cause', (message, cause) => {
  expect(readReport(message)).toEqual({ delivery: null, problem: expect.stringMatching(cause) });
});

test.each([
  ['id', '../up'],
  ['startedAt', 1e18],
  ['localDate', '9999-01-01'],
  ['sets', []],
  ['sets', Array(6).fill(oneDone.queue[0].sets[0])],
])('a workout with a bad %s is named, and holds up no other', (field, value) => {
  const [good] = oneDone.queue;
  const { delivery, problem } = readReport({
    version: 1,
    sentAt: NOW,
    workouts: [{ ...good, [field]: value }, good],
  });
  expect(delivery!.workouts).toEqual([good]);
  expect(problem).toContain(field);
});

test('the watch ignores a late briefing, but not one sent after the clock was set back', () => {
  const confirmed = takeBriefing(oneDone, briefingAt(merged(trainee, oneDone), NOW + 10), NOW + 10);
  expect(confirmed.queue).toEqual([]);
  expect(takeBriefing(confirmed, briefingAt(trainee), NOW + 20)).toBe(confirmed);
  expect(nextAssignment(takeBriefing(confirmed, briefingAt(trainee, NOW - 1e7), NOW - 1e7))!.day.day).toBe(1);
});

test('a set is labelled with its movement, band, target and lowering time', () => {
  const day = {
    ...activePlanOf(trainee)!.day,
    sets: [3, 8, 4, 6],
    movements: ['negative', 'row', 'band', 'pullup'],
    lowerSec: 5,
    band: 'thin',
  };
  expect(day.sets.map((_, index) => wristSetLabel(day, index))).toEqual([
    'Negative × 3 · 5 s',
    'Row × 8',
    'Thin band × 4',
    'Pull-up × 6+',
  ]);
});

test('a new movement or band needs a new protocol version', () => {
  expect([messages.PROTOCOL_VERSION, ...movementSchema.options, ...bandSchema.options].join(' ')).toBe(
    '2 pullup negative band assisted row scapular thick medium thin',
  );
});

describe('the Swift messages', () => {
  const swift = readFileSync('watch/apple/Messages.swift', 'utf8');

  test.each(
    Object.entries({
      Assignment: messages.assignmentSchema,
      ComingDay: messages.comingDaySchema,
      Briefing: messages.briefingSchema,
      DoneSet: messages.doneSetSchema,
      DoneWorkout: messages.doneWorkoutSchema,
      Report: messages.reportSchema,
    }),
  )('%s has the fields of its schema', (name, schema) => {
    const body = new RegExp(`struct ${name}:.*?{(.*?)}`, 's').exec(swift)![1];
    const fields = [...body.matchAll(/(\w+): \S+?(\??)$/gm)].map(([, field, optional]) => field + optional);
    expect(fields).toEqual(
      Object.entries(schema.shape).map(([field, type]) => field + (type.def.type === 'optional' ? '?' : '')),
    );
  });

  test('have the same version and limits', () => {
    expect(swift).toContain(`protocolVersion = ${messages.PROTOCOL_VERSION}\n`);
    expect(swift).toContain(`oldestProtocolVersion = ${messages.OLDEST_PROTOCOL_VERSION}\n`);
    expect(swift).toContain(`workoutsPerReport = ${messages.messageLimits.workouts}\n`);
    expect(swift).toContain(`mostReps = ${limits.loggedReps.max}\n`);
  });
});
