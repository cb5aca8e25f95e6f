import { deleteSharedFile, shareFile } from './shareFile';
import type { SaveOutcome } from './types';

/** The iOS share sheet offers Save to Files. It closes only once the file has been read. */
export async function saveTextFile(name: string, json: string): Promise<SaveOutcome> {
  try {
    await shareFile(name, (file) => file.write(json), { mimeType: 'application/json', UTI: 'public.json' });
    return 'handedOver';
  } finally {
    deleteSharedFile();
  }
}
