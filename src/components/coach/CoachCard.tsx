import { router, useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { offerAnswered } from '@/store/coach/rules';
import { selectCoachBook, selectIsTraining } from '@/store/coach/selectors';
import { selectActivePlan } from '@/store/selectors';
import { HOUR_MS } from '@/lib/calendar';
import { currentOffer } from '@/training/coach/offers';
import type { OfferKind } from '@/types/plan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ProposedTargets } from './ProposedTargets';

const KEEP = 'Keep my targets';
const wording: Record<OfferKind, { title: string; accept?: string; decline: string }> = {
  harder: { title: 'Ready for more?', accept: 'Use harder targets', decline: KEEP },
  back: { title: 'Go back a week?', accept: 'Go back a week', decline: 'Stay on this day' },
  lighter: { title: 'Try lighter targets?', accept: 'Use lighter targets', decline: KEEP },
  return: { title: 'Welcome back', accept: 'Ease back in', decline: KEEP },
  refit: { title: 'Refit your plan?', accept: 'Refit my plan', decline: KEEP },
  stuck: { title: 'This day is not coming yet', decline: 'Got it' },
  test: { title: 'Test when you can', decline: 'Keep the estimate' },
};

function Advice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectCoachBook);
  const active = useAppSelector(selectActivePlan);
  const now = useNow(HOUR_MS, useIsFocused());
  const offer = useMemo(() => currentOffer(book, now), [book, now]);
  if (!offer || !active) return null;

  const { kind, reason, proposal } = offer;
  const { title, accept, decline } = wording[kind];
  const answer = (accepted: boolean): void => {
    // At the time that the offer was worked out, so that what is accepted is what was shown.
    dispatch(offerAnswered({ offer: kind, accepted, now }));
    if (accepted) showToast({ message: 'Your plan is updated.' });
  };
  return (
    <Card role="region" aria-label="Coach">
      <TickLabel>Coach</TickLabel>
      <View className="gap-1">
        <Text variant="heading">{title}</Text>
        <Text tone="second">{reason}</Text>
      </View>
      {proposal && <ProposedTargets proposal={proposal} current={active.day} />}
      <View className="flex-row flex-wrap gap-2">
        {proposal && accept && <Button label={accept} onPress={() => answer(true)} className="shrink grow" />}
        {(kind === 'return' || kind === 'test') && (
          <Button
            label="Test my max"
            kind="secondary"
            onPress={() => router.push('/retest')}
            className="shrink grow"
          />
        )}
        {kind === 'stuck' && !active.plan.builtIn && (
          <Button
            label="Edit the plan"
            onPress={() => router.push({ pathname: '/plan-editor', params: { id: active.plan.id } })}
            className="shrink grow"
          />
        )}
        <Button label={decline} kind="quiet" onPress={() => answer(false)} className="shrink grow" />
      </View>
    </Card>
  );
}

export function CoachCard(): ReactElement | null {
  const isLoaded = useWholeHistory();
  const isTraining = useAppSelector(selectIsTraining);
  return isLoaded && !isTraining ? <Advice /> : null;
}
