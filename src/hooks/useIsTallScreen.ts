import { useState } from 'react';
import { Dimensions } from 'react-native';

/** Measured once: a browser's window shrinks for the keyboard, which must not rearrange the screen. */
export function useIsTallScreen(): boolean {
  const [{ height, fontScale }] = useState(() => Dimensions.get('window'));
  return height / fontScale >= 760;
}
