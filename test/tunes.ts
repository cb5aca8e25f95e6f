// Real WAV files for Jest, Playwright and the benchmarks.

const RATE = 8000;

/** One red pixel. */
export const COVER = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

const uint32 = (value: number, order: 'BE' | 'LE') => {
  const bytes = Buffer.alloc(4);
  bytes[`writeUInt32${order}`](value);
  return bytes;
};

const chunk = (id: string, body: Buffer) =>
  Buffer.concat([Buffer.from(id), uint32(body.length, 'LE'), body, Buffer.alloc(body.length % 2)]);

interface Tags {
  title?: string;
  artist?: string;
  album?: string;
  track?: number;
  cover?: Buffer;
  /** User-defined values by name, such as `{ replaygain_track_gain: '-6 dB' }`. */
  named?: Record<string, string>;
  /** Comments by description. */
  comments?: Record<string, string>;
}

function id3({ title, artist, album, track, cover, named = {}, comments = {} }: Tags) {
  const frame = (id: string, body: Buffer) =>
    Buffer.concat([Buffer.from(id), uint32(body.length, 'BE'), Buffer.alloc(2), body]);
  const textFrame = (id: string, text?: string) =>
    text ? [frame(id, Buffer.concat([Buffer.of(1), Buffer.from(`\ufeff${text}`, 'utf16le')]))] : [];
  const frames = Buffer.concat([
    ...textFrame('TIT2', title),
    ...textFrame('TPE1', artist),
    ...textFrame('TALB', album),
    ...textFrame('TRCK', track?.toString()),
    ...Object.entries(named).map(([name, text]) => frame('TXXX', Buffer.from(`\0${name}\0${text}`))),
    ...Object.entries(comments).map(([name, text]) => frame('COMM', Buffer.from(`\0eng${name}\0${text}`))),
    ...(cover ? [frame('APIC', Buffer.concat([Buffer.from('\0image/png\0\x03\0'), cover]))] : []),
  ]);
  const size = [21, 14, 7, 0].map((shift) => (frames.length >> shift) & 0x7f);
  return frames.length
    ? [chunk('id3 ', Buffer.concat([Buffer.from('ID3\x03\0\0'), Buffer.from(size), frames]))]
    : [];
}

/** A tone in 8-bit mono. A `codec` other than 1 makes a file that parses but cannot be played. */
export function wav({
  seconds = 1,
  hertz = 400,
  codec = 1,
  ...tags
}: Tags & { seconds?: number; hertz?: number; codec?: number } = {}) {
  const format = [0x10000 + codec, RATE, RATE, 0x80001].map((field) => uint32(field, 'LE'));
  const second = Uint8Array.from(
    { length: RATE },
    (_, at) => 128 + 40 * Math.sin((2 * Math.PI * hertz * at) / RATE),
  );
  return chunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      chunk('fmt ', Buffer.concat(format)),
      chunk('data', Buffer.alloc(Math.round(seconds * RATE), second)),
      ...id3(tags),
    ]),
  );
}

/** A list with no files behind it, as a restore leaves on a new phone. */
export const listedTracks = (count: number, title = (index: number) => `Song ${index + 1}`) =>
  Array.from({ length: count }, (_, index) => ({
    id: `track-${index}`,
    title: title(index),
    artist: `Band ${index % 40}`,
    fileUri: `track-${index}.wav`,
    durationSec: 180,
    rank: index,
    gainDb: null,
  }));
