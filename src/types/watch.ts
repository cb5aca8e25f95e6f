import { z } from 'zod';
import { instantSchema } from './fields';

export const watchLinkSchema = z.object({ lastSyncAt: instantSchema.nullable().default(null) });
export type WatchLink = z.infer<typeof watchLinkSchema>;
