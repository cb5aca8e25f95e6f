import type { Page } from '@playwright/test';
import { newTrainee } from '@test/logbooks';
import { dailyReminders, reminder } from '@test/reminders';
import { button, expect, expectAccessible, openApp, press, tap, test, text } from './support/app';
import { reloadAt } from './support/reload';

const day = (page: Page, name: string) => page.getByRole('checkbox', { name });
const card = (page: Page, name: string) => page.getByRole('group', { name });

test('a browser keeps the list, and says that it cannot ring', async ({ page }) => {
  await openApp(page, newTrainee(), { path: '/settings' });
  await press(page, /Reminders/);
  await expect(text(page, /A browser cannot schedule reminders/)).toBeVisible();
  await press(page, 'Add reminder');
  await press(page, 'Save reminder');
  await expect(text(page, 'Choose at least one day.')).toBeVisible();
  await tap(day(page, 'Monday'));
  await page.getByLabel('Time').fill('');
  await press(page, 'Save reminder');
  await expect(text(page, 'Enter an hour and a minute.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Time').fill('07:00');
  await press(page, 'Save reminder');

  await press(page, 'Edit reminder, Monday at 07:00');
  await page.getByLabel('Time').fill('18:30');
  await tap(day(page, 'Friday'));
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save reminder');
  const saved = card(page, 'Mon, Fri at 18:30');
  await tap(saved.getByRole('switch'));
  await expectAccessible(page);
  await reloadAt(page, '/reminders');
  await expect(saved.getByRole('switch')).not.toBeChecked();

  await press(page, /^Delete reminder/);
  await expect(text(page, /No reminders yet/)).toBeVisible();
  await press(page, 'Undo');
  await expect(saved).toBeVisible();
});

test('the limit is explained, and a reminder past it is marked', async ({ page }) => {
  const reminders = [...dailyReminders(8), reminder('last', { hour: 20, weekdays: [1, 2, 3, 4] })];
  await openApp(page, { ...newTrainee(), reminders }, { path: '/reminders' });
  await expect(text(page, /53 times a week, which is the limit/)).toBeVisible();
  await expect(button(page, 'Add reminder')).toBeDisabled();
  await expect(card(page, 'Every day at 07:00')).toContainText('This one does not ring');

  await tap(card(page, 'Every day at 00:00').getByRole('switch'));
  await expect(text(page, /does not ring/)).toHaveCount(0);
  await press(page, /^Edit reminder.*20:00/);
  await tap(day(page, 'Friday'));
  await press(page, 'Save reminder');
  await expect(text(page, /needs 5, with room for 4/)).toBeVisible();
});
