import type { ReadableFile } from '../types';

const HEADER_BYTES = 8;

export const isMp4 = (storedName: string): boolean => /\.(m4a|mov)$/.test(storedName);

/** The box that holds an MP4's audio states its own size. Null unless the file ends before that box does. */
export async function cutAudioBoxOf({
  size,
  read,
}: ReadableFile): Promise<{ start: number; end: number } | null> {
  for (let at = 0; at + HEADER_BYTES <= size;) {
    const header = await read(at, HEADER_BYTES);
    const boxBytes = new DataView(header.buffer, header.byteOffset).getUint32(0);
    // A size of 0 or 1 means "to the end" or "over 4 GB".
    if (boxBytes < HEADER_BYTES) break;
    if (at + boxBytes > size && String.fromCharCode(...header.subarray(4)) === 'mdat')
      return { start: at + HEADER_BYTES, end: at + boxBytes };
    at += boxBytes;
  }
  return null;
}

/** music-metadata gives no length for an MP4 that ends early, so it is shown one that is filled out with zeros. */
export async function zeroPadded(file: ReadableFile): Promise<ReadableFile> {
  const box = await cutAudioBoxOf(file);
  if (!box) return file;
  return {
    size: box.end,
    async read(position, length) {
      const bytes = new Uint8Array(length);
      if (position < file.size) bytes.set(await file.read(position, Math.min(length, file.size - position)));
      return bytes;
    },
  };
}
