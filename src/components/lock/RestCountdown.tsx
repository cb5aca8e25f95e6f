import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRestLeft } from '@/hooks/useRestLeft';
import { useAppSelector } from '@/hooks/useStore';
import { minutesAndSeconds } from '@/training/wording';
import { Text } from '../ui/Text';

export function RestCountdown(): ReactElement | null {
  const rest = useAppSelector(({ data }) => data.liveWorkout?.rest ?? null);
  const secondsLeft = useRestLeft(rest, (seconds) => seconds);
  if (!rest) return null;
  return (
    <View className="items-end gap-0.5">
      <Text variant="eyebrow" tone={secondsLeft > 0 ? 'quiet' : 'passed'}>
        {secondsLeft > 0 ? 'Rest' : 'Rest is over'}
      </Text>
      <Text role="timer" variant="largeFigure">
        {minutesAndSeconds(secondsLeft)}
      </Text>
    </View>
  );
}
