import { execFileSync } from 'node:child_process';
import { checkShape } from './limits';

/** The time allows for a busy machine. Reading takes a few seconds at most, and over a minute if quadratic. */
const readUnderCap = (file: string) =>
  execFileSync(process.execPath, ['--max-old-space-size=512', '--import=tsx', 'test/readUnderCap.ts', file], {
    timeout: 40_000,
    encoding: 'utf8',
  });

test.each([
  ['nestedLists', 'over 20 levels of nesting'],
  ['emptyRecords', 'over 1,000,000 records and lists'],
  ['numbers', 'over 4,000,000 values'],
  ['fieldNames', 'over 1,000 different field names'],
  ['justInside', '1 restored'],
  ['repeatedIds', 'the same id as an earlier one'],
  ['manyEnrollments', '50000 restored'],
])('in 512 MB and 40 s, the file %s gives "%s"', (file, outcome) => {
  expect(readUnderCap(file)).toContain(outcome);
});

test('brackets and quotes inside text are not counted', () => {
  const title = `\\"${'[{'.repeat(50)}\\`;
  expect(() => checkShape(JSON.stringify([title, title]))).not.toThrow();
});
