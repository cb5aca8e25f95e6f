import fc from 'fast-check';
import { startWorkout } from '@/training/workoutFlow';
import { backupOf, backupText, bytesOf, portable, threeWorkouts } from '@test/backups';
import { apply, NOW, storageEntries } from '@test/logbooks';
import { MemoryStorage } from '@test/memoryStorage';
import { Database } from '../database';
import { emptyData } from '../layout';
import { readBackup } from './readBackup';

const data = {
  ...apply(threeWorkouts(), startWorkout, { id: 'live', now: NOW }),
  tracks: [{ id: 'song', title: 'Ça ira 💪', fileUri: 'song.mp3', durationSec: 180 }],
  reminders: [{ id: 'monday', hour: 7, minute: 0, weekdays: [1], enabled: true, notificationIds: [] }],
};
const text = backupText(data);

const reversedKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as written', text],
  ['in UTF-16, as Windows tools save it', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['in big-endian UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  [
    'with its accents escaped',
    text.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
  ['with a byte-order mark', `\ufeff${text}`],
  [
    'indented, with Windows line ends',
    `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
  ['with its keys in another order', JSON.stringify(JSON.parse(text), reversedKeys)],
  [
    'with its workouts newest first',
    JSON.stringify({ ...backupOf(data), sessions: data.sessions.toReversed() }),
  ],
])('a file %s restores the same data', (_name, saved) => {
  expect(readBackup(bytesOf(saved)).data).toEqual(portable(data));
});

test('the file names its date, device and counts, and of the lock only the biometric switch', () => {
  const file = backupOf({ ...data, security: { biometricEnabled: true, passcodeHash: 'secret' } });
  expect(file.meta).toEqual({
    schemaVersion: 2,
    createdAt: '2027-01-06T17:00:00.000Z',
    deviceName: 'Zoë’s phone',
    counts: { sessions: 3, plans: 1 },
  });
  expect(file.security).toEqual({ biometricEnabled: true });
});

test('the file does not hold the Dropbox email', () => {
  const cloudLink = { ...data.cloudLink, connected: true, accountLabel: 'trainee@example.com' };
  expect(backupText({ ...data, cloudLink })).not.toContain('example.com');
});

test.each([
  ['an empty file', bytesOf(' \n'), 'it is empty'],
  ['a spreadsheet', bytesOf('date,reps\n2027-01-01,5'), 'it is not JSON'],
  ['half a backup', bytesOf(text.slice(0, 900)), 'cut short'],
  ['Latin-1', Buffer.from(text, 'latin1'), 'not UTF-8 or UTF-16 text'],
  ["another app's JSON", bytesOf({ workouts: [] }), 'not a backup from this app'],
  ['deep nesting', bytesOf('['.repeat(200_000) + ']'.repeat(200_000)), 'not a backup from this app'],
  ['a file over the limit', new Uint8Array(50_000_001), 'over 50 MB'],
  ['a newer version', bytesOf({ meta: { schemaVersion: 3 } }), /^This backup needs a newer app version\.$/],
])('%s is refused with its cause', (_name, bytes, cause) => {
  expect(() => readBackup(bytes)).toThrow(cause);
});

test.each<[string, (file) => unknown]>([
  ['"sessions" is missing', (file) => delete file.sessions],
  ['"plans" must be a list', (file) => (file.plans = {})],
  ['"schemaVersion" in the header must be a number', (file) => (file.meta.schemaVersion = '1')],
  ['"weightKg" in the profile must be at most 400', (file) => (file.profile.weightKg = 935)],
  ['"units" in the profile must be "kg" or "lb"', (file) => (file.profile.units = 'stone')],
  [
    '"actualReps" in set 2 of workout 3 must be at least 0',
    (file) => (file.sessions[2].sets[1].actualReps = -1),
  ],
  [
    '"startedAt" in workout 1 must be a date and time',
    (file) => (file.sessions[0].startedAt = '2027-02-30T10:00:00Z'),
  ],
  ['"localDate" in workout 1 must be between 1900', (file) => (file.sessions[0].localDate = '0001-01-01')],
  ['"startedAt" in the workout under way must be between', (file) => (file.liveWorkout.startedAt = 1e300)],
  ['workout 1 ends before it starts', (file) => (file.sessions[0].endedAt = '2020-01-01T00:00:00Z')],
  ['workout 1 has a total of 999 reps', (file) => (file.sessions[0].totalReps = 999)],
  [
    'workout 1 has a total of 500 reps, but no sets',
    (file) => Object.assign(file.sessions[0], { sets: [], totalReps: 500 }),
  ],
  ['workout 1 has 9999 kcal, but', (file) => (file.sessions[0].kcal = 9999)],
  ['workout 1 has 1e+308 kcal, but', (file) => (file.sessions[0].kcal = 1e308)],
  ['workout 1 has 0 kcal, but', (file) => (file.sessions[0].kcal = 0)],
  [
    '"workoutCount" in enrollment 1 must be at most',
    (file) => (file.enrollments[0].workoutCount = 2 ** 53 - 1),
  ],
  [
    '"reminders" must be at most 1000 items',
    (file) => (file.reminders = Array(1001).fill(file.reminders[0])),
  ],
  ['workout 1 has two sets with the same index', (file) => (file.sessions[0].sets[1].index = 0)],
  ['workout 1 is far too large', (file) => (file.sessions[0].sets = Array(1e6).fill(0))],
  ['workout 2 has the same id', (file) => (file.sessions[1].id = file.sessions[0].id)],
  ['"id" in workout 1 is not valid', (file) => (file.sessions[0].id = '__proto__')],
  ['"id" in plan 1 is not valid', (file) => (file.plans[0].id = '../head')],
  ['workout 2 names a plan that is not in the file', (file) => (file.sessions[1].planId = 'gone')],
  ['workout 2 names an enrollment', (file) => (file.sessions[1].enrollmentId = 'gone')],
  ['enrollment 1 names a plan', (file) => (file.plans = [])],
  ['enrollment 1 is at week 9, day 1, which its plan lacks', (file) => (file.enrollments[0].currentWeek = 9)],
  ['enrollment 2 is active, and so is', (file) => file.enrollments.push({ ...file.enrollments[0], id: 'b' })],
  ['day 2 of plan 1 has the same week and day', (file) => (file.plans[0].days[1].day = 1)],
  ['day 1 of plan 1 lies outside', (file) => (file.plans[0].days[0].week = 7)],
  ['"hour" in reminder 1 must be at most 23', (file) => (file.reminders[0].hour = 24)],
])('a damaged file is refused: %s', (cause, damage) => {
  const file = backupOf(data);
  damage(file);
  expect(() => readBackup(bytesOf(file))).toThrow(`This backup is damaged: ${cause}`);
});

test.each(['../db', 'a/../../b', '/etc/hosts', 'file:///data/x.mp3', '..\\x'])(
  'a track whose file is %s restores without that path',
  (fileUri) => {
    const file = { ...backupOf(data), tracks: [{ ...data.tracks[0], fileUri }] };
    expect(readBackup(bytesOf(file)).data.tracks).toEqual([{ ...data.tracks[0], fileUri: 'no-file' }]);
  },
);

const pathsIn = (value, path: string[] = []): string[][] =>
  Object.entries(value).flatMap(([key, inner]) => [
    [...path, key],
    ...(inner && typeof inner === 'object' ? pathsIn(inner, [...path, key]) : []),
  ]);

const withWrongValue = fc
  .tuple(
    fc.constantFrom(...pathsIn(backupOf(data))),
    fc.oneof(fc.jsonValue(), fc.nat(9), fc.constant(undefined)),
  )
  .map(([path, value]) => {
    const file = backupOf(data);
    path.slice(0, -1).reduce((inner, key) => inner[key], file)[path.at(-1)!] = value;
    return bytesOf(file);
  });

const withWrongBytes = fc
  .tuple(fc.nat(text.length), fc.nat(40), fc.uint8Array({ maxLength: 3 }))
  .map(([at, cut, junk]) =>
    Buffer.concat([bytesOf(text).subarray(0, at), junk, bytesOf(text).subarray(at + cut)]),
  );

test('any damage is either refused in plain words, or leaves data that storage loads whole', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(withWrongValue, withWrongBytes), async (bytes) => {
      let restored;
      try {
        restored = { ...emptyData, ...readBackup(bytes).data };
      } catch (error: any) {
        expect(error.message).toMatch(/^This (file|backup) /);
        return;
      }
      const database = new Database(new MemoryStorage(storageEntries(restored)));
      await database.open();
      await database.readOlder();
      expect(await database.damaged.count()).toBe(0);
      expect(readBackup(bytesOf(backupText(restored))).data).toEqual(portable(restored));
    }),
    { numRuns: 1000 },
  ));
