import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { STRICT_FROM } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook, selectDoubt, selectEstimate, selectTimeline } from '@/store/coach/selectors';
import { selectGoal, selectGoalReachedBy } from '@/store/levels/selectors';
import { forecastText } from '@/training/coach/forecast';
import { roadOf } from '@/training/coach/road';
import { estimateLabel } from '@/training/coach/wording';
import { currentGoal, goalTitle } from '@/training/goal/currentGoal';
import { ladderFigures } from '@/training/ladder/progress';
import { LadderFigures } from '../ladder/LadderFigures';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { RoadChart } from './RoadChart';

export function RoadCard(): ReactElement | null {
  const book = useAppSelector(selectCoachBook);
  const timeline = useAppSelector(selectTimeline);
  const estimate = useAppSelector(selectEstimate);
  const goal = useAppSelector(selectGoal);
  const isReached = useAppSelector(selectGoalReachedBy) !== null;
  const isSettled = useAppSelector(selectDoubt) === null;
  const road = useMemo(() => roadOf(book, timeline), [book, timeline]);
  if (!estimate || goal.kind === 'first') return null;
  // Until the next goal is chosen, the chart keeps the one that the trainee set out for.
  const drawn = isReached ? currentGoal(book.profile, book.profile?.initialTestReps || 1) : goal;
  const awaitsChoice = isReached && isSettled;
  const outlook = forecastText(timeline, drawn) ?? 'Test now and then, to see that it holds.';
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{awaitsChoice ? 'Goal reached' : goalTitle(drawn)}</TickLabel>
        <Text variant="small" tone="quiet">
          <Text variant="largeFigure">{estimate.reps}</Text>
          {` ${estimateLabel(estimate).toLowerCase()}`}
        </Text>
      </View>
      <RoadChart road={road} goal={drawn.reps} />
      {estimate.reps < STRICT_FROM && <LadderFigures figures={ladderFigures(book.sessions)} />}
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="small" tone="second" className="grow basis-[7rem]">
          {awaitsChoice ? 'Keep it up, or go on to more.' : outlook}
        </Text>
        {awaitsChoice ? (
          <Button label="Next goal" kind="secondary" onPress={() => router.navigate('/goal')} />
        ) : (
          <Button label="Retest" kind="secondary" onPress={() => router.push('/retest')} />
        )}
      </View>
    </Card>
  );
}
