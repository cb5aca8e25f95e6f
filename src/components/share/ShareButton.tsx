import type { ReactElement } from 'react';
import type { Session } from '@/types/workout';

export function ShareButton(_props: { session: Session; className?: string }): ReactElement | null {
  return null;
}
