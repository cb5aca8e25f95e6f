import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface Props extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  error?: string;
  /** A unit, shown after the value. */
  suffix?: string;
  /** For a field whose purpose is plain from its place. Screen readers still get the label. */
  hideLabel?: boolean;
  centred?: boolean;
}

export function LabelledInput({
  label,
  error,
  suffix,
  hideLabel,
  centred,
  className = '',
  ...input
}: Props): ReactElement {
  const isNumber = input.inputMode === 'numeric' || input.inputMode === 'decimal';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="smallLabel" tone="second">
          {label}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          // A number is set large to begin with.
          maxFontSizeMultiplier={isNumber ? 1.5 : 2}
          className={`min-h-12 w-0 flex-1 rounded-input border bg-well px-3 py-2 text-strong placeholder:text-quiet ${centred ? 'text-center' : ''} ${isNumber ? 'font-figure text-number-field' : 'font-text text-field'} ${error ? 'border-danger' : 'border-hairline'}`}
          {...input}
        />
        {suffix !== undefined && <Text tone="second">{suffix}</Text>}
      </View>
      {error !== undefined && <ErrorText>{error}</ErrorText>}
    </View>
  );
}
