import { z } from 'zod';

export const wholeNumber = (range: { min: number; max: number }): z.ZodInt =>
  z.int().min(range.min).max(range.max);

export const idSchema = z.string().min(1).max(200);
export const instantSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();
