import { chooseFiles, press } from '../support/app';
import { file, openMusic, song } from '../support/music';
import type { Tours } from './types';

export const musicTours: Tours = {
  async music(page, look) {
    await openMusic(page);
    await look('Add tracks from your files.');
    await chooseFiles(page, 'Add tracks', [song('One'), song('Two', 90), file('empty.mp3', Buffer.alloc(0))]);
    await look(/^Added 2 tracks/);
    await press(page, 'Close report');
    await press(page, 'Options for Two');
    await look('Move up');
    await press(page, 'Cancel');
    await press(page, 'Reorder');
    await look(/^Drag a track/);
    await page.goto('/music/options');
    await press(page, 'Choose a track');
    await look('Cancel');
    await press(page, 'Two The Bars');
    await look('Listen');
  },
};
