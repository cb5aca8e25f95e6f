import { parts } from '../layout';
import { refuse } from './faults';
import { isOversized, recordLimit } from './limits';

export function checkUniqueIds(name: string, records: readonly unknown[]): void {
  const ids = new Set<unknown>();
  records.forEach((record, index) => {
    const id = (record as { id?: unknown } | null)?.id;
    if (id === undefined) return;
    if (ids.has(id)) refuse([name, index], 'has the same id as an earlier one');
    ids.add(id);
  });
}

/** Runs before the migration, whose look-ups stay linear only over small records with distinct ids. */
export function checkLists(file: Record<string, unknown>): void {
  for (const name of ['meta', ...parts.map(([part]) => part)]) {
    const value = file[name];
    if (!Array.isArray(value)) {
      if (isOversized(value)) refuse([name], 'is far too large');
      continue;
    }
    if (value.length > recordLimit(name)) refuse([name], `must be at most ${recordLimit(name)} items long`);
    const oversized = value.findIndex(isOversized);
    if (oversized >= 0) refuse([name, oversized], 'is far too large');
    checkUniqueIds(name, value);
  }
}
