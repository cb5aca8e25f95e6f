import fc from 'fast-check';
import { readBackup } from '@/db/backup/readBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { movementSchema } from '@/types/plan';
import { PROTOCOL_VERSION } from '@/types/watchMessages';
import { newTrainee, NOW, storageEntries, trained } from '@test/logbooks';
import { openStore } from '@test/stores';
import { briefedWrist, trainedOnWrist } from '@test/watch/wristSteps';
import { mergeDelivery, readReport } from './merge';

const trainee = trained(newTrainee(), { at: NOW - 1e8 });
const [usual] = trainedOnWrist(briefedWrist(trainee), 'w-1').queue;
const { assignment } = usual;

const received = (workouts) =>
  readReport(JSON.parse(JSON.stringify({ version: PROTOCOL_VERSION, sentAt: NOW, workouts })));

const mostly = (value, odd) => fc.oneof({ weight: 3, arbitrary: fc.constant(value) }, odd);
const oddId = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.constantFrom('💪', '\ud83d', '__proto__', 'constructor', '..', 'a/b', ' ', 'x'.repeat(200)),
);
const time = mostly(
  NOW,
  fc.oneof(fc.constantFrom(0, 0.5, Date.UTC(2200, 0) - 1), fc.double({ min: 0, max: Date.UTC(2200, 0) })),
);
const between = (min, max) => fc.integer({ min, max });
const oddWorkout = fc.record({
  id: fc.oneof(fc.uuid(), fc.constantFrom('w-1', trainee.sessions[0].id)),
  startedAt: time,
  localDate: mostly(usual.localDate, fc.constantFrom('1970-01-01', '2199-12-31', '2020-02-29')),
  sets: fc.array(
    fc.record({ reps: between(0, 200), loggedAt: time, restTakenSec: mostly(90, fc.maxSafeNat()) }),
    { minLength: 1, maxLength: 5 },
  ),
  assignment: fc.record({
    planId: mostly(assignment.planId, oddId),
    enrollmentId: mostly(assignment.enrollmentId, oddId),
    weightKg: fc.double({ min: 20, max: 400, noNaN: true }),
    day: fc.record({
      week: mostly(assignment.day.week, between(1, 12)),
      day: mostly(assignment.day.day, between(1, 5)),
      sets: fc.array(between(1, 50), { minLength: 1, maxLength: 10, size: 'max' }),
      restSec: between(30, 300),
      isTest: fc.boolean(),
      isCheckIn: fc.boolean(),
      movements: mostly(undefined, fc.array(fc.constantFrom(...movementSchema.options), { maxLength: 10 })),
    }),
  }),
});

test('whatever the phone takes from a watch, it can store, back up and restore', async () => {
  let taken = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(oddWorkout, { minLength: 1, maxLength: 3 }), async (workouts) => {
      const data = mergeDelivery(trainee, { ...received(workouts).delivery, now: NOW });
      taken += data.sessions.length - 1;
      const byId = (sessions) => Object.fromEntries(sessions.map((session) => [session.id, session]));
      const restored = readBackup(Buffer.from(writeBackup(data, 'Phone', NOW).json)).data;
      expect(byId(restored.sessions)).toEqual(byId(data.sessions));
      expect(byId((await openStore(storageEntries(data))).data.sessions)).toEqual(byId(data.sessions));
    }),
    { numRuns: 300 },
  );
  expect(taken).toBeGreaterThan(100);
});

test('a plan id with an emoji is refused, with its cause', () => {
  const { delivery, problem } = received([{ ...usual, assignment: { ...assignment, planId: 'plan-💪' } }]);
  expect(delivery.workouts).toEqual([]);
  expect(problem).toContain('planId');
});
