import { createHash } from 'node:crypto';
import { bytesOf, portable } from '@test/backups';
import { comparable, openStore } from '@test/stores';
import backupV1 from './__fixtures__/backup-v1.json';
import backupV2 from './__fixtures__/backup-v2.json';
import storeV1 from './__fixtures__/store-v1.json';
import storeV2 from './__fixtures__/store-v2.json';
import { readBackup } from './backup/readBackup';

// A format's two fixtures hold the same trainee. A new format gets new ones, and these must still open.

test.each([
  ['backup-v1', backupV1, '6128ec7bd006e60cb04ef2a84e8ed62189dcb0aa43244e701372ee901ee2a6b1'],
  ['store-v1', storeV1, 'fdfcd022b56bc12c49ae7882725a0496a937e9397c1dbd42e6e26d0c6c482497'],
  ['backup-v2', backupV2, 'e369c5e0c8355b204eb5b055782fd1f9c4cb13ac95d16b51987332d8e20bda1c'],
  ['store-v2', storeV2, 'c00caaef716692b0a0b8abb966bae5ab34465e7ebcb87365d4d59cd3d94ce02c'],
])('%s never changes', (_name, fixture, checksum) => {
  expect(createHash('sha256').update(JSON.stringify(fixture)).digest('hex')).toBe(checksum);
});

test('the format 1 store and backup open as the same trainee, with nothing set aside', async () => {
  const { data, database } = await openStore(Object.entries(storeV1));
  expect(await database.damaged.count()).toBe(0);
  expect(comparable(readBackup(bytesOf(backupV1)).data)).toEqual(portable(data));
  expect(data).toMatchObject({ security: backupV1.security, cloudLink: backupV1.cloudLink });
});

test('format 1 keeps each workout, test, reminder and track, and its place in the plan', () => {
  const { data } = readBackup(bytesOf(backupV1));
  const { profile, tests, reminders, tracks, deletedSessionIds } = backupV1;
  expect(data).toMatchObject({ profile, tests, reminders, tracks, deletedSessionIds });
  expect(data.sessions).toMatchObject(
    backupV1.sessions.map(({ turn, ...session }) => ({ ...session, sequence: turn })),
  );
  expect(data.enrollments).toMatchObject(
    backupV1.enrollments.map(({ turns, lastAnswer, ...rest }) => ({ ...rest, workoutCount: turns })),
  );
  expect(data.plans.map(({ id, days }) => [id, days.map(({ sets }) => sets)])).toEqual(
    backupV1.plans.map(({ id, days }) => [id, days.map(({ sets }) => sets)]),
  );
  expect(data.liveWorkout?.sets).toMatchObject(backupV1.liveWorkout.sets);
  expect(data.reopenPoint?.enrollment?.workoutCount).toBe(backupV1.reopenPoint.enrollment.turns);
});

test('the format 2 store and backup open with every field as it was written', async () => {
  const { meta, ...written } = backupV2;
  const { data, database } = await openStore(Object.entries(storeV2));
  expect(await database.damaged.count()).toBe(0);
  expect(portable(data)).toMatchObject(comparable(portable(written)));
  expect(readBackup(bytesOf(backupV2))).toMatchObject({ meta, data: portable(written) });
});
