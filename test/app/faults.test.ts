import { runInThisContext } from 'node:vm';
import fc from 'fast-check';
import { replaceData, saveData } from '@/store/app/storage';
import { selectLifetime } from '@/store/workout/selectors';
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
  ),
  fc.nat(9999),
);

const logbookOf = ({ profile, tests, plans, enrollments, sessions, liveWorkout }) =>
  JSON.parse(
    JSON.stringify({
      profile,
      tests,
      plans: Object.fromEntries(plans.map((plan) => [plan.id, plan])),
      enrollments,
      sessions,
      liveWorkout,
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

test('the time zone really moves', () => {
  const offsets = zones.map((zone) => ((env.TZ = zone), new Date(2027, 0, 6).getTimezoneOffset()));
  expect(offsets).toEqual([-840, -60, 480, 660]);
});

test('through kills, failed writes and changes of clock and zone, data loads whole and totals add up', async () => {
  const seen = { killsWithUnsaved: 0, workouts: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 14, 40),
      fc.array(step, { minLength: 150, maxLength: 250 }),
      async (history, steps) => {
        let store = await startApp(longHistory(history));
        // The last state that the app reported as saved, then each since. A kill may leave any one, but nothing else.
        let allowed = [store.getState().data];

        for (const [kind, n] of [...steps, ['kill', 0] as const]) {
          // Ids come from the time, so each step has its own.
          jest.setSystemTime(Date.now() + 1);
          if (kind in userActions) store.dispatch(userActions[kind](store.getState().data, n, Date.now()));
          else if (kind === 'failWrites') phoneStorage.writesLeft = n % 8;
          else if (kind === 'jumpClock') jest.setSystemTime(Date.now() + (n - 3000) * 600_000);
          else if (kind === 'travel') env.TZ = pick(zones, n);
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
          seen.workouts += Number(kind === 'train' && state.data.liveWorkout === null);
        }
      },
    ),
    { numRuns: 25, endOnFailure: true },
  );
  expect(seen.killsWithUnsaved).toBeGreaterThan(10);
  expect(seen.workouts).toBeGreaterThan(100);
});
