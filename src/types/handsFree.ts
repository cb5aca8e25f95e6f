import { z } from 'zod';
import { wholeNumber } from './fields';
import { limits } from './limits';

/** A place on the timeline: milliseconds of workout since its start, leaving pauses out. */
const positionSchema = z.number().min(0);

const pauseCauseSchema = z.enum(['trainee', 'interruption', 'review']);
export type PauseCause = z.infer<typeof pauseCauseSchema>;

/** All that a hands-free workout stores. Its sets stay out of the live workout's own until they are confirmed. */
export const handsFreeSchema = z.object({
  /** Pauses that are over. A length is negative if the clock was set back meanwhile. */
  pauses: z.array(z.object({ atMs: positionSchema, lengthMs: z.number() })),
  pause: z.object({ atMs: positionSchema, cause: pauseCauseSchema }).nullable(),
  /** The stages that the trainee made longer or shorter, by stage number. */
  lengthsMs: z.record(z.string(), positionSchema),
  /** Reps that the trainee entered, by set index. */
  reps: z.record(z.string(), wholeNumber(limits.loggedReps)),
  /** How many sets were really done, if the review has cut some. */
  keptSets: wholeNumber({ min: 1, max: limits.setsPerDay.max }).optional(),
  /** No cue up to this position is played again. */
  announcedMs: z.number(),
});
export type HandsFree = z.infer<typeof handsFreeSchema>;
