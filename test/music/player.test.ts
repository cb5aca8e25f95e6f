import { tabReplaced } from '@/store/events';
import { pausePressed, positionChosen, skipPressed, trackChosen } from '@/store/music/commands';
import { removeTracks } from '@/store/library/files';
import { trackMoved } from '@/store/library/rules';
import { playerChanged } from '@/store/music/slice';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { endCall, holdsAudio, playingQueues, unplugHeadphones, sound, startCall } from '../fakes/expo-audio';
import { lockPhone, unlockPhone } from '../phone';
import { wav } from '../tunes';
import { listenFor, song, songs, trainee, volume } from './listening';

const position = () => playingQueues()[0].currentTime;

test('locked for 20 minutes, every short track is heard in order, with its details on the lock screen', async () => {
  const titles = Array.from({ length: 80 }, (_, index) => `Song ${index}`);
  const app = await trainee({ files: titles.map((title) => song(title, 14.5)) });
  await app.play();
  await lockPhone();
  await listenFor(1200);
  expect(app.heard.slice(0, 81)).toEqual([...titles, titles[0]]);
  expect(sound.lockScreen).toMatchObject({
    metadata: { title: app.playing[0] },
    options: { showNextTrack: true, isLiveStream: false },
  });
});

test('next and previous move through the list, and previous first restarts a track', async () => {
  const app = await trainee({ files: songs('ABC', 60) });
  await app.play();
  for (const direction of [1, 1, 1, -1] as const) await app.do(skipPressed(direction));
  expect(app.heard).toEqual([...'ABCAC']);
  await listenFor(5);
  await app.do(skipPressed(-1));
  expect([app.playing, position()]).toEqual([['C'], 0]);
});

test('quick taps leave one track playing, and no spare players', async () => {
  const app = await trainee({ files: songs('ABC', 60) });
  await Promise.all([...'ABCB'].map((title) => app.do(trackChosen(app.track(title).id))));
  await listenFor(1);
  expect(app.playing).toEqual(['B']);
  expect([...sound.players].filter(({ eventName }) => eventName === 'playlistStatusUpdate')).toHaveLength(1);
});

test.each([
  ['off', 'ABC', false],
  ['all', 'ABCAB', true],
  ['one', 'AAAAA', true],
] as const)('repeat %s plays %s', async (repeat, heard, isPlaying) => {
  const app = await trainee({ files: songs('ABC', 2) });
  await app.play();
  await app.do(playerChanged({ repeat }));
  await listenFor(9.5);
  expect([app.heard.join(''), app.state.music.isPlaying]).toEqual([heard, isPlaying]);
  expect(holdsAudio()).toBe(isPlaying);
});

test('shuffle plays each track once, also across a relaunch', async () => {
  const app = await trainee({ files: songs('ABCDEFGHIJ', 2) });
  await app.do(playerChanged({ repeat: 'off', shuffle: { seed: 7, firstId: app.track('D').id } }));
  await app.play();
  await listenFor(9);
  const before = app.heard;
  await app.relaunch();
  await app.play();
  await listenFor(20);
  const heard = [...before, ...app.heard.slice(1)];
  expect(heard[0]).toBe('D');
  expect(heard.join('')).not.toBe('DEFGHIJABC');
  expect(heard.sort().join('')).toBe('ABCDEFGHIJ');
});

test('moving and removing other tracks changes what follows, and never restarts the current one', async () => {
  const app = await trainee({ files: songs('ABCD', 10) });
  await app.do(trackChosen(app.track('B').id));
  await listenFor(4);
  await app.do(trackMoved({ id: app.track('D').id, to: 2 }));
  await app.do(removeTracks([app.track('A')]));
  expect(position()).toBeCloseTo(4);
  await listenFor(17);
  expect(app.heard).toEqual([...'BDC']);
});

test('removing the playing track frees its file and plays the next', async () => {
  const app = await trainee({ files: songs('AB', 10) });
  await app.play();
  const file = app.file('A');
  await app.do(removeTracks([app.track('A')]));
  expect([app.playing, file.exists]).toEqual([['B'], false]);
  await app.do(removeTracks(app.tracks));
  expect([app.playing, app.state.music.isPlaying, sound.lockScreen]).toEqual([[], false, null]);
});

test('track, position and modes survive a relaunch, and nothing plays at launch', async () => {
  const app = await trainee({ files: songs('AB', 200) });
  await app.do(trackChosen(app.track('B').id));
  await app.do(playerChanged({ volume: 0.6, repeat: 'one' }));
  await app.do(positionChosen(100));
  phoneStorage.log = [];
  await listenFor(40.5);
  expect(phoneStorage.log.map(({ bytes }) => bytes < 200)).toEqual([true, true]);
  await lockPhone();
  await unlockPhone();
  await app.relaunch();
  await listenFor(2);
  expect([sound.heard, sound.otherApp]).toEqual([[], 'playing']);
  await app.play();
  expect([app.playing, position(), volume(), playingQueues()[0].loop]).toEqual([['B'], 140, 0.6, 'single']);
});

test('a track whose file is gone is marked and skipped, and adding the file again relinks it', async () => {
  const app = await trainee({ files: songs('ABC', 2) });
  app.file('B').delete();
  await app.play();
  await listenFor(3);
  expect(app.heard).toEqual([...'AC']);
  expect(app.state.library.faults).toEqual({ [app.track('B').id]: 'missing' });
  expect(await app.add([song('B', 2)])).toMatchObject({ relinked: 1 });
  await listenFor(4);
  expect(app.heard).toEqual([...'ACAB']);
});

test.each([
  ['vanishes', (file) => file.delete()],
  ['is damaged', (file) => file.writeSync(wav({ codec: 9 }))],
])('a locked phone plays on past a queued file that %s', async (_, spoil) => {
  const app = await trainee({ files: songs('ABC', 2) });
  await app.play();
  await lockPhone();
  spoil(app.file('B'));
  await listenFor(5.5);
  expect(app.heard).toEqual([...'ACA']);
});

test.each(['before', 'during'])(
  'with every file gone %s playback, it stops without looping',
  async (when) => {
    const app = await trainee({ files: songs('ABC', 2) });
    if (when === 'during') await app.play();
    for (const title of 'ABC') app.file(title).delete();
    if (when === 'before') await app.play();
    await listenFor(5);
    expect([app.playing, app.state.music.isPlaying]).toEqual([[], false]);
    expect(Object.values(app.state.library.faults)).toEqual(['missing', 'missing', 'missing']);
  },
);

test('a call pauses the music, and it resumes afterwards', async () => {
  const app = await trainee({ files: songs('A') });
  await app.play();
  startCall();
  await listenFor(1);
  expect(app.state.music.isPlaying).toBe(false);
  endCall();
  await listenFor(1);
  expect([app.playing, app.state.music.isPlaying]).toEqual([['A'], true]);
});

test('the app holds the audio only while its music plays, and no pause restarts another app', async () => {
  const app = await trainee({ files: songs('A') });
  expect(sound.otherApp).toBe('playing');
  await app.play();
  await listenFor(1);
  expect(sound.otherApp).toBe('stopped');
  await app.do(pausePressed());
  expect([holdsAudio(), sound.otherApp]).toEqual([false, 'stopped']);
  await app.play();
  unplugHeadphones();
  await listenFor(1);
  expect([holdsAudio(), sound.otherApp]).toEqual([false, 'stopped']);
});

test('a tab that another has replaced falls silent', async () => {
  const app = await trainee({ files: songs('A') });
  await app.play();
  await app.do(tabReplaced());
  expect(app.playing).toEqual([]);
});
