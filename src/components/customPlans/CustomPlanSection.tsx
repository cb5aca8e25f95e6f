import type { ReactElement } from 'react';

export function CustomPlanSection(): ReactElement | null {
  return null;
}
