import { maxEffortChosen, mixChosen, mixSaved, tracksStored } from '@/store/library/rules';
import { pausePressed, skipPressed } from '@/store/music/commands';
import { loweringStarted, loweringStopped, playerChanged, soundSettingsChanged } from '@/store/music/slice';
import { restSkipped, workoutDiscarded, workoutStarted } from '@/store/workout/rules';
import { playingQueues, sound } from '../fakes/expo-audio';
import { speech, spoken } from '../fakes/expo-speech';
import { lockPhone } from '../phone';
import { wav } from '../tunes';
import { listenFor, songs, trainee, volume } from './listening';

const change = (app, title, fields) => app.do(tracksStored([{ ...app.track(title), ...fields }]));

describe('the queue', () => {
  test('each track plays at its levelled volume, locked too, and cues take the typical cut', async () => {
    const app = await trainee({ files: songs('ABC', 50), settings: { voice: true } });
    for (const [title, gainDb] of [
      ['A', -2],
      ['B', -8],
      ['C', -14],
    ])
      await change(app, title, { gainDb });
    await app.do(playerChanged({ volume: 0.8 }));
    await app.play();
    expect(volume()).toBe(0.8);
    await app.logSet();
    await lockPhone();
    await listenFor(51);
    expect(volume()).toBeCloseTo(0.4, 2);
    await app.untilRestEnd(-1);
    const count = [...sound.players].find(({ uris }) => uris[0] === 'count_in')!;
    await listenFor(3);
    expect([count.volume, speech.log.at(-1)!.volume]).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
    await listenFor(5);
    await app.do(soundSettingsChanged({ evenLoudness: false }));
    expect(volume()).toBe(0.8);
  });

  test('choosing a mix goes to its top, and then only its tracks play, in its order', async () => {
    const app = await trainee({ files: songs('ABCD', 4) });
    await app.do(
      mixSaved({ id: 'mix', name: 'Mix', trackIds: [...'DB'].map((title) => app.track(title).id) }),
    );
    await app.play();
    await app.do(mixChosen('mix'));
    await listenFor(13);
    expect(app.heard.join('')).toBe('ADBDB');
  });

  test.each(['by itself', 'by Next'])(
    'going on %s, each lap of a shuffle has all tracks in a new order',
    async (how) => {
      const app = await trainee({ files: songs('ABCDEF', 3) });
      await app.do(playerChanged({ shuffle: { seed: 7, firstId: null } }));
      await app.play();
      if (how === 'by Next') for (let press = 0; press < 48; press++) await app.do(skipPressed(1));
      else await lockPhone().then(() => listenFor(150));
      const laps = app.heard.join('').match(/.{6}/g)!;
      expect(laps.map((lap) => [...lap].sort().join(''))).toEqual(Array(8).fill('ABCDEF'));
      expect(laps.filter((lap, index) => lap === laps[index - 1])).toEqual([]);
    },
  );

  test.each(['all', 'one'] as const)(
    'under repeat %s, a file that ends at once is marked, not reloaded',
    async (repeat) => {
      const app = await trainee({ files: songs('A', 60) });
      app.file('A').writeSync(wav({ seconds: 1 }).subarray(0, 52));
      await app.do(playerChanged({ repeat }));
      await app.play();
      await listenFor(10);
      expect(app.state.library.faults).toEqual({ [app.track('A').id]: 'unplayable' });
      expect([app.playing, app.heard.length < 6]).toEqual([[], true]);
    },
  );

  test.each([180, 2])(
    'a listed length of %s s that playback proves wrong is corrected',
    async (durationSec) => {
      const app = await trainee({ files: songs('AB', 10) });
      await change(app, 'A', { durationSec });
      await app.play();
      await listenFor(9);
      expect(app.track('A').durationSec).toBeCloseTo(10, 0);
    },
  );

  test('Next on a headset is not taken for the end of a track', async () => {
    const app = await trainee({ files: songs('AB', 60) });
    await app.play();
    for (const seconds of [10, 0, 20, 5]) {
      await listenFor(seconds + 0.1);
      (playingQueues()[0] as any).next();
    }
    await listenFor(1);
    expect([app.track('A').durationSec, app.state.library.faults]).toEqual([expect.closeTo(60, 0), {}]);
  });

  test('a track that is skipped from a headset as it opens, lap after lap, keeps its length', async () => {
    const app = await trainee({ files: songs('AB', 60) });
    await app.do(maxEffortChosen({ trackId: app.track('A').id, startSec: 40 }));
    await app.play();
    for (let press = 0; press < 3; press++) {
      await listenFor(2);
      (playingQueues()[0] as any).next();
    }
    await listenFor(1);
    expect(app.track('A').durationSec).toBe(60);
    expect(app.state.data.soundSettings.maxEffortTracks).toMatchObject([{ startSec: 40 }]);
  });

  test("dragging the lock screen's scrubber to the end leaves a track's length alone", async () => {
    const app = await trainee({ files: songs('AB', 60) });
    await app.play();
    await listenFor(20);
    await playingQueues()[0].seekTo(playingQueues()[0].duration);
    await listenFor(1);
    expect([app.playing, app.track('A').durationSec]).toEqual([['B'], 60]);
  });
});

describe('max-effort tracks', () => {
  async function withTracks(titles: string) {
    const app = await trainee({ files: songs(`A${titles}`) });
    for (const title of titles) await app.do(maxEffortChosen({ trackId: app.track(title).id, startSec: 0 }));
    return app;
  }

  test('several take turns, one a workout', async () => {
    const app = await withTracks('XY');
    for (const id of ['first', 'second', 'third']) {
      await app.do(workoutStarted({ id, now: Date.now() }));
      await app.reachLastRest();
      await app.do(restSkipped(Date.now()));
      await app.do(workoutDiscarded());
    }
    expect(app.heard.join('')).toBe('XYX');
  });

  test('music paused in the last rest stays silent after a relaunch', async () => {
    const app = await withTracks('X');
    await app.play();
    await app.reachLastRest();
    await app.do(pausePressed());
    await app.relaunch();
    await app.untilRestEnd(5);
    expect(app.heard).toEqual([]);
  });
});

describe('in every workout', () => {
  test('with Voice on, the first set and the result are spoken', async () => {
    const app = await trainee({ settings: { voice: true } });
    await app.do(workoutStarted({ id: 'workout', now: Date.now() }));
    const [target] = app.state.data.liveWorkout!.day.sets;
    await listenFor(5);
    await app.reachLastRest();
    await app.logSet();
    await listenFor(5);
    expect(spoken).toEqual([`Warm up first. Set 1, ${target} reps`, 'Day passed. 100 reps in all.']);
    expect(sound.otherApp).toBe('playing');
  });

  test('the lock screen carries the rest’s end and the next set, until the workout is over', async () => {
    const app = await trainee({ files: songs('AB', 20) });
    await app.play();
    await app.logSet();
    await lockPhone();
    await listenFor(21);
    const { rest, day } = app.state.data.liveWorkout!;
    const [end, next] = [
      new Date(rest!.endsAt).toTimeString().slice(0, 8),
      `Set 2 of 5: ${day.sets[1]} reps`,
    ];
    expect(sound.lockScreen!.metadata).toMatchObject({ title: 'B', artist: `Rest until ${end} · ${next}` });
    await app.untilRestEnd(1);
    expect(sound.lockScreen!.metadata.artist).toBe(next);
    await app.do(workoutDiscarded());
    expect(sound.lockScreen!.metadata.artist).toBeUndefined();
  });

  test.each([
    ['clip', () => (sound.refusesClips = true)],
    ['voice', () => (speech.isBroken = true)],
    ['speech engine', () => (speech.dropsPhrases = true)],
  ])('a %s that fails is reported, and the music comes back', async (_, spoil) => {
    const app = await trainee({ files: songs('A'), settings: { voice: true } });
    await app.play();
    await app.logSet();
    await listenFor(5);
    spoil();
    await app.untilRestEnd(6);
    expect([app.state.music.problem, volume()]).toEqual([expect.stringMatching(/^A cue could not/), 1]);
  });

  test.each([
    ['ends', 30, false],
    ['is closed part-way', 7.5, true],
  ])('music is down for the lowering count, and comes back when it %s', async (_, seconds, isClosed) => {
    const app = await trainee({ files: songs('A') });
    await app.play();
    await app.do(loweringStarted({ startedAt: Date.now(), reps: 2, lowerSec: 3 }));
    await listenFor(7.2);
    expect(volume()).toBe(0.25);
    await listenFor(seconds - 7.2);
    if (isClosed) await app.do(loweringStopped());
    await listenFor(3);
    expect([app.playing, volume()]).toEqual([['A'], 1]);
  });

  test('the lowering count speaks on the second, and stops when it is closed', async () => {
    const app = await trainee();
    const startedAt = Date.now();
    await app.do(loweringStarted({ startedAt, reps: 2, lowerSec: 3 }));
    await listenFor(7.5);
    await app.do(loweringStopped());
    await listenFor(5);
    const said = speech.log.map(({ text, at }) => `${(at - startedAt) / 1000} ${text}`);
    expect([said, sound.otherApp]).toEqual([['0 Step up', '5 Ready', '6 3', '7 2'], 'playing']);
  });
});
