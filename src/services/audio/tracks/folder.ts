import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileSizes, IncomingFile, PickedAudio } from './types';

/** Looked up on each use: the documents folder moves when iOS updates the app. */
const folder = (): Directory => new Directory(Paths.document, 'tracks');

function placeFor(name: string): File {
  folder().create({ idempotent: true });
  return new File(folder(), name);
}

function discard(entry: File | Directory): void {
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

export async function writeFile(name: string, bytes: Uint8Array): Promise<void> {
  await placeFor(name).write(bytes);
}

export async function deleteFiles(names: string[]): Promise<void> {
  for (const name of names) discard(new File(folder(), name));
}

export async function deleteAllFiles(): Promise<void> {
  discard(folder());
}

/** Lends a picked file to `take`, which calls `open` if it wants it. No copy is left in the cache. */
export async function openPicked<T>(
  picked: PickedAudio,
  take: (open: () => Promise<IncomingFile>) => Promise<T>,
): Promise<T> {
  // Android points at the original, which may not be readable out of order. iOS has made a copy.
  const isOriginal = picked.uri.startsWith('content:');
  const copyUri = isOriginal ? new File(Paths.cache, 'incoming-track').uri : picked.uri;

  async function open(): Promise<IncomingFile> {
    const copy = new File(copyUri);
    if (isOriginal) await new File(picked.uri).copy(copy, { overwrite: true });
    return {
      size: copy.size,
      async read(position, length) {
        const handle = copy.open(FileMode.ReadOnly);
        try {
          handle.offset = position;
          return await handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
      keepAs: (name) => copy.move(placeFor(name), { overwrite: true }),
    };
  }

  try {
    return await take(open);
  } finally {
    discard(new File(copyUri));
  }
}
