import { nanoid } from '@reduxjs/toolkit';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { GOAL_REPS, STRICT_FROM } from '@/data/levels';
import { onHardwareBack } from '@/hooks/hardwareBack';
import { useAppDispatch } from '@/hooks/useStore';
import { onboarded } from '@/store/profile/rules';
import { cautiousSetup } from '@/training/ladder/ladder';
import { levelFor } from '@/training/maxes';
import { parseCount, parseWeight } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { Level } from '@/types/plan';
import type { Units } from '@/types/profile';
import { SetupFields } from '../ladder/SetupFields';
import { LevelStep } from '../plans/LevelStep';
import { MaxTestFields } from '../profile/MaxTestFields';
import { WeightFields } from '../profile/WeightFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { ProgressMarks } from '../ui/ProgressMarks';
import { Text } from '../ui/Text';

const titles = {
  weight: 'Pull-Up Coach',
  test: 'Your max test',
  setup: 'Your starting point',
  plan: 'Your plan',
};
type StepName = keyof typeof titles;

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
  const [answers, setAnswers] = useState(cautiousSetup);

  const weight = parseWeight(weightText, units);
  const reps = parseCount(repsText, limits.testReps);
  const level = override ?? levelFor(reps.value ?? 0);
  const setup = reps.value !== undefined && reps.value < STRICT_FROM ? answers : undefined;
  const steps: StepName[] = setup ? ['weight', 'test', 'setup', 'plan'] : ['weight', 'test', 'plan'];
  const name = steps[step] ?? 'plan';
  const problem = [weight.error, reps.error][step];
  const error = refusedStep === step ? problem : undefined;

  useFocusEffect(useCallback(() => (step > 0 ? onHardwareBack(() => setStep(step - 1)) : undefined), [step]));

  function advance(): void {
    if (problem) {
      setRefusedStep(step);
      // On a small screen the field may be out of sight.
      input.current?.focus();
    } else if (name !== 'plan') setStep(step + 1);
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
          setup,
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
      footer={<Button size="large" label={name === 'plan' ? 'Start plan' : 'Continue'} onPress={advance} />}
    >
      <View className="gap-4">
        <ProgressMarks label="Set-up" count={steps.length} current={step} groupSize={1} />
        <Header
          eyebrow={`Step ${step + 1} of ${steps.length}`}
          title={titles[name]}
          onBack={step > 0 ? () => setStep(step - 1) : undefined}
        />
      </View>
      {name === 'weight' && (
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
      {name === 'test' && (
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
      {name === 'setup' && (
        <>
          <Text tone="second">
            Your plan uses only what you switch on. If unsure, leave it off: you can change it later.
          </Text>
          <SetupFields setup={answers} onChange={setAnswers} />
        </>
      )}
      {name === 'plan' && (
        <LevelStep setup={setup} reps={reps.value ?? 0} level={level} onChange={setOverride} />
      )}
    </Page>
  );
}
