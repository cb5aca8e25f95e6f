import type { ReactElement } from 'react';

export function SoundSwitches(): ReactElement | null {
  return null;
}
