import { format } from 'date-fns/format';

/** "6 Jan 2027, 18:00", in this device's zone. */
export const momentText = (instant: string): string => format(Date.parse(instant), 'd MMM yyyy, HH:mm');
