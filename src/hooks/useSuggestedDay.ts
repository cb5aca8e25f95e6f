import { selectPastTests } from '@/store/selectors';
import { selectLastSession } from '@/store/workout/selectors';
import type { ActivePlan } from '@/training/enrollments';
import { dayName, daysUntilNext, gapBefore } from '@/training/restDays';
import { useAppSelector } from './useStore';

/** When the plan's next workout is best done: "today", "tomorrow" or a weekday. */
export function useSuggestedDay(active: ActivePlan, today: string): string {
  const last = useAppSelector(selectLastSession);
  const test = useAppSelector(selectPastTests).at(-1);
  return dayName(daysUntilNext(last, test, gapBefore(active), today), today);
}
