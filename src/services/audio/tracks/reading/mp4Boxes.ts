import type { ReadableFile } from '../types';

const HEADER_BYTES = 8;

export const isMp4 = (storedName: string): boolean => /\.(m4a|mov)$/.test(storedName);

/**
 * An MP4's audio lies in boxes that state their own size: one box, or one for each fragment of a stream.
 * If the file ends inside one, this is where the first starts and where that one should end.
 */
export async function cutAudioOf({
  size,
  read,
}: ReadableFile): Promise<{ start: number; end: number } | null> {
  let start: number | undefined;
  for (let at = 0; at + HEADER_BYTES <= size;) {
    const header = await read(at, HEADER_BYTES);
    const boxBytes = new DataView(header.buffer, header.byteOffset).getUint32(0);
    // A size of 0 or 1 means "to the end" or "over 4 GB".
    if (boxBytes < HEADER_BYTES) break;
    if (String.fromCharCode(...header.subarray(4)) === 'mdat') {
      start ??= at + HEADER_BYTES;
      if (at + boxBytes > size) return { start, end: at + boxBytes };
    }
    at += boxBytes;
  }
  return null;
}

/** music-metadata gives no length for an MP4 that ends early, so it is shown one that is filled out with zeros. */
export async function zeroPadded(file: ReadableFile): Promise<ReadableFile> {
  const cut = await cutAudioOf(file);
  if (!cut) return file;
  return {
    size: cut.end,
    async read(position, length) {
      const bytes = new Uint8Array(length);
      if (position < file.size) bytes.set(await file.read(position, Math.min(length, file.size - position)));
      return bytes;
    },
  };
}
