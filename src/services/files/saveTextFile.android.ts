import { pickDirectory } from './pickDirectory';
import type { SaveOutcome } from './types';

/** Android's share sheet often has no way to save to the device, so this writes to a folder directly. */
export async function saveTextFile(name: string, json: string): Promise<SaveOutcome> {
  const folder = await pickDirectory();
  if (!folder) return 'cancelled';
  // If the name is taken, the system picks another.
  const file = folder.createFile(name, 'application/json');
  try {
    await file.write(json);
    return 'saved';
  } catch (error) {
    // Half a backup would look like a whole one.
    file.delete();
    throw error;
  }
}
