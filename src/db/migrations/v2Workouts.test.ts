import { applyStep } from './step';
import { v2Workouts } from './v2Workouts';

test("a workout takes its plan's name and its day's lowering time", () => {
  const days = [
    { week: 1, day: 1 },
    { week: 1, day: 2, lowerSec: 4 },
  ];
  const sessions = [...days.map(({ week, day }) => ({ planId: 'p', week, day })), { planId: 'lost' }];
  expect(applyStep({ plans: [{ id: 'p', name: 'Beginner', days }], sessions }, v2Workouts).sessions).toEqual([
    { ...sessions[0], planName: 'Beginner' },
    { ...sessions[1], planName: 'Beginner', lowerSec: 4 },
    sessions[2],
  ]);
});

test('a round that was left after its final test is completed, and any other stays abandoned', () => {
  const endedAt = '2027-01-06T17:00:00.000Z';
  const { enrollments } = applyStep(
    {
      enrollments: ['tested', 'stopped', 'untested'].map((id) => ({
        id,
        status: 'abandoned',
        completedAt: null,
      })),
      sessions: [
        { enrollmentId: 'tested', sequence: 18, isTest: true, endedAt },
        { enrollmentId: 'stopped', sequence: 18, isTest: true, endedEarly: true, endedAt },
        { enrollmentId: 'untested', sequence: 1, endedAt },
      ],
    },
    v2Workouts,
  );
  expect(enrollments).toEqual([
    { id: 'tested', status: 'completed', completedAt: endedAt },
    { id: 'stopped', status: 'abandoned', completedAt: null },
    { id: 'untested', status: 'abandoned', completedAt: null },
  ]);
});
