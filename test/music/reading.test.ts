import fc from 'fast-check';
import { describe as describeFile, identify, readPlaylist } from '@/services/audio/tracks/importer';
import { wav } from '../tunes';
import { sample } from './samples';

const readable = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (position, length) => new Uint8Array(bytes.subarray(position, position + length)),
});

async function read(bytes: Uint8Array, name = 'file') {
  const stored = await identify(readable(bytes), name);
  return (
    stored && { extension: stored.name.split('.')[1], ...(await describeFile(readable(bytes), stored.name)) }
  );
}

test.each([
  ['slash-artist.mp3', 'Back In Black', 'AC/DC'],
  ['utf8.wav', 'Delta Café', 'Motörhead'],
  ['utf8-in-id3v1.mp3', 'Déjà Vu', 'Beyoncé'],
  ['cp1252.mp3', 'Don’t Stop – Live', 'Beyoncé'],
  ['flac-in-ogg.oga', 'Café Song', 'Björk'],
  ['opus.webm', 'Café Song', 'Björk'],
  ['utf8.aiff', 'Café Song', 'Björk'],
  ['itunes.m4a', 'Tōkyō', '이소라'],
  ['vorbis.ogg', 'Vorbis', 'Ann'],
  ['r128.opus', 'Opus', 'Bo'],
])('%s is “%s” by %s', async (name, title, artist) => {
  expect(await read(sample(name))).toMatchObject({ tags: { title, artist }, isSilent: false });
});

function mp3With(id3Version: number, frames: Buffer) {
  const header = Buffer.from([...Buffer.from('ID3'), id3Version, 0, 0, 0, 0, 0, frames.length]);
  return Buffer.concat([header, frames, sample('utf8-in-id3v1.mp3').subarray(0, -128)]);
}

test('an ID3v2.2 tag is read, slash and all', async () => {
  const frames = Buffer.from('TT2\0\0\x04\0TNTTP1\0\0\x06\0AC/DC');
  expect((await read(mp3With(2, frames)))?.tags).toMatchObject({ title: 'TNT', artist: 'AC/DC' });
});

test.each([
  ['in two frames', ['TPE1 Ann', 'TPE1 AC/DC'], 'Ann, AC/DC'],
  ['with a zero between them', ['TPE1 AC/DC\0Bo'], 'AC/DC, Bo'],
  ['with a slash between them', ['TPE1 Ann / Bo'], 'Ann / Bo'],
  ['as a credit and a list', ['TPE1 Ann feat. AC/DC', 'TXXX ARTISTS\0Ann/AC/DC'], 'Ann feat. AC/DC'],
])('ID3v2.3 artists %s are kept as they were written', async (_form, texts, artist) => {
  const frames = Buffer.concat(
    texts.map((text) =>
      Buffer.from(`${text.slice(0, 4)}\0\0\0${String.fromCharCode(text.length - 4)}\0\0\0${text.slice(5)}`),
    ),
  );
  expect((await read(mp3With(3, frames)))?.tags.artist).toBe(artist);
});

test('an m4a gives its place in its album, and an Opus file its gain', async () => {
  expect((await read(sample('itunes.m4a')))?.tags).toMatchObject({
    album: 'Tones',
    discNumber: 2,
    trackNumber: 3,
  });
  expect((await read(sample('r128.opus')))?.tags.gainDb).toBe(0);
});

test('each of several artists is kept', async () => {
  const comments = ['ARTIST=Ann', 'ARTIST=Bo', 'TITLE=Duet'].flatMap((text) => [
    text.length,
    0,
    0,
    0,
    ...Buffer.from(text),
  ]);
  const block = Buffer.of(0x84, 0, 0, comments.length + 8, 0, 0, 0, 0, 3, 0, 0, 0, ...comments);
  const streamInfo = sample('quiet.flac').subarray(0, 42);
  expect((await read(Buffer.concat([streamInfo, block])))?.tags).toMatchObject({ artist: 'Ann, Bo' });
});

test.each([
  [{ named: { replaygain_track_gain: '-7.25 dB' } }, -7.25],
  [{ named: { REPLAYGAIN_TRACK_GAIN: '-7,25' } }, -7.25],
  [{ named: { REPLAYGAIN_ALBUM_GAIN: '+2 dB' } }, 2],
  [{ named: { R128_TRACK_GAIN: '-2816' } }, -6],
  [{ comments: { iTunNORM: ' 000003E8 00002710 00000000 00000000' } }, -10],
  [{ comments: { iTunNORM: ' 00000000 00000000' } }, null],
  [{ named: { replaygain_track_gain: 'loud' } }, null],
  [{ named: { replaygain_track_gain: '-900 dB' } }, null],
  [{}, null],
])('the loudness tags %j give a gain of %s', async (tags, gainDb) => {
  expect((await read(wav(tags)))?.tags.gainDb).toBe(gainDb);
});

test('an mp3 with no header is measured, not guessed from its silent start', async () => {
  const found = await read(sample('vbr-no-header.mp3'));
  expect([Math.round(found!.durationSec!), found!.isCutShort]).toEqual([10, undefined]);
});

test('an mp3 is measured across the pieces that it is read in', async () => {
  const copies = 40;
  const one = (await read(sample('vbr-no-header.mp3')))!.durationSec!;
  const found = await read(Buffer.concat(Array(copies).fill(sample('vbr-no-header.mp3'))));
  expect(found!.durationSec).toBeCloseTo(one * copies, 1);
});

test('a cut-off download has the length that is there', async () => {
  expect(await read(sample('cut-short.mp3'))).toMatchObject({
    durationSec: expect.closeTo(18, 0),
    isCutShort: true,
  });
  const flac = await read(sample('loud.flac').subarray(0, 18_000));
  expect(flac).toMatchObject({ durationSec: expect.closeTo(0.7, 0), isCutShort: true, isSilent: false });
  expect((await read(wav({ seconds: 10 }).subarray(0, 32_044)))?.durationSec).toBe(4);
  expect(await read(sample('itunes.m4a').subarray(0, 5500))).toMatchObject({
    tags: { title: 'Tōkyō' },
    durationSec: expect.closeTo(4, 0),
    isCutShort: true,
  });
});

test.each([
  ['opus.webm', 2],
  ['clusters.webm', 16],
  ['fragments.m4a', 5.5],
  ['utf8.aiff', 1.6],
])('two fifths of %s last %s s', async (name, seconds) => {
  const found = await read(sample(name).subarray(0, sample(name).length * 0.4));
  expect(found).toMatchObject({ durationSec: expect.closeTo(seconds, 0), isCutShort: true });
});

test.each([
  ['opus.webm', (bytes) => bytes.indexOf('1f43b675', 0, 'hex') + 5],
  ['r128.opus', (bytes) => bytes.indexOf('OggS', bytes.indexOf('OpusTags'))],
])('%s has no sound if it is cut off after its header', async (name, headerEnd) => {
  const found = await read(sample(name).subarray(0, headerEnd(sample(name))));
  expect(found).toMatchObject({ isSilent: true, isCutShort: true });
});

test('a WebM recording, which states no length, is measured', async () => {
  const found = await read(sample('recording.webm'));
  expect([Math.round(found!.durationSec!), found!.isCutShort]).toEqual([6, undefined]);
});

test.each([
  ['opus.webm', 5],
  ['clusters.webm', 40],
  ['fragments.m4a', 15],
  ['utf8.aiff', 4],
  ['loud.flac', 3],
  ['itunes.m4a', 8],
  ['vorbis.ogg', 6],
  ['slash-artist.mp3', 5],
])('the whole file %s keeps its stated length', async (name, seconds) => {
  const found = await read(sample(name));
  expect([Math.round(found!.durationSec!), found!.isCutShort]).toEqual([seconds, undefined]);
});

test.each(['header-only.flac', 'no-sound.mp4'])('%s has no sound', async (name) => {
  expect((await read(sample(name)))?.isSilent).toBe(true);
});

test('the container is told by content, and only what cannot hold sound is turned away', async () => {
  expect(await read(sample('quicktime.m4a'), 'a.m4a')).toMatchObject({ extension: 'mov', isSilent: false });
  expect(await read(sample('opus.webm'), 'a.mp3')).toMatchObject({ extension: 'webm' });
  expect(await read(Buffer.from('%PDF-1.7 sheet music'), 'a.mp3')).toBeNull();
});

test('a file cut at any byte is described, never with more length than it had', async () => {
  const names = ['cut-short.mp3', 'loud.flac', 'flac-in-ogg.oga', 'opus.webm', 'itunes.m4a', 'utf8.wav'];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...names), fc.integer({ min: 1, max: 40_000 }), async (name, bytes) => {
      const found = await read(sample(name).subarray(0, bytes), name);
      expect(found?.durationSec ?? 0).toBeLessThan(19);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['UTF-8 with no header', Buffer.from('é.mp3\nb.mp3')],
  ['Windows-1252', Buffer.from('#EXTM3U\r\n\r\n#EXTINF:1,x\r\né.mp3\r\nb.mp3\r\n', 'latin1')],
  ['UTF-16', Buffer.from('\ufeff#EXTM3U\r\né.mp3\r\nb.mp3', 'utf16le')],
  ["iTunes's line ends", Buffer.from('#EXTM3U\r#EXTINF:1,x\ré.mp3\rb.mp3\r')],
])('a playlist in %s is read', async (_form, bytes) => {
  expect(await readPlaylist(readable(bytes))).toEqual(['é.mp3', 'b.mp3']);
});
