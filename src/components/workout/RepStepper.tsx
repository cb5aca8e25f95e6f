import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RepCount } from '@/hooks/useRepCount';
import { IconButton } from '../ui/Button';
import { LabelledInput } from '../ui/LabelledInput';

export function RepStepper({
  count,
  labels,
  fleeting,
  children,
}: {
  count: RepCount;
  labels: [fewer: string, more: string];
  fleeting?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        repeatable
        fleeting={fleeting}
        size="large"
        kind="secondary"
        icon="minus"
        label={labels[0]}
        disabled={!count.reps}
        onPress={() => count.step(-1)}
      />
      <View className="flex-1 gap-0.5">{children}</View>
      <IconButton
        repeatable
        fleeting={fleeting}
        size="large"
        kind="secondary"
        icon="plus"
        label={labels[1]}
        onPress={() => count.step(1)}
      />
    </View>
  );
}

export function RepField({
  label,
  count,
  onSubmit,
}: {
  label: string;
  count: RepCount;
  onSubmit: () => void;
}): ReactElement {
  return (
    <LabelledInput
      hideLabel
      centred
      label={label}
      placeholder="Reps"
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      value={count.text}
      error={count.error}
      onChangeText={count.type}
      onSubmitEditing={onSubmit}
    />
  );
}
