import { z } from 'zod';
import { instantSchema } from './fields';
import type { StoredData } from './storedData';

export const MAX_BACKUP_BYTES = 50_000_000;
export const TOO_LARGE = `This file is over ${MAX_BACKUP_BYTES / 1e6} MB, which is the limit for a backup.`;

export const backupMetaSchema = z.object({
  schemaVersion: z.int().min(1),
  createdAt: instantSchema,
  deviceName: z.string(),
  counts: z.object({ sessions: z.int().min(0), plans: z.int().min(0) }),
});
export type BackupMeta = z.infer<typeof backupMetaSchema>;

/** What belongs to this device, and so outlasts a restore. */
export const deviceParts = ['security', 'cloudLink', 'watchLink', 'setAsideSeen'] as const;
export type PortableData = Omit<StoredData, (typeof deviceParts)[number]>;

export interface Backup {
  meta: BackupMeta;
  data: PortableData;
}

export interface BackupFile {
  name: string;
  json: string;
}
