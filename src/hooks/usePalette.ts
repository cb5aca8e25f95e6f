import { useColorScheme } from 'react-native';
import { palette, type Palette } from '@/data/palette';

/** For props that take a colour rather than a class: icons, SVG and charts. */
export const usePalette = (): Palette => palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
