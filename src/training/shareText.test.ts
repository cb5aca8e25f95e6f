import fc from 'fast-check';
import { newTrainee, trained } from '@test/logbooks';
import { scored } from './scoring';
import { movementTotals, shareText } from './shareText';

const [sample] = trained(newTrainee()).sessions;
const workout = (reps: number[], movements = [], more = {}) =>
  scored({
    ...sample,
    ...more,
    sets: reps.map((actualReps, index) => ({
      index,
      actualReps,
      targetReps: 5,
      restTakenSec: 0,
      movement: movements[index],
    })),
  });

test('the text gives the total, the date, the sets, the time and, if asked, the calories', () => {
  expect(
    shareText(workout([10, 8, 8, 7, 7], [], { planName: 'Advanced' }), { withCalories: true }).split('\n'),
  ).toEqual([
    'I did 40 pull-ups on Wednesday 6 January 2027.',
    'Advanced · Week 1 · Day 1',
    'Sets: 10, 8, 8, 7, 7',
    '9:10 min · about 40.0 kcal',
    'Logged with Pull-Up Coach',
  ]);
});

test('without calories, body weight leaves no trace in the text', () => {
  const textAt = (weightKg) => shareText(workout([8, 8], [], { weightKg }), { withCalories: false });
  expect(textAt(93)).toBe(textAt(55));
});

test('the card totals each movement', () => {
  expect(movementTotals(workout([4, 1, 5], ['row', 'negative', 'row']))).toBe('9 rows · 1 negative');
});

test('a final test leads with its result', () => {
  expect(shareText(workout([2, 9], [], { isTest: true, planName: undefined }), {})).toContain(
    'Final test: 9 in a row.\nWeek 1',
  );
});

test('only strict reps are called pull-ups', () => {
  const set = fc.tuple(fc.nat(50), fc.constantFrom(undefined, 'pullup', 'negative', 'assisted', 'scapular'));
  fc.assert(
    fc.property(fc.array(set, { minLength: 1, maxLength: 10 }), (sets) => {
      const session = workout(
        sets.map(([reps]) => reps),
        sets.map(([, movement]) => movement),
      );
      const noun = sets.every(([, movement = 'pullup']) => movement === 'pullup') ? 'pull-up' : 'rep';
      expect(shareText(session, {})).toContain(`I did ${session.totalReps} ${noun}`);
    }),
  );
});
