import { useState, type ReactElement } from 'react';
import type { WorkoutDay } from '@/types/workout';
import { Notice } from '../ui/Notice';
import { TooSoonNotice } from './TooSoonNotice';

const WARM_UP = 'Warm up for 90 seconds: arm circles, a relaxed hang and a few shrugs.';
const LIGHTER =
  'Warm up, then take these few sets easily. They keep your streak, and the full day stays next. If you feel sharp pain, stop and seek medical advice.';

/** Shown until the first set is logged, which may be days after Start. */
export function OpeningNotices({ day }: { day: WorkoutDay }): ReactElement {
  const [shownAt] = useState(Date.now);
  return (
    <>
      <TooSoonNotice at={shownAt} />
      <Notice message={day.lighter ? LIGHTER : WARM_UP} />
    </>
  );
}
