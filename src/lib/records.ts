export const replaceById = <T extends { id: string }>(records: readonly T[], next: T): T[] =>
  records.map((record) => (record.id === next.id ? next : record));

export const withoutId = <T extends { id: string }>(records: readonly T[], id: string): T[] =>
  records.filter((record) => record.id !== id);

/** Oldest first. Ties go by id, so the order is the same however the records were stored. */
function sortByTime<T extends { id: string }>(records: readonly T[], timeOf: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, time: Date.parse(timeOf(record)) }))
    .sort((a, b) => a.time - b.time || (a.record.id < b.record.id ? -1 : 1))
    .map(({ record }) => record);
}

export const sortByStart = <T extends { id: string; startedAt: string }>(records: readonly T[]): T[] =>
  sortByTime(records, (record) => record.startedAt);

export const sortByTaken = <T extends { id: string; takenAt: string }>(records: readonly T[]): T[] =>
  sortByTime(records, (record) => record.takenAt);

/** Puts a record in its place in a list sorted by start. It looks from the end, where new ones belong. */
export function insertByStart<T extends { id: string; startedAt: string }>(
  records: readonly T[],
  added: T,
): T[] {
  const place = records.findLastIndex((record) => sortByStart([added, record])[0] === record) + 1;
  return [...records.slice(0, place), added, ...records.slice(place)];
}
