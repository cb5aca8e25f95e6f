import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { usePalette } from '@/hooks/usePalette';
import { useRestLeft } from '@/hooks/useRestLeft';
import { minutesAndSeconds } from '@/training/wording';
import type { Rest } from '@/types/workout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A screen reader may repeat a label whenever it changes, so this one changes only every ten seconds. */
const spokenTime = (seconds: number): string => `About ${Math.ceil(seconds / 10) * 10} seconds of rest left`;

export function RestRing({ rest }: { rest: Rest }): ReactElement {
  const { strong, hairline } = usePalette();
  const size = useIsTallScreen() ? 288 : 244;
  const seconds = useRestLeft(rest, (left) => left);
  const fill = Math.min(100, (100_000 * seconds) / (rest.endsAt - rest.startedAt));
  return (
    <View
      accessible
      role="timer"
      aria-label={spokenTime(seconds)}
      className="grow items-center justify-center"
    >
      <CircularProgress
        size={size}
        width={8}
        rotation={0}
        lineCap="round"
        fill={fill}
        tintColor={strong}
        backgroundColor={hairline}
      >
        {() => (
          <Text variant="clock" numberOfLines={1} ellipsizeMode="clip" className="pr-2">
            {minutesAndSeconds(seconds)}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}

export function RestOver(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="bell" size={16} tone="passed" />
      <Text role="timer" variant="smallFigure" tone="passed">
        0:00
      </Text>
      <Text variant="smallLabel" tone="passed">
        Rest is over
      </Text>
    </View>
  );
}
