import fc from 'fast-check';
import { AppState } from 'react-native';
import {
  handsFreePaused,
  handsFreeResumed,
  handsFreeSaved,
  repsEntered,
  stageEnded,
  waitShifted,
} from '@/store/handsFree/rules';
import { pausePressed } from '@/store/music/commands';
import { workoutEndedEarly } from '@/store/workout/rules';
import { stagesOf } from '@/training/handsFree/timeline';
import { endCall, killAudio, sound, startCall, unplugHeadphones } from '../fakes/expo-audio';
import { centre } from '../fakes/expo-notifications';
import { speech } from '../fakes/expo-speech';
import { lockPhone, unlockPhone } from '../phone';
import { handsFree, setAlertsRung } from './handsFreeTrainee';
import { listenFor, volume } from './listening';

const step = fc.record({
  event: fc.constantFrom(
    ...['lock', 'lock', 'unlock', 'kill', 'pause', 'resume', 'resume', 'call', 'unplug'],
    ...['play', 'play', 'stopMusic', 'more', 'less', 'endStage', 'saveAsItIs'],
  ),
  /** Faults gather around a stage's end, so half of the waits aim within a few seconds of one. */
  nearEndTenths: fc.option(fc.integer({ min: -40, max: 15 }), { freq: 2 }),
  waitTenths: fc.nat(120),
});

async function train(music: boolean, steps) {
  const { app, workout, stage, until } = await handsFree({ music });
  const announced: string[] = [];
  let [heard, rung] = [0, 0];

  /** Names each moment by its place on the timeline, whether a phrase or a notification announced it. */
  function note() {
    const { number = 6, set, endMs } = stage() ?? {};
    const end = `end ${stagesOf(workout()).at(-1)!.endMs} ${workout().handsFree.pauses.length}`;
    for (const { text, wasQueued } of speech.log.slice(heard)) {
      expect(wasQueued).toBe(false);
      if (text.startsWith('Go.')) announced.push(`set-${set!.index}`);
      else if (text.startsWith('The workout is over')) announced.push(end);
      else if (!text.startsWith('Resuming'))
        announced.push(`${text} ${number} ${text.startsWith('15') && endMs}`);
    }
    for (const { identifier } of setAlertsRung().slice(rung))
      announced.push(identifier === 'set-3' ? end : identifier);
    [heard, rung] = [speech.log.length, setAlertsRung().length];
  }

  async function tap(action: (now: number, stageNumber: number) => unknown) {
    if (AppState.currentState !== 'active') await unlockPhone();
    await app.do(action(Date.now(), stage()?.number ?? -1));
  }

  const events = {
    lock: lockPhone,
    unlock: unlockPhone,
    async kill() {
      await lockPhone();
      killAudio();
      speech.queue = [];
      await listenFor(1, note);
      await app.relaunch();
      await unlockPhone();
    },
    async call() {
      startCall();
      await listenFor(4, note);
      endCall();
    },
    unplug: unplugHeadphones,
    play: () => unlockPhone().then(app.play),
    stopMusic: () => tap(() => pausePressed()),
    pause: () => tap((now) => handsFreePaused({ cause: 'trainee', now })),
    resume: () => tap(handsFreeResumed),
    more: () => tap((now, stageNumber) => waitShifted({ stageNumber, seconds: 15, now })),
    less: () => tap((now, stageNumber) => waitShifted({ stageNumber, seconds: -15, now })),
    endStage: () => tap((now, stageNumber) => stageEnded({ stageNumber, now })),
    saveAsItIs: () => tap(workoutEndedEarly),
  };

  await listenFor(1, note);
  await app.do(waitShifted({ stageNumber: 0, seconds: -70, now: Date.now() }));
  for (const { event, nearEndTenths, waitTenths } of steps) {
    const isRunning = stage() && !workout().handsFree.pause;
    if (nearEndTenths !== null && isRunning) await until(stage()!.number + 1, nearEndTenths / 10, note);
    else await listenFor(waitTenths / 10, note);
    await events[event]();
    await listenFor(0.1, note);
    if (workout().handsFree.pause) expect(centre.pending.size).toBe(0);
    expect([app.state.data.sessions, workout().sets]).toEqual([[], []]);
  }

  await events.resume();
  await until(6, 0, note);
  await listenFor(10, note);
  expect(announced.filter((moment, index) => announced.indexOf(moment) !== index)).toEqual([]);
  expect([volume() ?? 1, sound.otherApp === 'dipped', app.state.music.problem]).toEqual([1, false, null]);
  expect([app.state.data.sessions, centre.pending.size]).toEqual([[], 0]);

  await app.do(repsEntered({ index: 2, reps: 7 }));
  await app.do(handsFreeSaved(Date.now()));
  expect(app.state.data.sessions).toMatchObject([{ totalReps: 16 }]);
  expect([centre.pending.size, centre.tray.size]).toEqual([0, 0]);
}

test('through locks, kills, pauses, calls and edits, nothing is doubled, left behind, left dipped or filed', () =>
  fc.assert(
    fc
      .asyncProperty(fc.boolean(), fc.array(step, { minLength: 6, maxLength: 20, size: 'max' }), train)
      .beforeEach(async () => {
        await unlockPhone();
        killAudio();
        Object.assign(speech, { log: [], queue: [] });
        Object.assign(centre, { pending: new Map(), tray: new Map(), delivered: [] });
      }),
    { numRuns: Number(process.env.RUNS ?? 15), endOnFailure: true },
  ));
