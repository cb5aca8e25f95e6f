import type { ReadableFile } from '../types';
import { tokenizerOf } from './tokenizer';

// WebM is Matroska: nested elements, each with an id and a size. See RFC 8794 and RFC 9559.

const IDS = {
  segment: 0x18538067,
  info: 0x1549a966,
  tickLength: 0x2ad7b1,
  cluster: 0x1f43b675,
  clusterTime: 0xe7,
  blockGroup: 0xa0,
  block: 0xa1,
  simpleBlock: 0xa3,
};

/** Enough for an id, a size, and a number or a block's time after them. */
const PEEK_BYTES = 24;

/** A cluster that ends further than this from the file's end is stepped over unread. */
const TAIL_BYTES = 65_536;

interface Element {
  id: number;
  /** Where its content starts and ends. A recording may leave the end open, which is Infinity. */
  start: number;
  end: number;
  firstBytes: Uint8Array;
}

const numberOf = (bytes: Uint8Array, high = 0): number =>
  bytes.reduce((value, byte) => value * 256 + byte, high);

/** The leading zeros of an id, size or track number give its width in bytes. */
const widthOf = (firstByte = 0): number => Math.clz32(firstByte) - 23;

function elementIn(bytes: Uint8Array, position: number): Element | null {
  const sizeAt = widthOf(bytes[0]);
  const contentAt = sizeAt + widthOf(bytes[sizeAt]);
  if (sizeAt > 4 || contentAt > Math.min(sizeAt + 8, bytes.length)) return null;
  const mask = 0xff >> (contentAt - sizeAt);
  const [high, low] = [(bytes[sizeAt] ?? 0) & mask, bytes.subarray(sizeAt + 1, contentAt)];
  const size = high === mask && low.every((byte) => byte === 0xff) ? Infinity : numberOf(low, high);
  return {
    id: numberOf(bytes.subarray(0, sizeAt)),
    start: position + contentAt,
    end: position + contentAt + size,
    firstBytes: bytes.subarray(contentAt, contentAt + size),
  };
}

/** From its cluster's time, as a signed 16-bit number after the track's. */
function ticksOfBlock({ firstBytes }: Element): number {
  const timeAt = widthOf(firstBytes[0]);
  return (numberOf(firstBytes.subarray(timeAt, timeAt + 2)) << 16) >> 16;
}

/** When the last whole block starts, or 0 if there is none. Undefined if the file ends in something else. */
export async function lastMatroskaBlockSec(file: ReadableFile): Promise<number | undefined> {
  const [tokenizer, bytes] = [tokenizerOf(file), new Uint8Array(PEEK_BYTES)];
  let [tickSec, clusterTicks] = [0.001, 0];
  let lastTicks: number | undefined = 0;
  for (let position = 0; position < file.size;) {
    const count = await tokenizer.peekBuffer(bytes, { position, mayBeLess: true });
    const element = elementIn(bytes.subarray(0, count), position);
    if (!element && count === PEEK_BYTES) return undefined;
    if (!element) break;
    const { id, start, end, firstBytes } = element;
    if (id === IDS.tickLength) tickSec = numberOf(firstBytes) / 1e9;
    if (id === IDS.clusterTime) clusterTicks = numberOf(firstBytes);
    if ((id === IDS.block || id === IDS.simpleBlock) && end <= file.size)
      lastTicks = clusterTicks + ticksOfBlock(element);

    const isEarlyCluster = id === IDS.cluster && end < file.size - TAIL_BYTES;
    if (isEarlyCluster) lastTicks = undefined;
    const isEntered = [IDS.segment, IDS.info, IDS.cluster, IDS.blockGroup].includes(id) && !isEarlyCluster;
    position = isEntered ? start : end;
  }
  return lastTicks === undefined ? undefined : lastTicks * tickSec;
}
