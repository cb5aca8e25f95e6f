import { act } from 'expo-router/testing-library';
import { showToast } from '@/hooks/overlays';
import * as dropbox from '@/services/dropbox';
import { unseenFailureSet } from '@/store/dropbox/slice';
import { setPasscode } from '@/store/lock/passcode';
import { backupText } from '../../backups';
import { phoneStorage } from '../../fakes/@react-native-async-storage+async-storage';
import { pickNext } from '../../fakes/expo-document-picker';
import { longHistory, newTrainee, storageEntries } from '../../logbooks';
import { MemoryCloud } from '../../memoryCloud';
import { startApp } from '../../phone';
import { reminder } from '../../reminders';
import { press, renderApp } from '../../renderApp';
import { goTo, type Tours } from './steps';

const account = () => ({
  ...new MemoryCloud(),
  connect: async () => 'a.trainee.with.a.long.name@example.com',
  resumeConnect: async () => null,
});

function serveOnWifi(_handlers, report) {
  report({ phase: 'serving', url: 'http://192.168.178.123:54321', code: '123456' });
  return () => {};
}

export const settingsTours: Tours = {
  async settings(look) {
    await renderApp(
      { ...longHistory(3), reminders: [reminder('days', { weekdays: [1, 3, 5] })] },
      '/settings',
    );
    await look('Reset all data');
    await press('Reset all data');
    await look('Erase everything');
    await press('Cancel');
    await press(/Reminders/);
    await look('Add reminder');
    await press('Add reminder');
    await look('Save reminder');
    await goTo('/');
    await act(() => showToast({ message: 'The workout was deleted.', action: { label: 'Undo', run() {} } }));
    await look('Undo');
    await press('Dismiss');
  },

  async backups(look) {
    const cloud = account();
    const store = await renderApp(longHistory(3), '/backup/dropbox', {
      dropbox: { ...dropbox, isSetUp: () => true, openAccount: async () => cloud },
      wifi: { canServe: true, serveOnWifi },
    });
    await look('Connect');
    await press('Connect');
    await press('Back up now');
    await look(/^Last backup/);
    await act(() =>
      store.dispatch(
        unseenFailureSet({ title: 'Dropbox could not sign you out', message: 'You are offline.' }),
      ),
    );
    await look('You are offline.');
    await press('OK');
    await goTo('/backup/wifi');
    await look('123 456');
    await goTo('/backup');
    await look('Restore from file');
    pickNext([{ name: 'backup.json', content: backupText(longHistory(2)) }]);
    await press('Restore from file');
    await look('Replace my data');
    await press('Replace my data');
    await goTo('/settings');
    await look('Undo restore');
  },

  async restoreWithNoRoom(look) {
    await renderApp(longHistory(30), '/backup');
    phoneStorage.capacity = phoneStorage.used + 10_000;
    pickNext([{ name: 'backup.json', content: backupText({ ...longHistory(2), profile: null, tests: [] }) }]);
    await press('Restore from file');
    await look(/This backup has no profile/);
    await press('Replace my data');
    await look('Save a backup first?');
    await press('Replace my data');
    await look('Your profile is missing');
  },

  async lock(look) {
    await (await startApp(newTrainee())).dispatch(setPasscode('1234'));
    await renderApp(undefined, '/settings');
    await look('Enter your passcode');
    await press('Forgot your passcode?');
    await look('Back to the keypad');
    await press('Back to the keypad');
    for (const digit of '1234') await press(digit);
    await press(/Change passcode/);
    await look(/current passcode/);
    for (const digit of '0000'.repeat(5)) await press(digit);
    await look(/^Try again in/);
  },

  async damagedStorage(look) {
    phoneStorage.reset([...storageEntries(longHistory(20)), ['pullup/data/1/sessions/2026-11', '[{"cut']]);
    await renderApp();
    await look(/could not be read/);
    await press('Start');
    await look('Set 1 of 5');
  },

  async unreadableStorage(look) {
    phoneStorage.reset([['pullup/head', '{"version":99}']]);
    await renderApp();
    await look('Something went wrong');
  },
};
