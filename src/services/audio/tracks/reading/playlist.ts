import { M3uParser } from 'm3u-parser-generator';
import { checkFileSize } from '@/lib/music/fileKinds';
import type { ReadableFile } from '../types';
import { decodeUnlabelled } from './text';
import { PIECE_BYTES } from './tokenizer';

/** An m3u's entries, as text. They are only ever compared with file names, and never opened. */
export async function readPlaylist(file: ReadableFile): Promise<string[]> {
  checkFileSize(file.size, PIECE_BYTES);
  // The parser ends a line only at a line feed, and throws on a list with no lines.
  const lines = `#EXTM3U\n${decodeUnlabelled(await file.read(0, file.size)).replaceAll('\r', '\n')}`;
  return new M3uParser({ ignoreErrors: true }).parse(lines).medias.map(({ location }) => location);
}
