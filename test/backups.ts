import { writeBackup } from '@/db/backup/writeBackup';
import { DAY_MS } from '@/lib/calendar';
import { deviceParts } from '@/types/backup';
import { newTrainee, NOW, trained } from './logbooks';

export const bytesOf = (file) =>
  Buffer.from(typeof file === 'string' || Buffer.isBuffer(file) ? file : JSON.stringify(file));

export const backupText = (data, deviceName = 'Zoë’s phone') => writeBackup(data, deviceName, NOW).json;

/** The parsed file, for a test to damage. */
export const backupOf = (data) => JSON.parse(backupText(data));

/** What a backup carries from one device to another. */
export const portable = (data) =>
  Object.fromEntries(Object.entries(data).filter(([name]) => !deviceParts.includes(name as any)));

export const threeWorkouts = () =>
  [6, 4, 2].reduce(
    (data, daysAgo) => trained(data, { at: NOW - daysAgo * DAY_MS }),
    newTrainee({ now: NOW - 7 * DAY_MS }),
  );
