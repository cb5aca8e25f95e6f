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

interface BannerProps {
  label: string;
  seconds: number;
  isHeld?: boolean;
}

/** The only solid colour in a workout, so that a set's start is plain from across a room without any sound. */
export function GoBanner({ label, seconds, isHeld = false }: BannerProps): ReactElement {
  const tone = isHeld ? 'strong' : 'page';
  return (
    <View
      className={`min-h-16 flex-row items-center gap-3 rounded-card px-4 py-2 ${isHeld ? 'bg-well' : 'bg-passed'}`}
    >
      <Icon name={isHeld ? 'pause' : 'bell'} size={24} tone={tone} />
      <Text variant="largeControl" tone={tone} className="flex-1">
        {label}
      </Text>
      <Text role="timer" variant="figure" tone={tone} maxFontSizeMultiplier={1.3}>
        {minutesAndSeconds(seconds)}
      </Text>
    </View>
  );
}

export const RestOver = (): ReactElement => <GoBanner label="Rest is over" seconds={0} />;
