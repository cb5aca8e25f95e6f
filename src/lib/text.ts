import { format } from 'date-fns/format';
import { noonOf } from './calendar';

/** 12,345. `toLocaleString` would load the locale data at start-up. */
export const groupDigits = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count: number, unit: string): string =>
  `${groupDigits(count)} ${unit}${count === 1 ? '' : 's'}`;

/** "about 3 weeks", and from two months on "about 4 months". */
export const roughSpanText = (days: number): string =>
  `about ${days < 60 ? countOf(Math.round(days / 7), 'week') : countOf(Math.round(days / 30.4), 'month')}`;

export const minutesAndSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** A stored local date in a date-fns pattern. */
export const dateText = (localDate: string, pattern: string): string => format(noonOf(localDate), pattern);

/** "6 Jan 2027, 18:00", in this device's zone. */
export const instantText = (instant: string): string => format(Date.parse(instant), 'd MMM yyyy, HH:mm');

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export const listText = (items: readonly (string | number)[]): string =>
  items.length < 2 ? items.join() : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
