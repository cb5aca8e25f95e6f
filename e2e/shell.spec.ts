import { newTrainee } from '@test/logbooks';
import { expect, expectAccessible, openApp, openTab, press, test, text } from './support/app';

test('the tabs lead to each part of the app', async ({ page }) => {
  await openApp(page, newTrainee());
  for (const name of ['Plans', 'History', 'Music']) {
    await openTab(page, name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
});

test('an unknown address leads back Home', async ({ page }) => {
  await openApp(page, newTrainee(), { path: '/nowhere' });
  await expect(text(page, 'No such page')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Go to Home');
  await expect(page).toHaveURL('/');
});
