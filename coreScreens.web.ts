import 'expo-router/entry';
import { letScreenDraw } from '@/db/letScreenDraw';
import { START_UP_MS } from '@/services/install/index.web';
// In a browser each route is fetched on demand. Naming these here puts the core job in the first download.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
import './app/onboarding';
import './app/workout';

const oneTapFromHome = [
  () => import('./app/(tabs)/plans'),
  () => import('./app/(tabs)/history'),
  () => import('./app/(tabs)/music'),
  () => import('./app/settings'),
];

// A route that has yet to be fetched opens as a blank page, which React holds for 300 ms. So these follow the
// start-up, one at a time and making way for taps. One that fails here is fetched again when it is opened.
setTimeout(async () => {
  for (const load of oneTapFromHome) await Promise.allSettled([letScreenDraw().then<unknown>(load)]);
}, START_UP_MS);
