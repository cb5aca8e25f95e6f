import type { StoredData } from '@/types/storedData';

type PartName = keyof StoredData;

/** Typed as today's record for convenience, but not validated: any field may be missing or old. */
export type OldRecord<Name extends PartName> = (StoredData[Name] extends (infer Item)[]
  ? Item
  : NonNullable<StoredData[Name]>) &
  Record<string, unknown>;

/** All the data as the step found it. `where` is indexed, so a step stays linear. */
export interface OldData {
  /** A list's records, or a single value as a list of one or none. */
  all<Name extends PartName>(name: Name): OldRecord<Name>[];
  where<Name extends PartName>(name: Name, field: string, value: unknown): OldRecord<Name>[];
}

/**
 * For each part that changes, a pure function from an old record to the new one. The functions for
 * `enrollments` and `liveWorkout` also convert the copies inside `reopenPoint`.
 */
export type Step = { [Name in PartName]?: (record: OldRecord<Name>, old: OldData) => object };

/** Parts by name, as parsed from storage or from a backup. */
export type RawData = Record<string, unknown>;

type RawRecord = Record<string, unknown>;
type Convert = (record: RawRecord, old: OldData) => object;

const isRecord = (value: unknown): value is RawRecord =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function viewOf(data: RawData): OldData {
  const lists = new Map<string, RawRecord[]>();
  const indexes = new Map<string, Map<unknown, RawRecord[]>>();

  function all(name: string): RawRecord[] {
    const records = lists.get(name) ?? [data[name]].flat().filter(isRecord);
    lists.set(name, records);
    return records;
  }

  function where(name: string, field: string, value: unknown): RawRecord[] {
    let index = indexes.get(`${name}/${field}`);
    if (!index) {
      indexes.set(`${name}/${field}`, (index = new Map()));
      for (const record of all(name)) {
        const group = index.get(record[field]);
        if (group) group.push(record);
        else index.set(record[field], [record]);
      }
    }
    return index.get(value) ?? [];
  }

  return { all, where } as OldData;
}

/** Lists keep their length and order, so that each record can be traced to the value that stored it. */
export function applyStep(data: RawData, step: Step): RawData {
  const old = viewOf(data);
  const converters = step as Record<string, Convert | undefined>;

  function converted(name: string, record: unknown): unknown {
    if (!isRecord(record)) return record;
    try {
      return converters[name]?.(record, old) ?? record;
    } catch {
      // A record too damaged to convert is left for validation to name.
      return record;
    }
  }

  const next = { ...data };
  if (isRecord(data.reopenPoint)) {
    next.reopenPoint = {
      ...data.reopenPoint,
      workout: converted('liveWorkout', data.reopenPoint.workout),
      enrollment: converted('enrollments', data.reopenPoint.enrollment),
    };
  }
  for (const name of Object.keys(step).filter((part) => part in next)) {
    const value = next[name];
    next[name] = Array.isArray(value)
      ? value.map((record) => converted(name, record))
      : converted(name, value);
  }
  return next;
}
