import { useState, type ReactElement } from 'react';
import type { WorkoutDay } from '@/types/workout';
import { Notice } from '../ui/Notice';
import { TooSoonNotice } from './TooSoonNotice';

// Shown until the first set is logged, which may be days after Start.

export const WarmUpNotice = (): ReactElement => (
  <Notice message="Warm up for 90 seconds: arm circles, a relaxed hang and a few shrugs." />
);

/** What the trainee must see before starting, on a screen of any height. */
export function SafetyNotice({ day }: { day: WorkoutDay }): ReactElement {
  const [shownAt] = useState(Date.now);
  return day.lighter ? (
    <Notice message="These easy sets keep your streak, and the full day stays next. If you feel sharp pain, stop and seek medical advice." />
  ) : (
    <TooSoonNotice at={shownAt} />
  );
}
