import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export function deleteSharedFile(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** The share sheet takes only files. Each one replaces the last. */
export async function shareFile(
  name: string,
  fill: (file: File) => Promise<void>,
  options: SharingOptions,
): Promise<void> {
  deleteSharedFile();
  sharedFolder().create();
  const file = new File(sharedFolder(), name);
  await fill(file);
  await shareAsync(file.uri, options);
}
