import { z } from 'zod';

/** The part of the lock that is no secret. */
export const securitySchema = z.object({ biometricEnabled: z.boolean().default(false) });
export type Security = z.infer<typeof securitySchema>;
