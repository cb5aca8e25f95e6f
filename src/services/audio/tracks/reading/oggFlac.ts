import { sum } from '@/lib/numbers';
import type { ReadableFile } from '../types';
import { PIECE_BYTES } from './tokenizer';

const PAGE_HEADER_BYTES = 27;
/** Ogg's own mark for FLAC, which comes before "fLaC". */
const MAPPING_BYTES = 9;

/** music-metadata misses the tags of FLAC in Ogg. Without their headers, its pages make a plain FLAC file. */
export async function flacInsideOgg(file: ReadableFile): Promise<ReadableFile> {
  const pages = await file.read(0, Math.min(file.size, PIECE_BYTES));
  const joined = new Uint8Array(pages.length);
  let length = 0;
  for (let at = 0; at + PAGE_HEADER_BYTES < pages.length;) {
    const tableAt = at + PAGE_HEADER_BYTES;
    const bodyAt = tableAt + (pages[tableAt - 1] ?? 0);
    at = bodyAt + sum([...pages.subarray(tableAt, bodyAt)]);
    const body = pages.subarray(bodyAt, at);
    joined.set(body, length);
    length += body.length;
  }
  const flac = joined.subarray(MAPPING_BYTES, length);
  return { size: flac.length, read: async (position, count) => flac.subarray(position, position + count) };
}
