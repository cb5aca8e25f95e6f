import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePlanActivation } from '@/hooks/usePlanActivation';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectCoachBook,
  selectDoubt,
  selectFittingMax,
  selectLevelPlans,
  selectPatternAfterFlatRound,
} from '@/store/coach/selectors';
import { selectLatestMax } from '@/store/selectors';
import { nextRoundNumber } from '@/training/coach/nextRound';
import { patternReason } from '@/training/fitting/patterns';
import { contentText } from '@/training/fitting/planWording';
import { levelFor } from '@/training/maxes';
import { Button } from '../ui/Button';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { DoubtQuestion } from './DoubtQuestion';
import { ProposedTargets } from './ProposedTargets';

function RoundProposal(): ReactElement {
  const max = useAppSelector(selectFittingMax);
  const tested = useAppSelector(selectLatestMax);
  const plan = useAppSelector(selectLevelPlans)[levelFor(max)];
  const pattern = useAppSelector(selectPatternAfterFlatRound);
  const number = nextRoundNumber(useAppSelector(selectCoachBook));
  const { activate } = usePlanActivation();
  const [day] = plan.days;
  const source = max === tested ? '' : ' That is what your recent tests and workouts point to together.';
  return (
    <>
      <View className="gap-1">
        <Text variant="heading">{`Round ${number}: ${plan.name}`}</Text>
        <Text tone="second">{`${contentText(max)}${source}`}</Text>
        {pattern && (
          <Text tone="second">{`The last round brought no clear gain. ${patternReason(pattern)}`}</Text>
        )}
      </View>
      {day && <ProposedTargets proposal={{ plan, day }} caption="The first workout" />}
      <Button label={`Start round ${number}`} onPress={() => activate(plan)} />
    </>
  );
}

/** The next round, fitted to the estimate, once any doubt about the last test is settled. It goes inside a card. */
export function NextRound(): ReactElement {
  const doubt = useAppSelector(selectDoubt);
  return (
    <>
      <TickLabel>{doubt ? 'Coach' : 'Up next'}</TickLabel>
      {doubt ? <DoubtQuestion doubt={doubt} /> : <RoundProposal />}
    </>
  );
}
