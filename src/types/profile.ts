import { z } from 'zod';
import { idSchema, instantSchema, wholeNumber } from './fields';
import { limits } from './limits';
import { setupSchema } from './plan';

export const weightKgSchema = z.number().min(limits.weightKg.min).max(limits.weightKg.max);

/** What the trainee chose after reaching 20: a number to reach, or one to keep with less work. */
const chosenGoalSchema = z.object({
  kind: z.enum(['reach', 'keep']),
  reps: wholeNumber(limits.testReps),
});
export type ChosenGoal = z.infer<typeof chosenGoalSchema>;

export const profileSchema = z.object({
  weightKg: weightKgSchema,
  units: z.enum(['kg', 'lb']),
  initialTestReps: wholeNumber(limits.testReps),
  createdAt: instantSchema,
  /** The coach offers each change of targets, and does not make it by itself. */
  asksBeforeAdjusting: z.boolean().optional(),
  /** Absent until asked, which happens below 3 reps. */
  setup: setupSchema.optional(),
  goal: chosenGoalSchema.optional(),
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
  /** The trainee's answer, when the workouts before it contradicted it: whether the coach should go by it. */
  isTrusted: z.boolean().optional(),
});
export type MaxTest = z.infer<typeof maxTestSchema>;
