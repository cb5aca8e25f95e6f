import fc from 'fast-check';
import { listedTracks } from '@test/tunes';
import { mixNameSchema } from '@/types/music';
import { inAlbumOrder } from './importOrder';
import { levellingOf, volumeFactor } from './loudness';
import { maxEffortInTurn } from './maxEffort';
import { freeMixName, mixNameProblem } from './mixNames';
import { matchPlaylist } from './playlist';
import { nextLap, playOrder, queuedAfter } from './queue';
import { searchTracks } from './search';
import { arrangeTracks, sortByRank } from './trackOrder';

const ids = (tracks) => tracks.map(({ id }) => id);

test.each([
  ['acdc', 'AC/DC'],
  ['ac/dc', 'AC/DC'],
  ['ac dc', 'AC/DC'],
  ['mo', 'MØ'],
  ['mø', 'MØ'],
  ['black back', 'AC/DC'],
  ['jayz', 'Jay-Z'],
  ['strasse', 'Straße'],
  ['!!!', '!!!'],
  ['ΟΔΟΣ', 'Οδός'],
])('the search "%s" finds %s', (query, artist) => {
  const tracks = ['AC/DC', 'MØ', 'Jay-Z', 'Straße', '!!!', 'Οδός'].map((artist, at) => ({
    ...listedTracks(1)[0],
    artist,
    album: at === 0 ? 'Back in Black' : undefined,
  }));
  expect(searchTracks(tracks, query).map((track) => track.artist)).toEqual([artist]);
});

test('an import has one order, however the picker gave it', () => {
  const file = (folder, name, track = {}) => ({ folder, name, track });
  const ordered = [
    file('M', 'z', { album: 'Alpha', trackNumber: 2 }),
    file('M', 'y', { album: 'Alpha', trackNumber: 10 }),
    file('M', 'x', { album: 'Alpha', discNumber: 2, trackNumber: 1 }),
    file('M', 'b', { album: 'Beta', trackNumber: 1 }),
    file('M', 'a', { album: 'Beta' }),
    file('M', '1 - Song', { album: 'Single Z' }),
    file('M', '2 - Song'),
    file('M', '10 - Song', { album: 'Single A' }),
    file('M/CD2', 'a'),
    file('M/CD10', 'a'),
  ];
  const shuffled = fc.shuffledSubarray(ordered, { minLength: ordered.length });
  fc.assert(fc.property(shuffled, (files) => void expect(inAlbumOrder(files)).toEqual(ordered)));
});

test('arranging some tracks moves no other, and storage gives the order back', () => {
  const tracks = listedTracks(8);
  fc.assert(
    fc.property(fc.shuffledSubarray(ids(tracks)), (moved) => {
      const arranged = arrangeTracks(tracks, moved);
      expect(ids(arranged).filter((id) => moved.includes(id))).toEqual(moved);
      expect(arranged.filter((track, at) => !moved.includes(track.id) && track !== tracks[at])).toEqual([]);
      expect(sortByRank([...arranged].reverse())).toEqual(arranged);
    }),
  );
});

test('each shuffled lap has every track once, in a new order, with none twice in a row', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 9 }), fc.nat(), (count, seed) => {
      const shuffle = { seed, firstId: null };
      const queue = { order: playOrder(listedTracks(count), shuffle), skipped: new Set<string>(), shuffle };
      const coming = queuedAfter(queue, null, { count: count * 4, wraps: true });
      const heard = coming.map(({ track }) => track.id);
      const laps = [0, 1, 2, 3].map((lap) => heard.slice(lap * count, (lap + 1) * count));
      laps.forEach((lap, at) => {
        expect(new Set(lap).size).toBe(count);
        expect(lap).not.toEqual(laps[at - 1]);
      });
      expect(heard.filter((id, at) => id === heard[at - 1])).toEqual([]);
      expect(coming[count].shuffle).toEqual(nextLap(queue).shuffle);
      expect(ids(playOrder(listedTracks(count), coming[count].shuffle))).toEqual(laps[1]);
    }),
  );
});

const withGains = (gains) => listedTracks(gains.length).map((track, at) => ({ ...track, gainDb: gains[at] }));

test('even loudness cuts by the difference in gain, and leaves an untagged library alone', () => {
  const levelling = levellingOf(withGains([-9, 3, null]));
  expect([-9, 3, null].map((gain) => volumeFactor(levelling, gain).toFixed(2))).toEqual([
    '0.25',
    '1.00',
    '0.50',
  ]);
  expect(volumeFactor(levellingOf(withGains([null, undefined])), null)).toBe(1);
});

test('in any library the quietest track is at full volume, and a typical one is cut by 9 dB at most', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 1 }), (gains) => {
      const levelling = levellingOf(withGains(gains));
      expect(Math.max(...gains.map((gain) => volumeFactor(levelling, gain)))).toBe(1);
      expect(volumeFactor(levelling)).toBeGreaterThan(0.35);
    }),
  );
});

test('max-effort tracks take turns by workout, past any that cannot be played', () => {
  const choices = [...'abc'].map((trackId) => ({ trackId, startSec: 0 }));
  const turn = (lastId, workoutId, broken = '') =>
    maxEffortInTurn(choices, {
      last: lastId && { trackId: lastId, workoutId: 'monday' },
      workoutId,
      isPlayable: (id) => !broken.includes(id),
    })?.trackId;
  expect([turn(null, 'monday'), turn('a', 'monday'), turn('a', 'friday'), turn('c', 'friday')]).toEqual([
    ...'aaba',
  ]);
  expect([turn('a', 'friday', 'b'), turn('dropped', 'monday'), turn('a', 'friday', 'abc')]).toEqual([
    'c',
    'a',
    undefined,
  ]);
});

test.each([
  ['B/01.mp3', 'b'],
  ['..\\Music\\A\\01.MP3', 'a'],
  ['file:///Users/x/B/01.mp3', 'b'],
  ['"Cafe\u0301 100%.mp3"', 'café'],
  ['Caf%C3%A9%20100%25.mp3', 'café'],
  ['Café 100%.flac', 'café'],
  ['Café \u00a0100%.mp3', 'café'],
])('the playlist entry %s is track %s', (entry, id) => {
  const candidates = [
    { id: 'a', path: 'Music/A/01.mp3' },
    { id: 'b', path: 'Music/B/01.mp3' },
    { id: 'café', path: 'Café 100%.mp3' },
  ];
  expect(matchPlaylist({ entries: [entry, entry, '/x/gone.mp3'], folder: 'Music' }, candidates)).toEqual({
    trackIds: [id],
    missing: ['gone.mp3'],
  });
});

test("any playlist's name gives a mix name that is valid and free", () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (wanted) => {
      const first = { id: 'a', name: freeMixName(wanted, []), trackIds: [] };
      const second = freeMixName(wanted, [first]);
      expect([mixNameSchema.parse(second), mixNameProblem(second, [first])]).toEqual([second, undefined]);
    }),
  );
  expect(['', ' all TRACKS'].map((name) => mixNameProblem(name, []))).toEqual([
    'Give the mix a name.',
    'That name is taken.',
  ]);
});
