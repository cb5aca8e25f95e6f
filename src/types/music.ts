import { z } from 'zod';
import { idSchema } from './fields';

export const musicLimits = {
  tracks: 2000,
  fileBytes: 1_000_000_000,
  coverBytes: 5_000_000,
  /** For a title, an artist, an album or a file's name. Longer tags are cut on import. */
  textLength: 200,
  mixes: 50,
  mixNameLength: 40,
  maxEffortTracks: 10,
  /** A loudness tag further from zero than this is taken for a fault. */
  gainDb: 30,
};

/** No file is ever stored under this name, so a track that has it counts as missing. */
const NO_FILE = 'no-file';

const staysInFolder = (name: string): boolean =>
  name.length <= 100 &&
  !/[\\:\0]/.test(name) &&
  name.split('/').every((step) => !['', '.', '..'].includes(step));

/**
 * Relative to the tracks folder, whose own path changes with each iOS update.
 * A backup may hold a path or URL that leads elsewhere. It is dropped here, so nothing can open it.
 */
const storedNameSchema = z.string().overwrite((name) => (staysInFolder(name) ? name : NO_FILE));

const textSchema = z.string().max(musicLimits.textLength);

export const trackSchema = z.object({
  id: idSchema,
  title: textSchema,
  fileUri: storedNameSchema,
  durationSec: z.number().min(0),
  artist: textSchema.optional(),
  album: textSchema.optional(),
  discNumber: z.int().min(1).optional(),
  trackNumber: z.int().min(1).optional(),
  /** What the file was called when it was added. Playlists are matched by it. */
  fileName: textSchema.optional(),
  /** The trainee typed the title and artist, so no tag replaces them. */
  isRenamed: z.boolean().optional(),
  /** ReplayGain's track gain. Null if the file has no loudness tag, and absent until it has been read. */
  gainDb: z.number().min(-musicLimits.gainDb).max(musicLimits.gainDb).nullable().optional(),
  cover: storedNameSchema.optional(),
  /** Sorts the list, so that a move rewrites one track. Tracks without one come first. */
  rank: z.number().optional(),
});
export type Track = z.infer<typeof trackSchema>;

export const mixNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the mix a name.')
  .max(musicLimits.mixNameLength, `Use at most ${musicLimits.mixNameLength} characters.`);

export const mixSchema = z.object({
  id: idSchema,
  name: mixNameSchema,
  /** In playing order. An id that names no track, or comes twice, is passed over. */
  trackIds: z.array(idSchema).max(musicLimits.tracks),
});
export type Mix = z.infer<typeof mixSchema>;

/** These two fix one lap's shuffled order, so it need not be stored. */
const shuffleSchema = z.object({ seed: z.int(), firstId: idSchema.nullable() });
export type Shuffle = z.infer<typeof shuffleSchema>;

export const playerSchema = z.object({
  /** The mix that plays. Null for all tracks. */
  mixId: idSchema.nullable().default(null),
  trackId: idSchema.nullable().default(null),
  positionSec: z.number().min(0).default(0),
  volume: z.number().min(0).max(1).default(1),
  repeat: z.enum(['off', 'all', 'one']).default('all'),
  shuffle: shuffleSchema.nullable().default(null),
  /** The max-effort track that last had its turn, and in which workout. */
  lastMaxEffort: z.object({ trackId: idSchema, workoutId: idSchema }).nullable().default(null),
});
export type PlayerMemory = z.infer<typeof playerSchema>;

const maxEffortTrackSchema = z.object({ trackId: idSchema, startSec: z.number().min(0) });
export type MaxEffortTrack = z.infer<typeof maxEffortTrackSchema>;

export const soundSettingsSchema = z.object({
  sound: z.boolean().default(true),
  voice: z.boolean().default(false),
  vibration: z.boolean().default(true),
  startWithWorkout: z.boolean().default(false),
  quieterRests: z.boolean().default(false),
  fadeAtSummary: z.boolean().default(false),
  evenLoudness: z.boolean().default(true),
  hasTriedHandsFree: z.boolean().default(false),
  /** Taken in turn, one a workout. */
  maxEffortTracks: z.array(maxEffortTrackSchema).max(musicLimits.maxEffortTracks).default([]),
});
export type SoundSettings = z.infer<typeof soundSettingsSchema>;

/** Why a listed track cannot be played. */
export type TrackFault = 'missing' | 'unplayable';
