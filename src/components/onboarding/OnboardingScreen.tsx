import { nanoid } from '@reduxjs/toolkit';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { GOAL_REPS } from '@/data/levels';
import { onHardwareBack } from '@/hooks/hardwareBack';
import { useAppDispatch } from '@/hooks/useStore';
import { onboarded } from '@/store/profile/rules';
import { levelFor } from '@/training/maxes';
import { parseCount, parseWeight } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { Level } from '@/types/plan';
import type { Units } from '@/types/profile';
import { LevelStep } from '../plans/LevelStep';
import { MaxTestFields } from '../profile/MaxTestFields';
import { WeightFields } from '../profile/WeightFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { ProgressMarks } from '../ui/ProgressMarks';
import { Text } from '../ui/Text';

const titles = ['Pull-Up Coach', 'Your max test', 'Your plan'];

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const input = useRef<TextInputInstance>(null);
  const [step, setStep] = useState(0);
  const [refusedStep, setRefusedStep] = useState<number | null>(null);
  const [weightText, setWeightText] = useState('');
  const [units, setUnits] = useState<Units>('kg');
  const [repsText, setRepsText] = useState('');
  const [estimated, setEstimated] = useState(false);
  const [override, setOverride] = useState<Level | null>(null);

  const weight = parseWeight(weightText, units);
  const reps = parseCount(repsText, limits.testReps);
  const level = override ?? levelFor(reps.value ?? 0);
  const problem = [weight.error, reps.error][step];
  const error = refusedStep === step ? problem : undefined;

  useFocusEffect(useCallback(() => (step > 0 ? onHardwareBack(() => setStep(step - 1)) : undefined), [step]));

  function advance(): void {
    if (problem) {
      setRefusedStep(step);
      // On a small screen the field may be out of sight.
      input.current?.focus();
    } else if (step < titles.length - 1) setStep(step + 1);
    else if (weight.value !== undefined && reps.value !== undefined) {
      dispatch(
        onboarded({
          id: nanoid(),
          now: Date.now(),
          weightKg: weight.value,
          units,
          reps: reps.value,
          estimated,
          level,
        }),
      );
    }
  }

  function changeReps(text: string): void {
    setRepsText(text);
    setOverride(null);
  }

  return (
    <Page
      key={step}
      footer={
        <Button size="large" label={step < titles.length - 1 ? 'Continue' : 'Start plan'} onPress={advance} />
      }
    >
      <View className="gap-4">
        <ProgressMarks label="Set-up" count={titles.length} current={step} groupSize={1} />
        <Header
          eyebrow={`Step ${step + 1} of ${titles.length}`}
          title={titles[step] ?? ''}
          onBack={step > 0 ? () => setStep(step - 1) : undefined}
        />
      </View>
      {step === 0 && (
        <View className="gap-4">
          <Text tone="second">
            {`Three ten-minute workouts a week, fitted to what you can do today. Start from any number, even zero, and work toward ${GOAL_REPS} in a row.`}
          </Text>
          <Card>
            <WeightFields
              inputRef={input}
              text={weightText}
              units={units}
              error={error}
              onChangeText={setWeightText}
              onChangeUnits={setUnits}
              onSubmit={advance}
            />
            <Text variant="small" tone="quiet">
              It is used only to estimate calories. There is no account, and your data stays on this device.
            </Text>
          </Card>
          <Button kind="quiet" icon="upload" label="I have a backup" onPress={() => router.push('/backup')} />
        </View>
      )}
      {step === 1 && (
        <MaxTestFields
          inputRef={input}
          text={repsText}
          estimated={estimated}
          error={error}
          onChangeText={changeReps}
          onChangeEstimated={setEstimated}
          onSubmit={advance}
        />
      )}
      {step === 2 && <LevelStep reps={reps.value ?? 0} level={level} onChange={setOverride} />}
    </Page>
  );
}
