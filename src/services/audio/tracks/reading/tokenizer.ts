import { AbstractRandomAccessTokenizer, EndOfStreamError, ReadAheadTokenizer } from 'strtok3/core';
import type { ReadableFile } from '../types';

/** The most that is read from a file at once. */
export const PIECE_BYTES = 1_048_576;

class PieceTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo: { size: number; path?: string };

  constructor(
    private readonly file: ReadableFile,
    path?: string,
  ) {
    super();
    this.fileInfo = { size: file.size, path };
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: { position: number; length: number; mayBeLess?: boolean },
  ): Promise<number> {
    const available = Math.max(0, Math.min(length, this.file.size - position));
    if (available < length && !mayBeLess) throw new EndOfStreamError();
    if (available > 0) target.set(await this.file.read(position, available));
    return available;
  }
}

/** What the parsers read through. The extension of `path` tells them the format. */
export const tokenizerOf = (file: ReadableFile, path?: string): ReadAheadTokenizer =>
  new ReadAheadTokenizer(new PieceTokenizer(file, path), { windowSize: 65_536, maxWindowSize: PIECE_BYTES });
