import { useFonts } from 'expo-font';
import { fontFiles } from '@/data/fontFiles';

/** True once text can be drawn. If a font fails, the system's stands in. */
export function useShippedFonts(): boolean {
  const [isLoaded, error] = useFonts(fontFiles);
  return isLoaded || error !== null;
}
