import { useMemo } from 'react';
import { HOUR_MS } from '@/lib/calendar';
import { selectEvidence } from '@/store/coach/selectors';
import { estimateAt, type Estimate } from '@/training/coach/estimate';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';
import { useWholeHistory } from './useWholeHistory';

/** Today's estimated max. Null until the history that it reads has loaded. */
export function useEstimate(): Estimate | null {
  const isLoaded = useWholeHistory();
  const evidence = useAppSelector(selectEvidence);
  const now = useNow(HOUR_MS);
  return useMemo(() => (isLoaded ? estimateAt(evidence, now) : null), [isLoaded, evidence, now]);
}
