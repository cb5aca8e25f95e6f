import { limits, type Range } from '@/types/limits';
import type { Units } from '@/types/profile';

export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const KG_PER_UNIT: Record<Units, number> = { kg: 1, lb: 0.45359237 };

const tidy = (text: string): string => text.normalize('NFKC').trim();

export const weightIn = (units: Units, weightKg: number): number =>
  Math.round((weightKg / KG_PER_UNIT[units]) * 100) / 100;

/** Reads a typed body weight as kilograms. It takes a decimal comma or point, and the unit after the number. */
export function parseWeight(text: string, units: Units): Parsed<number> {
  const [, digits, typedUnits = units] =
    /^(\d+(?:[.,]\d*)?)\s*(?:(kg|lb)s?)?$/.exec(tidy(text).toLowerCase()) ?? [];
  if (typedUnits !== units) return { error: `You typed ${typedUnits}, but the unit is set to ${units}.` };

  const { min, max } = limits.weightKg;
  const weightKg = Number(digits?.replace(',', '.')) * KG_PER_UNIT[units];
  if (weightKg >= min && weightKg <= max) return { value: weightKg };
  // Rounded inward, so that both ends are allowed.
  const lowest = Math.ceil((min / KG_PER_UNIT[units]) * 10) / 10;
  const highest = Math.floor((max / KG_PER_UNIT[units]) * 10) / 10;
  return { error: `Enter a weight from ${lowest} to ${highest} ${units}.` };
}

export function parseCount(text: string, { min, max }: Range): Parsed<number> {
  const value = /^\d+$/.test(tidy(text)) ? Number(tidy(text)) : NaN;
  return value >= min && value <= max ? { value } : { error: `Enter a whole number from ${min} to ${max}.` };
}

export const EARLIEST_DATE = '2000-01-01';

/** `text` is a date as 2027-01-31, or whatever a date field holds while it is being typed. */
export function parsePastDate(text: string, today: string): Parsed<string> {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < EARLIEST_DATE)
    return { error: 'Enter a whole date, in 2000 or later.' };
  return text > today ? { error: 'That date is in the future. Choose today or earlier.' } : { value: text };
}
