import { pausePressed, previewAsked } from '@/store/music/commands';
import { removeTracks } from '@/store/library/files';
import { soundSettingsChanged } from '@/store/music/slice';
import { restSkipped, setUndone, workoutReopened, workoutStarted } from '@/store/workout/rules';
import { playingQueues, sound, unplugHeadphones } from '../fakes/expo-audio';
import { lockPhone, unlockPhone } from '../phone';
import { listenFor, restEndAlerts, song, songs, trainee, volume } from './listening';

const position = () => playingQueues()[0].currentTime;

async function inLastRest({ music = true, settings = {} } = {}) {
  const app = await trainee({ files: [song('A'), song('Max', 60)], settings });
  await app.do(soundSettingsChanged({ maxEffortTracks: [{ trackId: app.track('Max').id, startSec: 30 }] }));
  if (music) await app.play();
  await app.reachLastRest();
  return app;
}

test('by default a workout neither starts, lowers nor stops the music', async () => {
  const app = await trainee({ files: songs('A') });
  await app.do(workoutStarted({ id: 'workout', now: Date.now() }));
  expect(app.playing).toEqual([]);
  await app.play();
  await app.reachLastRest();
  await listenFor(5);
  expect(volume()).toBe(1);
  await app.logSet();
  await listenFor(10);
  expect(volume()).toBe(1);
});

test('with the options on, it starts with the workout, is quieter in rests and fades out at Summary', async () => {
  const app = await trainee({
    files: songs('A'),
    settings: { startWithWorkout: true, quieterRests: true, fadeAtSummary: true },
  });
  await app.reachLastRest();
  await lockPhone();
  await listenFor(5);
  expect(volume()).toBe(0.5);
  await app.untilRestEnd(4);
  expect(volume()).toBe(1);
  await unlockPhone();
  await app.logSet();
  await listenFor(2);
  expect(volume()).toBeCloseTo(0.5, 0.7);
  await listenFor(3);
  expect(app.playing).toEqual([]);
  await app.play();
  expect(volume()).toBe(1);
});

test('Undo on Summary calls the fade off', async () => {
  const app = await inLastRest({ settings: { fadeAtSummary: true } });
  await app.logSet();
  await listenFor(2);
  await app.do(workoutReopened());
  await listenFor(5);
  expect(volume()).toBe(1);
});

test.each(['open', 'locked'])(
  '%s, the max-effort track comes in at its start point, then the queue goes on',
  async (phone) => {
    const app = await inLastRest();
    if (phone === 'locked') await lockPhone();
    await app.untilRestEnd(-0.1);
    expect(app.playing).toEqual(['A']);
    const leftAt = position();
    await listenFor(5.1);
    expect([app.playing, volume(), sound.lockScreen!.metadata.title]).toEqual([['Max'], 1, 'Max']);
    expect(position()).toBeCloseTo(35, 0);
    expect(restEndAlerts()).toEqual([]);

    await app.logSet();
    expect([app.playing, sound.lockScreen!.metadata.title]).toEqual([['A'], 'A']);
    expect(position()).toBeCloseTo(leftAt, 0);
    await listenFor(2);
    expect(volume()).toBe(1);
  },
);

test('if it ends before the set does, the queue goes on, locked or not', async () => {
  const app = await inLastRest();
  await lockPhone();
  await app.untilRestEnd(40);
  expect([app.heard, volume()]).toEqual([['A', 'Max', 'A'], 1]);
});

test('skipping the rest brings it in, and Undo takes it away', async () => {
  const app = await inLastRest();
  await app.do(restSkipped(Date.now()));
  expect(app.playing).toEqual(['Max']);
  await app.do(setUndone(Date.now()));
  expect(app.playing).toEqual(['A']);
});

test('with no music on, it plays alone and then gives the audio back', async () => {
  const app = await inLastRest({ music: false });
  await app.untilRestEnd(3);
  expect([app.playing, sound.otherApp]).toEqual([['Max'], 'stopped']);
  await app.logSet();
  expect([app.playing, sound.otherApp, app.state.music.isPlaying]).toEqual([[], 'playing', false]);
});

test('it does not start on a silent locked phone, nor on coming back', async () => {
  const app = await inLastRest({ music: false });
  await lockPhone();
  await app.untilRestEnd(5);
  await unlockPhone();
  await listenFor(2);
  expect(app.heard).toEqual([]);
});

test('it does not restart paused music', async () => {
  const app = await inLastRest();
  await app.do(pausePressed());
  await app.untilRestEnd(3);
  expect(app.playing).toEqual([]);
});

test('unplugged during it, the queue stays silent afterwards', async () => {
  const app = await inLastRest();
  await app.untilRestEnd(3);
  unplugHeadphones();
  await listenFor(1);
  await app.logSet();
  expect(app.playing).toEqual([]);
});

test('if its file is gone, the queue plays on', async () => {
  const app = await inLastRest();
  app.file('Max').delete();
  await app.untilRestEnd(3);
  expect(app.heard).toEqual(['A']);
});

test('it fades out at Summary too', async () => {
  const app = await inLastRest({ settings: { fadeAtSummary: true } });
  await app.untilRestEnd(3);
  await app.logSet();
  await listenFor(6);
  expect([app.heard, app.playing, app.state.music.soloId]).toEqual([['A', 'Max'], [], null]);
});

test('a preview interrupts the queue, and removing the track ends both the preview and the choice', async () => {
  const app = await inLastRest();
  await app.do(previewAsked(app.state.data.soundSettings.maxEffortTracks[0]));
  expect(app.playing).toEqual(['Max']);
  await app.do(removeTracks([app.track('Max')]));
  expect([app.playing, app.state.data.soundSettings.maxEffortTracks]).toEqual([['A'], []]);
});
