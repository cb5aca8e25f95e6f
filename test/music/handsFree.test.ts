import { MAX_WEEKLY_ALERTS } from '@/lib/reminders/schedule';
import {
  handsFreeLeft,
  handsFreePaused,
  handsFreeResumed,
  handsFreeSaved,
  repsEntered,
  stageEnded,
  waitShifted,
} from '@/store/handsFree/rules';
import { maxEffortChosen } from '@/store/library/rules';
import { pausePressed } from '@/store/music/commands';
import { workoutDiscarded, workoutEndedEarly } from '@/store/workout/rules';
import { endCall, sound, startCall, unplugHeadphones } from '../fakes/expo-audio';
import { centre } from '../fakes/expo-notifications';
import { speech, spoken } from '../fakes/expo-speech';
import { lockPhone, unlockPhone } from '../phone';
import { handsFree, setAlertsRung } from './handsFreeTrainee';
import { cuesHeard, listenFor, song, vibrations, volume } from './listening';

const END = 6;

const SCRIPT = [
  [0, 'Week 1, day 1. Warm up with arm circles.'],
  [30, 'Now a relaxed hang.'],
  [55, 'Now a few shrugs on the bar.'],
  [75, '15 seconds. Set 1, 5 pull-ups.'],
  [90.9, 'Go. 5 reps.'],
  [113, 'Rest, 30 seconds.'],
  [128, '15 seconds. Set 2, 4 pull-ups.'],
  [143.9, 'Go. 4 reps.'],
  [163, 'Rest, 30 seconds.'],
  [178, '15 seconds. Last set, max effort. Beat 8.'],
  [193.9, 'Go. Beat 8.'],
  [253.2, 'The workout is over. Confirm your reps to save it.'],
] as const;

const TONES_TO_FIRST_REST = [...Array(4).fill('tick'), 'count_in', 'set_over'];

const clipsHeard = () => sound.heard.filter((clip) => clip !== 'hush');
const pauseNow = () => handsFreePaused({ cause: 'trainee', now: Date.now() });

test.each([
  ['open, with another app’s music', { isLocked: false, music: false }],
  ['open, with its own music', { isLocked: false, music: true }],
  ['locked, with its own music', { isLocked: true, music: true }],
])('%s, the whole workout is spoken on time, and no notification rings', async (_, { isLocked, music }) => {
  const { app, until, secondOf } = await handsFree({ music });
  if (isLocked) await lockPhone();
  const dipped = () => (music ? volume() === 0.25 : sound.otherApp === 'dipped');
  let dips = 0;
  let wasDipped = false;
  await until(END, 8, () => {
    if (dipped() && !wasDipped) dips += 1;
    wasDipped = dipped();
  });

  expect(spoken).toEqual(SCRIPT.map(([, words]) => words));
  speech.log.forEach(({ at, wasQueued }, index) => {
    expect(Math.abs(secondOf(at) - SCRIPT[index][0])).toBeLessThan(0.3);
    expect(wasQueued).toBe(false);
  });
  expect([dips, music ? volume() : sound.otherApp]).toEqual([SCRIPT.length, music ? 1 : 'playing']);
  expect([cuesHeard().length, vibrations.mock.calls.length]).toEqual([3, 6]);
  expect([setAlertsRung(), centre.pending.size, app.state.music.problem]).toEqual([[], 0, null]);
  expect(app.state.data.sessions).toEqual([]);
});

test('locked without music, a notification names each set, and nothing is spoken late afterwards', async () => {
  const { until, secondOf } = await handsFree();
  await listenFor(5);
  await lockPhone();
  await until(END, 0.5);
  await unlockPhone();
  await listenFor(10);
  expect(setAlertsRung().map(({ at, content }) => [secondOf(at), content.body])).toEqual([
    [90, 'Set 1 of 3: 5 reps'],
    [143, 'Set 2 of 3: 4 reps'],
    [193, 'Set 3 of 3: max effort, beat 8 reps'],
    [255, 'Confirm your reps to save it.'],
  ]);
  expect([spoken.length, cuesHeard(), sound.otherApp]).toEqual([1, [], 'playing']);
});

test('the longest day’s notifications fit beside the most reminders, within iOS’s 64', async () => {
  await handsFree({ day: { sets: Array(10).fill(3) } });
  expect(centre.pending.size).toBe(11);
  expect(centre.pending.size + MAX_WEEKLY_ALERTS).toBeLessThanOrEqual(64);
});

test('negatives are counted aloud, with the music down all through each lowering', async () => {
  const day = { sets: [2, 3], movements: ['negative', 'pullup'], lowerSec: 3 };
  const { until } = await handsFree({ music: true, day });
  await lockPhone();
  await until(1, 11);
  const levels = new Set();
  await listenFor(2.5, () => levels.add(volume()));
  await until(2, 1);
  const negative = ['Step up', 'Ready', '3', '2', '1'];
  expect(spoken.slice(4)).toEqual(['Go. 2 negatives.', ...negative, ...negative, 'Rest, 30 seconds.']);
  expect([...levels]).toEqual([0.25]);
});

test('with no voice on the device, tones mark every moment', async () => {
  speech.voices = [{ identifier: 'en-us-x-sfg-network', language: 'en-US' }];
  const { app, until } = await handsFree();
  await until(2, 2);
  expect([spoken, app.state.music.hasVoice, app.state.music.problem]).toEqual([[], false, null]);
  expect(clipsHeard()).toEqual(TONES_TO_FIRST_REST);
});

test('a tone that is slow to load is still heard, and is no failure', async () => {
  speech.voices = [];
  const { app, until } = await handsFree({ before: async () => void (sound.clipLoadMs = 500) });
  await until(2, 2);
  expect([clipsHeard(), app.state.music.problem]).toEqual([TONES_TO_FIRST_REST, null]);
});

test('a voice that fails is reported, and tones take its place', async () => {
  speech.isBroken = true;
  const { app, until } = await handsFree();
  await until(2, 2);
  expect(clipsHeard()).toEqual(TONES_TO_FIRST_REST);
  expect(app.state.music.problem).toMatch(/The voice did not speak/);
});

test('Pause holds the timeline, the alerts and the music, and Resume goes on from there', async () => {
  const { app, until, stage } = await handsFree({ music: true });
  await until(1, -2);
  await app.do(pauseNow());
  const said = spoken.length;
  await listenFor(300);
  expect([stage()!.kind, app.playing, centre.pending.size, spoken.length]).toEqual(['warmUp', [], 0, said]);
  await app.do(handsFreeResumed(Date.now()));
  await listenFor(8);
  expect([spoken.at(-1), app.playing, volume(), centre.pending.size]).toEqual(['Go. 5 reps.', ['A'], 1, 3]);
});

test('Pause just after Resume cuts off the time that was being announced', async () => {
  const { app, until } = await handsFree();
  await until(2, 5);
  await app.do(pauseNow());
  await listenFor(5);
  await app.do(handsFreeResumed(Date.now()));
  await listenFor(0.5);
  expect([spoken.at(-1), speech.queue.length]).toEqual(['Resuming. Set 2 in 25 seconds.', 1]);
  await app.do(pauseNow());
  expect([speech.queue, sound.otherApp]).toEqual([[], 'playing']);
});

test('a call holds a locked workout, which goes on when the music does', async () => {
  const { until, stage } = await handsFree({ music: true });
  await lockPhone();
  await until(2, 5);
  startCall();
  await listenFor(120);
  expect([stage()!.number, centre.pending.size]).toEqual([2, 0]);
  endCall();
  await listenFor(12);
  expect(spoken.slice(-2)).toEqual(['Resuming. Set 2 in 25 seconds.', '15 seconds. Set 2, 4 pull-ups.']);
});

test('pulled headphones hold it, and Resume does not start the music on the speaker', async () => {
  const { app, workout } = await handsFree({ music: true });
  await listenFor(10);
  unplugHeadphones();
  await listenFor(1);
  expect(workout().handsFree.pause).toMatchObject({
    cause: 'interruption',
    atMs: expect.closeTo(10_000, -3),
  });
  await app.do(handsFreeResumed(Date.now()));
  expect([workout().handsFree.pause, app.playing]).toEqual([null, []]);
});

test('pausing only the music, or a track’s end, leaves the workout running', async () => {
  const { app, workout } = await handsFree({ music: true, files: [song('A', 4), song('B', 4)] });
  await listenFor(10);
  await app.do(pausePressed());
  await listenFor(1);
  expect([workout().handsFree.pause, workout().handsFree.pauses]).toEqual([null, []]);
});

test('a relaunch just after a phrase does not repeat it, and the next comes on time', async () => {
  const { app, until, secondOf } = await handsFree();
  await until(2, 0.3);
  await app.relaunch();
  await until(3, -14);
  expect(speech.log.slice(-2).map(({ at, text }) => [secondOf(at), text])).toEqual(SCRIPT.slice(5, 7));
});

test('a set logged by hand starts its rest, and a changed rest moves the warning and the alerts', async () => {
  const { app, until, secondOf } = await handsFree();
  await until(1, 10);
  await app.do(stageEnded({ stageNumber: 1, now: Date.now() }));
  await listenFor(3);
  await app.do(waitShifted({ stageNumber: 2, seconds: 15, now: Date.now() }));
  expect(secondOf(centre.pending.get('set-1').dueAt)).toBe(145);
  await until(3, 2);
  expect(speech.log.slice(-3).map(({ at }) => secondOf(at))).toEqual([100, 130, 145.9]);
});

test('the last set gets its track, locked too, and the queue returns when its window closes', async () => {
  const before = (app) => app.do(maxEffortChosen({ trackId: app.track('Max').id, startSec: 30 }));
  const { app, until } = await handsFree({ music: true, files: [song('A'), song('Max')], before });
  await lockPhone();
  await until(5, -1);
  expect(sound.lockScreen!.metadata).toMatchObject({
    title: 'A',
    artist: expect.stringMatching(/^Rest until/),
  });
  await listenFor(3);
  expect(app.playing).toEqual(['Max']);
  await until(END, 5);
  expect([app.playing, volume(), sound.lockScreen!.metadata.artist]).toEqual([['A'], 1, undefined]);
});

test('only Save workout files it, once the last set has a count, and the result is spoken', async () => {
  const { app, until } = await handsFree();
  await until(END, 3600);
  for (const action of [workoutEndedEarly, handsFreeSaved]) await app.do(action(Date.now()));
  expect(app.state.data.sessions).toEqual([]);
  await app.do(repsEntered({ index: 2, reps: 9 }));
  await app.do(handsFreeSaved(Date.now()));
  await listenFor(1);
  expect(app.state.data).toMatchObject({ liveWorkout: null, sessions: [{ totalReps: 18, passed: true }] });
  expect(spoken.at(-1)).toBe('Day passed. 18 reps in all.');
});

test('leaving hands over to an ordinary rest with one alert, and discarding leaves none', async () => {
  const { app, until, workout, secondOf } = await handsFree();
  await until(2, 10);
  await app.do(handsFreeLeft(Date.now()));
  expect([workout().sets.length, secondOf(workout().rest.endsAt)]).toEqual([1, 143]);
  expect([...centre.pending.keys()]).toEqual(['rest-end']);
  await app.do(workoutDiscarded());
  expect([centre.pending.size, centre.tray.size]).toEqual([0, 0]);
});

test('a clock that is set back moves the workout with it', async () => {
  const { app, until } = await handsFree();
  await until(2, 5);
  jest.setSystemTime(Date.now() - 3_600_000);
  await listenFor(12);
  expect([spoken.at(-1), app.state.data.sessions]).toEqual(['15 seconds. Set 2, 4 pull-ups.', []]);
});
