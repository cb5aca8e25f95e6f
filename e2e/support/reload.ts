import { expect, type Page } from '@playwright/test';

/**
 * Reloads once the address is `path`. A screen changes before the address does, so a bare reload after
 * leaving one may open the screen that was left.
 */
export async function reloadAt(page: Page, path: string) {
  await expect(page).toHaveURL(({ pathname }) => pathname === path);
  await page.reload();
}
