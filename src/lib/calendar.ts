import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

export const toInstant = (time: number): string => new Date(time).toISOString();

/** The date on the trainee's own calendar, as 2027-01-31. */
export const toLocalDate = (time: number): string => lightFormat(time, 'yyyy-MM-dd');

/** Days since 1970. Plain arithmetic, since date-fns is too slow on Hermes to call for each workout. */
export const dayNumber = (localDate: string): number => Date.parse(localDate) / DAY_MS;

export const dateOfDay = (day: number): string => toInstant(day * DAY_MS).slice(0, 10);

/** Monday-to-Sunday weeks since 1970, which began on a Thursday. */
export const weekNumber = (localDate: string): number => Math.floor((dayNumber(localDate) + 3) / 7);

export const weekdayInitial = (localDate: string): string => 'MTWTFSS'.charAt((dayNumber(localDate) + 3) % 7);

/** Noon keeps a local date on its day through any change of the clocks. */
export const noonOf = (localDate: string): Date => new Date(`${localDate}T12:00`);

/** The same time of day on another local date. */
export const movedToDate = (time: number, localDate: string): number =>
  new Date(`${localDate}T${lightFormat(time, 'HH:mm:ss.SSS')}`).getTime();
