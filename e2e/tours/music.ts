import { chooseFiles, field, press, tap } from '../support/app';
import { checkbox, file, openMusic, openPlayer, song } from '../support/music';
import type { Tours } from './types';

const songs = () => [song('One'), song('Two', 90), song('Three', 60)];

export const musicTours: Tours = {
  async music(page, look) {
    await openMusic(page);
    await look('Add tracks from your files.');
    await chooseFiles(page, 'Add tracks', [...songs(), file('empty.mp3', Buffer.alloc(0))]);
    await look(/^Added 3 tracks/);
    await press(page, 'Close report');
    await press(page, 'Options for One');
    await look('Edit title and artist');
    await press(page, 'Edit title and artist');
    await look('Edit track');
    await press(page, 'Cancel');
    await openPlayer(page);
    await look('Player');
    await press(page, 'Back');
    await press(page, 'Reorder');
    await look(/^Drag a track/);
    await page.goto('/music/options');
    await press(page, 'Choose a track');
    await look('Cancel');
    await press(page, 'Two The Bars');
    await press(page, 'Add another');
    await press(page, 'One The Bars');
    await look('Starts at 0:00 · next');
  },

  async mixes(page, look) {
    await openMusic(page, songs());
    await press(page, 'Close report');
    await press(page, /^Mixes/);
    await press(page, 'New mix');
    await field(page, 'Mix name').fill('Heavy songs for the last week');
    await look('Create mix');
    await press(page, 'Create mix');
    await look(/^Fill it/);
    await press(page, 'Choose tracks');
    await tap(checkbox(page, 'One'));
    await look('1 selected');
    await press(page, 'Add to mix');
    await look('Use for workouts');
    await press(page, 'Mix options');
    await look('Delete mix');
    await press(page, 'Close');
    await press(page, 'Back');
    await look('A workout plays');
    await press(page, 'Back');
    await press(page, 'Select');
    await press(page, 'Select all');
    await look('3 selected');
    await press(page, 'Add to mix');
    await look('New mix');
    await page.goto('/');
    await press(page, 'Start');
    await press(page, 'Change mix');
    await look('What plays');
  },
};
