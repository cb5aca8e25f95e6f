import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { fileTypeFromTokenizer } from 'file-type/core';
import type { ReadableFile } from '../types';
import { tokenizerOf } from './tokenizer';

const FORMATS = [
  { extension: 'mp3', mimeType: 'audio/mpeg', aliases: [] },
  { extension: 'm4a', mimeType: 'audio/mp4', aliases: ['mp4', 'm4b', '3gp'] },
  { extension: 'mov', mimeType: 'audio/mp4', aliases: [] },
  { extension: 'aac', mimeType: 'audio/aac', aliases: [] },
  { extension: 'wav', mimeType: 'audio/wav', aliases: [] },
  { extension: 'flac', mimeType: 'audio/flac', aliases: [] },
  { extension: 'ogg', mimeType: 'audio/ogg', aliases: ['oga', 'ogx'] },
  { extension: 'opus', mimeType: 'audio/ogg', aliases: [] },
  { extension: 'webm', mimeType: 'audio/webm', aliases: ['weba'] },
  { extension: 'mka', mimeType: 'audio/x-matroska', aliases: ['mkv'] },
  { extension: 'aiff', mimeType: 'audio/aiff', aliases: ['aif'] },
  { extension: 'caf', mimeType: 'audio/x-caf', aliases: [] },
];
const SAMPLES = { count: 16, bytes: 65_536 };

export async function shortDigestOf(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 12);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Covers the size and up to 1 MiB, evenly spread, so a gigabyte takes no longer than a song. */
async function sampledDigestOf({ size, read }: ReadableFile): Promise<string> {
  const length = Math.min(SAMPLES.bytes, size);
  const count = Math.min(SAMPLES.count, Math.ceil(size / length));
  const sampled = new Uint8Array(count * length);
  await Promise.all(
    Array.from({ length: count }, async (_, sample) => {
      const position = Math.floor((sample * (size - length)) / Math.max(1, count - 1));
      sampled.set(await read(position, length), sample * length);
    }),
  );
  return `${await shortDigestOf(sampled)}-${size.toString(36)}`;
}

/**
 * The name that a file is stored under, from its content. Null if it cannot hold sound.
 * Any audio or video container passes, since only the device's player knows what it can play.
 */
export async function identify(
  file: ReadableFile,
  pickedName: string,
): Promise<{ name: string; mimeType: string } | null> {
  // Downloads often carry the wrong extension, and iOS plays by extension.
  const detected = await fileTypeFromTokenizer(tokenizerOf(file));
  const type = detected?.ext ?? pickedName.toLowerCase().split('.').at(-1) ?? '';
  const format =
    FORMATS.find(({ extension, aliases }) => [extension, ...aliases].includes(type)) ??
    (detected && /^(audio|video)\//.test(detected.mime)
      ? { extension: type, mimeType: detected.mime }
      : null);
  return format && { name: `${await sampledDigestOf(file)}.${format.extension}`, mimeType: format.mimeType };
}
