import type { ReadableFile } from '../types';
import { PIECE_BYTES } from './tokenizer';

const MPEG_1_KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG_1_RATES = [44_100, 48_000, 32_000];
/** By the header's version bits: MPEG 2.5, none, MPEG 2, MPEG 1. */
const RATE_SHARES = [0.25, 0, 0.5, 1];
/** More than any frame and the header after it. */
const LOOK_AHEAD_BYTES = 2048;
const ID3_HEADER_BYTES = 10;

/** The Layer III frame whose header starts here, if one does. */
function frameAt(bytes: Uint8Array, at: number): { bytes: number; seconds: number } | null {
  const [second, third] = [bytes[at + 1] ?? 0, bytes[at + 2] ?? 0];
  if (bytes[at] !== 0xff || (second & 0xe6) !== 0xe2) return null;
  const rateShare = RATE_SHARES[(second >> 3) & 3] ?? 0;
  const rate = (MPEG_1_RATES[(third >> 2) & 3] ?? 0) * rateShare;
  const kilobits = (rateShare === 1 ? MPEG_1_KILOBITS : MPEG_2_KILOBITS)[third >> 4];
  if (!rate || !kilobits) return null;
  const samples = rateShare === 1 ? 1152 : 576;
  return {
    bytes: Math.floor((samples * kilobits * 125) / rate) + ((third >> 1) & 1),
    seconds: samples / rate,
  };
}

/** Covers are skipped whole, since their bytes can look like frames. */
async function afterId3Tags({ size, read }: ReadableFile): Promise<number> {
  let position = 0;
  while (position + ID3_HEADER_BYTES <= size) {
    const header = await read(position, ID3_HEADER_BYTES);
    if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') break;
    position +=
      ID3_HEADER_BYTES + header.subarray(6).reduce((length, byte) => length * 128 + (byte & 0x7f), 0);
  }
  return position;
}

/** How long an mp3's frames play, and whether the first is a header that states a length of its own. */
export async function countMp3Frames(
  file: ReadableFile,
): Promise<{ seconds: number; statesLength: boolean }> {
  let [seconds, statesLength, isInStream] = [0, false, false];
  for (let position = await afterId3Tags(file); position < file.size;) {
    const piece = await file.read(position, Math.min(PIECE_BYTES, file.size - position));
    const end = position + PIECE_BYTES < file.size ? piece.length - LOOK_AHEAD_BYTES : piece.length;
    if (end <= 0) break;
    let at = 0;
    while (at < end) {
      const frame = frameAt(piece, at);
      // Outside the stream, a header counts only if another follows it.
      isInStream = frame !== null && (isInStream || frameAt(piece, at + frame.bytes) !== null);
      if (frame && isInStream) {
        if (seconds === 0)
          statesLength = /Xing|Info|VBRI/.test(String.fromCharCode(...piece.subarray(at, at + 44)));
        seconds += frame.seconds;
        at += frame.bytes;
      } else at += 1;
    }
    position += at;
  }
  return { seconds, statesLength };
}
