import { readBackup } from '@/db/backup/readBackup';
import { writeBackup } from '@/db/backup/writeBackup';
import { emptyData } from '@/db/layout';
import { replaceData } from '@/store/app/storage';
import { removeTracks } from '@/store/library/files';
import { importFolder, importTracks } from '@/store/library/importTracks';
import {
  maxEffortChosen,
  mixChosen,
  mixDeleted,
  mixSaved,
  trackLengthCorrected,
  trackMoved,
  trackRenamed,
  tracksStored,
} from '@/store/library/rules';
import { selectQueue } from '@/store/library/selectors';
import { importStopped, trackFaulted } from '@/store/library/slice';
import { pickNext } from '../fakes/expo-document-picker';
import { disk, File, pickFolderNext } from '../fakes/expo-file-system';
import { newTrainee } from '../logbooks';
import { COVER, listedTracks, wav } from '../tunes';
import { song, songs, trainee } from './listening';
import { sample } from './samples';

const titles = (tracks) => tracks.map(({ title }) => title);
const filesWhere = (isApps: boolean) =>
  new Map([...disk.files].filter(([path]) => path.startsWith(disk.container) === isApps));
const mixTitles = (app, mix) => mix.trackIds.map((id) => app.tracks.find((track) => track.id === id).title);

async function addFolder(app, files?, meanwhile = async () => {}) {
  if (files) pickFolderNext(files);
  await Promise.all([app.do(importFolder()), meanwhile().then(() => jest.advanceTimersByTimeAsync(100))]);
  return app.state.library.importReport;
}

const collection = () => ({
  '10 - Song.wav': wav({ hertz: 110 }),
  '2 - Song.wav': wav({ hertz: 120 }),
  '1 - Song.wav': wav({ hertz: 130 }),
  'Live/a.wav': wav({ title: 'Encore', album: 'Live', track: 11 }),
  'Live/b.wav': wav({ title: 'Opener', album: 'Live', track: 2 }),
  'Live/cover.PNG': COVER,
  'Live/._b.wav': 'resource fork',
  'Live/Thumbs.db': 'thumbnails',
  'Live/broken.wav': wav({ codec: 0x1234 }),
  'Live/copy.wav': wav({ hertz: 110 }),
  '.trash/old.wav': wav({ hertz: 140 }),
  'Lists/Warm-up.m3u8': '../Live/b.wav\nC:\\Music\\2%20-%20song.wav\nhttp://example.com/radio.mp3',
});

test("a folder is added in order, with its playlist, and the trainee's own files are untouched", async () => {
  const app = await trainee();
  pickFolderNext(collection());
  const before = structuredClone(filesWhere(false));
  const report = await addFolder(app);

  expect(titles(app.tracks)).toEqual(['1 - Song', '2 - Song', '10 - Song', 'Opener', 'Encore']);
  expect(report).toMatchObject({
    added: 5,
    alreadyListed: ['copy.wav'],
    refused: [{ name: 'broken.wav' }],
    playlists: [{ name: 'Warm-up', count: 2, missing: ['radio.mp3'] }],
    left: 0,
  });
  expect(mixTitles(app, app.state.data.mixes[0])).toEqual(['Opener', '2 - Song']);
  expect(filesWhere(true).size).toBe(5);
  await app.relaunch();
  expect(titles(app.tracks)).toEqual(['1 - Song', '2 - Song', '10 - Song', 'Opener', 'Encore']);

  await app.do(removeTracks(app.tracks));
  await app.do(replaceData(emptyData, 'reset'));
  expect(before.size).toBe(12);
  expect(structuredClone(filesWhere(false))).toEqual(before);
});

test('a folder that is stopped, or that fills the disk, is untouched too', async () => {
  const app = await trainee();
  pickFolderNext(collection());
  const before = structuredClone(filesWhere(false));
  const stopped = await addFolder(app, undefined, async () => {
    while (!app.state.library.importing) await Promise.resolve();
    void app.do(importStopped());
  });
  expect(stopped).toMatchObject({ added: 0, left: 3 });

  disk.capacity = [...before.values()].reduce((total, bytes) => total + bytes.length, 100);
  expect((await addFolder(app, collection())).refused[0].cause).toMatch(/no storage space/);
  expect([structuredClone(filesWhere(false)), filesWhere(true).size]).toEqual([before, 0]);
});

test('adding a folder again adds nothing, and cancelling its picker says nothing', async () => {
  const app = await trainee();
  expect([await addFolder(app), app.state.library.problem]).toEqual([null, null]);
  await addFolder(app, collection());
  expect(await addFolder(app, collection())).toMatchObject({ added: 0, playlists: [{ isNew: false }] });
  expect([app.tracks.length, app.state.data.mixes.length]).toEqual([5, 1]);
});

test('a playlist finds tracks that were added before, and never replaces a mix', async () => {
  const app = await trainee({ files: songs('AB', 1) });
  await app.do(mixSaved({ id: 'own', name: 'Gym', trackIds: [app.track('A').id] }));
  const report = await app.add([
    { name: 'gym.m3u', content: 'b.wav\na.wav' },
    { name: 'other.m3u', content: 'gone.mp3' },
  ]);
  expect(report.refused).toEqual([{ name: 'other.m3u', cause: expect.stringContaining('gone.mp3') }]);
  const mixes = Object.fromEntries(app.state.data.mixes.map((mix) => [mix.name, mixTitles(app, mix)]));
  expect(mixes).toEqual({ Gym: ['A'], 'gym 2': ['B', 'A'] });
});

test('a broken file that is added again is refused, not relinked', async () => {
  const app = await trainee({ files: songs('A', 1) });
  await app.do(trackFaulted(app.track('A').id));
  expect(await app.add(songs('A', 1))).toMatchObject({ relinked: 0, refused: [{ name: 'A.wav' }] });
  expect(app.file('A').exists).toBe(true);
});

test('an import that a reset overtakes adds nothing to the new data', async () => {
  const app = await trainee();
  pickNext(songs('ABCDEFGHIJKLMNOP', 1));
  const importing = app.do(importTracks());
  while (app.tracks.length === 0) await Promise.resolve();
  await Promise.all([app.do(replaceData(emptyData, 'reset')), importing]);
  expect([app.tracks, filesWhere(true).size, app.state.library.importReport]).toEqual([[], 0, null]);
});

test('a mix has its own order, loses removed tracks, and takes none with it when deleted', async () => {
  const app = await trainee({ files: songs('ABCD', 1) });
  const ids = (names) => [...names].map((title) => app.track(title).id);
  await app.do(mixSaved({ id: 'gym', name: 'Gym', trackIds: ids('DBC') }));
  await app.do(mixChosen('gym'));
  await app.do(trackMoved({ id: app.track('C').id, to: 0, mixId: 'gym' }));
  await app.do(removeTracks([app.track('B')]));
  await app.relaunch();
  expect(titles(selectQueue(app.state).order)).toEqual(['C', 'D']);
  await app.do(mixSaved({ id: 'gym', name: 'Gym', trackIds: ['removed', ...ids('C')] }));
  expect(app.state.data.mixes[0].trackIds).toEqual(ids('C'));
  await app.do(mixDeleted('gym'));
  expect(titles(selectQueue(app.state).order)).toEqual(['A', 'C', 'D']);
  expect(filesWhere(true).size).toBe(3);
});

test('mixes, edits and max-effort tracks survive a backup, a restore and relinking on a new phone', async () => {
  const app = await trainee({ files: songs('AB', 60) });
  const [a, b] = app.tracks.map(({ id }) => id);
  await app.do(trackRenamed({ id: a, title: 'Группа крови', artist: 'Кино' }));
  await app.do(mixSaved({ id: 'gym', name: 'Gym', trackIds: [b, a] }));
  await app.do(mixChosen('gym'));
  for (const trackId of [b, a]) await app.do(maxEffortChosen({ trackId, startSec: 20 }));
  const { tracks, mixes, player, soundSettings } = app.state.data;
  const { json } = writeBackup(app.state.data, 'Phone', Date.now());

  await app.do(replaceData(emptyData, 'reset'));
  await app.do(replaceData({ ...emptyData, ...readBackup(Buffer.from(json)).data }, 'restore'));
  expect(await app.add(songs('AB', 60))).toMatchObject({ relinked: 2 });
  expect(app.state.data).toMatchObject({ tracks, mixes, player, soundSettings });
  expect(tracks[0]).toMatchObject({ title: 'Группа крови', artist: 'Кино' });
});

test('a restored track with a path outside the app is missing, and that path is never opened', async () => {
  const app = await trainee();
  const outside = new File(pickFolderNext({ 'a.wav': wav() }), 'a.wav');
  const opened = jest.spyOn(File.prototype, 'open');
  const track = { id: 't', title: 'a', fileUri: outside.uri, durationSec: 1 };
  const { json } = writeBackup({ ...newTrainee(), tracks: [track] }, 'Phone', Date.now());
  await app.do(replaceData({ ...emptyData, ...readBackup(Buffer.from(json)).data }, 'restore'));
  expect(app.state.library.faults).toEqual({ t: 'missing' });
  await app.play();
  expect(app.playing).toEqual([]);
  await app.do(removeTracks(app.tracks));
  expect([opened.mock.calls, outside.exists]).toEqual([[], true]);
  opened.mockRestore();
});

test('tracks from format 1 get their tags read again at launch, apart from a typed name', async () => {
  const app = await trainee({ files: songs('A', 1) });
  const folder = app.file('A').parentDirectory;
  const old = ['slash-artist.mp3', 'loud.flac', 'cut-short.mp3', 'header-only.flac', 'utf8.wav'].map(
    (name) => {
      new File(folder, name).writeSync(sample(name));
      return { id: name, title: name, artist: 'AC', fileUri: name, durationSec: 180 };
    },
  );
  await app.do(tracksStored(old));
  await app.do(trackRenamed({ id: 'utf8.wav', title: 'Mine', artist: '' }));
  await app.relaunch();
  await jest.advanceTimersByTimeAsync(100);
  expect(app.tracks.slice(1)).toMatchObject([
    { title: 'Back In Black', artist: 'AC/DC', gainDb: null },
    { title: 'Loud', gainDb: -9 },
    { durationSec: expect.closeTo(18, 0) },
    { title: 'header-only.flac' },
    { title: 'Mine', gainDb: null },
  ]);
  expect(app.state.library.faults).toEqual({ 'header-only.flac': 'unplayable' });
});

test('a corrected length brings a start point inside the track', async () => {
  const app = await trainee({ files: [song('A', 180)] });
  const { id } = app.track('A');
  await app.do(maxEffortChosen({ trackId: id, startSec: 90 }));
  for (const durationSec of [179.5, 0, NaN]) await app.do(trackLengthCorrected({ id, durationSec }));
  expect(app.track('A').durationSec).toBe(180);
  await app.do(trackLengthCorrected({ id, durationSec: 18 }));
  expect(app.track('A').durationSec).toBe(18);
  expect(app.state.data.soundSettings.maxEffortTracks).toEqual([{ trackId: id, startSec: 17 }]);
});

test('a mix made from an overlong restored list is cut to what storage can hold', async () => {
  const tracks = listedTracks(2001);
  const app = await trainee({ data: { ...newTrainee(), tracks } });
  await app.do(mixSaved({ id: 'all', name: 'Everything', trackIds: tracks.map(({ id }) => id) }));
  await app.relaunch();
  expect(app.state.data.mixes[0].trackIds).toHaveLength(2000);
});
