import { Directory } from 'expo-file-system';
import { isHidden } from '@/lib/music/fileKinds';
import { pickDirectory } from '../../files/pickDirectory';
import type { PickedFile } from './types';

function* filesIn(directory: Directory, folder: string): Generator<PickedFile[]> {
  const entries = directory.list();
  yield entries.flatMap((entry) =>
    entry instanceof Directory ? [] : { name: entry.name, folder, uri: entry.uri },
  );
  for (const entry of entries)
    if (entry instanceof Directory && !isHidden(entry.name)) yield* filesIn(entry, `${folder}/${entry.name}`);
}

/** Each step lists one folder, since listing blocks the screen. Null if the trainee cancels. */
export async function pickAudioFolder(): Promise<Iterable<PickedFile[]> | null> {
  const directory = await pickDirectory();
  // Android puts the volume before the name of a folder at its root: "primary:Music".
  return directory && filesIn(directory, directory.name.replace(/^[^:]*:/, ''));
}
