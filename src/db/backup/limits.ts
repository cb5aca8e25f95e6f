import { groupDigits } from '@/lib/text';

// Parsed JSON can take a hundred times the memory of its text, so its shape is measured first.
// A backup of 50,000 workouts, which is three a week for 320 years, is inside all of these.

const MAX_DEPTH = 20;
const MAX_RECORDS_AND_LISTS = 1_000_000;
const MAX_VALUES = 4_000_000;
/** An engine keeps a layout for each new field name, which costs far more than a value does. */
const MAX_FIELD_NAMES = 1000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_RECORD, CLOSE_RECORD] = [
  ...'"\\,:[]{}',
].map((mark) => mark.charCodeAt(0));

const tooMany = (limit: number, what: string): never => {
  throw new Error(`This file is not a backup from this app: it has over ${groupDigits(limit)} ${what}.`);
};

/** One pass in constant memory. Whether the text is JSON is left to the parser. */
export function checkShape(text: string): void {
  const fieldNames = new Set<number>();
  let [depth, containers, values, lastString] = [0, 0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      lastString = 0;
      for (let inner; ++at < text.length && (inner = text.charCodeAt(at)) !== QUOTE;) {
        lastString = (Math.imul(lastString, 31) + (inner === BACKSLASH ? text.charCodeAt(++at) : inner)) | 0;
      }
    } else if (code === COLON) {
      if (fieldNames.add(lastString).size > MAX_FIELD_NAMES)
        tooMany(MAX_FIELD_NAMES, 'different field names');
    } else if (code === COMMA) {
      if (++values > MAX_VALUES) tooMany(MAX_VALUES, 'values');
    } else if (code === OPEN_LIST || code === OPEN_RECORD) {
      if (++depth > MAX_DEPTH) tooMany(MAX_DEPTH, 'levels of nesting');
      if (++containers > MAX_RECORDS_AND_LISTS) tooMany(MAX_RECORDS_AND_LISTS, 'records and lists');
    } else if (code === CLOSE_LIST || code === CLOSE_RECORD) depth--;
  }
}

const MAX_RECORDS = 100_000;
/** These lists are drawn or scheduled whole. */
const maxRecordsOf: Record<string, number> = { tracks: 10_000, reminders: 1000, mixes: 1000 };

export const recordLimit = (part: string): number => maxRecordsOf[part] ?? MAX_RECORDS;

/** A schema reports every fault that it meets, which for a huge record would exhaust memory. A full mix has 2,000. */
const MAX_VALUES_PER_RECORD = 5000;

export function isOversized(record: unknown): boolean {
  const values = [record];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const inner of Array.isArray(value) ? value : Object.values(value)) {
      if (values.push(inner) > MAX_VALUES_PER_RECORD) return true;
    }
  }
  return false;
}
