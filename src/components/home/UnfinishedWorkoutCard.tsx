import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useAppSelector } from '@/hooks/useStore';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import { selectLiveWorkout } from '@/store/selectors';
import { isHandsFree } from '@/training/handsFree/timeline';
import { upcomingSet } from '@/training/liveWorkout';
import { begunText, doneSoFarText, hasWorkToSave, wasLeftOpen } from '@/training/unfinished';
import { dayTitle, setTitle } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { HandsFreeCard } from '../handsFree/HandsFreeCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressMarks } from '../ui/ProgressMarks';
import { TickLabel } from '../ui/Section';
import { Text } from '../ui/Text';

function LeftOpen({ workout, now }: { workout: LiveWorkout; now: number }): ReactElement {
  const { save, askToDiscard } = useWorkoutControls();
  const saveAsItIs = (): void => {
    save();
    showToast({ message: 'Workout saved to History.' });
  };
  return (
    <>
      <Text tone="second">{`${begunText(workout, now)} ${doneSoFarText(workout)}`}</Text>
      <View className="flex-row flex-wrap gap-2">
        {hasWorkToSave(workout) && (
          <Button kind="secondary" label="Save as it is" className="grow" onPress={saveAsItIs} />
        )}
        <Button kind="danger" label="Discard" className="grow" onPress={() => void askToDiscard()} />
      </View>
    </>
  );
}

function Paused({ workout }: { workout: LiveWorkout }): ReactElement {
  const { askToEnd } = useWorkoutControls();
  const next = upcomingSet(workout);
  return (
    <>
      {next && (
        <Text tone="second">{`Next is ${setTitle(next, workout.day.sets.length).toLowerCase()}.`}</Text>
      )}
      <Button kind="secondary" label="End or discard" onPress={() => void askToEnd()} />
    </>
  );
}

export function UnfinishedWorkoutCard({ now }: { now: number }): ReactElement | null {
  const workout = useAppSelector(selectLiveWorkout);
  if (!workout) return null;
  if (isHandsFree(workout)) return <HandsFreeCard workout={workout} now={now} />;
  const { day, sets } = workout;
  const isLeftOpen = wasLeftOpen(workout, now);
  return (
    <Card>
      <TickLabel>{`${isLeftOpen ? 'Left open' : 'Under way'}${day.lighter ? ' · lighter' : ''}`}</TickLabel>
      <ProgressMarks label="Sets logged" count={day.sets.length} current={sets.length} groupSize={1} />
      <Text variant="title" aria-level={2}>
        {dayTitle(day)}
      </Text>
      {isLeftOpen ? <LeftOpen workout={workout} now={now} /> : <Paused workout={workout} />}
    </Card>
  );
}
