import type { z } from 'zod';

// Says where a backup is wrong, in words that name the record and the field.

type Path = readonly PropertyKey[];

const nouns = new Map([
  ['meta', 'header'],
  ['sessions', 'workout'],
  ['liveWorkout', 'workout under way'],
  ['reopenPoint', 'latest workout'],
]);

const kinds: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a record',
};

const nounFor = (key: PropertyKey): string =>
  nouns.get(String(key)) ?? String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

/** `sessions, 2, sets, 0, actualReps` reads as `"actualReps" in set 1 of workout 3`. */
function placeOf(path: Path): string {
  const last = path.at(-1);
  const field = typeof last === 'string' ? `"${last}"` : '';
  const records = (field ? path.slice(0, -1) : path).flatMap((key, index) => {
    const next = path[index + 1];
    if (typeof key === 'number') return [];
    return typeof next === 'number' ? `${nounFor(key).replace(/s$/, '')} ${next + 1}` : `the ${nounFor(key)}`;
  });
  return [field, records.reverse().join(' of ')].filter(Boolean).join(' in ');
}

export function refuse(path: Path, fault: string): never {
  throw new Error(`This backup is damaged: ${placeOf(path)} ${fault}.`);
}

const unitOf = (origin: string): string =>
  origin === 'string' ? ' characters long' : origin === 'array' ? ' items long' : '';

/** Needs an issue that was parsed with `reportInput`. */
export function faultOf(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined) return 'is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${kinds[issue.expected] ?? issue.expected}`;
    case 'too_small':
      return `must be at least ${issue.minimum}${unitOf(issue.origin)}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${unitOf(issue.origin)}`;
    case 'invalid_value':
      return `must be ${issue.values.map((value) => JSON.stringify(value)).join(' or ')}`;
    case 'invalid_format':
      if (issue.format === 'datetime') return 'must be a date and time, such as 2027-01-31T18:30:00Z';
      return issue.format === 'date' ? 'must be a date, such as 2027-01-31' : 'is not in the right form';
    default:
      return `is not valid (${issue.message})`;
  }
}
