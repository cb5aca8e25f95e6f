import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { profileRecovered } from '@/store/app/slice';
import { firstTestReps } from '@/training/profileRecovery';
import { parseCount, parseWeight, weightIn } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { Units } from '@/types/profile';
import { WeightFields } from '../profile/WeightFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { LabelledInput } from '../ui/LabelledInput';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

export function MissingProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const lastWeightKg = useAppSelector(({ data }) => (data.liveWorkout ?? data.sessions.at(-1))?.weightKg);
  const knownReps = useAppSelector(({ data }) => firstTestReps(data));
  const isAfterRestore = useAppSelector(({ app }) => app.replacements > 0);
  const weightInput = useRef<TextInputInstance>(null);
  const repsInput = useRef<TextInputInstance>(null);
  const [typedWeight, setTypedWeight] = useState<string>();
  const [units, setUnits] = useState<Units>('kg');
  const [repsText, setRepsText] = useState(String(knownReps ?? ''));
  const [wasRefused, setRefused] = useState(false);

  const weightText = typedWeight ?? (lastWeightKg === undefined ? '' : String(weightIn(units, lastWeightKg)));
  const weight = parseWeight(weightText, units);
  const reps = parseCount(repsText, limits.testReps);

  function save(): void {
    if (weight.value === undefined || reps.value === undefined) {
      setRefused(true);
      (weight.error ? weightInput : repsInput).current?.focus();
    } else {
      dispatch(
        profileRecovered({ weightKg: weight.value, units, initialTestReps: reps.value, now: Date.now() }),
      );
    }
  }

  return (
    <Page footer={<Button size="large" label="Continue" onPress={save} />}>
      <Header eyebrow="Pull-Up Coach" title="Your profile is missing" />
      <View className="gap-4">
        <Text tone="second">
          {`${isAfterRestore ? 'The backup had no profile.' : 'Your profile could not be read.'} Your plan and workouts are safe, and you carry on where you left off.`}
        </Text>
        <Card>
          <WeightFields
            inputRef={weightInput}
            text={weightText}
            units={units}
            error={wasRefused ? weight.error : undefined}
            onChangeText={setTypedWeight}
            onChangeUnits={setUnits}
            onSubmit={save}
          />
          {typedWeight === undefined && lastWeightKg !== undefined && (
            <Text variant="small" tone="quiet">
              This is the weight from your last workout.
            </Text>
          )}
          {knownReps === undefined && (
            <LabelledInput
              ref={repsInput}
              label="Max reps"
              inputMode="numeric"
              maxLength={6}
              value={repsText}
              error={wasRefused ? reps.error : undefined}
              onChangeText={setRepsText}
              onSubmitEditing={save}
            />
          )}
        </Card>
        <Button kind="quiet" icon="upload" label="I have a backup" onPress={() => router.push('/backup')} />
      </View>
    </Page>
  );
}
