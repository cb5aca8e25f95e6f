import { z } from 'zod';

// Compiling a parser for each schema costs more at start-up than it saves on the records that are read.
z.config({ jitless: true });

export const wholeNumber = (range: { min: number; max: number }): z.ZodInt =>
  z.int().check(z.gte(range.min), z.lte(range.max));

/** Ids become storage keys, object keys and parts of routes. */
const isHarmlessId = (id: string): boolean =>
  !/[\u0000-\u001f\ud800-\udfff/\\?#%]|^\.+$/.test(id) && !(id in Object.prototype);

export const idSchema = z.string().min(1).max(200).refine(isHarmlessId, 'The app cannot use this id');
export const instantSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();
