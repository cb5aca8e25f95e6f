import type { ReactElement } from 'react';

export function WatchSection(): ReactElement | null {
  return null;
}
