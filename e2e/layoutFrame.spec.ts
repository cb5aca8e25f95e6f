import { longHistory } from '@test/logbooks';
import { button, expect, openApp, openTab, press, test } from './support/app';
import { shrinkScreenAndEnlargeText } from './support/fit';

for (const isSmall of [false, true]) {
  test(`a toast covers no footer, and moves none${isSmall ? ', at 320 px and 200% text' : ''}`, async ({
    page,
  }) => {
    if (isSmall) await shrinkScreenAndEnlargeText(page);
    const data = longHistory(3);
    await openApp(page, data, { path: `/session/${data.sessions[0].id}` });
    await press(page, 'Delete workout');
    const toast = page.getByRole('status').filter({ has: button(page, 'Dismiss') });
    await openTab(page, 'Home');
    const start = (await button(page, 'Start').boundingBox())!;
    const { y, height } = (await toast.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(start.y);
    await press(page, 'Dismiss');
    await expect(toast).toHaveCount(0);
    expect(await button(page, 'Start').boundingBox()).toEqual(start);
  });
}

test('the installed app keeps clear of the status bar and the home bar', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await openApp(page, longHistory(3));
  const bottomOf = async (control) => {
    const { y, height } = await control.boundingBox();
    return y + height;
  };
  expect((await button(page, 'Settings').boundingBox())!.y).toBeGreaterThanOrEqual(59 + 16);
  expect(await bottomOf(page.getByRole('tab', { name: 'Home' }))).toBe(844 - 34);
  await press(page, 'Start');
  expect(await bottomOf(button(page, 'Log set'))).toBeLessThanOrEqual(844 - 34);
});
