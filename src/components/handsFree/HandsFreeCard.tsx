import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeline } from '@/hooks/useTimeline';
import { useHandsFreeControls } from '@/hooks/useHandsFreeControls';
import { awaitsReview } from '@/training/handsFree/review';
import { stageAt, type HandsFreeWorkout } from '@/training/handsFree/timeline';
import { begunText } from '@/training/unfinished';
import { dayTitle } from '@/training/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

/** Home's card for a hands-free workout that is running, paused or waiting for its review. */
export function HandsFreeCard({ workout, now }: { workout: HandsFreeWorkout; now: number }): ReactElement {
  const { askToDiscard } = useHandsFreeControls();
  const { day, handsFree } = workout;
  const isFocused = useIsFocused();
  const isWaiting = useTimeline(workout, (at) => awaitsReview(workout, at), isFocused);
  const setsRun = useTimeline(workout, (at) => stageAt(workout, at)?.set.index ?? day.sets.length, isFocused);
  const state = isWaiting ? 'not saved yet' : handsFree.pause ? 'paused' : 'under way';
  return (
    <Card>
      <TickLabel>{`Hands-free · ${state}`}</TickLabel>
      <ProgressMarks label="Sets run" count={day.sets.length} current={setsRun} groupSize={1} />
      <Text variant="title" aria-level={2}>
        {dayTitle(day)}
      </Text>
      <Text tone="second">
        {`${begunText(workout, now)} ${isWaiting ? 'Resume to confirm your reps and save it.' : 'You confirm your reps at the end.'}`}
      </Text>
      <Button kind="danger" label="Discard" onPress={() => void askToDiscard()} />
    </Card>
  );
}
