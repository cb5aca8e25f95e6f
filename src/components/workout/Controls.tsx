import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import type { UpcomingSet } from '@/training/liveWorkout';
import { repsOf, targetOf } from '@/training/wording';
import type { WorkoutDay } from '@/types/workout';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { RepField, RepStepper } from './RepStepper';
import { RestStepper } from './RestStepper';

function BottomRow({ next, children }: { next: UpcomingSet; children: ReactNode }): ReactElement {
  const { undo } = useWorkoutControls();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        size="large"
        kind="secondary"
        icon="corner-up-left"
        label="Undo"
        disabled={next.index === 0}
        onPress={undo}
      />
      <View className="flex-1">{children}</View>
    </View>
  );
}

export function SetControls({
  next,
  day,
  count,
}: {
  next: UpcomingSet;
  day: WorkoutDay;
  count: RepCount;
}): ReactElement {
  const { log } = useWorkoutControls();
  const logCount = (): void => {
    if (count.reps !== undefined) log(next.index, count.reps);
  };
  const maxEffortTarget = `${day.isTest ? 'Goal:' : 'At least'} ${next.targetReps}`;
  return (
    <>
      <RepStepper count={count} labels={['Remove a rep', 'Add a rep']}>
        <Text
          variant={next.aim || (next.toBeat && !day.isTest) ? 'tiny' : 'control'}
          tone="second"
          className="text-center"
        >
          {next.isMaxEffort ? maxEffortTarget : `Target: ${repsOf(next.targetReps, next.movement)}`}
        </Text>
        {next.index === day.sets.length - 1 && (
          <RepField label="Reps done" count={count} onSubmit={logCount} />
        )}
      </RepStepper>
      <BottomRow next={next}>
        <Button size="large" label="Log set" disabled={count.reps === undefined} onPress={logCount} />
      </BottomRow>
    </>
  );
}

export function RestControls({ next }: { next: UpcomingSet }): ReactElement {
  const { skipRest, shiftRest } = useWorkoutControls();
  return (
    <>
      <RestStepper onShift={shiftRest} onSkip={skipRest} />
      <BottomRow next={next}>
        <View className="min-h-16 justify-center rounded-button bg-well px-3 py-1">
          <Text variant="control" className="text-center">{`Next: ${targetOf(next)}`}</Text>
        </View>
      </BottomRow>
    </>
  );
}
