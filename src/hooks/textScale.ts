import { PixelRatio } from 'react-native';

/** How much the system enlarges text. */
export const textScale = (): number => PixelRatio.getFontScale();
