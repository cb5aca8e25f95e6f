import fc from 'fast-check';
import { listedTracks } from '@test/tunes';
import { trackSchema } from '@/types/music';
import { playableFrom, playOrder, tracksFrom } from './queue';
import { pageOfTrack, placeTrack, sortByRank } from './trackOrder';
import { searchTracks } from './search';
import { sizeText, tidyTag, titleFor } from './trackText';

const ids = (tracks) => tracks.map(({ id }) => id);

test('after any moves, the order is the one asked for, and storage gives it back', () => {
  const move = fc.tuple(fc.nat(7), fc.nat(7));
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), fc.nat(8), (moves, unranked) => {
      let tracks = listedTracks(8).map((track, at) =>
        at < unranked ? { ...track, rank: undefined } : track,
      );
      const expected = ids(tracks);
      for (const [from, to] of moves) {
        tracks = placeTrack(tracks, tracks[from], to);
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      const byPage = [...tracks].sort((a, b) => pageOfTrack(a).localeCompare(pageOfTrack(b)));
      expect([ids(tracks), ids(sortByRank(byPage))]).toEqual([expected, expected]);
    }),
  );
});

test('ranks are renumbered when a gap has been halved away', () => {
  let tracks = listedTracks(4).slice(1);
  for (let move = 0; move < 200; move++) {
    tracks = placeTrack(tracks, tracks[2], 1);
    expect(new Set(tracks.map(({ rank }) => rank)).size).toBe(3);
  }
});

test('a shuffle holds each track once, starts where asked, and keeps its order when one is removed', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 40 }), (seed, count) => {
      const tracks = listedTracks(count);
      const shuffle = { seed, firstId: 'track-1' };
      const order = ids(playOrder(tracks, shuffle));
      expect([order[0], [...order].sort()]).toEqual(['track-1', ids(tracks).sort()]);
      expect(ids(playOrder(tracks.slice(1), shuffle))).toEqual(order.filter((id) => id !== 'track-0'));
    }),
  );
});

test('a walk through the queue passes over skipped tracks and wraps only if asked', () => {
  const queue = { order: listedTracks(4), skipped: new Set(['track-2']) };
  const walk = (direction, wraps) =>
    tracksFrom(queue, 'track-1', { direction, count: 4, wraps }).map(({ rank }) => rank);
  expect([walk(1, false), walk(1, true), walk(-1, false), walk(-1, true)]).toEqual([
    [3],
    [3, 0, 1, 3],
    [0],
    [0, 3, 1, 0],
  ]);
  expect([playableFrom(queue, 'track-2')?.rank, playableFrom(queue, null)?.rank]).toEqual([3, 0]);
  expect(playableFrom({ ...queue, skipped: new Set(ids(queue.order)) }, 'track-1')).toBeUndefined();
});

test('any tag makes a title that can be stored', () => {
  const [track] = listedTracks(1);
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (tag) => {
      const title = titleFor(tag, 'a.mp3');
      expect(title !== '' && title.isWellFormed() && trackSchema.safeParse({ ...track, title }).success).toBe(
        true,
      );
    }),
  );
  expect([titleFor(' \0', 'a.b.mp3'), titleFor(undefined, '.mp3'), tidyTag('a\n b')]).toEqual([
    'a.b',
    '.mp3',
    'a b',
  ]);
});

test('search ignores case, accents, apostrophes and word order', () => {
  const tracks = listedTracks(3, (at) => ['Mi Korasón', 'Sinner’s Prayer', '100% (live)'][at]);
  const found = (query) => searchTracks(tracks, query).map(({ rank }) => rank);
  expect(['KORASON', "band sinner's", '% (', ' ', 'polka'].map(found)).toEqual([
    [0],
    [1],
    [2],
    [0, 1, 2],
    [],
  ]);
});

test('sizes are in decimal units', () => {
  expect([0, 5108, 999_999, 48_250_000, 1e9].map(sizeText)).toEqual([
    '0 kB',
    '6 kB',
    '1.0 MB',
    '48.3 MB',
    '1.0 GB',
  ]);
});

test.each(['../a.mp3', '/a.mp3', 'a/../..', 'file:///a.mp3', '..\\a', '.', ''])(
  'the file name "%s" is dropped',
  (name) => {
    const track = { id: 'a', title: 'A', fileUri: 'a.mp3', durationSec: 1 };
    expect(trackSchema.parse(track)).toEqual(track);
    for (const field of ['fileUri', 'cover'])
      expect(trackSchema.parse({ ...track, [field]: name })[field]).toBe('no-file');
  },
);
