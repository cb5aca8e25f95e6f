import 'expo-router/entry';
import { runningStore } from '@/store/launch';
// In a browser each route is fetched on demand. Naming these here puts the core job in the first download.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
import './app/onboarding';
import './app/workout/index';
import './app/workout/summary';

runningStore();
