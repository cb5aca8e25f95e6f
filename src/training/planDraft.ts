import { limits } from '@/types/limits';
import { planSchema, type Plan, type PlanDay } from '@/types/plan';
import { clamp } from '@/lib/numbers';
import type { Position } from './planDay';
import { parseCount, type Parsed } from './typedInput';

// A custom plan as it is being typed.

export interface DayDraft {
  sets: string[];
  restSec: string;
}

type Dimension = 'weeks' | 'daysPerWeek';

export interface PlanDraft extends Record<Dimension, string> {
  name: string;
  /** The last valid size typed. */
  size: Record<Dimension, number>;
  /** By week, then day. It shrinks only at the next edit, so typing 1 on the way to 12 loses nothing. */
  grid: DayDraft[][];
}

const paddedWithLast = <T>(items: T[], length: number): T[] =>
  items.length < length ? paddedWithLast([...items, ...items.slice(-1)], length) : items;

/** New weeks and days start as copies of the last. */
export function resized(draft: PlanDraft, dimension: Dimension, text: string): PlanDraft {
  const size = {
    ...draft.size,
    [dimension]: parseCount(text, limits[dimension]).value ?? draft.size[dimension],
  };
  const grid = paddedWithLast(draft.grid, size.weeks).map((week) => paddedWithLast(week, size.daysPerWeek));
  return { ...draft, [dimension]: text, size, grid };
}

/** Four weeks of three days, with sets at half of the trainee's max. */
export function starterDraft(max: number): PlanDraft {
  const reps = String(clamp(Math.round(max / 2), limits.targetReps));
  const day = { sets: paddedWithLast([reps], 5), restSec: '90' };
  return {
    name: '',
    weeks: '4',
    daysPerWeek: '3',
    size: { weeks: 4, daysPerWeek: 3 },
    grid: paddedWithLast([paddedWithLast([day], 3)], 4),
  };
}

export function draftOf({ name, weeks, daysPerWeek, days }: Plan): PlanDraft {
  const grid = [...new Set(days.map(({ week }) => week))].map((week) =>
    days
      .filter((day) => day.week === week)
      .map((day) => ({ sets: day.sets.map(String), restSec: String(day.restSec) })),
  );
  const size = { weeks, daysPerWeek };
  return resized({ name, weeks: '', daysPerWeek: String(daysPerWeek), size, grid }, 'weeks', String(weeks));
}

const shownGrid = ({ grid, size }: PlanDraft): DayDraft[][] =>
  grid.slice(0, size.weeks).map((days) => days.slice(0, size.daysPerWeek));

/** The days inside the plan's size, in training order. */
export const daysOf = (draft: PlanDraft): (Position & DayDraft)[] =>
  shownGrid(draft).flatMap((days, week) =>
    days.map((draft, day) => ({ ...draft, week: week + 1, day: day + 1 })),
  );

/** Puts `day` at every position that `where` picks. */
export const withDay = (
  draft: PlanDraft,
  day: DayDraft,
  where: (position: Position) => boolean,
): PlanDraft => ({
  ...draft,
  grid: shownGrid(draft).map((days, week) =>
    days.map((old, index) =>
      where({ week: week + 1, day: index + 1 }) ? { sets: day.sets, restSec: day.restSec } : old,
    ),
  ),
});

/** Copies a week over those after it, up to and including `through`. */
export const withWeekCopied = (draft: PlanDraft, from: number, through: number): PlanDraft => ({
  ...draft,
  grid: shownGrid(draft).map((days, index, weeks) =>
    index >= from && index < through ? (weeks[from - 1] ?? days) : days,
  ),
});

export const isNameTaken = (name: string, taken: readonly string[]): boolean =>
  taken.some((other) => other.toLowerCase() === name.toLowerCase());

export function parseName(text: string, taken: readonly string[] = []): Parsed<string> {
  const value = text.replace(/\s+/g, ' ').trim();
  const { min, max } = limits.planNameLength;
  if (isNameTaken(value, taken)) return { error: 'You already have a plan with this name.' };
  return planSchema.shape.name.safeParse(value).success
    ? { value }
    : { error: `Enter a name of ${min} to ${max} characters.` };
}

function parseDay({ week, day, ...typed }: Position & DayDraft): PlanDay | null {
  const sets = typed.sets.flatMap((text) => parseCount(text, limits.targetReps).value ?? []);
  const restSec = parseCount(typed.restSec, limits.restSec).value;
  return restSec === undefined || sets.length < typed.sets.length
    ? null
    : { week, day, sets, restSec, isTest: false };
}

export const firstFaultyDay = (draft: PlanDraft): Position | undefined =>
  daysOf(draft).find((day) => !parseDay(day));

/** Null while any field is outside its limits. */
export function planFrom(draft: PlanDraft, id: string): Plan | null {
  const plan = {
    id,
    name: parseName(draft.name).value,
    builtIn: false,
    level: 'custom',
    weeks: parseCount(draft.weeks, limits.weeks).value,
    daysPerWeek: parseCount(draft.daysPerWeek, limits.daysPerWeek).value,
    days: daysOf(draft).map(parseDay),
  };
  return planSchema.safeParse(plan).data ?? null;
}

/** "Ladders copy", then "Ladders copy 2", cut to fit without splitting a character. */
export function nameForCopy(name: string, taken: readonly string[], attempt = 1): string {
  const suffix = attempt === 1 ? ' copy' : ` copy ${attempt}`;
  const stem = name.slice(0, limits.planNameLength.max - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
  const candidate = stem.trimEnd() + suffix;
  return isNameTaken(candidate, taken) ? nameForCopy(name, taken, attempt + 1) : candidate;
}
