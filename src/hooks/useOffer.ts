import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { HOUR_MS } from '@/lib/calendar';
import { offerAnswered } from '@/store/coach/rules';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectIsTraining } from '@/store/selectors';
import { currentOffer, type Offer } from '@/training/coach/offers';
import { useNow } from './useNow';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWholeHistory } from './useWholeHistory';

export interface OpenOffer extends Offer {
  answer: (accepted: boolean) => void;
}

/** What the coach has to ask. Null until the history has loaded, and during a workout. */
export function useOffer(): OpenOffer | null {
  const dispatch = useAppDispatch();
  const isLoaded = useWholeHistory();
  const book = useAppSelector((state) =>
    isLoaded && !selectIsTraining(state) ? selectCoachBook(state) : null,
  );
  const now = useNow(HOUR_MS, useIsFocused());
  return useMemo(() => {
    const offer = book && currentOffer(book, now);
    if (!offer) return null;
    // At the time that the offer was worked out, so that what is accepted is what was shown.
    const answer = (accepted: boolean): void =>
      void dispatch(offerAnswered({ offer: offer.kind, accepted, now }));
    return { ...offer, answer };
  }, [book, now, dispatch]);
}
