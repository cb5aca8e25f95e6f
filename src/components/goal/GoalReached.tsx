import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectDoubt } from '@/store/coach/selectors';
import { selectGoalReachedBy } from '@/store/levels/selectors';
import { selectActivePlan } from '@/store/selectors';
import { DoubtQuestion } from '../coach/DoubtQuestion';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

/** Leads to the goal's page, from the test that reaches it until the next goal is chosen. */
export function GoalReached(): ReactElement | null {
  const test = useAppSelector(selectGoalReachedBy);
  // A plan under way has a main action of its own.
  const kind = useAppSelector(selectActivePlan) ? 'secondary' : 'primary';
  const doubt = useAppSelector(selectDoubt);
  if (!test) return null;
  // A result that may be a typing slip is settled before it is cheered.
  if (doubt?.test.id === test.id) {
    return (
      <Card>
        <TickLabel>Coach</TickLabel>
        <DoubtQuestion doubt={doubt} />
      </Card>
    );
  }
  return (
    <Card className="border-passed">
      <TickLabel>Goal reached</TickLabel>
      <Text variant="heading" tone="passed">{`${test.reps} pull-ups in a row`}</Text>
      <Text tone="second">See how far you have come, and choose what is next.</Text>
      <Button kind={kind} icon="award" label="See your journey" onPress={() => router.navigate('/goal')} />
    </Card>
  );
}
