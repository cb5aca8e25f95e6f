import type { ReactElement, Ref } from 'react';
import { View, type TextInputInstance } from 'react-native';
import type { Units } from '@/types/profile';
import { LabelledInput } from '../ui/LabelledInput';
import { Segments } from '../ui/Segments';

const unitOptions = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

interface Props {
  inputRef?: Ref<TextInputInstance>;
  text: string;
  units: Units;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onChangeUnits: (units: Units) => void;
  onSubmit: () => void;
}

export function WeightFields({
  inputRef,
  text,
  units,
  error,
  onChangeText,
  onChangeUnits,
  onSubmit,
}: Props): ReactElement {
  return (
    <View className="gap-3">
      <LabelledInput
        ref={inputRef}
        label="Body weight"
        inputMode="decimal"
        maxLength={12}
        suffix={units}
        value={text}
        error={error}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      <Segments label="Units" options={unitOptions} value={units} onChange={onChangeUnits} />
    </View>
  );
}
