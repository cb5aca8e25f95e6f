import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useHandsFreeControls, useSetCount } from '@/hooks/useHandsFreeControls';
import { useAppDispatch } from '@/hooks/useStore';
import { setsKept } from '@/store/handsFree/rules';
import { begunSets, keptSets, type ReviewSet } from '@/training/handsFree/review';
import type { HandsFreeWorkout } from '@/training/handsFree/timeline';
import { dayTitle, repsOf } from '@/training/wording';
import { MiniPlayer } from '../music/MiniPlayer';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { LikelyReps } from '../workout/LikelyReps';
import { RepField } from '../workout/RepStepper';

function WorkingSet({ set }: { set: ReviewSet }): ReactElement {
  const { reps = 0, step } = useSetCount(set.index, set.reps);
  const name = `set ${set.index + 1}`;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="grow basis-24">
        <Text variant="label">{`Set ${set.index + 1}`}</Text>
        <Text variant="small" tone="quiet">{`Target: ${repsOf(set.targetReps, set.exercise)}`}</Text>
      </View>
      <View className="flex-row items-center gap-1">
        <IconButton
          repeatable
          kind="secondary"
          icon="minus"
          label={`Remove a rep from ${name}`}
          disabled={reps === 0}
          onPress={() => step(-1)}
        />
        <Text variant="figure" aria-live="polite" className="min-w-10 text-center">
          {reps}
        </Text>
        <IconButton
          repeatable
          kind="secondary"
          icon="plus"
          label={`Add a rep to ${name}`}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}

function MaxEffortSet({ set, workout }: { set: ReviewSet; workout: HandsFreeWorkout }): ReactElement {
  const { save } = useHandsFreeControls();
  const count = useSetCount(set.index, set.reps);
  return (
    <Card>
      <View>
        <Text variant="heading">How many in the last set?</Text>
        <Text variant="small" tone="quiet">
          {`Max effort · ${workout.day.isTest ? 'goal' : 'at least'} ${repsOf(set.targetReps, set.exercise)}`}
        </Text>
      </View>
      <LikelyReps workout={workout} count={count} />
      <RepField label="Reps done" count={count} onSubmit={save} />
    </Card>
  );
}

/** The one confirmation of a hands-free workout. The set that needs an answer comes first. */
export function Review({ workout }: { workout: HandsFreeWorkout }): ReactElement {
  const dispatch = useAppDispatch();
  const { save, resume, askToDiscard } = useHandsFreeControls();
  const [now] = useState(Date.now);
  const sets = keptSets(workout, now);
  const maxEffort = sets.find(({ isMaxEffort }) => isMaxEffort);
  const working = sets.filter((set) => set !== maxEffort);
  const keep = (count: number): void => void dispatch(setsKept(count));
  return (
    <Page
      dense
      footer={
        <>
          <MiniPlayer placement="summary" />
          <Button size="large" label="Save workout" disabled={maxEffort?.reps === null} onPress={save} />
        </>
      }
    >
      <Header eyebrow={dayTitle(workout.day)} title="Confirm your reps" onBack={leaveScreen} />
      {maxEffort && <MaxEffortSet set={maxEffort} workout={workout} />}
      {working.length > 0 && (
        <Card>
          {working.map((set) => (
            <WorkingSet key={set.index} set={set} />
          ))}
        </Card>
      )}
      {sets.length < workout.day.sets.length && (
        <Text variant="small" tone="second">
          {`With ${sets.length} of ${workout.day.sets.length} sets, these reps count and this day stays next.`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {sets.length > 1 && (
          <Button
            kind="secondary"
            label={`I did not do set ${sets.length}`}
            className="grow"
            onPress={() => keep(sets.length - 1)}
          />
        )}
        {sets.length < begunSets(workout, now).length && (
          <Button
            kind="secondary"
            label={`Put set ${sets.length + 1} back`}
            className="grow"
            onPress={() => keep(sets.length + 1)}
          />
        )}
        {workout.handsFree.pause?.cause === 'review' && (
          <Button kind="secondary" label="Keep training" className="grow" onPress={resume} />
        )}
        <Button kind="danger" label="Discard" className="grow" onPress={() => void askToDiscard()} />
      </View>
    </Page>
  );
}
