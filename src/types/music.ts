import { z } from 'zod';
import { idSchema } from './fields';

export const trackSchema = z.object({
  id: idSchema,
  title: z.string(),
  fileUri: z.string(),
  durationSec: z.number().min(0),
});
export type Track = z.infer<typeof trackSchema>;

export const playerSchema = z.object({});
export type PlayerMemory = z.infer<typeof playerSchema>;

export const soundSettingsSchema = z.object({
  sound: z.boolean().default(true),
  voice: z.boolean().default(false),
  vibration: z.boolean().default(true),
});
export type SoundSettings = z.infer<typeof soundSettingsSchema>;
