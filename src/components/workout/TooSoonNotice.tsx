import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectLastSession } from '@/store/workout/selectors';
import { isTooSoon } from '@/training/restDays';
import { Notice } from '../ui/Notice';

/** Training again within 24 hours is allowed, so this only warns. */
export function TooSoonNotice({ at }: { at: number }): ReactElement | null {
  if (!isTooSoon(useAppSelector(selectLastSession), at)) return null;
  return (
    <Notice
      tone="caution"
      message="Your last workout was less than 24 hours ago. Strength grows while you rest."
    />
  );
}
