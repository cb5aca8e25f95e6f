import { lightFormat } from 'date-fns/lightFormat';
import { toInstant } from '@/lib/calendar';
import { type BackupFile, type BackupMeta } from '@/types/backup';
import type { StoredData } from '@/types/storedData';
import { FORMAT_VERSION } from '../keys';
import { withLinksRepaired } from './repairLinks';

/** Secrets never reach `StoredData`, so none can reach the file. */
export function writeBackup(stored: StoredData, deviceName: string, now: number): BackupFile {
  const { watchLink, setAsideSeen, security, cloudLink, ...data } = withLinksRepaired(stored);
  const meta: BackupMeta = {
    schemaVersion: FORMAT_VERSION,
    createdAt: toInstant(now),
    deviceName,
    counts: { sessions: data.sessions.length, plans: data.plans.length },
  };
  return {
    name: `pull-up-coach-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.json`,
    json: JSON.stringify({
      meta,
      ...data,
      security: { biometricEnabled: security.biometricEnabled },
      // The label is an email address, which a restore never uses.
      cloudLink: { ...cloudLink, accountLabel: '' },
    }),
  };
}
