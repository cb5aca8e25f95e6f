import { Platform } from 'react-native';
import { emptyData } from '@/db/layout';
import { replaceData } from '@/store/app/storage';
import { importTracks } from '@/store/library/importTracks';
import { deleteUnlistedFiles, removeTracks } from '@/store/library/files';
import { trackMoved } from '@/store/library/rules';
import { importStopped } from '@/store/library/slice';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { pickNext } from '../fakes/expo-document-picker';
import { disk, moveContainer } from '../fakes/expo-file-system';
import { newTrainee } from '../logbooks';
import { COVER, listedTracks, wav } from '../tunes';
import { listenFor, song, songs, trainee } from './listening';

const appFiles = () => [...disk.files.keys()].filter((path) => path.startsWith(disk.container));
const titles = (app) => app.tracks.map(({ title }) => title);

test('tags give the title, artist, length and cover, and an album shares its cover file', async () => {
  const tagged = (title) => ({
    name: 'x.wav',
    content: wav({ title, artist: '鉄棒', seconds: 3, cover: COVER }),
  });
  const app = await trainee({ files: [tagged('Двадцать 💪'), tagged('Two')] });
  expect(app.tracks[0]).toMatchObject({ title: 'Двадцать 💪', artist: '鉄棒', durationSec: 3 });
  expect(appFiles()).toHaveLength(3);
  expect([...phoneStorage.values.values()].join()).not.toMatch(/file:|iVBOR/);

  await app.do(removeTracks([app.tracks[0]]));
  expect(appFiles()).toHaveLength(2);
  await app.do(removeTracks(app.tracks));
  expect(appFiles()).toEqual([]);
});

test('a missing title becomes the file name, and two songs with one awkward name both play', async () => {
  const name = '01 #1 100% e\u0301.mp3';
  const app = await trainee({ files: [{ name, content: wav({ hertz: 300 }) }] });
  await app.add([{ name, content: wav({ hertz: 500 }) }]);
  expect(titles(app)).toEqual(['01 #1 100% é', '01 #1 100% é']);
  expect(app.tracks[0].fileUri).toMatch(/^[\w-]+\.wav$/);
  await app.play();
  await listenFor(1.5);
  expect(app.heard).toHaveLength(2);
  expect(app.state.data.player.trackId).toBe(app.tracks[1].id);
});

test('each bad file is named with its cause, and the others are added', async () => {
  const app = await trainee();
  const report = await app.add([
    song('A', 1),
    { name: 'empty.mp3', content: '' },
    { name: 'notes.txt', content: 'five sets of five' },
    { name: 'odd.wav', content: wav({ codec: 0x1234 }) },
    { ...song('huge', 1), size: 1_000_000_001 },
    song('B', 1),
  ]);
  expect(titles(app)).toEqual(['A', 'B']);
  expect(report.refused).toEqual([
    { name: 'empty.mp3', cause: 'The file is empty.' },
    { name: 'huge.wav', cause: 'It is larger than 1.0 GB.' },
    { name: 'notes.txt', cause: 'It is not an audio file.' },
    { name: 'odd.wav', cause: expect.stringContaining('cannot play') },
  ]);
  expect(appFiles()).toHaveLength(2);
});

test('an encoding that has played is not loaded again, and any other still is', async () => {
  const app = await trainee();
  const loads = jest.spyOn(require('../fakes/expo-audio'), 'createAudioPlayer');
  const odd = { name: 'z.wav', content: wav({ codec: 0x1234 }) };
  const report = await app.add([...songs('ABCDEFGHIJKL', 1), odd]);
  expect(report).toMatchObject({ added: 12, refused: [{ name: 'z.wav' }] });
  expect(loads).toHaveBeenCalledTimes(7);
  loads.mockRestore();
});

test('the same file under another name is added once', async () => {
  const app = await trainee({ files: [song('A', 1)] });
  expect(await app.add([{ ...song('A', 1), name: 'copy.wav' }])).toMatchObject({
    added: 0,
    alreadyListed: ['copy.wav'],
  });
  expect(appFiles()).toHaveLength(1);
});

test('a large file is read in pieces', async () => {
  const app = await trainee({ files: [song('Long', 3000)] });
  expect(app.tracks[0].durationSec).toBe(3000);
  expect(disk.largestRead).toBeLessThanOrEqual(1_048_576);
});

test('a disk that fills leaves no half-added track', async () => {
  const app = await trainee();
  const content = wav({ title: 'A', cover: COVER });
  // Android's original counts against the fake disk too. The audio fits, and the cover does not.
  disk.capacity = content.length * (Platform.OS === 'android' ? 2 : 1) + 10;
  const { refused } = await app.add([{ name: 'a.wav', content }]);
  expect(refused).toEqual([{ name: 'a.wav', cause: 'There is no storage space left for this app.' }]);
  expect([app.tracks, appFiles()]).toEqual([[], []]);
});

test('a track whose list cannot be saved is taken back, file and all', async () => {
  const app = await trainee();
  phoneStorage.writesLeft = 0;
  expect((await app.add([song('A', 1)])).refused[0].cause).toMatch(/no storage space/);
  expect([app.tracks, appFiles()]).toEqual([[], []]);
});

test('a stopped import keeps what it has added and leaves nothing in the cache', async () => {
  const app = await trainee();
  pickNext(songs('ABCDEFGHIJ', 1));
  const importing = app.do(importTracks());
  for (let sequence = 0; sequence < 10_000 && app.tracks.length < 2; sequence++) await Promise.resolve();
  await Promise.all([app.do(importStopped()), importing]);
  expect(titles(app)).toEqual([...'ABCDEF']);
  expect(app.state.library.importReport).toMatchObject({ added: 6, left: 4 });
  expect(appFiles()).toHaveLength(6);
});

test('2,000 tracks with the longest titles keep their order, a move writes little, and one more is refused', async () => {
  const tracks = listedTracks(2000, (index) => `${index}`.padEnd(200, '懸')).map((track) => ({
    ...track,
    artist: '鉄'.repeat(200),
  }));
  const app = await trainee({ data: { ...newTrainee(), tracks } });
  expect(
    Math.max(...[...phoneStorage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(400_000);

  phoneStorage.log = [];
  await app.do(trackMoved({ id: 'track-1999', to: 1 }));
  expect(phoneStorage.log).toHaveLength(1);
  await app.relaunch();
  expect(app.tracks.map(({ id }) => id)).toEqual(
    [0, 1999, ...Array.from({ length: 1998 }, (_, at) => at + 1)].map((at) => `track-${at}`),
  );
  expect((await app.add([song('A', 1)])).refused[0].cause).toBe('The list is full at 2,000 tracks.');
  expect(appFiles()).toEqual([]);
});

test('tracks still play after the documents folder moves', async () => {
  const app = await trainee({ files: songs('A', 5) });
  moveContainer();
  await app.relaunch();
  await app.play();
  expect(app.playing).toEqual(['A']);
});

test('a restore stops the music, marks missing tracks and keeps unlisted files until asked', async () => {
  const app = await trainee({ files: songs('AB', 5) });
  const specOnly = { id: 'old', title: 'C', fileUri: 'c.mp3', durationSec: 5 };
  await app.play();
  await app.do(replaceData({ ...newTrainee(), tracks: [specOnly, app.track('A')] }, 'restore'));
  expect(app.playing).toEqual([]);
  expect(app.state.library).toMatchObject({ faults: { old: 'missing' }, folder: { unlisted: { count: 1 } } });

  expect(await app.add([song('C', 5)])).toMatchObject({ added: 0, relinked: 1 });
  expect([titles(app), app.state.library.faults]).toEqual([['C', 'A'], {}]);
  await app.do(deleteUnlistedFiles());
  expect(appFiles()).toHaveLength(2);
  await app.play();
  expect(app.playing).toEqual(['C']);
});

test('a reset stops the music and deletes every file', async () => {
  const app = await trainee({ files: [{ name: 'a.wav', content: wav({ seconds: 5, cover: COVER }) }] });
  await app.play();
  await app.do(replaceData(emptyData, 'reset'));
  await listenFor(1);
  expect([app.playing, appFiles(), app.state.data.player]).toEqual([[], [], emptyData.player]);
});
