import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS } from '@/data/levels';
import { movements } from '@/data/movements';
import { useAppSelector } from '@/hooks/useStore';
import { selectLatestMax, selectActivePlan } from '@/store/selectors';
import { personalGoal } from '@/training/fitting/outlook';
import { upcomingSet } from '@/training/liveWorkout';
import type { LiveWorkout } from '@/types/workout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FirstPullUp } from './FirstPullUp';
import { LoweringCount } from './LoweringCount';
import { MovementGuide } from './MovementGuide';

interface LinkProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  onPress: () => void;
}

function HelpLink({ icon, label, spokenLabel = label, onPress }: LinkProps): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      className="min-h-11 shrink flex-row items-center gap-1.5 px-2 active:opacity-60"
    >
      <Icon name={icon} tone="second" size={16} />
      <Text variant="smallLabel" tone="second" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

function goalText(tested: number): string {
  if (tested === 0) return 'Your own goal: a first pull-up. Enter 0 if it is not there yet.';
  return `Your own goal: ${personalGoal(tested)}`;
}

export function MovementHelp({
  workout,
  isResting,
}: {
  workout: LiveWorkout;
  isResting: boolean;
}): ReactElement | null {
  const [open, setOpen] = useState<'guide' | 'count' | 'first' | null>(null);
  const tested = useAppSelector((state) => selectActivePlan(state)?.plan.fit?.tested);
  const awaitsFirstRep = useAppSelector((state) => tested === 0 && selectLatestMax(state) === 0);
  const set = upcomingSet(workout);
  if (!set) return null;

  const { isTest, lowerSec } = workout.day;
  const close = (): void => setOpen(null);
  const hasCount = set.movement === 'negative' && lowerSec !== undefined;
  return (
    <View>
      {isTest && set.isMaxEffort && tested !== undefined && personalGoal(tested) !== GOAL_REPS && (
        <Text variant="label" className="text-center">
          {goalText(tested)}
        </Text>
      )}
      {hasCount && (
        <Text variant="label" className="text-center">{`Lower each one for ${lowerSec} seconds`}</Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-1">
        <HelpLink
          icon="help-circle"
          label="How to"
          spokenLabel={`How to: ${movements[set.movement].name}`}
          onPress={() => setOpen('guide')}
        />
        {hasCount && !isResting && (
          <HelpLink icon="clock" label="Count for me" onPress={() => setOpen('count')} />
        )}
        {awaitsFirstRep && !isTest && (isResting || !hasCount) && (
          <HelpLink icon="award" label="I did a pull-up" onPress={() => setOpen('first')} />
        )}
      </View>
      {open === 'guide' && <MovementGuide movement={set.movement} onClose={close} />}
      {open === 'count' && hasCount && (
        <LoweringCount reps={set.targetReps} lowerSec={lowerSec} onClose={close} />
      )}
      {open === 'first' && <FirstPullUp onClose={close} />}
    </View>
  );
}
