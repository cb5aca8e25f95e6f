import type { KeyboardEvent } from 'react';

/** In a browser, Pressable answers Space only on buttons. Spread this on a switch, radio, checkbox or tab. */
export const onSpaceKey = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    press();
  },
});
