import type { ReactElement } from 'react';
import { useOffer } from '@/hooks/useOffer';
import { useAppSelector } from '@/hooks/useStore';
import { selectFreshAdjustment } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import type { RootState } from '@/store/types';
import type { Adjustment } from '@/types/plan';
import { AdjustmentCard } from './AdjustmentCard';
import { OfferCard } from './OfferCard';

/** An adjustment that no Summary has shown: one after a watch's workout, a past one or a correction. */
function selectUnannounced(state: RootState): Adjustment | null {
  const adjustment = selectFreshAdjustment(state);
  return adjustment && !adjustment.wasSeen && !adjustment.wasRefused ? adjustment : null;
}

/** The coach's one card on Home. */
export function CoachCard(): ReactElement | null {
  const active = useAppSelector(selectActivePlan);
  const adjustment = useAppSelector(selectUnannounced);
  const offer = useOffer();
  if (!active) return null;
  if (offer) return <OfferCard offer={offer} active={active} />;
  return adjustment && <AdjustmentCard adjustment={adjustment} active={active} />;
}
