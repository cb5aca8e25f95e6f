import { loadAsync } from 'expo-font';
import { fontFiles } from '@/data/fontFiles';

// A browser redraws text when its font arrives, so nothing waits. If one fails, the system's stands in.
void Promise.allSettled([loadAsync(fontFiles)]);

export const useShippedFonts = (): boolean => true;
