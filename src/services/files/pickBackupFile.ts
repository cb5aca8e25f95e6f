import { getDocumentAsync } from 'expo-document-picker';
import { MAX_BACKUP_BYTES, TOO_LARGE } from '@/types/backup';
import { openPicked } from './openPicked';

/** Null if the trainee backs out. Any type may be picked, since mail and chat apps relabel JSON. */
export async function pickBackupFile(): Promise<Uint8Array | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = openPicked(asset);
  try {
    if (file.size > MAX_BACKUP_BYTES) throw new Error(TOO_LARGE);
    return await file.bytes();
  } finally {
    file.delete();
  }
}
