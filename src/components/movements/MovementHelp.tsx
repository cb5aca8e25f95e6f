import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GOAL_REPS } from '@/data/levels';
import { movements } from '@/data/movements';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setSwapped, setSwappedBack } from '@/store/levels/rules';
import { selectGoal } from '@/store/levels/selectors';
import type { Goal } from '@/training/goal/currentGoal';
import { easierMovement, swappedFrom } from '@/training/ladder/swap';
import { pendingCounter, upcomingSet } from '@/training/liveWorkout';
import type { LiveWorkout } from '@/types/workout';
import { TryOut } from '../ladder/TryOut';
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

/** A word on the final test's last set, for those whose own goal is not 20. */
function goalText({ kind, reps }: Goal): string | null {
  if (kind === 'first') return 'Try one strict pull-up. Enter 0 if it is not there yet.';
  return reps === GOAL_REPS ? null : `Your own goal: ${kind === 'keep' ? 'keep ' : ''}${reps}`;
}

export function MovementHelp({
  workout,
  isResting,
}: {
  workout: LiveWorkout;
  isResting: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'guide' | 'count' | 'first' | null>(null);
  const fit = useAppSelector(({ data }) => data.plans.find(({ id }) => id === workout.planId)?.fit);
  const goal = useAppSelector(selectGoal);
  const set = upcomingSet(workout);
  if (!set) return null;

  const { isTest, lowerSec, band } = workout.day;
  const { exercise } = set;
  const close = (): void => setOpen(null);
  const hasCount = set.movement === 'negative' && lowerSec !== undefined;
  const easier = fit && easierMovement(workout, fit);
  const planned = swappedFrom(workout);
  const counter = pendingCounter(workout);
  const isFallingShort = easier && counter && !counter.isTapping && counter.reps < set.targetReps;
  const testNote = isTest && set.isMaxEffort && fit ? goalText(goal) : null;
  const note = isFallingShort ? 'Too hard today? The easier movement also passes.' : testNote;
  // The sets in between keep their room for the movement in hand.
  const hasRoomForFirst = isResting || (!hasCount && (set.index === 0 || set.isMaxEffort));
  return (
    <View>
      {fit && <TryOut workout={workout} fit={fit} />}
      {note !== null && (
        <Text variant="label" className="text-center">
          {note}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-1">
        <HelpLink
          icon="help-circle"
          label="How to"
          spokenLabel={`How to: ${movements[exercise].name}`}
          onPress={() => setOpen('guide')}
        />
        {easier && (
          <HelpLink
            icon="corner-right-down"
            label={`Easier: ${movements[easier].name}`}
            onPress={() => dispatch(setSwapped({ index: set.index, from: exercise }))}
          />
        )}
        {planned && (
          <HelpLink
            icon="corner-left-up"
            label={`Back to ${movements[planned].name}`}
            onPress={() => dispatch(setSwappedBack())}
          />
        )}
        {hasCount && !isResting && (
          <HelpLink icon="clock" label="Count for me" onPress={() => setOpen('count')} />
        )}
        {goal.kind === 'first' && fit?.tested === 0 && !isTest && hasRoomForFirst && (
          <HelpLink icon="award" label="I did a pull-up" onPress={() => setOpen('first')} />
        )}
      </View>
      {open === 'guide' && <MovementGuide movement={exercise} band={band} onClose={close} />}
      {open === 'count' && hasCount && (
        <LoweringCount reps={set.targetReps} lowerSec={lowerSec} onClose={close} />
      )}
      {open === 'first' && <FirstPullUp onClose={close} />}
    </View>
  );
}
