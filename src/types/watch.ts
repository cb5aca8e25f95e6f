import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** The sync record belongs to this phone and its watch, so it outlasts a restore or a reset. */
export const watchLinkSchema = z.object({
  lastSyncAt: instantSchema.nullable().default(null),
  /** The latest workouts taken from the watch, oldest first. None is taken a second time. */
  receivedIds: z.array(idSchema).default([]),
});
export type WatchLink = z.infer<typeof watchLinkSchema>;

/** `unsupported` is a browser, or a build without the native module. */
export type Pairing = 'unsupported' | 'unpaired' | 'appMissing' | 'paired';
