import type { ReactElement } from 'react';

export function NoPlanCard(): ReactElement | null {
  return null;
}
