import { File, FileMode, Paths } from 'expo-file-system';
import { checkFileSize } from '@/lib/music/fileKinds';
import { discard, folder } from './folder';
import type { IncomingFile, PickedFile, ReadableFile } from './types';

function placeFor(name: string): File {
  folder().create({ idempotent: true });
  return new File(folder(), name);
}

const readable = (file: File): ReadableFile => ({
  size: file.size,
  async read(position, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = position;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

/** The only file that an import moves or deletes. Slots keep apart the files that are open at once. */
const workingCopyOf = ({ uri, isPickerCopy }: PickedFile, slot: number): File =>
  isPickerCopy ? new File(uri) : new File(Paths.cache, `incoming-track-${slot}`);

export async function openPicked(picked: PickedFile, slot: number): Promise<IncomingFile> {
  const copy = workingCopyOf(picked, slot);
  if (!picked.isPickerCopy) {
    // The original is copied first, since an Android provider may not let it be read out of order.
    const original = new File(picked.uri);
    checkFileSize(original.size);
    await original.copy(copy, { overwrite: true });
  }
  return { ...readable(copy), keepAs: (name) => copy.move(placeFor(name), { overwrite: true }) };
}

/** Call it for every picked file, opened or not, so that no copy is left in the cache. */
export const releasePicked = (picked: PickedFile, slot: number): void => discard(workingCopyOf(picked, slot));

/** Null if the file is gone. */
export async function openStored(name: string): Promise<ReadableFile | null> {
  const file = new File(folder(), name);
  return file.exists ? readable(file) : null;
}

export async function writeFile(name: string, bytes: Uint8Array): Promise<void> {
  await placeFor(name).write(bytes);
}
