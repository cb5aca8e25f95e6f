import type { ReactElement } from 'react';

export function MiniPlayer(_props: { placement: 'tabs' | 'workout' }): ReactElement | null {
  return null;
}
