import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectGoalReachedBy } from '@/store/levels/selectors';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

/** Leads to the goal's page, from the test that reaches it until the next goal is chosen. */
export function GoalReached(): ReactElement | null {
  const test = useAppSelector(selectGoalReachedBy);
  if (!test) return null;
  return (
    <Card className="border-passed">
      <TickLabel>Goal reached</TickLabel>
      <Text variant="heading" tone="passed">{`${test.reps} pull-ups in a row`}</Text>
      <Text tone="second">See how far you have come, and choose what is next.</Text>
      <Button icon="award" label="See your journey" onPress={() => router.navigate('/goal')} />
    </Card>
  );
}
