import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax } from '@/store/selectors';
import { nextRoundNumber, planAtLevel } from '@/training/coach/nextRound';
import { contentText, outlookText } from '@/training/fitting/planWording';
import { levelFor } from '@/training/maxes';
import { Button } from '../ui/Button';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { ProposedTargets } from './ProposedTargets';

/** The next round, fitted to the latest max. It goes inside a card. */
export function NextRound(): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const max = useAppSelector(selectLatestMax);
  const { activate } = usePlanActivation();
  const plan = planAtLevel(book, levelFor(max));
  const [day] = plan.days;
  const number = nextRoundNumber(book);
  return (
    <>
      <TickLabel>Up next</TickLabel>
      <View className="gap-1">
        <Text variant="heading">{`Round ${number}: ${plan.name}`}</Text>
        <Text tone="second">{contentText(max)}</Text>
        <Text variant="small" tone="quiet">
          {outlookText(max)}
        </Text>
      </View>
      {day && <ProposedTargets proposal={{ plan, day }} />}
      <Button label={`Start round ${number}`} onPress={() => activate(plan)} />
    </>
  );
}
