import { z } from 'zod';
import { instantSchema } from './fields';

/** `raise` and `lower` are adjustments that wait for a tap, and `doubt` questions a test. */
const offerKindSchema = z.enum([
  'return',
  'doubt',
  'refit',
  'back',
  'lighter',
  'stuck',
  'final',
  'raise',
  'lower',
  'test',
]);
export type OfferKind = z.infer<typeof offerKindSchema>;

export const answerSchema = z.object({
  offer: offerKindSchema,
  accepted: z.boolean(),
  /** The enrollment's count of workouts when it was given. */
  sequence: z.int().min(0),
  /** Absent when editing the plan stood for the answer. */
  at: instantSchema.optional(),
});
export type Answer = z.infer<typeof answerSchema>;
