import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEstimate } from '@/hooks/useEstimate';
import { useAppSelector } from '@/hooks/useStore';
import { selectGoal, selectGoalReachedBy } from '@/store/levels/selectors';
import { distanceText, estimateLabel } from '@/training/coach/wording';
import { goalTitle } from '@/training/goal/currentGoal';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProgressLine } from './ProgressLine';

/** Home's line of progress: today's max, and how far the goal is. It opens the chart on Plans. */
export function EstimateCard(): ReactElement | null {
  const estimate = useEstimate();
  const goal = useAppSelector(selectGoal);
  // No road leads on from a goal that was reached until the trainee has chosen the next.
  const isReached = useAppSelector(selectGoalReachedBy) !== null;
  if (!estimate || goal.kind === 'first' || isReached) return null;
  const [label, distance] = [estimateLabel(estimate), distanceText(estimate, goal)];
  return (
    <Touchable
      role="link"
      aria-label={`${label} ${estimate.reps}. ${goalTitle(goal)}: ${distance}`}
      onPress={() => router.navigate('/plans')}
      className="flex-row items-center gap-4 rounded-card border border-hairline bg-card px-4 py-3 active:opacity-60"
    >
      <Text variant="largeFigure">{estimate.reps}</Text>
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="smallLabel">{label}</Text>
          <Text variant="small" tone="second">{`${goalTitle(goal)}: ${distance}`}</Text>
        </View>
        <ProgressLine share={estimate.reps / goal.reps} />
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Touchable>
  );
}
