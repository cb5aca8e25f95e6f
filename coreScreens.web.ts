import 'expo-router/entry';
import { START_UP_MS } from '@/services/install/index.web';
// In a browser each route is fetched on demand. Naming these here puts the core job in the first download.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
import './app/onboarding';
import './app/workout';

// A route that has yet to be fetched opens as a blank page, which React holds for 300 ms. These are one tap
// from Home, so they follow the start-up. One that fails here is fetched again when it is opened.
setTimeout(() => {
  void Promise.allSettled([
    import('./app/(tabs)/plans'),
    import('./app/(tabs)/history'),
    import('./app/(tabs)/music'),
    import('./app/settings'),
  ]);
}, START_UP_MS);
