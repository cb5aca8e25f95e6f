import fc from 'fast-check';
import { limits } from '@/types/limits';
import { parseCount, parseWeight, weightIn } from './typedInput';

test.each(['65,5', '65.5', ' 65.5 ', '65.5 kg', '65,50KG', '６５．５'])('%s is 65.5 kg', (text) => {
  expect(parseWeight(text, 'kg')).toEqual({ value: 65.5 });
});

test.each(['', '0', '935', '19.9', '-70', '7e1', 'heavy', '1,000.5'])(
  '"%s" is refused with the range',
  (text) => {
    expect(parseWeight(text, 'kg').error).toBe('Enter a weight from 20 to 400 kg.');
  },
);

test('the range given in pounds is itself allowed', () => {
  expect(parseWeight('', 'lb').error).toBe('Enter a weight from 44.1 to 881.8 lb.');
  expect(['44.1', '881.8'].map((text) => parseWeight(text, 'lb').error)).toEqual([undefined, undefined]);
});

test('a unit other than the chosen one is named', () => {
  expect(parseWeight('165 lbs', 'kg').error).toBe('You typed lb, but the unit is set to kg.');
});

test('a weight reads back as it was typed', () => {
  fc.assert(
    fc.property(fc.constantFrom('kg', 'lb'), fc.integer({ min: 4500, max: 40_000 }), (units, hundredths) => {
      expect(weightIn(units, parseWeight(String(hundredths / 100), units).value)).toBe(hundredths / 100);
    }),
  );
});

test('a count is a whole number in its range', () => {
  expect(['0', ' 07 ', '100'].map((text) => parseCount(text, limits.testReps).value)).toEqual([0, 7, 100]);
  for (const text of ['', '101', '4.5', '-1', '1e1']) {
    expect(parseCount(text, limits.testReps).error).toBe('Enter a whole number from 0 to 100.');
  }
});
