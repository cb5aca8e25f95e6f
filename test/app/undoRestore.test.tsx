import { act, fireEvent, screen } from 'expo-router/testing-library';
import { emptyData } from '@/db/layout';
import { DAY_MS } from '@/lib/calendar';
import { replaceData } from '@/store/app/storage';
import { restoreFrom } from '@/store/backup/restore';
import { undoRestore } from '@/store/backup/undo';
import { sessionRemoved } from '@/store/history/rules';
import { deleteUnlistedFiles, removeTracks } from '@/store/library/files';
import { writeFile } from '@/services/audio/tracks/fileAccess';
import { listFiles } from '@/services/audio/tracks/folder';
import { backupText, bytesOf, threeWorkouts } from '../backups';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { pickNext } from '../fakes/expo-document-picker';
import { longHistory, newTrainee, NOW } from '../logbooks';
import { settle, startApp } from '../phone';
import { press, renderApp } from '../renderApp';
import { succeeds } from '../stores';

const restoring = (data) => restoreFrom(bytesOf(backupText(data)), async () => true);
const afterRestart = async () => (await startApp()).getState();
const isStored = (text: string) => [...phoneStorage.values.values()].some((value) => value.includes(text));
const mine = threeWorkouts();

async function restoreOverMine(data = mine, incoming = longHistory(17)) {
  const store = await startApp(data);
  await store.dispatch(restoring(incoming));
  await settle();
  return store;
}

test('six days and a restart later, Undo restore brings everything back in one tap', async () => {
  await restoreOverMine();
  jest.setSystemTime(NOW + 6 * DAY_MS);
  await renderApp(undefined, '/settings');
  await press('Undo restore');
  expect(await screen.findByText('Your earlier data is back.')).toBeOnTheScreen();
  const { data, app } = await afterRestart();
  expect([data, app.lastRestore]).toEqual([mine, null]);
});

test('Undo restore asks first once there are changes to lose', async () => {
  await restoreOverMine();
  const store = await renderApp(undefined, '/settings');
  await act(async () => void store.dispatch(sessionRemoved(store.getState().data.sessions[0].id)));
  await press('Undo restore');
  await press('Cancel');
  expect(store.getState().data.sessions).toHaveLength(16);
  await press('Undo restore');
  await press('Replace my data');
  expect(store.getState().data).toEqual(mine);
});

test('two wrong files in a row are undone in turn, and this device keeps its newer settings', async () => {
  const store = await restoreOverMine();
  await store.dispatch(restoring(newTrainee()));
  const security = { biometricEnabled: true };
  phoneStorage.values.set('pullup/data/3/security', JSON.stringify(security));
  const relaunched = await startApp();
  await relaunched.dispatch(undoRestore());
  expect(relaunched.getState().data.sessions).toHaveLength(17);
  await relaunched.dispatch(undoRestore());
  expect(relaunched.getState().data).toEqual({ ...mine, security });
});

test.each([
  ['a week', () => jest.setSystemTime(NOW + 7 * DAY_MS + 1)],
  ['a reset', (store) => store.dispatch(replaceData(emptyData, 'reset'))],
])('after %s the replaced data is erased', async (_name, happen) => {
  const store = await restoreOverMine(mine, newTrainee());
  expect(isStored(mine.sessions[0].id)).toBe(true);
  await happen(store);
  expect((await afterRestart()).app.lastRestore).toBeNull();
  expect(isStored(mine.sessions[0].id)).toBe(false);
});

test('a restore on a fresh install has nothing to undo', async () => {
  expect((await restoreOverMine(emptyData)).getState().app.lastRestore).toBeNull();
});

test.each([
  ['with room', () => Infinity],
  ['in a store that must be packed', () => phoneStorage.used + 48_000],
])('%s, a kill at any write of a restore and its undo loses nothing', async (_name, capacityOf) => {
  const [old, incoming] = [longHistory(17), longHistory(16, NOW - 99 * DAY_MS)];
  const stages = new Set();
  for (let writesLeft = 0; !stages.has('undone'); writesLeft++) {
    const store = await startApp(old);
    Object.assign(phoneStorage, { writesLeft, capacity: capacityOf() });
    const isRestored = await succeeds(store.dispatch(restoring(incoming)));
    const isUndone = isRestored && (await succeeds(store.dispatch(undoRestore())));
    stages.add(isUndone ? 'undone' : isRestored ? 'restored' : 'untouched');
    expect(store.getState().data).toEqual(isRestored && !isUndone ? incoming : old);

    phoneStorage.writesLeft = Infinity;
    const relaunched = await startApp();
    expect(relaunched.getState().data).toEqual(store.getState().data);
    if (isRestored && !isUndone) await relaunched.dispatch(undoRestore());
    expect(relaunched.getState().data).toEqual(old);
    expect(writesLeft).toBeLessThan(80);
  }
  expect([...stages]).toEqual(['untouched', 'restored', 'undone']);
});

test('the replaced library keeps its audio files for as long as the undo lasts', async () => {
  const track = (id) => ({ id, title: id, fileUri: `${id}.mp3`, durationSec: 60 });
  for (const id of ['mine', 'shared', 'stray']) await writeFile(`${id}.mp3`, new Uint8Array(9));
  const store = await restoreOverMine(
    { ...mine, tracks: [track('mine'), track('shared')] },
    { ...newTrainee(), tracks: [track('shared')] },
  );
  await store.dispatch(removeTracks([track('shared')]));
  await store.dispatch(deleteUnlistedFiles());
  expect([...(await listFiles()).keys()].sort()).toEqual(['mine.mp3', 'shared.mp3']);

  jest.setSystemTime(NOW + 8 * DAY_MS);
  await (await startApp()).dispatch(deleteUnlistedFiles());
  expect((await listFiles()).size).toBe(0);
});

test('with no room for the undo, nothing changes until a backup has been offered', async () => {
  const store = await renderApp(mine, '/backup');
  phoneStorage.capacity = phoneStorage.used + 10_000;
  pickNext([{ name: 'backup.json', content: backupText(newTrainee()) }]);
  await press('Restore from file');
  await press('Replace my data');
  expect(await screen.findByText(/this restore cannot be undone/)).toBeOnTheScreen();
  expect(store.getState().data).toEqual(mine);
  await press('Replace my data');
  expect(await afterRestart()).toMatchObject({ data: { sessions: [] }, app: { lastRestore: null } });
});

test('a restore does not ask about a weight that was typed and not saved', async () => {
  await renderApp(mine, '/');
  await press('Settings');
  await fireEvent.changeText(await screen.findByLabelText('Body weight'), '81');
  pickNext([{ name: 'backup.json', content: backupText(newTrainee()) }]);
  await press('Restore from file');
  await press('Replace my data');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
