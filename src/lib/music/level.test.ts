import fc from 'fast-check';
import { levelAfter, targetLevel } from './level';

test('the level reaches its target without passing it, however the reports are spaced', () => {
  const reasons = fc.record({
    isUnderCue: fc.boolean(),
    isQuietRest: fc.boolean(),
    isFadingOut: fc.boolean(),
  });
  const start = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(start, reasons, fc.integer({ min: 20, max: 250 }), (from, reasons, gapMs) => {
      let level = from;
      for (let elapsed = 0; elapsed <= 4000; elapsed += gapMs) {
        const next = levelAfter(level, reasons, gapMs);
        expect(Math.abs(next - targetLevel(reasons))).toBeLessThanOrEqual(
          Math.abs(level - targetLevel(reasons)),
        );
        level = next;
      }
      expect(level).toBeCloseTo(targetLevel(reasons), 9);
    }),
    { numRuns: 30 },
  );
});
