import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../ui/Button';

const STEP_SEC = 15;

interface Props {
  /** The look of the button that skips. */
  kind?: 'primary' | 'secondary';
  skipLabel?: string;
  onShift: (seconds: number) => void;
  onSkip: () => void;
}

/** Shortens, skips or lengthens a rest. */
export function RestStepper({ kind, skipLabel = 'Skip rest', onShift, onSkip }: Props): ReactElement {
  const shifter = (sign: '−' | '+'): ReactElement => (
    <IconButton
      size="large"
      kind="secondary"
      repeatable
      fleeting
      icon={{ text: `${sign}${STEP_SEC}` }}
      label={`${STEP_SEC} seconds ${sign === '+' ? 'more' : 'less'}`}
      onPress={() => onShift(sign === '+' ? STEP_SEC : -STEP_SEC)}
    />
  );
  return (
    <View className="flex-row items-center gap-3">
      {shifter('−')}
      <Button size="large" kind={kind} fleeting label={skipLabel} className="flex-1" onPress={onSkip} />
      {shifter('+')}
    </View>
  );
}
