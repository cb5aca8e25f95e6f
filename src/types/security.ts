import { z } from 'zod';
import { instantSchema } from './fields';

/** The lock's settings, which are stored and backed up with other data. */
export const securitySchema = z.object({ biometricEnabled: z.boolean().default(false) });
export type Security = z.infer<typeof securitySchema>;

export const PASSCODE_LENGTH = 4;

/** The passcode and its wrong tries. They stay in the keychain, and out of backups. */
export const secretSchema = z.object({
  passcodeHash: z.string(),
  salt: z.string(),
  failedAttempts: z.int().min(0),
  lockedUntil: instantSchema.nullable(),
  /** Real time still to wait: `ms`, counted from the steady clock's reading `from`. */
  minimumWait: z
    .object({ ms: z.number().min(0), from: z.number() })
    .nullable()
    .default(null),
});
export type Secret = z.infer<typeof secretSchema>;
