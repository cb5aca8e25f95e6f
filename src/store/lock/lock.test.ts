import { emptyData } from '@/db/layout';
import * as lock from '@/services/lock';
import { phoneStorage } from '@test/fakes/@react-native-async-storage+async-storage';
import { sensor } from '@test/fakes/expo-local-authentication';
import { centre, pressButton } from '@test/fakes/expo-notifications';
import { keychain } from '@test/fakes/expo-secure-store';
import { newTrainee } from '@test/logbooks';
import { lockPhone, passSeconds, settle, startApp, unlockPhone } from '@test/phone';
import { replaceData } from '../app/storage';
import { launch } from '../launch';
import { setLogged, workoutStarted } from '../workout/rules';
import { checkPasscode, unlockWithBiometrics, unlockWithPasscode } from './attempts';
import { enableBiometrics, findBiometricsProblem } from './biometrics';
import { readPasscode, removePasscode, setPasscode } from './passcode';
import { lockSettled, selectIsLocked, selectMayHavePasscode } from './selectors';

const isLocked = (store) => selectIsLocked(store.getState());

async function withPasscode({ biometrics = false } = {}) {
  const store = await startApp(newTrainee());
  await store.dispatch(setPasscode('1234'));
  if (biometrics) await store.dispatch(enableBiometrics());
  await settle();
  return store;
}

const failTimes = (store, times) =>
  Promise.all(Array.from({ length: times }, () => store.dispatch(unlockWithPasscode('0000'))));

test('the app counts as locked until the first read says otherwise', async () => {
  const store = launch();
  expect([isLocked(store), selectMayHavePasscode(store.getState())]).toEqual([true, true]);
  await store.dispatch(lockSettled());
  expect([isLocked(store), selectMayHavePasscode(store.getState())]).toEqual([false, false]);
});

test('only the keychain holds the passcode, hashed with a fresh salt', async () => {
  const store = await withPasscode();
  const stored = () => JSON.parse([...keychain.values.values()][0]);
  const first = stored();
  await store.dispatch(setPasscode('1234'));
  expect(first.passcodeHash).toMatch(/^[\da-f]{64}$/);
  expect(stored().passcodeHash).not.toBe(first.passcodeHash);
  expect([...phoneStorage.values.values()].join()).not.toContain(stored().passcodeHash);
});

test('a start in the background can read the passcode', async () => {
  await withPasscode();
  await lockPhone();
  expect((await startApp()).getState().lock.status).toBe('locked');
});

test('a lockout refuses the right code, outlasts a relaunch, and doubles', async () => {
  await withPasscode();
  await failTimes(await startApp(), 8);
  await passSeconds(59);
  const store = await startApp();
  expect(await store.dispatch(unlockWithPasscode('1234'))).toBe(false);
  await passSeconds(1);
  await failTimes(store, 1);
  await passSeconds(119);
  expect(await store.dispatch(unlockWithPasscode('1234'))).toBe(false);
  await passSeconds(1);
  expect(await store.dispatch(unlockWithPasscode('1234'))).toBe(true);
  expect((await startApp()).getState().lock.secret).toMatchObject({ failedAttempts: 0, lockedUntil: null });
});

test('setting the clock forward buys no guess in under 60 s, across a relaunch too', async () => {
  const skipADay = () => jest.setSystemTime(Date.now() + 86_400_000);
  const store = await withPasscode();
  await failTimes(store, 5);
  await passSeconds(20);
  skipADay();
  expect(await store.dispatch(checkPasscode('1234'))).toBe(false);
  skipADay();
  const relaunched = await startApp();
  await passSeconds(39);
  expect(await relaunched.dispatch(checkPasscode('1234'))).toBe(false);
  await passSeconds(1);
  expect(await relaunched.dispatch(checkPasscode('1234'))).toBe(true);
});

test('a passcode stored by version 1 still opens the app', async () => {
  await withPasscode();
  const { minimumWait: _, ...older } = JSON.parse(keychain.values.get('pullup.passcode'));
  keychain.values.set('pullup.passcode', JSON.stringify(older));
  expect(await (await startApp()).dispatch(unlockWithPasscode('1234'))).toBe(true);
});

test('wrong tries count even when the keychain cannot store them', async () => {
  const store = await withPasscode();
  keychain.failWrites = true;
  await failTimes(store, 5);
  expect(await store.dispatch(checkPasscode('1234'))).toBe(false);
  expect(store.getState().lock.problem).toMatch(/could not be saved/);
});

test.each([
  ['59 s away', 59, 0, false],
  ['60 s away', 60, 0, true],
  ['5 minutes away with the clock set back to hide them', 300, 290, true],
  ['the clock set back an hour', 1, 3600, true],
])('%s', async (_name, away, setBack, locks) => {
  const store = await withPasscode();
  await lockPhone();
  jest.advanceTimersByTime(away * 1000);
  jest.setSystemTime(Date.now() - setBack * 1000);
  await unlockPhone();
  expect(isLocked(store)).toBe(locks);
});

test('without a passcode, neither time away nor a broken keychain locks the app', async () => {
  Object.assign(keychain, { failReads: true, failWrites: true });
  const store = await startApp(newTrainee());
  await lockPhone();
  await passSeconds(90);
  await unlockPhone();
  expect(isLocked(store)).toBe(false);
});

test.each([
  ['keychain', keychain],
  ['storage', phoneStorage],
])('a failed read of the %s keeps the app locked and the passcode intact', async (_name, source) => {
  await withPasscode();
  source.failReads = true;
  const store = await startApp();
  expect(await store.dispatch(unlockWithPasscode('1234'))).toBe(false);
  expect(isLocked(store)).toBe(true);
  source.failReads = false;
  await store.dispatch(readPasscode());
  expect(await store.dispatch(unlockWithPasscode('1234'))).toBe(true);
});

test('a damaged secret keeps the app locked', async () => {
  await withPasscode();
  for (const key of keychain.values.keys()) keychain.values.set(key, '{"salt"');
  expect(isLocked(await startApp())).toBe(true);
});

test('a reinstall does not inherit the passcode', async () => {
  await withPasscode();
  phoneStorage.reset();
  expect(isLocked(await startApp())).toBe(false);
  expect(keychain.values.size).toBe(0);
});

test.each([
  ['keychain', () => (keychain.failWrites = true)],
  ['storage', () => (phoneStorage.writesLeft = 0)],
])('a passcode that the %s cannot take is refused, and locks nothing', async (_name, breakIt) => {
  const store = await startApp(newTrainee());
  breakIt();
  await expect(store.dispatch(setPasscode('1234'))).rejects.toThrow();
  expect(selectMayHavePasscode(store.getState())).toBe(false);
  expect(isLocked(await startApp())).toBe(false);
});

test('a restore keeps the passcode, and a reset removes it', async () => {
  const store = await withPasscode();
  await store.dispatch(replaceData(newTrainee({ reps: 2 }), 'restore'));
  const again = await startApp();
  expect(await again.dispatch(unlockWithPasscode('1234'))).toBe(true);
  await again.dispatch(replaceData(emptyData, 'reset'));
  await settle();
  expect(keychain.values.size).toBe(0);
  expect(isLocked(await startApp())).toBe(false);
});

test('a rest notification offers no way around the passcode', async () => {
  const store = await withPasscode();
  store.dispatch(workoutStarted({ id: 'w', now: Date.now() }));
  store.dispatch(setLogged({ index: 0, reps: 3, now: Date.now() }));
  await settle();
  const relaunched = await startApp();
  expect(centre.tray.get('resting').content.categoryIdentifier).toBeUndefined();
  await pressButton('resting', 'log');
  expect(relaunched.getState().data.liveWorkout.sets).toHaveLength(1);
  expect(isLocked(relaunched)).toBe(true);
});

test('Recents is told to hide the app for as long as there is a passcode', async () => {
  await withPasscode();
  const hideFromRecents = jest.fn();
  const store = await startApp(undefined, { lock: { ...lock, hideFromRecents } });
  await store.dispatch(removePasscode());
  expect(hideFromRecents.mock.calls).toEqual([[true], [false]]);
});

describe('biometrics', () => {
  test.each([
    ['match', false],
    ['cancel', true],
    ['lockout', true],
    ['devicePasscode', true],
  ] as const)('after "%s" at the prompt, locked is %s', async (answer, staysLocked) => {
    await withPasscode({ biometrics: true });
    const store = await startApp();
    sensor.answer = answer;
    await store.dispatch(unlockWithBiometrics());
    expect(isLocked(store)).toBe(staysLocked);
  });

  test.each([
    ['while switched off', false, 0],
    ['during a lockout', true, 5],
  ])('do not unlock %s', async (_name, biometrics, failures) => {
    await withPasscode({ biometrics });
    const store = await startApp();
    await failTimes(store, failures);
    await store.dispatch(unlockWithBiometrics());
    expect(isLocked(store)).toBe(true);
  });

  test('a weak face unlock, left after the fingerprint was removed, unlocks nothing', async () => {
    await withPasscode({ biometrics: true });
    const store = await startApp();
    sensor.isWeak = true;
    await store.dispatch(unlockWithBiometrics());
    expect(isLocked(store)).toBe(true);
  });

  test('a sensor that fails is reported, and unlocks nothing', async () => {
    await withPasscode({ biometrics: true });
    const passesBiometrics = () => Promise.reject(new Error('No activity.'));
    const store = await startApp(undefined, { lock: { ...lock, passesBiometrics } });
    await store.dispatch(unlockWithBiometrics());
    expect(store.getState().lock).toMatchObject({
      status: 'locked',
      problem: 'The sensor could not be used. No activity.',
    });
  });

  test('go off with the passcode, and cannot come on without one', async () => {
    const store = await withPasscode({ biometrics: true });
    await store.dispatch(removePasscode());
    await store.dispatch(enableBiometrics());
    expect(store.getState().data.security.biometricEnabled).toBe(false);
  });

  test.each([
    [{ hasHardware: false }, /no sensor/],
    [{ isEnrolled: false }, /Add a fingerprint or face/],
    [{ isWeak: true }, /not secure enough/],
  ])('name the obstacle for %j', async (state, reason) => {
    Object.assign(sensor, state);
    expect(await (await startApp()).dispatch(findBiometricsProblem())).toMatch(reason);
  });
});
