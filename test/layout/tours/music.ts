import { act } from 'expo-router/testing-library';
import { pickNext } from '../../fakes/expo-document-picker';
import { newTrainee } from '../../logbooks';
import { song } from '../../music/listening';
import { passSeconds } from '../../phone';
import { press, renderApp } from '../../renderApp';
import { choose, goTo, type, type Tours } from './steps';

async function addSongs(...others) {
  pickNext([song('A long title for a short song'), song('Two', 90), ...others]);
  await press('Add tracks');
}

export const musicTours: Tours = {
  async music(look) {
    await renderApp(newTrainee(), '/music');
    await look('Add tracks');
    await addSongs({ name: 'empty.mp3', content: '' });
    await look(/^Added 2 tracks/);
    await press('Close report');
    await press('Options for Two');
    await look('Edit title and artist');
    await press(/Edit title and artist/);
    await look('Edit track');
    await press('Cancel');
    await press('Play');
    await press('Reorder');
    await look(/^Drag a track/);
    await goTo('/music/player');
    await look('Player');
    await goTo('/music/options');
    await press('Choose a track');
    await look('Cancel');
    await press(/Two/);
    await press('Add another');
    await press(/A long title/);
    await look('Starts at 0:00 · next');
    await goTo('/');
    await look('Total reps');
    await press('Start');
    await look('Set 1 of 5');
    await press('Log set');
    await look('Skip rest');
  },

  async mixes(look) {
    await renderApp(newTrainee(), '/music');
    await addSongs();
    await press('Close report');
    await press(/Mixes/);
    await press('New mix');
    await type('Mix name', 'Heavy songs for the last week');
    await look('Create mix');
    await press('Create mix');
    await look(/^Fill it/);
    await press('Choose tracks');
    await choose('checkbox', /Two/);
    await look('1 selected');
    await press('Add to mix');
    await look('Use for workouts');
    await press('Mix options');
    await look('Delete mix');
    await press('Close');
    await press('Back');
    await look('A workout plays');
    await press('Back');
    await press('Select');
    await press('Select all');
    await look('2 selected');
    await press('Add to mix');
    await look('New mix');
    await press('Close');
    await goTo('/');
    await press('Start');
    await press('Change mix');
    await look('What plays');
  },

  async handsFree(look) {
    await renderApp(newTrainee(), '/music');
    await addSongs();
    await goTo('/');
    await press('Start hands-free');
    await look('Skip warm-up');
    await press('Skip warm-up');
    await press('Pause workout');
    await look('Paused · Set 1 of 5');
    await press('Log set');
    await look('Skip rest');
    await press('Leave hands-free');
    await look('Go on by hand');
    await press('Stay hands-free');
    await press('Resume workout');
    await act(() => passSeconds(20 * 60));
    await look('How many in the last set?');
    await press('Back');
    await look(/not saved yet/);
  },
};
