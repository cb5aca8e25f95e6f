import { backupText, bytesOf } from '@test/backups';
import { openStore, succeeds } from '@test/stores';
import backupV1 from '../__fixtures__/backup-v1.json';
import { readBackup } from '../backup/readBackup';
import storeV1 from '../__fixtures__/store-v1.json';
import { FORMAT_VERSION, HEAD_KEY } from '../keys';
import { applyStep } from './step';
import { v2Names } from './v2Names';

const entries = Object.entries(storeV1);
const without = (key, from: Iterable<[string, string]> = entries) =>
  [...from].filter(([name]) => name !== key);
const whole = async () => (await openStore(entries)).data;

test('turns become sequences and counts, in the reopen point too', () => {
  const before = { id: 'a', turns: 3, lastAnswer: { offer: 'back', turn: 2 } };
  const after = { id: 'a', workoutCount: 3, lastAnswer: { offer: 'back', sequence: 2 } };
  const data = { sessions: [{ turn: 1 }, {}], enrollments: [before], reopenPoint: { enrollment: before } };
  expect(applyStep(data, v2Names)).toEqual({
    sessions: [{ sequence: 1 }, {}],
    enrollments: [after],
    reopenPoint: { enrollment: after },
  });
});

test('a step sees other parts, and a record that it cannot convert stays as it was', () => {
  const data = {
    plans: [null, { id: 'p', name: 'Ladders' }],
    sessions: [{ planId: 'p' }, { planId: 'x' }, 7],
  };
  const named = (session, old) => ({ ...session, name: old.where('plans', 'id', session.planId)[0].name });
  expect(applyStep(data, { sessions: named }).sessions).toEqual([
    { planId: 'p', name: 'Ladders' },
    { planId: 'x' },
    7,
  ]);
});

test('killed at any write of the migration, with or without its head, the store opens whole', async () => {
  const expected = await whole();
  let writesLeft = 0;
  for (let isDone = false; !isDone; writesLeft++) {
    const { storage, database, data } = await openStore(entries, { writesLeft });
    isDone = (await succeeds(database.save(data))) && storage.writesLeft > 0;
    for (const left of [storage.values, without(HEAD_KEY, storage.values)]) {
      const relaunched = await openStore(left);
      expect(relaunched.data).toEqual(expected);
      await relaunched.database.save(relaunched.data);
      expect(JSON.parse(relaunched.storage.values.get(HEAD_KEY)!).version).toBe(FORMAT_VERSION);
      expect((await openStore(relaunched.storage.values)).data).toEqual(expected);
    }
  }
  expect(writesLeft).toBeGreaterThan(2 * entries.length);
});

test('an unfinished format 1 journal is migrated with the rest', async () => {
  const key = 'pullup/data/1/sessions/2026-12';
  const journal = [
    ['sessions/2026-12', JSON.parse(storeV1[key])],
    ['liveWorkout', null],
  ];
  const { data } = await openStore([...without(key), ['pullup/data/1/journal', JSON.stringify(journal)]]);
  expect(data).toEqual({ ...(await whole()), liveWorkout: null });
});

test('a damaged format 1 record is set aside as it was stored, once, and costs no other', async () => {
  const key = 'pullup/data/1/sessions/2026-11';
  const damaged = storeV1[key].replace(/"sets":\[.*?\]/, '"sets":null');
  const killed = await openStore([...entries, [key, damaged]]);
  const { storage, database, data } = await openStore(killed.storage.values);
  await database.save(data);
  const relaunched = await openStore(storage.values);
  expect(relaunched.data.sessions).toHaveLength((await whole()).sessions.length - 1);
  expect(Object.values(JSON.parse(await relaunched.database.damaged.toJson()))).toEqual([damaged]);
});

test('a format 1 store with no room left is migrated whole', async () => {
  const { used } = (await openStore(entries)).storage;
  const { storage, database, data } = await openStore(entries, { capacity: used });
  await database.save(data);
  const relaunched = await openStore(storage.values);
  expect(relaunched.database.isOutdated).toBe(false);
  expect(relaunched.data).toEqual(await whole());
});

test.each(['💪', '../head', '__proto__'])(
  'a format 1 watch workout in the plan %s is kept',
  async (planId) => {
    const stray = { ...backupV1.sessions.at(-1), id: 'from-watch', planId, enrollmentId: null, turn: 0 };
    const lostPlan = { ...backupV1.plans.find(({ archived }) => archived), id: planId };
    const file = {
      ...backupV1,
      plans: [...backupV1.plans, lostPlan],
      sessions: [...backupV1.sessions, stray],
    };
    expect(readBackup(bytesOf(file)).data.sessions).toHaveLength(file.sessions.length);

    const key = 'pullup/data/1/sessions/2026-12';
    const { data } = await openStore([
      ...entries,
      [key, JSON.stringify([...JSON.parse(storeV1[key]), stray])],
    ]);
    expect(readBackup(bytesOf(backupText(data))).data.sessions).toHaveLength(file.sessions.length);
  },
);

test('a wrong field in a format 1 store costs no record on another page', async () => {
  const count = ({ sessions, plans, enrollments, tests, profile, liveWorkout }) =>
    [sessions, plans, enrollments, tests, profile ?? [], liveWorkout ?? []].flat().length;
  const expected = count(await whole());
  const sources = entries.filter(([key]) => /plans|enrollments|tests|2026-12/.test(key));
  const faults = sources.flatMap(([key, text]) =>
    [...new Set(text.match(/"\w+":(?=[^[{])/g))].flatMap((field) =>
      ['-5.5', '"x"', '""'].map((wrong) => [
        key,
        field + wrong,
        text.replace(new RegExp(`${field}("[^"]*"|[^,}]*)`, 'g'), field + wrong),
      ]),
    ),
  );
  const costly = [];
  for (const [key, fault, text] of faults) {
    const { data } = await openStore([...entries, [key, text]]);
    if (count(data) < expected - JSON.parse(text).length) costly.push(`${key} ${fault}`);
  }
  expect(faults.length).toBeGreaterThan(100);
  expect(costly).toEqual([]);
});
