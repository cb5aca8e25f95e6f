import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { selectLiveWorkout } from '@/store/selectors';
import { upcomingSet } from '@/training/liveWorkout';
import { dayTitle, setTitle } from '@/training/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

export function UnfinishedWorkoutCard(): ReactElement | null {
  const workout = useAppSelector(selectLiveWorkout);
  const { askToEnd } = useWorkoutControls();
  if (!workout) return null;
  const next = upcomingSet(workout);
  const setCount = workout.day.sets.length;
  return (
    <Card>
      <TickLabel>Under way</TickLabel>
      <ProgressMarks label="Sets logged" count={setCount} current={workout.sets.length} groupSize={1} />
      <Text variant="title" aria-level={2}>
        {dayTitle(workout.day)}
      </Text>
      {next && <Text tone="second">{`Next is ${setTitle(next, setCount).toLowerCase()}.`}</Text>}
      <Button kind="secondary" label="End or discard" onPress={() => void askToEnd(workout)} />
    </Card>
  );
}
