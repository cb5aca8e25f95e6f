import fc from 'fast-check';
import { emptyData } from '@/db/layout';
import { sum } from '@/lib/numbers';
import { replaceData, saveData } from '@/store/app/storage';
import { sessionRemoved } from '@/store/history/rules';
import { selectActivePlan } from '@/store/selectors';
import { logSet, skipRest, undoSet } from '@/training/liveWorkout';
import {
  countedReps,
  finishOnWrist,
  nextAssignment,
  startOnWrist,
  stepWorkout,
} from '@/training/watch/wrist';
import { WristStore } from '../../watch/wear/src/wristStore';
import { dataLayer } from '../fakes/@modules+wear-link';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { longHistory, newTrainee, oneShort } from '../logbooks';
import { MemoryStorage } from '../memoryStorage';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '../phone';
import wristOfVersion1 from './wrist-v1.json';
import { trainedOnWrist } from './wristSteps';

// The phone's real store and the Wear OS app's real store, joined by the Android transport under both presets.
jest.mock('@/services/watch', () => require('../../src/services/watch/transport.ts'));

const watchStorage = new MemoryStorage();
const timer = { run: jest.fn(async (_restMs) => undefined), stop: jest.fn(async () => undefined) };
let phone;
let watch: WristStore;

const wrist = () => watch.getView().wrist!;
const storedIds = () => phone.getState().data.sessions.map(({ id }) => id);

async function startWatch() {
  watch = new WristStore({ storage: watchStorage, link: dataLayer.linkOf('watch'), timer });
  await watch.refresh();
  await settle();
}

async function startBoth(data = newTrainee()) {
  dataLayer.reset('app');
  watchStorage.reset();
  phone = await startApp(data);
  await startWatch();
}

async function train(id, reps?) {
  jest.setSystemTime(Date.now() + 3_600_000);
  watch.change((state, at) => trainedOnWrist(state, id, { at, reps }));
  await settle();
}

test('with no watch, nothing is sent or written', async () => {
  phone = await startApp(newTrainee());
  expect(phone.getState().watch).toEqual({ pairing: 'unpaired', problem: null });
  expect(dataLayer.puts.phone).toBe(0);
  expect(phoneStorage.log.filter(({ key }) => key.includes('watchLink'))).toEqual([]);
});

test('a workout stays on the watch until the phone has stored it', async () => {
  await startBoth(longHistory(40));
  phoneStorage.writesLeft = 0;
  await train('w-1');
  expect(wrist().queue).toHaveLength(1);

  phoneStorage.writesLeft = Infinity;
  await phone.dispatch(saveData());
  await settle();
  expect(wrist().queue).toEqual([]);
  phone = await startApp();
  expect(storedIds()).toHaveLength(41);
});

test('the watch gets the targets that the coach adjusted', async () => {
  await startBoth();
  const fitted = wrist().briefing!.days[1].assignment.day;
  await train('w-1', (targets) => targets.with(-1, 14));
  const adjusted = nextAssignment(wrist())!.day;
  expect(adjusted).toEqual(selectActivePlan(phone.getState())!.day);
  expect(sum(adjusted.sets)).toBeGreaterThan(sum(fitted.sets));
});

test('a queue longer than one report arrives whole', async () => {
  await startBoth();
  dataLayer.inReach = false;
  for (let count = 0; count < 45; count++) await train(`w-${count}`, oneShort);
  dataLayer.comeIntoReach();
  await settle();
  expect([storedIds().length, wrist().queue.length]).toEqual([45, 0]);
});

test('a reset is not undone by the report that the phone still holds, and later workouts wait for a profile', async () => {
  await startBoth();
  dataLayer.inReach = false;
  await train('w-1');
  dataLayer.deliver(dataLayer.underWay.pop()!);
  await settle();
  expect(storedIds()).toEqual(['w-1']);
  await train('w-2');

  await passSeconds(1);
  await phone.dispatch(replaceData(emptyData, 'reset'));
  phone = await startApp();
  dataLayer.comeIntoReach();
  await settle();
  expect([storedIds(), wrist().queue.map(({ id }) => id), nextAssignment(wrist())]).toEqual([
    [],
    ['w-2'],
    null,
  ]);

  await passSeconds(1);
  await phone.dispatch(replaceData(newTrainee(), 'restore'));
  await settle();
  expect([storedIds(), wrist().queue, nextAssignment(wrist())!.day.day]).toEqual([['w-2'], [], 1]);
});

test('an oversized or garbled report is shown as a problem, and is not answered', async () => {
  await startBoth();
  const { phone: before } = dataLayer.puts;
  for (const text of [
    '{"version":',
    JSON.stringify({ version: 1, sentAt: 1, workouts: ['x'.repeat(100_000)] }),
  ]) {
    dataLayer.deliver({ to: 'phone', path: '/report', text });
    await settle();
    expect(phone.getState().watch.problem).toMatch(/message that cannot be read/);
  }
  expect(dataLayer.puts.phone).toBe(before);
});

test('an older watch app is told to update, and updating it loses no workout', async () => {
  dataLayer.reset('app');
  watchStorage.reset([['wrist', JSON.stringify(wristOfVersion1)]]);
  phone = await startApp(newTrainee({ reps: 0 }));
  const report = { version: 1, sentAt: Date.now(), workouts: wristOfVersion1.queue };
  await dataLayer.linkOf('watch').put('/report', JSON.stringify(report));
  await settle();
  expect(storedIds()).toEqual(['watch-first']);
  expect(phone.getState().watch.problem).toMatch(/^Update the app on your watch/);
  // Version 1 shows no day of a briefing with any other version, and asks for an update instead.
  const [briefing] = await dataLayer.linkOf('watch').read('/briefing');
  expect(JSON.parse(briefing).version).not.toBe(1);

  await startWatch();
  expect(wrist()).toMatchObject({ workout: wristOfVersion1.workout, counted: wristOfVersion1.counted });
  watch.change(finishOnWrist);
  await settle();
  expect([storedIds(), wrist().queue]).toEqual([['watch-first', 'watch-second'], []]);
  expect(phone.getState().watch.problem).toBeNull();
});

test("an earlier watch's workouts are stored, and its old report raises no problem", async () => {
  await startBoth();
  const report = { version: 1, sentAt: Date.now(), workouts: wristOfVersion1.queue };
  dataLayer.otherWatchReports = [JSON.stringify(report)];
  await train('w-1');
  phone = await startApp();
  expect([storedIds().sort(), phone.getState().watch.problem]).toEqual([['w-1', 'watch-first'], null]);
});

test('a clock set back an hour does not freeze the rest', async () => {
  await startBoth();
  watch.change((state, now) =>
    stepWorkout(startOnWrist(state, 'w-1', now), (live) => logSet(live, 0, 5, now)),
  );
  jest.setSystemTime(Date.now() - 3_600_000);
  await watch.refresh();
  expect(wrist().workout!.rest!.endsAt - Date.now()).toBe(wrist().workout!.day.restSec * 1000);
});

test('after Undo the counter shows the reps that were logged', async () => {
  await startBoth();
  watch.change((state, now) =>
    stepWorkout(startOnWrist(state, 'w-1', now), (live) => undoSet(logSet(live, 0, 1, now), now)),
  );
  expect(countedReps(wrist())).toBe(1);
});

test('the native timer gets what is left of a rest, after a restart too', async () => {
  await startBoth();
  watch.change((state, now) =>
    stepWorkout(startOnWrist(state, 'w-1', now), (live) => logSet(live, 0, 5, now)),
  );
  const restMs = wrist().workout!.day.restSec * 1000;
  expect(timer.run).toHaveBeenLastCalledWith(restMs);
  jest.setSystemTime(Date.now() + 20_000);
  await startWatch();
  expect(timer.run).toHaveBeenLastCalledWith(restMs - 20_000);
  watch.change((state, now) => stepWorkout(state, (live) => skipRest(live, now)));
  expect(timer.run).toHaveBeenLastCalledWith(0);
});

test('the watch reports a failed save, and sets damaged data aside', async () => {
  await startBoth();
  Object.assign(dataLayer, { inReach: false });
  watchStorage.writesLeft = 0;
  await train('w-1');
  expect(watch.getView().problems.save).toMatch(/^Not saved: .*disk is full/);

  watchStorage.reset([['wrist', '{"queue":']]);
  await startWatch();
  expect(watch.getView().problems.open).toMatch(/set aside/);
  await watch.refresh();
  expect([...watchStorage.values.values()]).toContain('{"queue":');
  expect(nextAssignment(wrist())).not.toBeNull();
});

const moves = [
  'pass',
  'fail',
  'deliver',
  'deliver',
  'repeat',
  'drop',
  'meet',
  'restartWatch',
  'restartPhone',
  'failWrites',
  'delete',
];

test('whatever is dropped, repeated, reordered or restarted, each workout is stored exactly once', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...moves), fc.nat(50)), { maxLength: 45, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (script, mayDelete) => {
      await startBoth();
      dataLayer.inReach = false;
      const [finished, deleted, passes] = [[], [], []] as string[][];

      for (const [move, pick] of script) {
        const { underWay } = dataLayer;
        const at = pick % underWay.length;
        const id = `w-${finished.length}`;
        if ((move === 'pass' && passes.length < 15) || move === 'fail') {
          await train(id, move === 'fail' ? oneShort : undefined);
          finished.push(id);
          if (move === 'pass') passes.push(id);
        }
        if ((move === 'deliver' || move === 'repeat') && underWay[at]) dataLayer.deliver(underWay[at]);
        if ((move === 'deliver' || move === 'drop') && underWay[at]) underWay.splice(at, 1);
        if (move === 'meet') {
          dataLayer.comeIntoReach();
          await settle();
          dataLayer.inReach = false;
        }
        if (move === 'restartWatch') await startWatch();
        if (move === 'failWrites') phoneStorage.writesLeft = pick % 5;
        if (move === 'restartPhone') {
          phoneStorage.writesLeft = Infinity;
          phone = await startApp();
        }
        if (move === 'delete' && mayDelete && storedIds().length > 0) {
          phoneStorage.writesLeft = Infinity;
          deleted.push(storedIds()[pick % storedIds().length]);
          phone.dispatch(sessionRemoved(deleted.at(-1)!));
        }
        await jest.advanceTimersByTimeAsync(1000);

        const kept = [...phoneStorage.values.values(), JSON.stringify(wrist().queue)].join();
        expect(
          finished.filter((done) => !kept.includes(`"id":"${done}"`) && !deleted.includes(done)),
        ).toEqual([]);
      }

      phoneStorage.writesLeft = Infinity;
      dataLayer.comeIntoReach();
      await lockPhone();
      await unlockPhone();
      expect(wrist().queue).toEqual([]);

      phone = await startApp();
      const active = selectActivePlan(phone.getState())!;
      expect(storedIds()).toEqual(finished.filter((id) => !deleted.includes(id)));
      expect(nextAssignment(wrist())!.day).toEqual(active.day);
      if (deleted.length === 0) expect(active.dayIndex).toBe(passes.length);
    }),
    { numRuns: 100 },
  );
});
