import { parseFromTokenizer, selectCover, type IAudioMetadata, type IFormat } from 'music-metadata';
import { musicLimits } from '@/types/music';
import type { ReadableFile } from '../types';
import { shortDigestOf } from './identify';
import { lengthOf, type Length } from './length';
import { zeroPadded, isMp4 } from './mp4Boxes';
import { flacInsideOgg } from './oggFlac';
import { trackTagsOf, type TrackTags } from './tagValues';
import { tokenizerOf } from './tokenizer';

/** Some formats give their length only when read to the end. Above this size the player is asked instead. */
const FULL_SCAN_BYTES = 20_000_000;

export interface Description extends Length {
  tags: TrackTags;
  cover?: { name: string; bytes: Uint8Array };
  /** It is a video with no sound, or a header with nothing after it. */
  isSilent: boolean;
  /** The same for files that any player treats alike. Absent unless the file was read to a length. */
  encoding?: string;
}

/** Damage ends the reading, and what came before it stands: whether the audio plays is for the player to say. */
async function parse(file: ReadableFile, name: string): Promise<IAudioMetadata | undefined> {
  let soFar: IAudioMetadata | undefined;
  return parseFromTokenizer(tokenizerOf(file, name), {
    // An mp3's frames are counted in `lengthOf`, which is faster.
    duration: file.size <= FULL_SCAN_BYTES && !name.endsWith('.mp3'),
    observer: ({ metadata }) => (soFar = metadata),
  }).catch(() => soFar);
}

/** Named by content, so an album's tracks share one file. */
async function coverOf(parsed: IAudioMetadata | undefined): Promise<Description['cover']> {
  const pictures = parsed?.common.picture?.filter(
    ({ data, format }) => data.length <= musicLimits.coverBytes && /jpe?g|png/i.test(format),
  );
  const picture = pictures?.length ? selectCover(pictures) : null;
  if (!picture) return undefined;
  const bytes = picture.data.slice();
  return { name: `${await shortDigestOf(bytes)}.${/png/i.test(picture.format) ? 'png' : 'jpg'}`, bytes };
}

/** MP4 is left out: its index may be damaged or its audio encrypted, and neither shows here. */
function encodingOf({
  container = '',
  codec,
  sampleRate,
  bitsPerSample,
  numberOfChannels,
}: IFormat): string | undefined {
  const isPlain = ['MPEG', 'FLAC', 'WAVE', 'Ogg'].includes(container);
  return isPlain && codec
    ? [container, codec, sampleRate, bitsPerSample, numberOfChannels].join()
    : undefined;
}

/** What a file's content says about it. `name` is its stored name, whose extension gives the format. */
export async function describe(file: ReadableFile, name: string): Promise<Description> {
  const parsed = await parse(isMp4(name) ? await zeroPadded(file) : file, name);
  const format = parsed?.format;
  const isOggFlac = format?.container === 'Ogg' && format.codec === 'FLAC';
  const tagged = isOggFlac ? await parse(await flacInsideOgg(file), 'inside.flac') : parsed;
  const length = format ? await lengthOf(file, name, format) : {};
  // The library says that every MP4 has audio, so the codec is what tells.
  const isMuteVideo = format?.hasVideo === true && (!format.hasAudio || !format.codec);
  return {
    ...length,
    encoding: format && length.durationSec && !length.isCutShort ? encodingOf(format) : undefined,
    tags: trackTagsOf(tagged),
    cover: await coverOf(tagged),
    isSilent: isMuteVideo || length.durationSec === 0,
  };
}
