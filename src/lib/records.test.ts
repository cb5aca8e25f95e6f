import fc from 'fast-check';
import { insertByStart, sortByStart } from './records';

const record = fc.record({
  id: fc.string({ minLength: 1, maxLength: 3 }),
  // Few hours and two offsets, so that ties and the same moment written two ways are common.
  startedAt: fc
    .tuple(fc.integer({ min: 10, max: 14 }), fc.constantFrom('Z', '+02:00'))
    .map(([hour, offset]) => `2027-01-06T${hour}:00:00${offset}`),
});

test('inserting a record gives the same order as sorting the whole list', () => {
  fc.assert(
    fc.property(fc.uniqueArray(record, { minLength: 1, selector: ({ id }) => id }), ([added, ...others]) => {
      expect(insertByStart(sortByStart(others), added)).toEqual(sortByStart([...others, added]));
    }),
  );
});
