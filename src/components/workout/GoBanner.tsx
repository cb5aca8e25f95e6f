import type { ReactElement } from 'react';
import { View } from 'react-native';
import { minutesAndSeconds } from '@/lib/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  seconds: number;
  isPaused?: boolean;
}

/** The only solid colour in a workout, so that a set's start is plain from across a room without any sound. */
export function GoBanner({ label, seconds, isPaused = false }: Props): ReactElement {
  const tone = isPaused ? 'strong' : 'page';
  return (
    <View
      className={`min-h-16 flex-row items-center gap-3 rounded-card px-4 py-2 ${isPaused ? 'bg-well' : 'bg-passed'}`}
    >
      <Icon name={isPaused ? 'pause' : 'bell'} size={24} tone={tone} />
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
