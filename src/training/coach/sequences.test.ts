import fc from 'fast-check';
import { apply, newTrainee, NOW, oneShort, trained } from '@test/logbooks';
import { enrollmentSchema, levelSchema, planSchema } from '@/types/plan';
import { maxTestSchema } from '@/types/profile';
import { DAY_MS } from '@/lib/calendar';
import { latestMax, levelFor } from '../maxes';
import { sum } from '@/lib/numbers';
import { dayLengthSec, indexOfDay, movementAt } from '../planDay';
import { editSession, removeSession } from '../progression';
import { activePlanOf, finishPlan } from '../enrollments';
import { keepOldTargets, setAutomaticAdjusting } from './adjusting';
import { answerOffer, settleNewMax } from './answers';
import { activatePlan } from './nextRound';
import { currentOffer } from './offers';
import { recordTest } from '../maxTests';

const anyMax = fc.oneof(fc.integer({ min: 0, max: 4 }), fc.integer({ min: 0, max: 100 }));
const anyLevel = fc.constantFrom(...levelSchema.options);
const anyReps = fc.array(fc.integer({ min: 0, max: 60 }), { minLength: 5, maxLength: 5 });
const anyWorkout = fc.oneof(
  fc.constantFrom(
    (targets) => targets,
    oneShort,
    (targets) => targets.with(-1, targets.at(-1) * 2 + 3),
  ),
  anyReps.map((reps) => () => reps),
);
const pick = (data, index: number) => data.sessions.at(-1 - index)?.id;

// Each step takes the data and the time, and gives the data after it.
const anyStep = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.tuple(anyWorkout, fc.integer({ min: 1, max: 4 })).map(([reps, count]) => (data, now) => {
      let next = data;
      for (let done = 0; done < count && activePlanOf(next); done++)
        next = trained(next, { at: now + done * 1e6, reps });
      return next;
    }),
  },
  fc.tuple(fc.nat(2), anyReps).map(
    ([at, reps]) =>
      (data) =>
        apply(data, editSession, { id: pick(data, at), reps }),
  ),
  fc.nat(2).map((at) => (data) => apply(data, removeSession, pick(data, at))),
  fc
    .record({ reps: anyMax, estimated: fc.boolean(), corrects: fc.boolean() })
    .map((result) => (data, now) => apply(data, recordTest, { ...result, id: `test-${now}`, now })),
  fc.option(anyLevel).map((level) => (data, now) => apply(data, settleNewMax, { level, now })),
  fc.constant((data, now) => apply(data, finishPlan, now)),
  fc.boolean().map((isOn) => (data) => apply(data, setAutomaticAdjusting, isOn)),
  fc.constant((data) => apply(data, keepOldTargets)),
);

const strictReps = (day) => sum(day.sets.filter((_, index) => movementAt(day, index) === 'pullup'));

function expectSound(data) {
  const { plan, enrollment } = activePlanOf(data);
  planSchema.parse(plan);
  enrollmentSchema.parse(enrollment);
  maxTestSchema.array().parse(data.tests);
  expect(data.enrollments.filter(({ status }) => status === 'active')).toHaveLength(1);
  expect(plan.days.filter(({ sets, restSec }) => sets.length !== 5 || restSec < 60 || restSec > 120)).toEqual(
    [],
  );
  expect([plan.days.length, plan.days[17].sets[4]]).toEqual([18, 20]);
}

function expectKept(offer, before, after) {
  const [old, { plan, day, dayIndex }] = [activePlanOf(before), activePlanOf(after)];
  expect({ plan, day }).toMatchObject(offer.proposal);
  expect(plan.days.slice(0, dayIndex)).toEqual(old.plan.days.slice(0, dayIndex));
  const was = old.plan.days[indexOfDay(old.plan, day)];
  if (offer.kind === 'raise' && old.plan.fit.max >= 3)
    expect(strictReps(day)).toBeGreaterThanOrEqual(strictReps(was));
  if (offer.kind === 'lighter') expect(strictReps(day)).toBeLessThanOrEqual(strictReps(was));
  if (plan.fit.max <= 30 && !day.isTest) expect(Math.abs(dayLengthSec(day) - 600)).toBeLessThanOrEqual(120);
}

test('any run of workouts, edits, tests, breaks and answers leaves a sound plan and no dead end', () => {
  const kindsSeen = new Set();
  const anyTurn = fc.tuple(anyStep, fc.constantFrom(1, 2, 2, 3, 20, 70), fc.option(fc.boolean()));
  fc.assert(
    fc.property(
      anyMax,
      anyLevel,
      fc.array(anyTurn, { maxLength: 40, size: 'max' }),
      (reps, level, workoutCount) => {
        let [data, now] = [newTrainee({ reps, level }), NOW];
        for (const [step, days, accepted] of workoutCount) {
          data = step(data, now);
          now += days * DAY_MS;
          if (!activePlanOf(data)) {
            data = apply(data, activatePlan, {
              id: `round-${now}`,
              now,
              choice: { level: levelFor(latestMax(data)) },
            });
          }
          expectSound(data);

          const offer = currentOffer(data, now);
          if (!offer || accepted === null) continue;
          kindsSeen.add(offer.kind);
          expect(offer.reason).toMatch(/^[^.]+\.$/);
          const before = data;
          data = apply(data, answerOffer, { offer: offer.kind, accepted, now });
          expectSound(data);
          expect(currentOffer(data, now)?.kind).not.toBe(offer.kind);
          if (accepted && offer.proposal) expectKept(offer, before, data);
          else expect(activePlanOf(data).day).toBe(activePlanOf(before).day);
        }
      },
    ),
    { numRuns: 100 },
  );
  expect([...kindsSeen]).toEqual(
    expect.arrayContaining([
      'refit',
      'return',
      'back',
      'lighter',
      'raise',
      'lower',
      'final',
      'doubt',
      'test',
    ]),
  );
});
