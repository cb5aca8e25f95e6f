import { z } from 'zod';
import { idSchema } from './fields';

export const musicLimits = {
  tracks: 2000,
  fileBytes: 1_000_000_000,
  coverBytes: 5_000_000,
  /** For a title or an artist. Longer tags are cut on import. */
  textLength: 200,
};

const staysInFolder = (name: string): boolean =>
  !/[\\:\0]/.test(name) && name.split('/').every((step) => !['', '.', '..'].includes(step));

/** Relative to the tracks folder, whose own path changes with each iOS update. */
const storedNameSchema = z
  .string()
  .max(100)
  .refine(staysInFolder, "A track's file must be a name inside the app's tracks folder");

const textSchema = z.string().max(musicLimits.textLength);

export const trackSchema = z.object({
  id: idSchema,
  title: textSchema,
  fileUri: storedNameSchema,
  durationSec: z.number().min(0),
  artist: textSchema.optional(),
  cover: storedNameSchema.optional(),
  /** Sorts the list, so that a move rewrites one track. Tracks without one come first. */
  rank: z.number().optional(),
});
export type Track = z.infer<typeof trackSchema>;

export const playerSchema = z.object({
  trackId: idSchema.nullable().default(null),
  positionSec: z.number().min(0).default(0),
  volume: z.number().min(0).max(1).default(1),
  repeat: z.enum(['off', 'all', 'one']).default('all'),
  /** These two fix the shuffled order, so it need not be stored. */
  shuffle: z.object({ seed: z.int(), firstId: idSchema.nullable() }).nullable().default(null),
});
export type PlayerMemory = z.infer<typeof playerSchema>;

export const soundSettingsSchema = z.object({
  sound: z.boolean().default(true),
  voice: z.boolean().default(false),
  vibration: z.boolean().default(true),
  startWithWorkout: z.boolean().default(false),
  quieterRests: z.boolean().default(false),
  fadeAtSummary: z.boolean().default(false),
  maxEffort: z
    .object({ trackId: idSchema, startSec: z.number().min(0) })
    .nullable()
    .default(null),
});
export type SoundSettings = z.infer<typeof soundSettingsSchema>;
