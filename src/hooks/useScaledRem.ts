import { rem } from 'nativewind';
import { useLayoutEffect } from 'react';
import { useScreenSize } from './useScreenSize';

/** Makes a width in rem grow with the phone's text size, as in a browser. No text grows past double. */
export function useScaledRem(): void {
  const { fontScale } = useScreenSize();
  useLayoutEffect(() => rem.set(16 * Math.min(fontScale, 2)), [fontScale]);
}
