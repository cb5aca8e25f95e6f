import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { usePalette } from '@/hooks/usePalette';
import { useRestLeft } from '@/hooks/useRestLeft';
import { minutesAndSeconds } from '@/lib/text';
import type { Rest } from '@/types/workout';
import { Text } from '../ui/Text';

interface RingProps {
  seconds: number;
  lengthMs: number;
  of: 'rest' | 'warm-up';
}

export function CountdownRing({ seconds, lengthMs, of }: RingProps): ReactElement {
  const { strong, hairline } = usePalette();
  const size = useIsTallScreen() ? 288 : 244;
  return (
    <View
      accessible
      role="timer"
      // A screen reader may repeat a label whenever it changes, so this one changes only every ten seconds.
      aria-label={`About ${Math.ceil(seconds / 10) * 10} seconds of ${of} left`}
      className="grow items-center justify-center"
    >
      <CircularProgress
        size={size}
        width={8}
        rotation={0}
        lineCap="round"
        fill={Math.min(100, (100_000 * seconds) / lengthMs)}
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

export function RestRing({ rest }: { rest: Rest }): ReactElement {
  const seconds = useRestLeft(rest, (left) => left);
  return <CountdownRing seconds={seconds} lengthMs={rest.endsAt - rest.startedAt} of="rest" />;
}
