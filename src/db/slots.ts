import type { StoredData } from '@/types/storedData';
import { parts, type Part } from './layout';

/** Values by slot: "profile" for a single value, "sessions/2027-01" for a page of a list. */
export type Slots = Map<string, unknown>;

export const nameOf = (slot: string): string => slot.split('/', 1)[0] ?? slot;

function addSlots(slots: Slots, name: string, part: Part, value: unknown): void {
  if (!('pageOf' in part)) {
    if (value !== part.empty) slots.set(name, value);
    return;
  }
  for (const record of value as unknown[]) {
    const slot = `${name}/${part.pageOf(record)}`;
    const page = slots.get(slot) as unknown[] | undefined;
    if (page) page.push(record);
    else slots.set(slot, [record]);
  }
}

export function toSlots(data: StoredData, include: (name: keyof StoredData) => boolean = () => true): Slots {
  const slots: Slots = new Map();
  for (const [name, part] of parts) if (include(name)) addSlots(slots, name, part, data[name]);
  return slots;
}

export function fromSlots(slots: Slots): StoredData {
  const entries = parts.map(([name, part]) => {
    if (!('pageOf' in part)) return [name, slots.get(name) ?? part.empty];
    const records = [...slots].flatMap(([slot, page]) => (nameOf(slot) === name ? page : []));
    return [name, part.order?.(records) ?? records];
  });
  return Object.fromEntries(entries) as StoredData;
}

/** Records are never mutated, so identity tells whether one changed. */
export const isSameValue = (a: unknown, b: unknown): boolean =>
  a === b ||
  (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((record, i) => record === b[i]));

const idOf = (record: unknown): unknown => (record as { id?: string }).id ?? record;

export function losesRecord(page: unknown, next: unknown): boolean {
  if (!Array.isArray(page)) return false;
  const ids = new Set(Array.isArray(next) ? next.map(idOf) : []);
  return page.some((record) => !ids.has(idOf(record)));
}

/** The valid part of a stored value. One bad record does not cost a page its others. */
export function validateSlot(slot: string, stored: unknown): { value: unknown; isWhole: boolean } {
  const part = parts.find(([name]) => name === nameOf(slot))?.[1];
  if (part && !('pageOf' in part)) {
    const { data, success } = part.schema.safeParse(stored);
    return { value: data, isWhole: success };
  }
  if (!part || !Array.isArray(stored)) return { value: undefined, isWhole: false };
  const records = stored
    .map((record) => part.schema.safeParse(record).data)
    .filter((record) => record !== undefined && slot === `${nameOf(slot)}/${part.pageOf(record)}`);
  return { value: records.length > 0 ? records : undefined, isWhole: records.length === stored.length };
}
