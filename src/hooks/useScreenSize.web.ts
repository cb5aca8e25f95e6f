import { useState } from 'react';
import { Dimensions } from 'react-native';
import type * as phone from './useScreenSize';

const DEFAULT_FONT_PX = 16;

/** Measured once: a browser's window shrinks for the keyboard, which must not rearrange the screen. */
export const useScreenSize: typeof phone.useScreenSize = () => {
  const [size] = useState(() => ({
    ...Dimensions.get('window'),
    // react-native-web always answers 1, whatever the browser's text size.
    fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX,
  }));
  return size;
};
