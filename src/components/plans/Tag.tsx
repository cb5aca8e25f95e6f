import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/data/palette';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A status, as an icon and a word. */
export function Tag({
  icon,
  tone,
  children,
}: {
  icon: IconName;
  tone: Tone;
  children: string;
}): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="smallLabel" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
