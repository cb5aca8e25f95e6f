import { z } from 'zod';
import { instantSchema } from './fields';

export const cloudLinkSchema = z.object({
  provider: z.literal('dropbox').default('dropbox'),
  connected: z.boolean().default(false),
  accountLabel: z.string().default(''),
  lastBackupAt: instantSchema.nullable().default(null),
});
export type CloudLink = z.infer<typeof cloudLinkSchema>;

export interface RemoteBackup {
  name: string;
  modifiedAt: string;
}

/** A folder of backups. Each call rejects with a sentence for the trainee. */
export interface CloudBackup {
  /** Newest first. */
  list(): Promise<RemoteBackup[]>;
  upload(name: string, json: string): Promise<void>;
  download(name: string): Promise<Uint8Array>;
}

export interface CloudAccount extends CloudBackup {
  /** Resolves to the account's label, or to null if the trainee backs out or the page is leaving. */
  connect(): Promise<string | null>;
  /** Finishes a sign-in that left the page, if there is one. */
  resumeConnect(): Promise<string | null>;
  /** Forgets the tokens first, then revokes them. */
  disconnect(): Promise<void>;
}

/** The sign-in is no longer valid, so the trainee must connect again rather than retry. */
export class SignedOutError extends Error {
  constructor() {
    super('Your Dropbox sign-in has expired. Connect again.');
  }
}
