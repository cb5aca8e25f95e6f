import { z } from 'zod';
import { idSchema, instantSchema, wholeNumber } from './fields';
import { limits } from './limits';

export const weightKgSchema = z.number().min(limits.weightKg.min).max(limits.weightKg.max);

export const profileSchema = z.object({
  weightKg: weightKgSchema,
  units: z.enum(['kg', 'lb']),
  initialTestReps: wholeNumber(limits.testReps),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export type Units = Profile['units'];

/** A max-reps test taken outside a workout. A plan's final test is a session. */
export const maxTestSchema = z.object({
  id: idSchema,
  reps: wholeNumber(limits.testReps),
  takenAt: instantSchema,
  estimated: z.boolean(),
  /** The trainee has turned down the prompt to follow this estimate with a real test. */
  promptDeclined: z.boolean().optional(),
});
export type MaxTest = z.infer<typeof maxTestSchema>;
