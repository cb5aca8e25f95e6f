import fc from 'fast-check';
import { secretSchema } from '@/types/security';
import { NOW } from '@test/logbooks';
import { afterFailure, lockoutLeftMs, noFailures, remainingWait, wasLongAway } from './lockout';

const start = { wall: NOW, steady: 5000 };
const later = (from, ms) => ({ wall: from.wall + ms, steady: from.steady + ms });
const failed = (times) =>
  Array.from({ length: times }).reduce<any>((attempts) => afterFailure(attempts, start), noFailures);
const shift = fc.integer({ min: -1e12, max: 1e12 });

test('the fifth failure locks for 60 s, and each further one doubles it', () => {
  const waits = [0, 1, 4, 5, 6, 7, 8].map((times) => lockoutLeftMs(failed(times), start) / 1000);
  expect(waits).toEqual([0, 0, 0, 60, 120, 240, 480]);
});

test('any number of failures can be stored', () => {
  fc.assert(
    fc.property(fc.nat(2000), (failedAttempts) => {
      const attempts = afterFailure({ ...noFailures, failedAttempts }, start);
      expect(secretSchema.safeParse({ passcodeHash: '', salt: '', ...attempts }).success).toBe(true);
    }),
  );
});

test('wherever the clock is set, one whole lockout from then ends it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 15 }), shift, (times, jump) => {
      const attempts = failed(times);
      const now = { ...start, wall: NOW + jump };
      const saved = remainingWait(attempts, now);
      expect(lockoutLeftMs(saved, now)).toBe(lockoutLeftMs(attempts, now));
      expect(lockoutLeftMs(saved, later(now, lockoutLeftMs(attempts, start)))).toBe(0);
    }),
  );
});

test('no mix of clock changes, reboots and saves ends a lockout in under 60 s of real time', () => {
  const event = fc.record({ ms: fc.nat(15_000), jump: shift, reboots: fc.boolean(), saves: fc.boolean() });
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 9 }), fc.array(event), (times, events) => {
      let [attempts, now, realMs] = [failed(times), start, 0];
      for (const { ms, jump, reboots, saves } of events) {
        now = later({ wall: NOW + jump, steady: reboots ? 0 : now.steady }, ms);
        realMs += ms;
        if (saves) attempts = remainingWait(attempts, now);
        expect(realMs + lockoutLeftMs(attempts, now)).toBeGreaterThanOrEqual(60_000);
      }
    }),
  );
});

const after = (wall, steady) =>
  wasLongAway(start, { wall: start.wall + wall, steady: start.steady + steady });

test('a minute away locks, even if the phone slept through it', () => {
  expect([after(59_999, 59_999), after(60_000, 60_000), after(60_000, 0), after(-1, 0)]).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('no setting of the clock hides a minute away', () => {
  fc.assert(
    fc.property(fc.integer({ min: 60_000, max: 1e9 }), fc.oneof(shift, fc.nat(59_999)), (away, shown) =>
      after(shown, away),
    ),
  );
});
