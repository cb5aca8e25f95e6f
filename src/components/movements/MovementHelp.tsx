import type { ReactElement } from 'react';
import type { LiveWorkout } from '@/types/workout';

export function MovementHelp(_props: { workout: LiveWorkout; isResting: boolean }): ReactElement | null {
  return null;
}
