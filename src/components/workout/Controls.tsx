import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { useWorkoutControls } from '@/hooks/useWorkoutControls';
import type { UpcomingSet } from '@/training/liveWorkout';
import { repsOf, targetOf } from '@/training/wording';
import type { LiveWorkout } from '@/types/workout';
import { Button, IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { LikelyReps } from './LikelyReps';
import { RepField, RepStepper } from './RepStepper';
import { RestStepper } from './RestStepper';

const UndoButton = memo(function UndoButton({ disabled }: { disabled: boolean }): ReactElement {
  const { undo } = useWorkoutControls();
  return (
    <IconButton
      size="large"
      kind="secondary"
      icon="corner-up-left"
      label="Undo"
      disabled={disabled}
      onPress={undo}
    />
  );
});

interface Props {
  workout: LiveWorkout;
  next: UpcomingSet;
  count: RepCount;
  isResting: boolean;
  player: ReactNode;
}

/**
 * The rows at the bottom of a workout. They are siblings so that React removes the old ones before it adds any,
 * and a fleeting control is still in its place when that place is guarded.
 */
export function Controls({ workout, next, count, isResting, player }: Props): ReactElement {
  const { day } = workout;
  const { log, skipRest, shiftRest } = useWorkoutControls();
  const logCount = (): void => {
    if (count.reps !== undefined) log(next.index, count.reps);
  };
  const maxEffortTarget = `${day.isTest ? 'Goal:' : 'At least'} ${next.targetReps}`;
  return (
    <>
      {next.isMaxEffort && !isResting && <LikelyReps workout={workout} count={count} />}
      {player}
      {isResting ? (
        <RestStepper onShift={shiftRest} onSkip={skipRest} />
      ) : (
        <RepStepper count={count} labels={['Remove a rep', 'Add a rep']}>
          <Text
            variant={next.aim || (next.toBeat && !day.isTest) ? 'tiny' : 'control'}
            tone="second"
            className="text-center"
          >
            {next.isMaxEffort ? maxEffortTarget : `Target: ${repsOf(next.targetReps, next.exercise)}`}
          </Text>
          {next.index === day.sets.length - 1 && (
            <RepField label="Reps done" count={count} onSubmit={logCount} />
          )}
        </RepStepper>
      )}
      <View className="flex-row items-center gap-3">
        <UndoButton disabled={next.index === 0} />
        {isResting ? (
          <View className="min-h-16 flex-1 justify-center rounded-button bg-well px-3 py-1">
            <Text variant="control" className="text-center">{`Next: ${targetOf(next)}`}</Text>
          </View>
        ) : (
          <Button
            size="large"
            label="Log set"
            className="flex-1"
            disabled={count.reps === undefined}
            onPress={logCount}
          />
        )}
      </View>
    </>
  );
}
