import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;

export type TapGuard = (run: () => void) => (event: GestureResponderEvent) => void;

/** For a button that appears where another just was: the second half of a double tap must not press it. */
export function useSecondTapGuard(): TapGuard {
  const [shownAt] = useState(Date.now);
  return (run) => () => {
    if (Math.abs(Date.now() - shownAt) >= DOUBLE_TAP_MS) run();
  };
}
