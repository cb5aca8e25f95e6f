import fc from 'fast-check';
import { secretSchema } from '@/types/security';
import { NOW } from '@test/logbooks';
import { afterFailure, lockoutEnd, lockoutLeftMs, noFailures, wasLongAway } from './lockout';

const failed = (times) =>
  Array.from({ length: times }).reduce<any>((attempts) => afterFailure(attempts, NOW), noFailures);
const shift = fc.integer({ min: -1e12, max: 1e12 });

test('the fifth failure locks for 60 s, and each further one doubles it', () => {
  const waits = [0, 1, 4, 5, 6, 7, 8].map((times) => lockoutLeftMs(failed(times), NOW) / 1000);
  expect(waits).toEqual([0, 0, 0, 60, 120, 240, 480]);
});

test('any number of failures can be stored', () => {
  fc.assert(
    fc.property(fc.nat(2000), (failedAttempts) => {
      const attempts = afterFailure({ failedAttempts, lockedUntil: null }, NOW);
      expect(secretSchema.safeParse({ passcodeHash: '', salt: '', ...attempts }).success).toBe(true);
    }),
  );
});

test('wherever the clock is set, one whole lockout from then ends it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 15 }), shift, (times, jump) => {
      const attempts = failed(times);
      const now = NOW + jump;
      const reviewed = { ...attempts, lockedUntil: lockoutEnd(attempts, now) };
      expect(lockoutLeftMs(reviewed, now)).toBe(lockoutLeftMs(attempts, now));
      expect(lockoutLeftMs(reviewed, now + lockoutLeftMs(attempts, NOW))).toBe(0);
    }),
  );
});

test('setting the clock back never shortens a lockout', () => {
  fc.assert(fc.property(fc.nat(), (back) => lockoutLeftMs(failed(5), NOW - back) === 60_000));
});

const left = { wall: NOW, steady: 5000 };
const after = (wall, steady) => wasLongAway(left, { wall: left.wall + wall, steady: left.steady + steady });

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
