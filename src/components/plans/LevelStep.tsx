import type { ReactElement } from 'react';
import type { Level } from '@/types/plan';

export function LevelStep(_props: {
  reps: number;
  level: Level;
  onChange: (level: Level) => void;
}): ReactElement | null {
  return null;
}
