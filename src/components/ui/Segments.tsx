import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onSpaceKey } from './spaceKey';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown below them. Radios set a value. */
  as?: 'radio' | 'tab';
}

/** More than this wrap on a small phone, so they line up in columns instead of sharing out each row. */
const MOST_IN_A_ROW = 5;

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  as = 'radio',
}: Props<Value>): ReactElement {
  // `w-1/6` is 16.67% on a phone, and six of those wrap.
  const width = options.length > MOST_IN_A_ROW ? 'w-[16.66%]' : 'grow px-1.5';
  return (
    <View
      role={as === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-well p-1"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={as}
            {...(as === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            onPress={() => onChange(option.value)}
            {...onSpaceKey(() => onChange(option.value))}
            className={`min-h-11 min-w-11 ${width} items-center justify-center rounded-input border active:opacity-60 ${isChosen ? 'border-quiet bg-card' : 'border-transparent'}`}
          >
            <Text variant="label" tone={isChosen ? 'strong' : 'quiet'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
