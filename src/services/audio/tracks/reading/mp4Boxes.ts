import type { ReadableFile } from '../types';

const HEADER_BYTES = 8;

/** The part of an MP4's audio that the file holds, from 0 to 1. The box that has it states its own size. */
export async function presentShareOfMp4({ size, read }: ReadableFile): Promise<number> {
  for (let at = 0; at + HEADER_BYTES <= size;) {
    const header = await read(at, HEADER_BYTES);
    const boxBytes = new DataView(header.buffer, header.byteOffset).getUint32(0);
    // A size of 0 or 1 means "to the end" or "over 4 GB".
    if (boxBytes < HEADER_BYTES) break;
    if (boxBytes > HEADER_BYTES && String.fromCharCode(...header.subarray(4)) === 'mdat')
      return Math.min(1, (size - at - HEADER_BYTES) / (boxBytes - HEADER_BYTES));
    at += boxBytes;
  }
  return 1;
}
