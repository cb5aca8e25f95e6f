import { lastSetOf, traineeAfter } from '@test/coaching';
import { field, openApp, press } from '../support/app';
import type { Tours } from './types';

export const coachTours: Tours = {
  async coach(page, look) {
    await openApp(page, traineeAfter(8, [lastSetOf(8), lastSetOf(9)]));
    await look('Use harder targets');
    await press(page, 'See every day');
    await look('The days ahead');
    await page.goto('/retest');
    await look('Save result');
    await field(page, 'Max reps').fill('12');
    await press(page, 'Save result');
    await look('Refit my plan');
  },
};
