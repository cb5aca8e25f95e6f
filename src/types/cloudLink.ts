import { z } from 'zod';
import { instantSchema } from './fields';

export const cloudLinkSchema = z.object({
  provider: z.literal('dropbox').default('dropbox'),
  connected: z.boolean().default(false),
  accountLabel: z.string().default(''),
  lastBackupAt: instantSchema.nullable().default(null),
});
export type CloudLink = z.infer<typeof cloudLinkSchema>;
