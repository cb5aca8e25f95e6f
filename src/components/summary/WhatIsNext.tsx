import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { focuses } from '@/data/focuses';
import { useOffer } from '@/hooks/useOffer';
import { useAppSelector } from '@/hooks/useStore';
import { useSuggestedDay } from '@/hooks/useSuggestedDay';
import { toLocalDate } from '@/lib/calendar';
import { selectFreshAdjustment } from '@/store/coach/selectors';
import type { ActivePlan } from '@/training/enrollments';
import { AdjustmentCard } from '../coach/AdjustmentCard';
import { OfferCard } from '../coach/OfferCard';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { SetPills } from '../ui/SetPills';
import { Text } from '../ui/Text';

/** One card: the coach's change or question if there is one, and otherwise just the next workout. */
export function WhatIsNext({ active, workoutId }: { active: ActivePlan; workoutId: string }): ReactElement {
  const [today] = useState(() => toLocalDate(Date.now()));
  const suggested = useSuggestedDay(active, today);
  const adjustment = useAppSelector(selectFreshAdjustment);
  const offer = useOffer();
  const { day } = active;
  const when = ['today', 'tomorrow'].includes(suggested) ? suggested : `on ${suggested}`;
  const next = `${day.isTest ? 'the final test' : `week ${day.week}, day ${day.day}`}, ${when}`;

  if (offer) return <OfferCard offer={offer} active={active} />;
  if (adjustment?.workoutId === workoutId && !adjustment.wasRefused)
    return <AdjustmentCard adjustment={adjustment} active={active} caption={`Next is ${next}`} />;
  return (
    <Card>
      <TickLabel>Up next</TickLabel>
      <View className="gap-0.5">
        <Text variant="label">{next.charAt(0).toUpperCase() + next.slice(1)}</Text>
        {day.focus && (
          <Text variant="small" tone="second">
            {focuses[day.focus].purpose}
          </Text>
        )}
      </View>
      <SetPills day={day} />
    </Card>
  );
}
