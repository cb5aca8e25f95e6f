import { Directory, File, Paths } from 'expo-file-system';
import type { FileSizes } from './types';

/** Looked up on each use: the documents folder moves when iOS updates the app. */
export const folder = (): Directory => new Directory(Paths.document, 'tracks');

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Null if the file is gone. */
export async function fileUrl(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function listFiles(): Promise<FileSizes> {
  return new Map(
    folder().exists
      ? folder()
          .list()
          .map(({ name, size }) => [name, size ?? 0])
      : [],
  );
}

export async function deleteFiles(names: string[]): Promise<void> {
  for (const name of names) discard(new File(folder(), name));
}

export async function deleteAllFiles(): Promise<void> {
  discard(folder());
}
