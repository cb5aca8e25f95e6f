import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { newTrainee, NOW, trained } from '@test/logbooks';
import { expect, expectAccessible, openApp, press, test, text } from './support/app';
import { doWorkout } from './support/training';

const openWorkout = (page: Page) => openApp(page, trained(newTrainee()), { path: `/session/workout-${NOW}` });

test('a browser with no share sheet copies the text and downloads the image', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.canShare');
  await openApp(page, newTrainee());
  await doWorkout(page);
  await press(page, 'Share');
  await expect(text(page, 'Share this workout')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Share as text');
  await expect(text(page, 'Copied. Paste it into a message.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^I did \d+ pull-ups on Wednesday 6 January/,
  );

  await press(page, 'Dismiss');
  await press(page, 'Share');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share as image')]);
  expect(download.suggestedFilename()).toBe('pull-ups-2027-01-06.png');
  const png = readFileSync(await download.path());
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  // A blank card of this size compresses to about 3 kB.
  expect(png.length).toBeGreaterThan(8000);
});

test("a browser's own share sheet gets the text or the image, and a failure is shown", async ({ page }) => {
  const shared: string[] = [];
  await page.exposeFunction('received', (what: string) => shared.push(what));
  await page.addInitScript(() => {
    let calls = 0;
    navigator.canShare = () => true;
    navigator.share = async ({ text, files }) => {
      if (calls++ === 0) throw new DOMException('The target refused it', 'DataError');
      await window['received'](text ?? files[0].type);
    };
  });
  await openWorkout(page);
  await press(page, 'Share');
  await press(page, 'Share as text');
  await expect(page.getByRole('alert')).toContainText('The target refused it');
  await press(page, 'Share as text');
  await press(page, 'Share');
  await press(page, 'Share as image');
  await expect
    .poll(() => shared)
    .toEqual([expect.stringContaining('Intermediate · Week 1 · Day 1'), 'image/png']);
});
