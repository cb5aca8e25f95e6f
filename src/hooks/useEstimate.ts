import { selectEstimate } from '@/store/coach/selectors';
import type { Estimate } from '@/training/coach/estimate';
import { useAppSelector } from './useStore';
import { useWholeHistory } from './useWholeHistory';

/** Today's estimated max. Null until the history that it reads has loaded. */
export function useEstimate(): Estimate | null {
  const isLoaded = useWholeHistory();
  return useAppSelector((state) => (isLoaded ? selectEstimate(state) : null));
}
