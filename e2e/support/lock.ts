import type { Page } from '@playwright/test';
import { press, tap, text } from './app';

export async function enterCode(page: Page, code: string) {
  for (const digit of code) await press(page, digit);
}

/** From Settings, and back there. */
export async function turnOnPasscode(page: Page, code = '1234') {
  await tap(page.getByRole('switch', { name: 'Passcode' }));
  await enterCode(page, code);
  await text(page, 'Enter it once more').waitFor();
  await enterCode(page, code);
  await text(page, 'The passcode is on.').waitFor();
}
