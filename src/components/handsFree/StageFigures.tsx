import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimeline } from '@/hooks/useTimeline';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import type { RepCount } from '@/hooks/useRepCount';
import { warmUpStep } from '@/training/handsFree/script';
import {
  countedWords,
  positionAt,
  stageLeftSec,
  stageName,
  type HandsFreeWorkout,
  type Stage,
} from '@/training/handsFree/timeline';
import { repsOf, targetOf } from '@/training/wording';
import { WithMovement } from '../movements/WithMovement';
import { Text } from '../ui/Text';
import { GoBanner } from '../workout/GoBanner';
import { RepField } from '../workout/RepStepper';
import { CountdownRing } from '../workout/RestRing';

// These are read from a phone on the floor, and must show all that the voice says.

interface Props {
  workout: HandsFreeWorkout;
  stage: Stage;
}

export function WaitFigure({ workout, stage }: Props): ReactElement {
  const seconds = useTimeline(workout, (now) => stageLeftSec(workout, now));
  const step = useTimeline(workout, (now) =>
    stage.kind === 'warmUp' ? warmUpStep(positionAt(workout, now)) : null,
  );
  const name = stageName(workout, stage);
  return (
    <>
      <View role="status" className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" aria-level={2}>
          {workout.handsFree.pause ? 'Paused' : name}
        </Text>
        <Text variant="largeControl" tone="second">
          {step ?? `Set ${stage.set.index + 1} is next`}
        </Text>
      </View>
      <CountdownRing
        seconds={seconds}
        lengthMs={stage.endMs - stage.startMs}
        of={step ? 'warm-up' : 'rest'}
      />
      <Text variant="largeControl" className="text-center">{`Next: ${targetOf(stage.set)}`}</Text>
    </>
  );
}

function SetBanner({ workout, stage }: Props): ReactElement {
  const seconds = useTimeline(workout, (now) => stageLeftSec(workout, now));
  const isPaused = workout.handsFree.pause !== null;
  const label = `${isPaused ? 'Paused' : 'Go'} · ${stageName(workout, stage)}`;
  return <GoBanner label={label} seconds={seconds} isPaused={isPaused} />;
}

export function SetFigure({
  workout,
  stage,
  count,
  onSubmit,
}: Props & { count: RepCount; onSubmit: () => void }): ReactElement {
  const { day } = workout;
  const { set, startMs } = stage;
  const isTall = useIsTallScreen();
  const countedWord = useTimeline(
    workout,
    (now) => countedWords(day, set).findLast(({ atMs }) => startMs + atMs <= positionAt(workout, now))?.words,
  );
  const figure = count.reps ?? set.toBeat ?? set.aim ?? set.targetReps;
  // A drawing's name and the figure say the target already, until the figure is changed.
  const showsTarget = !set.isMaxEffort && (!day.movements || figure !== set.targetReps);
  const aim = set.toBeat ? 'Max effort. Beat' : 'Max effort. Aim for';
  return (
    <>
      <SetBanner workout={workout} stage={stage} />
      <View className="grow items-center justify-center gap-1 rounded-card border border-hairline bg-card p-3">
        {set.isMaxEffort && (
          <Text variant="largeControl">{count.reps === undefined ? aim : 'Max effort'}</Text>
        )}
        <WithMovement day={day} index={set.index}>
          <Text variant={isTall && figure < 100 ? 'counterLarge' : 'counter'}>{figure}</Text>
        </WithMovement>
        {countedWord !== undefined && <Text variant="largeFigure">{countedWord}</Text>}
        {set.isMaxEffort && (
          <View className="w-32">
            <RepField label="Reps done" count={count} onSubmit={onSubmit} />
          </View>
        )}
        {showsTarget && (
          <Text variant="label" tone="second">{`Target: ${repsOf(set.targetReps, set.exercise)}`}</Text>
        )}
      </View>
    </>
  );
}
