import { pausePressed } from '@/store/music/commands';
import { playerChanged } from '@/store/music/slice';
import { restShifted, restSkipped } from '@/store/workout/rules';
import { endCall, sound, startCall, unplugHeadphones } from '../fakes/expo-audio';
import { centre } from '../fakes/expo-notifications';
import { spoken } from '../fakes/expo-speech';
import { lockPhone, unlockPhone } from '../phone';
import { cuesHeard, listenFor, restEndAlerts, songs, trainee, vibrations, volume } from './listening';

/** A trainee in the first rest. */
async function resting({ music = true, settings = {} } = {}) {
  const app = await trainee({ files: songs('A'), settings });
  if (music) await app.play();
  await app.logSet();
  // The first set has been spoken by then.
  await listenFor(5);
  spoken.splice(0);
  return app;
}

const announcements = () => ({
  cues: cuesHeard().length,
  alerts: restEndAlerts().length,
  vibrations: vibrations.mock.calls.length,
});
const BY_CUE = { cues: 1, alerts: 0, vibrations: 1 };
const BY_NOTIFICATION = { cues: 0, alerts: 1, vibrations: 0 };

test("the count is timed so that its chime falls on the rest's end", async () => {
  const app = await resting({ music: false });
  await app.untilRestEnd();
  expect([...sound.players].find(({ playing }) => playing)!.currentTime).toBeCloseTo(3.5, 1);
  await listenFor(5);
  expect(announcements()).toEqual(BY_CUE);
  expect(spoken).toEqual([]);
});

test('on a device that is slow to start a sound, the next count makes up for it', async () => {
  sound.startLagMs = 200;
  const app = await resting({ music: false });
  const chimeSec: number[] = [];
  for (let rest = 0; rest < 2; rest++) {
    await app.untilRestEnd();
    chimeSec.push([...sound.players].find(({ playing }) => playing)!.currentTime);
    await listenFor(5);
    await app.logSet();
  }
  expect(chimeSec).toEqual([expect.closeTo(3.3), expect.closeTo(3.5)]);
});

test.each(['open', 'locked'])(
  '%s, music dips smoothly under the cue and the voice, and comes back',
  async (phone) => {
    const app = await resting({ settings: { voice: true } });
    if (phone === 'locked') await lockPhone();
    const levels: number[] = [];
    await app.untilRestEnd(6, () => levels.push(volume()));
    expect([Math.min(...levels), levels.at(-1)]).toEqual([0.25, 1]);
    expect(Math.max(...levels.slice(1).map((level, at) => Math.abs(level - levels[at])))).toBeLessThan(0.45);
    expect(announcements()).toEqual(BY_CUE);
    expect(spoken).toEqual([`Set 2, ${app.state.data.liveWorkout!.day.sets[1]} reps`]);
  },
);

test('a volume chosen during a cue is the one that the music returns to', async () => {
  const app = await resting();
  await app.do(playerChanged({ volume: 0.8 }));
  await app.untilRestEnd(-1);
  expect(volume()).toBeCloseTo(0.2);
  await app.do(playerChanged({ volume: 0.5 }));
  expect(volume()).toBeCloseTo(0.125);
  await listenFor(5);
  expect(volume()).toBe(0.5);
});

test("another app's music keeps playing, dips for the cue and the voice, and returns", async () => {
  const app = await resting({ music: false, settings: { voice: true } });
  const states: string[] = [];
  await app.untilRestEnd(8, () => void (states.at(-1) !== sound.otherApp && states.push(sound.otherApp)));
  expect(states).toEqual(['playing', 'dipped', 'playing']);
  expect(spoken).toHaveLength(1);
});

test('locked without music, the notification alone alerts, and coming back adds nothing', async () => {
  const app = await resting({ music: false });
  await lockPhone();
  await app.untilRestEnd(20);
  await unlockPhone();
  await listenFor(5);
  expect(announcements()).toEqual(BY_NOTIFICATION);
});

test('a rest that ended while the app was closed is not announced at launch', async () => {
  const app = await resting({ music: false });
  await lockPhone();
  await app.untilRestEnd(2);
  await unlockPhone();
  await app.relaunch();
  await listenFor(5);
  expect(announcements()).toEqual(BY_NOTIFICATION);
});

test('locking during the count hands the rest back to the notification', async () => {
  const app = await resting({ music: false });
  await app.untilRestEnd(-2);
  await lockPhone();
  expect(sound.otherApp).toBe('playing');
  await listenFor(5);
  expect([restEndAlerts().length, vibrations.mock.calls.length]).toEqual([1, 0]);
});

test('locked, a cue that fails to start leaves the notification in place, and the music plays on', async () => {
  const app = await resting();
  sound.refusesClips = true;
  await lockPhone();
  await app.untilRestEnd(5);
  expect(announcements()).toEqual(BY_NOTIFICATION);
  expect(volume()).toBe(1);
});

test('locked with music and no notification permission, the cue still announces', async () => {
  centre.permission = 'denied';
  const app = await resting();
  await lockPhone();
  await app.untilRestEnd(5);
  expect(announcements()).toEqual(BY_CUE);
});

test('locked with the voice alone, it speaks in place of the notification', async () => {
  const app = await resting({ settings: { sound: false, voice: true } });
  await lockPhone();
  await app.untilRestEnd(5);
  expect([spoken.length, announcements(), volume()]).toEqual([1, { ...BY_CUE, cues: 0 }, 1]);
});

test('locking just after the voice alone has begun does not bring the notification as well', async () => {
  const app = await resting({ music: false, settings: { sound: false, voice: true } });
  await app.untilRestEnd(-1.5);
  await lockPhone();
  await listenFor(5);
  expect([spoken.length, restEndAlerts(), sound.otherApp]).toEqual([1, [], 'playing']);
});

test('with sound off and vibration on it only vibrates, open or locked, and never dips', async () => {
  const app = await resting({ settings: { sound: false } });
  const levels = new Set();
  await app.untilRestEnd(3, () => levels.add(volume()));
  expect(announcements()).toEqual({ ...BY_CUE, cues: 0 });
  await app.logSet();
  await lockPhone();
  await app.untilRestEnd(3, () => levels.add(volume()));
  expect(restEndAlerts()).toMatchObject([{ sounds: false, vibrates: true }]);
  expect([cuesHeard(), [...levels]]).toEqual([[], [1]]);
});

test('with vibration off the cue only sounds', async () => {
  const app = await resting({ settings: { vibration: false } });
  await app.untilRestEnd(3);
  expect(announcements()).toEqual({ ...BY_CUE, vibrations: 0 });
});

test('paused music stays paused through a cue and a notification', async () => {
  const app = await resting();
  await app.do(pausePressed());
  await app.untilRestEnd(3);
  expect(sound.mode.interruptionMode).toBe('doNotMixPersistent');
  await app.logSet();
  await lockPhone();
  await app.untilRestEnd(3);
  expect([app.heard, app.playing, restEndAlerts().length]).toEqual([['A'], [], 1]);
});

test('unplugging pauses the music, the rest runs on, and the next cue does not restart it', async () => {
  const app = await resting();
  await listenFor(5);
  unplugHeadphones();
  await app.untilRestEnd(5);
  expect([app.playing, app.state.music.isPlaying, announcements()]).toEqual([[], false, BY_CUE]);
});

test('music unplugged under a cue on a locked phone is not left dipped', async () => {
  const app = await resting();
  await lockPhone();
  await app.untilRestEnd(-0.5);
  unplugHeadphones();
  await listenFor(30);
  await unlockPhone();
  await app.play();
  await listenFor(2);
  expect([volume(), vibrations.mock.calls.length]).toEqual([1, 0]);
});

test('skipping during the count silences it, and adding time counts again later', async () => {
  const app = await resting();
  await app.untilRestEnd(-2);
  await app.do(restShifted({ seconds: 15, now: Date.now() }));
  await listenFor(2);
  expect(volume()).toBe(1);
  await app.untilRestEnd(-2);
  await app.do(restSkipped(Date.now()));
  await listenFor(5);
  expect([volume(), announcements()]).toEqual([1, { cues: 2, alerts: 0, vibrations: 0 }]);
});

test('a rest shortened to nothing chimes at once', async () => {
  const app = await resting();
  await app.untilRestEnd(-10);
  await app.do(restShifted({ seconds: -15, now: Date.now() }));
  await listenFor(0.2);
  expect(cuesHeard()).toEqual(['rest_end']);
});

test('a count that a call cut off does not go on after the call', async () => {
  const app = await resting();
  await app.untilRestEnd(-2);
  startCall();
  await listenFor(30);
  endCall();
  await listenFor(0.1);
  const count = [...sound.players].find(({ uris }) => uris[0] === 'count_in')!;
  expect([count.playing, app.playing]).toEqual([false, ['A']]);
});

test('a count that failed to load is loaded again for the next rest', async () => {
  const app = await trainee();
  sound.failsClipLoads = true;
  await app.logSet();
  await app.untilRestEnd(3);
  expect([cuesHeard(), app.state.music.problem]).toEqual([[], expect.stringMatching(/^A cue could not/)]);
  sound.failsClipLoads = false;
  await app.logSet();
  await app.untilRestEnd(3);
  expect(cuesHeard()).toEqual(['count_in']);
});
