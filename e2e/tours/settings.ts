import { backupText, bytesOf } from '@test/backups';
import { graduate } from '@test/customPlans';
import { longHistory, newTrainee } from '@test/logbooks';
import { reminder } from '@test/reminders';
import { chooseFiles, field, openApp, press, tap } from '../support/app';
import { enterCode, turnOnPasscode } from '../support/lock';
import { file } from '../support/music';
import type { Tours } from './types';

export const settingsTours: Tours = {
  async planEditor(page, look) {
    await openApp(page, graduate(), { path: '/plan-editor' });
    await field(page, 'Weeks').fill('12');
    await press(page, 'Save plan');
    await look(/^Enter a name/);
    await press(page, 'Copy day 1');
    await look('Every day of the plan');
    await press(page, 'Cancel');
    await field(page, 'Plan name').fill('Twelve weeks of ladders, light and often');
    await press(page, 'Save plan');
    await look('Activate this plan');
  },

  async settings(page, look) {
    const reminders = [reminder('days', { weekdays: [1, 3, 5] })];
    await openApp(page, { ...longHistory(3), reminders }, { path: '/settings' });
    await press(page, 'Reset all data');
    await look('Erase everything');
    await press(page, 'Cancel');
    await look('Reset all data');
    await press(page, /Reminders/);
    await look('Add reminder');
    await press(page, 'Add reminder');
    await tap(page.getByRole('checkbox', { name: 'Monday' }));
    await press(page, 'Save reminder');
    await look(/^You already have a reminder/);
    await page.goto('/backup/wifi');
    await look(/cannot accept connections/);
    await page.goto('/backup');
    await look('Restore from file');
    await chooseFiles(page, 'Restore from file', [file('backup.json', bytesOf(backupText(longHistory(2))))]);
    await look('Replace my data');
  },

  async lock(page, look) {
    await openApp(page, newTrainee(), { path: '/settings' });
    await turnOnPasscode(page);
    await press(page, 'Change passcode');
    await look(/current passcode/);
    await page.goto('/');
    await look('Enter your passcode');
    for (let count = 0; count < 5; count++) await enterCode(page, '0000');
    await look(/^Try again in/);
    await press(page, 'Forgot your passcode?');
    await look('Back to the keypad');
  },
};
