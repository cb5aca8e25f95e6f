import { runInThisContext } from 'node:vm';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, toLocalDate } from '@/lib/calendar';
import { replaceData, saveData } from '@/store/app/storage';
import { selectLatestMax } from '@/store/selectors';
import { selectLastSession, selectLifetime } from '@/store/workout/selectors';
import { currentOffer } from '@/training/coach/offers';
import { latestMax } from '@/training/maxes';
import { durationSec } from '@/training/workoutTime';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { longHistory } from '../logbooks';
import { lockPhone, settle, startApp, unlockPhone } from '../phone';
import { pick, userActions } from '../userActions';

// Jest gives tests a copy of `process`, and only the real one moves the time zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;
afterEach(() => void (homeZone === undefined ? delete env.TZ : (env.TZ = homeZone)));
const zones = ['Pacific/Kiritimati', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Pago_Pago'];

const step = fc.tuple(
  fc.oneof(
    { weight: 6, arbitrary: fc.constant('train') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(userActions)) },
    {
      weight: 3,
      arbitrary: fc.constantFrom('kill', 'failWrites', 'retry', 'jumpClock', 'travel', 'lock', 'restore'),
    },
    { weight: 2, arbitrary: fc.constantFrom('goAway', 'wrongClock', 'rightClock', 'addPast', 'changeDate') },
  ),
  fc.nat(9999),
);

const withoutTimes = (record) =>
  JSON.parse(JSON.stringify(record, (key, value) => (/At$|^localDate$/.test(key) ? undefined : value)));

const logbookOf = ({ profile, tests, plans, enrollments, sessions, liveWorkout }) =>
  JSON.parse(
    JSON.stringify({
      profile,
      tests,
      plans: Object.fromEntries(plans.map((plan) => [plan.id, plan])),
      enrollments,
      sessions,
      // A launch moves its times back with a clock that was set back, so they are left out.
      liveWorkout: withoutTimes(liveWorkout),
    }),
  );

function expectTotalsToAddUp(state) {
  const { sessions, enrollments } = state.data;
  const repsOf = ({ sets }) => sets.reduce((total, set) => total + set.actualReps, 0);
  const wrong = sessions.filter(
    (session) =>
      session.totalReps !== repsOf(session) ||
      Math.abs(session.kcal - (repsOf(session) * session.weightKg) / 70) > 0.051,
  );
  expect(wrong).toEqual([]);
  expect(selectLifetime(state).reps).toBe(sessions.reduce((total, session) => total + repsOf(session), 0));
  expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  expect(enrollments.filter(({ status }) => status === 'active').length).toBeLessThanOrEqual(1);
}

/** Only the trainee's own edit changes what a workout says. */
function expectPastToStayPut(kind, before, after) {
  const described = ({ localDate, startedAt, planName, lowerSec, weightKg, sets }) => ({
    ...(kind !== 'changeDate' && { localDate, startedAt }),
    ...(kind !== 'edit' && { sets }),
    planName,
    lowerSec,
    weightKg,
  });
  const changed = after.sessions.filter((session) => !before.sessions.includes(session));
  for (const session of changed) {
    const old = before.sessions.find(({ id }) => id === session.id);
    if (old) expect(described(session)).toEqual(described(old));
    if (!session.addedLater) expect(durationSec(session)).not.toBeNull();
    if (kind === 'addPast' || kind === 'changeDate')
      expect(session.localDate <= toLocalDate(Date.now())).toBe(true);
  }
}

/** Returns whether the logbook had any record in the future. */
function expectFutureToBeIgnored(state) {
  const isPast = (record) => Date.parse(record.startedAt ?? record.takenAt) <= Date.now() + DAY_MS;
  const { data } = state;
  const past = { ...data, sessions: data.sessions.filter(isPast), tests: data.tests.filter(isPast) };
  // Selectors read the clock once for each state, so they get a state that they have not seen.
  expect(selectLastSession({ ...state })).toBe(past.sessions.at(-1));
  expect(selectLatestMax({ ...state })).toBe(latestMax(past));
  const isReturnOffered = (book) => currentOffer(book, Date.now())?.kind === 'return';
  expect(isReturnOffered(data)).toBe(isReturnOffered(past));
  return past.sessions.length < data.sessions.length;
}

test('the time zone really moves', () => {
  const offsets = zones.map((zone) => ((env.TZ = zone), new Date(2027, 0, 6).getTimezoneOffset()));
  expect(offsets).toEqual([-840, -60, 480, 660]);
});

test('through kills, failed writes and changes of clock and zone, data loads whole, totals add up and the past stays put', async () => {
  const seen = { killsWithUnsaved: 0, workouts: 0, pastWorkouts: 0, leftOpen: 0, futureRecords: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 14, 40),
      fc.array(step, { minLength: 150, maxLength: 250 }),
      async (history, steps) => {
        let store = await startApp(longHistory(history));
        // The last state that the app reported as saved, then each since. A kill may leave any one, but nothing else.
        let allowed = [store.getState().data];

        let clockError = 0;

        for (const [kind, n] of [...steps, ['kill', 0] as const]) {
          // Ids come from the time, so each step has its own.
          jest.setSystemTime(Date.now() + 1);
          const before = store.getState().data;
          if (kind in userActions) store.dispatch(userActions[kind](store.getState().data, n, Date.now()));
          else if (kind === 'failWrites') phoneStorage.writesLeft = n % 8;
          else if (kind === 'jumpClock') jest.setSystemTime(Date.now() + (n - 3000) * 600_000);
          else if (kind === 'goAway') jest.setSystemTime(Date.now() + pick([3, 23, 72, 500], n) * HOUR_MS);
          else if (kind === 'wrongClock' || kind === 'rightClock') {
            const error = kind === 'wrongClock' ? pick([365 * DAY_MS, -365 * DAY_MS, -HOUR_MS], n) : 0;
            jest.setSystemTime(Date.now() + error - clockError);
            clockError = error;
            await jest.advanceTimersByTimeAsync(1000);
            const { app, data } = store.getState();
            if (app.isVisible) expect(data.liveWorkout?.rest?.startedAt ?? 0).toBeLessThan(Date.now() + 5000);
          } else if (kind === 'travel') env.TZ = pick(zones, n);
          else if (kind === 'lock') await pick([lockPhone, unlockPhone], n)();
          else if (kind === 'restore')
            await Promise.allSettled([store.dispatch(replaceData(longHistory(n % 20), 'restore'))]);
          else {
            phoneStorage.writesLeft = Infinity;
            if (kind === 'retry') expect(await store.dispatch(saveData())).toBe(true);
            else {
              seen.killsWithUnsaved += Number(allowed.length > 1);
              store = await startApp();
              expect(store.getState().app).toMatchObject({
                loaded: 'all',
                loadError: null,
                setAsideCount: 0,
              });
              expect(allowed.map(logbookOf)).toContainEqual(logbookOf(store.getState().data));
            }
          }
          await settle();
          const state = store.getState();
          allowed = state.app.saveError === null ? [state.data] : [...allowed, state.data];
          expectTotalsToAddUp(state);
          if (kind in userActions) expectPastToStayPut(kind, before, state.data);
          seen.futureRecords += Number(expectFutureToBeIgnored(state));
          seen.pastWorkouts += Number(kind === 'addPast' && state.data.sessions !== before.sessions);
          seen.leftOpen += Number(kind === 'goAway' && before.liveWorkout?.sets.length > 0);
          seen.workouts += Number(kind === 'train' && state.data.liveWorkout === null);
        }
      },
    ),
    { numRuns: 25, endOnFailure: true },
  );
  expect(seen.killsWithUnsaved).toBeGreaterThan(10);
  expect(Math.min(seen.pastWorkouts, seen.leftOpen, seen.futureRecords)).toBeGreaterThan(10);
  expect(seen.workouts).toBeGreaterThan(100);
});
