import type { Page } from '@playwright/test';
import { newTrainee, trained } from '@test/logbooks';
import { turnOnPasscode } from './support/lock';
import { button, expect, expectAccessible, openApp, press, tap, test, text } from './support/app';

const weight = (page: Page) => page.getByRole('textbox', { name: 'Body weight' });
const chooseUnit = (page: Page, name: string) => tap(page.getByRole('radio', { name }));

const stored = (page: Page, slot: string) =>
  page.evaluate(
    (name) => JSON.parse(Object.entries(localStorage).find(([key]) => key.includes(`/${name}`))![1]),
    slot,
  );

test('165 lb is still 165 lb after ten switches of unit, and calories are unchanged', async ({ page }) => {
  const data = trained(newTrainee());
  await openApp(page, data, { path: '/settings' });
  await chooseUnit(page, 'lb');
  await weight(page).fill('165');
  await press(page, 'Save weight');
  for (let pair = 0; pair < 5; pair++) {
    await chooseUnit(page, 'kg');
    await expect(weight(page)).toHaveValue('74.84');
    await chooseUnit(page, 'lb');
  }
  await page.reload();
  await expect(weight(page)).toHaveValue('165');
  expect((await stored(page, 'profile')).weightKg).toBe(165 * 0.45359237);
  expect(await stored(page, 'sessions')).toEqual(data.sessions);
});

test('a weight out of range is refused, and an unsaved one is not lost unasked', async ({ page }) => {
  await openApp(page, newTrainee());
  await press(page, 'Settings');
  for (const typed of ['', '0', '935']) {
    await weight(page).fill(typed);
    await press(page, 'Save weight');
    await expect(text(page, 'Enter a weight from 20 to 400 kg.')).toBeVisible();
  }
  await expect(text(page, /does not encrypt your data/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
  await expectAccessible(page);
  await weight(page).fill('65,5');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await weight(page).press('Enter');
  await expect(weight(page)).toHaveValue('65.5');
});

test('Reset all data asks first, then leaves a fresh install', async ({ page }) => {
  await openApp(page, trained(newTrainee()));
  await press(page, 'Settings');
  await turnOnPasscode(page);
  await press(page, 'Reset all data');
  await expectAccessible(page);
  await press(page, 'Cancel');
  await weight(page).fill('80');
  await press(page, 'Reset all data');
  await press(page, 'Erase everything');
  await expect(page).toHaveURL('/onboarding');
  await expect(button(page, 'Continue')).toBeVisible();
  expect(
    (await page.evaluate(() => Object.keys(localStorage))).filter(
      (key) => /data|passcode/.test(key) && !key.endsWith('/format'),
    ),
  ).toEqual([]);

  await page.goto('/settings');
  await expect(button(page, 'Restore from file')).toBeVisible();
  await expect(weight(page)).toHaveCount(0);
});
