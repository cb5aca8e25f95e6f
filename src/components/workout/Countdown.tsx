import type { ReactElement } from 'react';
import { View } from 'react-native';
import { minutesAndSeconds } from '@/lib/text';
import { Text } from '../ui/Text';

/** A small timer for the corner of another screen. */
export function Countdown({ label, seconds }: { label: string; seconds: number }): ReactElement {
  return (
    <View className="items-end gap-0.5">
      <Text variant="eyebrow" tone={seconds > 0 ? 'quiet' : 'passed'}>
        {label}
      </Text>
      <Text role="timer" variant="largeFigure">
        {minutesAndSeconds(seconds)}
      </Text>
    </View>
  );
}
