import type { ReactElement } from 'react';
import type { Session } from '@/types/workout';

export function FinalTestResult(_props: { session: Session }): ReactElement | null {
  return null;
}
