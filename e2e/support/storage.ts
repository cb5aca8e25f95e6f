import type { Page } from '@playwright/test';

/** Puts raw keys and values in storage, without starting the app. */
export async function seedEntries(page: Page, entries: [string, string][]) {
  await page.goto('/icon-192.png');
  await page.evaluate((all) => all.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
}

/** Takes up all but `room` characters of the browser's real quota, under the key "filler". */
export const fillStorage = (page: Page, room = 0) =>
  page.evaluate((free) => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // That much does not fit, so half is tried next.
      }
    }
    localStorage.filler = localStorage.filler.slice(free);
  }, room);
