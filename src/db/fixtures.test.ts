import { createHash } from 'node:crypto';
import { bytesOf } from '@test/backups';
import { MemoryStorage } from '@test/memoryStorage';
import backup from './__fixtures__/backup-v1.json';
import store from './__fixtures__/store-v1.json';
import { readBackup } from './backup/readBackup';
import { Database } from './database';
import { countSetAside } from './setAside';

// Both fixtures hold the same trainee. A new format gets new fixtures, and these must still open.
const { meta, security, cloudLink, ...carried } = backup;

test.each([
  ['backup', backup, '6128ec7bd006e60cb04ef2a84e8ed62189dcb0aa43244e701372ee901ee2a6b1'],
  ['store', store, 'fdfcd022b56bc12c49ae7882725a0496a937e9397c1dbd42e6e26d0c6c482497'],
])('the version 1 %s never changes', (_name, fixture, checksum) => {
  expect(createHash('sha256').update(JSON.stringify(fixture)).digest('hex')).toBe(checksum);
});

test('the version 1 backup restores whole', () => {
  expect(readBackup(bytesOf(backup))).toMatchObject({ meta, data: carried });
});

test('the version 1 store opens whole', async () => {
  const database = new Database(new MemoryStorage(Object.entries(store)));
  const [recent, older] = [await database.open(), await database.readOlder()];
  const byId = (plans) => Object.fromEntries(plans.map((plan) => [plan.id, plan]));
  expect({
    ...recent,
    sessions: [...older.sessions, ...recent.sessions],
    plans: byId([...older.plans, ...recent.plans]),
  }).toMatchObject({ ...carried, plans: byId(carried.plans), security, cloudLink });
  expect(await countSetAside(database.storage)).toBe(0);
});
