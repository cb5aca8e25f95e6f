import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { fileTypeFromTokenizer } from 'file-type/core';
import { parseFromTokenizer, selectCover } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError, ReadAheadTokenizer } from 'strtok3/core';
import { musicLimits } from '@/types/music';
import type { IncomingFile } from './types';

const FORMATS = [
  { extension: 'mp3', mimeType: 'audio/mpeg', aliases: [] },
  { extension: 'm4a', mimeType: 'audio/mp4', aliases: ['mp4', 'm4b', '3gp'] },
  { extension: 'aac', mimeType: 'audio/aac', aliases: [] },
  { extension: 'wav', mimeType: 'audio/wav', aliases: [] },
  { extension: 'flac', mimeType: 'audio/flac', aliases: [] },
  { extension: 'ogg', mimeType: 'audio/ogg', aliases: ['oga'] },
  { extension: 'opus', mimeType: 'audio/ogg', aliases: [] },
];
const SAMPLES = { count: 16, bytes: 65_536 };

/** Some files give their length only when read to the end. Above this size the player is asked instead. */
const FULL_SCAN_BYTES = 20_000_000;

interface Tags {
  title?: string;
  artist?: string;
  durationSec?: number;
  cover?: { name: string; bytes: Uint8Array };
}

class PieceTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo: { size: number; path?: string };

  constructor(
    private readonly file: IncomingFile,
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

const tokenizerOf = (file: IncomingFile, path?: string): ReadAheadTokenizer =>
  new ReadAheadTokenizer(new PieceTokenizer(file, path), { windowSize: 65_536, maxWindowSize: 1_048_576 });

async function hashOf(bytes: Uint8Array): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice()), 0, 12);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Covers the size and up to 1 MiB, evenly spread, so a gigabyte takes no longer than a song. */
async function fingerprintOf({ size, read }: IncomingFile): Promise<string> {
  const length = Math.min(SAMPLES.bytes, size);
  const count = Math.min(SAMPLES.count, Math.ceil(size / length));
  const sampled = new Uint8Array(count * length);
  await Promise.all(
    Array.from({ length: count }, async (_, sample) => {
      const position = Math.floor((sample * (size - length)) / Math.max(1, count - 1));
      sampled.set(await read(position, length), sample * length);
    }),
  );
  return `${await hashOf(sampled)}-${size.toString(36)}`;
}

/** The name that a file is stored under, from its content. Null if it is none of the formats. */
export async function identify(
  file: IncomingFile,
  pickedName: string,
): Promise<{ name: string; mimeType: string } | null> {
  // Downloads often carry the wrong extension, and iOS plays by extension.
  const detected = await fileTypeFromTokenizer(tokenizerOf(file));
  const type = detected?.ext ?? pickedName.toLowerCase().split('.').at(-1) ?? '';
  const format = FORMATS.find(({ extension, aliases }) => [extension, ...aliases].includes(type));
  return format ? { name: `${await fingerprintOf(file)}.${format.extension}`, ...format } : null;
}

/** Damaged tags count as none: whether the audio plays is for the player to say. */
export async function readTags(file: IncomingFile, storedName: string): Promise<Tags> {
  const [parsed] = await Promise.allSettled([
    parseFromTokenizer(tokenizerOf(file, storedName), { duration: file.size <= FULL_SCAN_BYTES }),
  ]);
  if (parsed.status === 'rejected') return {};
  const { common, format } = parsed.value;
  const pictures = common.picture?.filter(
    ({ data, format: type }) => data.length <= musicLimits.coverBytes && /jpe?g|png/i.test(type),
  );
  const picture = pictures?.length ? selectCover(pictures) : null;
  return {
    title: common.title,
    artist: common.artist,
    durationSec: format.duration,
    // Named by content, so an album's tracks share one file.
    ...(picture && {
      cover: {
        name: `${await hashOf(picture.data)}.${/png/i.test(picture.format) ? 'png' : 'jpg'}`,
        bytes: picture.data,
      },
    }),
  };
}
