import { useState } from 'react';
import { Dimensions } from 'react-native';
import { textScale } from './textScale';

/** Measured once: a browser's window shrinks for the keyboard, which must not rearrange the screen. */
export function useIsTallScreen(): boolean {
  const [isTall] = useState(() => Dimensions.get('window').height / textScale() >= 760);
  return isTall;
}
