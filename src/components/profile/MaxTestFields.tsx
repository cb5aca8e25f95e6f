import type { ReactElement, Ref } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { Card, Hairline } from '../ui/Card';
import { LabelledInput } from '../ui/LabelledInput';
import { Icon, type IconName } from '../ui/Icon';
import { SwitchRow } from '../ui/Rows';
import { Text } from '../ui/Text';

const advice: [IconName, string][] = [
  ['sun', 'Warm up first: arm circles, a short hang and a few easy pulls.'],
  ['arrow-up', 'Do as many as you can: from straight arms to chin over the bar, with no swing or kick.'],
  ['alert-triangle', 'Stop at any pain. Any number is fine, even zero.'],
];

interface Props {
  inputRef: Ref<TextInputInstance>;
  text: string;
  estimated: boolean;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onChangeEstimated: (estimated: boolean) => void;
  onSubmit: () => void;
}

export function MaxTestFields({
  inputRef,
  text,
  estimated,
  error,
  onChangeText,
  onChangeEstimated,
  onSubmit,
}: Props): ReactElement {
  return (
    <View className="gap-4">
      {advice.map(([icon, line]) => (
        <View key={icon} className="flex-row items-center gap-3">
          <Icon name={icon} tone="second" />
          <Text tone="second" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
      <Card>
        <LabelledInput
          ref={inputRef}
          label="Max reps"
          inputMode="numeric"
          maxLength={6}
          value={text}
          error={error}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
        <Hairline />
        <SwitchRow
          label="This is an estimate"
          detail="No bar nearby? Guess now and test later."
          value={estimated}
          onChange={onChangeEstimated}
        />
      </Card>
    </View>
  );
}
