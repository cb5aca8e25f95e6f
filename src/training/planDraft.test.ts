import fc from 'fast-check';
import {
  draftOf,
  firstFaultyDay,
  nameForCopy,
  parseName,
  planFrom,
  resized,
  starterDraft,
  withDay,
  withWeekCopied,
} from './planDraft';

const draft = { ...starterDraft(8), name: 'Ladders' };
const text = (min: number, max: number) => fc.integer({ min, max }).map(String);
const days = fc.record({
  sets: fc.array(text(1, 50), { minLength: 1, maxLength: 10 }),
  restSec: text(30, 300),
});

const edits = fc.oneof(
  text(1, 12).map((weeks) => (old) => resized(old, 'weeks', weeks)),
  text(1, 5).map((count) => (old) => resized(old, 'daysPerWeek', count)),
  fc.tuple(days, fc.nat(5)).map(
    ([typed, day]) =>
      (old) =>
        withDay(old, typed, (at) => at.day === day),
  ),
  fc.tuple(days, fc.nat(12)).map(
    ([typed, week]) =>
      (old) =>
        withDay(old, typed, (at) => at.week === week),
  ),
  fc.integer({ min: 1, max: 12 }).map((week) => (old) => withWeekCopied(old, week, old.size.weeks)),
);

test('any run of valid edits gives a whole plan, which opens as it was saved', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.array(edits), (max, steps) => {
      const plan = planFrom(
        steps.reduce((old, edit) => edit(old), { ...starterDraft(max), name: 'Mine' }),
        'id',
      );
      const { weeks, daysPerWeek } = plan;
      expect(plan.days.map(({ week, day }) => (week - 1) * daysPerWeek + day - 1)).toEqual([
        ...Array(weeks * daysPerWeek).keys(),
      ]);
      expect(planFrom(draftOf(plan), 'id')).toEqual(plan);
    }),
  );
});

test('typing 1 on the way to 12 loses no week, and new weeks copy the last', () => {
  const typed = withDay(draft, { sets: ['9'], restSec: '60' }, ({ week }) => week === 4);
  const plan = planFrom(
    ['', '1', '12'].reduce((old, weeks) => resized(old, 'weeks', weeks), typed),
    'id',
  );
  expect(plan.days.filter(({ day }) => day === 1).map(({ sets }) => sets[0])).toEqual([
    4,
    4,
    4,
    ...Array(9).fill(9),
  ]);
});

test.each([
  ['weeks', '0'],
  ['weeks', '13'],
  ['weeks', ''],
  ['daysPerWeek', '6'],
  ['daysPerWeek', '2.5'],
])('%s of "%s" is refused', (dimension, typed) =>
  expect(planFrom(resized(draft, dimension, typed), 'id')).toBeNull(),
);

test.each([
  ['0', '90'],
  ['51', '90'],
  ['', '90'],
  ['5', '29'],
  ['5', '301'],
])('"%s" reps with %s s of rest is refused, unless its week is cut', (reps, restSec) => {
  const faulty = withDay(draft, { sets: ['5', reps], restSec }, ({ week, day }) => week === 3 && day === 2);
  expect(planFrom(faulty, 'id')).toBeNull();
  expect(firstFaultyDay(faulty)).toMatchObject({ week: 3, day: 2 });
  expect(planFrom(resized(faulty, 'weeks', '2'), 'id')).not.toBeNull();
});

test('a name is tidied, and must be 1 to 40 characters', () => {
  expect(parseName('  Big \n block ').value).toBe('Big block');
  expect(parseName('x'.repeat(40)).error).toBeUndefined();
  for (const name of ['', '   ', 'x'.repeat(41)])
    expect(parseName(name).error).toBe('Enter a name of 1 to 40 characters.');
});

test('each copy gets a new name that fits', () => {
  const names = fc.string({
    unit: fc.constantFrom('a', 'é', '💪'),
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(names, (name) => {
      const taken = [name];
      for (let count = 0; count < 11; count++) taken.push(nameForCopy(name, taken));
      expect(new Set(taken).size).toBe(12);
      for (const copy of taken.slice(1))
        expect([parseName(copy).value, copy.isWellFormed()]).toEqual([copy, true]);
    }),
  );
});

test('after an edit, a week or day that is added back is a copy of the last', () => {
  const day = { sets: ['9'], restSec: '60' };
  const small = resized(resized(draft, 'weeks', '2'), 'daysPerWeek', '2');
  const edited = withDay(small, day, (at) => at.week === 2 && at.day === 2);
  const plan = planFrom(resized(resized(edited, 'weeks', '3'), 'daysPerWeek', '3'), 'id');
  expect(plan.days.map(({ sets }) => sets[0])).toEqual([4, 4, 4, 4, 9, 9, 4, 9, 9]);
});
