import { expect, expectAccessible, openApp, press, test, text } from './support/app';
import { reloadAt } from './support/reload';
import { onboard } from './support/training';

test('70 kg and 4 reps lead to the Beginner plan at week 1 day 1, which outlasts a reload', async ({
  page,
}) => {
  await openApp(page);
  await onboard(page, { weight: '70', reps: '4' });
  await expect(text(page, 'Week 1 · Day 1')).toBeVisible();
  await expect(text(page, 'Beginner')).toBeVisible();
  await expect(text(page, /Starting tomorrow/)).toBeVisible();
  await expectAccessible(page);
  await reloadAt(page, '/');
  await expect(text(page, 'Week 1 · Day 1')).toBeVisible();
});

test('wrong answers are refused with their range, and going back keeps what was typed', async ({ page }) => {
  await openApp(page);
  const weight = page.getByRole('textbox', { name: 'Body weight' });
  for (const typed of ['', '0', '935']) {
    await weight.fill(typed);
    await press(page, 'Continue');
    await expect(page.getByRole('alert')).toHaveText('Enter a weight from 20 to 400 kg.');
  }
  await expectAccessible(page);
  await weight.fill('65,5');
  await press(page, 'Continue');

  await page.getByRole('textbox', { name: 'Max reps' }).fill('101');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 100.');
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(weight).toHaveValue('65,5');

  await onboard(page, { weight: '65,5', reps: '12' });
  await expect(text(page, 'Advanced')).toBeVisible();
  expect(await page.evaluate(() => JSON.parse(localStorage['pullup/data/1/profile']).weightKg)).toBe(65.5);
});

test('a link into the app leads a new trainee to onboarding', async ({ page }) => {
  await openApp(page, undefined, { path: '/workout' });
  await expect(page.getByRole('textbox', { name: 'Body weight' })).toBeVisible();
});
