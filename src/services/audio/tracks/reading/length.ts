import type { IFormat } from 'music-metadata';
import type { ReadableFile } from '../types';
import { lastFlacFrameSec } from './flacFrames';
import { lastMatroskaBlockSec } from './matroskaBlocks';
import { countMp3Frames } from './mp3Frames';
import { cutAudioOf, isMp4 } from './mp4Boxes';

// A header states the length of the whole song, even when only its start was downloaded. The tag library
// and the players both believe it. For WAV and Ogg the library measures what is there.

export interface Length {
  /** Absent if only the player can tell. */
  durationSec?: number;
  /** The file holds less than its header says. */
  isCutShort?: boolean;
}

/** Headers round, and the last frames are not counted. */
const TOLERANCE_SEC = 2;

/** A larger mp3 keeps its stated length until it is played to the end. */
const COUNTED_MP3_BYTES = 50_000_000;

const compared = (statedSec: number, presentSec = statedSec): Length =>
  presentSec < statedSec - TOLERANCE_SEC
    ? { durationSec: presentSec, isCutShort: true }
    : { durationSec: statedSec };

export async function lengthOf(file: ReadableFile, name: string, format: IFormat): Promise<Length> {
  const { duration: statedSec, codec = '', container = '', sampleRate, bitrate = 0 } = format;
  if (codec.endsWith('Layer 3') && container === 'MPEG' && file.size <= COUNTED_MP3_BYTES) {
    const { seconds, statesLength } = await countMp3Frames(file);
    return statesLength && statedSec ? compared(statedSec, seconds) : { durationSec: seconds };
  }
  if (container.startsWith('EBML')) {
    const seconds = await lastMatroskaBlockSec(file);
    // A recording states no length.
    return statedSec ? compared(statedSec, seconds) : { durationSec: seconds };
  }
  if (!statedSec || statedSec === Infinity) return {};
  // The library takes Opus's lead-in off the length, even if no sound follows the header.
  if (statedSec < 0) return { durationSec: 0, isCutShort: true };
  if (container === 'AIFF' && bitrate) return compared(statedSec, (file.size * 8) / bitrate);
  if (container === 'FLAC' && sampleRate) {
    const audioBytes = Math.round((bitrate * statedSec) / 8);
    return compared(statedSec, await lastFlacFrameSec(file, { audioBytes, sampleRate }));
  }
  const cut = isMp4(name) ? await cutAudioOf(file) : null;
  return compared(statedSec, cut ? (statedSec * (file.size - cut.start)) / (cut.end - cut.start) : statedSec);
}
