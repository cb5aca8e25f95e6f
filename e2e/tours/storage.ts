import { longHistory } from '@test/logbooks';
import { openApp, press, seed } from '../support/app';
import type { Tours } from './types';

export const storageTours: Tours = {
  async trouble(page, look) {
    await seed(page, longHistory(20));
    await page.evaluate(() => localStorage.setItem('pullup/data/1/sessions/2026-11', '[{"cut'));
    await openApp(page);
    await look(/could not be read/);
    await press(page, 'OK');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Quota exceeded', 'QuotaExceededError');
      };
    });
    await press(page, 'Start');
    await look(/no storage space left/);
    await (await page.context().newPage()).goto('/');
    await look('Open in another tab');
    await page.evaluate(() => (localStorage['pullup/head'] = '{"version":99}'));
    await page.reload();
    await look('Something went wrong');
  },
};
