import { nameOf, type Slots } from '../slots';
import { applyStep, type RawData, type Step } from './step';
import { v2Ids } from './v2Ids';
import { v2Ladder } from './v2Ladder';
import { v2Coach } from './v2Coach';
import { v2Music } from './v2Music';
import { v2Names } from './v2Names';
import { v2Workouts } from './v2Workouts';

/** The steps that lead to each format, in order. Those of a released format never change. */
const chain: { to: number; step: Step }[] = [
  // Names come first, so that the other steps read today's.
  { to: 2, step: v2Names },
  { to: 2, step: v2Ids },
  { to: 2, step: v2Workouts },
  { to: 2, step: v2Ladder },
  { to: 2, step: v2Coach },
  { to: 2, step: v2Music },
];

/** Brings data in format `from` up to date. It checks nothing: validation follows. */
export const migrate = (data: RawData, from: number): RawData =>
  chain.filter(({ to }) => to > from).reduce((next, { step }) => applyStep(next, step), data);

/** The same for storage, whose lists are split into pages. */
export function migrateSlots(slots: Slots, from: number): Slots {
  const isPage = (slot: string, value: unknown): value is unknown[] =>
    slot !== nameOf(slot) && Array.isArray(value);

  const pages = new Map<string, unknown[][]>();
  for (const [slot, value] of slots) {
    if (!isPage(slot, value)) continue;
    if (!pages.has(nameOf(slot))) pages.set(nameOf(slot), []);
    pages.get(nameOf(slot))?.push(value);
  }
  const joined = [...pages].map(([name, list]) => [name, list.flat()] as const);
  const data = migrate(Object.fromEntries([...slots, ...joined]), from);

  const taken = new Map<string, number>();
  return new Map(
    [...slots].map(([slot, value]) => {
      if (!isPage(slot, value)) return [slot, data[slot]];
      const name = nameOf(slot);
      const start = taken.get(name) ?? 0;
      taken.set(name, start + value.length);
      return [slot, (data[name] as unknown[]).slice(start, start + value.length)];
    }),
  );
}
