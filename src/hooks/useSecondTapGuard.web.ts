import type { TapGuard } from './useSecondTapGuard';

/** A browser numbers the clicks of a double tap itself. */
const guard: TapGuard = (run) => (event) => {
  if (!((event.nativeEvent as unknown as UIEvent).detail > 1)) run();
};

export const useSecondTapGuard = (): TapGuard => guard;
