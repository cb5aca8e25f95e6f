import type { Page } from '@playwright/test';
import { longHistory, newTrainee, NOW } from '@test/logbooks';
import { listedTracks } from '@test/tunes';
import { button, expect, openApp, press, tap, test, text } from './support/app';
import { listedTitles, openMusic } from './support/music';

// A list that grows shorter while its rows are being reused or measured. Any uncaught error fails a test.

const slowDown = async (page: Page, rate: number) =>
  (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate });

/** Flings the list back and forth, and leaves it at its end. */
async function flingToEnd(page: Page) {
  await page.mouse.move(180, 400);
  for (const distance of [3000, -2000, 9000, -5000, 100_000, -900, 100_000])
    await page.mouse.wheel(0, distance);
}

const tunes = () => ({
  ...newTrainee(),
  tracks: listedTracks(70, (at) => `tune ${String(at).padStart(3, '0')}`),
});

test('holding Backspace in a search on a slow phone gives the list back', async ({ page }) => {
  await openMusic(page, [], { data: tunes() });
  const search = page.getByLabel('Search tracks');
  await search.focus();
  await slowDown(page, 6);
  for (const query of ['tune 011', 'tune 069x']) {
    await page.keyboard.type(query);
    for (let left = query.length; left > 0; left--) await page.keyboard.down('Backspace');
    await page.keyboard.up('Backspace');
    await expect(search).toHaveValue('');
    await expect.poll(async () => (await listedTitles(page)).slice(0, 2)).toEqual(['tune 000', 'tune 001']);
  }
});

test('the list may shrink in the frame after new rows are drawn, before they report their size', async ({
  page,
}) => {
  await openMusic(page, [], { data: tunes() });
  await expect(button(page, 'Options for tune 000')).toBeVisible();
  await page.getByLabel('Search tracks').evaluate(async (field) => {
    const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!;
    const type = (query) => (
      setValue.call(field, query),
      field.dispatchEvent(new Event('input', { bubbles: true }))
    );
    const afterPaint = () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => {
          const { port1, port2 } = new MessageChannel();
          port1.onmessage = resolve;
          port2.postMessage(null);
        }),
      );
    for (let round = 0; round < 15; round++)
      for (const query of ['tune 011', 'tune', 'no such', 'tune 0']) {
        type(query);
        await afterPaint();
      }
    type('tune 069');
  });
  await expect.poll(() => listedTitles(page)).toEqual(['tune 069']);
});

test('a searched track is removed after a fast scroll', async ({ page }) => {
  await openMusic(page, [], { data: tunes() });
  await expect(button(page, 'Options for tune 000')).toBeVisible();
  await flingToEnd(page);
  await page.getByLabel('Search tracks').fill('tune 06');
  for (const title of ['tune 069', 'tune 066']) {
    await press(page, `Options for ${title}`);
    await press(page, 'Remove');
    await press(page, 'Remove track');
    await expect(button(page, `Options for ${title}`)).toHaveCount(0);
  }
  await expect(text(page, '68 tracks')).toHaveCount(1);
});

test('the oldest workouts of a long History are deleted after a fast scroll', async ({ page }) => {
  await openApp(page, longHistory(200, NOW), { path: '/history' });
  await expect(text(page, '200 workouts logged')).toBeVisible();
  for (const left of [199, 198]) {
    await flingToEnd(page);
    await tap(button(page, /Week 1 · Day/).last());
    await press(page, 'Delete workout');
    await expect(text(page, `${left} workouts logged`)).toHaveCount(1);
  }
});
