import type { ReadableFile } from '../types';

/** Holds several frames at any common setting. */
const TAIL_BYTES = 131_072;

function crc8(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x07 : 0)) & 0xff;
  }
  return crc;
}

function blockSizeOf(code: number, written: Uint8Array): number {
  if (written.length > 0) return written.reduce((size, byte) => size * 256 + byte, 0) + 1;
  if (code === 1) return 192;
  return code < 6 ? 144 << code : 1 << code;
}

/** How many samples come before the frame whose header starts here, if one does. See RFC 9639, section 9.1. */
function samplesBefore(bytes: Uint8Array, at: number): number | null {
  if (bytes[at] !== 0xff || (bytes[at + 1] ?? 0) >> 1 !== 0x7c) return null;
  const [, strategy = 0, codes = 0, , lead = 0] = bytes.subarray(at, at + 5);
  const [blockCode, rateCode] = [codes >> 4, codes & 15];
  // The number is coded like UTF-8: the first byte's leading ones give its length.
  const ones = Math.clz32(~(lead << 24));
  const numberEnd = at + 4 + Math.max(1, ones);
  const blockEnd = numberEnd + ({ 6: 1, 7: 2 }[blockCode] ?? 0);
  const headerEnd = blockEnd + ({ 12: 1, 13: 2, 14: 2 }[rateCode] ?? 0);
  if (blockCode === 0 || crc8(bytes.subarray(at, headerEnd)) !== bytes[headerEnd]) return null;
  const number = bytes
    .subarray(at + 5, numberEnd)
    .reduce((value, byte) => value * 64 + (byte & 0x3f), lead & (0x7f >> ones));
  return strategy & 1 ? number : number * blockSizeOf(blockCode, bytes.subarray(numberEnd, blockEnd));
}

/** When a FLAC file's last frame starts. Undefined if the file ends in something other than frames. */
export async function lastFlacFrameSec(
  file: ReadableFile,
  { audioBytes, sampleRate }: { audioBytes: number; sampleRate: number },
): Promise<number | undefined> {
  const length = Math.min(audioBytes, TAIL_BYTES);
  const tail = length > 0 ? await file.read(file.size - length, length) : new Uint8Array();
  const starts: number[] = audioBytes <= TAIL_BYTES ? [0] : [];
  for (let at = tail.indexOf(0xff); at >= 0; at = tail.indexOf(0xff, at + 1)) {
    const samples = samplesBefore(tail, at);
    if (samples !== null) starts.push(samples);
  }
  // Audio can pass for a header by chance. Taking the latest start errs toward the stated length.
  return starts.length > 0 ? Math.max(...starts) / sampleRate : undefined;
}
