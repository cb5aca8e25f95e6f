import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const ERASE_KEY = 'Backspace';

const ROWS = ['123', '456', '789'];
const ROW = 'flex-row justify-center gap-5';

interface Props {
  onKey: (key: string) => void;
  disabled: boolean;
  /** A button for the empty place beside 0. */
  corner?: ReactNode;
}

export function Keypad({ onKey, disabled, corner }: Props): ReactElement {
  const digitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      repeatable
      role="button"
      aria-label={digit}
      disabled={disabled}
      onPress={() => onKey(digit)}
      className={`h-16 w-16 items-center justify-center rounded-full border border-hairline bg-card ${disabled ? 'opacity-40' : 'opacity-100 active:bg-hairline'}`}
    >
      <Text variant="figure">{digit}</Text>
    </Touchable>
  );
  return (
    <View role="group" aria-label="Keypad" className="gap-3">
      {ROWS.map((row) => (
        <View key={row} className={ROW}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className={ROW}>
        <View className="w-16">{corner}</View>
        {digitKey('0')}
        <IconButton
          repeatable
          size="large"
          icon="delete"
          label="Erase digit"
          disabled={disabled}
          onPress={() => onKey(ERASE_KEY)}
        />
      </View>
    </View>
  );
}
