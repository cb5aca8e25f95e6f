import type { IFormat } from 'music-metadata';
import type { ReadableFile } from '../types';
import { lastFlacFrameSec } from './flacFrames';
import { countMp3Frames } from './mp3Frames';
import { cutAudioBoxOf, isMp4 } from './mp4Boxes';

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
  const { duration: statedSec, codec = '', container, sampleRate, bitrate = 0 } = format;
  if (codec.endsWith('Layer 3') && container === 'MPEG' && file.size <= COUNTED_MP3_BYTES) {
    const { seconds, statesLength } = await countMp3Frames(file);
    return statesLength && statedSec ? compared(statedSec, seconds) : { durationSec: seconds };
  }
  if (!statedSec) return {};
  if (container === 'FLAC' && sampleRate) {
    const audioBytes = Math.round((bitrate * statedSec) / 8);
    return compared(statedSec, await lastFlacFrameSec(file, { audioBytes, sampleRate }));
  }
  const box = isMp4(name) ? await cutAudioBoxOf(file) : null;
  return compared(statedSec, box ? (statedSec * (file.size - box.start)) / (box.end - box.start) : statedSec);
}
