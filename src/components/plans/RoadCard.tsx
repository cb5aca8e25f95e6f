import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import { useAppSelector } from '@/hooks/useStore';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax } from '@/store/selectors';
import { roadOf } from '@/training/coach/road';
import { personalGoal, roundsToGoal } from '@/training/fitting/outlook';
import { LadderFigures } from '../ladder/LadderFigures';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';
import { RoadChart } from './RoadChart';

export function RoadCard(): ReactElement {
  const book = useAppSelector(selectCoachBook);
  const max = useAppSelector(selectLatestMax);
  const road = useMemo(() => roadOf(book), [book]);
  const rounds = roundsToGoal(max);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TickLabel>{`Road to ${GOAL_REPS}`}</TickLabel>
        <Text variant="small" tone="quiet">
          <Text variant="largeFigure">{max}</Text>
          {road.tests.at(-1)?.estimated ? ' estimated max' : ' tested max'}
        </Text>
      </View>
      <RoadChart road={road} />
      {max < STRICT_FROM && <LadderFigures sessions={book.sessions} />}
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="small" tone="second" className="shrink grow basis-[8rem]">
          {rounds
            ? `${GOAL_REPS - max} to go: likely ${rounds.min} to ${rounds.max} rounds of six weeks.`
            : `You have reached ${GOAL_REPS}. Next mark: ${personalGoal(max)}.`}
        </Text>
        <Button label="Retest" kind="secondary" onPress={() => router.push('/retest')} />
      </View>
    </Card>
  );
}
